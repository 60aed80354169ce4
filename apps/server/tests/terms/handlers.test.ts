import { expect, it } from 'vitest';

import { findTerm } from '../../src/terms/store';
import { createSchool } from '../support';
import { refusal, setUp, statusOf } from '../support/vitest';

async function withTerms(options) {
  const school = await setUp(options);
  const { principal, kindergartenId, backend } = school;
  return {
    ...school,
    api: principal.api,
    add: (name, startsOn = '2027-09-01', endsOn) =>
      principal.api.createTerm({ kindergartenId, name, startsOn, endsOn }),
    list: async () => (await school.parent.api.listTerms({ kindergartenId })).items,
    idOf: async name =>
      (await findTerm(backend.services.database.reader, kindergartenId, name))?.id,
  };
}

it.each([
  ['2027-01-31T15:59:00Z', '2026–27 Term 1', '2026-08-01', '2027-01-31'],
  ['2027-01-31T16:00:00Z', '2026–27 Term 2', '2027-02-01', '2027-07-31'],
  ['2027-07-31T16:00:00Z', '2027–28 Term 1', '2027-08-01', '2028-01-31'],
])(
  'starts a kindergarten made in Shanghai at %s in %s',
  async (startAt, name, startsOn, endsOn) => {
    const { list } = await withTerms({ startAt, timeZone: 'Asia/Shanghai' });
    expect(await list()).toMatchObject([{ name, startsOn, endsOn }]);
  }
);

it('orders terms by their start, and then by when they were added', async () => {
  const { add, list } = await withTerms();
  await add('Z');
  await add('A');
  await add('M', '2026-09-01');
  expect((await list()).map(term => term.name)).toEqual(['M', '2026–27 Term 2', 'Z', 'A']);
});

it('lets only one term have a name, however it is typed and however many ask at once', async () => {
  const { api, add } = await withTerms();
  const outcomes = await Promise.allSettled(
    ['Fall 27', 'FALL27', ' fall  27'].map(name => add(name))
  );
  expect(outcomes.map(outcome => outcome.reason?.status ?? 200).sort()).toEqual([200, 409, 409]);
  const { id } = await add('Winter');
  expect((await refusal(api.updateTerm({ id, name: 'fall 27' }))).details.fields).toEqual({
    name: 'Another term has this name',
  });
});

it('takes hyphens and dashes in a name alike', async () => {
  const { api, add, list, idOf } = await withTerms();
  const [{ id }] = await list();
  expect([await idOf('2026-27 term 2'), await idOf('2026 — 27 Term 2')]).toEqual([id, id]);
  expect(await statusOf(add('2026-27 Term 2'))).toBe(409);
  expect((await api.updateTerm({ id, name: '2026-27 Term 2' })).name).toBe('2026-27 Term 2');
});

it('keeps apart two stored terms whose names differ only in a dash', async () => {
  const { api, add, list, idOf, backend } = await withTerms();
  const [first] = await list();
  const { id } = await add('Twin');
  await backend.services.database.write(async db => {
    await db.updateTable('terms').set({ name: '2026-27 Term 2' }).where('id', '=', id).execute();
    await db
      .updateTable('termNames')
      .set({ nameKey: '2026-27term2' })
      .where('termId', '=', id)
      .execute();
  });
  await api.updateTerm({ id, name: '2026-27 Term 2', endsOn: '2027-12-20' });
  expect([await idOf('2026–27 Term 2'), await idOf('2026-27 Term 2')]).toEqual([first.id, id]);
});

it('holds a day by which assessments are due, which is not before the term', async () => {
  const { api, add } = await withTerms();
  const { id } = await add('Fall');
  expect(await statusOf(api.updateTerm({ id, assessmentsDueOn: '2027-08-31' }))).toBe(400);
  await api.updateTerm({ id, assessmentsDueOn: '2027-12-10' });
  expect((await api.updateTerm({ id, name: 'Autumn' })).assessmentsDueOn).toBe('2027-12-10');
  expect((await api.updateTerm({ id, assessmentsDueOn: null })).assessmentsDueOn).toBeNull();
});

it('finds a term by a former name until another term takes it', async () => {
  const { api, add, idOf } = await withTerms();
  const { id } = await add('Fall');
  await api.updateTerm({ id, name: 'Autumn' });
  await api.updateTerm({ id, name: 'AUTUMN' });
  expect([await idOf('fall'), await idOf('autumn')]).toEqual([id, id]);
  const other = await add('Fall');
  expect([await idOf('fall'), await idOf('autumn')]).toEqual([other.id, id]);
});

it('keeps a term from ending before it starts, and lets its end be cleared', async () => {
  const { api, add } = await withTerms();
  expect(await statusOf(add('Fall', '2027-09-01', '2027-08-31'))).toBe(400);
  const term = await add('Fall', '2027-09-01', '2027-09-01');
  expect(await statusOf(api.updateTerm({ id: term.id, startsOn: '2027-09-02' }))).toBe(400);
  expect(await api.updateTerm({ id: term.id, endsOn: null })).toEqual({ ...term, endsOn: null });
});

it('keeps a term that has an assessment, under its new name', async () => {
  const { api, add, childId, kindergartenId } = await withTerms();
  const { id } = await add('Fall');
  const [framework] = (await api.listFrameworks({ kindergartenId })).items;
  const draft = await api.createAssessment({ childId, frameworkId: framework.id, term: 'Fall' });
  await api.updateTerm({ id, name: 'Autumn' });
  expect(await api.getTermUse({ id })).toEqual({ inUse: true });
  expect(await statusOf(api.deleteTerm({ id }))).toBe(409);
  expect((await api.getAssessment({ id: draft.id })).term).toBe('Autumn');
});

it('lets the principal delete an unused term, with its names', async () => {
  const { api, teacher, add, idOf } = await withTerms();
  const { id } = await add('Fall');
  expect(await statusOf(teacher.api.deleteTerm({ id }))).toBe(403);
  await api.deleteTerm({ id });
  expect(await statusOf(api.getTerm({ id }))).toBe(404);
  expect(await idOf('Fall')).toBeUndefined();
});

it('tells a principal, and nobody else, their own terms along with their account', async () => {
  const { api, add, list, backend, teacher, parent } = await withTerms();
  await add('Long ago', '2001-09-01');
  await createSchool(backend);
  expect((await api.getMe({})).terms).toEqual(await list());
  for (const other of [teacher, parent]) expect((await other.api.getMe({})).terms).toEqual([]);
});
