import { useEffect, useEffectEvent } from 'react';

import { useApiWrite } from '@/hooks/useApiWrite';
import { useOffline } from '@/store/connection';

/** Tells the server how far the thread has been shown, and again after a reconnect. */
export function useMarkThreadRead(id: string, upTo: string | undefined): void {
  const offline = useOffline();
  const write = useApiWrite('markThreadRead');
  const mark = useEffectEvent(() => void write.run({ id, upTo }));

  useEffect(() => {
    if (upTo && !offline) mark();
  }, [upTo, offline]);
}
