import { PagedList } from '@/components/common';
import { Titled } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';

import { AssignmentCard } from './AssignmentCard';
import { ClosedDays } from './ClosedDays';

interface AssignmentsProps {
  classId: string | undefined;
}

/** Running ones first. */
export const Assignments = ({ classId }: AssignmentsProps) => {
  const query = useWholeList('listAssignments', { kindergartenId: useMembership().kindergartenId });
  const data = query.data
    ?.filter(({ classIds }) => !classId || classIds.includes(classId))
    .sort((a, b) => Number(a.nextDueOn === null) - Number(b.nextDueOn === null));

  return (
    <PagedList
      cards
      header={
        <>
          <ClosedDays />
          <Titled title="Assignments" />
        </>
      }
      query={{ ...query, data }}
      empty={{
        icon: 'calendar-outline',
        title: 'Nothing is assigned',
        message: 'Assign a self-check, and each class finds it on Home when it is due.',
      }}
      renderItem={assignment => <AssignmentCard assignment={assignment} />}
    />
  );
};
