import type { RouteProps } from '@/navigation/types';

import { RoundGate } from './assessment/RoundGate';
import { useRound } from './assessment/useRound';
import { ClassRound } from './class/ClassRound';

export const ClassAssessmentsScreen = ({ route: { params } }: RouteProps<'ClassAssessments'>) => (
  <RoundGate title="Assessments" query={useRound(params.classId, params)}>
    {round => <ClassRound key={`${round.framework.id} ${round.term.id}`} round={round} />}
  </RoundGate>
);
