import type { ReactNode } from 'react';

import { Button, InlineMessage, Sheet } from '@/components/ui';

interface FormSheetProps {
  title: string;
  state: { dirty: boolean; saving: boolean; failure: string | undefined };
  saveTitle?: string;
  danger?: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Mount it to open it, so that each opening starts afresh. */
export const FormSheet = ({
  title,
  state,
  saveTitle = 'Save',
  danger = false,
  onSave,
  onClose,
  children,
}: FormSheetProps) => (
  <Sheet
    visible
    title={title}
    dirty={state.dirty}
    onClose={onClose}
    footer={
      <>
        <InlineMessage text={state.failure} />
        <Button
          title={saveTitle}
          variant={danger ? 'danger' : 'primary'}
          loading={state.saving}
          onPress={onSave}
        />
      </>
    }
  >
    {children}
  </Sheet>
);
