import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

import { scopeOf } from '@/services/sync/cache/keys';
import { type SessionState, useSession } from '@/store/session';

export interface WatchOptions {
  pollMs?: number;
  /** Keeps showing the answer to the previous input while the new one loads. */
  keepPrevious?: boolean;
  /** Reloads on being shown, however new the cached answer is. */
  fresh?: boolean;
}

interface ObserverOptions {
  enabled: boolean;
  subscribed: boolean;
  refetchInterval: number | undefined;
  refetchOnMount: true | 'always';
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
    { enabled, subscribed, refetchInterval: pollMs, refetchOnMount: fresh ? 'always' : true },
  ];
}

/** Never carries an answer over to another user, kindergarten or role. */
export const previousAnswer =
  (session: SessionState) =>
  <Data>(data: Data, query: { queryKey: readonly unknown[] } | undefined): Data | undefined =>
    query?.queryKey[0] === scopeOf(session) ? data : undefined;
