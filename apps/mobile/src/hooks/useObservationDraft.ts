import { ownDrafts } from '@/services/sync/draft-views';
import { discardUnsent, editObservation, saveObservation } from '@/services/sync/drafts';
import {
  draftKey,
  type ObservationContent,
  type ObservationTarget,
} from '@/services/sync/queue/draft';
import { blankObservation } from '@/services/sync/queue/user-steps';
import { runningQueue } from '@/services/sync/running-queue';

import { useQueueValue } from './useQueueValue';
import { useToday } from './useToday';

interface ObservationEditing {
  content: ObservationContent;
  /** The latest change is so far only in memory. */
  notStored: boolean;
  update: (part: Partial<ObservationContent>) => void;
  /** Queues the photos and one create. False if the device could not store that. */
  save: () => Promise<boolean>;
  discard: () => void;
}

export interface LocalObservation {
  id: string;
  content: ObservationContent;
  state: 'unsaved' | 'queued' | 'attention';
}

export function useObservationDraft(about: {
  draftId: string;
  childId: string;
  label: string;
}): ObservationEditing {
  const { draftId: id, childId, label } = about;
  const target: ObservationTarget = { kind: 'observation', id, childId, label };
  const today = useToday();
  const state = useQueueValue(() => {
    const store = runningQueue()?.store;
    const draft = store?.get(draftKey(target));
    return {
      content: draft?.kind === 'observation' ? draft.content : blankObservation(today),
      notStored: store?.stateOf(draftKey(target)) === 'failed',
    };
  });
  return {
    ...state,
    update: part => editObservation(target, part),
    save: () => saveObservation(target),
    discard: () => void discardUnsent(target),
  };
}

/** A child's observations that are still only on this device, newest first. */
export const useObservationDrafts = (childId: string): LocalObservation[] =>
  useQueueValue(() =>
    ownDrafts()
      .filter(draft => draft.kind === 'observation')
      .filter(({ target }) => target.childId === childId)
      .map(({ target, content, finished, refusal }): LocalObservation => {
        const state = refusal ? 'attention' : finished ? 'queued' : 'unsaved';
        return { id: target.id, content, state };
      })
      .reverse()
  );
