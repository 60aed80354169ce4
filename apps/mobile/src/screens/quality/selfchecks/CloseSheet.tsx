import { useState } from 'react';

import { useRecordEditor } from '@/hooks/useRecordEditor';
import type { Kindergarten } from '@sprout/core';

import { spansText } from './schedule';
import { DaysSheet } from '../parts/DaysSheet';

interface CloseSheetProps {
  kindergarten: Kindergarten;
  onClose: () => void;
}

export const CloseSheet = ({ kindergarten, onClose }: CloseSheetProps) => {
  const [opened] = useState(kindergarten);
  const editor = useRecordEditor({
    update: 'updateKindergarten',
    opened,
    fieldsOf: ({ closedDays }: Kindergarten) => ({ closedDays }),
    names: { closedDays: ['Closed days', spansText] },
  });

  return (
    <DaysSheet
      title="Add closed days"
      saveTitle="Add"
      message="No self-check falls due on these days. Unstarted checks on them are taken back, past ones too."
      days={{}}
      onSave={days =>
        editor.save({
          closedDays: [...opened.closedDays, days].sort((a, b) => a.from.localeCompare(b.from)),
        })
      }
      onClose={onClose}
    />
  );
};
