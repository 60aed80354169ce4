import type { IconName } from '@/components/ui';
import type { Conflict, Draft } from '@/services/sync/queue/draft';

export const KINDS: Record<Draft['target']['kind'], { name: string; icon: IconName }> = {
  assessment: { name: 'Assessment', icon: 'star-outline' },
  quality: { name: 'Quality check', icon: 'shield-checkmark-outline' },
  observation: { name: 'Observation', icon: 'create-outline' },
};

export function valueText(field: Conflict['field'], value: Conflict['sent']): string {
  if (field !== 'score') return value ? String(value) : `No ${field}`;
  if (value === 'notApplicable') return 'Not applicable';
  return value === null ? 'No score' : `Score ${value}`;
}
