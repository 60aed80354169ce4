import { Button, Card, Text } from '@/components/ui';
import { runningQueue } from '@/services/sync/running-queue';
import { confirm, toast } from '@/store/overlays';

interface UnreadableCardProps {
  draftKey: string;
}

export const UnreadableCard = ({ draftKey }: UnreadableCardProps) => {
  const discard = async () => {
    const confirmed = await confirm({
      title: 'Discard this draft?',
      message: 'Whatever it holds will be deleted from this device.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (!confirmed) return;
    await runningQueue()
      ?.store.removeUnreadable(draftKey)
      .catch(() => toast('The draft could not be discarded. Try again.', 'failed'));
  };

  return (
    <Card title="A draft cannot be read">
      <Text color="muted">
        A newer version of Sprout wrote it, or it is damaged. It is kept as it is: update the app to
        send it.
      </Text>
      <Button compact variant="danger" title="Discard" onPress={discard} />
    </Card>
  );
};
