import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate, optionalDate, requiredDate } from '@/components/common/FormDate';
import { Segmented, SelectField } from '@/components/ui';
import { choicesOf, namedChoices } from '@/config/labels';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { toast } from '@/store/overlays';
import { countOf } from '@/utils/wording';
import { dateField, operations } from '@sprout/core';

import { useTemplates } from '../useTemplates';
import { ClassTicks } from './ClassTicks';
import { REPEAT_LABELS, rhythmText } from './schedule';

interface AssignSheetProps {
  templateId?: string;
  classId?: string;
  onClose: () => void;
}

const { classIds, repeat } = operations.createAssignment.input.shape;

const schema = z
  .object({
    templateId: z.string().min(1, 'Choose a self-check'),
    classIds,
    repeat,
    firstDueOn: requiredDate,
    endsOn: optionalDate,
  })
  .transform(values => (values.repeat === 'none' ? { ...values, endsOn: null } : values))
  .refine(({ firstDueOn, endsOn }) => endsOn === null || endsOn >= firstDueOn, {
    path: ['endsOn'],
    error: 'Must not be before the first due date',
  });

export const AssignSheet = ({ templateId, classId, onClose }: AssignSheetProps) => {
  const today = useToday();
  const templates = useTemplates().inUse('selfcheck');
  const create = useApiWrite('createAssignment');
  const state = useSubmitForm(schema, {
    templateId: templateId ?? templates[0]?.id ?? '',
    classIds: classId ? [classId] : [],
    repeat: 'weekly',
    firstDueOn: today,
    endsOn: '',
  });
  const { control, submit } = state;
  const [chosenRepeat, firstDueOn] = useWatch({ control, name: ['repeat', 'firstDueOn'] });
  const repeats = chosenRepeat !== 'none';

  const save = () =>
    submit(create.run, values => {
      toast(`Assigned to ${countOf(values.classIds.length, 'class', 'classes')}`);
      onClose();
    });

  return (
    <FormSheet
      title="Assign a self-check"
      saveTitle="Assign"
      onSave={() => void save()}
      {...{ state, onClose }}
    >
      <Controller
        control={control}
        name="templateId"
        render={({ field: { value, onChange }, fieldState }) => (
          <SelectField
            label="Self-check"
            options={namedChoices(templates)}
            error={fieldState.error?.message}
            {...{ value, onChange }}
          />
        )}
      />
      <Controller
        control={control}
        name="classIds"
        render={({ field: { value, onChange }, fieldState }) => (
          <ClassTicks {...{ value, onChange }} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="repeat"
        render={({ field: { value, onChange } }) => (
          <Segmented
            label="How often"
            options={choicesOf(REPEAT_LABELS)}
            {...{ value, onChange }}
          />
        )}
      />
      <FormDate
        control={control}
        name="firstDueOn"
        label={repeats ? 'First due' : 'Due'}
        hint={
          repeats && dateField.safeParse(firstDueOn).success
            ? rhythmText(chosenRepeat, firstDueOn)
            : undefined
        }
      />
      {repeats && (
        <FormDate
          control={control}
          name="endsOn"
          optional
          label="Last day (optional)"
          hint="Without one, it runs until you end it."
          min={firstDueOn || undefined}
        />
      )}
    </FormSheet>
  );
};
