import { IconButton } from '@/components/ui';
import { useDeletion } from '@/hooks/useDeletion';
import { useStillDeletable } from '@/hooks/useStillDeletable';

const LABELS = { deleteObservation: 'Delete observation', deleteMessage: 'Delete message' };

interface DeleteOwnProps {
  operation: keyof typeof LABELS;
  id: string;
  storedAt: string;
}

/** The author's delete button, for as long as the server allows it. */
export const DeleteOwn = ({ operation, id, storedAt }: DeleteOwnProps) => {
  const deletion = useDeletion(operation);

  return (
    useStillDeletable(storedAt) && (
      <IconButton
        icon="trash-outline"
        label={LABELS[operation]}
        color="muted"
        size={18}
        loading={deletion.busy}
        onPress={() => void deletion.run(id)}
      />
    )
  );
};
