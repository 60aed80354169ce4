import { useState } from 'react';

import { TermFields } from '@/components/forms/TermFields';
import {
  mayPlaceTerm,
  nextTermStart,
  termFormSchema,
  type TermValues,
} from '@/components/forms/termForm';
import { Button, ButtonRow, InlineMessage, Sheet } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { longDay } from '@/utils/dates';
import type { Term } from '@sprout/core';

interface TermSheetProps {
  /** Absent for a new one. */
  term?: Term;
  /** All of them, oldest first. */
  terms: Term[];
  onClose: () => void;
}

const fieldsOf = ({ name, startsOn, endsOn, assessmentsDueOn }: Term): TermValues => ({
  name,
  startsOn,
  endsOn,
  assessmentsDueOn,
});
const dayText = (day: string | null): string => (day ? longDay(day) : '(none)');

export const TermSheet = ({ term, terms, onClose }: TermSheetProps) => {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const [opened] = useState(term);
  // A save whose answer was lost may show among the terms, and does not overlap itself.
  const [others] = useState(() => terms.filter(({ id }) => id !== term?.id));
  const editor = useRecordEditor({
    create: 'createTerm',
    update: 'updateTerm',
    opened,
    fieldsOf,
    names: {
      name: 'Name',
      startsOn: ['First day', dayText],
      endsOn: ['Last day', dayText],
      assessmentsDueOn: ['Assessments due by', dayText],
    },
  });
  const use = useApiQuery('getTermUse', term ? { id: term.id } : null).data;
  const removal = useApiWrite('deleteTerm');
  const { control, submit, saving, dirty, failure } = useSubmitForm(termFormSchema, {
    name: term?.name ?? '',
    startsOn: term?.startsOn ?? nextTermStart(terms, today),
    endsOn: term?.endsOn ?? '',
    assessmentsDueOn: term?.assessmentsDueOn ?? '',
  });

  const save = () =>
    submit(async values => {
      const moved = values.startsOn !== term?.startsOn || values.endsOn !== term.endsOn;
      if (moved && !(await mayPlaceTerm(values, others, today))) return undefined;
      const outcome = await editor.save(values, { kindergartenId });
      if (outcome.ok) onClose();
      return outcome;
    });
  const remove = async ({ id, name }: Term) => {
    const sure = await confirm({
      title: `Delete “${name}”?`,
      message: 'It has no assessments. Any excusals for it go too.',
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
            {term && use?.inUse === false && (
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
      <TermFields control={control} autoFocus={!term} />
    </Sheet>
  );
};
