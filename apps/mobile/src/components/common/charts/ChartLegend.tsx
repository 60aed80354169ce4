import { View } from 'react-native';

import { Text } from '@/components/ui';

export interface LegendEntry {
  label: string;
  /** From `usePalette`. */
  color: string;
  opacity?: number;
  /** A dashed line sets it apart from the one before. */
  marked?: boolean;
}

interface ChartLegendProps {
  entries: readonly LegendEntry[];
}

export const ChartLegend = ({ entries }: ChartLegendProps) => (
  <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-1">
    {entries.map(({ label, color, opacity, marked }, at) => (
      <View key={at} className="max-w-full flex-row items-center gap-1.5">
        {marked && (
          <View className="mr-1 gap-0.5">
            {[0, 1, 2].map(dash => (
              <View key={dash} className="h-1 w-px bg-ink" />
            ))}
          </View>
        )}
        <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: color, opacity }} />
        <Text variant="caption" className="shrink">
          {label}
        </Text>
      </View>
    ))}
  </View>
);
