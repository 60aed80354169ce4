import { selectionAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radioKeys } from './radioKeys';
import { ScoreChoice } from './ScoreChoice';

export interface ScoreInputProps {
  label: string;
  min: number;
  max: number;
  value: number | null;
  /** What each score means, from `min` up. */
  meanings?: readonly string[];
  disabled: boolean;
  onChange: (value: number | null) => void;
}

const TARGET = 44;
const PAGE_WIDTH = 680;
const MARGINS = 54;

/** As few rows as keep every target wide enough, filled evenly: 6 + 5, never 10 + 1. */
const columnsFor = (count: number, windowWidth: number): number => {
  const fit = Math.max(1, Math.floor((Math.min(windowWidth, PAGE_WIDTH) - MARGINS) / TARGET));
  return Math.ceil(count / Math.ceil(count / fit));
};

export const ScoreButtons = ({
  label,
  min,
  max,
  value,
  meanings,
  disabled,
  onChange,
}: ScoreInputProps) => {
  const values = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const columns = columnsFor(values.length, useWindowDimensions().width);

  const choose = useCallback(
    (chosen: number) => {
      onChange(chosen);
      void selectionAsync();
    },
    [onChange]
  );

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="-m-[3px] flex-row flex-wrap"
      {...(!disabled && radioKeys(values, onChange))}
    >
      {values.map((choice, index) => (
        <ScoreChoice
          key={choice}
          value={choice}
          meaning={meanings?.[index]}
          checked={choice === value}
          tabStop={choice === (value ?? min)}
          columns={columns}
          disabled={disabled}
          onChoose={choose}
        />
      ))}
    </View>
  );
};
