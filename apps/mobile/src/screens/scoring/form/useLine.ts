import { useCallback } from 'react';

import { readEntries } from '@/hooks/useDraft';
import { useQueueValue } from '@/hooks/useQueueValue';
import { editEntry } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { EMPTY_ENTRY, type Entry, type Mark } from '@sprout/core';

import { useDraftsSummary } from './useDraftState';

interface Line extends Entry {
  /** The mark, where it is a number. */
  value: number | null;
  setMark: (mark: Mark) => void;
  setPhotos: (photoUrls: string[]) => void;
}

/** One line of a draft. Its component is drawn again only when this line changes. */
export function useLine(target: DraftTarget, lineId: string): Line {
  // The score's own buttons show a tap at once. What the rest of the row says about it can follow.
  const mark = useDraftsSummary([target], ([view]) => view?.entries.get(lineId)?.mark ?? null);
  const written = useQueueValue(() => {
    const { note, photoUrls } = readEntries(target).get(lineId) ?? EMPTY_ENTRY;
    return { note, photoUrls };
  });

  return {
    ...written,
    mark,
    value: typeof mark === 'number' ? mark : null,
    setMark: useCallback(next => editEntry(target, lineId, { mark: next }), [target, lineId]),
    setPhotos: useCallback(photoUrls => editEntry(target, lineId, { photoUrls }), [target, lineId]),
  };
}
