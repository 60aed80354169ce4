import { expect, it } from 'vitest';

import { refusal, setUp, statusOf } from '../support/vitest';

it('pages children in the order that people expect', async () => {
  const { teacher, classId, addChild } = await setUp();
  for (const name of ['zoe', 'Émile', '林小禾', 'Ben 10', 'Ben 2', 'Fay'])
    await addChild(classId, name);
  const first = await teacher.api.listChildren({ classId, limit: 4 });
  const second = await teacher.api.listChildren({ classId, limit: 4, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(child => child.name)).toEqual([
    'Amara O.',
    'Ben 2',
    'Ben 10',
    'Émile',
    'Fay',
    'zoe',
    '林小禾',
  ]);
  expect(second.nextCursor).toBeNull();
  expect(await statusOf(teacher.api.listChildren({ classId, cursor: 'nonsense' }))).toBe(400);
});

it('shows a parent only their own child, archived or not', async () => {
  const { teacher, parent, classId, childId, addChild } = await setUp();
  const other = await addChild(classId, 'Ben');
  await teacher.api.updateChild({ id: childId, archived: true });
  const ids = async (page: Promise<{ items: { id: string }[] }>) =>
    (await page).items.map(item => item.id);
  expect(await ids(parent.api.listChildren({ classId }))).toEqual([childId]);
  expect(await ids(teacher.api.listChildren({ classId }))).toEqual([other.id]);
  expect(await ids(teacher.api.listChildren({ classId, archived: true }))).toEqual([childId]);
  expect((await teacher.api.getClass({ id: classId })).childCount).toBe(1);
  expect(await statusOf(parent.api.getChild(other))).toBe(403);
});

it('lets access and the family’s classes follow a child who moves or leaves', async () => {
  const { principal, teacher, parent, classId, childId, addClass, addChild } = await setUp();
  const maple = await addClass('Maple');
  const sibling = await addChild(classId, 'Sibling');
  await teacher.api.createGuardianship({
    childId: sibling.id,
    userId: parent.id,
    relation: 'Father',
  });
  const classes = async () => (await parent.api.getMe({})).memberships[0]!.classIds;

  expect(await statusOf(teacher.api.updateChild({ id: childId, classId: maple.id }))).toBe(403);
  await principal.api.updateChild({ id: childId, classId: maple.id });
  expect(await statusOf(teacher.api.getChild({ id: childId }))).toBe(403);
  expect(await classes()).toEqual([classId, maple.id].sort());
  await principal.api.updateChildren({ childIds: [sibling.id], archived: true });
  expect(await classes()).toEqual([maple.id]);
  await principal.api.deleteChild({ id: childId });
  expect(await classes()).toEqual([]);
});

it('does not let a teacher link themselves as a guardian', async () => {
  const { teacher, classId, childId, addMember } = await setUp();
  await addMember('parent', '', { classId }, teacher);
  expect(
    await statusOf(
      teacher.api.createGuardianship({ childId, userId: teacher.id, relation: 'Aunt' })
    )
  ).toBe(403);
});

it('refuses a birth date in the future, and a child for an archived class', async () => {
  const { principal, classId, addChild } = await setUp();
  expect((await refusal(addChild(classId, 'Unborn', '2027-03-02'))).details?.fields).toHaveProperty(
    'birthDate'
  );
  await principal.api.updateClass({ id: classId, archived: true });
  expect(await statusOf(addChild(classId, 'Late'))).toBe(409);
});
