import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { scopeOf } from '@/services/sync/cache/keys';
import { type SessionState, useSession } from '@/store/session';

export interface WatchOptions {
  /** Asks again this often, and half as often once the answer has stayed the same for four turns. */
  pollMs?: number;
  /** Keeps showing the answer to the previous input while the new one loads. */
  keepPrevious?: boolean;
  /** Reloads on being shown, however new the cached answer is. */
  fresh?: boolean;
}

interface ObserverOptions {
  enabled: boolean;
  subscribed: boolean;
  refetchInterval: ((query: { state: { data: unknown } }) => number) | undefined;
  refetchOnMount: true | 'always';
}

const QUIET_POLLS = 4;
/** An unchanged answer keeps its identity, so this is when each last changed. */
const firstSeenAt = new WeakMap<object, number>();

function pauseAfter(data: unknown, pollMs: number): number {
  if (typeof data !== 'object' || data === null) return pollMs;
  const since = firstSeenAt.get(data) ?? performance.now();
  firstSeenAt.set(data, since);
  return performance.now() - since > QUIET_POLLS * pollMs ? 2 * pollMs : pollMs;
}

/** True outside any screen, as in the tab bar. */
export function useScreenInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A query is live only while its screen is in front, and so reloads on coming back to it. */
export function useWatchOptions(
  input: object | null,
  { pollMs, fresh }: WatchOptions
): [SessionState, ObserverOptions] {
  const session = useSession();
  const subscribed = useScreenInFront();
  const enabled = input !== null && session.token !== null;
  return [
    session,
    {
      enabled,
      subscribed,
      refetchInterval: pollMs ? ({ state }) => pauseAfter(state.data, pollMs) : undefined,
      refetchOnMount: fresh ? 'always' : true,
    },
  ];
}

/** Never carries an answer over to another user, kindergarten or role. */
export const previousAnswer =
  (session: SessionState) =>
  <Data>(data: Data, query: { queryKey: readonly unknown[] } | undefined): Data | undefined =>
    query?.queryKey[0] === scopeOf(session) ? data : undefined;
