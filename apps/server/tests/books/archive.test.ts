import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { uploadIdOf } from '@sprout/core';

import { withReport } from './support';
import { uploadPhoto } from '../support/photos';

async function withRecords(options?: Parameters<typeof withReport>[0]) {
  const school = await withReport(options);
  const { teacher, parent, childId, report } = school;
  const note = async ({ api }, text: string, observedOn: string) =>
    api.createObservation({ childId, text, observedOn, photoUrls: [await uploadPhoto(api)] });
  const notes = [
    await note(teacher, 'Built <b> & 塔', '2027-02-01'),
    await note(parent, 'We moved', '2027-02-02'),
  ];
  const items = [
    { kind: 'report' as const, refId: report.id },
    ...notes.map(({ id }) => ({ kind: 'observation' as const, refId: id })),
  ];
  await teacher.api.publishGrowthBook(
    await teacher.api.createGrowthBook({ childId, title: '../Spring #1', items })
  );
  await teacher.api.createGrowthBook({ childId, title: 'Unpublished', items });

  const archiveOf = async ({ api }) => {
    const files = unzipSync((await api.getChildArchive({ id: childId })).bytes);
    const paths = Object.keys(files).sort();
    const text = paths
      .filter(path => path.endsWith('.html'))
      .map(path => strFromU8(files[path]))
      .join('');
    return { files, paths, text };
  };
  return { ...school, notes, archiveOf };
}

it('gives a guardian all that they may see, in files that lead to one another', async () => {
  const { parent, notes, archiveOf } = await withRecords();
  const { files, paths, text } = await archiveOf(parent);
  expect(paths).toEqual([
    'Growth book 1 .. Spring 1.html',
    'index.html',
    'observations.html',
    'photos/2027-02-01-1.jpg',
    'photos/2027-02-02-2.jpg',
    expect.stringMatching(/^reports\/1 Amara.*\.pdf$/),
  ]);
  const linked = [...text.matchAll(/(?:href|src)="([^"]*)"/g)].map(([, address]) =>
    decodeURIComponent(address)
  );
  expect(new Set([...linked, 'index.html'])).toEqual(new Set(paths));
  expect(strFromU8(files[paths[0]])).toMatch(/Play.*4\.0.*Built &lt;b> &amp; 塔.*We moved/s);
  expect(strFromU8(files[paths[5]].subarray(0, 4))).toBe('%PDF');
  const { bytes } = await parent.api.getUpload({ id: uploadIdOf(notes[0].photoUrls[0]) });
  expect(files[paths[3]]).toEqual(new Uint8Array(bytes));
});

it('leaves held reports and unshared home observations out of the staff’s and another guardian’s', async () => {
  const { principal, childId, addMember, archiveOf } = await withRecords({ reviewReports: true });
  for (const reader of [principal, await addMember('parent', 'Olga Other', { childId })]) {
    const { paths, text } = await archiveOf(reader);
    expect(paths.filter(path => !path.endsWith('.html'))).toEqual(['photos/2027-02-01-1.jpg']);
    expect(text).not.toMatch(/We moved|Play|Item removed|missing|Unpublished/);
  }
});

it('says so where a photo’s file is lost, and is whole otherwise', async () => {
  const { backend, parent, notes, archiveOf } = await withRecords();
  await backend.files.remove([uploadIdOf(notes[0].photoUrls[0])]);
  const { paths, text } = await archiveOf(parent);
  expect(paths).toHaveLength(5);
  expect(text).toContain('A photo is missing here.');
});
