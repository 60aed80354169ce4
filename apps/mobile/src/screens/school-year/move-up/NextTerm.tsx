import { useState } from 'react';

import { FormSheet } from '@/components/common';
import { TermFields } from '@/components/forms/TermFields';
import { mayPlaceTerm, termFormSchema, type TermValues } from '@/components/forms/termForm';
import { CheckRow, ListRow, RowGroup, Titled } from '@/components/ui';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { useToday } from '@/hooks/useToday';
import { longDay } from '@/utils/dates';
import { type Term, termKey } from '@sprout/core';

export interface TermPlan {
  wanted: boolean;
  values: TermValues;
}

interface NextTermProps {
  plan: TermPlan;
  terms: Term[];
  onChange: (plan: TermPlan) => void;
}

const NextTermSheet = ({
  plan: { values },
  terms,
  onChange,
  onClose,
}: NextTermProps & { onClose: () => void }) => {
  const today = useToday();
  const state = useSubmitForm(termFormSchema, {
    ...values,
    endsOn: values.endsOn ?? '',
    assessmentsDueOn: values.assessmentsDueOn ?? '',
  });
  const finish = state.form.handleSubmit(async typed => {
    if (terms.some(({ name }) => termKey(name) === termKey(typed.name))) {
      return state.form.setError('name', { message: 'Another term has this name' });
    }
    if (!(await mayPlaceTerm(typed, terms, today))) return;
    onChange({ wanted: true, values: typed });
    onClose();
  });

  return (
    <FormSheet title="Next term" state={state} saveTitle="Done" onSave={finish} onClose={onClose}>
      <TermFields control={state.control} />
    </FormSheet>
  );
};

export const NextTerm = ({ plan, terms, onChange }: NextTermProps) => {
  const [editing, setEditing] = useState(false);
  const { name, startsOn, endsOn } = plan.values;

  return (
    <Titled title="Next term">
      <RowGroup>
        <CheckRow
          title="Add a term"
          subtitle={terms.at(-1) && `The last one so far is ${terms.at(-1)?.name}.`}
          checked={plan.wanted}
          onChange={wanted => (wanted ? setEditing(true) : onChange({ ...plan, wanted }))}
        />
        {plan.wanted && (
          <ListRow
            title={name}
            subtitle={
              endsOn ? `${longDay(startsOn)} – ${longDay(endsOn)}` : `From ${longDay(startsOn)}`
            }
            onPress={() => setEditing(true)}
          />
        )}
      </RowGroup>
      {editing && (
        <NextTermSheet {...{ plan, terms, onChange }} onClose={() => setEditing(false)} />
      )}
    </Titled>
  );
};
