import type { ReactNode } from 'react';

import { CheckRow } from './CheckRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  hint?: string;
  /** Such as a child's photo. */
  leading?: ReactNode;
}

export interface ChoiceProps<Value extends string> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface PickerSheetProps<Value extends string> extends ChoiceProps<Value> {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export const PickerSheet = <Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: PickerSheetProps<Value>) => (
  <Sheet {...sheet}>
    {options.length === 0 && <Text color="muted">There is nothing to choose from yet.</Text>}
    <RowGroup role="radiogroup" aria-label={sheet.title}>
      {options.map(option => (
        <CheckRow
          key={option.value}
          radio
          title={option.label}
          subtitle={option.hint}
          leading={option.leading}
          checked={option.value === value}
          onChange={() => {
            sheet.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </RowGroup>
  </Sheet>
);
