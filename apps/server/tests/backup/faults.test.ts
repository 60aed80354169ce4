import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { attachment, restore, saveBackup, smallSchool } from './support';
import { tidy } from '../../src/wiring/tidy';
import { sprout } from '../cli/support';
import { scratchFolder } from '../support/command';
import { emptyLocation, openAt, settingsFor } from '../support/installation';

const hiddenIn = async (folder: string) =>
  (await readdir(folder, { recursive: true })).filter(name => name.includes('.sprout-'));

/** Runs a command until it announces a stage, and has it get a signal at exactly that point. */
async function signalledAt(stage: string, signal: string, args: string[], location) {
  const script = path.join(await scratchFolder(), 'signal.mjs');
  await writeFile(
    script,
    `const write = process.stderr.write.bind(process.stderr);
    process.stderr.write = text => {
      // A signal that has a listener is handed to it at once, since the stage may be short.
      if (text.startsWith('${stage}') && !process.emit('${signal}'))
        process.kill(process.pid, '${signal}');
      return write(text);
    };`
  );
  const { child } = sprout.launch(args, {
    ...settingsFor(location),
    NODE_OPTIONS: `--import=${script}`,
  });
  const [code] = await once(child, 'close');
  expect(code).not.toBe(0);
}

test('with uploads/ empty, backup writes its file and fails, and restore and start say what is missing', async () => {
  const { location, principal } = await smallSchool();
  await principal.api.createUpload(attachment('Soup'));
  const uploads = path.join(location.dataDir, 'uploads');
  await rm(uploads, { recursive: true });
  await mkdir(uploads);
  const file = path.join(await scratchFolder(), 'backup.tar.gz');
  const target = settingsFor(await emptyLocation());

  const saved = await sprout.run(['backup', file], settingsFor(location));
  const restored = await sprout.run(['restore', file], target);
  const started = await (await sprout.serve('start', target)).stop();

  expect([saved.code, restored.code]).toEqual([1, 0]);
  for (const { stderr } of [saved, restored, started])
    expect(stderr).toContain('2 uploaded files are missing');
  expect(restored.stdout).toMatch(
    /taken on \d{4}-\d\d-\d\d \d\d:\d\d UTC. Members removed since then have access again/
  );
});

test('a backup whose terminal hangs up leaves no copy', async () => {
  const [{ location }, folder] = [await smallSchool(), await scratchFolder()];

  await signalledAt('Packing', 'SIGHUP', ['backup', folder], location);

  expect([await hiddenIn(location.dataDir), await readdir(folder)]).toEqual([[], []]);
});

test.each([
  ['the next backup', ({ location }) => saveBackup(location)],
  ['the server', ({ server }) => tidy(server.services)],
])('what a killed backup left is swept up by %s', async (_, next) => {
  const [school, folder] = [await smallSchool(), await scratchFolder()];
  await signalledAt('Packing', 'SIGKILL', ['backup', folder], school.location);
  expect(await hiddenIn(school.location.dataDir)).not.toEqual([]);

  await next(school);

  expect([await hiddenIn(school.location.dataDir), await readdir(folder)]).toEqual([[], []]);
});

test('the scratch folder of an older Sprout’s backup is swept up at the start', async () => {
  const location = await emptyLocation();
  await mkdir(path.join(location.dataDir, '.sprout-Ab12Cd/uploads'), { recursive: true });

  await openAt(location);

  expect(await hiddenIn(location.dataDir)).toEqual([]);
});

test.each(['SIGINT', 'SIGKILL'])('a restore ended by %s can be run again', async signal => {
  const { location, uploadId } = await smallSchool();
  const [{ file }, target] = [await saveBackup(location), await emptyLocation()];
  const uploads = () => readdir(path.join(target.dataDir, 'uploads'));

  await signalledAt('Restoring the records', signal, ['restore', file], target);
  expect(await uploads()).toEqual(signal === 'SIGKILL' ? [uploadId] : []);

  expect(await restore(target, file)).toMatchObject({ children: 1, uploadIds: [uploadId] });
  expect([await uploads(), await hiddenIn(target.dataDir)]).toEqual([[uploadId], []]);
});
