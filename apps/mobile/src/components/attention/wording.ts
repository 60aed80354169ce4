import type { IconName } from '@/components/ui';
import type { Conflict, Draft, Refusal } from '@/services/sync/queue/draft';

export const KINDS: Record<Draft['target']['kind'], { name: string; icon: IconName }> = {
  assessment: { name: 'Assessment', icon: 'star-outline' },
  quality: { name: 'Quality check', icon: 'shield-checkmark-outline' },
  observation: { name: 'Observation', icon: 'create-outline' },
};

export const refusalText = ({ code, message }: Refusal): string =>
  code === 'no_access'
    ? 'Not sent: No access. The child may have changed class, or your classes may have changed. Ask your principal.'
    : `Not sent: ${message}`;

export function valueText(field: Conflict['field'], value: Conflict['sent']): string {
  if (field !== 'score') return value ? String(value) : `No ${field}`;
  if (value === 'notApplicable') return 'Not applicable';
  return value === null ? 'No score' : `Score ${value}`;
}
