import { useAreas } from '@/components/quality/usePlaces';
import { NO_OWNER } from '@/components/quality/wording';
import type { Choice } from '@/components/ui';
import { ROLE_LABELS } from '@/config/labels';
import { useMembers } from '@/hooks/useMembers';
import { type ActionItem, extentOf, type Membership } from '@sprout/core';

type Owned = Pick<ActionItem, 'assigneeId' | 'assigneeName'>;

/** Who can be asked to fix things in all of some places, after the choice of nobody in particular. */
export function useAssignees(placeIds: readonly string[], present?: Owned): Choice[] {
  const teachers = useMembers({ status: 'active', role: 'teacher' }).data ?? [];
  const principals = useMembers({ status: 'active', role: 'principal' }).data ?? [];
  const areas = useAreas().data ?? [];
  const worksIn = ({ role, userId, classIds }: Membership, id: string): boolean =>
    extentOf('actionItem.close', role) === 'kindergarten' ||
    classIds.includes(id) ||
    areas.some(area => area.id === id && area.memberIds.includes(userId));

  const choices = new Map<string, Omit<Choice, 'value'>>([['', { label: NO_OWNER }]]);
  if (present?.assigneeId) choices.set(present.assigneeId, { label: present.assigneeName ?? '' });
  for (const member of [...teachers, ...principals]) {
    if (placeIds.every(id => worksIn(member, id)))
      choices.set(member.userId, { label: member.displayName, hint: ROLE_LABELS[member.role] });
  }
  return [...choices].map(([value, choice]) => ({ value, ...choice }));
}
