import { useState } from 'react';

import { Field } from '@/components/ui';
import { wholeNumber } from '@sprout/core';

import { type ScoreInputProps, useScore } from './useScore';

/** A typed score. Text that is no valid score stays in the field, and leaves the line unscored. */
export const ScoreNumber = ({ target, lineId, label, min, max, disabled }: ScoreInputProps) => {
  const [value, setValue] = useScore(target, lineId);
  const [refused, setRefused] = useState<{ text: string; error?: string } | null>(null);
  const shown = value === null ? refused : { text: String(value), error: undefined };

  const change = (text: string) => {
    const digits = text.normalize('NFKC').trim();
    const score = wholeNumber(min, max).safeParse(/^\d+$/.test(digits) ? Number(digits) : NaN);
    setRefused(score.success || !digits ? null : { text, error: score.error.issues[0]?.message });
    setValue(score.data ?? null);
  };

  return (
    <Field
      label={label}
      hideLabel
      hint={`${min} to ${max} points`}
      error={shown?.error}
      value={shown?.text ?? ''}
      placeholder="Score"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      readOnly={disabled}
      onChangeText={change}
    />
  );
};
