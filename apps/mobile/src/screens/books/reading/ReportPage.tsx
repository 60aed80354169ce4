import { useNavigation } from '@react-navigation/native';

import { DomainBar } from '@/components/reports/DomainBar';
import { Button, Text } from '@/components/ui';
import { averagesNote, type Report } from '@sprout/core';

interface ReportPageProps {
  report: Report;
}

export const ReportPage = ({ report: { id, term, domainScores, comment } }: ReportPageProps) => {
  const navigation = useNavigation();

  return (
    <>
      <Text role="heading" aria-level={3} variant="title">
        {term}
      </Text>
      {!!comment.trim() && <Text selectable>{comment.trim()}</Text>}
      {domainScores.map(score => (
        <DomainBar key={score.domainId} score={score} />
      ))}
      <Text variant="caption">{averagesNote(null)}</Text>
      <Button
        compact
        variant="secondary"
        title="Read the report"
        label={`Read the report: ${term}`}
        onPress={() => navigation.navigate('Report', { reportId: id })}
      />
    </>
  );
};
