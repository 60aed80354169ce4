import { useWatch } from 'react-hook-form';

import { FormSheet } from '@/components/common';
import { Button, CheckRow, FormField, InlineMessage, Titled } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { countOf, dotted } from '@/utils/wording';
import { operations } from '@sprout/core';

import { FewRows } from '../parts/FewRows';
import type { Unfinished } from '../useUnfinished';

interface ExcuseSheetProps {
  /** Overdue, the earliest first. */
  checks: Unfinished[];
  onClose: () => void;
}

const schema = operations.excuseChecks.input.pick({ ids: true, reason: true });

export const ExcuseSheet = ({ checks, onClose }: ExcuseSheetProps) => {
  const { kindergartenId } = useMembership();
  const excuse = useApiWrite('excuseChecks');
  const state = useSubmitForm(schema, {
    ids: checks.length === 1 ? [checks[0]!.id] : [],
    reason: '',
  });
  const { control, form } = state;
  const ids = new Set(useWatch({ control, name: 'ids' }));
  const chosen = checks.filter(({ id }) => ids.has(id));
  const begun = chosen.filter(({ raterId }) => raterId !== null).length;
  const all = chosen.length === checks.length;

  const tick = (some: Unfinished[], on: boolean) => {
    const next = checks.filter(check => (some.includes(check) ? on : ids.has(check.id)));
    form.setValue(
      'ids',
      next.map(({ id }) => id),
      { shouldValidate: form.formState.isSubmitted }
    );
  };

  const save = () =>
    state.submit(
      ({ reason }) => excuse.run({ kindergartenId, reason, ids: chosen.map(({ id }) => id) }),
      () => {
        toast('Excused');
        onClose();
      }
    );

  return (
    <FormSheet
      title="Excuse missed checks"
      saveTitle={chosen.length > 0 ? `Excuse ${countOf(chosen.length, 'check')}` : 'Excuse'}
      onSave={() => void save()}
      {...{ state, onClose }}
    >
      <FormField
        control={control}
        name="reason"
        label="Reason"
        hint="They count as excused, and do not come back."
      />
      <InlineMessage
        tone="mid"
        text={
          begun > 0
            ? `The scores already entered in ${countOf(begun, 'check')} are discarded.`
            : null
        }
      />
      <InlineMessage text={form.formState.errors.ids?.message} />
      <Titled
        title="Overdue"
        action={
          <Button
            title={all ? 'Clear' : `Select all ${checks.length}`}
            variant="plain"
            compact
            onPress={() => tick(checks, !all)}
          />
        }
      >
        <FewRows
          items={checks}
          first={20}
          row={check => (
            <CheckRow
              key={check.id}
              title={check.className}
              subtitle={dotted(
                check.templateName,
                `due ${shortDay(check.dueOn!)}`,
                check.raterId && 'begun'
              )}
              checked={ids.has(check.id)}
              onChange={on => tick([check], on)}
            />
          )}
        />
      </Titled>
    </FormSheet>
  );
};
