import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, loginKey } from '@sprout/core';

import { recoverAccounts } from '../../src/db/migrations/recover-accounts';
import { PASSWORD } from '../support';
import { setUp, endingOf } from '../support/vitest';

async function accounts() {
  const school = await setUp();
  const { backend } = school;
  const call = (name, phoneOrEmail, country?) =>
    backend.connect()[name]({ displayName: 'A', phoneOrEmail, country, password: PASSWORD });
  return {
    ...school,
    register: async (typed, country?) => (await call('register', typed, country)).user.id,
    signIn: async (typed, country?) => (await call('login', typed, country)).user.id,
  };
}

test.each([
  ['+1 202 555 0143', undefined, '(202) 555-0143', 'US'],
  ['(202) 555-0143', 'US', '+1 202 555 0143', undefined],
  ['(202) 555-0143', 'US', '202-555-0143', 'FR'],
  ['020 7946 0958', undefined, '+44 20 7946 0958', undefined],
  ['138 0013 8000', 'cn', '0086 138 0013 8000', 'CN'],
  ['lin@example.org', 'US', '\u202alin\u200b@exam\u00adple.org\u202c', undefined],
])('%s (%s) and %s (%s) are one account', async (first, firstCountry, second, country) => {
  const { register, signIn } = await accounts();
  const id = await register(first, firstCountry);
  expect(await signIn(second, country)).toBe(id);
  expect(await endingOf(register(second, country))).toBe(409);
});

test('a number within an address, or the same digits in another country, is somebody else', async () => {
  const { register, signIn } = await accounts();
  await register('138 0013 8000', 'CN');
  const byMail = await register('13800138000@qq.com', 'CN');
  expect(await signIn('13800138000@qq.com', 'CN')).toBe(byMail);
  await register('202 555 0143', 'US');
  expect(await endingOf(register('+44 20 2555 0143'))).toBe(200);
});

test('invisible characters anywhere leave a key as it was', () => {
  const unseen = fc.constantFrom('\u200b', '\u200e', '\u2060', '\ufeff', '\u00ad', '\u202c');
  fc.assert(
    fc.property(fc.emailAddress(), fc.nat(40), unseen, (address, at, mark) => {
      expect(loginKey(address.slice(0, at) + mark + address.slice(at))).toBe(loginKey(address));
    })
  );
});

test('stored accounts keep their sign-ins, even two that would now be the same', async () => {
  const { backend, register, signIn } = await accounts();
  const stored = ['+12025550143', '2025550143', 'a@x.org', 'a\u200b@x.org', 'b\u200b@x.org'];
  const ids = [];
  for (const [index] of stored.entries()) ids.push(await register(`old${index}@example.org`));
  await backend.services.database.write(async db => {
    for (const [index, key] of stored.entries())
      await db
        .updateTable('users')
        .set({ loginKey: key, phoneOrEmail: key })
        .where('id', '=', ids[index])
        .execute();
    for (const table of ['accountNumbers', 'resetCodes', 'resetAccounts'])
      await db.schema.dropTable(table).execute();
    await recoverAccounts(db);
  });
  for (const [index, key] of stored.entries()) expect(await signIn(key, 'US')).toBe(ids[index]);
  expect(await signIn('b@x.org')).toBe(ids[4]);
});

test('people change their own number or address with their password, to one that is free', async () => {
  const { teacher, parent, signIn, register } = await accounts();
  const change = (phoneOrEmail, password = PASSWORD) =>
    endingOf(teacher.api.changeLogin({ phoneOrEmail, password, country: 'US' }));
  expect(await change('202 555 0143', 'wrong')).toBe(403);
  expect(await change(parent.phoneOrEmail)).toBe(409);
  expect(await change('202 555 0143')).toBe(200);
  expect(await signIn('+12025550143')).toBe(teacher.id);
  expect(await endingOf(signIn(teacher.phoneOrEmail))).toBe(401);
  expect(await change('tess@example.org')).toBe(200);
  expect(await endingOf(register('+12025550143'))).toBe(200);
});

async function guessing() {
  const { backend, teacher } = await setUp();
  const login = (password, address = 'a') =>
    endingOf(backend.connect({}, address).login({ phoneOrEmail: teacher.phoneOrEmail, password }));
  return { backend, login };
}

test('an IPv6 /64 is one address, and a mapped IPv4 address is itself', async () => {
  const { login } = await guessing();
  for (let host = 1; host <= 10; host++) {
    await login('wrong', `2001:db8:0:1::${host}`);
    await login('wrong', '::ffff:192.0.2.1');
  }
  expect(await login(PASSWORD, '2001:db8:0:1:ffff::1')).toBe(429);
  expect(await login(PASSWORD, '2001:db8:0:2::1')).toBe(200);
  expect(await login(PASSWORD, '192.0.2.1')).toBe(429);
  expect(await login(PASSWORD, '::ffff:192.0.2.2')).toBe(200);
});

test('a lock from when the clock was a year ahead ends when the clock is right', async () => {
  const { backend, login } = await guessing();
  backend.advance(365 * DAY_MS);
  for (let guess = 0; guess < 10; guess++) await login('wrong');
  expect(await login(PASSWORD)).toBe(429);
  backend.advance(-365 * DAY_MS);
  expect(await login(PASSWORD)).toBe(200);
});
