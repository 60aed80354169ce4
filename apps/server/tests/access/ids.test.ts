import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { DAY_MS, operations } from '@sprout/core';

import { allCases } from './cases';
import { twoSchools } from './support';
import { tidy } from '../../src/wiring/tidy';
import { MARKS } from '../support/busy-school';
import { uploadPhoto } from '../support/photos';
import { outcomeOf, statusOf } from '../support/vitest';

const { backend, school, foreign } = await twoSchools();
const { kindergartenId, classId, childId, principal, teacher } = school;
const guarded = allCases.filter(({ allowed }) => Array.isArray(allowed) && allowed.length > 0);
const ID = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** The input once for each id in it, with that one id replaced. */
function* withEachIdReplaced(input, replacement: (index: number) => string) {
  const json = JSON.stringify(input);
  for (const [index, match] of [...json.matchAll(ID)].entries()) {
    const before = json.slice(0, match.index);
    // A term's name is free text, though these tests make it from an id. A rollover's id is the caller's to make.
    if (!/"(term|name|rolloverId)":"$/.test(before))
      yield JSON.parse(before + replacement(index) + json.slice(match.index + match[0].length));
  }
}

describe('an id anywhere in the input', () => {
  test.for(guarded.filter(({ name }) => !operations[name].uploadBytes))(
    '$title',
    async ({ name, input, rightful }) => {
      const { api } = await rightful(school);
      const own = await input(school);
      const theirs = JSON.stringify(await input(foreign)).match(ID)!;
      // A bad assignee is named as a field, the same for a stranger as for nobody.
      const refusalOf = (sent, statuses) =>
        sent.assigneeId && sent.id === own.id ? [400] : statuses;

      for (const sent of withEachIdReplaced(own, index => theirs[index])) {
        const { status } = await outcomeOf(api[name](sent));
        expect(refusalOf(sent, [403]), JSON.stringify(sent)).toContain(status);
      }
      for (const sent of withEachIdReplaced(own, () => randomUUID())) {
        const { status } = await outcomeOf(api[name](sent));
        expect(refusalOf(sent, [403, 404]), JSON.stringify(sent)).toContain(status);
      }
      expect((await outcomeOf(api[name](own))).status).toBe(200);
    }
  );

  test('is held to one kindergarten, also for somebody who runs both', async () => {
    const both = await school.addMember('principal', 'Both');
    await foreign.addMember('principal', '', {}, both);
    const frameworkId = foreign.framework.id;
    const templateId = foreign.selfCheckTemplate.id;
    const theirs = { classId: foreign.classId };
    for (const [name, input] of [
      ['createAssessment', { childId, frameworkId, term: 'T' }],
      ['createQualityRecord', { classId, templateId }],
      ['createAssignment', { templateId, classIds: [classId], firstDueOn: '2030-01-01' }],
      ['createInvite', { kindergartenId, role: 'parent', childId: foreign.childId }],
      ['createNotice', { kindergartenId, ...theirs, title: 'T', body: 'B' }],
      ['createGuardianship', { childId, userId: foreign.parent.id, relation: 'R' }],
      ['updateChild', { id: childId, ...theirs }],
      ['updateChildren', { childIds: [childId, foreign.childId], archived: true }],
      ['updateMembership', { id: teacher.membership.id, classIds: [foreign.classId] }],
    ]) {
      expect(await statusOf(both.api[name]({ repeat: 'none', ...input })), name).toBe(403);
    }
  });

  test('is held to one child in a growth book, and to a photo that the sender may read', async () => {
    const items = [{ kind: 'report', refId: school.classmateReport.id }] as const;
    expect(await statusOf(teacher.api.createGrowthBook({ childId, title: 'T', items }))).toBe(403);
    const note = { childId, text: 'T', observedOn: '2025-01-01' };
    for (const url of [school.photos.loose, school.photos.inspection]) {
      const attaching = school.parent.api.createObservation({ ...note, photoUrls: [url] });
      expect(await statusOf(attaching)).toBe(403);
    }
  });
});

const writes = guarded.filter(({ name }) => operations[name].method !== 'GET');
const creates = writes.filter(({ name }) => {
  const { input, path } = operations[name];
  return 'id' in input.shape && !path.includes(':id');
});
const remove = (place, person, status = 'removed') =>
  place.deputy.api.updateMembership({ id: person.membership.id, status });

for (const place of [school, foreign]) {
  place.deputy = await place.addMember('principal', 'Deputy');
  place.principal.membership = (await place.principal.api.getMe({})).memberships[0];
}

describe('a repeat by key', () => {
  const leavesARecord = ({ name, allowed }) =>
    operations[name].method !== 'DELETE' &&
    name !== 'withdrawQualityRecord' &&
    allowed[0] !== 'parent';

  test.for(writes)('$title', async each => {
    const person = await each.rightful(school);
    const input = await each.input(school);
    const options = { idempotencyKey: randomUUID() };
    const send = () => outcomeOf(person.api[each.name](input, options));
    const first = await send();
    expect(first.status).toBe(200);
    // A reset code is stored only as a hash, so it cannot be shown again.
    if (each.name === 'createResetCode') expect((await send()).status).toBe(409);
    // A preview is not stored, so it is read again, under new ids.
    else if (!each.name.startsWith('import')) expect(await send()).toEqual(first);
    if (!leavesARecord(each)) return;

    await remove(school, person);
    const late = await send();
    await remove(school, person, 'active');
    expect(late).toEqual({ status: 403, body: { code: 'no_access', message: 'No access' } });
  });

  test('is another request when another person sends the key, and holds for 30 days', async () => {
    const note = { childId, text: 'Once', observedOn: '2025-01-01' };
    const send = ({ api }) => api.createObservation(note, { idempotencyKey: 'shared' });
    const first = await send(teacher);
    expect((await send(school.parent)).id).not.toBe(first.id);
    backend.advance(30 * DAY_MS);
    await tidy(backend.services);
    expect(await send(teacher)).toEqual(first);
    backend.advance(-30 * DAY_MS);
  });
});

describe('a repeat by id', () => {
  // These two answer with the link or the thread that exists already, and store no new id.
  const storing = creates.filter(({ name }) => !/Guardianship|Thread/.test(name));

  test.for(storing)('$title', async ({ name, input, rightful }) => {
    const [person, stranger] = [await rightful(school), await rightful(foreign)];
    const id = randomUUID();
    const [own, theirs] = [
      { ...(await input(school)), id },
      { ...(await input(foreign)), id },
    ];
    const first = await person.api[name](own);
    expect(first.id).toBe(id);
    expect(await person.api[name](own)).toEqual(first);
    expect(await outcomeOf(stranger.api[name](theirs))).toEqual({
      status: 409,
      body: { code: 'wrong_state', message: 'That id is taken' },
    });

    await remove(school, person);
    const late = await outcomeOf(person.api[name](own));
    await remove(school, person, 'active');
    expect(late.status).toBe(403);
  });

  test('or key shows nothing of a child who has moved, though it names one who has not', async () => {
    const leaver = await school.make.child();
    const calls = {
      createObservation: { text: MARKS.draft, observedOn: '2025-01-01' },
      createAssessment: { frameworkId: school.framework.id, term: 'T', comment: MARKS.draft },
      createGrowthBook: { title: MARKS.draft },
    };
    const sendAll = (about: string) =>
      Promise.all(
        Object.entries(calls).flatMap(([name, fields], index) => [
          outcomeOf(teacher.api[name]({ ...fields, childId: about, id: ids[index] })),
          outcomeOf(teacher.api[name]({ ...fields, childId: about }, { idempotencyKey: name })),
        ])
      );
    const ids = Object.keys(calls).map(() => randomUUID());
    await sendAll(leaver.id);
    await principal.api.updateChild({ id: leaver.id, classId: school.maple.id });
    expect((await sendAll(childId)).map(each => each.status)).toEqual(Array(6).fill(403));
  });
});

test('an attached upload of one’s own needs present access to its child or kindergarten', async () => {
  const person = await school.addMember('teacher', 'Mover', { classId });
  const [ofChild, ofClass] = [await uploadPhoto(person.api), await uploadPhoto(person.api)];
  await person.api.createObservation({
    childId,
    text: '',
    observedOn: '2025-01-01',
    photoUrls: [ofChild],
  });
  await person.api.createQualityRecord({
    classId,
    templateId: school.selfCheckTemplate.id,
    scores: [{ itemId: 'a', photoUrls: [ofClass] }],
  });
  const statuses = () =>
    Promise.all(
      [ofChild, ofClass].map(
        async url => (await outcomeOf(person.api.getUpload({ id: url.match(ID)![0] }))).status
      )
    );

  await principal.api.updateMembership({ id: person.membership.id, classIds: [school.maple.id] });
  expect(await statuses()).toEqual([403, 200]);
  await remove(school, person);
  await foreign.addMember('teacher', '', {}, person);
  expect(await statuses()).toEqual([403, 403]);
});
