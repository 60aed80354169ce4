import { Button, InlineMessage } from '@/components/ui';
import { useDraftStatus } from '@/hooks/useDraft';
import { withdrawSubmit } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';

interface QueuedNoticeProps {
  target: DraftTarget;
}

const TEXTS = {
  saved: 'Submitting…',
  saving: 'Submitting…',
  onDevice: 'Saved on this device. It will be submitted when you reconnect.',
  notStored: 'Keep the app open. It will be submitted when you reconnect.',
  attention: 'It will be submitted once what needs attention is settled.',
};

export const QueuedNotice = ({ target }: QueuedNoticeProps) => {
  const { save } = useDraftStatus(target);
  const waiting = save !== 'saved' && save !== 'saving';

  return (
    <InlineMessage
      tone="action"
      icon={waiting ? 'time-outline' : 'cloud-upload-outline'}
      text={TEXTS[save]}
      action={
        waiting && (
          <Button
            title="Edit"
            label="Edit the draft"
            variant="plain"
            compact
            onPress={() => withdrawSubmit(target)}
          />
        )
      }
    />
  );
};
