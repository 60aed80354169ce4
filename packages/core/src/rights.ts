import type { Role } from './contract/fields';

/** How far a role's right reaches: the whole kindergarten, its own classes, those and its areas, or its own children. */
export type Extent = 'kindergarten' | 'class' | 'place' | 'child';
type Rule = Partial<Record<Role, Extent>>;

const PRINCIPAL: Rule = { principal: 'kindergarten' };
const ALL_STAFF: Rule = { ...PRINCIPAL, teacher: 'kindergarten' };
const EVERYONE: Rule = { ...ALL_STAFF, parent: 'kindergarten' };
const CLASS_STAFF: Rule = { ...PRINCIPAL, teacher: 'class' };
const PLACE_STAFF: Rule = { ...PRINCIPAL, teacher: 'place' };
const STAFF_AND_FAMILY: Rule = { ...CLASS_STAFF, parent: 'child' };

/** Who may do what. A role that a rule does not name may not. */
export const ACTIONS = {
  'kindergarten.read': EVERYONE,
  'kindergarten.manage': PRINCIPAL,
  'member.manage': PRINCIPAL,
  'member.seeParents': CLASS_STAFF,

  'class.read': { ...CLASS_STAFF, parent: 'class' },
  'class.manage': PRINCIPAL,
  'child.read': STAFF_AND_FAMILY,
  'child.write': CLASS_STAFF,
  'child.delete': PRINCIPAL,
  'guardian.link': CLASS_STAFF,

  'term.manage': PRINCIPAL,
  'template.read': ALL_STAFF,
  'form.manage': PRINCIPAL,

  'assessment.write': CLASS_STAFF,
  'assessment.summarise': CLASS_STAFF,
  'assessment.reopen': PRINCIPAL,
  'report.release': PRINCIPAL,
  'report.markRead': { parent: 'child' },
  'draft.discardAny': PRINCIPAL,

  'quality.read': PLACE_STAFF,
  'inspection.write': PRINCIPAL,
  'selfcheck.write': PLACE_STAFF,
  'quality.acknowledge': { teacher: 'place' },
  'actionItem.close': PLACE_STAFF,
  /** Assigning, reopening, the dashboard, and editing action items. */
  'quality.manage': PRINCIPAL,

  'observation.writeSchool': CLASS_STAFF,
  'observation.writeHome': { parent: 'child' },
  'book.write': CLASS_STAFF,

  /** Taking down anybody's observation, message or notice, at any time. */
  'content.takeDown': PRINCIPAL,
  'thread.joinAsTeacher': { teacher: 'class' },
  'thread.joinAsGuardian': { parent: 'child' },
  'thread.oversee': PRINCIPAL,
  'notice.post': CLASS_STAFF,
  'notice.seeAllReaders': PRINCIPAL,
  'resource.write': ALL_STAFF,
  'resource.editAny': PRINCIPAL,
} as const satisfies Record<string, Rule>;

export type Action = keyof typeof ACTIONS;

export const extentOf = (action: Action, role: Role): Extent | undefined =>
  (ACTIONS[action] as Rule)[role];
