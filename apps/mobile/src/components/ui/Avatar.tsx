import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/config/theme';
import { initialsOf } from '@/utils/wording';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name?: string;
  /** Drawn in place of initials. */
  icon?: IconName;
  size?: number;
  tone?: Tone;
  /** A photo, laid over the initials so that they show until it has loaded. */
  children?: ReactNode;
}

export const Avatar = ({ name = '', icon, size = 36, tone = 'action', children }: AvatarProps) => (
  <View
    aria-hidden
    className={`items-center justify-center overflow-hidden rounded-full ${TONES[tone].tint}`}
    style={{ width: size, height: size }}
  >
    {icon ? (
      <Icon name={icon} size={size / 2} color={TONES[tone].ink} />
    ) : (
      <Text
        variant="label"
        color={TONES[tone].ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {initialsOf(name)}
      </Text>
    )}
    {children && <View className="absolute inset-0">{children}</View>}
  </View>
);
