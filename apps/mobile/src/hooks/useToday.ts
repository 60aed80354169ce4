import { useSyncExternalStore } from 'react';

import { todayOf, useSession } from '@/store/session';

function everyMinute(onTick: () => void): () => void {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

/** Today's date in the kindergarten's time zone. */
export function useToday(): string {
  const session = useSession();
  return useSyncExternalStore(everyMinute, () => todayOf(session));
}
