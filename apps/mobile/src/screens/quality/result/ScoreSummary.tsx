import { View } from 'react-native';

import { namesText, RECORD_WORDS } from '@/components/quality/wording';
import { Badge, Card, Text } from '@/components/ui';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { changeBetween, formatChange, formatPercent, type QualityResult } from '@sprout/core';

import { PercentBar } from '../parts/PercentBar';

interface ScoreSummaryProps {
  result: QualityResult;
}

const changeOf = (before: number | null | undefined, after: number | null): number | null =>
  typeof before === 'number' && after !== null ? changeBetween(before, after) : null;

export const ScoreSummary = ({ result: { record, previous } }: ScoreSummaryProps) => {
  const word = RECORD_WORDS[record.kind];
  const change = changeOf(previous?.percent, record.percent);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="hero">{formatPercent(record.percent)}</Text>
        {change === null ? (
          <Badge text={`First ${word}`} />
        ) : (
          <Badge
            text={`${change === 0 ? 'No change' : formatChange(change)} on last ${word}`}
            tone={change > 0 ? 'high' : change < 0 ? 'low' : 'neutral'}
          />
        )}
      </View>
      {record.dimensionScores.map(({ dimensionId, name, percent }) => (
        <PercentBar
          key={dimensionId}
          {...{ name, percent }}
          change={changeOf(
            previous?.dimensionScores.find(score => score.dimensionId === dimensionId)?.percent,
            percent
          )}
        />
      ))}
      <Text variant="caption" className="pt-1">
        {dotted(
          record.scorerNames.length > 0 && `Scored by ${namesText(record.scorerNames)}`,
          record.dueOn && `due ${shortDay(record.dueOn)}`,
          previous?.completedOn &&
            `last ${word} ${formatPercent(previous.percent)} on ${shortDay(previous.completedOn)}`
        )}
      </Text>
    </Card>
  );
};
