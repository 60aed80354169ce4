import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS, type InputOf } from '@sprout/core';

import { dimensionsOf, scoresOf, setUpQuality } from './support';
import { localApi } from '../../src/wiring/local-api';
import { refusal, statusOf } from '../support/vitest';

const GOOD = scoresOf({ a: 9, b: 9, c: 9 });

async function setUpSchedule(options?: Parameters<typeof setUpQuality>[0]) {
  const school = await setUpQuality(options);
  const { api, kindergartenId, classId, selfCheck, backend } = school;
  const assign = (input: Partial<InputOf<'createAssignment'>> = {}) =>
    api.createAssignment({
      templateId: selfCheck.id,
      classIds: [classId],
      firstDueOn: '2027-03-05',
      repeat: 'weekly',
      ...input,
    });
  const checks = async () =>
    (await api.listQualityRecords({ kindergartenId, limit: 200 })).items.reverse();
  const dueDays = async () => (await checks()).map(check => check.dueOn?.slice(5));
  const goTo = (day: string) => backend.setTime(`2027-${day}T08:00:00Z`);
  return { ...school, assign, checks, dueDays, goTo };
}

test('due on the 10th in Shanghai is overdue at 16:00Z, when the next check appears', async () => {
  const { backend, assign, checks, dashboard } = await setUpSchedule({ timeZone: 'Asia/Shanghai' });
  await assign({ firstDueOn: '2027-03-10' });

  backend.setTime('2027-03-10T15:59:00Z');
  expect(await dashboard()).toMatchObject({ overdue: [], overdueCount: 0 });
  expect(await checks()).toMatchObject([{ overdue: false, raterId: null }]);
  backend.setTime('2027-03-10T16:00:00Z');
  expect(await dashboard()).toMatchObject({ overdue: [{ dueOn: '2027-03-10' }], overdueCount: 1 });
  expect(await checks()).toMatchObject([
    { overdue: true },
    { dueOn: '2027-03-17', overdue: false },
  ]);
});

test('after downtime, many readers at once find each check exactly once', async () => {
  const { teacher, kindergartenId, assign, dueDays, goTo } = await setUpSchedule();
  await assign({ firstDueOn: '2027-01-31', repeat: 'monthly' });
  goTo('05-01');

  const homes = await Promise.all(
    Array.from({ length: 10 }, () => teacher.api.getHome({ kindergartenId }))
  );

  expect(await dueDays()).toEqual(['01-31', '02-28', '03-31', '04-30', '05-31']);
  for (const { quality } of homes)
    expect([quality.records.length, quality.overdueCount]).toEqual([5, 4]);
});

test('a pause and an end take back unstarted checks, and lifting them makes nothing overdue', async () => {
  const { api, teacher, assign, checks, dueDays, goTo } = await setUpSchedule();
  const { id } = await assign();
  goTo('03-13');
  await teacher.api.updateQualityRecord({ id: (await checks())[0]!.id, scores: GOOD });

  const paused = await api.updateAssignment({
    id,
    pauses: [{ from: '2027-03-01', to: '2027-04-02' }],
  });
  expect(paused.nextDueOn).toBe('2027-04-09');
  expect(await dueDays()).toEqual(['03-05', '04-09']);

  goTo('03-20');
  await api.updateAssignment({ id, pauses: [] });
  expect(await dueDays()).toEqual(['03-05', '03-26']);

  expect((await api.updateAssignment({ id, endsOn: '2027-03-20' })).nextDueOn).toBeNull();
  goTo('04-20');
  expect(await dueDays()).toEqual(['03-05']);
  await api.updateAssignment({ id, endsOn: null });
  expect(await dueDays()).toEqual(['03-05', '04-23']);
});

test.each(['class', 'template'])(
  'no check is owed for the time that a %s is archived',
  async what => {
    const { api, classId, selfCheck, assign, dueDays, goTo } = await setUpSchedule();
    const archive = (archived: boolean) =>
      what === 'class'
        ? api.updateClass({ id: classId, archived })
        : api.updateQualityTemplate({ id: selfCheck.id, archived });
    await assign();

    goTo('03-13');
    await archive(true);
    expect(await statusOf(assign())).toBe(409);
    goTo('04-05');
    await archive(false);

    expect(await dueDays()).toEqual(['03-05', '03-12', '04-09']);
  }
);

test('only a principal excuses a check, and it does not come back', async () => {
  const { api, teacher, assign, checks, dueDays, goTo } = await setUpSchedule();
  const { id } = await assign();
  const [check] = await checks();
  await teacher.api.updateQualityRecord({ id: check!.id, scores: GOOD });

  expect(await statusOf(teacher.api.deleteQualityRecord(check!))).toBe(403);
  await api.deleteQualityRecord(check!);
  await api.updateAssignment({ id, pauses: [] });
  expect(await dueDays()).toEqual([]);
  goTo('03-06');
  expect(await dueDays()).toEqual(['03-12']);
});

test('a check takes its template’s version at its first score', async () => {
  const { api, teacher, selfCheck, assign, checks } = await setUpSchedule();
  const edit = (a: number) =>
    api.updateQualityTemplate({ id: selfCheck.id, dimensions: dimensionsOf({ room: { a } }) });
  await assign({ firstDueOn: '2027-02-26' });
  const [online, offline] = await checks();
  await edit(20);

  await teacher.api.updateQualityRecord({ id: online!.id, scores: scoresOf({ a: 15 }) });
  await teacher.api.updateQualityRecord({ id: offline!.id, templateVersion: 1, scores: GOOD });
  await edit(30);

  expect(await checks()).toMatchObject([
    { templateVersion: 2, raterId: teacher.id },
    { templateVersion: 1 },
  ]);
  expect((await teacher.api.submitQualityRecord({ id: online!.id })).record.percent).toBe(75);
});

test('punctuality goes by the day on which Submit was tapped', async () => {
  const { api, teacher, kindergartenId, addClass, assign, checks, goTo } = await setUpSchedule();
  await addClass('Maple');
  await assign();
  goTo('03-27');
  const [onTime, late, excused] = await checks();
  for (const { id } of [onTime!, late!]) {
    await teacher.api.updateQualityRecord({ id, scores: GOOD });
    await teacher.api.submitQualityRecord({
      id,
      completedOn: id === late!.id ? '2027-03-13' : '2027-03-05',
    });
  }
  await api.deleteQualityRecord(excused!);

  expect((await teacher.api.getPunctuality({ kindergartenId })).classes).toMatchObject([
    { className: 'Sunflower', onTime: 1, late: 1, missing: 1, excused: 1 },
  ]);
  expect((await api.getPunctuality({ kindergartenId, from: '2027-03-20' })).classes).toMatchObject([
    { className: 'Maple', missing: 0 },
    { onTime: 0, late: 0, missing: 1, excused: 0 },
  ]);
});

test('a daily check falls due on its weekdays', async () => {
  const { assign, dueDays, goTo } = await setUpSchedule();
  expect(await assign({ repeat: 'daily', weekdays: [7, 1, 1] })).toMatchObject({
    weekdays: [1, 7],
    nextDueOn: '2027-03-07',
  });
  goTo('03-09');
  expect(await dueDays()).toEqual(['03-07', '03-08', '03-14']);
});

test('closed days pause every assignment, and opening again makes nothing overdue', async () => {
  const { api, kindergartenId: id, assign, dueDays, goTo } = await setUpSchedule();
  const close = (from: string, to: string) =>
    api.updateKindergarten({ id, closedDays: [{ from: `2027-${from}`, to: `2027-${to}` }] });
  await close('03-09', '03-09');
  await assign({ repeat: 'daily' });
  goTo('03-10');
  expect(await dueDays()).toEqual(['03-05', '03-08', '03-10']);

  await close('03-08', '03-21');
  expect(await dueDays()).toEqual(['03-05', '03-22']);
  goTo('03-16');
  await api.updateKindergarten({ id, closedDays: [] });
  expect(await dueDays()).toEqual(['03-05', '03-16']);
});

test('a class that joins owes nothing of the past, and one that leaves keeps what it missed', async () => {
  const { api, addClass, assign, checks, goTo } = await setUpSchedule();
  const maple = await addClass('Maple');
  const { id } = await assign();
  goTo('03-08');

  await api.updateAssignment({ id, classIds: [maple.id] });

  expect(await checks()).toMatchObject([
    { className: 'Sunflower', dueOn: '2027-03-05' },
    { className: 'Maple', dueOn: '2027-03-12' },
  ]);
});

test.each(['before', 'after'])(
  'a check whose only tap is cleared %s a pause is made does not fall due in it',
  async when => {
    const { api, teacher, assign, checks, dueDays } = await setUpSchedule();
    const { id } = await assign();
    const [check] = await checks();
    const tap = value =>
      teacher.api.updateQualityRecord({ id: check.id, scores: [{ itemId: 'a', value }] });
    await tap(5);
    if (when === 'before') await tap(null);
    await api.updateAssignment({ id, pauses: [{ from: '2027-03-02', to: '2027-03-08' }] });
    if (when === 'after') await tap(null);

    expect(await dueDays()).toEqual(['03-12']);
  }
);

test('a check that holds only words outlasts a pause', async () => {
  const { api, teacher, assign, checks } = await setUpSchedule();
  const { id } = await assign();
  const [check] = await checks();
  await teacher.api.updateQualityRecord({ id: check.id, strengths: 'Tidy' });
  await api.updateAssignment({ id, pauses: [{ from: '2027-03-02', to: '2027-03-08' }] });
  expect((await api.getQualityRecord(check)).strengths).toBe('Tidy');
});

test('an assignment cannot end before it starts, but is taken back until a check is begun', async () => {
  const { api, teacher, assign, checks } = await setUpSchedule();
  const [first, second] = [await assign(), await assign({ firstDueOn: '2027-03-06' })];
  await teacher.api.updateQualityRecord({ id: (await checks())[1].id, scores: GOOD });

  expect(await statusOf(api.updateAssignment({ id: first.id, endsOn: '2027-03-04' }))).toBe(400);
  await api.deleteAssignment(first);
  expect(await statusOf(api.deleteAssignment(second))).toBe(409);
  expect(await checks()).toMatchObject([{ assignmentId: second.id }]);
});

test('an assignment’s days can be corrected until one of its checks is begun', async () => {
  const { api, assign, checks, dueDays } = await setUpSchedule();
  const { id } = await assign();

  await api.updateAssignment({ id, firstDueOn: '2027-02-26', repeat: 'daily' });
  expect(await dueDays()).toEqual(['02-26', '03-01']);
  await api.updateQualityRecord({ id: (await checks())[0].id, scores: GOOD });
  expect(await statusOf(api.updateAssignment({ id, repeat: 'weekly' }))).toBe(409);
  expect(await dueDays()).toEqual(['02-26', '03-01']);
});

test('missed checks are excused together, except one that was submitted meanwhile', async () => {
  const { api, teacher, kindergartenId, assign, checks, dueDays, goTo } = await setUpSchedule();
  await assign({ repeat: 'daily' });
  goTo('03-10');
  const ids = (await checks()).filter(check => check.overdue).map(check => check.id);
  await teacher.api.updateQualityRecord({ id: ids[0], scores: GOOD });
  await teacher.api.submitQualityRecord({ id: ids[0] });

  await api.excuseChecks({ kindergartenId, ids, reason: 'Snow' });

  expect((await dueDays()).sort()).toEqual(['03-05', '03-10']);
  expect(await api.getPunctuality({ kindergartenId })).toMatchObject({
    classes: [{ late: 1, missing: 0, excused: 2 }],
    excuses: [{ reason: 'Snow', checks: 2 }],
  });
});

test('a check that was on time is not overdue while it is corrected', async () => {
  const { api, assign, checks, dashboard, goTo } = await setUpSchedule();
  await assign({ repeat: 'none' });
  const [{ id }] = await checks();
  await api.updateQualityRecord({ id, scores: GOOD });
  await api.submitQualityRecord({ id });
  goTo('03-10');
  await api.reopenQualityRecord({ id });

  expect(await dashboard()).toMatchObject({ overdue: [], overdueCount: 0 });
});

test.each([null, '2027-04-30'])(
  'unstarted checks of the future go when the clock is right again, ending %s',
  async endsOn => {
    const { api, assign, checks, dueDays, goTo } = await setUpSchedule();
    await assign({ endsOn });
    goTo('05-20');
    await api.updateQualityRecord({ id: (await checks())[4].id, scores: GOOD });

    goTo('03-06');
    expect(await dueDays()).toEqual(['03-05', '03-12', '04-02']);
    goTo('03-13');
    expect(await dueDays()).toEqual(['03-05', '03-12', '03-19', '04-02']);
  }
);

test('reads go on while the database takes no writes, and the checks stay owed', async () => {
  const { backend, principal, kindergartenId, assign, dueDays, goTo } = await setUpSchedule();
  const write = () => Promise.reject(new Error('database or disk is full'));
  await assign();
  goTo('03-13');
  const { services } = backend;
  const api = localApi({ ...services, database: { ...services.database, write } }, principal);

  expect((await api.getHome({ kindergartenId })).quality.overdueCount).toBe(1);
  expect((await api.getQualityDashboard({ kindergartenId })).overdue).toHaveLength(1);
  expect((await api.listQualityRecords({ kindergartenId })).items).toHaveLength(1);
  expect(await dueDays()).toEqual(['03-05', '03-12', '03-19']);
});

test('a bad assignment is refused by field', async () => {
  const { visit, assign, checks } = await setUpSchedule();
  const fieldsOf = async (input: Parameters<typeof assign>[0]) =>
    (await refusal(assign(input))).details?.fields;

  expect(await fieldsOf({ templateId: visit.id })).toHaveProperty('templateId');
  expect(await fieldsOf({ endsOn: '2027-03-04' })).toHaveProperty('endsOn');
  expect((await fieldsOf({ firstDueOn: '1900-01-01' }))?.firstDueOn).toContain('5,000');
  expect(await checks()).toEqual([]);
});

/** Walks the calendar a day at a time, which the server never does. */
function plainDueDates(
  firstDueOn: string,
  repeat: string,
  isPaused: (date: string) => boolean,
  today: string
) {
  const first = new Date(firstDueOn);
  const dates: string[] = [];
  for (
    const day = new Date(first);
    (dates.at(-1) ?? '') < today;
    day.setUTCDate(day.getUTCDate() + 1)
  ) {
    const monthLength = new Date(
      Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0)
    ).getUTCDate();
    const isDue =
      repeat === 'weekly'
        ? day.getUTCDay() === first.getUTCDay()
        : day.getUTCDate() === Math.min(first.getUTCDate(), monthLength);
    const date = day.toISOString().slice(0, 10);
    if (isDue && !isPaused(date)) dates.push(date);
  }
  return dates;
}

test.each([
  ['America/New_York', '2028-01-20T04:30:00Z'],
  ['Australia/Lord_Howe', '2027-08-20T13:15:00Z'],
])(
  'checks in %s match a plain calendar over month ends and daylight saving',
  async (timeZone, startAt) => {
    const { backend, api, kindergartenId, assign, addClass } = await setUpSchedule({
      timeZone,
      startAt,
    });
    const inDays = (days: number) =>
      new Date(Date.parse(startAt) + days * 24 * HOUR_MS).toISOString().slice(0, 10);
    const plan = fc.record({
      firstDueOn: fc.integer({ min: 8, max: 12 }).map(inDays),
      repeat: fc.constantFrom('weekly' as const, 'monthly' as const),
      endsOn: fc.option(fc.integer({ min: 12, max: 90 }).map(inDays)),
      pause: fc.tuple(fc.integer({ min: 1, max: 80 }), fc.nat(30)),
      steps: fc.array(fc.tuple(fc.nat(22), fc.nat(1)), { minLength: 2, maxLength: 4 }),
    });

    await fc.assert(
      fc.asyncProperty(plan, async ({ pause: [start, length], steps, ...schedule }) => {
        backend.setTime(startAt);
        const { id: classId } = await addClass('Any');
        const { id } = await assign({ ...schedule, classIds: [classId] });
        const [from, to] = [inDays(start), inDays(start + length)];
        await api.updateAssignment({ id, pauses: [{ from, to }] });
        for (const [days, hours] of steps) {
          backend.advance((days * 24 + hours) * HOUR_MS);
          const today = new Date(backend.services.clock()).toLocaleDateString('sv', { timeZone });
          const expected = plainDueDates(
            schedule.firstDueOn,
            schedule.repeat,
            date => date >= from && date <= to,
            today
          )
            .filter(date => date <= (schedule.endsOn ?? date))
            .map(dueOn => ({ dueOn, overdue: dueOn < today }));
          const { items } = await api.listQualityRecords({ kindergartenId, classId });
          expect(items.reverse()).toMatchObject(expected);
        }
      }),
      { numRuns: 25 }
    );
  }
);
