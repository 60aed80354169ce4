import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate, requiredDate } from '@/components/common/FormDate';
import { Text } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import type { SelfCheckAssignment } from '@sprout/core';

interface EndSheetProps {
  assignment: SelfCheckAssignment;
  onClose: () => void;
}

const schema = z.object({ endsOn: requiredDate });

export const EndSheet = ({ assignment: { id, templateName }, onClose }: EndSheetProps) => {
  const update = useApiWrite('updateAssignment');
  const state = useSubmitForm(schema, { endsOn: useToday() });

  return (
    <FormSheet
      title="End this assignment"
      saveTitle="End assignment"
      onSave={() => void state.submit(values => update.run({ id, ...values }), onClose)}
      {...{ state, onClose }}
    >
      <Text color="muted">
        “{templateName}” will not fall due after the last day. Results and earlier checks stay.
      </Text>
      <FormDate control={state.control} name="endsOn" label="Last day" />
    </FormSheet>
  );
};
