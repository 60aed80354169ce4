import { Card, ListRow } from '@/components/ui';
import type { Draft } from '@/services/sync/queue/draft';

import { RefusedObservation } from './RefusedObservation';
import { ScoredAttention } from './ScoredAttention';
import { useAttentionDraft } from './useAttention';
import { KINDS } from './wording';

interface AttentionCardProps {
  target: Draft['target'];
}

/** One record's conflicts or refusal. Draws nothing once it has neither. */
export const AttentionCard = ({ target }: AttentionCardProps) => {
  const draft = useAttentionDraft(target);
  if (!draft) return null;
  const { refusal } = draft;
  const { name, icon } = KINDS[target.kind];

  return (
    <Card role="group" aria-label={target.label} className="pt-1">
      <ListRow icon={icon} title={target.label} subtitle={name} />
      {draft.kind === 'scored' && <ScoredAttention draft={draft} />}
      {draft.kind === 'observation' && refusal && (
        <RefusedObservation draft={draft} refusal={refusal} />
      )}
    </Card>
  );
};
