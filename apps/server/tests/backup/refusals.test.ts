import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { create, extract } from 'tar';
import { expect, test, vi } from 'vitest';

import { everythingAt, restore, saveBackup, smallSchool } from './support';
import * as copying from '../../src/backup/copy-rows';
import { peekAt } from '../../src/backup/stored-data';
import { scratchFolder } from '../support/command';
import { emptyLocation, openAt } from '../support/installation';

/** Its bytes never change, so the same cuts and flips are tried on every run. */
const FIXED_BACKUP = await readFile(new URL('../db/fixtures/0.1.0.tar.gz', import.meta.url));

async function setUp() {
  const school = await smallSchool();
  const { file } = await saveBackup(school.location);
  const target = await emptyLocation();
  const expectRefusal = async (message: string) => {
    await expect(restore(target, file)).rejects.toThrow(message);
    expect(existsSync(target.dataDir)).toBe(false);
    expect((await peekAt(target)).holdsRecords).toBe(false);
  };
  return { ...school, file, bytes: FIXED_BACKUP, target, expectRefusal };
}

test('a backup cut off anywhere is refused before anything changes', async () => {
  const { file, bytes, expectRefusal } = await setUp();

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async length => {
      await writeFile(file, bytes.subarray(0, length));
      await expectRefusal('damaged');
    }),
    { numRuns: 25, examples: [[0], [bytes.length - 1], [bytes.length - 8]] }
  );
});

test('a backup with any byte changed is refused, unless it still unpacks to the same', async () => {
  const { file, bytes, expectRefusal } = await setUp();
  const content = gunzipSync(bytes);
  const unpacksAlike = (changed: Buffer) => {
    try {
      return gunzipSync(changed).equals(content);
    } catch {
      return false;
    }
  };

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async at => {
      const changed = Buffer.from(bytes.with(at, bytes[at] ^ 0xff));
      // Such as the time in gzip's header, or a reference that now points to other, equal bytes.
      fc.pre(!unpacksAlike(changed));
      await writeFile(file, changed);
      await expectRefusal('damaged');
    }),
    { numRuns: 25, examples: [[bytes.length - 6]] }
  );
});

test('a file of another kind, or a cut-off tar that was compressed again, is refused', async () => {
  const { file, bytes, expectRefusal } = await setUp();

  for (const content of [
    'Dear diary',
    gzipSync('Dear diary'),
    gzipSync(gunzipSync(bytes).subarray(0, 9000)),
  ]) {
    await writeFile(file, content);
    await expectRefusal('not a Sprout backup');
  }
});

type Change = (at: (name: string) => string, upload: string) => Promise<unknown>;

test.each<[string, Change]>([
  ['is missing', (at, upload) => rm(at(upload))],
  ['has been changed', (at, upload) => writeFile(at(upload), 'Other')],
  ['extra has been changed', at => writeFile(at('extra'), 'Other')],
  ['is not a plain file', at => symlink('database.sqlite', at('link'))],
  ['has no manifest', at => rm(at('manifest.json'))],
  ['newer Sprout', at => writeFile(at('manifest.json'), '{"schemaVersion":999,"sha256":{}}')],
])('a repacked backup is refused with "%s"', async (message, change) => {
  const { file, uploadId, expectRefusal } = await setUp();
  const cwd = await scratchFolder();
  await extract({ file, cwd });

  await change(name => path.join(cwd, name), `uploads/${uploadId}`);
  const names = (await readdir(cwd, { recursive: true })).filter(name => name !== 'uploads');
  await create({ file, cwd, gzip: true }, names);

  await expectRefusal(message);
});

test('a target with records is refused, and stays as it was', async () => {
  const { file } = await setUp();
  const { location } = await smallSchool();
  const before = await everythingAt(location);

  await expect(restore(location, file)).rejects.toThrow('already data');

  expect(await everythingAt(location)).toEqual(before);
});

test('a target with only uploads is refused', async () => {
  const { file, target } = await setUp();
  await mkdir(path.join(target.dataDir, 'uploads'), { recursive: true });
  await writeFile(path.join(target.dataDir, 'uploads', 'photo'), 'kept');

  await expect(restore(target, file)).rejects.toThrow('already data');
});

test('a target on which a server was started, but never used, counts as empty', async () => {
  const { file, target } = await setUp();
  await openAt(target);

  expect(await restore(target, file)).toMatchObject({ accounts: 3, children: 1 });
});

test('a restore that fails at the end leaves the target empty, so it can be tried again', async () => {
  const { file, target } = await setUp();
  const { copyRows } = copying;
  vi.spyOn(copying, 'copyRows').mockImplementationOnce(async (...args) => {
    await copyRows(...args);
    throw new Error('The disk is full');
  });

  await expect(restore(target, file)).rejects.toThrow('The disk is full');

  expect(await restore(target, file)).toMatchObject({ accounts: 3, children: 1 });
});
