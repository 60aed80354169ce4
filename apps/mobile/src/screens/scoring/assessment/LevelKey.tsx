import { View } from 'react-native';

import { Text } from '@/components/ui';

interface LevelKeyProps {
  levels: readonly string[];
}

export const LevelKey = ({ levels }: LevelKeyProps) => (
  <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
    {levels.map((meaning, index) => (
      <Text key={index} variant="caption" className="max-w-full">
        <Text variant="label">{index + 1}</Text> {meaning}
      </Text>
    ))}
  </View>
);
