import type { ReactNode } from 'react';

import { Button, ButtonRow, Sheet } from '@/components/ui';

interface PartSheetProps {
  title: string;
  dirty: boolean;
  /** A button beside Done, such as Remove. */
  other?: ReactNode;
  onDone: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame in which one part of a form is typed. */
export const PartSheet = ({ other, onDone, ...sheet }: PartSheetProps) => (
  <Sheet
    visible
    {...sheet}
    footer={
      <ButtonRow>
        {other}
        <Button title="Done" onPress={onDone} />
      </ButtonRow>
    }
  />
);
