import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { TABLE_NAMES } from '../../src/db/tables';
import { allCases } from '../access/cases';
import { createBackend, PASSWORD } from '../support';
import { work } from '../support/argon2';
import { createBusySchool } from '../support/busy-school';
import { listen } from '../support/http';
import { outcomeOf, setUp } from '../support/vitest';

test('an unknown account costs the same hash, and gets the same answers, as a wrong password', async () => {
  const { backend, teacher } = await setUp();
  const guessAt = async (phoneOrEmail: string) => {
    work.length = 0;
    const answers = [];
    for (let guess = 0; guess < 11; guess++)
      answers.push(await outcomeOf(backend.connect().login({ phoneOrEmail, password: 'wrong' })));
    return { answers, work: [...work] };
  };

  const known = await guessAt(teacher.phoneOrEmail);

  expect(known.work).toEqual(Array(10).fill('argon2id v=19 m=19456,t=2,p=1'));
  expect(await guessAt('unknown@example.org')).toEqual(known);
});

test('no table holds a password or a token', async () => {
  const { backend, teacher, parent } = await setUp();
  const change = { currentPassword: PASSWORD, newPassword: 'a second secret' };
  await teacher.api.changePassword(change, { idempotencyKey: 'k' });
  // People do type their password into the first field.
  await outcomeOf(backend.connect().login({ phoneOrEmail: PASSWORD, password: 'x' }));

  const { reader } = backend.services.database;
  let stored = '';
  for (const table of TABLE_NAMES)
    stored += JSON.stringify(await reader.selectFrom(table).selectAll().execute());

  expect(stored).toContain(teacher.phoneOrEmail);
  for (const secret of [...Object.values(change), teacher.token, parent.token])
    expect(stored).not.toContain(secret);
});

test('the log names a failing route, and no password, token, code, name or search', async () => {
  const backend = await createBackend();
  onTestFinished(backend.close);
  let log = '';
  const server = await listen(backend.services, {
    logger: { stream: { write: line => void (log += line) } },
  });
  onTestFinished(server.close);
  const school = await createBusySchool(server);
  const { kindergartenId, principal, childId, invite } = school;
  const writes = [];
  for (const { name, input, rightful } of allCases.filter(each =>
    /^(create|re|login|change)/.test(each.title)
  ))
    writes.push([(await rightful(school)) ?? principal, name, await input(school)]);

  // A parser's error quotes what it could not read.
  const { database } = backend.services;
  await database.write(db => db.updateTable('observations').set({ photoUrls: 'Amara' }).execute());
  expect((await outcomeOf(principal.api.listObservations({ childId }))).status).toBe(500);
  for (const table of ['resources', 'children', 'invites', 'failedAttempts'])
    await database.write(db =>
      sql`alter table ${sql.table(table)} rename to ${sql.table(`${table}Away`)}`.execute(db)
    );
  const failed = await outcomeOf(principal.api.listResources({ kindergartenId, q: 'Amara' }));
  for (const [{ api }, name, input] of writes) await outcomeOf(api[name](input));

  expect(failed).toEqual({
    status: 500,
    body: { code: 'server_error', message: 'The server could not do that. Try again.' },
  });
  for (const route of [
    'GET /observations',
    'GET /resources',
    'POST /auth/login',
    'POST /invites/redeem',
  ])
    expect(log).toContain(route);
  const codes = [invite.code, ...writes.flatMap(([, , input]) => input.code ?? [])];
  for (const secret of [PASSWORD, principal.token, '@example.org', 'Amara', 'Newcomer', ...codes])
    expect(log).not.toContain(secret);
});
