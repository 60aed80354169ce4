import { Controller, useWatch } from 'react-hook-form';

import { FormSheet } from '@/components/common';
import { FormDate } from '@/components/common/FormDate';
import { usePlaces } from '@/components/quality/usePlaces';
import { Segmented, SelectField, Text } from '@/components/ui';
import { choicesOf, namedChoices } from '@/config/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';
import { dateField } from '@sprout/core';

import { useTemplates } from '../useTemplates';
import { REPEAT_LABELS, rhythmText, WEEKDAYS } from './schedule';
import { Ticks } from './Ticks';
import { type AssignmentStart, useAssignmentForm } from './useAssignmentForm';

interface AssignSheetProps extends AssignmentStart {
  onClose: () => void;
}

/** Once one of its checks is begun, an assignment keeps its checklist and its days. */
export const AssignSheet = ({ onClose, ...start }: AssignSheetProps) => {
  const { assignment } = start;
  const templates = useTemplates().inUse('selfcheck');
  const places = usePlaces();
  const { state, save } = useAssignmentForm(start, onClose);
  const { control, form } = state;
  const [templateId, classIds, repeat, firstDueOn] = useWatch({
    control,
    name: ['templateId', 'classIds', 'repeat', 'firstDueOn'],
  });
  const placesFor = (id: string) =>
    places.openFor(templates.find(t => t.id === id) ?? { areaIds: [] });
  const fitting = placesFor(templateId);
  const offered = places.all.filter(
    place =>
      fitting.includes(place) || [...classIds, ...(assignment?.classIds ?? [])].includes(place.id)
  );
  const fixed = assignment?.begun === true;
  const closed = useApiQuery('getKindergarten', {
    id: useMembership().kindergartenId,
  }).data?.closedDays.some(({ from, to }) => from <= firstDueOn && firstDueOn <= to);
  const byDate = repeat === 'weekly' || repeat === 'monthly';

  const chooseTemplate = (id: string) => {
    const kept = placesFor(id).filter(place => classIds.includes(place.id));
    form.setValue('templateId', id, { shouldDirty: true, shouldValidate: true });
    form.setValue(
      'classIds',
      kept.map(place => place.id)
    );
  };

  return (
    <FormSheet
      title={assignment ? 'Change the assignment' : 'Assign a self-check'}
      saveTitle={assignment ? 'Save' : 'Assign'}
      onSave={() => void save()}
      {...{ state, onClose }}
    >
      {fixed ? (
        <Text color="muted">
          {`“${assignment.templateName}”. ${rhythmText(assignment)}. Whoever joins starts with the next check. Whoever leaves keeps the checks that are past or begun.`}
        </Text>
      ) : (
        <SelectField
          label="Self-check"
          options={namedChoices(templates)}
          error={form.formState.errors.templateId?.message}
          value={templateId}
          onChange={chooseTemplate}
        />
      )}
      <Controller
        control={control}
        name="classIds"
        render={({ field: { value, onChange }, fieldState }) => (
          <Ticks
            label={fitting.some(place => place.isArea) ? 'Areas' : 'Classes'}
            options={namedChoices(offered)}
            none="Add a class from Home first."
            error={fieldState.error?.message}
            {...{ value, onChange }}
          />
        )}
      />
      {!fixed && (
        <>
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
          {repeat === 'daily' && (
            <Controller
              control={control}
              name="weekdays"
              render={({ field: { value, onChange }, fieldState }) => (
                <Ticks
                  label="Days"
                  options={WEEKDAYS}
                  error={fieldState.error?.message}
                  {...{ value, onChange }}
                />
              )}
            />
          )}
          <FormDate
            control={control}
            name="firstDueOn"
            label={
              { none: 'Due', daily: 'From', weekly: 'First due', monthly: 'First due' }[repeat]
            }
            hint={
              closed
                ? 'You are closed that day, so no check falls due on it.'
                : byDate && dateField.safeParse(firstDueOn).success
                  ? rhythmText({ repeat, firstDueOn, weekdays: null })
                  : undefined
            }
          />
        </>
      )}
      {repeat !== 'none' && (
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
