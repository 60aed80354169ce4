import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate, requiredDate } from '@/components/common/FormDate';
import { Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { operations, plusDays, type SelfCheckAssignment } from '@sprout/core';

interface PauseSheetProps {
  assignment: SelfCheckAssignment;
  onClose: () => void;
}

const pauseRule = operations.updateAssignment.input.shape.pauses.unwrap().element;
const schema = z.object({ from: requiredDate, to: requiredDate }).pipe(pauseRule);

export const PauseSheet = ({ assignment, onClose }: PauseSheetProps) => {
  const today = useToday();
  const update = useApiWrite('updateAssignment');
  const state = useSubmitForm(schema, { from: today, to: plusDays(today, 13) });
  const { id, templateName, pauses } = assignment;

  return (
    <FormSheet
      title="Pause for a holiday"
      saveTitle="Pause"
      onSave={() =>
        void state.submit(pause => update.run({ id, pauses: [...pauses, pause] }), onClose)
      }
      {...{ state, onClose }}
    >
      <Text color="muted">
        “{templateName}” will not fall due on these days, and then carries on by itself.
      </Text>
      <FormDate control={state.control} name="from" label="First day" />
      <FormDate control={state.control} name="to" label="Last day" />
    </FormSheet>
  );
};
