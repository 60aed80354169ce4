import { useState } from 'react';

import { ownDrafts, useDrafts } from '@/services/sync/draft-views';
import { discardUnsent, editObservation, saveObservation } from '@/services/sync/drafts';
import {
  draftKey,
  type ObservationContent,
  type ObservationTarget,
} from '@/services/sync/queue/draft';
import { blankObservation } from '@/services/sync/queue/user-steps';

import { useQueueValue } from './useQueueValue';
import { useToday } from './useToday';

interface ObservationEditing {
  /** The first of the children that it is about. */
  childId: string;
  content: ObservationContent;
  /** The latest change is so far only in memory. */
  notStored: boolean;
  update: (
    part: Partial<ObservationContent & Pick<ObservationTarget, 'childId' | 'label'>>
  ) => void;
  /** Queues the photos and one create. False if the device could not store that. */
  save: () => Promise<boolean>;
  discard: () => void;
}

export interface LocalObservation {
  id: string;
  childId: string;
  label: string;
  content: ObservationContent;
  state: 'unsaved' | 'queued' | 'attention';
}

export function useObservationDraft(about: {
  draftId: string;
  childId: string;
  label: string;
}): ObservationEditing {
  const { draftId: id, ...subject } = about;
  // A draft with nothing in it is not stored, so until then this remembers whom it is about.
  const [opened, setOpened] = useState<Partial<typeof subject>>({});
  const target: ObservationTarget = { kind: 'observation', id, ...subject, ...opened };
  const today = useToday();
  const held = useQueueValue(({ held }) => held.get(draftKey(target)));
  const draft = held?.draft.kind === 'observation' ? held.draft : null;

  return {
    childId: (draft?.target ?? target).childId,
    content: draft?.content ?? blankObservation(today),
    notStored: held?.save === 'notStored',
    update: ({ childId, label, ...part }) => {
      const named = { ...(childId && { childId }), ...(label && { label }) };
      const begun = useDrafts.getState().held.get(draftKey(target))?.draft.target;
      if (childId ?? label) setOpened(before => ({ ...before, ...named }));
      editObservation({ ...(begun?.kind === 'observation' ? begun : target), ...named }, part);
    },
    save: () => saveObservation(target),
    discard: () => void discardUnsent(target),
  };
}

/** The observations that are still only on this device, newest first: all, or one child's. */
export const useObservationDrafts = (childId?: string): LocalObservation[] =>
  useQueueValue(() =>
    ownDrafts()
      .filter(draft => draft.kind === 'observation')
      .filter(
        ({ target, content }) =>
          !childId || [target.childId, ...(content.otherChildIds ?? [])].includes(childId)
      )
      .map(({ target, content, finished, refusal }): LocalObservation => {
        const state = refusal ? 'attention' : finished ? 'queued' : 'unsaved';
        return { id: target.id, childId: target.childId, label: target.label, content, state };
      })
      .reverse()
  );
