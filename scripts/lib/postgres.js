import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { run, ScriptError } from './process.js';
import { findProgram } from './programs.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, which Debian keeps off PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = versions.map(version => path.join(DEBIAN_VERSIONS, version, 'bin'));
  const initdb = findProgram(['initdb'], folders);
  if (initdb) return path.dirname(realpathSync(initdb));
  throw new ScriptError(
    'PostgreSQL was not found. Install it (Debian: apt-get install postgresql), ' +
      'or set TEST_DATABASE_URL to a server on which the tests may create databases.'
  );
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (probe.address());
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root, so root hands it to `nobody`. */
function serverAccount() {
  if (process.getuid?.() !== 0) return undefined;
  /** @param {string} flag */
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Runs `work` with the address of a throw-away PostgreSQL on a free loopback port.
 * @param {(url: string) => Promise<unknown>} work
 * @param {{ durable?: boolean }} [settings] whether a commit waits for the disk
 */
export async function withPostgres(work, { durable = false } = {}) {
  const programs = findPostgres();
  const account = serverAccount();
  const folder = await mkdtemp(path.join(tmpdir(), 'sprout-postgres-'));
  /** @type {(name: string, args: string[]) => Promise<void>} */
  const postgres = (name, args) =>
    run(path.join(programs, name), ['--pgdata=data', ...args], {
      ...account,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  // Ctrl-C ends the tests, and this process must outlive them to stop the server.
  process.on('SIGINT', () => {});

  try {
    const [password, port] = [randomUUID(), await freePort()];
    await writeFile(path.join(folder, 'password'), password);
    if (account) await chown(folder, account.uid, account.gid);
    const login = ['--username=sprout', '--pwfile=password', '--auth=scram-sha-256'];
    await postgres('initdb', [...login, '--encoding=UTF8', '--no-locale', '--no-sync']);
    const options = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c fsync=${durable} -N 300`;
    await postgres('pg_ctl', ['start', '--log=log', `--options=${options}`]);
    try {
      await work(`postgres://sprout:${password}@127.0.0.1:${port}/postgres`);
    } finally {
      await postgres('pg_ctl', ['stop', '--mode=immediate']);
    }
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
