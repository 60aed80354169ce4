import { Pressable } from 'react-native';

import { Card } from './Card';
import { Text, type TextColor } from './Text';

interface StatTileProps {
  value: string | number;
  label: string;
  color?: TextColor;
  onPress?: () => void;
}

const SIZE = 'grow basis-[5.5rem]';

/** One headline figure. Put several in a `flex-row flex-wrap gap-2` view. */
export const StatTile = ({ value, label, color, onPress }: StatTileProps) => {
  const tile = (
    <Card bare className={`rounded-xl px-2.5 py-2.5 ${onPress ? 'grow' : SIZE}`}>
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <Text variant="caption" className="tracking-tight">
        {label}
      </Text>
    </Card>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${SIZE} rounded-xl active:opacity-60`}>
      {tile}
    </Pressable>
  ) : (
    tile
  );
};
