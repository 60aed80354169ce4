import { RoundGate } from '@/components/reports/RoundGate';
import { useRound } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';

import { ClassRound } from './class/ClassRound';

export const ClassAssessmentsScreen = ({ route: { params } }: RouteProps<'ClassAssessments'>) => (
  <RoundGate title="Assessments" query={useRound(params.classId, params)}>
    {round => <ClassRound key={`${round.framework.id} ${round.term.id}`} round={round} />}
  </RoundGate>
);
