import { Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { textBasis, textWidth } from '@/config/text-room';

import { choosable } from './choosable';
import type { Choice, ChoiceProps } from './PickerSheet';
import { Text } from './Text';

/** Estimates, in px, of a small label's letter, a segment's padding and the screen's margins. */
const LETTER = 6.8;
const PADDING = 10;
const MARGINS = 32;

interface SegmentedProps<Value extends string> extends ChoiceProps<Value> {
  /** Makes it a form's input: a radio group under this label, in place of tabs. */
  label?: string;
}

export const Segmented = <Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentedProps<Value>) => {
  const { width, fontScale } = useWindowDimensions();
  const many = options.length > 3;
  const needed = options.reduce(
    (sum, option) => sum + option.label.length * LETTER * fontScale + PADDING,
    MARGINS
  );
  // Up to three share the width equally. More take what each needs, or two columns if that is too much.
  const sizeOf = ({ label: text }: Choice): ViewStyle => {
    const rems = (text.length * LETTER + PADDING) / 16;
    if (!many) return textBasis(Math.max(5.25, rems));
    return needed > width ? { flexBasis: '40%', minWidth: textWidth(rems) } : {};
  };

  return (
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
              {...choosable(() => onChange(option.value))}
              className="min-h-11 min-w-11 max-w-full grow rounded-xl p-[3px] active:opacity-60"
              style={sizeOf(option)}
            >
              <View
                className={`grow items-center justify-center rounded-[9px] px-0.5 py-1 ${chosen ? 'bg-card' : 'bg-transparent'}`}
              >
                <Text
                  variant={many ? 'tiny' : 'label'}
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
};
