import { type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/config/theme';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { KeyboardReady } from './Layer';

export interface FieldProps extends FieldTexts, TextInputProps {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export const Field = ({
  label,
  hideLabel,
  hint,
  error,
  className,
  icon,
  secureTextEntry,
  multiline,
  autoFocus = false,
  onFocus,
  onBlur,
  ...input
}: FieldProps) => {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const takesFocus = use(KeyboardReady) && autoFocus;
  const [revealed, setRevealed] = useState(false);

  return (
    <FieldFrame {...{ label, hideLabel, hint, error, focused, className }}>
      {icon && (
        <View className="pl-3.5">
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        // `autoFocus` counts only when a field is mounted.
        key={String(takesFocus)}
        autoFocus={takesFocus}
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={palette.muted}
        secureTextEntry={secureTextEntry && !revealed}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        // 16 px: Safari zooms the page in on a field with smaller text.
        className={`min-w-0 flex-1 rounded-xl py-3 pr-3.5 font-normal text-[1rem] text-ink web:outline-none ${icon ? 'pl-2.5' : 'pl-3.5'} ${multiline ? 'native:max-h-56 min-h-28' : 'min-h-12'}`}
        {...input}
      />
      {secureTextEntry && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide what is typed' : 'Show what is typed'}
          color="muted"
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
};
