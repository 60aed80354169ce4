import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Card, InlineMessage, ListRow, Text } from '@/components/ui';
import type { Draft } from '@/services/sync/queue/draft';
import { longDay } from '@/utils/dates';

import { RefusalButtons } from './RefusalButtons';
import { ScoredAttention } from './ScoredAttention';
import { useAttentionDraft } from './useAttention';
import { KINDS, refusalText, retryTitle } from './wording';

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
        <>
          <InlineMessage text={refusalText(refusal, target)} />
          <Text variant="caption">{longDay(draft.content.observedOn)}</Text>
          <Text selectable>{draft.content.text}</Text>
          <PhotoStrip photos={draft.content.photoUrls} />
          <RefusalButtons
            target={target}
            retry={draft.finished ? retryTitle(refusal, target) : null}
          />
        </>
      )}
    </Card>
  );
};
