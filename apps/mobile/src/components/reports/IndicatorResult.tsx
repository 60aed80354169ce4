import { View } from 'react-native';

import { Text } from '@/components/ui';
import { type ReportLine, TOP_LEVEL } from '@sprout/core';

interface IndicatorResultProps {
  line: ReportLine;
}

export const IndicatorResult = ({
  line: { text, subgroup, value, level, description, note },
}: IndicatorResultProps) => (
  <View className="gap-1">
    {!!subgroup && <Text variant="overline">{subgroup}</Text>}
    <Text>{text}</Text>
    <View className="flex-row items-center gap-2">
      <View className="flex-row gap-1">
        {Array.from({ length: TOP_LEVEL }, (_, at) => (
          <View
            key={at}
            className={`h-2 w-2 rounded-full ${at < (value ?? 0) ? 'bg-action' : 'bg-line'}`}
          />
        ))}
      </View>
      <Text variant="caption" className="flex-1">
        {value === null ? 'Not scored yet' : `${value} · ${level}`}
      </Text>
    </View>
    {!!description && <Text variant="caption">{description}</Text>}
    {!!note && (
      <View className="mt-0.5 rounded-lg bg-action-tint px-2.5 py-2">
        <Text variant="caption" color="ink">
          {note}
        </Text>
      </View>
    )}
  </View>
);
