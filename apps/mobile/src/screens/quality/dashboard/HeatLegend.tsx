import { View } from 'react-native';

import { Text } from '@/components/ui';

import { Shade } from './Shade';

const STEPS = [45, 50, 55, 60, 65, 70, 75, 80, 85, 90, 95];

export const HeatLegend = () => (
  <View aria-hidden className="w-full max-w-96 gap-0.5 self-center">
    <View className="h-2.5 flex-row overflow-hidden rounded">
      {STEPS.map(percent => (
        <View key={percent} className="flex-1">
          <Shade percent={percent + 2.5} />
        </View>
      ))}
    </View>
    <View className="flex-row">
      {STEPS.map(percent => (
        <Text key={percent} variant="axis" color="muted" className="flex-1">
          {percent % 10 === 0 ? percent : ''}
        </Text>
      ))}
    </View>
  </View>
);
