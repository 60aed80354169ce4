import { expect, test } from 'vitest';

import { TABLE_NAMES } from '../../src/db/tables';
import { PASSWORD, signUp } from '../support';
import { setUp, endingOf } from '../support/vitest';

const erase = ({ api }, password = PASSWORD) => endingOf(api.deleteAccount({ password }));

async function tablesHolding({ services }, text: string) {
  const found = [];
  for (const table of TABLE_NAMES) {
    const rows = await services.database.reader.selectFrom(table).selectAll().execute();
    if (JSON.stringify(rows).includes(text)) found.push(table);
  }
  return found;
}

test('a name and sign-in are erased, and what they wrote stays', async () => {
  const { backend, principal, teacher, parent, childId, kindergartenId, classId } = await setUp();
  const notice = await teacher.api.createNotice({
    kindergartenId,
    classId,
    title: 'Trip',
    body: 'Monday',
  });
  expect(await erase(teacher, 'wrong')).toBe(403);
  // Narrowing the request to a role must not spare a membership.
  expect(await erase({ api: backend.connect({ token: teacher.token, role: 'parent' }) })).toBe(200);
  expect(await erase(parent)).toBe(200);

  expect(await endingOf(teacher.api.getMe({}))).toBe(401);
  for (const trace of ['Tess Teacher', teacher.phoneOrEmail])
    expect(await tablesHolding(backend, trace)).toEqual([]);
  expect(await principal.api.getNotice(notice)).toMatchObject({
    title: 'Trip',
    authorName: 'Deleted account',
  });
  expect((await principal.api.listGuardianships({ childId })).items).toEqual([]);
  const { id } = teacher.membership;
  expect((await principal.api.getMembership({ id })).status).toBe('removed');
  expect(await endingOf(principal.api.updateMembership({ id, status: 'active' }))).toBe(409);

  const signIn = phoneOrEmail =>
    endingOf(backend.connect().login({ phoneOrEmail, password: PASSWORD }));
  expect([await signIn(teacher.phoneOrEmail), await signIn(`DELETED ${teacher.id}`)]).toEqual([
    401, 401,
  ]);
  const again = { displayName: 'T', phoneOrEmail: teacher.phoneOrEmail, password: PASSWORD };
  expect(await endingOf(backend.connect().register(again))).toBe(200);
});

test('the last principal hands a kindergarten over first', async () => {
  const { principal, teacher, parent, addMember } = await setUp();
  expect(await erase(principal)).toBe(409);
  await erase(teacher);
  await erase(parent);
  expect(await erase(principal), 'a child is left').toBe(409);
  const successor = await addMember('principal', 'Next');
  expect(await erase(principal)).toBe(200);
  expect((await successor.api.getMe({})).memberships).toHaveLength(1);
});

test('a kindergarten that was only tried out goes whole with its principal', async () => {
  const { backend, teacher, childId } = await setUp();
  const founder = await signUp(backend);
  const { api } = founder;
  const { id: kindergartenId } = await api.createKindergarten({ name: 'Trial run' });
  const { id: classId } = await api.createClass({
    kindergartenId,
    name: 'Trial',
    ageBand: 'small',
  });
  const invite = () => api.createInvite({ kindergartenId, role: 'teacher', classId });
  const { membership } = await (await signUp(backend)).api.redeemInvite(await invite());
  await api.updateMembership({ id: membership.id, status: 'removed' });
  await invite();
  const check = (await api.listQualityTemplates({ kindergartenId })).items.find(
    each => each.kind === 'selfcheck'
  );
  const { today } = await api.getHome({ kindergartenId });
  await api.createAssignment({
    templateId: check.id,
    classIds: [classId],
    firstDueOn: today,
    repeat: 'weekly',
  });
  await api.getHome({ kindergartenId });

  expect(await erase(founder)).toBe(200);
  for (const trace of [kindergartenId, classId, check.id, 'Trial'])
    expect(await tablesHolding(backend, trace)).toEqual([]);
  expect((await teacher.api.getChild({ id: childId })).id).toBe(childId);
});

test('families’ slips outlast the accounts of their teacher and of a principal who has handed over', async () => {
  const { backend, principal, teacher, kindergartenId, childId, addMember } = await setUp();
  const successor = await addMember('principal', 'Next');
  const slip = await successor.api.createInvite({ kindergartenId, role: 'parent', childId });
  expect([await erase(teacher), await erase(principal)]).toEqual([200, 200]);
  expect(await endingOf((await signUp(backend)).api.redeemInvite(slip))).toBe(200);
});
