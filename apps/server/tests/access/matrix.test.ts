import { expect, test } from 'vitest';

import { download, operationNames, operations } from '@sprout/core';

import { allCases, CASES } from './cases';
import { textOf, twoSchools } from './support';
import { MARKS } from '../support/busy-school';
import { outcomeOf } from '../support/vitest';

const { server, school, foreign } = await twoSchools();
const { classId, childId, principal, teacher, parent, otherFamily } = school;

async function removed(role, place) {
  const person = await school.addMember(role, 'Gone', place);
  await principal.api.updateMembership({ id: person.membership.id, status: 'removed' });
  return person;
}

/** Somebody who holds all three roles, and names the one that gives the least. */
async function narrowed() {
  const person = await school.addMember('principal', 'Three Roles');
  await school.addMember('teacher', '', { classId }, person);
  await school.addMember('parent', '', { classId }, person);
  return { api: server.connect({ token: person.token, role: 'parent' }) };
}

const callers = {
  nobody: { api: server.connect() },
  madeUpToken: { api: server.connect({ token: 'made-up' }) },
  noKindergarten: await school.signUp(),
  foreignPrincipal: foreign.principal,
  removedPrincipal: await removed('principal', {}),
  removedTeacher: await removed('teacher', { classId }),
  removedParent: await removed('parent', { childId }),
  roleNotHeld: { api: server.connect({ token: teacher.token, role: 'principal' }) },
  narrowedToParent: await narrowed(),
  otherTeacher: school.otherTeacher,
  otherFamily,
  unlinked: school.unlinked,
  parent,
  teacher,
  principal,
};
const SAME_RIGHTS = { narrowedToParent: 'unlinked' };

const traces = person => [person.id, person.user.displayName, person.phoneOrEmail];
const amara = [childId, 'Amara', school.report.id, MARKS.thread, ...traces(parent)];
const bruno = [school.classmate.id, 'Bruno', school.classmateReport.id, ...traces(otherFamily)];
const staffOnly = [
  ...[MARKS.draft, MARKS.quality, MARKS.draftInspection, school.draft.id, school.invite.code],
  ...['recipientCount', 'spread', teacher.phoneOrEmail, principal.phoneOrEmail],
];
/** What must be in no answer that each of them gets, whatever they ask. */
const HIDDEN = {
  parent: [...bruno, ...staffOnly, ...traces(school.unlinked)],
  otherFamily: [...amara, ...staffOnly, ...traces(school.unlinked)],
  unlinked: [...amara, ...bruno, ...staffOnly],
  otherTeacher: [...amara, ...bruno, classId, 'Sunflower', MARKS.draft, MARKS.draftInspection],
  teacher: [MARKS.draftInspection, school.maple.id, school.invite.code, principal.phoneOrEmail],
};
const NEVER = ['passwordHash', 'tokenHash', '$argon2', foreign.kindergartenId, foreign.childId];

test('every operation has a stated expectation, and only these need no token', () => {
  expect(new Set(allCases.map(each => each.name))).toEqual(new Set(operationNames));
  const open = operationNames.filter(name => CASES[name][0][0] === 'anyone');
  expect(open.toSorted()).toEqual(['getServerInfo', 'login', 'redeemResetCode', 'register']);
  expect(operationNames.filter(name => operations[name].public).sort()).toEqual(open.sort());
});

test.for(allCases.filter(each => typeof each.allowed === 'string'))(
  '$title is for $allowed',
  async ({ name, allowed, input }) => {
    const statusAs = async ({ api }) => (await outcomeOf(api[name](await input(school)))).status;
    const withoutToken = allowed === 'anyone' ? 200 : 401;
    expect(await statusAs(callers.nobody)).toBe(withoutToken);
    expect(await statusAs(callers.madeUpToken)).toBe(withoutToken);
    expect(await statusAs(await school.signUp())).toBe(200);
  }
);

test.for(allCases.filter(each => typeof each.allowed !== 'string'))(
  '$title',
  async ({ name, allowed, input }) => {
    const { output } = operations[name];
    let sent = await input(school);
    for (const [who, { api }] of Object.entries(callers)) {
      const rights = SAME_RIGHTS[who] ?? who;
      const { status, body } = await outcomeOf(api[name](sent));
      if (!allowed.includes(rights)) {
        const [refused, code, message] = ['nobody', 'madeUpToken'].includes(who)
          ? [401, 'unauthenticated', 'Sign in again']
          : [403, 'no_access', 'No access'];
        expect({ status, body }, who).toEqual({ status: refused, body: { code, message } });
        continue;
      }
      expect({ status, body }, who).toMatchObject({ status: 200 });
      // Parsing drops what the contract does not name, such as a column that came along.
      if (output !== download) expect(output.parse(body), who).toEqual(body);
      const text = await textOf(body);
      const leaked = [...(HIDDEN[rights] ?? []), ...NEVER].filter(each => text.includes(each));
      expect(leaked, who).toEqual([]);
      sent = await input(school);
    }
  }
);

test('counts cover only what the caller may see', async () => {
  const { kindergartenId, otherTeacher } = school;
  expect((await teacher.api.getHome({ kindergartenId })).quality.overdueCount).toBeGreaterThan(0);
  for (const { api } of [otherTeacher, otherFamily, callers.narrowedToParent]) {
    expect(await api.getHome({ kindergartenId })).toMatchObject({
      classCount: 1,
      unreadMessages: 0,
      quality: { records: [], overdueCount: 0, actionItems: { open: 0, late: 0, nextDueOn: null } },
    });
  }
  const { overall } = await otherTeacher.api.getAssessmentSummary(school.report);
  expect(overall).toMatchObject({ submitted: 0, domainScores: [], spread: [] });
});
