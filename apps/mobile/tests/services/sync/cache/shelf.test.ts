import { Shelf } from '@/services/sync/cache/shelf';

const LARGE = 'x'.repeat(900_000);

function shelfOnDisk() {
  const disk = new Map<string, string>();
  const storage = {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async keys => keys.map(key => [key, disk.get(key)]),
    setItem: jest.fn(async (key, text) => void disk.set(key, text)),
    multiRemove: async keys => keys.forEach(key => disk.delete(key)),
  };
  const ids = () => [...disk.keys()].map(key => key.replace('sprout.cache.', ''));
  return { shelf: new Shelf(storage, () => {}), storage, disk, ids };
}

test('what is least needed and was used longest ago gives way first', async () => {
  const { shelf, ids } = shelfOnDisk();
  await shelf.put('form', LARGE, { rank: 2, usedAt: 1 });
  await shelf.put('read again', LARGE, { rank: 0, usedAt: 2 });
  await shelf.put('read once', LARGE, { rank: 0, usedAt: 3 });
  shelf.touch('read again', 4);

  await shelf.put('new', LARGE, { rank: 0, usedAt: 5 });
  expect(ids()).toEqual(['form', 'read again', 'new']);

  await shelf.giveWay();
  expect(ids()).toEqual(['form']);
});

test('an old text goes when its successor is too large or cannot be written', async () => {
  const { shelf, storage, ids } = shelfOnDisk();
  const placing = { rank: 0, usedAt: 1 };
  await shelf.put('grown', 'old', placing);
  await shelf.put('failed', 'old', placing);

  await shelf.put('grown', '字'.repeat(400_000), placing);
  storage.setItem.mockRejectedValueOnce(new Error('full'));
  await shelf.put('failed', 'new', placing);

  expect(ids()).toEqual([]);
});

test('clearing takes a write that is still under way, and nothing of the queue', async () => {
  const { shelf, disk, ids } = shelfOnDisk();
  disk.set('sprout.queue.draft', 'kept');
  void shelf.put('late', 'text', { rank: 0, usedAt: 1 });
  await shelf.clear();
  expect(ids()).toEqual(['sprout.queue.draft']);
});
