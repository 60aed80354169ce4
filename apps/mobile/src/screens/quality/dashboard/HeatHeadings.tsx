import { View } from 'react-native';

import { Text } from '@/components/ui';

import type { TemplateFigures } from './figures';
import type { HeatLayout } from './heatLayout';

interface HeatHeadingsProps {
  dimensions: TemplateFigures['dimensions'];
  layout: HeatLayout;
}

/** Hidden from screen readers, because each cell names its own dimension. */
export const HeatHeadings = ({ dimensions, layout }: HeatHeadingsProps) => {
  const { nameWidth, staggered } = layout;
  const last = dimensions.length - 1;

  // A staggered heading borrows half of each neighbouring column.
  const line = (parity: number) => (
    <View className="flex-row items-end">
      {parity === 1 && <View style={{ flex: 0.5 }} />}
      {dimensions.map(({ id, name }, index) => {
        if (staggered && index % 2 !== parity) return null;
        const edge = staggered && (index === 0 || index === last);
        const borrowed = staggered ? Number(index > 0) / 2 + Number(index < last) / 2 : 0;
        const side = index === 0 ? 'items-start' : 'items-end';
        return (
          <View
            key={id}
            className={`min-w-0 ${edge ? side : 'items-center'}`}
            style={{ flex: 1 + borrowed }}
          >
            <Text
              variant="tiny"
              color="muted"
              className={`max-w-full px-0.5 text-center ${edge ? 'min-w-[66%]' : ''}`}
            >
              {name}
            </Text>
          </View>
        );
      })}
      {staggered && last % 2 !== parity && <View style={{ flex: 0.5 }} />}
    </View>
  );

  return (
    <View aria-hidden className="gap-0.5 pb-0.5 pt-1" style={{ marginLeft: nameWidth }}>
      {line(0)}
      {staggered && (
        <View>
          <View className="absolute inset-0 flex-row">
            {dimensions.map(({ id }, index) => (
              <View key={id} className="flex-1 items-center">
                {index % 2 === 0 && <View className="w-px flex-1 bg-line" />}
              </View>
            ))}
          </View>
          {line(1)}
        </View>
      )}
    </View>
  );
};
