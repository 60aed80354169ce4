import { useEffect, useEffectEvent } from 'react';

import { useApiWrite } from '@/hooks/useApiWrite';
import { useOffline } from '@/store/connection';

/** Tells the server each time that `unseen` names something new, and again after a reconnect. */
export function useMarkRead(
  name: 'markThreadRead' | 'markNoticeRead',
  id: string,
  unseen: string | undefined
): void {
  const offline = useOffline();
  const write = useApiWrite(name);
  const mark = useEffectEvent(() => void write.run({ id }));

  useEffect(() => {
    if (unseen && !offline) mark();
  }, [unseen, offline]);
}
