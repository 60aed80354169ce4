import { useState } from 'react';

import { FieldButton } from './FieldButton';
import type { FieldTexts } from './FieldFrame';
import { type ChoiceProps, PickerSheet } from './PickerSheet';

interface SelectFieldProps<Value extends string> extends ChoiceProps<Value>, FieldTexts {
  placeholder?: string;
}

export const SelectField = <Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...texts
}: SelectFieldProps<Value>) => {
  const [open, setOpen] = useState(false);

  return (
    <>
      <FieldButton
        {...texts}
        value={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        {...{ options, value, onChange }}
        visible={open}
        title={texts.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
};
