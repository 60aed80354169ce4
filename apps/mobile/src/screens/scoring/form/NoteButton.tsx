import { memo, useState } from 'react';

import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { readEntries } from '@/hooks/useDraft';
import { useQueueValue } from '@/hooks/useQueueValue';
import type { DraftTarget } from '@/services/sync/queue/draft';

import { DraftText } from './DraftText';

interface NoteButtonProps {
  target: DraftTarget;
  lineId: string;
  /** What the note is about. */
  subject: string;
  /** Who will read it. */
  hint: string;
}

export const NoteButton = memo(({ target, lineId, subject, hint }: NoteButtonProps) => {
  const hasNote = useQueueValue(() => !!readEntries(target).get(lineId)?.note);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <IconButton
        icon={hasNote ? 'create' : 'create-outline'}
        label={`${hasNote ? 'Edit the note' : 'Add a note'}: ${subject}`}
        color={hasNote ? 'action' : 'muted'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          visible
          title="Note"
          onClose={close}
          footer={<Button title="Done" onPress={close} />}
        >
          <Text color="muted">{subject}</Text>
          <DraftText {...{ target, lineId, hint }} field="note" label="What you saw" autoFocus />
        </Sheet>
      )}
    </>
  );
});
NoteButton.displayName = 'NoteButton';
