import { useState } from 'react';

import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useToday } from '@/hooks/useToday';
import { plusDays, type SelfCheckAssignment } from '@sprout/core';

import { spansText } from './schedule';
import { DaysSheet } from '../parts/DaysSheet';

interface PauseSheetProps {
  assignment: SelfCheckAssignment;
  onClose: () => void;
}

export const PauseSheet = ({ assignment, onClose }: PauseSheetProps) => {
  const [opened] = useState(assignment);
  const editor = useRecordEditor({
    update: 'updateAssignment',
    opened,
    fieldsOf: ({ pauses }: SelfCheckAssignment) => ({ pauses }),
    names: { pauses: ['Pauses', spansText] },
  });

  return (
    <DaysSheet
      title="Pause this assignment"
      saveTitle="Pause"
      message={`“${opened.templateName}” will not fall due on these days, and then carries on by itself.`}
      days={{ to: plusDays(useToday(), 13) }}
      onSave={pause => editor.save({ pauses: [...opened.pauses, pause] })}
      onClose={onClose}
    />
  );
};
