import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { scratchFolder } from '../../apps/server/tests/support/command';
import { ROOT } from '../lib/process.js';
import { buildIfStale } from '../lib/stale.js';

async function checkout() {
  const root = await scratchFolder();
  const write = async (file: string, text = '') => {
    await mkdir(path.dirname(path.join(root, file)), { recursive: true });
    await writeFile(path.join(root, file), text);
  };
  await write('apps/mobile/index.ts', 'first');
  const target = { label: 'Building', inputs: ['apps'], output: path.join(root, 'dist/web'), root };
  const work = vi.fn(async () => {
    await sleep(20);
    await write('dist/web/index.html');
  });
  return { write, work, build: () => buildIfStale(target, work) };
}

const ignored = (await readFile(path.join(ROOT, '.gitignore'), 'utf8'))
  .split('\n')
  .filter(pattern => pattern.startsWith('apps/') || /^[^/]+\/?$/.test(pattern));

test.each(ignored)('%s, which git ignores, does not make a build out of date', async pattern => {
  const { write, work, build } = await checkout();
  await build();
  const file = pattern.replace('*', 'made').replace(/\/$/, '/made.js');
  await write(file.startsWith('apps/') ? file : `apps/mobile/${file}`);
  await build();
  expect(work).toHaveBeenCalledTimes(1);
});

test('a change to the source does', async () => {
  const { write, work, build } = await checkout();
  await build();
  await write('apps/mobile/index.ts', 'second');
  await build();
  expect(work).toHaveBeenCalledTimes(2);
});

test('commands that ask at the same time build once', async () => {
  const { work, build } = await checkout();
  await Promise.all([build(), build(), build()]);
  expect(work).toHaveBeenCalledTimes(1);
});

test('a failed build is tried again', async () => {
  const { work, build } = await checkout();
  work.mockRejectedValueOnce(new Error('No space'));
  await expect(build()).rejects.toThrow('No space');
  await build();
  expect(work).toHaveBeenCalledTimes(2);
});
