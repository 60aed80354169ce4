import { useState } from 'react';

import { AttentionCard } from '@/components/attention/AttentionCard';
import { Button, InlineMessage, Sheet } from '@/components/ui';
import { draftKey, type DraftTarget, type ScoredDraft } from '@/services/sync/queue/draft';

import { useDraftsSummary } from './useDraftState';

interface AttentionNoticeProps {
  targets: readonly DraftTarget[];
}

const REASONS = {
  stopped: 'Not submitted: it changed after you last saw it.',
  refused: 'Some of your changes could not be sent.',
  conflict: 'A colleague entered something different.',
  overlong: 'A text is too long to be sent.',
};

function reasonOf({ refusal, conflicts }: ScoredDraft): keyof typeof REASONS {
  if (refusal) return refusal.code === 'unseen' ? 'stopped' : 'refused';
  return conflicts.length > 0 ? 'conflict' : 'overlong';
}

/** A clash with a colleague, or a refusal, is settled without leaving the form. */
export const AttentionNotice = ({ targets }: AttentionNoticeProps) => {
  const [open, setOpen] = useState(false);
  const held = useDraftsSummary(targets, views =>
    views.flatMap(({ status, draft }) =>
      draft && status.save === 'attention'
        ? [{ target: draft.target, reason: reasonOf(draft) }]
        : []
    )
  );
  // Whoever has just tapped Submit is waiting to hear, so a stop opens the difference by itself.
  const stopped = held.some(({ reason }) => reason === 'stopped');
  const [wasStopped, setWasStopped] = useState(stopped);
  if (stopped !== wasStopped) {
    setWasStopped(stopped);
    if (stopped) setOpen(true);
  }
  const [first] = held;
  if (!first) {
    if (open) setOpen(false);
    return null;
  }

  return (
    <>
      <InlineMessage
        tone="mid"
        text={REASONS[stopped ? 'stopped' : first.reason]}
        action={<Button title="Review" variant="plain" compact onPress={() => setOpen(true)} />}
      />
      <Sheet visible={open} title="Needs attention" onClose={() => setOpen(false)}>
        {held.map(({ target }) => (
          <AttentionCard key={draftKey(target)} target={target} />
        ))}
      </Sheet>
    </>
  );
};
