import { useState } from 'react';
import { z } from 'zod';

import { optionalDate, requiredDate } from '@/components/common/FormDate';
import { usePlaces } from '@/components/quality/usePlaces';
import { firstFew } from '@/components/quality/wording';
import { useWholeList } from '@/hooks/useApiList';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { confirm, toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { operations, type SelfCheckAssignment, WORKING_DAYS } from '@sprout/core';

import { useTemplates } from '../useTemplates';
import { REPEAT_LABELS, rhythmText, weekdaysText } from './schedule';

const { classIds, repeat } = operations.createAssignment.input.shape;

const schema = z
  .object({
    templateId: z.string().min(1, 'Choose a self-check'),
    classIds,
    repeat,
    weekdays: z.array(z.number()),
    firstDueOn: requiredDate,
    endsOn: optionalDate,
  })
  .transform(values => ({
    ...values,
    weekdays: values.repeat === 'daily' ? [...values.weekdays].sort() : null,
    endsOn: values.repeat === 'none' ? null : values.endsOn,
  }))
  .refine(({ weekdays }) => weekdays?.length !== 0, { path: ['weekdays'], error: 'Choose a day' })
  .refine(({ firstDueOn, endsOn }) => endsOn === null || endsOn >= firstDueOn, {
    path: ['endsOn'],
    error: 'Must not be before the first due date',
  });

type Plan = z.output<typeof schema>;

const planOf = (stored: SelfCheckAssignment): Plan => ({
  templateId: stored.templateId,
  classIds: stored.classIds,
  repeat: stored.repeat,
  weekdays: stored.weekdays,
  firstDueOn: stored.firstDueOn,
  endsOn: stored.endsOn,
});

export interface AssignmentStart {
  /** The one to change; without it, a new one is made. */
  assignment?: SelfCheckAssignment;
  templateId?: string;
  classId?: string;
}

export function useAssignmentForm(start: AssignmentStart, onSaved: () => void) {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const templates = useTemplates();
  const places = usePlaces();
  const assignments = useWholeList('listAssignments', { kindergartenId });
  const [opened] = useState(start.assignment);
  /** As "checklist place", those that she has agreed to or tried to save. */
  const [settled] = useState(
    () => new Set(opened?.classIds.map(id => `${opened.templateId} ${id}`))
  );
  const namesOf = (ids: string[]): string => firstFew(ids.flatMap(id => places.nameOf(id) ?? []));
  const editor = useRecordEditor({
    create: 'createAssignment',
    update: 'updateAssignment',
    opened,
    fieldsOf: planOf,
    names: {
      templateId: ['Self-check', id => templates.all.find(each => each.id === id)?.name ?? ''],
      classIds: ['Classes', namesOf],
      repeat: ['How often', value => REPEAT_LABELS[value]],
      weekdays: ['Days', days => weekdaysText(days ?? [])],
      firstDueOn: ['First due', shortDay],
      endsOn: ['Last day', day => (day ? shortDay(day) : 'None')],
    },
  });
  const state = useSubmitForm(schema, {
    templateId: opened?.templateId ?? start.templateId ?? templates.inUse('selfcheck')[0]?.id ?? '',
    classIds: opened?.classIds ?? (start.classId ? [start.classId] : []),
    repeat: opened?.repeat ?? 'weekly',
    weekdays: opened?.weekdays ?? WORKING_DAYS,
    firstDueOn: opened?.firstDueOn ?? today,
    endsOn: opened?.endsOn ?? '',
  });

  /** Asks before a place is given a self-check that it has already. */
  const mayDouble = async ({ templateId, classIds: ids, firstDueOn }: Plan): Promise<boolean> => {
    const added = ids.filter(id => !settled.has(`${templateId} ${id}`));
    const same = assignments.data?.find(
      other =>
        other.templateId === templateId &&
        other.nextDueOn !== null &&
        (other.repeat === 'none' ? other.firstDueOn : (other.endsOn ?? firstDueOn)) >= firstDueOn &&
        other.classIds.some(id => added.includes(id))
    );
    const agreed =
      !same ||
      (await confirm({
        title: 'Assign it twice?',
        message: `“${same.templateName}” is already assigned to ${namesOf(same.classIds.filter(id => added.includes(id)))}. ${rhythmText(same)}. Both would fall due.`,
        confirmLabel: 'Assign again',
      }));
    if (agreed) for (const id of added) settled.add(`${templateId} ${id}`);
    return agreed;
  };

  const save = () =>
    state.submit(async plan => {
      if (!(await mayDouble(plan))) return;
      const outcome = await editor.save(plan);
      if (outcome.ok) {
        toast(opened ? 'Assignment changed' : `Assigned to ${namesOf(plan.classIds)}`);
        onSaved();
      }
      return outcome;
    });
  return { state, save };
}
