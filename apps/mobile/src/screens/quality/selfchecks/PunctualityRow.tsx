import { View } from 'react-native';

import { Badge, ProgressBar, Text } from '@/components/ui';
import type { Punctuality } from '@sprout/core';

interface PunctualityRowProps {
  counts: Punctuality;
}

const EXCEPTIONS = [
  { key: 'missing', tone: 'low' },
  { key: 'late', tone: 'mid' },
  { key: 'excused', tone: 'neutral' },
] as const;

export const PunctualityRow = ({ counts }: PunctualityRowProps) => {
  const { className, onTime, late, missing } = counts;
  const owed = onTime + late + missing;

  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="strong" className="mr-auto shrink">
          {className}
        </Text>
        <View className="shrink flex-row flex-wrap gap-1">
          {EXCEPTIONS.filter(({ key }) => counts[key] > 0).map(({ key, tone }) => (
            <Badge key={key} text={`${counts[key]} ${key}`} tone={tone} />
          ))}
        </View>
      </View>
      <View className="flex-row items-center gap-3">
        {owed > 0 && (
          <ProgressBar
            value={onTime}
            max={owed}
            label={`${className}: on time`}
            className="flex-1"
          />
        )}
        <Text variant="caption" className="min-w-24 shrink">
          {owed > 0 ? `${onTime} of ${owed} on time` : 'None due'}
        </Text>
      </View>
    </View>
  );
};
