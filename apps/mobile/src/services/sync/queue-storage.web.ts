import { createStore, entries, promisifyRequest } from 'idb-keyval';

import type { QueueStorage } from './queue/ports';

// AsyncStorage is localStorage here, where two tabs can overwrite each other, and plain HTTP has no
// Web Locks to prevent it. An IndexedDB transaction holds across tabs.
const drafts = createStore('sprout-queue', 'drafts');

export const queueStorage: QueueStorage = {
  read: async prefix =>
    (await entries<string, string>(drafts)).filter(([key]) => key.startsWith(prefix)),
  update: (key, replace) =>
    drafts('readwrite', async store => {
      const found = (await promisifyRequest<string | undefined>(store.get(key))) ?? null;
      const text = replace(found);
      if (text === found) return;
      if (text === null) store.delete(key);
      else store.put(text, key);
      await promisifyRequest(store.transaction);
    }),
};
