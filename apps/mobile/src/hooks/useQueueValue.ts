import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import { onViewChange } from '@/services/sync/view-changes';

/** Something worked out from the drafts. It renders again only when the result reads differently. */
export function useQueueValue<T>(read: () => T): T {
  const last = useRef<T>(undefined);
  return useSyncExternalStore(onViewChange, () => {
    const value = replaceEqualDeep(last.current, read());
    last.current = value;
    return value;
  });
}
