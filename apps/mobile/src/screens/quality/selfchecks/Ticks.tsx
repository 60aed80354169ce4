import { View } from 'react-native';

import { Button, Chip, ChipRow, InlineMessage, Text } from '@/components/ui';

interface TicksProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value[];
  onChange: (value: Value[]) => void;
  /** Shown when there is nothing to choose from. */
  none?: string;
  error?: string;
}

/** Chips of which any number are chosen. */
export const Ticks = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
  none,
  error,
}: TicksProps<Value>) => {
  const all = options.every(option => value.includes(option.value));

  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <View className="-my-1.5 min-h-11 flex-row items-center justify-between">
        <Text variant="strong">{label}</Text>
        {options.length > 1 && (
          <Button
            title={all ? 'Clear' : 'Select all'}
            label={`${all ? 'Clear' : 'Select all'} ${label.toLowerCase()}`}
            variant="plain"
            compact
            onPress={() => onChange(all ? [] : options.map(option => option.value))}
          />
        )}
      </View>
      <InlineMessage text={error} />
      {options.length === 0 && <Text color="muted">{none}</Text>}
      <ChipRow>
        {options.map(option => {
          const chosen = value.includes(option.value);
          const others = value.filter(other => other !== option.value);
          return (
            <Chip
              key={option.value}
              title={option.label}
              selected={chosen}
              icon={chosen ? 'checkmark' : 'add'}
              onPress={() => onChange(chosen ? others : [...value, option.value])}
            />
          );
        })}
      </ChipRow>
    </View>
  );
};
