import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';

interface ScoreChoiceProps {
  value: number;
  /** What the score stands for, spoken after it. */
  meaning?: string;
  checked: boolean;
  /** The one choice of its group at which the Tab key stops. */
  tabStop: boolean;
  columns: number;
  disabled: boolean;
  onChoose: (value: number) => void;
}

/** The gap around the drawn button is part of the target, so six fit across a small phone. */
export const ScoreChoice = memo(
  ({ value, meaning, checked, tabStop, columns, disabled, onChoose }: ScoreChoiceProps) => (
    <Pressable
      role="radio"
      aria-label={meaning ? `${value}, ${meaning}` : String(value)}
      aria-checked={checked}
      tabIndex={tabStop ? 0 : -1}
      disabled={disabled}
      onPress={() => onChoose(value)}
      className="rounded-xl p-[3px] active:opacity-60"
      style={{ width: `${Math.floor(10_000 / columns) / 100}%` }}
    >
      <View
        className={`min-h-11 items-center justify-center rounded-xl border-field ${checked ? 'border-action bg-action' : disabled ? 'border-page bg-page' : 'border-line bg-card'}`}
      >
        <Text variant="strong" color={checked ? 'on-action' : disabled ? 'muted' : 'ink'}>
          {value}
        </Text>
      </View>
    </Pressable>
  )
);
ScoreChoice.displayName = 'ScoreChoice';
