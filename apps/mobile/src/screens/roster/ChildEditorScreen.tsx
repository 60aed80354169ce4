import { QueryView, Screen } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';

import { ChildForm } from './ChildForm';

export const ChildEditorScreen = ({ route }: RouteProps<'ChildEditor'>) => {
  const { childId, classId = '' } = route.params ?? {};
  const query = useApiQuery('getChild', childId ? { id: childId } : null);

  return childId && !query.data ? (
    <Screen title="Edit child">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  ) : (
    <ChildForm child={query.data} classId={classId} />
  );
};
