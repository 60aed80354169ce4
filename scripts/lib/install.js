import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { npm, ROOT, run, ScriptError, step } from './process.js';

/**
 * Standard output is left to the command that follows, since `npm pack` answers there.
 * @type {import('node:child_process').StdioOptions}
 */
const TO_STDERR = ['ignore', 2, 2];

/** @param {string} file */
const readJson = file => JSON.parse(readFileSync(path.join(ROOT, file), 'utf8'));

function requireSupportedNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new ScriptError(`Sprout needs Node ${oldest} or later; this is ${process.version}.`);
  }
}

/** npm writes its record of node_modules last, so an interrupted install has none. */
function matchesLockfile() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(path.join(ROOT, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([folder, wanted]) =>
      folder === '' ||
      (folder in installed
        ? installed[folder].version === wanted.version
        : wanted.optional || wanted.devOptional)
  );
}

/** Installs the lockfile's packages unless they are there. Follow it with `prepareSqlite`. */
export async function installPackages() {
  requireSupportedNode();
  if (matchesLockfile()) return;
  // Install scripts are left out so that compiling SQLite can overlap with other work.
  await step('Installing packages', () =>
    npm(['ci', '--ignore-scripts', '--include=dev'], { stdio: TO_STDERR })
  );
}

/** Fetches or compiles SQLite's native module when it is missing or made for another Node. */
export async function prepareSqlite() {
  const open = "new (require('better-sqlite3'))(':memory:')";
  await run(process.execPath, ['--eval', open], { stdio: 'ignore' }).catch(() =>
    step('Preparing SQLite (a minute or two if it must be compiled)', () =>
      npm(['rebuild', 'better-sqlite3'], { stdio: TO_STDERR, env: { JOBS: 'max' } })
    )
  );
}
