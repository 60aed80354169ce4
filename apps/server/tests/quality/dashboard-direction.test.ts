import fc from 'fast-check';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import { plusDays } from '@sprout/core';

import { dimensionsOf, setUpQuality, uploadPhoto } from './support';

const all = (value: number) => ({ a: value, b: value, c: value });

async function textOf({ bytes }: { bytes: Uint8Array }) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

test('a slipping class is named with the dimensions that fell, until it is archived', async () => {
  const { api, kindergartenId, classId, selfCheck, submit } = await setUpQuality();
  await submit(all(9));
  await submit({ a: 8, b: 8, c: 9 });
  await submit({ a: 8, b: 8, c: 5 });
  for (const value of [9, 2]) await submit(all(value), { template: selfCheck });

  expect((await api.getQualityAttention({ kindergartenId })).slipping).toMatchObject([
    { classId, best: 90, latest: 70, dimensions: ['Dimension talk', 'Dimension room'] },
  ]);
  await api.updateClass({ id: classId, archived: true });
  expect((await api.getQualityAttention({ kindergartenId })).slipping).toEqual([]);
});

test('a class’s page has its history by dimension, beside its self-check', async () => {
  const { api, classId, visit, selfCheck, addClass, submit } = await setUpQuality();
  await submit(all(1), { on: '2027-01-05' });
  await submit({ a: 4, b: 6, c: null }, { on: '2027-02-05' });
  await submit({ a: 8, b: 8, c: 5 });
  await submit(all(9), { template: selfCheck });
  await submit(all(3), { classId: (await addClass('Maple')).id });

  expect((await api.getPlaceQuality({ id: classId, from: '2027-02-01' })).figures).toMatchObject({
    id: visit.id,
    score: { percent: 60, latest: 70, change: 20 },
    history: [{ completedOn: '2027-02-05', percent: 50 }, { percent: 70 }],
    dimensions: [
      { scores: [50, 80], percent: 65, counterpart: 90 },
      { scores: [null, 50], percent: 50, counterpart: 90 },
    ],
    counterpart: { name: 'Our selfcheck', percent: 90 },
  });
});

test('an area is assigned and scored like a class, and each checklist misses only its own places', async () => {
  const { api, kindergartenId, classId, selfCheck, submit, dashboard } = await setUpQuality();
  const kitchen = await api.createArea({ kindergartenId, name: 'Kitchen' });
  const garden = await api.createArea({ kindergartenId, name: 'Garden' });
  const template = await api.createQualityTemplate({
    kindergartenId,
    name: 'Areas',
    kind: 'inspection',
    dimensions: dimensionsOf({ food: { x: 4 } }),
    areaIds: [kitchen.id, garden.id],
  });
  await submit({ x: 3 }, { template, classId: kitchen.id });
  const once = { firstDueOn: '2027-02-01', repeat: 'none' as const };
  await api.createAssignment({ templateId: selfCheck.id, classIds: [kitchen.id], ...once });

  expect(await dashboard({ templateId: template.id })).toMatchObject({
    overdue: [{ className: 'Kitchen' }],
    overdueCount: 1,
    templates: [
      { classScores: [{ classId: kitchen.id, latest: 75 }], unvisitedClassIds: [garden.id] },
    ],
  });
  expect(await dashboard()).toMatchObject({
    classes: [{ id: classId }],
    templates: [{ unvisitedClassIds: [classId] }],
  });
  expect((await api.getPunctuality({ kindergartenId })).classes.at(-1)).toMatchObject({
    className: 'Kitchen',
    missing: 1,
  });
});

test('two classes of one name are told apart', async () => {
  const { api, kindergartenId, classId, dashboard } = await setUpQuality();
  await api.updateClass({ id: classId, ageBand: 'small' });
  await api.createClass({ kindergartenId, name: 'Sunflower', ageBand: 'large' });

  const names = (await dashboard()).classes.map(({ name }) => name);
  expect(names.sort()).toEqual(['Sunflower (large)', 'Sunflower (small)']);
});

test('visits due, made and missed match a walk through the months', async () => {
  const school = await setUpQuality({ startAt: '2027-03-15T08:00:00Z' });
  const { api, kindergartenId, classId, addClass, addTemplate, submit } = school;
  const classIds = [(await addClass('Maple')).id, classId];
  const day = fc.nat(134).map(days => plusDays('2026-11-01', days));
  const visits = fc.array(fc.record({ classId: fc.constantFrom(...classIds), on: day }), {
    minLength: 1,
    maxLength: 6,
  });

  await fc.assert(
    fc.asyncProperty(visits, async made => {
      const template = await addTemplate('inspection', { room: { a: 10 } });
      await api.updateQualityTemplate({ id: template.id, visitEvery: 'month' });
      for (const where of made) await submit({ a: 9 }, { template, ...where });
      const daysOf = (id: string) => made.flatMap(each => (each.classId === id ? each.on : []));

      const due = classIds
        .map(id => ({ classId: id, lastOn: daysOf(id).sort().at(-1) ?? null }))
        .filter(({ lastOn }) => !lastOn?.startsWith('2027-03'))
        .sort((a, b) => Date.parse(a.lastOn ?? '1999') - Date.parse(b.lastOn ?? '1999'));
      expect((await api.getQualityAttention({ kindergartenId })).visitsDue).toMatchObject(due);

      const months = ['2026-11', '2026-12', '2027-01', '2027-02', '2027-03'].filter(month =>
        made.some(({ on }) => on.slice(0, 7) <= month)
      );
      const kept = new Set(made.map(each => each.classId + each.on.slice(0, 7))).size;
      const planned = 2 * months.length;
      expect(await textOf(await api.getQualityReportPdf({ kindergartenId }))).toContain(
        `All ${planned} ${kept} ${planned - kept - due.length} ${due.length} `
      );
      await api.updateQualityTemplate({ id: template.id, visitEvery: null });
    }),
    { numRuns: 8 }
  );
});

test('a class’s page, its slipping and the report’s figures match a plain reading of its visits', async () => {
  const visit = fc.record({ a: fc.nat(10), closeOpen: fc.boolean() });
  const histories = fc.array(visit, { minLength: 3, maxLength: 7 });
  const { api, backend, kindergartenId, addClass, submit, actions } = await setUpQuality();
  let day = '2027-03-01';

  await fc.assert(
    fc.asyncProperty(histories, async visits => {
      const { id: classId } = await addClass(`From ${day}`);
      const days: string[] = [];
      for (const { a, closeOpen } of visits) {
        days.push((day = plusDays(day, 1)));
        backend.setTime(`${day}T08:00:00Z`);
        await submit({ a, b: null, c: null }, { classId });
        const ids = (await actions({ classId, status: 'open' })).map(({ id }) => id);
        if (closeOpen && ids.length > 0) await api.closeActionItems({ ids });
      }
      // The period leaves out the first visit.
      const from = days[1];
      const scores = visits.map(({ a }) => a * 10);
      const [first, latest] = [scores[1], scores.at(-1)];
      const best = Math.max(...scores.slice(-4, -1));
      const standings = visits.flatMap(({ a }, at) => {
        if (at === 0 || a >= 6) return [];
        const closedAt = visits.findIndex((each, later) => later >= at && each.closeOpen);
        const next = visits[closedAt + 1];
        return closedAt < 0 ? 'open' : !next ? 'closed' : next.a < 6 ? 'returned' : 'confirmed';
      });
      const count = (standing: string) => standings.filter(each => each === standing).length;

      const { figures } = await api.getPlaceQuality({ id: classId, from });
      expect(figures.dimensions[0].scores).toEqual(scores.slice(1));
      const { slipping } = await api.getQualityAttention({ kindergartenId });
      expect(slipping.filter(each => each.classId === classId)).toMatchObject(
        best - latest >= 10 ? [{ best, latest }] : []
      );
      const text = await textOf(await api.getQualityReportPdf({ kindergartenId, from }));
      expect(text).toContain(`went from ${first}.0% to ${latest}.0%`);
      expect(text).toContain(
        standings.length === 0
          ? 'Nothing was found'
          : `${count('confirmed')} confirmed fixed ${count('closed')} closed, to be checked ${count('returned')} returned ${count('open')} open`
      );
    }),
    { numRuns: 10 }
  );
});

test('the report follows each finding to its outcome, with or without photos and notes', async () => {
  const { api, backend, teacher, kindergartenId, submit, addClass } = await setUpQuality();
  const { actionItems } = await submit({ a: 2, b: 4, c: 9 }, { on: '2027-02-01' });
  const photoUrls = [(await uploadPhoto(teacher.api)).url];
  await api.updateActionItem({ id: actionItems[0].id, text: 'Lower the shelf' });
  await teacher.api.closeActionItems({
    ids: actionItems.map(({ id }) => id),
    note: 'Mia helped',
    photoUrls,
  });
  await submit({ a: 1, b: 9, c: 9 }, { classId: (await addClass('Maple')).id, on: '2027-01-31' });
  backend.setTime('2027-03-02T08:00:00Z');
  await submit({ a: 9, b: 5, c: 9 });
  const print = (more = {}) =>
    api.getQualityReportPdf({ kindergartenId, from: '2027-02-01', ...more });

  const whole = await print();
  const text = await textOf(whole);
  for (const part of [
    '1 February 2027 to 2 March 2027',
    'Sunflower went from 50.0% to 76.7%',
    'We found 3 things to put right and have closed 2',
    '1 had stayed fixed and 1 had come back',
    'Sunflower 2 50.0 76.7 +26.7',
    'Action: Lower the shelf',
    'Mia helped Confirmed 2 Mar 2027',
    'Mia helped Returned 2 Mar 2027',
  ])
    expect(text).toContain(part);
  expect(text).not.toContain('Maple');
  expect(Buffer.from(whole.bytes).includes('/Subtype /Image')).toBe(true);

  const bare = await print({ withoutPhotosAndNotes: true });
  expect(await textOf(bare)).not.toContain('Mia');
  expect(Buffer.from(bare.bytes).includes('/Subtype /Image')).toBe(false);
  const february = await textOf(await print({ to: '2027-02-28' }));
  expect(february).toContain('We found 2 things');
  expect(february).toContain('Confirmed 2 Mar 2027');
  expect(await textOf(await print({ from: '2028-01-01' }))).toContain('We made no visits');
});

test('an export is named after its checklist, and holds every record however many pages that takes', async () => {
  const { api, kindergartenId, visit, submit } = await setUpQuality();
  await Promise.all(Array.from({ length: 151 }, () => submit(all(9))));

  const input = {
    kindergartenId,
    templateId: visit.id,
    from: '2027-03-01',
    format: 'csv' as const,
  };
  const { name, bytes } = await api.exportQualityDashboard(input);

  expect(name).toBe('Our inspection from 2027-03-01.csv');
  expect(Buffer.from(bytes).toString().trim().split('\n')).toHaveLength(152);
  expect(await api.getQualityExportProgress({ kindergartenId })).toEqual({ records: null });
});
