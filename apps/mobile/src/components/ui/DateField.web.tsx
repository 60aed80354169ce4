import { useState } from 'react';

import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

export const DateField = ({
  value,
  onChange,
  min,
  max = '9999-12-31',
  ...texts
}: DateFieldProps) => {
  const [focused, setFocused] = useState(false);

  return (
    <FieldFrame {...texts} focused={focused}>
      <input
        type="date"
        aria-label={texts.label}
        aria-invalid={!!texts.error}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        className="min-h-12 w-full min-w-0 rounded-xl bg-card px-3.5 font-normal text-[1rem] text-ink outline-none"
      />
    </FieldFrame>
  );
};
