import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate, requiredDate } from '@/components/common/FormDate';
import { Text } from '@/components/ui';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { type DaySpan, operations } from '@sprout/core';

interface DaysSheetProps {
  title: string;
  saveTitle: string;
  message?: string;
  /** Today, where one is absent. */
  days: Partial<DaySpan>;
  onSave: Parameters<SubmitForm<DaySpan, DaySpan>['submit']>[0];
  onClose: () => void;
}

const inOrder = operations.updateAssignment.input.shape.pauses.unwrap().element;
const schema = z.object({ from: requiredDate, to: requiredDate }).pipe(inOrder);

/** Asks for a first and a last day. */
export const DaysSheet = ({ message, days, onSave, onClose, ...sheet }: DaysSheetProps) => {
  const today = useToday();
  const state = useSubmitForm(schema, { from: days.from ?? today, to: days.to ?? today });

  return (
    <FormSheet {...sheet} {...{ state, onClose }} onSave={() => void state.submit(onSave, onClose)}>
      {!!message && <Text color="muted">{message}</Text>}
      <FormDate control={state.control} name="from" label="First day" />
      <FormDate control={state.control} name="to" label="Last day" />
    </FormSheet>
  );
};
