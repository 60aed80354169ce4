import { Pressable } from 'react-native';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface FieldButtonProps extends FieldTexts {
  value: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

/** Looks like a field, and opens a picker. */
export const FieldButton = ({
  value,
  placeholder,
  icon,
  onPress,
  onClear,
  ...texts
}: FieldButtonProps) => (
  <FieldFrame {...texts}>
    <Pressable
      role="button"
      aria-label={`${texts.label}: ${value ?? placeholder}`}
      onPress={onPress}
      className="min-h-12 min-w-0 flex-1 flex-row items-center gap-2 rounded-xl px-3.5 py-2 active:opacity-60"
    >
      <Text color={value ? 'ink' : 'muted'} className="min-w-0 flex-1">
        {value ?? placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </Pressable>
    {onClear && value !== undefined && (
      <IconButton icon="close" label={`Clear ${texts.label}`} color="muted" onPress={onClear} />
    )}
  </FieldFrame>
);
