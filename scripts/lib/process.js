// The scripts are plain JavaScript because they run before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = path.join(ROOT, 'apps/mobile');

/** @typedef {import('node:child_process').SpawnOptions} SpawnOptions */

/** A failure whose message says all that the user needs, so no stack is shown. */
export class ScriptError extends Error {}

/**
 * Runs a program to its end. `env` adds to the present environment.
 * @param {string} command
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export async function run(command, args, options = {}) {
  const env = { ...process.env, ...options.env };
  const child = spawn(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) {
    throw new ScriptError(
      `Failed (${signal ?? `exit code ${code}`}): ${command} ${args.join(' ')}`
    );
  }
}

/**
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export function npm(args, options) {
  return run('npm', args, { shell: process.platform === 'win32', ...options });
}

/**
 * Runs the command that an installed package provides under its own name.
 * @param {string} name
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export function runTool(name, args, options) {
  const require = createRequire(path.join(APP, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest);
  const entry = path.resolve(path.dirname(manifest), typeof bin === 'string' ? bin : bin[name]);
  return run(process.execPath, [entry, ...args], options);
}

/**
 * Runs Expo's command line in the app's folder, with no call to Expo's servers.
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export function expo(args, options = {}) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  return runTool('expo', args, { cwd: APP, ...options, env });
}

/**
 * Announces a piece of work, shows that it is still going, and says how long it took.
 * @param {string} label
 * @param {() => Promise<unknown>} work
 */
export async function step(label, work) {
  const started = Date.now();
  const elapsed = () => `${Math.round((Date.now() - started) / 1000)} s`;
  console.error(`> ${label}`);
  const ticker = setInterval(() => console.error(`  ${label}: ${elapsed()} so far`), 15_000);
  try {
    await work();
  } finally {
    clearInterval(ticker);
  }
  console.error(`  ${label}: done in ${elapsed()}`);
}

/**
 * Like `Promise.all`, but a failure waits for the other work, so that none is left running.
 * @param {Promise<unknown>[]} work
 */
export async function together(work) {
  await Promise.allSettled(work);
  await Promise.all(work);
}

/**
 * Runs every task in turn, also after one has failed, and then fails if any did.
 * @param {(() => Promise<unknown>)[]} tasks
 */
export async function oneByOne(tasks) {
  /** @type {unknown[]} */
  const failures = [];
  for (const task of tasks) await task().catch(error => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** npm hands a stop signal only to the shell between it and us, which dies without passing it on. */
export function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid), 100).unref();
}

/** @param {() => Promise<unknown>} script */
export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  }
}
