import { View } from 'react-native';

import { Text } from '@/components/ui';

export interface LegendEntry {
  label: string;
  /** From `usePalette`. */
  color: string;
  opacity?: number;
}

interface ChartLegendProps {
  entries: readonly LegendEntry[];
}

export const ChartLegend = ({ entries }: ChartLegendProps) => (
  <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-1">
    {entries.map(({ label, color, opacity }, at) => (
      <View key={at} className="max-w-full flex-row items-center gap-1.5">
        <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: color, opacity }} />
        <Text variant="caption" className="shrink">
          {label}
        </Text>
      </View>
    ))}
  </View>
);
