import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate, requiredDate } from '@/components/common/FormDate';
import { FormField, InlineMessage, SelectField } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { formRules } from '@sprout/core';

import type { ActionGroup } from './groups';
import { useAssignees } from './useAssignees';

interface EditSheetProps {
  group: ActionGroup;
  onClose: () => void;
}

const schema = z.object({ text: formRules.text, assigneeId: z.string(), dueOn: requiredDate });

export const EditSheet = ({ group, onClose }: EditSheetProps) => {
  const { items, latest } = group;
  const assigned = items.find(item => item.assigneeId) ?? latest;
  const before = { text: latest.text, assigneeId: assigned.assigneeId ?? '', dueOn: group.dueOn };
  const assignees = useAssignees(assigned);
  const update = useApiWrite('updateActionItem');
  const state = useSubmitForm(schema, before);
  const { control, submit } = state;

  const saveEach = async ({ text, assigneeId, dueOn }: z.output<typeof schema>) => {
    const changes = {
      ...(text !== before.text && { text }),
      ...(assigneeId !== before.assigneeId && { assigneeId: assigneeId || null }),
      ...(dueOn !== before.dueOn && { dueOn }),
    };
    const outcomes = await Promise.all(items.map(({ id }) => update.run({ id, ...changes })));
    return outcomes.find(outcome => !outcome.ok);
  };

  return (
    <FormSheet
      title="Edit action item"
      onSave={() => void submit(saveEach, onClose)}
      {...{ state, onClose }}
    >
      {items.length > 1 && (
        <InlineMessage
          tone="action"
          text={`Changes apply to each of the ${items.length} repeats.`}
        />
      )}
      <FormField control={control} name="text" label="What to do" multiline />
      <Controller
        control={control}
        name="assigneeId"
        render={({ field: { value, onChange }, fieldState }) => (
          <SelectField
            label="Assigned to"
            options={assignees}
            error={fieldState.error?.message}
            {...{ value, onChange }}
          />
        )}
      />
      <FormDate control={control} name="dueOn" label="Due" />
    </FormSheet>
  );
};
