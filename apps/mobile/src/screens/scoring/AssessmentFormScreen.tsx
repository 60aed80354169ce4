import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';

import { ChildAssessment } from './assessment/ChildAssessment';
import { RoundGate } from './assessment/RoundGate';
import { useRound } from './assessment/useRound';
import { firstMissing } from './form/firstMissing';

export const AssessmentFormScreen = ({ route: { params } }: RouteProps<'AssessmentForm'>) => {
  const child = useApiQuery('getChild', { id: params.childId });
  const round = useRound(child.data?.classId, params);

  return (
    <RoundGate
      title={child.data?.name ?? 'Assessment'}
      query={child.data ? round : { ...firstMissing(child), settled: false }}
    >
      {found => child.data && <ChildAssessment round={found} child={child.data} />}
    </RoundGate>
  );
};
