import { View } from 'react-native';

import { toneOf } from '@/components/quality/wording';
import { ProgressBar, Text } from '@/components/ui';
import { textBasis } from '@/config/text-room';
import { formatChange, formatPercent } from '@sprout/core';

interface PercentBarProps {
  name: string;
  percent: number | null;
  change?: number | null;
  note?: string;
}

/** A named percentage over its bar, so that a long name takes nothing from the bar. */
export const PercentBar = ({ name, percent, change = null, note }: PercentBarProps) => {
  const low = toneOf(percent) === 'low';

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-end justify-end gap-x-2">
        <Text className="min-w-0 grow" style={textBasis(7)}>
          {name}
        </Text>
        <View className="flex-row items-baseline gap-2">
          {change !== null && <Text variant="caption">{formatChange(change)}</Text>}
          <Text variant="strong" color={low ? 'low' : 'ink'} className="min-w-14 text-right">
            {percent === null ? 'N/A' : formatPercent(percent)}
          </Text>
        </View>
      </View>
      <ProgressBar value={percent ?? 0} max={100} label={name} tone={low ? 'low' : 'action'} />
      {!!note && <Text variant="caption">{note}</Text>}
    </View>
  );
};
