import { Button, InlineMessage } from '@/components/ui';
import { type DraftStatus, useDraftStatus } from '@/hooks/useDraft';
import { withdrawSubmit } from '@/services/sync/drafts';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { useOffline } from '@/store/connection';

interface QueuedNoticeProps {
  target: DraftTarget;
}

function textFor(save: DraftStatus['save'], when: string): string {
  if (save === 'onDevice') return `Saved on this device. It will be submitted when ${when}.`;
  if (save === 'notStored') return `Keep the app open. It will be submitted when ${when}.`;
  if (save === 'attention') return 'It will be submitted once what needs attention is settled.';
  return 'Submitting…';
}

export const QueuedNotice = ({ target }: QueuedNoticeProps) => {
  const { save } = useDraftStatus(target);
  const offline = useOffline();
  const waiting = save !== 'saved' && save !== 'saving';

  return (
    <InlineMessage
      tone="action"
      icon={waiting ? 'time-outline' : 'cloud-upload-outline'}
      text={textFor(save, offline ? 'you reconnect' : 'the server takes it')}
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
