import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, Card, ProgressBar, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { averagesNote, TOP_LEVEL, type TrendTable, type TrendTerm } from '@sprout/core';

import { DomainFigure } from '../DomainFigure';

interface LatestReportProps {
  latest: TrendTerm;
  table: TrendTable;
}

export const LatestReport = ({ latest, table }: LatestReportProps) => {
  const { reportId, term, domainScores } = latest;
  const navigation = useNavigation();
  // The whole report, so that it opens at once, and offline too.
  const comment = useApiQuery('getReportContent', { id: reportId }).data?.report.comment.trim();

  return (
    <Card>
      <View>
        <Text variant="overline">Latest report</Text>
        <Text role="heading" aria-level={2} variant="title">
          {term}
        </Text>
      </View>
      {domainScores.map(({ domainId, name, avg }, at) => (
        <View key={domainId} className="gap-1">
          <DomainFigure name={name} avg={avg} change={table.domains[at]?.change ?? null} />
          <ProgressBar value={avg} max={TOP_LEVEL} label={name} />
        </View>
      ))}
      <Text variant="caption">{averagesNote(table.comparedWith)}</Text>
      {!!comment && <Text numberOfLines={2}>{comment}</Text>}
      <Button title="Read the report" onPress={() => navigation.navigate('Report', { reportId })} />
    </Card>
  );
};
