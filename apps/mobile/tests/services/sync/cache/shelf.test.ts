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

describe('a patch', () => {
  const placing = { rank: 0, usedAt: 1 };
  async function patched(text = 'whole') {
    const shelved = shelfOnDisk();
    await shelved.shelf.put('sheet', text, placing);
    await shelved.shelf.patch('sheet', 'ben', 'first');
    await shelved.shelf.patch('sheet', 'ben', 'second');
    return shelved;
  }

  test('comes back with its text, and leaves with it after a restart too', async () => {
    const { storage, ids } = await patched();
    const restarted = new Shelf(storage, () => {});
    const take = jest.fn(() => placing);
    await restarted.load(take);
    expect(take.mock.calls).toEqual([['whole', ['second']]]);

    await restarted.remove('sheet');
    expect(ids()).toEqual([]);
  });

  test('goes when its text is replaced or gives way', async () => {
    const { shelf, ids } = await patched();
    await shelf.put('sheet', 'newer', placing);
    expect(ids()).toEqual(['sheet']);

    await shelf.patch('sheet', 'ben', 'third');
    await shelf.giveWay();
    expect(ids()).toEqual([]);
  });

  test('that cannot be stored takes its text, which would be out of date', async () => {
    const { shelf, storage, ids } = await patched();
    storage.setItem.mockRejectedValueOnce(new Error('full'));
    await shelf.patch('sheet', 'amara', 'lost');
    await shelf.patch('sheet', 'ben', 'of nothing');
    expect(ids()).toEqual([]);
  });

  test('counts against the budget', async () => {
    const { shelf, ids } = await patched(LARGE);
    await shelf.put('form', LARGE, { rank: 2, usedAt: 1 });
    await shelf.patch('sheet', 'amara', LARGE);
    await shelf.patch('sheet', 'ben', LARGE);
    expect(ids()).toEqual(['form']);
  });
});
