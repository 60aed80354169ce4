import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, usePalette } from '@/config/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around it carries the name. */
export const Icon = ({ name, size = 20, color = 'muted' }: IconProps) => (
  <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />
);
