import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createSchool } from '../support';
import { setUp, statusOf } from '../support/vitest';

async function withYear() {
  const school = await setUp();
  const { kindergartenId, classId: middle, addClass, addChild } = school;
  const { api } = school.principal;
  const [{ id: small }, { id: large }] = [
    await addClass('Bud', 'small'),
    await addClass('Oak', 'large'),
  ];
  const [bud, oak] = [await addChild(small, 'Bea'), await addChild(large, 'Oli')];
  const moves = [
    { classId: small, toClassId: middle },
    { classId: middle, toClassId: large },
    { classId: large, toClassId: null },
  ];
  const plan = { id: kindergartenId, rolloverId: randomUUID(), moves };
  const present = async () => (await api.listChildren({ kindergartenId })).items;
  const places = async () =>
    Object.fromEntries((await present()).map(child => [child.name, child.classId]));
  return { ...school, api, small, middle, large, bud, oak, plan, present, places };
}

it('moves each child one step, once, with the families following', async () => {
  const { api, plan, places, middle, large, parent, kindergartenId } = await withYear();
  const before = await places();
  const counts = { moved: 2, left: 1, stayed: 0 };
  expect(await api.rollOver({ ...plan, preview: true })).toEqual(counts);
  expect([await places(), await api.getLastRollover(plan)]).toEqual([before, { doneOn: null }]);

  const key = { idempotencyKey: randomUUID() };
  expect(await Promise.all([api.rollOver(plan, key), api.rollOver(plan)])).toEqual([
    counts,
    counts,
  ]);
  expect(await api.rollOver(plan, key)).toEqual(counts);
  expect(await places()).toEqual({ Bea: middle, 'Amara O.': large });
  expect((await parent.api.listClasses({ kindergartenId })).items.map(each => each.id)).toEqual([
    large,
  ]);
  expect((await api.getLastRollover(plan)).doneOn).toMatch(/^2027-/);
});

it('moves 28 of 30 when one stays back and one has left', async () => {
  const { api, kindergartenId, addClass } = await withYear();
  const [from, to] = [await addClass('From'), await addClass('To')];
  const children = Array.from({ length: 30 }, (_, n) => ({
    classId: from.id,
    name: `C${n}`,
    birthDate: '2022-03-01',
    sex: 'male',
  }));
  const [stays, gone] = (await api.createChildren({ kindergartenId, children })).children;
  await api.updateChild({ id: gone.id, archived: true });

  const plan = {
    id: kindergartenId,
    rolloverId: randomUUID(),
    moves: [{ classId: from.id, toClassId: to.id }],
    stay: [stays.id],
  };
  // The three children of the other classes stay too.
  expect(await api.rollOver(plan)).toEqual({ moved: 28, left: 0, stayed: 4 });
  expect(await api.rollOver(plan)).toEqual({ moved: 28, left: 0, stayed: 4 });
  expect([(await api.getClass(from)).childCount, (await api.getClass(to)).childCount]).toEqual([
    1, 28,
  ]);
  expect(await api.getChild(gone)).toMatchObject({ classId: from.id, archived: true });
});

it('swaps classes, renames them and adds the term, or does none of it', async () => {
  const { api, plan, places, small, middle, oak, kindergartenId } = await withYear();
  const before = await places();
  const whole = {
    ...plan,
    moves: [
      { classId: small, toClassId: middle },
      { classId: middle, toClassId: small },
    ],
    leave: [oak.id],
    classes: [{ id: small, name: 'Elm', ageBand: 'large' }],
  };
  const [taken] = (await api.listTerms({ kindergartenId })).items;
  expect(
    await statusOf(api.rollOver({ ...whole, term: { name: taken.name, startsOn: '2027-08-01' } }))
  ).toBe(409);
  expect([await places(), (await api.getClass({ id: small })).name]).toEqual([before, 'Bud']);

  await api.rollOver({ ...whole, term: { name: 'Next', startsOn: '2027-08-01' } });
  expect(await places()).toEqual({ Bea: middle, 'Amara O.': small });
  expect(await api.getClass({ id: small })).toMatchObject({ name: 'Elm', ageBand: 'large' });
  expect((await api.listTerms({ kindergartenId })).items.at(-1).name).toBe('Next');
});

it('stops a second principal whose preview is from before the first one’s move', async () => {
  const { api, plan, present, places } = await withYear();
  const seen = await present();
  await api.rollOver({ ...plan, seen });
  const after = await places();
  expect(await statusOf(api.rollOver({ ...plan, rolloverId: randomUUID(), seen }))).toBe(409);
  expect(await places()).toEqual(after);
});

it('refuses a plan that cannot be carried out', async () => {
  const { api, plan, small, large, bud, backend } = await withYear();
  const other = await createSchool(backend);
  const statusWith = change => statusOf(api.rollOver({ ...plan, ...change }));
  expect(await statusWith({ moves: [...plan.moves, { classId: small, toClassId: null }] })).toBe(
    400
  );
  expect(await statusWith({ stay: [bud.id], leave: [bud.id] })).toBe(400);
  expect(await statusWith({ moves: [{ classId: small, toClassId: other.classId }] })).toBe(403);
  expect(await statusWith({ leave: [other.childId] })).toBe(403);
  await api.updateClass({ id: large, archived: true });
  expect(await statusWith({})).toBe(409);
});

it('leaves past reports, summaries and visits as they were', async () => {
  const { api, plan, kindergartenId, childId, middle } = await withYear();
  const [{ name: term }] = (await api.listTerms({ kindergartenId })).items;
  const { id: frameworkId, domains } = (await api.listFrameworks({ kindergartenId })).items[1];
  const scores = domains.flatMap(domain =>
    domain.indicators.map(({ id }) => ({ indicatorId: id, value: 4 }))
  );
  const report = await api.submitAssessment(
    await api.createAssessment({ childId, frameworkId, term, scores })
  );
  const [template] = (await api.listQualityTemplates({ kindergartenId })).items;
  const marks = template.dimensions.flatMap(each =>
    each.items.map(({ id }) => ({ itemId: id, value: 4 }))
  );
  const visit = await api.createQualityRecord({
    templateId: template.id,
    classId: middle,
    scores: marks,
  });
  await api.submitQualityRecord({ id: visit.id });
  const history = async () => ({
    report: { ...(await api.getReportContent({ id: report.id })), child: undefined },
    summary: await api.getAssessmentSummary({ frameworkId, term, classId: middle }),
    visit: await api.getQualityRecord({ id: visit.id }),
  });

  await api.updateTerm({ id: report.termId, startsOn: '2026-09-01', endsOn: '2026-12-20' });
  const before = await history();
  await api.rollOver({
    ...plan,
    classes: [{ id: middle, ageBand: 'large' }],
    term: { name: 'Next', startsOn: '2027-08-01' },
  });
  expect(await history()).toEqual(before);
});

it('counts a late report for last year in the class that the child was in then', async () => {
  const { backend, api, plan, kindergartenId, childId, middle, large } = await withYear();
  const [last] = (await api.listTerms({ kindergartenId })).items;
  await api.updateTerm({ id: last.id, endsOn: '2027-03-05' });
  backend.setTime('2027-03-10T08:00:00Z');
  await api.rollOver({ ...plan, term: { name: 'Next year', startsOn: '2027-03-08' } });
  const framework = (await api.listFrameworks({ kindergartenId })).items.find(
    each => each.ageBand === 'middle'
  );
  const scores = framework.domains.flatMap(domain =>
    domain.indicators.map(({ id }) => ({ indicatorId: id, value: 4 }))
  );
  const classOfReport = async term => {
    const { id } = await api.createAssessment({ childId, frameworkId: framework.id, term, scores });
    await api.submitAssessment({ id });
    return (await api.getAssessment({ id })).classId;
  };
  expect([await classOfReport(last.id), await classOfReport('Next year')]).toEqual([middle, large]);
});
