import type { Choice } from '@/components/ui';
import { ROLE_LABELS } from '@/config/labels';
import { useMembers } from '@/hooks/useMembers';
import type { ActionItem } from '@sprout/core';

/** Who can be asked to fix an item: its class's teachers and the principals. */
export function useAssignees({ classId, assigneeId, assigneeName }: ActionItem): Choice[] {
  const teachers = useMembers({ status: 'active', role: 'teacher', classId });
  const principals = useMembers({ status: 'active', role: 'principal' });

  const choices = new Map<string, Omit<Choice, 'value'>>([['', { label: 'Class teachers' }]]);
  if (assigneeId && assigneeName) choices.set(assigneeId, { label: assigneeName });
  for (const member of [...(teachers.data ?? []), ...(principals.data ?? [])]) {
    choices.set(member.userId, { label: member.displayName, hint: ROLE_LABELS[member.role] });
  }
  return [...choices].map(([value, choice]) => ({ value, ...choice }));
}
