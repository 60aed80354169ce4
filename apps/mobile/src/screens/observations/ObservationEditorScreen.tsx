import { useEffect, useState } from 'react';

import { EmptyState, PendingScreen, Screen } from '@/components/common';
import { useTakesRecords } from '@/components/observations/useTakesRecords';
import { groupLabel } from '@/components/observations/wording';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useObservationDrafts } from '@/hooks/useObservationDraft';
import type { RouteProps } from '@/navigation/types';
import { newId } from '@/utils/ids';

import { ObservationForm } from './ObservationForm';

export const ObservationEditorScreen = ({ route, navigation }: RouteProps<'ObservationEditor'>) => {
  const { childId } = route.params;
  const others = route.params.others?.split(',').filter(Boolean) ?? [];
  const query = useApiQuery('getChild', { id: childId });
  const takesRecords = useTakesRecords(childId);
  const editable = useObservationDrafts().filter(({ state }) => state !== 'queued');
  // An old address may name a draft that has been saved since, whose id would swallow a new note.
  const [resumed] = useState(() => editable.find(({ id }) => id === route.params.draftId));
  const [draftId] = useState(() => resumed?.id ?? newId());
  // With the draft in its address, a reloaded page carries on where it was.
  useEffect(() => navigation.setParams({ draftId }), [navigation, draftId]);

  // A draft stays open whatever has become of its child, so that it can be changed or discarded.
  const draft = editable.find(({ id }) => id === draftId);
  const subject =
    draft ??
    resumed ??
    (query.data && { childId, label: groupLabel(query.data.name, others.length + 1) });
  if (!subject) return <PendingScreen title="Observation" query={query} />;
  if (!takesRecords && !draft && !resumed) {
    return (
      <Screen title="Observation" subtitle={subject.label}>
        <EmptyState
          icon="archive-outline"
          title="This class is archived"
          message="Its records can be read, and nothing can be added to them."
        />
      </Screen>
    );
  }
  return (
    <ObservationForm
      about={{
        draftId,
        childId: subject.childId,
        label: subject.label,
        others: resumed ? [] : others,
      }}
      classId={query.data?.classId}
      started={draft !== undefined}
    />
  );
};
