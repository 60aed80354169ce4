import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { TemplateFigures } from '@sprout/core';

import { type HeatLayout, turnedLength } from './heatLayout';

interface HeatHeadingsProps {
  dimensions: TemplateFigures['dimensions'];
  layout: HeatLayout;
}

/**
 * Each stands right above its column, turned on its side where a word would not fit across.
 * They are hidden from screen readers, because each cell names its own dimension.
 */
export const HeatHeadings = ({ dimensions, layout }: HeatHeadingsProps) => {
  const length = turnedLength(
    dimensions.map(({ name }) => name),
    layout
  );

  return (
    <View aria-hidden className="flex-row pb-1 pt-1.5" style={{ marginLeft: layout.nameWidth }}>
      {dimensions.map(({ id, name }) =>
        length === null ? (
          <View key={id} className="min-w-0 flex-1 justify-end px-0.5">
            <Text variant="tiny" color="muted" className="text-center">
              {name}
            </Text>
          </View>
        ) : (
          <View key={id} className="flex-1 items-center justify-center" style={{ height: length }}>
            <View className="absolute" style={{ width: length, transform: [{ rotate: '-90deg' }] }}>
              <Text variant="tiny" color="muted" numberOfLines={2}>
                {name}
              </Text>
            </View>
          </View>
        )
      )}
    </View>
  );
};
