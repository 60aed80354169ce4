import { useSyncExternalStore } from 'react';

import { useClock } from '@/store/clock';
import { todayOf, useSession } from '@/store/session';

function onClockChange(onChange: () => void): () => void {
  const timer = setInterval(onChange, 60_000);
  const stop = useClock.subscribe(onChange);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** Today's date in the kindergarten's time zone, by the server's clock. */
export function useToday(): string {
  const session = useSession();
  return useSyncExternalStore(onClockChange, () => todayOf(session));
}
