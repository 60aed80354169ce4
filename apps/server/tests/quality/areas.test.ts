import { expect, test } from 'vitest';

import { scoresOf, setUpQuality } from './support';
import { statusOf } from '../support/vitest';

async function withKitchen() {
  const school = await setUpQuality();
  const { api, kindergartenId } = school;
  const cook = await school.addMember('teacher', 'Cook', {
    classId: (await school.addClass('Maple')).id,
  });
  const kitchen = await api.createArea({ kindergartenId, name: 'Kitchen', memberIds: [cook.id] });
  return { ...school, cook, kitchen };
}

test('an area is inspected, self-checked and followed up by the teachers named for it', async () => {
  const { api, teacher, cook, kitchen, kindergartenId, selfCheck, submit } = await withKitchen();
  const classId = kitchen.id;
  const { record, actionItems } = await submit({ a: 1, b: 9, c: 9 }, { classId });
  const { id } = actionItems[0];

  await api.updateActionItem({ id, assigneeId: cook.id });
  expect((await cook.api.getHome({ kindergartenId })).quality).toMatchObject({
    visitsToRead: [{ className: 'Kitchen' }],
    actionItems: { open: 1 },
  });
  await cook.api.acknowledgeQualityRecord(record);
  await cook.api.closeActionItems({ ids: [id] });
  await cook.api.createQualityRecord({
    classId,
    templateId: selfCheck.id,
    scores: scoresOf({ a: 1 }),
  });
  expect((await cook.api.listQualityRecords({ kindergartenId, classId })).items).toHaveLength(2);
  expect((await cook.api.listAreas({ kindergartenId })).items).toEqual([kitchen]);

  expect((await teacher.api.listAreas({ kindergartenId })).items).toEqual([]);
  expect(await statusOf(teacher.api.getQualityRecord(record))).toBe(403);
  expect(await statusOf(api.updateActionItem({ id, assigneeId: teacher.id }))).toBe(400);
  await api.updateArea({ id: classId, archived: true });
  expect(await statusOf(submit({ a: 1 }, { classId }))).toBe(409);
});

test('an area is no class anywhere else', async () => {
  const { api, cook, teacher, parent, kitchen, kindergartenId, childId } = await withKitchen();
  const classId = kitchen.id;

  const refused = [
    api.getClass({ id: classId }),
    api.updateChild({ id: childId, classId }),
    api.createInvite({ kindergartenId, role: 'teacher', classId }),
    api.createNotice({ kindergartenId, classId, title: 'T', body: 'B' }),
    api.updateMembership({ id: teacher.membership.id, classIds: [classId] }),
  ];

  expect(await Promise.all(refused.map(statusOf))).toEqual(refused.map(() => 404));
  const elsewhere = [await api.listClasses({ kindergartenId }), await cook.api.getMe({})];
  expect(JSON.stringify(elsewhere)).not.toContain(classId);
  expect(await statusOf(api.updateArea({ id: classId, memberIds: [parent.id] }))).toBe(400);
});

test('two principals each name a teacher, and one who is taken off hands back her open items', async () => {
  const { api, cook, teacher, kitchen } = await withKitchen();
  const { id } = kitchen;
  const item = await api.createActionItem({ classId: id, text: 'Defrost', assigneeId: cook.id });
  const was = { memberIds: [cook.id] };

  await api.updateArea({ id, memberIds: [cook.id, teacher.id], was });
  expect((await api.updateArea({ id, memberIds: [], was })).memberIds).toEqual([teacher.id]);

  expect((await api.getActionItem(item)).assigneeId).toBeNull();
  expect(await statusOf(cook.api.getActionItem(item))).toBe(403);
});
