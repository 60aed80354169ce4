import { ActivityIndicator, Pressable } from 'react-native';

import { type ColorName, usePalette } from '@/config/theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'action',
  size = 22,
  loading = false,
  disabled = false,
  className = '',
}: IconButtonProps) => {
  const palette = usePalette();

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Pressable>
  );
};
