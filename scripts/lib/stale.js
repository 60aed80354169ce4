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

const NOT_SOURCE = /^(\.|(node_modules|tests|dist|coverage|android|ios)$)/;

/**
 * @param {string} entry a file or folder, relative to the root
 * @returns {string[]}
 */
function sourceFiles(entry) {
  const absolute = path.join(ROOT, entry);
  if (!statSync(absolute).isDirectory()) return [entry];
  return readdirSync(absolute)
    .filter(name => !NOT_SOURCE.test(name))
    .sort()
    .flatMap(name => sourceFiles(path.join(entry, name)));
}

/** @param {string[]} inputs */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(sourceFiles)) {
    hash.update(`${file}\0`).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

/**
 * Builds unless `output` exists and was made from inputs with the same content.
 * @param {{ label: string, inputs: string[], output: string }} target
 * @param {() => Promise<unknown>} build
 */
export async function buildIfStale({ label, inputs, output }, build) {
  const stamp = path.join(ROOT, 'dist/.stamps', path.basename(output));
  const current = fingerprint(inputs);
  const built = existsSync(output) && existsSync(stamp);
  if (built && readFileSync(stamp, 'utf8') === current) return;

  rmSync(stamp, { force: true });
  mkdirSync(path.dirname(stamp), { recursive: true });
  await step(label, build);
  writeFileSync(stamp, current);
}
