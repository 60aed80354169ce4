import { useEffect, useState } from 'react';

import { PendingScreen } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useObservationDrafts } from '@/hooks/useObservationDraft';
import type { RouteProps } from '@/navigation/types';
import { newId } from '@/utils/ids';

import { ObservationForm } from './ObservationForm';

export const ObservationEditorScreen = ({ route, navigation }: RouteProps<'ObservationEditor'>) => {
  const { childId } = route.params;
  const query = useApiQuery('getChild', { id: childId });
  const editable = useObservationDrafts(childId).filter(({ state }) => state !== 'queued');
  // An old address may name a draft that has been saved since, whose id would swallow a new note.
  const [draftId] = useState(
    () => editable.find(({ id }) => id === route.params.draftId)?.id ?? newId()
  );
  // With the draft in its address, a reloaded page carries on where it was.
  useEffect(() => navigation.setParams({ draftId }), [navigation, draftId]);

  if (!query.data) return <PendingScreen title="Observation" query={query} />;
  return (
    <ObservationForm
      child={query.data}
      draftId={draftId}
      started={editable.some(({ id }) => id === draftId)}
    />
  );
};
