import type { ComponentProps } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { z } from 'zod';

import { DateField } from '@/components/ui';
import { dateField } from '@sprout/core';

interface FormDateProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof DateField>,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export const requiredDate = z.string().min(1, 'Required').pipe(dateField);

export const optionalDate = z
  .string()
  .transform(date => date || null)
  .pipe(dateField.nullable());

export const FormDate = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormDateProps<Values, Output>) => {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  return <DateField {...rest} {...{ value, onChange }} error={fieldState.error?.message} />;
};
