import { useConnection } from '@/store/connection';
import { accountOf, loadSession, type SessionState, useSession } from '@/store/session';

import { checkAccount } from './account';
import { clearCache, dropDisowned, keepCacheStored, restoreCache } from './sync/cache/persistence';
import { watchConnection } from './sync/connection';
import { prefetchForOffline } from './sync/prefetch';
import { queryClient } from './sync/query-client';

function onSessionChange(session: SessionState, before: SessionState): void {
  if (accountOf(session) !== accountOf(before)) {
    if (before.user) void clearCache();
  } else if (session.memberships !== before.memberships) {
    dropDisowned(session);
  }
  if (session.activeId !== before.activeId || session.memberships !== before.memberships) {
    void prefetchForOffline(session);
  }
}

function catchUp(): void {
  checkAccount();
  void prefetchForOffline(useSession.getState());
}

function onReconnect(): void {
  void queryClient.refetchQueries({ type: 'active' });
  catchUp();
}

/** Reads the session, the cache and the queue from the device, then keeps them in step. */
export function startServices(onReady: () => void): () => void {
  let stops: (() => void)[] | null = [];

  const start = async (): Promise<void> => {
    await loadSession();
    await restoreCache();
    if (!stops) return;
    queryClient.mount();
    stops.push(
      () => queryClient.unmount(),
      keepCacheStored(),
      useSession.subscribe(onSessionChange),
      watchConnection(onReconnect)
    );
    onReady();
    catchUp();
  };
  void start();

  return () => {
    stops?.forEach(stop => stop());
    stops = null;
  };
}

/** Forgets all that is held in memory, as closing the app does. What is on the device stays. */
export async function resetServices(): Promise<void> {
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  useConnection.setState(useConnection.getInitialState());
}
