import { expect, it } from 'vitest';

import { LIMITS, uploadIdOf } from '@sprout/core';

import { setUp, statusOf } from '../support/vitest';

it('keeps simple tags, and what would run or load only as text', async () => {
  const { teacher, kindergartenId } = await setUp();
  const body =
    '<p onclick="x()">Hi <b>all</b></p><script>x()</script><img src="https://example.org/a.png"><a href="javascript:x()">go</a>';
  expect(
    (await teacher.api.createResource({ kindergartenId, title: 'T', category: 'C', body })).body
  ).toBe(
    '<p>Hi <b>all</b></p>&lt;script&gt;x()&lt;/script&gt;&lt;img src="https://example.org/a.png"&gt;<a>go</a>'
  );
});

it('finds literal text in any script and case, and never a tag', async () => {
  const { teacher, parent, kindergartenId } = await setUp();
  const add = (title: string, body: string) =>
    teacher.api.createResource({ kindergartenId, title, category: 'Play', body });
  await add('Ärzte', '<p>户外游戏很重要</p>');
  const sand = await add('Draft', '<strong>100% sa</strong>nd & "ΝΕΡΟΣ"');
  await teacher.api.updateResource({ id: sand.id, title: 'Sand' });
  const titles = async (q: string) =>
    (await parent.api.listResources({ kindergartenId, q })).items.map(item => item.title);
  expect(
    await Promise.all(['ärz', '游戏', '%', '% SAND & "νερος"', '_', 'strong', 'draft'].map(titles))
  ).toEqual([['Ärzte'], ['Ärzte'], ['Sand'], ['Sand'], [], [], []]);
});

it('is changed only by its author or the principal, and takes its file when it goes', async () => {
  const { backend, teacher, principal, parent, kindergartenId, addMember } = await setUp();
  const { url } = await teacher.api.createUpload({
    file: { name: 'Songs.pdf', contentType: 'application/pdf', bytes: Buffer.from('%PDF') },
  });
  const resource = await teacher.api.createResource({
    kindergartenId,
    title: 'Songs',
    category: 'Music',
    body: '',
    fileUrl: url,
  });
  expect(resource.fileName).toBe('Songs.pdf');
  expect(await parent.api.listResourceCategories({ kindergartenId })).toEqual({
    categories: ['Music'],
  });
  expect(
    await statusOf((await addMember('teacher', 'Colleague')).api.deleteResource(resource))
  ).toBe(403);
  await principal.api.deleteResource(resource);
  expect(backend.files.ids()).toEqual([]);
});

const pdf = (name: string) => ({
  file: { name, contentType: 'application/pdf', bytes: Buffer.from('%PDF') },
});

it('finds all the words in any order, in the name of the present file too', async () => {
  const { teacher, kindergartenId } = await setUp();
  const { id } = await teacher.api.createResource({
    kindergartenId,
    title: 'Nap time guide',
    category: 'Health',
    body: 'Dim the lights',
    fileUrl: (await teacher.api.createUpload(pdf('Lullabies.pdf'))).url,
  });
  const found = async (q: string) =>
    (await teacher.api.listResources({ kindergartenId, q })).items.length;
  expect(await Promise.all(['nap guide', 'lights  NAP', 'lullab', 'nap lunch'].map(found))).toEqual(
    [1, 1, 1, 0]
  );
  await teacher.api.updateResource({
    id,
    fileUrl: (await teacher.api.createUpload(pdf('Rota.pdf'))).url,
  });
  expect(await Promise.all(['lullab', 'rota dim'].map(found))).toEqual([0, 1]);
});

it('spells a category as it is spelt already, unless its only resource respells it', async () => {
  const { teacher, kindergartenId } = await setUp();
  const add = (category: string) =>
    teacher.api.createResource({ kindergartenId, title: 'T', category, body: 'B' });
  const { id } = await add('health');
  await teacher.api.updateResource({ id, category: 'Health' });
  expect((await add('HEALTH')).category).toBe('Health');
  await teacher.api.updateResource({ id, category: 'health' });
  expect(await teacher.api.listResourceCategories({ kindergartenId })).toEqual({
    categories: ['Health'],
  });
  expect(
    (await teacher.api.listResources({ kindergartenId, category: 'health' })).items
  ).toHaveLength(2);
});

it('ends a page early when its articles are long, and leaves them out if asked', async () => {
  const { teacher, kindergartenId } = await setUp();
  const body = '积'.repeat(LIMITS.resourceBody);
  for (const title of 'abcde')
    await teacher.api.createResource({ kindergartenId, title, category: 'C', body });
  const first = await teacher.api.listResources({ kindergartenId });
  const rest = await teacher.api.listResources({ kindergartenId, cursor: first.nextCursor });
  expect([first, rest].map(page => page.items.map(item => item.title).join(''))).toEqual([
    'edc',
    'ba',
  ]);
  expect(rest).toMatchObject({ items: [{ body }, { body }], nextCursor: null });
  await teacher.api.createResource({ kindergartenId, title: 'f', category: 'C', body: 'Short' });
  const { items } = await teacher.api.listResources({ kindergartenId, brief: true });
  expect(items.map(item => item.body)).toEqual(['Short', ...Array(5).fill(undefined)]);
});

it('closes to a family whose children have all left', async () => {
  const { principal, parent, childId, kindergartenId } = await setUp();
  const { url } = await principal.api.createUpload(pdf('Door codes.pdf'));
  const resource = await principal.api.createResource({
    kindergartenId,
    title: 'T',
    category: 'C',
    body: '',
    fileUrl: url,
  });
  await principal.api.updateChild({ id: childId, archived: true });
  expect((await parent.api.listResources({ kindergartenId })).items).toEqual([]);
  expect(await parent.api.listResourceCategories({ kindergartenId })).toEqual({ categories: [] });
  expect(await statusOf(parent.api.getResource(resource))).toBe(403);
  expect(await statusOf(parent.api.getUpload({ id: uploadIdOf(url) }))).toBe(403);
});
