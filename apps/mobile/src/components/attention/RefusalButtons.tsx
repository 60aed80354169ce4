import { Button, ButtonRow } from '@/components/ui';
import { discardUnsent, retryDraft } from '@/services/sync/drafts';
import type { Draft } from '@/services/sync/queue/draft';
import { confirm } from '@/store/overlays';

interface RefusalButtonsProps {
  target: Draft['target'];
  /** What trying again is called; null where it would be no use. */
  retry: string | null;
}

export const RefusalButtons = ({ target, retry }: RefusalButtonsProps) => {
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
    <ButtonRow>
      <Button compact variant="danger" title="Discard" onPress={discard} />
      {retry && (
        <Button compact variant="secondary" title={retry} onPress={() => retryDraft(target)} />
      )}
    </ButtonRow>
  );
};
