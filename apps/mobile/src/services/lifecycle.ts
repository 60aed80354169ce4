import { loadClock, useClock } from '@/store/clock';
import { useConnection } from '@/store/connection';
import { accountOf, endSession, loadSession, type SessionState, useSession } from '@/store/session';
import { DAY_MS } from '@sprout/core';

import { checkAccount } from './account';
import { forgetAnswers } from './api/last-answers';
import { abortTransfers } from './api/transfers';
import { clearCopies } from './files/copies';
import { sweepPhotoCopies } from './photos/photo-copies';
import { rescuePickedPhotos, usePicking } from './photos/pick';
import { scopeFor } from './sync/cache/keys';
import { emptyCache, dropDisowned, keepCacheStored, restoreCache } from './sync/cache/persistence';
import { forgetMentions } from './sync/cache/refusals';
import { watchConnection } from './sync/connection';
import { checkUnlistedChildren } from './sync/lost-children';
import { joinOtherTabs } from './sync/other-tabs';
import { prefetchForOffline } from './sync/prefetch';
import { queryClient } from './sync/query-client';
import { sendReadMarks } from './sync/read-marks';
import { closeQueue, openQueue, sweepPhotos } from './sync/running-queue';
import { followServerCopies } from './sync/server-copy';

/** What a session leaves on the device is its unsent drafts and their photos, and nothing else. */
function clearTraces(): void {
  abortTransfers();
  forgetAnswers();
  usePicking.setState({ rescued: [] });
  void Promise.allSettled([
    emptyCache(),
    clearCopies(),
    sweepPhotoCopies(),
    sweepPhotos(Date.now()),
  ]);
}

/** Drops what was cached under a membership, or about a class, that is no longer the user's. */
function forgetLostAccess(session: SessionState, before: SessionState): void {
  dropDisowned(session);
  for (const membership of session.memberships) {
    const had = before.memberships.find(({ id }) => id === membership.id)?.classIds ?? [];
    for (const classId of had.filter(id => !membership.classIds.includes(id)))
      forgetMentions(scopeFor(session, membership), classId);
  }
  forgetAnswers();
  void sweepPhotoCopies();
}

/** Fetches what a day offline needs, and drops what is no longer the user's to see. */
async function keepCacheCurrent(): Promise<void> {
  await prefetchForOffline(useSession.getState());
  await checkUnlistedChildren();
  await sweepPhotoCopies();
}

function onSessionChange(session: SessionState, before: SessionState): void {
  if (accountOf(session) !== accountOf(before)) {
    void openQueue(session);
    void sendReadMarks();
    if (before.user) clearTraces();
  } else if (session.memberships !== before.memberships) {
    forgetLostAccess(session, before);
  }
  if (session.activeId !== before.activeId || session.memberships !== before.memberships) {
    void keepCacheCurrent();
  }
}

/** Signing out in one tab signs out the others, which may have no signal to learn of it. */
function shareSignOut(): () => void {
  const tabs = joinOtherTabs<string>('sprout.signed-out', token => {
    if (token === useSession.getState().token) void endSession();
  });
  const stop = useSession.subscribe(({ token }, before) => {
    if (token === null && before.token !== null) tabs.tell(before.token);
  });
  return () => {
    stop();
    tabs.leave();
  };
}

function reloadAhead(): void {
  checkAccount();
  void sendReadMarks();
  void keepCacheCurrent();
}

function onReconnect(): void {
  void queryClient.refetchQueries({ type: 'active' });
  reloadAhead();
}

/** Reads the session, the cache and the queue from the device, then keeps them in step. */
export function startServices(onReady: () => void): () => void {
  let stops: (() => void)[] | null = [];

  const start = async (): Promise<void> => {
    await Promise.all([loadSession(), loadClock()]);
    await restoreCache();
    if (stops) await openQueue(useSession.getState());
    if (!stops) return;
    queryClient.mount();
    stops.push(
      () => queryClient.unmount(),
      closeQueue,
      keepCacheStored(),
      followServerCopies(),
      useSession.subscribe(onSessionChange),
      shareSignOut(),
      watchConnection(onReconnect, reloadAhead)
    );
    onReady();
    reloadAhead();
    await rescuePickedPhotos().catch(console.warn);
    // A younger photo may belong to a form that is open in another tab.
    await sweepPhotos(Date.now() - DAY_MS).catch(console.warn);
  };
  void start();

  return () => {
    stops?.forEach(stop => stop());
    stops = null;
  };
}

/** Forgets all that is held in memory, as closing the app does. What is on the device stays. */
export async function resetServices(): Promise<void> {
  closeQueue();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  useClock.setState(useClock.getInitialState());
}
