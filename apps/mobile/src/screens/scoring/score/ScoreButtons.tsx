import { selectionAsync } from 'expo-haptics';
import { memo, useCallback } from 'react';

import { YES_NO } from '@/components/quality/wording';
import { useWidths } from '@/hooks/useWidths';

import { ScoreChoice } from './ScoreChoice';
import { ScoreGroup } from './ScoreGroup';
import { type ScoreInputProps, useScore } from './useScore';

const TARGET = 44;
const MARGINS = 54;

/** As few rows as keep every target wide enough, filled evenly: 6 + 5, never 10 + 1. */
const columnsFor = (count: number, pageWidth: number): number => {
  const fit = Math.max(1, Math.floor((pageWidth - MARGINS) / TARGET));
  return Math.ceil(count / Math.ceil(count / fit));
};

export const ScoreButtons = memo(
  ({ target, lineId, label, min, max, meanings, disabled }: ScoreInputProps) => {
    const [score, setScore] = useScore(target, lineId);
    const values = Array.from({ length: max - min + 1 }, (_, index) => min + index);
    const columns = columnsFor(values.length, useWidths().page);
    const words = min === 0 && max === 1 ? YES_NO : undefined;

    const choose = useCallback(
      (chosen: number) => {
        setScore(chosen);
        void selectionAsync();
      },
      [setScore]
    );

    return (
      <ScoreGroup label={label} values={values} onKey={disabled ? undefined : setScore}>
        {values.map((value, index) => (
          <ScoreChoice
            key={value}
            value={value}
            text={words?.[index] ?? String(value)}
            label={words?.[index] ?? (meanings ? `${value}, ${meanings[index]}` : String(value))}
            checked={value === score}
            tabStop={value === (score ?? min)}
            width={`${Math.floor(10_000 / columns) / 100}%`}
            disabled={disabled}
            onChoose={choose}
          />
        ))}
      </ScoreGroup>
    );
  }
);
ScoreButtons.displayName = 'ScoreButtons';
