import { can } from './caller';
import { needs, type ReadRules } from './read-rule';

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
