import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { countOf } from '@/utils/wording';

interface WeakSpotsProps {
  /** One line for each class, the lowest first. */
  spots: string[];
}

const SHOWN = 3;

export const WeakSpots = ({ spots }: WeakSpotsProps) =>
  spots.length > 0 && (
    <View className="gap-x-5 rounded-lg bg-low-tint px-2.5 py-2 lg:flex-row lg:flex-wrap">
      <View className="flex-row items-center gap-1.5">
        <Icon name="flag" size={14} color="low" />
        <Text variant="label" color="low" className="shrink">
          {`${countOf(spots.length, 'class needs', 'classes need')} help`}
        </Text>
      </View>
      {spots.slice(0, SHOWN).map((spot, index) => (
        <Text key={index} variant="caption" color="ink">
          {spot}
        </Text>
      ))}
      {spots.length > SHOWN && (
        <Text
          variant="caption"
          color="ink"
        >{`and ${spots.length - SHOWN} more, outlined below`}</Text>
      )}
    </View>
  );
