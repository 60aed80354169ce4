import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { choosable } from './choosable';
import { Icon } from './Icon';
import { RowText } from './RowText';

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

interface CheckRowProps {
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One of several, of which only one is chosen. */
  radio?: boolean;
  leading?: ReactNode;
  disabled?: boolean;
}

export const CheckRow = ({
  title,
  subtitle,
  checked,
  onChange,
  radio = false,
  leading,
  disabled = false,
}: CheckRowProps) => {
  const role = radio ? 'radio' : 'checkbox';

  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      {...choosable(() => onChange(!checked))}
      className={`min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      {leading}
      <RowText title={title} subtitle={subtitle} />
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        size={24}
        color={checked ? 'action' : 'muted'}
      />
    </Pressable>
  );
};
