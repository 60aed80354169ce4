import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import { type DraftsState, useDrafts } from '@/services/sync/draft-views';

const deaf = () => () => undefined;

/** A selector over the drafts. While `live`, it renders again when its result reads differently. */
export function useQueueValue<T>(select: (state: DraftsState) => T, live = true): T {
  const last = useRef<T>(undefined);
  return useSyncExternalStore(
    live ? useDrafts.subscribe : deaf,
    () => (last.current = replaceEqualDeep(last.current, select(useDrafts.getState())))
  );
}
