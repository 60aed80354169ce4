import { View } from 'react-native';

import { BANDS } from '@/components/quality/wording';
import { Text } from '@/components/ui';
import { TONES } from '@/config/theme';

export const HeatLegend = () => (
  <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
    {Object.values(BANDS).map(({ tone, label }) => (
      <View key={tone} className="flex-row items-center gap-1.5">
        <View
          className={`h-3.5 w-3.5 rounded ${TONES[tone].tint} ${tone === 'low' ? 'border-field border-low' : ''}`}
        />
        <Text variant="caption">{label}</Text>
      </View>
    ))}
  </View>
);
