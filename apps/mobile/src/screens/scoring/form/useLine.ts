import { useCallback } from 'react';

import { useEntry } from '@/hooks/useDraft';
import { editEntry } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import type { Entry, Mark } from '@sprout/core';

interface Line extends Entry {
  /** The mark, where it is a number. */
  value: number | null;
  setMark: (mark: Mark) => void;
  setNote: (note: string) => void;
  setPhotos: (photoUrls: string[]) => void;
}

/** One line of a draft. Its component is drawn again only when this line changes. */
export function useLine(target: DraftTarget, lineId: string): Line {
  const entry = useEntry(target, lineId);

  return {
    ...entry,
    value: typeof entry.mark === 'number' ? entry.mark : null,
    setMark: useCallback(mark => editEntry(target, lineId, { mark }), [target, lineId]),
    setNote: useCallback(note => editEntry(target, lineId, { note }), [target, lineId]),
    setPhotos: useCallback(photoUrls => editEntry(target, lineId, { photoUrls }), [target, lineId]),
  };
}
