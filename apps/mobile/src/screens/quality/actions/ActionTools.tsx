import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useDownload } from '@/hooks/useDownload';
import { choose } from '@/store/overlays';
import { useMembership } from '@/store/session';

interface ActionToolsProps {
  /** How many are ticked; undefined while nothing is being selected. */
  selected: number | undefined;
  onAdd: () => void;
  /** Left out where there is nothing to select, or the rows have their own boxes. */
  onSelect?: () => void;
  onPlan: () => void;
  onCancel: () => void;
}

const PLAIN = { variant: 'plain', compact: true } as const;
const ROW = 'min-h-11 flex-row flex-wrap items-center justify-end gap-x-3';

/** What a principal does with the list as a whole. */
export const ActionTools = ({ selected, onAdd, onSelect, onPlan, onCancel }: ActionToolsProps) => {
  const { kindergartenId } = useMembership();
  const download = useDownload('exportActionItems');

  const exportAll = async () => {
    const choice = await choose({
      title: 'Export the action items',
      message: 'A row for every item of every place, open or done, with its owner and outcome.',
      confirmLabel: 'Excel workbook',
      otherLabel: 'CSV',
    });
    if (choice !== 'cancel')
      await download.run({ kindergartenId, format: choice === 'confirm' ? 'xlsx' : 'csv' });
  };

  return selected === undefined ? (
    <View className={ROW}>
      <Button title="Add" label="Add an action item" icon="add" {...PLAIN} onPress={onAdd} />
      {onSelect && <Button title="Select" {...PLAIN} onPress={onSelect} />}
      <Button title="Export" {...PLAIN} loading={download.busy} onPress={() => void exportAll()} />
    </View>
  ) : (
    <View className={`${ROW} py-1`}>
      <Text variant="label" role="status" className="mr-auto">{`${selected} selected`}</Text>
      <Button title="Cancel" {...PLAIN} onPress={onCancel} />
      <Button title="Assign or redate" compact disabled={selected === 0} onPress={onPlan} />
    </View>
  );
};
