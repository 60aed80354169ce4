import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

interface ScoredCountProps {
  scored: number;
  total: number;
}

export const ScoredCount = ({ scored, total }: ScoredCountProps) => (
  <View className="-my-1 flex-row items-center gap-2.5">
    <ProgressBar value={scored} max={total} label="Scored" className="flex-1" />
    <Text variant="label" color="muted">{`${scored} of ${total}`}</Text>
  </View>
);
