import { type DraftStatus, type DraftView, ownDrafts, viewOf } from '@/services/sync/draft-views';
import { draftKey, type DraftTarget, needsAttention } from '@/services/sync/queue/draft';
import { type Entries, type RecordFieldName, type RecordFields } from '@sprout/core';

import { useQueueValue } from './useQueueValue';
import { useScreenInFront } from './useWatchOptions';

export type { DraftStatus, DraftView };

export interface LocalDraft {
  key: string;
  target: DraftTarget;
  /** What the device still holds: edits, a Submit as well, or something that the user must settle. */
  holds: 'changes' | 'submit' | 'attention';
}

export const readEntries = (target: DraftTarget): Entries => viewOf(target).entries;

export const readStatus = (target: DraftTarget): DraftStatus => viewOf(target).status;

/** A figure over several records, such as how many children have a score. */
export const useDraftValue = <T>(
  targets: readonly DraftTarget[],
  derive: (views: DraftView[]) => T
): T => useQueueValue(() => derive(targets.map(viewOf)));

export const useEntries = (target: DraftTarget): Entries =>
  useQueueValue(() => readEntries(target));

export const useField = <Name extends RecordFieldName>(
  target: DraftTarget,
  name: Name
): RecordFields[Name] => useQueueValue(() => viewOf(target).fields[name]);

export const useDraftStatus = (target: DraftTarget): DraftStatus =>
  useQueueValue(() => readStatus(target));

const localDrafts = (): LocalDraft[] =>
  ownDrafts()
    .filter(draft => draft.kind === 'scored')
    .map(draft => ({
      key: draftKey(draft.target),
      target: draft.target,
      holds: needsAttention(draft) ? 'attention' : draft.finished ? 'submit' : 'changes',
    }));

/** The active membership's scored drafts that are not yet wholly on the server. A screen behind a form does not follow its taps. */
export const useLocalDrafts = (): LocalDraft[] => useQueueValue(localDrafts, useScreenInFront());
