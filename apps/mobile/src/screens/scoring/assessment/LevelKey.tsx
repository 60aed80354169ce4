import { View } from 'react-native';

import { Text } from '@/components/ui';

interface LevelKeyProps {
  levels: readonly string[];
  /** What each level looks like on one indicator. */
  descriptions?: readonly string[];
}

export const LevelKey = ({ levels, descriptions }: LevelKeyProps) => (
  <View className={descriptions ? 'gap-1' : 'flex-row flex-wrap gap-x-3 gap-y-0.5'}>
    {levels.map((meaning, index) => (
      <Text key={index} variant="caption" className="max-w-full">
        <Text variant="label">{index + 1}</Text> {descriptions?.[index] || meaning}
      </Text>
    ))}
  </View>
);
