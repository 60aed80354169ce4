import { useNavigation } from '@react-navigation/native';

import { PagedList } from '@/components/common';
import { Badge, ListRow } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useForms } from '@/hooks/useForms';
import { useMembership } from '@/store/session';
import { dayIn, shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { Assessment } from '@sprout/core';

import { AssessButton } from './AssessButton';

interface ChildAssessmentsProps {
  childId: string;
}

export const ChildAssessments = ({ childId }: ChildAssessmentsProps) => {
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const query = usePagedList('listAssessments', { childId, brief: true });
  const child = useApiQuery('getChild', { id: childId }).data;
  const frameworks = useForms('framework').data;
  const mayAssess = useCan('assessment.write') && child !== undefined && !child.archived;

  const row = ({ term, termId, frameworkId, reportId, submittedAt, scores }: Assessment) => (
    <ListRow
      icon={reportId ? 'document-text-outline' : 'create-outline'}
      title={term}
      subtitle={dotted(
        frameworks?.find(({ id }) => id === frameworkId)?.name,
        submittedAt
          ? shortDay(dayIn(timeZone, Date.parse(submittedAt)))
          : `${scores.filter(({ value }) => value !== null).length} scored`
      )}
      trailing={reportId ? <Badge text="Report" tone="high" /> : <Badge text="Draft" tone="mid" />}
      onPress={() =>
        reportId
          ? navigation.navigate('Report', { reportId })
          : navigation.navigate('AssessmentForm', { childId, frameworkId, term: termId })
      }
    />
  );

  return (
    <PagedList
      query={query}
      header={mayAssess ? <AssessButton child={child} assessments={query.data ?? []} /> : undefined}
      empty={{
        icon: 'trending-up-outline',
        title: 'No assessments yet',
        message: mayAssess
          ? 'Score what you have seen, a few minutes at a time. Every tap is saved.'
          : 'Reports appear here once a teacher has finished them.',
      }}
      renderItem={row}
    />
  );
};
