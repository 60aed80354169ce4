import { View } from 'react-native';

import { TrendLines } from '@/components/common/charts/TrendLines';
import { RECORD_WORDS } from '@/components/quality/wording';
import { Badge, Button, Card, Text, Titled } from '@/components/ui';
import { usePalette } from '@/config/theme';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import {
  type ClassScore,
  formatChange,
  formatPercent,
  percentScale,
  type PlaceFigures,
} from '@sprout/core';

import { changeTone } from '../parts/ScoreDirection';

interface PlaceTrendProps {
  figures: PlaceFigures;
  score: ClassScore;
  onRecords: () => void;
}

export const PlaceTrend = ({
  figures: { name, kind, history },
  score,
  onRecords,
}: PlaceTrendProps) => {
  const { action } = usePalette();
  const { latest, change, slipping, lastOn, percent, records } = score;
  const values = history.map(record => record.percent);
  const [min, max] = percentScale(values);
  const word = RECORD_WORDS[kind];

  return (
    <Titled
      title={`Latest ${word}`}
      action={<Button title="All records" variant="plain" compact onPress={onRecords} />}
    >
      <Card>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="display" className="mr-auto">
            {formatPercent(latest)}
          </Text>
          {slipping && <Badge text="Slipping" tone="low" />}
          {change !== null && (
            <Badge text={formatChange(change)} tone={changeTone(change, slipping)} />
          )}
        </View>
        <Text variant="caption">
          {dotted(
            shortDay(lastOn),
            `${formatPercent(percent)} on average over ${countOf(records, word)}`
          )}
        </Text>
        {history.length > 1 && (
          <TrendLines
            label={`${name}: the score of each ${word}`}
            categories={history.map(record => shortDay(record.completedOn))}
            series={[{ label: 'Score', color: action, values }]}
            format={formatPercent}
            {...{ min, max }}
          />
        )}
      </Card>
    </Titled>
  );
};
