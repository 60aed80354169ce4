import { View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { InlineMessage, Text } from '@/components/ui';
import { settleConflict } from '@/services/sync/drafts';
import type { ScoredDraft } from '@/services/sync/queue/draft';
import { dotted } from '@/utils/wording';

import { ConflictChoice } from './ConflictChoice';
import { useLineTexts } from './useLineTexts';
import { valueText } from './wording';

interface ScoredAttentionProps {
  draft: ScoredDraft;
}

/** The values to choose between, or what was entered before a refusal. */
export const ScoredAttention = ({ draft }: ScoredAttentionProps) => {
  const { target, conflicts, pending, finished, refusal } = draft;
  const textOf = useLineTexts(target);

  if (!refusal) {
    const heldBack = finished ? 'Submit waits' : 'Your later changes wait';
    return (
      <>
        <InlineMessage
          tone="mid"
          text={`Somebody else changed this in the meantime. ${heldBack} until you choose.`}
        />
        {conflicts.map(conflict => (
          <ConflictChoice
            key={`${conflict.field} ${conflict.id}`}
            conflict={conflict}
            line={textOf(conflict.id)}
            onKeep={side => settleConflict(target, conflict, side)}
          />
        ))}
      </>
    );
  }

  return (
    <>
      {pending.edits.map(({ id, to }) => (
        <View key={id} className="gap-0.5">
          <Text variant="caption">{textOf(id)}</Text>
          <Text selectable>
            {dotted(
              to.mark !== undefined && valueText('score', to.mark),
              to.note !== undefined && valueText('note', to.note)
            ) || 'Photos changed'}
          </Text>
          <PhotoStrip photos={to.photoUrls ?? []} />
        </View>
      ))}
      {pending.comment && (
        <View className="gap-0.5">
          <Text variant="caption">{textOf(null)}</Text>
          <Text selectable>{valueText('comment', pending.comment.to)}</Text>
        </View>
      )}
    </>
  );
};
