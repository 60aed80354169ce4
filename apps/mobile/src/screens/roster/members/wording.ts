import type { Role } from '@sprout/core';

const ITEMS_RETURN = 'Their open action items return to each class’s teachers.';

/** What else a removal ends, beside the member's access. */
export const REMOVAL_EFFECTS: Record<Role, string> = {
  teacher: `${ITEMS_RETURN} Every unused invite code for their classes is revoked, printed slips included.`,
  parent:
    'Their links to children end, and every unused invite code for those children is revoked.',
  principal: `${ITEMS_RETURN} Every unused invite code is revoked, printed slips included, since they could read them all.`,
};

export const RESTORE_EFFECTS: Record<Role, string> = {
  teacher: 'they see their classes and children again. Action items do not return to them.',
  parent: 'they see no child until the child is linked again, under the child’s Guardians.',
  principal: 'they see and manage everything again.',
};

export const LEAVING_EFFECTS: Partial<Record<Role, string>> = {
  teacher:
    'They no longer see its children, and their open action items there return to its teachers.',
};
