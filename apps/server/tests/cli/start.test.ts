import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test, vi } from 'vitest';

import { version } from '../../../../package.json';
import { PASSWORD, signUp } from '../support';
import { sprout } from './support';
import { scratchFolder } from '../support/command';
import { emptyLocation, settingsFor } from '../support/installation';
import { statusOf } from '../support/vitest';

/** A loopback port of this test's own, on which every connection is dropped. */
async function occupiedPort() {
  const holder = createServer(socket => socket.end()).listen(0, '127.0.0.1');
  await once(holder, 'listening');
  onTestFinished(() => void holder.close());
  return (holder.address() as AddressInfo).port;
}

async function refusalOfStart(env: Record<string, string>) {
  const { code, stderr } = await sprout.run(['start'], { DATA_DIR: await scratchFolder(), ...env });
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toHaveLength(1);
  return stderr;
}

test('--version and --help answer without a server', async () => {
  expect((await sprout.run(['--version'])).stdout).toBe(`${version}\n`);
  expect((await sprout.run(['--help'])).stdout).toMatch(/start[^]*reset-password[^]*DATA_DIR/);
});

test('a stop signal lets a request under way finish, and its record is there after a restart', async () => {
  const settings = settingsFor(await emptyLocation());
  const first = await sprout.serve('start', settings);
  const account = { displayName: 'Pat', phoneOrEmail: 'pat@example.org', password: PASSWORD };
  const slow = request(`${first.url}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const stopped = first.stop();
  await vi.waitUntil(() => first.output.stderr.includes('Stopping'), 60_000);
  const [response] = await once(slow.end(JSON.stringify(account)), 'response');

  expect(await json(response)).toMatchObject({ user: { displayName: 'Pat' } });
  expect((await stopped).code).toBe(0);
  const second = await sprout.serve('start', settings);
  expect((await second.connect().login(account)).user.displayName).toBe('Pat');
});

test('the operator’s privacy page and closed doors are known before sign-in, and hold', async () => {
  const privacyUrl = 'https://example.org/privacy';
  const settings = { PRIVACY_URL: privacyUrl, NEW_KINDERGARTENS: 'closed' };
  const server = await sprout.serve('start', {
    ...settingsFor(await emptyLocation()),
    ...settings,
  });

  const info = await server.connect().getServerInfo({});

  expect(info).toEqual({ privacyUrl, openToNewKindergartens: false });
  const { api } = await signUp(server);
  expect(await statusOf(api.createKindergarten({ name: 'New', timeZone: 'UTC' }))).toBe(403);
});

test('only the owner can read what it stores', async () => {
  const location = await emptyLocation('SQLite');
  await sprout.serve('start', settingsFor(location));

  const names = ['.', ...(await readdir(location.dataDir))];
  expect(names).toContain('sprout.db');
  for (const name of names) {
    expect((await stat(path.join(location.dataDir, name))).mode & 0o077, name).toBe(0);
  }
});

test('a busy port is named', async () => {
  const port = await occupiedPort();

  expect(await refusalOfStart({ PORT: String(port) })).toContain(`Port ${port} is in use`);
});

test('a bad setting is named', async () => {
  expect(await refusalOfStart({ PORT: 'eighty' })).toContain('PORT must be');
});

test('a data folder that cannot be made is named', async () => {
  const file = path.join(await scratchFolder(), 'file');
  await writeFile(file, '');

  expect(await refusalOfStart({ DATA_DIR: path.join(file, 'data') })).toContain(
    `Cannot use ${file}`
  );
});

test('a database that does not answer is named, and its password is not', async () => {
  const DATABASE_URL = `postgres://sprout:secret@127.0.0.1:${await occupiedPort()}/sprout`;
  const message = await refusalOfStart({ DATABASE_URL });

  expect(message).toContain('DATABASE_URL');
  expect(message).not.toContain('secret');
});

test('the demo prints a sign-in for each role, ignores DATA_DIR and leaves nothing behind', async () => {
  const [location, temporary] = [await emptyLocation('SQLite'), await scratchFolder()];
  const demo = await sprout.serve('demo', { ...settingsFor(location), TMPDIR: temporary });

  const signIns = [...demo.output.stdout.matchAll(/(\w+) +(\S+@\S+) +password: (\S+)/g)];
  expect(signIns.map(([, role]) => role)).toEqual(['principal', 'teacher', 'parent']);
  for (const [, role, phoneOrEmail, password] of signIns) {
    const { token } = await demo.connect().login({ phoneOrEmail, password });
    expect((await demo.connect({ token }).getMe({})).memberships).toMatchObject([{ role }]);
  }
  expect((await demo.stop()).code).toBe(0);
  expect(existsSync(location.dataDir)).toBe(false);
  expect((await readdir(temporary)).filter(name => name.includes('sprout'))).toEqual([]);
});
