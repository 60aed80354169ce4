import { Controller, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/common';
import { FormDate, requiredDate } from '@/components/common/FormDate';
import type { ActionGroup } from '@/components/quality/action-groups';
import { usePlaces } from '@/components/quality/usePlaces';
import { NO_OWNER } from '@/components/quality/wording';
import { CheckRow, FormField, InlineMessage, RowGroup } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import { useApiTask } from '@/hooks/useApiTask';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { longDay } from '@/utils/dates';
import { actionDueOn, type ActionItem, instructionOf, noteField } from '@sprout/core';

import { FormSelect } from './FormSelect';
import { useAssignees } from './useAssignees';

interface EditSheetProps {
  /** Without one, an action item is added. */
  group?: ActionGroup;
  /** Where a new one is at first. */
  classId?: string;
  onClose: () => void;
}

const fieldsOf = ({ classId, text, assigneeId, dueOn, critical }: ActionItem) => ({
  classId,
  text,
  assigneeId,
  dueOn,
  critical,
});
type Fields = ReturnType<typeof fieldsOf>;

/** A finding needs no instruction, since its item's text stands in. */
const schemaFor = (itemText: string | null | undefined) =>
  z.object({
    classId: z.string().min(1, 'Choose where it is'),
    text: noteField
      .trim()
      .transform(text => text || (itemText ?? ''))
      .refine(Boolean, 'Required'),
    assigneeId: z.string().transform(id => id || null),
    dueOn: requiredDate,
    critical: z.boolean(),
  });

export const EditSheet = ({ group, classId, onClose }: EditSheetProps) => {
  const today = useToday();
  const places = usePlaces();
  const { shown, latest, items = [] } = group ?? {};
  const state = useSubmitForm(schemaFor(shown?.itemText), {
    classId: shown?.classId ?? places.open.find(({ id }) => id === classId)?.id ?? '',
    text: (shown && instructionOf(shown)) ?? '',
    assigneeId: shown?.assigneeId ?? '',
    dueOn: shown?.dueOn ?? actionDueOn(false, today, today),
    critical: shown?.critical ?? false,
  });
  const { control, form, submit } = state;
  const owners = useAssignees([useWatch({ control, name: 'classId' })], shown);
  const repeats = useApiTask();
  const editor = useRecordEditor({
    create: 'createActionItem',
    update: 'updateActionItem',
    opened: latest,
    fieldsOf,
    names: {
      classId: ['Place', id => places.nameOf(id) ?? ''],
      text: 'What to do',
      assigneeId: ['Owner', id => owners.find(({ value }) => value === id)?.label ?? NO_OWNER],
      dueOn: ['Due', longDay],
      critical: ['Critical', is => (is ? 'Yes' : 'No')],
    },
  });

  /** A clash is settled on the latest of some repeats, and the others follow it. */
  const save = async (values: Fields) => {
    const names = Object.keys(values) as (keyof Fields)[];
    const changed = names.filter(name => values[name] !== shown?.[name]);
    const changesIn = (fields: Fields) =>
      Object.fromEntries(changed.map(name => [name, fields[name]]));
    const saved = await editor.save(
      latest ? { ...fieldsOf(latest), ...changesIn(values) } : values
    );
    if (!saved.ok || changed.length === 0) return saved;
    return repeats.perform(async send => {
      for (const { id } of items.slice(1))
        await send('updateActionItem', { id, ...changesIn(saved.data) });
    });
  };

  const markCritical = (critical: boolean) => {
    form.setValue('critical', critical, { shouldDirty: true });
    if (!group && !form.getFieldState('dueOn').isDirty)
      form.setValue('dueOn', actionDueOn(critical, today, today));
  };

  return (
    <FormSheet
      title={group ? 'Edit action item' : 'New action item'}
      onSave={() => void submit(save, onClose)}
      {...{ state, onClose }}
    >
      {items.length > 1 && (
        <InlineMessage
          tone="action"
          text={`Changes apply to each of the ${items.length} repeats.`}
        />
      )}
      <FormField
        control={control}
        name="text"
        label="What to do"
        hint={shown?.itemText ? `Left empty, it reads “Not met: ${shown.itemText}”` : undefined}
        multiline
      />
      {!shown?.recordId && (
        <FormSelect
          control={control}
          name="classId"
          label="Place"
          options={namedChoices(
            places.all.filter(each => !each.archived || each.id === shown?.classId)
          )}
        />
      )}
      <FormSelect control={control} name="assigneeId" label="Owner" options={owners} />
      <FormDate
        control={control}
        name="dueOn"
        label="Due"
        min={shown?.recordId ? shown.raisedOn : undefined}
      />
      <Controller
        control={control}
        name="critical"
        render={({ field }) => (
          <RowGroup>
            <CheckRow
              title="Critical"
              subtitle="It heads your Home and the teachers’"
              checked={field.value}
              onChange={markCritical}
            />
          </RowGroup>
        )}
      />
    </FormSheet>
  );
};
