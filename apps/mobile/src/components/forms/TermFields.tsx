import type { Control } from 'react-hook-form';

import { FormDate } from '@/components/common/FormDate';
import { FormField } from '@/components/ui';

import type { TermValues, TypedTerm } from './termForm';

interface TermFieldsProps {
  control: Control<TypedTerm, unknown, TermValues>;
  autoFocus?: boolean;
}

export const TermFields = ({ control, autoFocus }: TermFieldsProps) => (
  <>
    <FormField
      control={control}
      name="name"
      label="Name"
      hint="Families see it on reports."
      autoFocus={autoFocus}
    />
    <FormDate control={control} name="startsOn" label="First day" />
    <FormDate
      control={control}
      name="endsOn"
      optional
      label="Last day (optional)"
      hint="Without one, it runs until the next term starts."
    />
    <FormDate
      control={control}
      name="assessmentsDueOn"
      optional
      label="Assessments due by (optional)"
      hint="Home then lists them only as this day nears."
    />
  </>
);
