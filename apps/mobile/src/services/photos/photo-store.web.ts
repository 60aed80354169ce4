import { createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoStore } from './local-photo';

interface KeptPhoto {
  content: Blob;
  keptAt: number;
}

const photos = createStore('sprout-photos', 'photos');
const addresses = new Map<string, string>();

export const photoStore: PhotoStore = {
  async keep(id, uri) {
    const kept: KeptPhoto = { content: await (await fetch(uri)).blob(), keptAt: Date.now() };
    await set(id, kept, photos);
    addresses.set(id, uri);
  },
  async addressOf(id) {
    const kept = await get<KeptPhoto>(id, photos);
    if (!kept) return null;
    const address = addresses.get(id) ?? URL.createObjectURL(kept.content);
    addresses.set(id, address);
    return address;
  },
  async remove(id) {
    await del(id, photos);
    const address = addresses.get(id);
    if (address) URL.revokeObjectURL(address);
    addresses.delete(id);
  },
  async list() {
    return (await entries<string, KeptPhoto>(photos)).map(([id, { keptAt }]) => ({ id, keptAt }));
  },
};
