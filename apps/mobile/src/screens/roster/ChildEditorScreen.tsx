import { PendingScreen } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';

import { ChildForm } from './child/ChildForm';

export const ChildEditorScreen = ({ route }: RouteProps<'ChildEditor'>) => {
  const { childId, classId = '' } = route.params ?? {};
  const query = useApiQuery('getChild', childId ? { id: childId } : null);

  return childId && !query.data ? (
    <PendingScreen title="Edit child" query={query} />
  ) : (
    <ChildForm child={query.data} classId={classId} />
  );
};
