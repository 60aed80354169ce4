import path from 'node:path';

import { expect, test } from 'vitest';

import { readSettings } from '../../src/cli/settings';

test('with nothing set, it serves loopback from ./data and trusts no proxy', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toEqual({
    host: '127.0.0.1',
    port: 3000,
    dataDir: path.resolve('data'),
    policy: { openToNewKindergartens: true, privacyUrl: null, reserveBytes: 500 * 2 ** 20 },
  });
});

test.each([
  ['HOST', '::', 'host'],
  ['HOST', 'localhost', 'host'],
  ['DATABASE_URL', 'postgresql:///sprout?host=/run/postgresql', 'databaseUrl'],
  ['TRUST_PROXY', 'loopback', 'trustProxy'],
  ['TRUST_PROXY', '127.0.0.1, ::1,192.0.2.0/24', 'trustProxy'],
])('takes %s=%s', (name, value, setting) => {
  expect(readSettings({ [name]: value })).toHaveProperty(setting, value);
});

test.each([
  ['NEW_KINDERGARTENS', 'no'],
  ['PRIVACY_URL', 'javascript:alert(1)'],
  ['DISK_RESERVE_MB', '1 GB'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PORT', '80.5'],
  ['HOST', 'http://localhost'],
  ['HOST', 'localhost:3000'],
  ['DATABASE_URL', 'mysql://localhost/sprout'],
  ['DATABASE_URL', 'postgres://user:a/b@localhost/sprout'],
  // Trusting everyone would let any client choose its own address.
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '127.0.0.1,nginx'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be [^\\n]+$`));
});

test('names every bad setting at once, and repeats no password', () => {
  const read = () => readSettings({ PORT: 'x', DATABASE_URL: 'sprout:secret@localhost' });

  expect(read).toThrow(/PORT must.*\nDATABASE_URL must/);
  expect(read).not.toThrow(/secret/);
});
