import { View } from 'react-native';

import { Text } from '@/components/ui';

import { COLUMNS } from './ActionTableRow';
import { Tick, type TickProps } from './Tick';

interface ActionTableHeadProps {
  done: boolean;
  tick?: Omit<TickProps, 'label'>;
}

export const ActionTableHead = ({ done, tick }: ActionTableHeadProps) => (
  <View className={`${COLUMNS.row} -mb-3 min-h-11 px-3.5`}>
    {tick && <Tick label="Select all" {...tick} />}
    {(
      [
        ['action', 'Action'],
        ['place', 'Place'],
        ['person', done ? 'Closed by' : 'Owner'],
        ['standing', done ? 'Outcome' : 'Due'],
      ] as const
    ).map(([column, heading]) => (
      <Text key={column} variant="overline" className={COLUMNS[column]}>
        {heading}
      </Text>
    ))}
    <View className={COLUMNS.buttons} />
  </View>
);
