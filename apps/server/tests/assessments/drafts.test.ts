import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@sprout/core';

import { DOMAINS, scoresOf, setUpAssessments } from './support';
import { createSchool } from '../support';
import { refusal, statusOf } from '../support/vitest';

describe('merging', () => {
  test('two teachers’ drafts become one, and the merged id works on every route', async () => {
    const { teacher, principal, place, addColleague } = await setUpAssessments();
    const { api } = await addColleague();
    const first = await teacher.api.createAssessment({ ...place, scores: scoresOf([4, 5]) });
    const id = randomUUID();
    const scores = scoresOf([3, 3, 4], ['tells', 'listens', 'asks']);

    const merged = await api.createAssessment({ ...place, id, term: ' sp RING', scores });
    expect(merged).toMatchObject({ id: first.id, term: 'Spring', assessorId: teacher.id });
    expect(merged.scores).toEqual(scoresOf([4, 5, 3, 3, 4]));

    await api.updateAssessment({ id, scores: scoresOf([2], ['shares']) });
    expect((await api.getAssessment({ id })).scores).toHaveLength(6);
    const report = await api.submitAssessment({ id });
    expect(report.assessmentId).toBe(first.id);
    const { assessorName } = await api.getReportContent({ id: report.id });
    expect(assessorName).toBe('Tess Teacher, Omar Colleague');
    expect((await principal.api.reopenAssessment({ id })).id).toBe(first.id);
    await principal.api.deleteAssessment({ id });
    expect(await statusOf(api.getAssessment({ id: first.id }))).toBe(404);
  });

  test('what a colleague changed since stays and is listed, and the rest merges', async () => {
    const { teacher, place, addColleague } = await setUpAssessments();
    const { id } = await teacher.api.createAssessment({
      ...place,
      scores: scoresOf([4, 5]),
      comment: 'Hers',
    });
    const { api } = await addColleague();
    const edits = {
      scores: scoresOf([2, 5, 3]).map(score => ({ ...score, was: null })),
      comment: 'His',
      commentWas: null,
    };
    const saved = await api.updateAssessment({ id, ...edits }, { idempotencyKey: 'k' });
    expect(saved).toMatchObject({ scores: scoresOf([4, 5, 3]), comment: 'Hers' });
    expect(saved.conflicts).toEqual([
      { field: 'score', reason: 'changed', indicatorId: 'runs', stored: 4, sent: 2 },
      { field: 'comment', reason: 'changed', stored: 'Hers', sent: 'His' },
    ]);

    await api.updateAssessment({ id, scores: scoresOf([1]) });
    const repeat = await api.updateAssessment({ id, ...edits }, { idempotencyKey: 'k' });
    expect(repeat).toMatchObject({ scores: scoresOf([1, 5, 3]), conflicts: saved.conflicts });
  });

  test('null clears a score and keeps its note', async () => {
    const { teacher, place } = await setUpAssessments();
    const scores = [
      { indicatorId: 'runs', value: 3, note: 'Outdoors' },
      ...scoresOf([4], ['asks']),
    ];
    const { id } = await teacher.api.createAssessment({ ...place, scores });
    const cleared = scores.map(({ indicatorId }) => ({ indicatorId, value: null }));
    expect((await teacher.api.updateAssessment({ id, scores: cleared })).scores).toEqual([
      { indicatorId: 'runs', value: null, note: 'Outdoors' },
    ]);
  });

  test('a draft stays on its version, and a later version’s indicator is a conflict', async () => {
    const { teacher, principal, place, frameworkId } = await setUpAssessments();
    const added = { id: 'arts', name: 'Arts', indicators: [{ id: 'sings', text: 'Sings' }] };
    await principal.api.updateFramework({ id: frameworkId, domains: [DOMAINS[0]!, added] });

    const offline = { ...place, frameworkVersion: 1, scores: scoresOf([1, 2, 3, 4, 5, 5]) };
    expect((await teacher.api.createAssessment(offline)).frameworkVersion).toBe(1);
    const later = await teacher.api.createAssessment({
      ...place,
      scores: scoresOf([4], ['sings']),
    });
    expect(later.conflicts).toEqual([
      { field: 'score', reason: 'unknown', indicatorId: 'sings', stored: null, sent: 4 },
    ]);
    const { domainScores } = await teacher.api.submitAssessment({ id: later.id });
    expect(domainScores.map(score => score.avg)).toEqual([1.5, 4, 5]);
  });
});

describe('a repeated id', () => {
  test('comes before merging and before the 409, merged or not', async () => {
    const { teacher, place } = await setUpAssessments();
    const [own, merged] = [randomUUID(), randomUUID()];
    await teacher.api.createAssessment({ ...place, id: own, scores: scoresOf([1, 1]) });
    await teacher.api.createAssessment({
      ...place,
      id: merged,
      scores: scoresOf([4, 4, 4, 4, 4, 4]),
    });
    const repeats = () =>
      Promise.all(
        [own, merged].map(id =>
          teacher.api.createAssessment({ ...place, id, scores: scoresOf([2]) })
        )
      );

    const stored = { id: own, scores: scoresOf([4, 4, 4, 4, 4, 4]) };
    expect(await repeats()).toMatchObject([stored, stored]);
    await teacher.api.submitAssessment({ id: own });
    expect(await repeats()).toMatchObject([stored, { ...stored, status: 'submitted' }]);
  });

  test('that is somebody else’s reveals nothing and stores nothing', async () => {
    const { backend, teacher, place } = await setUpAssessments();
    const ids = [randomUUID(), randomUUID()];
    for (const id of ids) await teacher.api.createAssessment({ ...place, id, comment: 'Private' });
    const { principal, childId, kindergartenId } = await createSchool(backend);
    const [framework] = (await principal.api.listFrameworks({ kindergartenId })).items;

    for (const id of ids) {
      const error = await refusal(
        principal.api.createAssessment({ id, childId, frameworkId: framework!.id, term: 'Spring' })
      );
      expect(error).toMatchObject({ status: 409, message: 'That id is taken', details: undefined });
      expect(await statusOf(principal.api.getAssessment({ id }))).toBe(403);
    }
    expect((await principal.api.listAssessments({ childId })).items).toEqual([]);
  });
});

describe('refusals', () => {
  test.each([0, 6, 2.5, '4'])('%j is not a score', async value => {
    const { teacher, place } = await setUpAssessments();
    const error = await refusal(
      teacher.api.createAssessment({ ...place, scores: scoresOf([value as number]) })
    );
    expect(error.details?.fields).toHaveProperty(['scores.0.value']);
  });

  test('an unknown indicator or version names its field, and adds no term', async () => {
    const { teacher, place, kindergartenId } = await setUpAssessments();
    const fieldsOf = async (call: Promise<unknown>) =>
      Object.keys((await refusal(call)).details!.fields!);
    const scores = scoresOf([3, 3], ['runs', 'flies']);
    const summer = { ...place, term: 'Summer' };
    expect(await fieldsOf(teacher.api.createAssessment({ ...summer, scores }))).toEqual([
      'scores.1.indicatorId',
    ]);
    expect(
      await fieldsOf(teacher.api.createAssessment({ ...summer, frameworkVersion: 2 }))
    ).toEqual(['frameworkVersion']);
    expect((await teacher.api.listTerms({ kindergartenId })).items).toHaveLength(2);

    const { id } = await teacher.api.createAssessment(summer);
    expect(await fieldsOf(teacher.api.updateAssessment({ id, scores }))).toEqual([
      'scores.1.indicatorId',
    ]);
    expect((await teacher.api.listTerms({ kindergartenId })).items.at(-1)).toMatchObject({
      name: 'Summer',
      startsOn: '2027-03-01',
    });
  });

  test.each(['child', 'class', 'framework'])(
    'an archived %s takes no new draft, and a started one can be finished',
    async what => {
      const { teacher, principal, place, classId, assess } = await setUpAssessments();
      await teacher.api.createAssessment(place);
      if (what === 'child') await principal.api.updateChild({ id: place.childId, archived: true });
      else if (what === 'class') await principal.api.updateClass({ id: classId, archived: true });
      else await principal.api.updateFramework({ id: place.frameworkId, archived: true });

      expect(await statusOf(teacher.api.createAssessment({ ...place, term: 'Autumn' }))).toBe(409);
      expect((await assess([3, 3, 3, 3, 3, 3])).term).toBe('Spring');
    }
  );

  test('a parent and another class’s teacher neither read nor change a draft', async () => {
    const { teacher, parent, place, childId, classId, addClass, addMember } =
      await setUpAssessments();
    const { id } = await teacher.api.createAssessment(place);
    const other = await addMember('teacher', 'Other', { classId: (await addClass('Maple')).id });
    for (const { api } of [parent, other]) {
      const calls = [
        api.createAssessment(place),
        api.getAssessment({ id }),
        api.updateAssessment({ id, comment: 'x' }),
        api.submitAssessment({ id }),
        api.deleteAssessment({ id }),
        api.getClassSheet({ ...place, id: classId }),
      ];
      expect(await Promise.all(calls.map(statusOf))).toEqual(calls.map(() => 403));
    }
    expect((await parent.api.listAssessments({ childId })).items).toEqual([]);
    expect((await parent.api.listAssessments({ classId })).items).toEqual([]);
  });
});

describe('discarding', () => {
  test('a teacher discards their own draft for 24 hours, a principal any at any time', async () => {
    const { backend, teacher, principal, place, addColleague } = await setUpAssessments();
    await teacher.api.deleteAssessment(await teacher.api.createAssessment(place));

    const { id } = await teacher.api.createAssessment(place);
    expect(await statusOf((await addColleague()).api.deleteAssessment({ id }))).toBe(403);
    backend.advance(24 * HOUR_MS + 1);
    expect(await statusOf(teacher.api.deleteAssessment({ id }))).toBe(409);
    await principal.api.deleteAssessment({ id });

    const audits = await backend.services.database.reader
      .selectFrom('audits')
      .select(['userId', 'action'])
      .where('subjectId', '=', id)
      .execute();
    expect(audits).toEqual([{ userId: principal.id, action: 'assessment.discard' }]);
  });

  test('not while it holds a colleague’s score, even one that agrees', async () => {
    const { teacher, place, addColleague } = await setUpAssessments();
    const { id } = await teacher.api.createAssessment({ ...place, scores: scoresOf([4]) });
    await (await addColleague()).api.updateAssessment({ id, scores: scoresOf([4]) });
    expect(await statusOf(teacher.api.deleteAssessment({ id }))).toBe(403);

    await teacher.api.updateAssessment({ id, scores: scoresOf([2]) });
    await teacher.api.deleteAssessment({ id });
    expect(await statusOf(teacher.api.getAssessment({ id }))).toBe(404);
  });
});
