import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { ROOT, step } from './process.js';

/** Tests, and whatever a tool writes among the source. */
const NOT_SOURCE =
  /^\.|^(node_modules|tests|dist|coverage|android|ios|expo-env\.d\.ts)$|\.(tsbuildinfo|log|tgz)$/;

/** Waits up to ten minutes. A lock whose process was killed is free after 30 seconds. */
const LOCK = {
  realpath: false,
  stale: 30_000,
  retries: { retries: 2400, factor: 1, minTimeout: 250 },
};

/**
 * @param {string} root
 * @param {string} entry a file or folder, relative to the root
 * @returns {string[]}
 */
function sourceFiles(root, entry) {
  const absolute = path.join(root, entry);
  if (!statSync(absolute).isDirectory()) return [entry];
  return readdirSync(absolute)
    .filter(name => !NOT_SOURCE.test(name))
    .sort()
    .flatMap(name => sourceFiles(root, path.join(entry, name)));
}

/**
 * @param {string} root
 * @param {string[]} inputs
 */
function fingerprint(root, inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(entry => sourceFiles(root, entry))) {
    hash.update(`${file}\0`).update(readFileSync(path.join(root, file)));
  }
  return hash.digest('hex');
}

/**
 * Builds unless `output` exists and was made from inputs with the same content. Commands that ask
 * at the same time take turns, since they would write to the same folders.
 * @param {{ label: string, inputs: string[], output: string, root?: string }} target
 * @param {() => Promise<unknown>} build
 */
export async function buildIfStale({ label, inputs, output, root = ROOT }, build) {
  const stamp = path.join(root, 'dist/.stamps', path.basename(output));
  const current = fingerprint(root, inputs);
  const isFresh = () =>
    existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current;
  if (isFresh()) return;

  mkdirSync(path.dirname(stamp), { recursive: true });
  const { default: lockfile } = await import('proper-lockfile');
  const unlock = await lockfile.lock(stamp, LOCK);
  try {
    if (isFresh()) return;
    rmSync(stamp, { force: true });
    await step(label, build);
    writeFileSync(stamp, current);
  } finally {
    await unlock();
  }
}
