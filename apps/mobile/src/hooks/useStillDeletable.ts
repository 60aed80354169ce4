import { useEffect, useState } from 'react';

import { isStillDeletable } from '@sprout/core';

const RECHECK_MS = 60_000;

/** Whether its author may still delete what was stored at this instant. It lapses while on screen. */
export function useStillDeletable(storedAt: string): boolean {
  const [now, setNow] = useState(Date.now);
  const deletable = isStillDeletable(storedAt, now);

  useEffect(() => {
    if (!deletable) return;
    const timer = setInterval(() => setNow(Date.now()), RECHECK_MS);
    return () => clearInterval(timer);
  }, [deletable]);

  return deletable;
}
