import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import type { AgeBand, Api, TermCounts } from '@sprout/core';

import { all, scoresOf, setUpAssessments } from './support';
import { statusOf } from '../support/vitest';

const fraction = ({ submitted, childCount }: Pick<TermCounts, 'submitted' | 'childCount'>) =>
  `${submitted} of ${childCount}`;

/** One class's count in one term, by every way that there is to ask for it. */
async function countsOf(api: Api, kindergartenId: string, classId: string, term: string) {
  const [progress] = (await api.getTermProgress({ kindergartenId, term, classId })).classes;
  const frameworkId = progress!.frameworkId!;
  const view = await api.getClassSheet({ id: classId, frameworkId, term });
  const stages = view.rows.filter(row => row.owed!.counted).map(row => row.owed!.stage);
  const own = await api.getAssessmentSummary({ frameworkId, term, classId });
  const { classes } = await api.getAssessmentSummary({ frameworkId, term });
  const file = await api.exportAssessmentSummary({ frameworkId, term, classId, format: 'csv' });
  const statuses = parse(Buffer.from(file.bytes), { from: 2, bom: true }).map(row => row[3]!);
  const { assessments } = await api.getHome({ kindergartenId });
  const tasks = assessments.filter(task => task.classId === classId && task.term === term);
  expect(tasks.length).toBeLessThan(2);
  expect(view.classFrameworkId).toBe(frameworkId);

  const ways = [
    progress!,
    own.overall,
    classes.find(each => each.classId === classId)!,
    ...tasks,
    {
      submitted: stages.filter(stage => stage === 'submitted').length,
      childCount: stages.filter(stage => stage !== 'excused').length,
    },
    {
      submitted: statuses.filter(status => status.startsWith('Submitted')).length,
      childCount: statuses.filter(status => status !== 'Excused').length,
    },
  ];
  return { counts: [...new Set(ways.map(fraction))].join(' or '), frameworkId };
}

async function setUpCounts() {
  const school = await setUpAssessments();
  const { principal, kindergartenId, classId } = school;
  return {
    ...school,
    ben: await school.addChild(classId, 'Ben'),
    counts: (term = 'Spring', id = classId) => countsOf(principal.api, kindergartenId, id, term),
    home: () => principal.api.getHome({ kindergartenId }),
  };
}

test('another age band’s framework stands in, an extra is owed by nobody, and the excused owe none', async () => {
  const { teacher, parent, childId, classId, frameworkId, ben, counts, home, ...school } =
    await setUpCounts();
  const cy = await school.addChild(classId, 'Cy');
  const swimming = await school.addFramework('Swimming', null);
  await school.assess(all(3), { childId: cy.id, frameworkId: swimming });
  await school.assess(all(3), {
    childId: ben.id,
    frameworkId: await school.addFramework('Younger', 'small'),
  });
  expect(await counts()).toEqual({ counts: '1 of 3', frameworkId });

  await teacher.api.excuseChild({ id: cy.id, term: 'Spring', reason: 'Joined last week' });
  expect((await home()).assessments).toMatchObject([{ childCount: 2, excused: 1, frameworkId }]);
  expect(
    await statusOf(teacher.api.excuseChild({ id: ben.id, term: 'Spring', reason: 'No' }))
  ).toBe(409);
  await teacher.api.endExcusal({ id: cy.id, term: 'Spring' });
  expect((await counts()).counts).toBe('1 of 3');

  await school.assess(all(3));
  await school.assess(all(5), { frameworkId: swimming });
  const { terms } = await parent.api.getChildTrend({ id: childId });
  expect(terms.map(each => [each.frameworkName, each.extra])).toEqual([
    ['Six things', undefined],
    ['Swimming', true],
  ]);
});

test('the principal’s total holds the finished classes too', async () => {
  const { principal, ben, addClass, addChild, assess, home } = await setUpCounts();
  const cy = await addChild((await addClass('Maple')).id, 'Cy');
  await assess(all(3), { childId: cy.id }, principal.api);
  await assess(all(3), { childId: ben.id });
  const { assessments, assessmentTotals } = await home();
  expect([assessments, assessmentTotals].map(each => each.map(fraction))).toEqual([
    ['1 of 2'],
    ['2 of 3'],
  ]);
});

test('a framework with no age band counts once the principal makes it the class’s', async () => {
  const { principal, ben, addFramework, assess, counts } = await setUpCounts();
  const frameworkId = await addFramework('Our own', null);
  await assess(all(3), { frameworkId });
  await principal.api.updateFramework({ id: frameworkId, ageBand: 'middle' });
  expect(await counts()).toEqual({ counts: '1 of 2', frameworkId });
  await assess(all(3), { frameworkId, childId: ben.id });
  expect((await counts()).counts).toBe('2 of 2');
});

test('a leaver’s reopened report of an earlier term stays in its count, and on Home', async () => {
  const { principal, teacher, kindergartenId, childId, assess, counts } = await setUpCounts();
  await principal.api.createTerm({ kindergartenId, name: 'Before', startsOn: '2026-02-01' });
  const { assessmentId: id } = await assess(all(3), { term: 'Before' });
  await principal.api.updateChild({ id: childId, archived: true });
  await principal.api.reopenAssessment({ id, note: 'Check the scores' });

  expect((await counts('Before')).counts).toBe('0 of 1');
  expect((await teacher.api.getHome({ kindergartenId })).returned).toMatchObject([
    { childId, term: 'Before', returnNote: 'Check the scores' },
  ]);
});

test('Home lists a term from four weeks before its due day', async () => {
  const { principal, home } = await setUpCounts();
  const { termId: id } = (await home()).assessments[0]!;
  await principal.api.updateTerm({ id, assessmentsDueOn: '2027-03-30' });
  expect((await home()).assessments).toEqual([]);
  await principal.api.updateTerm({ id, assessmentsDueOn: '2027-03-29' });
  expect((await home()).assessmentTotals).toMatchObject([{ dueOn: '2027-03-29' }]);
});

const BANDS: AgeBand[] = ['small', 'middle', 'large'];
const KINDS = ['submit', 'submit', 'submit', 'draft', 'excuse', 'reopen', 'move', 'leave'] as const;
const event = fc.record({
  kind: fc.constantFrom(...KINDS, 'moveUp', 'archive'),
  child: fc.nat(4),
  choice: fc.nat(5),
});

test('over random years every count agrees, nobody counts twice, and an ended term never changes', async () => {
  const years = fc.array(fc.array(event, { minLength: 8, maxLength: 14 }), {
    minLength: 2,
    maxLength: 2,
  });
  const play = fc.asyncProperty(years, async year => {
    const school = await setUpAssessments({ startAt: '2027-01-20T08:00:00Z' });
    const { kindergartenId, addFramework, addChild, addClass, backend } = school;
    const { api } = school.principal;
    const classIds = [school.classId, (await addClass('Acorn', 'small')).id];
    const children = [{ id: school.childId, classId: school.classId, left: false }];
    for (const at of [0, 1, 0, 1])
      children.push({ ...(await addChild(classIds[at]!, 'Child')), left: false });
    const frameworks = new Map<AgeBand | null, string>();
    for (const band of [...BANDS, null]) frameworks.set(band, await addFramework('F', band));
    const bands = new Map<string, AgeBand>([
      [classIds[0]!, 'middle'],
      [classIds[1]!, 'small'],
    ]);
    const countsIn = (term: string) =>
      Promise.all(classIds.map(id => countsOf(api, kindergartenId, id, term)));
    let past: unknown;

    for (const [turn, term] of ['Autumn', 'Spring'].entries()) {
      /** The model: by child, the state of each of this term's assessments that can be the owed one. */
      const made = children.map(() => new Map<string, { id: string; state: string }>());
      const excused = new Set<number>();
      const has = (at: number, state: string) =>
        [...made[at]!.values()].some(each => each.state === state);

      for (const { kind, child: at, choice } of year[turn]!) {
        const child = children[at]!;
        const band = choice < 4 ? bands.get(child.classId)! : choice === 4 ? 'small' : null;
        const frameworkId = frameworks.get(band)!;
        const [first] = made[at]!.values();
        if (kind === 'moveUp') {
          const ageBand = BANDS[(BANDS.indexOf(bands.get(child.classId)!) + 1) % 3]!;
          bands.set(child.classId, ageBand);
          await api.updateClass({ id: child.classId, ageBand });
        } else if (kind === 'archive') {
          await api.updateFramework({ id: frameworkId, archived: true });
          frameworks.set(band, await addFramework('Its successor', band));
        } else if (kind === 'reopen') {
          if (first?.state !== 'submitted' || made[at]!.size > 1) continue;
          await api.reopenAssessment({ id: first.id });
          first.state = 'reopened';
        } else if (child.left || has(at, 'reopened')) {
          continue;
        } else if (kind === 'move') {
          child.classId = classIds[choice % 2]!;
          await api.updateChild({ id: child.id, classId: child.classId });
        } else if (kind === 'leave') {
          child.left = true;
          await api.updateChild({ id: child.id, archived: true });
        } else if (kind === 'excuse') {
          if (has(at, 'submitted')) continue;
          excused.add(at);
          await api.excuseChild({ id: child.id, term, reason: 'Away' });
        } else {
          const input = { childId: child.id, frameworkId, term, scores: scoresOf(all(3)) };
          const { items } = await api.listAssessments({ childId: child.id, term });
          if (items.some(each => each.frameworkId === frameworkId && each.reportId)) continue;
          const { id } = await api.createAssessment(input);
          if (kind === 'submit') await api.submitAssessment({ id });
          if (band) made[at]!.set(id, { id, state: kind === 'submit' ? 'submitted' : 'draft' });
        }
      }

      const places = children.map((_, at) => at);
      const submitted = places.filter(at => has(at, 'submitted'));
      const owed = places.filter(
        at =>
          has(at, 'submitted') || (!excused.has(at) && (has(at, 'reopened') || !children[at]!.left))
      );
      const counts = (await countsIn(term)).map(each => each.counts);
      for (const count of counts) expect(count).toMatch(/^\d of \d$/);
      const sum = (place: number) => counts.reduce((total, count) => total + +count.at(place)!, 0);
      expect([sum(0), sum(-1)]).toEqual([submitted.length, owed.length]);
      const { assessmentTotals } = await api.getHome({ kindergartenId });
      for (const totals of assessmentTotals.filter(each => each.term === term))
        expect(fraction(totals)).toBe(`${submitted.length} of ${owed.length}`);

      backend.setTime('2027-02-10T08:00:00Z');
      // A class with no assessment in a term has no framework of that term to keep.
      const begunIn = await backend.services.database.reader
        .selectFrom('assessments')
        .innerJoin('terms', 'terms.id', 'termId')
        .select('classId')
        .where(eb => eb('terms.name', '=', 'Autumn').and('fit', '!=', 'extra'))
        .execute();
      const ended = (await countsIn('Autumn')).map((each, at) =>
        begunIn.some(({ classId }) => classId === classIds[at]) ? each : each.counts
      );
      expect(JSON.stringify(ended)).not.toContain(' or ');
      expect(ended).toEqual((past ??= ended));
    }
  });
  await fc.assert(play, { numRuns: 12 });
});

test('an ended term keeps the children who were never assessed, wherever they go after it', async () => {
  const school = await setUpAssessments();
  const {
    backend,
    kindergartenId,
    classId,
    childId,
    teacher,
    place,
    addChild,
    addClass,
    addMember,
    assess,
  } = school;
  const { api } = school.principal;
  const [oak, acorn] = [await addClass('Oak'), await addClass('Acorn')];
  const [begun, leaver, early] = [
    await addChild(classId, 'Bea'),
    await addChild(classId, 'Lee'),
    await addChild(classId, 'Eli'),
  ];
  const younger = await addChild(acorn.id, 'Yara');
  await addChild(classId, 'Nat');
  await assess(all(3));
  await api.submitAssessment(
    await api.createAssessment({ ...place, childId: younger.id, scores: scoresOf(all(3)) })
  );
  await teacher.api.createAssessment({ ...place, childId: begun.id });
  await api.updateChild({ id: early.id, archived: true });
  const counts = async () => (await countsOf(api, kindergartenId, classId, 'Spring')).counts;
  expect(await counts()).toBe('1 of 4');
  const next = await addMember('teacher', 'Next', { classId: oak.id });

  backend.setTime('2027-05-01T08:00:00Z');
  await api.updateTerm({
    id: (await api.listTerms({ kindergartenId })).items.at(-1).id,
    endsOn: '2027-04-30',
  });
  await api.updateChild({ id: leaver.id, archived: true });
  const moves = [
    { classId, toClassId: oak.id },
    { classId: acorn.id, toClassId: classId },
  ];
  await api.rollOver({
    id: kindergartenId,
    rolloverId: randomUUID(),
    moves,
    term: { name: 'Summer', startsOn: '2027-05-01' },
  });
  await addChild(classId, 'Newcomer');
  expect(await counts()).toBe('1 of 4');

  const round = { id: classId, term: 'Spring' };
  const { text } = await extractText(new Uint8Array((await api.getClassReportsPdf(round)).bytes), {
    mergePages: true,
  });
  expect([
    text.includes((await api.getChild({ id: childId })).name),
    text.includes('Yara'),
  ]).toEqual([true, false]);
  await expect(teacher.api.getClassReportsPdf(round)).rejects.toThrow('now in another class');
  const { assessments } = await next.api.getHome({ kindergartenId });
  expect(assessments.filter(each => each.term === 'Spring')).toMatchObject([
    { classId: oak.id, drafts: 1 },
  ]);
});
