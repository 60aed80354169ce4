import { IconButton } from '@/components/ui';
import { useDeletion } from '@/hooks/useDeletion';
import { useMayDelete } from '@/hooks/useStillDeletable';
import type { Message } from '@sprout/core';

interface DeleteMessageProps {
  message: Message;
}

export const DeleteMessage = ({ message: { id, senderId, sentAt } }: DeleteMessageProps) => {
  const deletion = useDeletion('deleteMessage');

  return (
    useMayDelete(senderId, sentAt) && (
      <IconButton
        icon="trash-outline"
        label="Delete message"
        color="muted"
        size={18}
        loading={deletion.busy}
        onPress={() => void deletion.run(id)}
      />
    )
  );
};
