import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate } from '@/components/common/FormDate';
import type { ActionGroup } from '@/components/quality/action-groups';
import { useApiTask } from '@/hooks/useApiTask';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { countOf } from '@/utils/wording';
import { LIMITS } from '@sprout/core';

import { FormSelect } from './FormSelect';
import { useAssignees } from './useAssignees';

interface PlanSheetProps {
  groups: ActionGroup[];
  onSaved: () => void;
  onClose: () => void;
}

const KEEP = 'keep';

const schema = z
  .object({ assigneeId: z.string(), dueOn: z.string() })
  .refine(({ assigneeId, dueOn }) => assigneeId !== KEEP || dueOn !== '', {
    path: ['assigneeId'],
    error: 'Choose an owner, a date or both',
  });

/** Gives several action items one owner, one due date or both. */
export const PlanSheet = ({ groups, onSaved, onClose }: PlanSheetProps) => {
  const items = groups.flatMap(group => group.items);
  const placeIds = [...new Set(items.map(item => item.classId))];
  const owners = useAssignees(placeIds);
  const task = useApiTask();
  const state = useSubmitForm(schema, { assigneeId: KEEP, dueOn: '' });
  const { control, submit } = state;
  const foundOn = items.flatMap(item => (item.recordId ? [item.raisedOn] : []));

  const save = ({ assigneeId, dueOn }: z.output<typeof schema>) =>
    task.perform(async send => {
      for (let at = 0; at < items.length; at += LIMITS.page) {
        await send('planActionItems', {
          ids: items.slice(at, at + LIMITS.page).map(item => item.id),
          assigneeId: assigneeId === KEEP ? undefined : assigneeId || null,
          dueOn: dueOn || undefined,
        });
      }
    });

  const saved = () => {
    toast('Saved');
    onSaved();
    onClose();
  };

  return (
    <FormSheet
      title={`Change ${countOf(groups.length, 'action item')}`}
      onSave={() => void submit(save, saved)}
      {...{ state, onClose }}
    >
      <FormSelect
        control={control}
        name="assigneeId"
        label="Owner"
        hint={placeIds.length > 1 ? 'Only people who work in all of these places.' : undefined}
        options={[{ value: KEEP, label: 'Leave as it is' }, ...owners]}
      />
      <FormDate
        control={control}
        name="dueOn"
        label="Due"
        hint="Left empty, each keeps its date."
        min={foundOn.sort().at(-1)}
        optional
      />
    </FormSheet>
  );
};
