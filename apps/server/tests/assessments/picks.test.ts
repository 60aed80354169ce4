import { expect, test } from 'vitest';

import { seenOf } from '@sprout/core';

import { scoresOf, setUpAssessments } from './support';
import { statusOf } from '../support/vitest';

async function setUpDraft() {
  const school = await setUpAssessments();
  const { teacher, place, childId } = school;
  const scores = scoresOf([3, 3, 1, 2, 2, 3]);
  return {
    ...school,
    draft: await teacher.api.createAssessment({ ...place, scores, comment: 'Mine' }),
    observe: async (by: typeof teacher, fields = {}) =>
      (
        await by.api.createObservation({
          childId,
          text: 'Seen',
          observedOn: '2027-02-20',
          ...fields,
        })
      ).id,
  };
}

test('a middling level is no strength unless the teacher makes it one', async () => {
  const { teacher, principal, parent, draft } = await setUpDraft();
  const { id } = draft;
  const submitted = async () =>
    parent.api.getReportContent(await teacher.api.submitAssessment({ id }));
  expect(await submitted()).toMatchObject({ strengthIds: [], nextStepIds: ['listens'] });

  await principal.api.reopenAssessment({ id });
  expect(await statusOf(teacher.api.updateAssessment({ id, strengthIds: ['flies'] }))).toBe(400);
  await teacher.api.updateAssessment({ id, strengthIds: ['shares'], nextStepIds: [] });
  expect(await submitted()).toMatchObject({ strengthIds: ['shares'], nextStepIds: [] });
});

test('a moment is the child’s own and the whole family’s, and leaves the report when it stops being so', async () => {
  const { teacher, parent, classId, draft, addChild, observe } = await setUpDraft();
  const choose = (...momentIds: string[]) =>
    teacher.api.updateAssessment({ id: draft.id, momentIds });
  const ofAnother = await observe(teacher, { childId: (await addChild(classId, 'Ben')).id });
  const [deleted, kept] = [await observe(teacher), await observe(teacher)];
  for (const ids of [[await observe(parent)], [ofAnother], [kept, kept]])
    expect(await statusOf(choose(...ids))).toBe(400);

  const shared = await observe(parent, { sharedWithFamily: true });
  await choose(shared, deleted, kept);
  const report = await teacher.api.submitAssessment(draft);
  const moments = async () =>
    (await parent.api.getReportContent(report)).moments!.map(each => each.id);
  expect(await moments()).toEqual([shared, deleted, kept]);

  await teacher.api.deleteObservation({ id: deleted });
  await parent.api.updateObservation({ id: shared, sharedWithFamily: false });
  expect(await moments()).toEqual([kept]);
  expect((await parent.api.getAssessment(draft)).momentIds).toEqual([]);
});

test('Submit stops if a colleague has changed what its sender saw, or it was reopened since', async () => {
  const { teacher, principal, draft, addColleague } = await setUpDraft();
  const { id } = draft;
  const submit = (saw: typeof draft) => teacher.api.submitAssessment({ id, seen: seenOf(saw) });
  const changed = await (await addColleague()).api.updateAssessment({ id, comment: 'Theirs' });
  expect(await statusOf(submit(draft))).toBe(409);

  await submit(changed);
  const reopened = await principal.api.reopenAssessment({ id });
  expect(await statusOf(submit(changed))).toBe(409);
  expect((await submit(reopened)).comment).toBe('Theirs');
});
