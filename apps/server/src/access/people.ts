import { sql, type RawBuilder } from 'kysely';

import { can, within, type Reach } from './caller';
import { needs, type ReadRules } from './read-rule';

/** A list's filter on `memberships`, given the reach of `member.seeParents`. */
export const membersWithin = (reach: Reach): RawBuilder<boolean> =>
  reach.everything
    ? sql`1 = 1`
    : sql`memberships.role = 'parent' and memberships.status = 'active'
        and memberships.id in (select "membershipId" from "memberClasses" where ${within(reach, 'classId')})`;

export const peopleRules: ReadRules<
  | 'kindergartens'
  | 'memberships'
  | 'invites'
  | 'classes'
  | 'children'
  | 'guardianships'
  | 'forms'
  | 'terms'
> = {
  kindergartens: ['kindergarten', needs('kindergarten.read')],
  memberships: [
    'membership',
    (caller, { userId, role, status, classIds, scope }) =>
      can(caller, 'member.manage', scope) ||
      (userId === caller.userId && can(caller, 'kindergarten.read', scope)) ||
      (role === 'parent' &&
        status === 'active' &&
        (classIds?.split(',') ?? []).some(classId =>
          can(caller, 'member.seeParents', { ...scope, classId })
        )),
  ],
  invites: ['invite', needs('member.manage')],
  classes: ['class', needs('class.read')],
  children: ['child', needs('child.read')],
  guardianships: ['guardianship', needs('child.read')],
  forms: [
    'framework or template',
    (caller, { kind, scope }) =>
      can(caller, kind === 'framework' ? 'kindergarten.read' : 'template.read', scope),
  ],
  terms: ['term', needs('kindergarten.read')],
};
