import { expect, test } from 'vitest';

import { HOUR_MS } from '@sprout/core';

import { createSchool, PASSWORD } from '../support';
import { setUp, endingOf } from '../support/vitest';

const NEW = 'a new password';

async function forgetful() {
  const school = await setUp();
  const { backend, principal, teacher } = school;
  return {
    ...school,
    codeFor: async ({ membership }) => (await principal.api.createResetCode(membership)).code,
    use: (code, { phoneOrEmail } = teacher, address?) =>
      backend.connect({}, address).redeemResetCode({ phoneOrEmail, code, newPassword: NEW }),
  };
}

test('a code sets a new password once, ends other sign-ins, and is audited', async () => {
  const { backend, teacher, parent, codeFor, use } = await forgetful();
  const [earlier, code] = [await codeFor(teacher), await codeFor(teacher)];
  expect(await endingOf(use(earlier))).toBe(401);
  expect(await endingOf(use(code, parent))).toBe(401);
  const { token } = await use(` ${code.toLowerCase().replace('-', ' ')}`);
  expect((await backend.connect({ token }).getMe({})).user.id).toBe(teacher.id);
  expect(await endingOf(teacher.api.getMe({}))).toBe(401);
  expect(await endingOf(use(code))).toBe(401);
  const { phoneOrEmail } = teacher;
  expect(await endingOf(backend.connect().login({ phoneOrEmail, password: NEW }))).toBe(200);
  const audits = await backend.services.database.reader
    .selectFrom('audits')
    .select('action')
    .where('subjectId', '=', teacher.id)
    .orderBy('seq')
    .execute();
  expect(audits.map(row => row.action)).toEqual([
    'account.resetCode',
    'account.resetCode',
    'account.reset',
  ]);
});

test('a code lasts an hour, and ten guesses from any addresses', async () => {
  const { backend, teacher, codeFor, use } = await forgetful();
  const code = await codeFor(teacher);
  for (let guess = 0; guess < 10; guess++)
    expect(await endingOf(use('AAAA-AAAA', teacher, `address ${guess}`))).toBe(401);
  expect(await endingOf(use(code))).toBe(429);
  backend.advance(HOUR_MS);
  expect(await endingOf(use(code))).toBe(401);
});

test.each<[string, (school) => Promise<unknown>]>([
  [
    'is removed',
    s => s.principal.api.updateMembership({ id: s.teacher.membership.id, status: 'removed' }),
  ],
  ['becomes a principal', s => s.addMember('principal', '', {}, s.teacher)],
  ['founds a kindergarten', s => s.teacher.api.createKindergarten({ name: 'Mine' })],
  [
    'joins another kindergarten, even if removed from it',
    async s => {
      const other = await createSchool(s.backend);
      const { membership } = await other.addMember(
        'parent',
        '',
        { childId: other.childId },
        s.teacher
      );
      await other.principal.api.updateMembership({ id: membership.id, status: 'removed' });
    },
  ],
])('no code is made or works once the member %s', async (_what, happen) => {
  const school = await forgetful();
  const code = await school.codeFor(school.teacher);
  await happen(school);
  expect(await endingOf(school.use(code))).toBe(401);
  expect(await endingOf(school.codeFor(school.teacher))).toBe(403);
});

test('a code ends with its maker’s office, and with a change of password', async () => {
  const { principal, teacher, parent, addMember, codeFor, use } = await forgetful();
  const deputy = await addMember('principal', 'Deputy');
  const { code } = await deputy.api.createResetCode(teacher.membership);
  await principal.api.updateMembership({ id: deputy.membership.id, status: 'removed' });
  expect(await endingOf(use(code))).toBe(401);
  const parents = await codeFor(parent);
  await parent.api.changePassword({ currentPassword: PASSWORD, newPassword: 'remembered it' });
  expect(await endingOf(use(parents, parent))).toBe(401);
});

test('an account that was reset chooses another password before it goes elsewhere', async () => {
  const { backend, teacher, childId, addMember, codeFor, use } = await forgetful();
  const api = backend.connect(await use(await codeFor(teacher)));
  await addMember('parent', '', { childId }, { ...teacher, api });
  const { principal, kindergartenId } = await createSchool(backend);
  const invite = await principal.api.createInvite({ kindergartenId, role: 'teacher' });
  expect(await endingOf(api.redeemInvite(invite))).toBe(409);
  expect(await endingOf(api.createKindergarten({ name: 'Mine' }))).toBe(409);
  expect(await endingOf(api.changePassword({ currentPassword: NEW, newPassword: NEW }))).toBe(400);
  await api.changePassword({ currentPassword: NEW, newPassword: 'only I know it' });
  expect(await endingOf(api.redeemInvite(invite))).toBe(200);
});
