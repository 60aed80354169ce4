import { useEffect, useState } from 'react';

import { serverNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { isStillDeletable } from '@sprout/core';

import { useCan } from './useCan';

const RECHECK_MS = 60_000;

/** Whether its author may still delete what was stored at this instant. It lapses while on screen. */
export function useStillDeletable(storedAt: string): boolean {
  const [now, setNow] = useState(serverNow);
  const deletable = isStillDeletable(storedAt, now);

  useEffect(() => {
    if (!deletable) return;
    const timer = setInterval(() => setNow(serverNow()), RECHECK_MS);
    return () => clearInterval(timer);
  }, [deletable]);

  return deletable;
}

/** For an observation or a message: its author may for a day, and the principal always. */
export function useMayDelete(authorId: string, storedAt: string): boolean {
  const { userId } = useMembership();
  const recent = useStillDeletable(storedAt);
  return useCan('content.takeDown') || (authorId === userId && recent);
}
