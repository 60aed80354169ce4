import { expect, it } from 'vitest';

import { setUp, statusOf } from '../support/vitest';

it('keeps simple tags and nothing that runs or loads', async () => {
  const { teacher, kindergartenId } = await setUp();
  const body =
    '<p onclick="x()">Hi <b>all</b></p><script>x()</script><img src="https://example.org/a.png"><a href="javascript:x()">go</a>';
  expect(
    (await teacher.api.createResource({ kindergartenId, title: 'T', category: 'C', body })).body
  ).toBe('<p>Hi <b>all</b></p><a>go</a>');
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
