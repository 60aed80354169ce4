import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Mark } from '@sprout/core';

interface NotApplicableToggleProps {
  subject: string;
  checked: boolean;
  onChange: (mark: Mark) => void;
}

export const NotApplicableToggle = memo(
  ({ subject, checked, onChange }: NotApplicableToggleProps) => (
    <Pressable
      role="button"
      aria-label={`${checked ? 'Undo N/A' : 'N/A'}, not applicable: ${subject}`}
      onPress={() => onChange(checked ? null : 'notApplicable')}
      className="mr-1 min-h-11 min-w-11 items-center justify-center rounded-xl active:opacity-60"
    >
      <View className={`rounded-lg px-1.5 py-1 ${checked ? 'bg-action' : 'bg-transparent'}`}>
        <Text variant="label" color={checked ? 'on-action' : 'muted'}>
          N/A
        </Text>
      </View>
    </Pressable>
  )
);
NotApplicableToggle.displayName = 'NotApplicableToggle';
