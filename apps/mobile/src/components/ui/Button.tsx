import { ActivityIndicator, Pressable } from 'react-native';

import { usePalette } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { box: 'border-action bg-action', ink: 'on-action' },
  secondary: { box: 'border-action', ink: 'action' },
  plain: { box: 'border-transparent', ink: 'action' },
  danger: { box: 'border-low-tint bg-low-tint', ink: 'low' },
} as const;

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 44 px high with less padding, for cards and headers. */
  compact?: boolean;
  icon?: IconName;
  /** Shows a spinner and ignores further presses. */
  loading?: boolean;
  disabled?: boolean;
  /** The spoken name, where the title alone would be unclear. */
  label?: string;
  className?: string;
}

export const Button = ({
  title,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  label = title,
  className = '',
}: ButtonProps) => {
  const palette = usePalette();
  const { box, ink } = VARIANTS[variant];
  const size = compact ? `min-h-11 ${variant === 'plain' ? 'px-1' : 'px-3'}` : 'min-h-12 px-3';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`min-w-11 flex-row items-center justify-center gap-2 rounded-xl border-field py-1.5 active:opacity-70 ${box} ${size} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={palette[ink]} />}
      {!loading && icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} className="shrink text-center">
        {title}
      </Text>
    </Pressable>
  );
};
