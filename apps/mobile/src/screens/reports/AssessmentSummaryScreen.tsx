import { QueryView, Screen } from '@/components/common';
import { RoundGate } from '@/components/reports/RoundGate';
import { useClasses } from '@/hooks/useClasses';
import { useRound } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';

import { Summary } from './summary/Summary';

const TITLE = 'Assessment summary';

export const AssessmentSummaryScreen = ({ route }: RouteProps<'AssessmentSummary'>) => {
  const { classId, ...choice } = route.params ?? {};
  const classes = useClasses();
  // For the whole kindergarten, the first class decides which framework is shown first.
  const leadingId = classId ?? (classes.open[0] ?? classes.all[0])?.id;
  const round = useRound(leadingId, choice);

  return leadingId ? (
    <RoundGate title={TITLE} query={round}>
      {found => <Summary round={found} classId={classId} />}
    </RoundGate>
  ) : (
    <Screen title={TITLE}>
      <QueryView
        query={classes.query}
        empty={{
          icon: 'people-outline',
          title: 'No classes yet',
          message: 'The summary fills in as classes are added and their children assessed.',
        }}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
};
