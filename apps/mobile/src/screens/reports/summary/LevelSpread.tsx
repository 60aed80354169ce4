import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import { childrenIn, type IndicatorSpread, type InputOf } from '@sprout/core';

import { LevelChildren } from './LevelChildren';

interface LevelSpreadProps {
  spread: IndicatorSpread;
  input: InputOf<'getAssessmentSummary'>;
  levels: readonly string[];
}

/** The height of a column that holds every child. */
const FULL_HEIGHT = 56;

/** A column per level, as tall as its share of the children. It opens their names. */
export const LevelSpread = ({
  spread: { indicatorId, text, counts },
  input,
  levels,
}: LevelSpreadProps) => {
  const [level, open] = useState<number>();
  const total = childrenIn(counts);

  return (
    <View role="group" aria-label={text} className="gap-1">
      <Text>{text}</Text>
      <View className="flex-row gap-1.5">
        {counts.map((count, at) => (
          <Pressable
            key={at}
            role="button"
            disabled={count === 0}
            onPress={() => open(at + 1)}
            className="min-h-11 flex-1 justify-end gap-0.5 active:opacity-60"
          >
            <Text variant="tiny" color={count > 0 ? 'ink' : 'muted'} className="text-center">
              {count}
            </Text>
            <View
              className={`min-h-0.5 rounded-t ${count > 0 ? 'bg-action' : 'bg-line'}`}
              style={{ height: (count / total) * FULL_HEIGHT }}
            />
            <Text variant="axis" color="muted" className="text-center">
              at level {at + 1}
            </Text>
          </Pressable>
        ))}
      </View>
      {level !== undefined && (
        <LevelChildren
          title={`${level} · ${levels[level - 1]}`}
          indicator={text}
          input={{ ...input, indicatorId, level }}
          onClose={() => open(undefined)}
        />
      )}
    </View>
  );
};
