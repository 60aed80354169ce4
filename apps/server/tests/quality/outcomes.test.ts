import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, plusDays } from '@sprout/core';

import { scoresOf, setUpQuality } from './support';

test('the next visit lists a fix, confirms it or returns it, and offers to close what now scores well', async () => {
  const { api, teacher, classId, submit, actions } = await setUpQuality();
  const [a, b, c] = (await submit({ a: 1, b: 1, c: 1 })).actionItems;
  await teacher.api.closeActionItems({ ids: [a.id, b.id], note: 'Moved' });
  expect((await api.getLastVisits({ id: classId })).toCheck).toMatchObject([
    { id: c.id, status: 'open' },
    ...[b, a].map(({ id }) => ({ id, doneByName: 'Tess Teacher', note: 'Moved', outcome: null })),
  ]);

  const { record } = await submit({ a: 8, b: 2, c: 9 });

  expect(await api.getQualityResult(record)).toMatchObject({
    settled: [
      { id: a.id, outcome: 'confirmed' },
      { id: b.id, outcome: 'returned' },
    ],
    mended: [{ id: c.id }],
    timesLow: { b: 2 },
  });
  await api.updateActionItem({ id: a.id, status: 'open' });
  expect((await actions()).at(-1)).toMatchObject({ outcome: null, doneByName: null });
});

const mark = fc.constantFrom(2, 9, null);
const marks = fc.record({ a: mark, b: mark, c: fc.constant(9) });
const daysBack = fc.constantFrom(0, 0, 1, 3);
const pick = fc.nat();
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('visit'), marks, daysBack }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('close'), pick }) },
  fc.record({ kind: fc.constantFrom('next day', 'self-check', 'reopen item'), pick }),
  fc.record({ kind: fc.constantFrom('reopen', 'cancel', 'withdraw'), pick }),
  fc.record({ kind: fc.constant('correct'), pick, marks, daysBack })
);

test('outcomes match a search of every record, through any history', async () => {
  const school = await setUpQuality();
  const { backend, api, kindergartenId, visit, selfCheck, submit, actions } = school;
  let today = '2027-03-01';
  const seen = new Set();

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 24 }), async steps => {
      const classId = (await school.addClass('Maple')).id;
      // When each record was first submitted, and each item closed, as a count of steps.
      const [firstSubmit, closed] = [new Map(), new Map()];
      const records = async () => (await api.listQualityRecords({ kindergartenId, classId })).items;

      for (const [at, { kind, pick = 0, marks, daysBack }] of steps.entries()) {
        const one = list => list[pick % list.length];
        const on = plusDays(today, -(daysBack ?? 0));
        const record = one(await records());
        const item = one(await actions({ classId, status: kind === 'close' ? 'open' : 'done' }));
        const id = record?.id;
        if (kind === 'visit' || kind === 'self-check') {
          const template = kind === 'visit' ? visit : selfCheck;
          const made = await submit(marks ?? { a: 9, b: 2, c: 9 }, { classId, template, on });
          firstSubmit.set(made.record.id, at);
        } else if (kind === 'next day') {
          backend.advance(DAY_MS);
          today = plusDays(today, 1);
        } else if (kind === 'close' && item) {
          await api.closeActionItems({ ids: [item.id] });
          closed.set(item.id, { day: today, at });
        } else if (kind === 'reopen item' && item) {
          await api.updateActionItem({ id: item.id, status: 'open' });
        } else if (kind === 'withdraw' && record) {
          await api.withdrawQualityRecord({ id, reason: 'Twice' });
        } else if (['reopen', 'cancel', 'correct'].includes(kind) && record) {
          if (!record.correcting) await api.reopenQualityRecord({ id });
          if (kind === 'cancel') await api.deleteQualityRecord({ id });
          if (kind === 'correct') {
            await api.updateQualityRecord({ id, scores: scoresOf(marks), completedOn: on });
            await api.submitQualityRecord({ id });
          }
        }

        const timeOf = (day: string, count: number) => `${day} ${String(count).padStart(3, '0')}`;
        const submitted = (await records())
          .filter(each => each.status === 'submitted')
          .map(each => ({ ...each, time: timeOf(each.completedOn, firstSubmit.get(each.id)) }))
          .sort((x, y) => (x.time < y.time ? -1 : 1));
        for (const action of await actions({ classId })) {
          const closing = action.status === 'done' && closed.get(action.id);
          const value = submitted
            .filter(each => closing && each.time > timeOf(closing.day, closing.at))
            .filter(each => each.templateId === action.templateId && each.id !== action.recordId)
            .map(each => each.scores.find(score => score.itemId === action.itemId).value)
            .find(each => each !== null);
          const expected = value === undefined ? null : value < 6 ? 'returned' : 'confirmed';
          expect(action.outcome).toBe(expected);
          seen.add(expected);
        }
      }
    }),
    { numRuns: 25, endOnFailure: true }
  );
  expect(seen.size).toBe(3);
});
