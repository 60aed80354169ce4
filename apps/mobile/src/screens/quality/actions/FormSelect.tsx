import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { type Choice, SelectField } from '@/components/ui';

interface FormSelectProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  options: Choice[];
}

export const FormSelect = <Values extends FieldValues, Output>({
  control,
  name,
  ...select
}: FormSelectProps<Values, Output>) => (
  <Controller
    control={control}
    name={name}
    render={({ field: { value, onChange }, fieldState }) => (
      <SelectField {...select} {...{ value, onChange }} error={fieldState.error?.message} />
    )}
  />
);
