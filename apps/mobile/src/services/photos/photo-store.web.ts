import { createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoStore } from './local-photo';

interface KeptPhoto {
  content: Blob;
  keptAt: number;
}

function storeIn(database: string): PhotoStore {
  const photos = createStore(database, 'photos');
  const addresses = new Map<string, string>();

  const forgetAddress = (id: string): void => {
    const address = addresses.get(id);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(id);
  };
  const put = async (id: string, content: Blob): Promise<void> => {
    await set(id, { content, keptAt: Date.now() } satisfies KeptPhoto, photos);
    forgetAddress(id);
  };

  return {
    async keep(id, uri) {
      await put(id, await (await fetch(uri)).blob());
      addresses.set(id, uri);
    },
    write: (id, bytes) => put(id, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' })),
    async addressOf(id) {
      const kept = await get<KeptPhoto>(id, photos);
      if (!kept) return null;
      const address = addresses.get(id) ?? URL.createObjectURL(kept.content);
      addresses.set(id, address);
      return address;
    },
    async remove(id) {
      await del(id, photos);
      forgetAddress(id);
    },
    async list() {
      return (await entries<string, KeptPhoto>(photos)).map(([id, { keptAt }]) => ({ id, keptAt }));
    },
  };
}

export const photoStore = storeIn('sprout-photos');
export const copyStore = storeIn('sprout-photo-copies');
