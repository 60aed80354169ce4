import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { DomainBar } from '@/components/reports/DomainBar';
import { Button, Card, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { averagesNote, type TrendTable, type TrendTerm } from '@sprout/core';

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
      {!!comment && <Text numberOfLines={3}>{comment}</Text>}
      {domainScores.map((score, at) => (
        <DomainBar key={score.domainId} score={score} change={table.domains[at]?.change} />
      ))}
      <Text variant="caption">{averagesNote(table.comparedWith)}</Text>
      <Button title="Read the report" onPress={() => navigation.navigate('Report', { reportId })} />
    </Card>
  );
};
