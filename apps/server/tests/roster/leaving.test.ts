import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@sprout/core';

import { signUp } from '../support';
import { setUp, statusOf } from '../support/vitest';

async function school() {
  const site = await setUp();
  const { principal, parent, kindergartenId, childId } = site;
  return {
    ...site,
    invite: (role, place = {}) => principal.api.createInvite({ kindergartenId, role, ...place }),
    usableIds: async () =>
      (await principal.api.listInvites({ kindergartenId, usable: true })).items.map(({ id }) => id),
    setStatus: ({ membership }, status) =>
      principal.api.updateMembership({ id: membership.id, status }),
    classesOf: async person => (await person.api.getMe({})).memberships[0].classIds,
    async unlink(id = childId) {
      const { items } = await principal.api.listGuardianships({ childId: id });
      await principal.api.deleteGuardianship(items.find(link => link.userId === parent.id)!);
    },
  };
}

describe('a spare code', () => {
  it.each(['unlinked', 'removed'])('is no way back for a parent who was %s', async how => {
    const { backend, parent, classId, childId, invite, unlink, setStatus, usableIds } =
      await school();
    const forChild = await invite('parent', { childId });
    const forClass = await invite('parent', { classId });
    await (how === 'unlinked' ? unlink() : setStatus(parent, 'removed'));

    expect(await statusOf(parent.api.redeemInvite(forChild))).toBe(410);
    expect(await statusOf(parent.api.redeemInvite(forClass))).toBe(410);
    expect(await usableIds()).toEqual([forClass.id]);
    await (await signUp(backend)).api.redeemInvite(forClass);
    await parent.api.redeemInvite(await invite('parent', { childId }));
    expect((await parent.api.getChild({ id: childId })).id).toBe(childId);
  });

  it('goes for a removed teacher’s classes, and fails her for any other', async () => {
    const { teacher, classId, childId, addClass, invite, setStatus, usableIds } = await school();
    await invite('teacher', { classId });
    await invite('parent', { childId });
    const elsewhere = await invite('teacher', { classId: (await addClass('Maple')).id });
    await setStatus(teacher, 'removed');
    expect(await usableIds()).toEqual([elsewhere.id]);
    await setStatus(teacher, 'active');
    expect(await statusOf(teacher.api.redeemInvite(elsewhere))).toBe(410);
  });

  it('does not put a teacher back into a class that she was taken out of', async () => {
    const { principal, teacher, classId, invite, usableIds } = await school();
    const spare = await invite('teacher', { classId });
    await principal.api.updateMembership({ id: teacher.membership.id, classIds: [] });
    expect(await statusOf(teacher.api.redeemInvite(spare))).toBe(410);
    expect(await usableIds()).toEqual([spare.id]);
  });

  it('goes with a removed principal, who could read them all', async () => {
    const { childId, addMember, invite, setStatus, usableIds } = await school();
    const second = await addMember('principal', 'Second');
    await invite('parent', { childId });
    await setStatus(second, 'removed');
    expect(await usableIds()).toEqual([]);
  });

  it('stays when somebody is removed who was removed already', async () => {
    const { teacher, classId, invite, setStatus, usableIds } = await school();
    await setStatus(teacher, 'removed');
    const successor = await invite('teacher', { classId });
    await setStatus(teacher, 'removed');
    expect(await usableIds()).toEqual([successor.id]);
  });
});

describe('a parent’s class', () => {
  it('ends with their last link to a child in it', async () => {
    const { principal, parent, classId, addChild, addMember, unlink, classesOf } = await school();
    const neverLinked = await addMember('parent', 'Nina', { classId });
    const sibling = await addChild(classId, 'Sibling');
    const link = { childId: sibling.id, userId: parent.id, relation: 'Father' };
    await principal.api.createGuardianship(link);
    await unlink();
    expect(await classesOf(parent)).toEqual([classId]);
    await unlink(sibling.id);
    expect(await classesOf(parent)).toEqual([]);
    expect(await classesOf(neverLinked)).toEqual([classId]);
  });

  it('does not come back with their membership', async () => {
    const { parent, setStatus, classesOf } = await school();
    await setStatus(parent, 'removed');
    await setStatus(parent, 'active');
    expect(await classesOf(parent)).toEqual([]);
  });
});

it('tells somebody where they were removed from, until they are back', async () => {
  const { teacher, setStatus } = await school();
  await setStatus(teacher, 'removed');
  expect((await teacher.api.listRemovals({})).items).toEqual([
    { id: teacher.membership.id, kindergartenName: 'Riverside Kindergarten', role: 'teacher' },
  ]);
  await setStatus(teacher, 'active');
  expect((await teacher.api.listRemovals({})).items).toEqual([]);
});

it('keeps a class that a teacher joined after the principal’s list was opened', async () => {
  const { principal, teacher, classId, addClass, addMember } = await school();
  const [ticked, joined] = [await addClass('Maple'), await addClass('Robin')];
  await addMember('teacher', '', { classId: joined.id }, teacher);
  const { classIds } = await principal.api.updateMembership({
    id: teacher.membership.id,
    classIds: [classId, ticked.id],
    was: { classIds: [classId] },
  });
  expect(classIds).toEqual([classId, ticked.id, joined.id].sort());
});

it('hands a teacher’s action items back when she leaves their class, or is removed', async () => {
  const { principal, teacher, classId, addClass, addMember, setStatus } = await school();
  const maple = await addClass('Maple');
  await addMember('teacher', '', { classId: maple.id }, teacher);
  const items = await Promise.all(
    [classId, maple.id].map(place =>
      principal.api.createActionItem({
        classId: place,
        text: 'Mend the gate',
        assigneeId: teacher.id,
      })
    )
  );
  const owners = () =>
    Promise.all(items.map(async item => (await principal.api.getActionItem(item)).assigneeId));
  await principal.api.updateMembership({ id: teacher.membership.id, classIds: [maple.id] });
  expect(await owners()).toEqual([null, teacher.id]);
  await setStatus(teacher, 'removed');
  expect(await owners()).toEqual([null, null]);
});

it.each(['leaves', 'is unlinked'])(
  'a class joined by its code is left too when the last child %s',
  async how => {
    const { principal, parent, childId, addClass, invite, unlink, classesOf } = await school();
    const { id: classId } = await addClass('Oak');
    await parent.api.redeemInvite(await invite('parent', { classId }));
    await (how === 'leaves'
      ? principal.api.updateChild({ id: childId, archived: true })
      : unlink());
    expect(await classesOf(parent)).toEqual([]);
  }
);

it('a code that looks expired while the clock is ahead is barred all the same', async () => {
  const { backend, parent, classId, invite, setStatus } = await school();
  const spare = await invite('parent', { classId });
  backend.advance(30 * DAY_MS);
  await setStatus(parent, 'removed');
  backend.advance(-30 * DAY_MS);
  expect(await statusOf(parent.api.redeemInvite(spare))).toBe(410);
});
