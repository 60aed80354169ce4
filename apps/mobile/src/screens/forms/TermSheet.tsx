import { z } from 'zod';

import { FormDate, optionalDate, requiredDate } from '@/components/common/FormDate';
import { Button, ButtonRow, FormField, InlineMessage, Sheet } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { nameField, plusDays, type Term } from '@sprout/core';

interface TermSheetProps {
  /** Absent for a new one. */
  term?: Term;
  /** The latest term, after whose end a new one starts. */
  previous?: Term;
  onClose: () => void;
}

const schema = z.object({ name: nameField, startsOn: requiredDate, endsOn: optionalDate });

export const TermSheet = ({ term, previous, onClose }: TermSheetProps) => {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const create = useApiWrite('createTerm');
  const update = useApiWrite('updateTerm');
  const removal = useApiWrite('deleteTerm');
  const { control, submit, saving, dirty, failure } = useSubmitForm(schema, {
    name: term?.name ?? '',
    startsOn: term?.startsOn ?? (previous?.endsOn ? plusDays(previous.endsOn, 1) : today),
    endsOn: term?.endsOn ?? '',
  });

  const save = () =>
    submit(
      values =>
        term ? update.run({ ...values, id: term.id }) : create.run({ ...values, kindergartenId }),
      onClose
    );
  const remove = async ({ id, name }: Term) => {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      message: 'Only a term without assessments can be deleted.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (sure && (await removal.run({ id })).ok) onClose();
  };

  return (
    <Sheet
      visible
      title={term ? 'Edit term' : 'New term'}
      {...{ dirty, onClose }}
      footer={
        <>
          <InlineMessage text={failure ?? removal.message} />
          <ButtonRow>
            {term && (
              <Button
                title="Delete"
                variant="danger"
                loading={removal.busy}
                onPress={() => void remove(term)}
              />
            )}
            <Button title="Save" loading={saving} onPress={() => void save()} />
          </ButtonRow>
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="Families see it on reports."
        autoFocus={!term}
      />
      <FormDate control={control} name="startsOn" label="First day" />
      <FormDate
        control={control}
        name="endsOn"
        optional
        label="Last day (optional)"
        hint="Without one, it runs until the next term starts."
      />
    </Sheet>
  );
};
