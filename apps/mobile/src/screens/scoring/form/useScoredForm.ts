import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type RefObject, useMemo, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { readEntries } from '@/hooks/useDraft';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { type Dimension, type Domain, linesOf, unscoredIds } from '@sprout/core';

import type { LineListHandle } from './LineList';

export type Group = Domain | Dimension;

/** Kept outside React's state, so that only the parts which show it are drawn again. */
interface Cursor {
  /** The line at the top of the screen, or the one last jumped to. */
  line: number;
  /** The unscored line that the last jump pointed out. */
  pointedId: string | null;
  /** Submit was tried too early: every unscored line is highlighted from then on. */
  blocked: boolean;
}

export interface ScoredFormHandle<G extends Group = Group> {
  target: DraftTarget;
  groups: readonly G[];
  ids: string[];
  /** The index of each group's first line. */
  starts: number[];
  cursor: StoreApi<Cursor>;
  list: RefObject<LineListHandle | null>;
  follow: (line: number) => void;
  jumpTo: (line: number) => void;
  jumpToUnscored: () => void;
  /** True if every line is scored; otherwise it highlights the rest and goes to the first. */
  checkComplete: () => boolean;
}

/** Finding one's way through a form. `target` and `groups` must keep their identity. */
export function useScoredForm<G extends Group>(
  target: DraftTarget,
  groups: readonly G[]
): ScoredFormHandle<G> {
  const list = useRef<LineListHandle>(null);
  const [cursor] = useState(() =>
    createStore<Cursor>(() => ({ line: -1, pointedId: null, blocked: false }))
  );

  return useMemo(() => {
    const ids = groups.flatMap(linesOf).map(line => line.id);
    const unscoredLines = (): number[] => {
      const unscored = new Set(unscoredIds(groups, readEntries(target)));
      return ids.flatMap((id, line) => (unscored.has(id) ? [line] : []));
    };
    const jumpTo = (line: number, pointedId: string | null = null) => {
      cursor.setState({ line, pointedId });
      list.current?.jumpTo(line);
    };

    return {
      target,
      groups,
      ids,
      starts: groups.map((_, index) => groups.slice(0, index).flatMap(linesOf).length),
      cursor,
      list,
      follow: line => cursor.setState({ line }),
      jumpTo,
      jumpToUnscored: () => {
        const { line: from, pointedId } = cursor.getState();
        const lines = unscoredLines();
        const isAhead = (line: number) => line > from || (line === from && ids[line] !== pointedId);
        const next = lines.find(isAhead) ?? lines[0];
        if (next !== undefined) jumpTo(next, ids[next]);
      },
      checkComplete: () => {
        const [first] = unscoredLines();
        if (first === undefined) return true;
        cursor.setState({ blocked: true });
        jumpTo(first, ids[first]);
        void notificationAsync(NotificationFeedbackType.Warning);
        return false;
      },
    };
  }, [target, groups, cursor]);
}
