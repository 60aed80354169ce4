import { Pressable } from 'react-native';

import { Icon } from '@/components/ui';
import { choosable } from '@/components/ui/choosable';

export interface TickProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A table's check box. */
export const Tick = ({ label, checked, onChange }: TickProps) => (
  <Pressable
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    {...choosable(() => onChange(!checked))}
    className="-mx-2 size-11 items-center justify-center active:opacity-60"
  >
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={22}
      color={checked ? 'action' : 'muted'}
    />
  </Pressable>
);
