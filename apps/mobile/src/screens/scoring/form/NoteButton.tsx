import { memo, useState } from 'react';

import { Button, IconButton, Sheet, Text } from '@/components/ui';

import { DraftText } from './DraftText';

interface NoteButtonProps {
  /** What the note is about. */
  subject: string;
  /** Who will read it. */
  hint: string;
  note: string;
  onChange: (note: string) => void;
}

export const NoteButton = memo(({ subject, hint, note, onChange }: NoteButtonProps) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <IconButton
        icon={note ? 'create' : 'create-outline'}
        label={`${note ? 'Edit the note' : 'Add a note'}: ${subject}`}
        color={note ? 'action' : 'muted'}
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
          <DraftText label="What you saw" hint={hint} text={note} autoFocus onChange={onChange} />
        </Sheet>
      )}
    </>
  );
});
NoteButton.displayName = 'NoteButton';
