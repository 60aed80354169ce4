import { useState } from 'react';

import { AttentionCard } from '@/components/attention/AttentionCard';
import { Button, InlineMessage, Sheet } from '@/components/ui';
import { draftKey, type DraftTarget } from '@/services/sync/queue/draft';

import { useDraftsSummary } from './useDraftState';

interface AttentionNoticeProps {
  targets: readonly DraftTarget[];
}

/** A clash with a colleague, or a refusal, is settled without leaving the form. */
export const AttentionNotice = ({ targets }: AttentionNoticeProps) => {
  const [open, setOpen] = useState(false);
  const held = useDraftsSummary(targets, views =>
    views.flatMap(({ status, draft }) =>
      draft && status.save === 'attention'
        ? [{ target: draft.target, refused: !!draft.refusal }]
        : []
    )
  );
  if (held.length === 0) {
    if (open) setOpen(false);
    return null;
  }

  return (
    <>
      <InlineMessage
        tone="mid"
        text={
          held.some(({ refused }) => refused)
            ? 'Some of your changes could not be sent.'
            : 'A colleague entered something different.'
        }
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
