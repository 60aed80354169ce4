import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button, ButtonRow, Card, InlineMessage, ListRow, Text } from '@/components/ui';
import { discardUnsent, retryDraft } from '@/services/sync/drafts';
import type { Draft } from '@/services/sync/queue/draft';
import { confirm } from '@/store/overlays';
import { longDay } from '@/utils/dates';

import { ScoredAttention } from './ScoredAttention';
import { useAttentionDraft } from './useAttention';
import { KINDS, refusalText } from './wording';

interface AttentionCardProps {
  target: Draft['target'];
}

/** One record's conflicts or refusal. Draws nothing once it has neither. */
export const AttentionCard = ({ target }: AttentionCardProps) => {
  const draft = useAttentionDraft(target);
  if (!draft) return null;
  const { refusal } = draft;
  const { name, icon } = KINDS[target.kind];

  const discard = async () => {
    const confirmed = await confirm({
      title: 'Discard what was not sent?',
      message: `Your unsent changes to “${target.label}” will be deleted from this device. What the server already has stays.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (confirmed) await discardUnsent(target);
  };

  return (
    <Card role="group" aria-label={target.label} className="pt-1">
      <ListRow icon={icon} title={target.label} subtitle={name} />
      <InlineMessage text={refusal && refusalText(refusal)} />
      {draft.kind === 'scored' ? (
        <ScoredAttention draft={draft} />
      ) : (
        <>
          <Text variant="caption">{longDay(draft.content.observedOn)}</Text>
          <Text selectable>{draft.content.text}</Text>
          <PhotoStrip photos={draft.content.photoUrls} />
        </>
      )}
      {refusal?.code === 'incomplete' && (
        <>
          <Text>Open the form, score what is missing and submit it again.</Text>
          <Button compact variant="secondary" title="Got it" onPress={() => retryDraft(target)} />
        </>
      )}
      {refusal && refusal.code !== 'incomplete' && (
        <ButtonRow>
          <Button compact variant="danger" title="Discard" onPress={discard} />
          <Button
            compact
            variant="secondary"
            title={refusal.photo ? 'Send without that photo' : 'Try again'}
            onPress={() => retryDraft(target)}
          />
        </ButtonRow>
      )}
    </Card>
  );
};
