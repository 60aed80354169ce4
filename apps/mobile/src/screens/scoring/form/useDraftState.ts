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

const SUMMARY_DELAY_MS = 80;

/**
 * A total over one draft or many. It follows a moment after a tap, and not at all behind another
 * screen, so that the tapped score is painted first however large the form or the class.
 */
export function useDraftsSummary<Value>(
  targets: readonly DraftTarget[],
  summarise: (views: DraftView[]) => Value
): Value {
  const focused = useIsFocused();
  const last = useRef<Value>(undefined);

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stop = useDrafts.subscribe(() => {
        if (!focused) return;
        timer ??= setTimeout(() => {
          timer = undefined;
          onChange();
        }, SUMMARY_DELAY_MS);
      });
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [focused]
  );

  return useSyncExternalStore(
    subscribe,
    () => (last.current = replaceEqualDeep(last.current, summarise(targets.map(viewOf))))
  );
}
