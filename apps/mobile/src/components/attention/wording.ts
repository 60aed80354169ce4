import type { IconName } from '@/components/ui';
import type { Draft, Refusal, Value } from '@/services/sync/queue/draft';
import type { Difference } from '@/services/sync/queue/view';
import { longDay } from '@/utils/dates';
import { countOf } from '@/utils/wording';

export const KINDS: Record<Draft['target']['kind'], { name: string; icon: IconName }> = {
  assessment: { name: 'Assessment', icon: 'star-outline' },
  quality: { name: 'Quality check', icon: 'shield-checkmark-outline' },
  observation: { name: 'Observation', icon: 'create-outline' },
};

export const FIELD_NAMES: Record<Difference['field'], string> = {
  score: 'Score',
  note: 'Note',
  photos: 'Photos',
  comment: 'Comment',
  strengthIds: 'Strengths',
  nextStepIds: 'Next steps',
  momentIds: 'Moments',
  strengths: 'Strengths',
  nextStep: 'Next step',
  completedOn: 'Day of the visit',
};

const GONE: Partial<Record<Draft['target']['kind'], string>> = {
  quality: 'The principal has excused this check, or it was discarded or withdrawn.',
};

export function refusalText({ code, message, photo }: Refusal, { kind }: Draft['target']): string {
  if (code === 'no_access')
    return 'Not sent: No access. The child may have changed class, or your classes may have changed. Ask your principal.';
  return `Not sent: ${(code === 'not_found' && !photo && GONE[kind]) || message}`;
}

export function valueText(field: Difference['field'], value: Value): string {
  if (field === 'score') {
    if (value === 'notApplicable') return 'Not applicable';
    return value === null ? 'No score' : `Score ${value}`;
  }
  if (value === null && (field === 'strengthIds' || field === 'nextStepIds')) return 'As suggested';
  if (!value || (Array.isArray(value) && value.length === 0))
    return `No ${FIELD_NAMES[field].toLowerCase()}`;
  if (Array.isArray(value))
    return countOf(value.length, field === 'photos' ? 'photo' : 'observation');
  return field === 'completedOn' ? longDay(String(value)) : String(value);
}

export const WHO_REOPENS = 'Only a principal can reopen it.';

export function retryTitle({ code, photo }: Refusal, { kind }: Draft['target']): string {
  if (photo) return 'Send without that photo';
  return code === 'not_found' && kind !== 'observation' ? 'Start it anew' : 'Try again';
}
