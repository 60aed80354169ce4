import { Pressable, View } from 'react-native';

import { textBasis } from '@/config/text-room';

import { Card } from './Card';
import { Text, type TextColor } from './Text';

interface StatTileProps {
  value: string | number;
  label: string;
  color?: TextColor;
  onPress?: () => void;
}

/** One headline figure. Put several in a `flex-row flex-wrap gap-2` view. */
export const StatTile = ({ value, label, color, onPress }: StatTileProps) => {
  const basis = textBasis(Math.max(5, String(value).length * 1.25));
  const tile = (
    <Card bare className="grow rounded-xl px-2.5 py-2.5">
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <Text variant="caption" className="tracking-tight">
        {label}
      </Text>
    </Card>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className="grow rounded-xl active:opacity-60"
      style={basis}
    >
      {tile}
    </Pressable>
  ) : (
    <View className="grow" style={basis}>
      {tile}
    </View>
  );
};
