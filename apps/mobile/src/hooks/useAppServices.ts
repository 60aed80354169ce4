import { useEffect, useState } from 'react';

import { startServices } from '@/services/lifecycle';

/** Runs the session, the cache and the queue. True once they have been read from the device. */
export function useAppServices(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => startServices(() => setReady(true)), []);
  return ready;
}
