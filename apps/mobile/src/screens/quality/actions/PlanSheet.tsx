import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate } from '@/components/common/FormDate';
import type { ActionGroup } from '@/components/quality/action-groups';
import { firstFew } from '@/components/quality/wording';
import { type Send, useApiTask } from '@/hooks/useApiTask';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { choose, toast } from '@/store/overlays';
import { countOf } from '@/utils/wording';
import { type ActionItem, actionTitle, ApiError, LIMITS } from '@sprout/core';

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

type Plan = Partial<Pick<ActionItem, 'assigneeId' | 'dueOn'>>;

/** Asks before it overrules what somebody else has set since the items were read. */
async function planTogether(send: Send, items: ActionItem[], plan: Plan): Promise<void> {
  const idsOf = (some: ActionItem[]) => some.map(({ id }) => id);
  const replaces = items.map(({ id, assigneeId, dueOn }) => ({ id, assigneeId, dueOn }));
  try {
    await send('planActionItems', { ids: idsOf(items), ...plan, replaces });
  } catch (error) {
    const clashes = error instanceof ApiError && error.details?.clashes;
    if (!clashes) throw error;
    const theirs = items.filter(({ id }) => clashes.some(({ field }) => field === id));
    const choice = await choose({
      title: `Somebody else has changed ${countOf(theirs.length, 'item')}`,
      message: firstFew(theirs.map(item => `${actionTitle(item)} (${item.className})`)),
      confirmLabel: 'Keep mine',
      otherLabel: 'Keep theirs',
      cancelLabel: 'Keep editing',
    });
    if (choice === 'cancel') throw error;
    if (choice === 'confirm') await send('planActionItems', { ids: idsOf(theirs), ...plan });
    const rest = items.filter(item => !theirs.includes(item));
    if (rest.length > 0) await planTogether(send, rest, plan);
  }
}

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
      const plan = {
        assigneeId: assigneeId === KEEP ? undefined : assigneeId || null,
        dueOn: dueOn || undefined,
      };
      for (let at = 0; at < items.length; at += LIMITS.page)
        await planTogether(send, items.slice(at, at + LIMITS.page), plan);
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
