import { View } from 'react-native';

import { Sparkline } from '@/components/common/charts/Sparkline';
import { Badge, Text } from '@/components/ui';
import type { Tone } from '@/config/theme';
import { formatChange, formatPercent } from '@sprout/core';

interface ScoreDirectionProps {
  /** Oldest first. */
  history: readonly number[];
  change: number | null;
  slipping?: boolean;
}

/** A smaller change than this is within what two visits differ by anyway. */
const CLEAR_CHANGE = 5;

export function changeTone(change: number | null, slipping = false): Tone {
  if (slipping || (change ?? 0) <= -CLEAR_CHANGE) return 'low';
  return (change ?? 0) >= CLEAR_CHANGE ? 'high' : 'neutral';
}

/** Where a score is heading: a small line of its history, its latest figure, and the change. */
export const ScoreDirection = ({ history, change, slipping }: ScoreDirectionProps) => {
  const latest = history.at(-1) ?? null;
  const overall = latest === null ? null : latest - history[0]!;

  return (
    <View className="flex-row items-center gap-2">
      <Sparkline values={history} tone={changeTone(overall, slipping)} />
      <View className="min-w-16 items-end gap-0.5">
        <Text variant="strong">{formatPercent(latest)}</Text>
        {change !== null && (
          <Badge text={formatChange(change)} tone={changeTone(change, slipping)} />
        )}
      </View>
    </View>
  );
};
