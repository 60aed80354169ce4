import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to react-hook-form. It shows the schema's error, or the server's. */
export const FormField = <Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
};
