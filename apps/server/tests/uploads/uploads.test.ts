import { expect, it, vi } from 'vitest';

import { DAY_MS, uploadIdOf } from '@sprout/core';

import { tidy } from '../../src/wiring/tidy';
import type { Backend } from '../support/backend';
import { tidyUpToNow } from '../support/installation';
import { uploadPhoto } from '../support/photos';
import { setUp, statusOf } from '../support/vitest';

const byUrl = (url: string) => ({ id: uploadIdOf(url) });
const note = { text: 'Note', observedOn: '2027-02-01' };

function afterNextFile({ files }: Backend, then: () => unknown): void {
  const { put } = files;
  vi.spyOn(files, 'put').mockImplementationOnce(async (id, bytes) => {
    await put(id, bytes);
    await then();
  });
}

it('keeps a loose upload to its uploader, and an attached one to those who may read the record', async () => {
  const { teacher, parent, principal, childId, addClass } = await setUp();
  const url = await uploadPhoto(teacher.api);
  expect(await statusOf(principal.api.getUpload(byUrl(url)))).toBe(403);
  expect(await statusOf(parent.api.createObservation({ childId, ...note, photoUrls: [url] }))).toBe(
    403
  );
  await teacher.api.createObservation({ childId, ...note, photoUrls: [url] });
  await principal.api.updateChild({ id: childId, classId: (await addClass('Maple')).id });
  expect((await parent.api.getUpload(byUrl(url))).contentType).toBe('image/jpeg');
  expect(await statusOf(teacher.api.getUpload(byUrl(url)))).toBe(403);
});

it('deletes a child’s files with the child, except those that another record holds', async () => {
  const { backend, teacher, principal, childId, classId, addChild } = await setUp();
  const [portrait, own, shared] = [
    await uploadPhoto(teacher.api),
    await uploadPhoto(teacher.api),
    await uploadPhoto(teacher.api),
  ];
  await teacher.api.updateChild({ id: childId, photoUrl: portrait });
  await teacher.api.createObservation({ childId, ...note, photoUrls: [own, shared] });
  await teacher.api.createObservation({
    childId: (await addChild(classId, 'Ben')).id,
    ...note,
    photoUrls: [shared],
  });
  expect(await principal.api.countChildRecords({ id: childId })).toMatchObject({
    assessments: 0,
    observations: 1,
    growthBooks: 0,
    threads: 0,
  });
  await principal.api.deleteChild({ id: childId });
  expect(backend.files.ids()).toEqual([uploadIdOf(shared)]);
  expect(await statusOf(teacher.api.getUpload(byUrl(own)))).toBe(404);
});

it('removes a deleted child’s files later if it was stopped from doing so at once', async () => {
  const { backend, principal, childId } = await setUp();
  await principal.api.updateChild({ id: childId, photoUrl: await uploadPhoto(principal.api) });
  vi.spyOn(backend.files, 'remove').mockRejectedValueOnce(new Error('Stopped'));
  await expect(principal.api.deleteChild({ id: childId })).rejects.toThrow('Stopped');
  expect(backend.files.ids()).toHaveLength(1);
  await tidy(backend.services);
  expect(backend.files.ids()).toEqual([]);
});

it('clears the file of an upload that was stopped before its row was stored, and no other', async () => {
  const { backend, teacher } = await setUp();
  const kept = await uploadPhoto(teacher.api);
  afterNextFile(backend, () => {
    vi.spyOn(backend.files, 'remove').mockRejectedValueOnce(new Error('Stopped'));
    throw new Error('Stopped');
  });
  await expect(uploadPhoto(teacher.api)).rejects.toThrow('Stopped');
  const filesAfter = async (ms: number) => {
    backend.advance(ms);
    await tidyUpToNow(backend.services);
    return backend.files.ids();
  };
  expect(await filesAfter(DAY_MS)).toHaveLength(2);
  expect(await filesAfter(1)).toEqual([uploadIdOf(kept)]);
});

it('does not acknowledge an upload whose file was cleared while it was being stored', async () => {
  const { backend, teacher } = await setUp();
  afterNextFile(backend, async () => {
    backend.advance(2 * DAY_MS);
    await tidyUpToNow(backend.services);
  });
  const file = { name: 'a.txt', contentType: 'text/plain', bytes: Buffer.from('Text') };
  expect(await statusOf(teacher.api.createUpload({ file }))).toBe(408);
  expect(backend.files.ids()).toEqual([]);
});

it('clears an upload that nothing refers to after 30 days', async () => {
  const { backend, teacher, childId } = await setUp();
  const [kept] = [await uploadPhoto(teacher.api), await uploadPhoto(teacher.api)];
  await teacher.api.updateChild({ id: childId, photoUrl: kept });
  backend.advance(30 * DAY_MS);
  await tidyUpToNow(backend.services);
  expect(backend.files.ids()).toHaveLength(2);
  backend.advance(1);
  await tidyUpToNow(backend.services);
  expect(backend.files.ids()).toEqual([uploadIdOf(kept)]);
});

it('loses no loose upload, receipt or sign-in to one start with the clock a year ahead', async () => {
  const { backend, teacher, childId } = await setUp();
  const url = await uploadPhoto(teacher.api);
  const send = () => teacher.api.createObservation({ childId, ...note }, { idempotencyKey: 'k' });
  const first = await send();

  backend.advance(365 * DAY_MS);
  await tidy(backend.services);
  backend.advance(-365 * DAY_MS);

  expect((await teacher.api.getUpload(byUrl(url))).contentType).toBe('image/jpeg');
  expect(await send()).toEqual(first);
});

it('refuses uploads under the disk’s reserve, and still saves records', async () => {
  const { backend, teacher, childId } = await setUp();
  const { reserveBytes } = backend.services.policy;
  const free = vi.spyOn(backend.files, 'freeBytes').mockResolvedValue(reserveBytes - 1);

  expect(await statusOf(uploadPhoto(teacher.api))).toBe(507);
  // Also when the room ran out while the file was arriving.
  free.mockResolvedValueOnce(reserveBytes);
  expect(await statusOf(uploadPhoto(teacher.api))).toBe(507);

  expect(backend.files.ids()).toEqual([]);
  expect((await teacher.api.createObservation({ childId, ...note })).text).toBe('Note');
});

it('stores a repeated upload once, and takes no document as a photo', async () => {
  const { backend, teacher, childId } = await setUp();
  const file = { name: 'a.svg', contentType: 'image/svg+xml', bytes: Buffer.from('<svg/>') };
  const [first, second] = await Promise.all(
    [1, 2].map(() => teacher.api.createUpload({ file }, { idempotencyKey: 'k' }))
  );
  expect(second).toEqual(first);
  expect(backend.files.ids()).toHaveLength(1);
  expect(await statusOf(teacher.api.updateChild({ id: childId, photoUrl: first!.url }))).toBe(400);
});
