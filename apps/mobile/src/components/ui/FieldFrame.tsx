import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useSpoken } from './useSpoken';

export interface FieldTexts {
  label: string;
  /** Keeps the label for screen readers only, as on a search box. */
  hideLabel?: boolean;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  className?: string;
}

interface FieldFrameProps extends FieldTexts {
  focused?: boolean;
  children: ReactNode;
}

/** The label, border and message that every kind of input shares. */
export const FieldFrame = ({
  label,
  hideLabel = false,
  hint,
  error,
  focused = false,
  className = '',
  children,
}: FieldFrameProps) => {
  useSpoken(error && `${label}: ${error}`);
  const restingBorder = error ? 'border-low' : 'border-edge';

  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <View
        className={`flex-row items-center rounded-xl border-field bg-card ${focused ? 'border-action' : restingBorder}`}
      >
        {children}
      </View>
      {!!error && (
        <Text role="alert" variant="caption" color="low">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
};
