import { View } from 'react-native';

import { Button, InlineMessage, Text } from '@/components/ui';
import { retryDraft, settleConflict } from '@/services/sync/drafts';
import { overlongText } from '@/services/sync/queue/changes';
import type { ScoredDraft } from '@/services/sync/queue/draft';
import { LIMITS } from '@sprout/core';

import { ConflictChoice } from './ConflictChoice';
import { RefusalButtons } from './RefusalButtons';
import { RefusedChanges } from './RefusedChanges';
import { StoppedSubmit } from './StoppedSubmit';
import { useRecordWords } from './useRecordWords';
import { refusalText } from './wording';

interface ScoredAttentionProps {
  draft: ScoredDraft;
}

/** Why a scored draft waits, and what its user can do about it. */
export const ScoredAttention = ({ draft }: ScoredAttentionProps) => {
  const { target, conflicts, pending, finished, refusal, seen } = draft;
  const { nameOf, textOf } = useRecordWords(target);
  const overlong = overlongText(pending);

  if (refusal?.code === 'unseen' && seen)
    return <StoppedSubmit target={target} seen={seen} reason={refusal.message} />;
  if (refusal?.code === 'incomplete') {
    return (
      <>
        <InlineMessage text={refusalText(refusal, target)} />
        <Text>Open the form, score what is missing and submit it again.</Text>
        <Button compact variant="secondary" title="Got it" onPress={() => retryDraft(target)} />
      </>
    );
  }
  if (refusal) return <RefusedChanges draft={draft} refusal={refusal} />;
  if (overlong && conflicts.length === 0) {
    const limit = LIMITS.note.toLocaleString('en');
    return (
      <>
        <InlineMessage
          text={`Nothing is sent until this text is at most ${limit} characters. Shorten it in the form.`}
        />
        <Text>{nameOf(overlong)}</Text>
        <RefusalButtons target={target} retry={null} />
      </>
    );
  }

  const heldBack = finished ? 'Submit waits' : 'Your later changes wait';
  return (
    <>
      <InlineMessage
        tone="mid"
        text={`Somebody else changed this in the meantime. ${heldBack} until you choose.`}
      />
      {conflicts.map(conflict => (
        <View key={`${conflict.field} ${conflict.id}`} className="gap-2">
          <Text>{nameOf(conflict)}</Text>
          <ConflictChoice
            conflict={conflict}
            about={nameOf(conflict)}
            textOf={textOf}
            onKeep={side => settleConflict(target, conflict, side)}
          />
        </View>
      ))}
    </>
  );
};
