import { RoundGate } from '@/components/reports/RoundGate';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRound } from '@/hooks/useRound';
import type { RouteProps } from '@/navigation/types';
import { firstMissing } from '@/utils/firstMissing';

import { ChildAssessment } from './assessment/ChildAssessment';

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
