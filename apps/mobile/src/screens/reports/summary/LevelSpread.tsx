import { View } from 'react-native';

import { Text } from '@/components/ui';
import { countOf } from '@/utils/wording';
import { childrenIn, type IndicatorSpread } from '@sprout/core';

interface LevelSpreadProps {
  spread: IndicatorSpread;
  levels: readonly string[];
}

/** The height of a column that holds every child. */
const FULL_HEIGHT = 56;

/** A column per level, as tall as its share of the children. */
export const LevelSpread = ({ spread: { text, counts }, levels }: LevelSpreadProps) => {
  const total = childrenIn(counts);
  const spoken = counts.map(
    (count, at) => `${countOf(count, 'child', 'children')} at ${at + 1}, ${levels[at]}`
  );

  return (
    <View className="gap-1">
      <Text>{text}</Text>
      <View
        accessible
        role="img"
        aria-label={spoken.join('; ')}
        className="flex-row items-end gap-1.5"
      >
        {counts.map((count, at) => (
          <View key={at} className="flex-1 gap-0.5">
            <Text variant="tiny" color={count > 0 ? 'ink' : 'muted'} className="text-center">
              {count}
            </Text>
            <View
              className={`min-h-0.5 rounded-t ${count > 0 ? 'bg-action' : 'bg-line'}`}
              style={{ height: (count / total) * FULL_HEIGHT }}
            />
            <Text variant="axis" color="muted" className="text-center">
              Level {at + 1}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};
