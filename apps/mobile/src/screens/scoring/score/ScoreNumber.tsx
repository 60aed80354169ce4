import { useState } from 'react';

import { Field } from '@/components/ui';
import { editValue } from '@/services/sync/drafts';
import { wholeNumber } from '@sprout/core';

import { type ScoreInputProps, useScore } from './useScore';

interface Typed {
  text: string;
  score: number | null;
  error?: string;
}

/**
 * A typed score. Text that is no valid score stays in the field, and leaves the line unscored.
 * A colleague's score never takes its place between two digits.
 */
export const ScoreNumber = ({ target, lineId, label, min, max, disabled }: ScoreInputProps) => {
  const [value] = useScore(target, lineId);
  const [typed, setTyped] = useState<Typed | null>(null);
  // Clear and N/A leave a phone's keyboard open.
  if (value === null && typed && typed.score !== null) setTyped(null);

  const change = (text: string) => {
    const digits = text.normalize('NFKC').trim();
    const parsed = wholeNumber(min, max).safeParse(/^\d+$/.test(digits) ? Number(digits) : NaN);
    const score = parsed.data ?? null;
    editValue(target, { id: lineId, field: 'score' }, score, typed?.score ?? undefined);
    setTyped({ text, score, error: digits ? parsed.error?.issues[0]?.message : undefined });
  };
  const shown = typed?.score === null && value !== null ? null : typed;

  return (
    <Field
      label={label}
      hideLabel
      hint={`${min} to ${max} points`}
      error={shown?.error}
      value={shown?.text ?? String(value ?? '')}
      placeholder="Score"
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      readOnly={disabled}
      onChangeText={change}
      onBlur={() => setTyped(now => (now?.error ? now : null))}
    />
  );
};
