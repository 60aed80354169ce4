import { RoundGate } from '@/components/reports/RoundGate';
import { useRound } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';

import { AllClasses } from './summary/AllClasses';
import { ClassSummary } from './summary/ClassSummary';
import { TermScreen } from './TermScreen';

const TITLE = 'Assessment summary';

export const AssessmentSummaryScreen = ({ route }: RouteProps<'AssessmentSummary'>) => {
  const { classId, ...choice } = route.params ?? {};
  const round = useRound(classId, choice);

  return classId ? (
    <RoundGate title={TITLE} query={round}>
      {found => <ClassSummary round={found} />}
    </RoundGate>
  ) : (
    <TermScreen title={TITLE} chosenTerm={choice.term} wide>
      {(term, classes) => <AllClasses term={term.id} classes={classes} />}
    </TermScreen>
  );
};
