import { useState } from 'react';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate, requiredDate } from '@/components/common/FormDate';
import { Text } from '@/components/ui';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { shortDay } from '@/utils/dates';
import type { SelfCheckAssignment } from '@sprout/core';

interface EndSheetProps {
  assignment: SelfCheckAssignment;
  onClose: () => void;
}

const schema = z.object({ endsOn: requiredDate });

export const EndSheet = ({ assignment, onClose }: EndSheetProps) => {
  const [opened] = useState(assignment);
  const { templateName, firstDueOn } = opened;
  const today = useToday();
  const editor = useRecordEditor({
    update: 'updateAssignment',
    opened,
    fieldsOf: ({ endsOn }: SelfCheckAssignment) => ({ endsOn }),
    names: { endsOn: ['Last day', day => (day ? shortDay(day) : 'None')] },
  });
  const state = useSubmitForm(schema, { endsOn: firstDueOn > today ? firstDueOn : today });

  return (
    <FormSheet
      title="End this assignment"
      saveTitle="End assignment"
      onSave={() => void state.submit(values => editor.save(values), onClose)}
      {...{ state, onClose }}
    >
      <Text color="muted">
        “{templateName}” will not fall due after the last day. Results and earlier checks stay.
      </Text>
      <FormDate control={state.control} name="endsOn" label="Last day" min={firstDueOn} />
    </FormSheet>
  );
};
