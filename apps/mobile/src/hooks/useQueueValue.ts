import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import { onViewChange } from '@/services/sync/view-changes';

const deaf = () => () => undefined;

/** Something worked out from the drafts. While `live`, it renders again when the result reads differently. */
export function useQueueValue<T>(read: () => T, live = true): T {
  const last = useRef<T>(undefined);
  return useSyncExternalStore(live ? onViewChange : deaf, () => {
    const value = replaceEqualDeep(last.current, read());
    last.current = value;
    return value;
  });
}
