import { View } from 'react-native';

import { type Tone, TONES } from '@/config/theme';

import { Text } from './Text';

interface BadgeProps {
  text: string;
  tone?: Tone;
  className?: string;
}

export const Badge = ({ text, tone = 'neutral', className = '' }: BadgeProps) => (
  <View className={`max-w-40 rounded-full px-2.5 py-1 ${TONES[tone].tint} ${className}`}>
    <Text variant="tiny" color={TONES[tone].ink} className="text-center">
      {text}
    </Text>
  </View>
);
