import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import type { Punctuality } from '@sprout/core';

interface PunctualityRowProps {
  counts: Punctuality;
}

const OUTCOMES = [
  { key: 'onTime', label: 'on time', tone: 'high', fill: 'bg-high' },
  { key: 'late', label: 'late', tone: 'mid', fill: 'bg-mid' },
  { key: 'missing', label: 'missing', tone: 'low', fill: 'bg-low' },
  { key: 'excused', label: 'excused', tone: 'neutral', fill: 'bg-line' },
] as const;

export const PunctualityRow = ({ counts }: PunctualityRowProps) => {
  const present = OUTCOMES.filter(({ key }) => counts[key] > 0);

  return (
    <View className="gap-2 py-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="strong" className="mr-auto shrink">
          {counts.className}
        </Text>
        <View className="shrink flex-row flex-wrap gap-1">
          {present.map(({ key, label, tone }) => (
            <Badge key={key} text={`${counts[key]} ${label}`} tone={tone} />
          ))}
        </View>
        {present.length === 0 && <Text variant="caption">None due</Text>}
      </View>
      {present.length > 0 && (
        <View aria-hidden className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full">
          {present.map(({ key, fill }) => (
            <View key={key} className={fill} style={{ flex: counts[key] }} />
          ))}
        </View>
      )}
    </View>
  );
};
