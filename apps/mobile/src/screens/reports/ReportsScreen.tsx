import { QueryView } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import type { ClassProgress } from '@sprout/core';

import { ReviewSetting } from './review/ReviewSetting';
import { TermReports } from './review/TermReports';
import { Completion } from './summary/Completion';
import { TermScreen } from './TermScreen';
import { totalOf } from './totals';

const Deliveries = ({ term, progress }: { term: string; progress: ClassProgress[] }) => {
  const { kindergartenId } = useMembership();
  const query = useApiQuery('getTermDelivery', { kindergartenId, term });

  return (
    <QueryView query={query}>
      {({ classes }) => <TermReports term={term} progress={progress} deliveries={classes} />}
    </QueryView>
  );
};

export const ReportsScreen = ({ route }: RouteProps<'Reports'>) => (
  <TermScreen title="Reports" chosenTerm={route.params?.term} outro={<ReviewSetting />}>
    {({ id }, progress) => (
      <>
        <Completion figures={totalOf(progress)} />
        <Deliveries key={id} term={id} progress={progress} />
      </>
    )}
  </TermScreen>
);
