import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { signUp } from '../support';
import { setUp, statusOf } from '../support/vitest';

const newChild = { name: 'Ben', birthDate: '2022-01-01', sex: 'male' } as const;

it('stores a client-made id once, however often and at once it is sent', async () => {
  const { teacher, principal, classId } = await setUp();
  const input = { ...newChild, classId, id: randomUUID() };
  const answers = await Promise.all([1, 2, 3].map(() => teacher.api.createChild(input)));
  expect(await teacher.api.createChild({ ...input, name: 'Changed' })).toEqual(answers[0]);
  expect(answers.slice(1)).toEqual([answers[0], answers[0]]);
  expect((await teacher.api.listChildren({ classId })).items).toHaveLength(2);
  expect(await statusOf(principal.api.createChild(input))).toBe(409);
});

it('does not let a repeated key undo a later change, or outlive access', async () => {
  const { teacher, principal, childId: id } = await setUp();
  const rename = () => teacher.api.updateChild({ id, name: 'First' }, { idempotencyKey: 'k' });
  await rename();
  await principal.api.updateChild({ id, name: 'Second' }, { idempotencyKey: 'k' });
  expect((await rename()).name).toBe('Second');
  await principal.api.updateMembership({ id: teacher.membership.id, status: 'removed' });
  expect(await statusOf(rename())).toBe(403);
});

it('answers a repeated key with nothing once the record is deleted', async () => {
  const { principal, classId } = await setUp();
  const create = () => principal.api.createChild({ ...newChild, classId }, { idempotencyKey: 'k' });
  await principal.api.deleteChild(await create());
  expect(await create()).toBeUndefined();
  expect((await principal.api.listChildren({ classId })).items).toHaveLength(1);
});

it('refuses a key that was used for another request', async () => {
  const { principal, classId, childId } = await setUp();
  await principal.api.updateClass({ id: classId, name: 'A' }, { idempotencyKey: 'k' });
  expect(
    await statusOf(principal.api.updateChild({ id: childId, name: 'B' }, { idempotencyKey: 'k' }))
  ).toBe(409);
});

it('answers the repeat of a write that made the membership', async () => {
  const { backend, principal, kindergartenId } = await setUp();
  const { api } = await signUp(backend);
  const invite = await principal.api.createInvite({ kindergartenId, role: 'teacher' });
  const joined = await Promise.all(
    [1, 2].map(() => api.redeemInvite(invite, { idempotencyKey: 'join' }))
  );
  const made = await Promise.all(
    [1, 2].map(() => api.createKindergarten({ name: 'Mine' }, { idempotencyKey: 'make' }))
  );
  expect([joined[1], made[1]]).toEqual([joined[0], made[0]]);
});

it('tries a key afresh after a refusal, also one that was stored as a wrong guess', async () => {
  const { backend, principal, kindergartenId, classId } = await setUp();
  const { api } = await signUp(backend);
  const { code } = await principal.api.createInvite({ kindergartenId, role: 'teacher' });
  const redeem = (sent: string) => api.redeemInvite({ code: sent }, { idempotencyKey: 'k' });
  expect(await statusOf(redeem('WRONGCODE'))).toBe(410);
  expect((await redeem(code)).membership.role).toBe('teacher');

  const add = (birthDate: string) =>
    principal.api.createChild({ ...newChild, classId, birthDate }, { idempotencyKey: 'k' });
  expect(await statusOf(add('2030-01-01'))).toBe(400);
  const child = await add('2022-01-01');
  expect(await add('2022-01-01')).toEqual(child);
});
