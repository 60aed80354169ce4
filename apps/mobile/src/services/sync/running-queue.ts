import { apiFor } from '@/services/api';
import { localPhoto } from '@/services/photos/local-photo';
import { photoStore } from '@/services/photos/photo-store';
import { useConnection } from '@/store/connection';
import { type QueueSummary, useQueueSummary } from '@/store/queue';
import { accountOf, type SessionState } from '@/store/session';
import { newId } from '@/utils/ids';

import { shrinkCache } from './cache/persistence';
import { joinOtherTabs } from './other-tabs';
import { refreshQueries } from './query-client';
import { draftKey, isSendable, needsAttention } from './queue/draft';
import { DraftStore } from './queue/draft-store';
import type { Clock, Receipt } from './queue/ports';
import { Sender } from './queue/sender';
import { queueStorage } from './queue-storage';
import { applyReceipt, forgetServerCopies } from './server-copy';
import { viewChanged } from './view-changes';

// The signed-in account's queue, joined to the device, the server and the cache.

const PREFIX = 'sprout.queue.';
/** The tab that wrote a draft gets this long to send it before the others step in. */
const OTHER_TAB_MS = 5000;

type TabNews = { stored: string } | { receipt: Receipt };

interface RunningQueue {
  store: DraftStore;
  sender: Sender;
  close: () => void;
}

const clock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

let running: RunningQueue | null = null;

export const runningQueue = (): RunningQueue | null => running;

/** True of a draft that cannot be sent just now, as opposed to one that is on its way. */
export const isHeldUp = (key: string): boolean =>
  useConnection.getState().offline || (running?.sender.isDelayed(key) ?? false);

function summarise({ store }: RunningQueue): QueueSummary {
  const drafts = store.list();
  return {
    unsent: drafts.length,
    waiting: drafts.filter(draft => isSendable(draft) && isHeldUp(draftKey(draft.target))).length,
    attention: drafts.filter(needsAttention).length + store.unreadableKeys().length,
    storageFailed: store.hasFailed(),
  };
}

function publish(key: string | null = null): void {
  const summary = running ? summarise(running) : useQueueSummary.getInitialState();
  if (JSON.stringify(summary) !== JSON.stringify(useQueueSummary.getState())) {
    useQueueSummary.setState(summary);
  }
  viewChanged(key);
}

/** Stops sending and showing the drafts. They stay on the device for that account. */
export function closeQueue(): void {
  running?.close();
  running = null;
  forgetServerCopies();
  publish();
}

export async function openQueue(session: SessionState): Promise<void> {
  closeQueue();
  const { server, token } = session;
  if (token === null) return;
  const prefix = `${PREFIX}${accountOf(session)}/`;

  const tabs = joinOtherTabs<TabNews>(prefix, news => {
    if ('receipt' in news) {
      applyReceipt(news.receipt);
      // Two tabs' receipts can cross, so this one may be older than what it replaced.
      return void refreshQueries(['getQualityRecord', 'getClassSheet']);
    }
    sender.linger(news.stored, OTHER_TAB_MS);
    void store.reread(news.stored);
  });
  const store = new DraftStore({
    storage: queueStorage,
    prefix,
    clock,
    makeRoom: shrinkCache,
    onStored: stored => tabs.tell({ stored }),
  });
  const sender = new Sender(store, {
    clock,
    newId,
    photos: photoStore,
    apiAs: role => apiFor(() => ({ server, token, role })),
    isOnline: () => !useConnection.getState().offline,
    onDelay: publish,
    onReceipt: receipt => {
      applyReceipt(receipt);
      tabs.tell({ receipt });
    },
  });

  store.subscribe(publish);
  const stopWatching = useConnection.subscribe(({ offline }) => {
    if (!offline) sender.wake();
    publish();
  });
  const close = (): void => {
    stopWatching();
    sender.stop();
    store.close();
    tabs.leave();
  };
  running = { store, sender, close };
  await store.load();
}

/** Removes the photos kept before a moment that no draft of any account holds. */
export async function sweepPhotos(keptBefore: number): Promise<void> {
  const photos = (await photoStore.list()).filter(({ keptAt }) => keptAt <= keptBefore);
  if (photos.length === 0) return;
  const drafts = await queueStorage.read(PREFIX);
  for (const { id } of photos) {
    if (!drafts.some(([, text]) => text.includes(localPhoto(id)))) await photoStore.remove(id);
  }
}
