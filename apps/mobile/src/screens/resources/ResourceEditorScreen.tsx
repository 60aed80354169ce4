import { PendingScreen } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';

import { ResourceForm } from './ResourceForm';

export const ResourceEditorScreen = ({ route }: RouteProps<'ResourceEditor'>) => {
  const id = route.params?.resourceId;
  const query = useApiQuery('getResource', id ? { id } : null);

  if (id && !query.data) return <PendingScreen title="Resource" query={query} />;
  return <ResourceForm resource={query.data} />;
};
