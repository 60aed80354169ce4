import { apiFor } from '@/services/api';
import { localPhoto } from '@/services/photos/local-photo';
import { photoStore } from '@/services/photos/photo-store';
import { preparedPhotos } from '@/services/photos/prepare';
import { useConnection } from '@/store/connection';
import { useQueueSummary } from '@/store/queue';
import { accountOf, type SessionState, useSession } from '@/store/session';
import { newId } from '@/utils/ids';

import { shrinkCache } from './cache/persistence';
import { type DraftStatus, useDrafts } from './draft-views';
import { joinOtherTabs } from './other-tabs';
import { refreshQueries } from './query-client';
import { type Draft, draftKey, isSendable, needsAttention } from './queue/draft';
import { DraftStore } from './queue/draft-store';
import type { Clock, Reply } from './queue/ports';
import { Sender } from './queue/sender';
import { queueStorage } from './queue-storage';
import { applyReply } from './server-copy';

// The signed-in account's queue, joined to the device, the server and the cache.

const PREFIX = 'sprout.queue.';
/** The tab that wrote a draft gets this long to send it before the others step in. */
const OTHER_TAB_MS = 5000;

type TabNews = { stored: string } | { reply: Reply };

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
const isHeldUp = (key: string): boolean =>
  useConnection.getState().offline || !!running?.sender.delayOf(key);

function saveStateOf(key: string, draft: Draft): DraftStatus['save'] {
  const storage = running?.store.stateOf(key);
  if (storage === 'failed') return 'notStored';
  if (needsAttention(draft)) return 'attention';
  return storage === 'stored' && isHeldUp(key) ? 'onDevice' : 'saving';
}

/** Tells the screens what the queue now holds. */
function publish(): void {
  const drafts = running?.store.list() ?? [];
  const unreadable = running?.store.unreadableKeys() ?? [];
  const held = drafts.map(draft => {
    const key = draftKey(draft.target);
    return [key, { draft, save: saveStateOf(key, draft) }] as const;
  });
  useDrafts.setState({ held: new Map(held), unreadable });
  useQueueSummary.setState({
    unsent: drafts.length,
    waiting: held.filter(([key, { draft }]) => isSendable(draft) && isHeldUp(key)).length,
    serverFull: held.some(([key]) => running?.sender.delayOf(key)?.code === 'storage_full'),
    attention: drafts.filter(needsAttention).length + unreadable.length,
    storageFailed: running?.store.hasFailed() ?? false,
  });
}

/** Stops sending and showing the drafts. They stay on the device for that account. */
export function closeQueue(): void {
  running?.close();
  running = null;
  publish();
}

export async function openQueue(session: SessionState): Promise<void> {
  closeQueue();
  const { server, token } = session;
  if (token === null) return;
  const prefix = `${PREFIX}${accountOf(session)}/`;

  const tabs = joinOtherTabs<TabNews>(prefix, news => {
    if ('reply' in news) {
      applyReply(news.reply);
      // Two tabs' replies can cross, so this one may be older than what it replaced.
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
    photos: preparedPhotos,
    apiAs: role => apiFor(() => ({ server, token, role })),
    isOnline: () => !useConnection.getState().offline,
    onDelay: publish,
    onReply: reply => {
      applyReply(reply);
      tabs.tell({ reply });
    },
  });

  store.subscribe(publish);
  const stopWatching = useConnection.subscribe(({ offline }, before) => {
    if (before.offline && !offline) sender.wake();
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

/** For an account that no longer exists. Its photos go with the sweep that follows a sign-out. */
export async function discardAllDrafts(): Promise<void> {
  const prefix = `${PREFIX}${accountOf(useSession.getState())}/`;
  closeQueue();
  for (const [key] of await queueStorage.read(prefix)) await queueStorage.update(key, () => null);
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
