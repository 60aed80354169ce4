import { IconButton } from '@/components/ui';
import { type Send, useApiTask } from '@/hooks/useApiTask';
import { useMayDelete } from '@/hooks/useStillDeletable';
import { choose, toast } from '@/store/overlays';
import { announceFailure } from '@/utils/announce';
import { countOf } from '@/utils/wording';
import type { Observation } from '@sprout/core';

interface DeleteObservationProps {
  observation: Observation;
}

const WHAT_FOLLOWS =
  'It leaves any report, and in a growth book the family will read “Item removed”.';

async function askAndDelete(send: Send, { id, groupId, photoUrls }: Observation): Promise<void> {
  const { count } = groupId ? await send('countObservationCopies', { id }) : { count: 1 };
  const choice = await choose({
    title: 'Delete this observation?',
    danger: true,
    ...(count > 1
      ? {
          message: `The same note and photos are also in the records of ${countOf(count - 1, 'other child', 'other children')}. ${WHAT_FOLLOWS}`,
          confirmLabel: `Delete for all ${count}`,
          otherLabel: 'Only for this child',
        }
      : {
          message: `${photoUrls.length > 0 ? 'Its photos go too. ' : ''}${WHAT_FOLLOWS}`,
          confirmLabel: 'Delete',
        }),
  });
  if (choice === 'cancel') return;
  await send('deleteObservation', { id, allCopies: count > 1 && choice === 'confirm' });
  toast('The observation was deleted');
}

export const DeleteObservation = ({ observation }: DeleteObservationProps) => {
  const { perform, busy } = useApiTask();

  const remove = async () => {
    const outcome = await perform(send => askAndDelete(send, observation));
    if (!outcome.ok) announceFailure(outcome.error);
  };

  return (
    useMayDelete(observation.authorId, observation.createdAt) && (
      <IconButton
        icon="trash-outline"
        label="Delete observation"
        color="muted"
        size={18}
        loading={busy}
        onPress={remove}
      />
    )
  );
};
