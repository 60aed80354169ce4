import { expect, test } from 'vitest';

import { scoresOf, setUpQuality } from './support';
import { statusOf } from '../support/vitest';

test('everybody whose scores a visit holds is named, a zero too, and words merge like scores', async () => {
  const { api, principal, addMember, draft } = await setUpQuality();
  const [ana, reader] = [await addMember('principal', 'Ana'), await addMember('principal', 'Bo')];
  const { id } = await draft({ a: 9, b: 9 });
  await ana.api.updateQualityRecord({ id, scores: scoresOf({ c: 0 }), strengths: 'Calm' });

  const saved = await reader.api.updateQualityRecord({
    id,
    strengths: 'Kind',
    strengthsWas: null,
    nextStep: 'Wash in groups',
    nextStepWas: null,
  });

  expect(saved.conflicts).toMatchObject([{ field: 'strengths', stored: 'Calm', sent: 'Kind' }]);
  expect((await api.submitQualityRecord({ id })).record).toMatchObject({
    scorerNames: [(await principal.api.getMe({})).user.displayName, 'Ana'],
    strengths: 'Calm',
    nextStep: 'Wash in groups',
  });
});

test('a visit waits on each teacher’s Home until she acknowledges it, and again once it is corrected', async () => {
  const school = await setUpQuality();
  const { backend, api, teacher, kindergartenId, classId, selfCheck, submit, rescore } = school;
  const colleague = await school.addMember('teacher', 'Colleague', { classId });
  const marks = { a: 9, b: 9, c: 9 };
  const check = (await submit(marks, { template: selfCheck })).record;
  const { id } = (await submit(marks)).record;
  const waitsFor = async person =>
    (await person.api.getHome({ kindergartenId })).quality.visitsToRead.map(each => each.id);
  expect([await waitsFor(teacher), await waitsFor(school.principal)]).toEqual([[id], []]);

  await teacher.api.acknowledgeQualityRecord({ id, reply: 'Thank you' });
  await teacher.api.acknowledgeQualityRecord({ id });

  expect((await api.getQualityRecord({ id })).acknowledgements).toEqual([
    {
      userId: teacher.id,
      name: 'Tess Teacher',
      at: '2027-03-01T08:00:00.000Z',
      reply: 'Thank you',
    },
  ]);
  expect([await waitsFor(teacher), await waitsFor(colleague)]).toEqual([[], [id]]);
  expect(await statusOf(teacher.api.acknowledgeQualityRecord(check))).toBe(409);

  backend.advance(1000);
  await rescore(id, { a: 1 });
  expect(await waitsFor(teacher)).toEqual([id]);
});
