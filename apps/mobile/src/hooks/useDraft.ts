import { useSyncExternalStore } from 'react';

import { type DraftStatus, type DraftView, ownDrafts, viewOf } from '@/services/sync/draft-views';
import { draftKey, type DraftTarget, needsAttention } from '@/services/sync/queue/draft';
import { onScoreChange, onViewChange } from '@/services/sync/view-changes';
import { EMPTY_ENTRY, type Entries, type Entry, type Mark } from '@sprout/core';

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
  useSyncExternalStore(onViewChange, () => readEntries(target));

/** Renders again only when this line changes. */
export const useEntry = (target: DraftTarget, lineId: string): Entry =>
  useSyncExternalStore(onViewChange, () => readEntries(target).get(lineId) ?? EMPTY_ENTRY);

/** Unlike the rest of its line, this changes in the very frame of a tap. */
export const useMark = (target: DraftTarget, lineId: string): Mark =>
  useSyncExternalStore(onScoreChange, () => readEntries(target).get(lineId)?.mark ?? null);

export const useComment = (target: DraftTarget): string =>
  useSyncExternalStore(onViewChange, () => viewOf(target).comment);

export const useDraftStatus = (target: DraftTarget): DraftStatus =>
  useSyncExternalStore(onViewChange, () => readStatus(target));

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
