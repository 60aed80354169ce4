import { View } from 'react-native';

import { Disclosure, Text } from '@/components/ui';

interface ChartFiguresProps {
  rows: readonly { title: string; figures: string }[];
}

/** A chart's figures as text, on request. */
export const ChartFigures = ({ rows }: ChartFiguresProps) => (
  <View className="-mb-2.5">
    <Disclosure summary="Show figures" className="justify-center">
      {rows.map(({ title, figures }, at) => (
        <View key={at} className="pb-2.5">
          <Text variant="label">{title}</Text>
          <Text variant="caption">{figures}</Text>
        </View>
      ))}
    </Disclosure>
  </View>
);
