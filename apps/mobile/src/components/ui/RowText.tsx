import { View } from 'react-native';

import { textBasis } from '@/config/text-room';

import { Text, type TextColor } from './Text';

interface RowTextProps {
  title: string;
  subtitle?: string;
  color?: TextColor;
  /** Cuts the subtitle to this many lines. */
  subtitleLines?: number;
}

export const RowText = ({ title, subtitle, color, subtitleLines }: RowTextProps) => (
  <View className="min-w-0 shrink grow" style={textBasis(5.5)}>
    <Text variant="strong" color={color} className="text-left">
      {title}
    </Text>
    {!!subtitle && (
      <Text variant="caption" numberOfLines={subtitleLines} className="text-left">
        {subtitle}
      </Text>
    )}
  </View>
);
