import { useIsFocused } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useRef, useSyncExternalStore } from 'react';

import { useDraftValue } from '@/hooks/useDraft';
import { type DraftStatus, type DraftView, useDrafts, viewOf } from '@/services/sync/draft-views';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { unscoredIds } from '@sprout/core';

import type { ScoredFormHandle } from './useScoredForm';

export type SubmitState = DraftStatus['submit'];

/** Anything but `none` makes a form read-only. */
export const useSubmitState = (target: DraftTarget): SubmitState =>
  useDraftValue([target], ([view]) => view?.status.submit ?? 'none');

export const useIsComplete = ({ target, groups }: ScoredFormHandle): boolean =>
  useDraftValue([target], ([view]) => !!view && unscoredIds(groups, view.entries).length === 0);

/**
 * Something worked out from one draft or many. It follows a change once the next frame is painted,
 * so that a tapped score shows first, and it rests while its screen is behind another.
 */
export function useDraftsSummary<Value>(
  targets: readonly DraftTarget[],
  summarise: (views: DraftView[]) => Value
): Value {
  const focused = useIsFocused();
  const last = useRef<Value>(undefined);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let due = false;
      return useDrafts.subscribe(() => {
        if (due || !focused) return;
        due = true;
        requestAnimationFrame(() =>
          setTimeout(() => {
            due = false;
            onChange();
          })
        );
      });
    },
    [focused]
  );

  return useSyncExternalStore(
    subscribe,
    () => (last.current = replaceEqualDeep(last.current, summarise(targets.map(viewOf))))
  );
}
