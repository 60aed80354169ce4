import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { BusySchool } from './busy-school';
import { PASSWORD, type Connector } from './people';
import { outcomeOf } from './vitest';

const atOnce = <T>(count: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => outcomeOf(call(index))));

function tally(outcomes: { status: number }[]) {
  const counts = {};
  for (const { status } of outcomes) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const distinct = outcomes => new Set(outcomes.map(each => JSON.stringify(each))).size;

/** Each takes a school whose `server` may hand successive calls to different processes. */
export const RACES: Record<string, (school: BusySchool & { server: Connector }) => Promise<void>> =
  {
    async 'one invite redeemed by 20 people admits one'(school) {
      const people = await Promise.all(Array.from({ length: 20 }, school.signUp));
      const invite = await school.make.invite();
      expect(tally(await atOnce(20, at => people[at].api.redeemInvite(invite)))).toEqual({
        200: 1,
        410: 19,
      });
      const joined = await Promise.all(people.map(({ api }) => api.getMe({})));
      expect(joined.flatMap(me => me.memberships)).toHaveLength(1);
    },

    async 'one phone number registered 10 times makes one account'({ server }) {
      const account = {
        displayName: 'A',
        phoneOrEmail: `${randomUUID()}@example.org`,
        password: PASSWORD,
      };
      expect(tally(await atOnce(10, () => server.connect().register(account)))).toEqual({
        200: 1,
        409: 9,
      });
    },

    async 'of two principals who remove each other, one stays'({ signUp }) {
      const pair = [await signUp(), await signUp()];
      for (let round = 0; round < 8; round++) {
        const { id: kindergartenId } = await pair[0].api.createKindergarten({ name: 'Ours' });
        await pair[1].api.redeemInvite(
          await pair[0].api.createInvite({ kindergartenId, role: 'principal' })
        );
        const { items } = await pair[0].api.listMemberships({ kindergartenId });
        const other = at => items.find(member => member.userId !== pair[at].id)!.id;

        const removals = await atOnce(2, at =>
          pair[at].api.updateMembership({ id: other(at), status: 'removed' })
        );

        expect(tally(removals)).toEqual({ 200: 1, 403: 1 });
        expect(tally(await atOnce(2, at => pair[at].api.getHome({ kindergartenId })))).toEqual({
          200: 1,
          403: 1,
        });
      }
    },

    async 'one write sent 20 times, by key or by id, is stored once'({ teacher, make }) {
      const { id: childId } = await make.child();
      const note = { childId, text: 'Once', observedOn: '2025-01-01' };
      const [id, idempotencyKey] = [randomUUID(), randomUUID()];
      const byKey = await atOnce(20, () => teacher.api.createObservation(note, { idempotencyKey }));
      const byId = await atOnce(20, () => teacher.api.createObservation({ ...note, id }));
      expect([distinct(byKey), distinct(byId)]).toEqual([1, 1]);
      expect((await teacher.api.listObservations({ childId })).items).toHaveLength(2);
    },

    async 'wrong passwords and wrong codes sent at once stop at ten'({ server, signUp }) {
      const { api, phoneOrEmail } = await signUp();
      expect(
        tally(await atOnce(16, () => server.connect().login({ phoneOrEmail, password: 'wrong' })))
      ).toEqual({ 401: 10, 429: 6 });
      expect(tally(await atOnce(16, () => api.redeemInvite({ code: '000000' })))).toEqual({
        410: 10,
        429: 6,
      });
    },

    async 'a child deleted amid reads and writes leaves nothing, and no request fails'(school) {
      const { principal, teacher, make, parent } = school;
      for (let round = 0; round < 4; round++) {
        const { id: childId } = await make.child();
        const link = await principal.api.createGuardianship({
          childId,
          userId: parent.id,
          relation: 'Father',
        });
        const thread = await teacher.api.createThread({ childId, participantId: parent.id });
        const draft = await make.draft('Spring', '', childId);
        const calls = [
          () =>
            teacher.api.createObservation({
              childId,
              text: 'Late',
              observedOn: '2025-01-01',
              photoUrls: [school.photos.resource],
            }),
          () => teacher.api.submitAssessment(draft),
          () => teacher.api.createMessage({ threadId: thread.id, text: 'Late' }),
          () => principal.api.deleteChild({ id: childId }),
          () => teacher.api.createGrowthBook({ childId, title: 'Late' }),
          () => teacher.api.updateChild({ id: childId, name: 'Late' }),
          () => parent.api.getThread(thread),
          () => parent.api.getGuardianship(link),
        ];

        const outcomes = await atOnce(16, at => calls[(at + round) % calls.length]());

        expect(outcomes.filter(({ status }) => ![200, 403, 404, 409].includes(status))).toEqual([]);
        expect((await outcomeOf(teacher.api.getAssessment(draft))).status).toBe(404);
      }
    },
  };

/** The features' own tests run these within one process. */
export const SCORING_RACES: typeof RACES = {
  async 'a draft sent and submitted 20 times makes one report'({ teacher, make }) {
    const { id: childId } = await make.child();
    const drafts = await atOnce(20, () => make.draft('A new term', '', childId));
    const reports = await atOnce(20, at => teacher.api.submitAssessment(drafts[at].body));
    expect([tally(reports), distinct(drafts), distinct(reports)]).toEqual([{ 200: 20 }, 1, 1]);
    expect((await teacher.api.listReports({ childId })).items).toHaveLength(1);
  },

  async 'an inspection submitted 20 times raises one action item'({ principal, make }) {
    const { id } = await make.draftInspection();
    const answers = await atOnce(20, () => principal.api.submitQualityRecord({ id }));
    expect([tally(answers), distinct(answers)]).toEqual([{ 200: 20 }, 1]);
    expect((await principal.api.getQualityResult({ id })).actionItems).toHaveLength(1);
  },

  async 'submits against edits and reopens leave results that match their scores'(school) {
    const { api } = school.principal;
    const { kindergartenId, selfCheckTemplate } = school;
    const [{ id }, record] = [await school.make.draft(), await school.make.selfCheck()];
    for (let round = 0; round < 8; round++) {
      const calls = [
        () => api.submitAssessment({ id }),
        value => api.updateAssessment({ id, scores: [{ indicatorId: 'a', value }] }),
        () => api.reopenAssessment({ id }),
        () => api.submitQualityRecord({ id: record.id }),
        value => api.updateQualityRecord({ id: record.id, scores: [{ itemId: 'a', value }] }),
        () => api.reopenQualityRecord(record),
      ];
      const outcomes = await atOnce(18, at => calls[(at + round) % 6](1 + ((at + round) % 5)));
      expect(outcomes.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);

      const report = await api.submitAssessment({ id });
      expect(report.domainScores[0].avg).toBe((await api.getAssessment({ id })).scores[0].value);
      const { scores, percent } = (await api.submitQualityRecord({ id: record.id })).record;
      expect(percent).toBe(scores[0].value! * 10);
      const dashboards = await atOnce(2, () =>
        api.getQualityDashboard({ kindergartenId, templateId: selfCheckTemplate.id })
      );
      for (const { body } of dashboards)
        expect(body.cells).toMatchObject([{ percent, records: 1 }]);
    }
  },

  async 'a removal, a move and a sign-out hold in the very next requests'(school) {
    const { classId, principal } = school;
    const [person, child] = [
      await school.addMember('teacher', 'T', { classId }),
      await school.make.child(),
    ];
    const reads = async (id: string) => tally(await atOnce(4, () => person.api.getChild({ id })));
    expect(await reads(child.id)).toEqual({ 200: 4 });
    await principal.api.updateChild({ id: child.id, classId: school.maple.id });
    expect([await reads(child.id), await reads(school.childId)]).toEqual([{ 403: 4 }, { 200: 4 }]);
    await principal.api.updateMembership({ id: person.membership.id, status: 'removed' });
    expect(await reads(school.childId)).toEqual({ 403: 4 });
    await person.api.logout({});
    expect(await reads(school.childId)).toEqual({ 401: 4 });
  },
};
