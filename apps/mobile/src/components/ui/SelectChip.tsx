import { useState } from 'react';

import { Chip } from './Chip';
import { type ChoiceProps, PickerSheet } from './PickerSheet';

interface SelectChipProps<Value extends string> extends ChoiceProps<Value> {
  /** What is being chosen: the sheet's title, and the chip's own until there is a value. */
  label: string;
  selected?: boolean;
}

export const SelectChip = <Value extends string>({
  label,
  selected,
  ...choice
}: SelectChipProps<Value>) => {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(option => option.value === choice.value)?.label;

  return (
    <>
      <Chip
        title={chosen ?? label}
        label={chosen ? `${label}: ${chosen}` : label}
        icon="chevron-down"
        selected={selected}
        onPress={() => setOpen(true)}
      />
      <PickerSheet {...choice} visible={open} title={label} onClose={() => setOpen(false)} />
    </>
  );
};
