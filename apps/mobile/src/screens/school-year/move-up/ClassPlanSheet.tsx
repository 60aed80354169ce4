import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { ChildAvatar } from '@/components/roster/ChildAvatar';
import {
  FormField,
  ListRow,
  RowGroup,
  Segmented,
  SelectChip,
  SelectField,
  Titled,
} from '@/components/ui';
import { AGE_BAND_LABELS, choicesOf, namedChoices } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { ageBandField, type Child, childLabels, nameField } from '@sprout/core';

import type { ClassPlan } from './plan';

interface ClassPlanSheetProps {
  classId: string;
  plan: ClassPlan;
  members: Child[];
  onDone: (plan: ClassPlan) => void;
  onClose: () => void;
}

const LEAVE = 'leave';
const WAYS = choicesOf({ follow: 'With the class', stay: 'Stays', leave: 'Leaves' });

const schema = z.object({
  toClassId: z.string().nullable(),
  name: nameField,
  ageBand: ageBandField,
  exceptions: z.record(z.string(), z.enum(['stay', 'leave']).optional()),
});

export const ClassPlanSheet = ({
  classId,
  plan,
  members,
  onDone,
  onClose,
}: ClassPlanSheetProps) => {
  const { open, nameOf } = useClasses();
  const state = useSubmitForm(schema, plan);
  const { form, control } = state;
  const [toClassId, exceptions] = useWatch({ control, name: ['toClassId', 'exceptions'] });
  const labelOf = childLabels(members);
  const targets = [
    { value: classId, label: 'They stay in this class' },
    ...namedChoices(open.filter(({ id }) => id !== classId)),
    { value: LEAVE, label: 'They leave the kindergarten' },
  ];

  return (
    <FormSheet
      title={nameOf(classId) ?? ''}
      state={state}
      saveTitle="Done"
      onSave={form.handleSubmit(onDone)}
      onClose={onClose}
    >
      <SelectField
        label="Where its children go"
        options={targets}
        value={toClassId ?? LEAVE}
        onChange={id => form.setValue('toClassId', id === LEAVE ? null : id, { shouldDirty: true })}
      />
      <FormField
        control={control}
        name="name"
        label="Its name next year"
        hint="Its teachers and its history stay with it, under this name."
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="ageBand"
        render={({ field: { value, onChange } }) => (
          <Segmented
            label="Its age band next year"
            options={choicesOf(AGE_BAND_LABELS)}
            {...{ value, onChange }}
          />
        )}
      />
      {members.length > 0 && (
        <Titled title="Who stays, and who leaves">
          <RowGroup>
            {members.map(child => (
              <ListRow
                key={child.id}
                title={labelOf(child)}
                leading={<ChildAvatar child={child} />}
                trailing={
                  <SelectChip
                    label={labelOf(child)}
                    options={WAYS}
                    value={exceptions[child.id] ?? 'follow'}
                    selected={exceptions[child.id] !== undefined}
                    onChange={way =>
                      form.setValue(
                        'exceptions',
                        { ...exceptions, [child.id]: way === 'follow' ? undefined : way },
                        { shouldDirty: true }
                      )
                    }
                  />
                }
              />
            ))}
          </RowGroup>
        </Titled>
      )}
    </FormSheet>
  );
};
