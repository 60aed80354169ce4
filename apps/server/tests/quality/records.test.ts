import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@sprout/core';

import { dimensionsOf, scoresOf, setUpQuality, uploadPhoto } from './support';
import { refusal, statusOf } from '../support/vitest';

describe('scoring', () => {
  test('28 of 47 is 59.6% and raises an action item', async () => {
    const { addTemplate, submit } = await setUpQuality();
    const template = await addTemplate('inspection', { only: { x: 47 } });

    const { record, actionItems } = await submit({ x: 28 }, { template });

    expect(record).toMatchObject({ percent: 59.6, dimensionScores: [{ percent: 59.6 }] });
    expect(actionItems).toMatchObject([
      { itemId: 'x', text: 'Item x', status: 'open', dueOn: '2027-03-15', repeat: false },
    ]);
  });

  test('six of ten is not low, zero is, and not applicable counts nowhere', async () => {
    const { submit } = await setUpQuality();

    const { record, actionItems } = await submit({ a: 6, b: 0, c: null });

    expect(record.percent).toBe(30);
    expect(record.dimensionScores.map(score => score.percent)).toEqual([30, null]);
    expect(actionItems.map(item => item.itemId)).toEqual(['b']);
  });

  test('a submit needs every item settled and one scored', async () => {
    const { submit } = await setUpQuality();

    expect(await refusal(submit({ b: 1 }))).toMatchObject({
      status: 422,
      details: { missing: ['a', 'c'] },
    });
    expect(await statusOf(submit({ a: null, b: null, c: null }))).toBe(422);
  });

  test('a bad score names its field and stores nothing', async () => {
    const { api, draft } = await setUpQuality();
    const { id } = await draft({});
    const fieldsOf = async (marks: Record<string, number>) =>
      (await refusal(api.updateQualityRecord({ id, scores: scoresOf(marks) }))).details?.fields;

    expect(await fieldsOf({ a: 5, b: 11 })).toHaveProperty(['scores.1.value']);
    expect(await fieldsOf({ a: 5, nope: 1 })).toHaveProperty(['scores.1.itemId']);
    expect((await api.getQualityRecord({ id })).scores).toEqual([]);
  });

  test('a score that somebody else has changed stays, and the rest merges', async () => {
    const { teacher, selfCheck, draft } = await setUpQuality();
    const { id } = await draft({ a: 7, c: 1 }, { template: selfCheck });

    const saved = await teacher.api.updateQualityRecord({
      id,
      scores: [
        { itemId: 'a', value: 3, was: null },
        { itemId: 'b', value: 4, was: null },
        { itemId: 'c', value: null },
      ],
    });

    expect(saved.scores).toEqual(scoresOf({ a: 7, b: 4 }));
    expect(saved.conflicts).toMatchObject([{ itemId: 'a', stored: 7, sent: 3 }]);
  });
});

describe('versions', () => {
  test('editing a template shifts no old result, and blocks no draft made before it', async () => {
    const { api, visit, classId, submit, actions } = await setUpQuality();
    const { record } = await submit({ a: 8, b: 4, c: 9 });
    const dimensions = dimensionsOf({ room: { a: 10 }, talk: { c: 20 } });
    await api.updateQualityTemplate({ id: visit.id, dimensions });

    expect(await api.getQualityRecord(record)).toEqual({ ...record, percent: 70 });
    expect(await actions()).toMatchObject([{ itemId: 'b', value: 4, maxScore: 10 }]);

    const offline = { templateId: visit.id, classId, scores: scoresOf({ a: 5, b: 5, c: 5 }) };
    const late = await api.createQualityRecord({ ...offline, templateVersion: 1 });
    expect((await api.submitQualityRecord({ id: late.id })).record.percent).toBe(50);
    expect(await statusOf(api.createQualityRecord({ ...offline, templateVersion: 3 }))).toBe(400);
  });

  test('a score made on another version is a conflict where that version differs', async () => {
    const { api, visit, draft } = await setUpQuality();
    const { id } = await draft({});
    const dimensions = dimensionsOf({ room: { a: 10, d: 5 }, talk: { c: 20 } });
    await api.updateQualityTemplate({ id: visit.id, dimensions });

    const scores = scoresOf({ a: 1, c: 8, d: 2 });
    const saved = await api.updateQualityRecord({ id, templateVersion: 2, scores });

    expect(saved).toMatchObject({ templateVersion: 1, scores: scoresOf({ a: 1 }) });
    expect(saved.conflicts.map(each => `${each.itemId} ${each.reason}`)).toEqual([
      'c unknown',
      'd unknown',
    ]);
  });
});

describe('time', () => {
  test('completedOn is today where the kindergarten is, never later, and survives reopening', async () => {
    const { backend, submit, rescore } = await setUpQuality({
      startAt: '2027-03-10T16:00:00Z',
      timeZone: 'Asia/Shanghai',
    });
    const marks = { a: 9, b: 9, c: 9 };

    const { record } = await submit(marks);
    expect(record.completedOn).toBe('2027-03-11');
    expect(await statusOf(submit(marks, { on: '2027-03-12' }))).toBe(400);

    backend.advance(72 * HOUR_MS);
    expect((await rescore(record.id, marks)).record.completedOn).toBe('2027-03-11');
  });

  test('lists, last visits and the previous record go by completedOn, then by first submit', async () => {
    const { api, kindergartenId, classId, selfCheck, submit, rescore } = await setUpQuality();
    const marks = { a: 9, b: 9, c: 9 };
    const first = (await submit(marks)).record;
    const second = (await submit(marks)).record;
    const earlier = (await submit(marks, { on: '2027-02-01' })).record;
    await rescore(first.id, { a: 1 });

    const page = await api.listQualityRecords({ kindergartenId, limit: 2 });
    const rest = await api.listQualityRecords({ kindergartenId, cursor: page.nextCursor! });
    expect([...page.items, ...rest.items].map(each => each.id)).toEqual([
      second.id,
      first.id,
      earlier.id,
    ]);
    expect((await api.listQualityRecords({ kindergartenId, to: '2027-02-01' })).items).toEqual([
      earlier,
    ]);
    expect((await api.getLastVisits({ id: classId })).visits).toMatchObject([
      { recordId: second.id },
    ]);

    await submit(marks, { template: selfCheck, on: '2027-01-01' });
    const near = await submit(marks, { template: selfCheck, on: '2027-02-03' });
    expect(await api.getQualityResult(earlier)).toMatchObject({
      previous: null,
      counterpart: { id: near.record.id },
    });
    expect((await api.getQualityResult(first)).previous?.id).toBe(earlier.id);
  });
});

describe('access', () => {
  test('a teacher sees their own class’s self-checks and submitted inspections, a parent nothing', async () => {
    const school = await setUpQuality();
    const { kindergartenId, classId, teacher, parent, visit, selfCheck, draft, submit } = school;
    const maple = await school.addClass('Maple');
    const marks = { a: 1, b: 9, c: 9 };
    const hidden = [await draft(marks), (await submit(marks, { classId: maple.id })).record];
    const shown = [await draft(marks, { template: selfCheck }), (await submit(marks)).record];

    const { items } = await teacher.api.listQualityRecords({ kindergartenId });
    expect(items.map(each => each.id).sort()).toEqual(shown.map(each => each.id).sort());
    expect((await teacher.api.listActionItems({ kindergartenId })).items).toMatchObject([
      { classId },
    ]);
    const refused = [
      ...hidden.map(({ id }) => teacher.api.getQualityResult({ id })),
      teacher.api.listQualityRecords({ kindergartenId, classId: maple.id }),
      teacher.api.createQualityRecord({ templateId: visit.id, classId }),
      teacher.api.createQualityRecord({ templateId: selfCheck.id, classId: maple.id }),
      teacher.api.reopenQualityRecord(shown[1]!),
      teacher.api.getQualityDashboard({ kindergartenId }),
      teacher.api.exportQualityDashboard({ kindergartenId }),
      parent.api.listQualityRecords({ kindergartenId }),
      parent.api.listActionItems({ kindergartenId }),
      parent.api.getQualityRecordPdf(shown[1]!),
      parent.api.getLastVisits({ id: classId }),
      parent.api.getPunctuality({ kindergartenId }),
    ];
    expect(new Set(await Promise.all(refused.map(statusOf)))).toEqual(new Set([403]));
  });

  test('an archived class or template takes no new record, and a submitted one no edit', async () => {
    const { api, classId, selfCheck, draft, submit } = await setUpQuality();
    const { id } = (await submit({ a: 9, b: 9, c: 9 })).record;
    expect(await statusOf(api.updateQualityRecord({ id, scores: scoresOf({ a: 1 }) }))).toBe(409);
    expect(await statusOf(api.deleteQualityRecord({ id }))).toBe(409);

    await api.updateQualityTemplate({ id: selfCheck.id, archived: true });
    expect(await statusOf(draft({}, { template: selfCheck }))).toBe(409);
    await api.updateClass({ id: classId, archived: true });
    expect(await statusOf(draft({}))).toBe(409);
    expect((await api.getQualityRecord({ id })).percent).toBe(90);
  });

  test('a teacher discards only their own fresh draft, and its photos go with it', async () => {
    const { backend, api, teacher, classId, selfCheck } = await setUpQuality();
    const start = (photoUrls?: string[]) =>
      teacher.api.createQualityRecord({
        templateId: selfCheck.id,
        classId,
        scores: [{ itemId: 'a', value: 1, photoUrls }],
      });
    const [own, shared, old] = [
      await start([(await uploadPhoto(teacher.api)).url]),
      await start(),
      await start(),
    ];
    await api.updateQualityRecord({ id: shared.id, scores: scoresOf({ b: 2 }) });

    await teacher.api.deleteQualityRecord(own);
    expect(backend.files.ids()).toEqual([]);
    expect(await statusOf(teacher.api.deleteQualityRecord(shared))).toBe(403);
    backend.advance(25 * HOUR_MS);
    expect(await statusOf(teacher.api.deleteQualityRecord(old))).toBe(409);
    await api.deleteQualityRecord(old);
    expect(await statusOf(api.getQualityRecord(old))).toBe(404);
  });
});

describe('repeats and races', () => {
  test('twenty creates and submits at once make one record, one action item and one answer', async () => {
    const { api, kindergartenId, classId, visit, actions, dashboard } = await setUpQuality();
    const input = {
      id: randomUUID(),
      templateId: visit.id,
      classId,
      scores: scoresOf({ a: 5, b: 9, c: 9 }),
    };
    const twenty = <T>(call: () => Promise<T>) => Promise.all(Array.from({ length: 20 }, call));

    await twenty(() => api.createQualityRecord(input));
    const answers = await twenty(() => api.submitQualityRecord({ id: input.id }));
    answers.push(await api.submitQualityRecord({ id: input.id }));

    expect(new Set(answers.map(answer => JSON.stringify(answer))).size).toBe(1);
    expect((await api.listQualityRecords({ kindergartenId })).items).toHaveLength(1);
    expect(await actions()).toHaveLength(1);
    expect((await dashboard()).cells.map(cell => cell.records)).toEqual([1, 1]);
  });

  test('a queued submit that is sent again does not undo a reopen', async () => {
    const { api, draft } = await setUpQuality();
    const { id } = await draft({ a: 5, b: 9, c: 9 });
    await api.submitQualityRecord({ id }, { idempotencyKey: 'once' });
    await api.reopenQualityRecord({ id });

    const again = await api.submitQualityRecord({ id }, { idempotencyKey: 'once' });

    expect(again.record.status).toBe('draft');
  });

  test('submits racing edits, reopens and dashboard reads leave every figure in step', async () => {
    const { api, kindergartenId, draft, actions, dashboard } = await setUpQuality();
    const drafts = await Promise.all(Array.from({ length: 8 }, () => draft({ a: 5, b: 9, c: 9 })));

    const outcomes = await Promise.allSettled(
      drafts.flatMap(({ id }, at) => {
        const calls = [
          () => api.submitQualityRecord({ id }),
          () => api.updateQualityRecord({ id, scores: scoresOf({ a: 10 }) }),
          () => api.reopenQualityRecord({ id }),
          () => dashboard(),
        ];
        return [0, 1, 2, 3, 4].map(step => calls[(at + step) % 4]!());
      })
    );
    for (const outcome of outcomes)
      if (outcome.status === 'rejected') expect(outcome.reason).toMatchObject({ status: 409 });
    for (const { id } of drafts) await api.submitQualityRecord({ id });

    const { items } = await api.listQualityRecords({ kindergartenId });
    const low = items.filter(record => record.scores[0]?.value === 5).map(record => record.id);
    for (const record of items) expect(record.percent).toBe(low.includes(record.id) ? 76.7 : 93.3);
    expect((await actions()).map(item => item.recordId).sort()).toEqual(low.sort());
    expect((await dashboard()).cells[0]).toMatchObject({
      records: 8,
      percent: Math.round(950 - (250 * low.length) / 8) / 10,
    });
  });
});

test('a page of long records ends early, and a brief one leaves what was written out', async () => {
  const { api, kindergartenId, classId, addTemplate } = await setUpQuality();
  const ids = Array.from({ length: 90 }, (_, at) => `item${at}`);
  const template = await addTemplate('inspection', {
    all: Object.fromEntries(ids.map(id => [id, 5])),
  });
  const scores = ids.map(itemId => ({ itemId, value: 5, note: 'x'.repeat(10_000) }));
  const long = { templateId: template.id, classId, scores, strengths: 'Calm' };
  for (let made = 0; made < 3; made++) await api.createQualityRecord(long);

  const first = await api.listQualityRecords({ kindergartenId });
  const rest = await api.listQualityRecords({ kindergartenId, cursor: first.nextCursor! });

  expect([first.items.length, rest.items.length, rest.nextCursor]).toEqual([2, 1, null]);
  expect((await api.listQualityRecords({ kindergartenId, brief: true })).items).toEqual(
    [...first.items, ...rest.items].map(each => ({ ...each, scores: [], strengths: null }))
  );
});

test('weeks of missed daily checks do not push today’s off a teacher’s Home', async () => {
  const { api, teacher, kindergartenId, classId, selfCheck } = await setUpQuality();
  const plan = { classIds: [classId], firstDueOn: '2027-01-04', repeat: 'daily' } as const;
  await api.createAssignment({ templateId: selfCheck.id, ...plan });

  const { records, overdueCount } = (await teacher.api.getHome({ kindergartenId })).quality;

  expect([overdueCount, records.at(-1)?.dueOn]).toEqual([40, '2027-03-01']);
});
