import { memo, useState } from 'react';

import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { readEntries } from '@/hooks/useDraft';
import { useQueueValue } from '@/hooks/useQueueValue';
import type { DraftTarget } from '@/services/sync/queue/draft';

import { DraftText } from './DraftText';

interface NoteButtonProps {
  /** What the note is about. */
  subject: string;
  /** Who will read it. */
  hint: string;
  target?: DraftTarget;
  lineId?: string;
  note?: string;
  onChange?: (note: string) => void;
}

export const NoteButton = memo(
  ({ subject, hint, target, lineId, note: given, onChange }: NoteButtonProps) => {
    const note = useQueueValue(
      () => !!(target ? readEntries(target).get(lineId ?? '')?.note : given)
    );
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
            {target ? (
              <DraftText
                {...{ target, lineId, hint }}
                field="note"
                label="What you saw"
                autoFocus
              />
            ) : (
              onChange && (
                <DraftText
                  label="What you saw"
                  hint={hint}
                  text={given ?? ''}
                  autoFocus
                  onChange={onChange}
                />
              )
            )}
          </Sheet>
        )}
      </>
    );
  }
);
NoteButton.displayName = 'NoteButton';
