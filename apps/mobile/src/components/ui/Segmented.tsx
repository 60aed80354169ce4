import { Pressable, View } from 'react-native';

import type { ChoiceProps } from './PickerSheet';
import { Text } from './Text';

interface SegmentedProps<Value extends string> extends ChoiceProps<Value> {
  /** Makes it a form's input: a radio group under this label, in place of tabs. */
  label?: string;
}

export const Segmented = <Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentedProps<Value>) => (
  <View className="gap-1.5">
    {!!label && <Text variant="strong">{label}</Text>}
    <View
      role={label ? 'radiogroup' : 'tablist'}
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-line"
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={label ? 'radio' : 'tab'}
            {...(label ? { 'aria-checked': chosen } : { 'aria-selected': chosen })}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 max-w-full grow rounded-xl p-[3px] active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-[9px] px-1 py-1 ${chosen ? 'bg-card' : 'bg-transparent'}`}
            >
              <Text
                variant={options.length > 3 ? 'tiny' : 'label'}
                color={chosen ? 'action' : 'ink'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  </View>
);
