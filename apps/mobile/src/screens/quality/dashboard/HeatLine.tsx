import { Pressable, View } from 'react-native';

import { toneOf } from '@/components/quality/wording';
import { Text } from '@/components/ui';
import { formatFigure, formatPercent, type TemplateFigures } from '@sprout/core';

import type { HeatRow } from './figures';
import { fitsBeside, type HeatLayout } from './heatLayout';
import { Shade } from './Shade';

interface HeatLineProps {
  row: HeatRow;
  dimensions: TemplateFigures['dimensions'];
  layout: HeatLayout;
  onOpen: (classId: string, dimensionId: string) => void;
}

export const HeatLine = ({ row, dimensions, layout, onOpen }: HeatLineProps) => {
  const { classId, name, overall, cells } = row;
  const { nameWidth } = layout;
  const beside = fitsBeside(name, layout);

  return (
    <View role="group" aria-label={name} className={beside ? 'flex-row' : 'pt-1.5'}>
      <View
        className={beside ? 'justify-center py-0.5 pr-1' : 'flex-row items-baseline gap-2'}
        style={beside && { width: nameWidth }}
      >
        <Text variant="caption" color="ink" className="shrink tracking-tight">
          {name}
        </Text>
        {overall !== null && (
          <Text variant="tiny" color="muted">
            {formatPercent(overall)}
          </Text>
        )}
      </View>
      <View className="flex-row" style={beside ? { flex: 1 } : { marginLeft: nameWidth }}>
        {dimensions.map(dimension => {
          const percent = cells.get(dimension.id) ?? null;
          const spoken = percent === null ? 'no score' : formatPercent(percent);
          return (
            <Pressable
              key={dimension.id}
              role="button"
              aria-label={`${name}, ${dimension.name}: ${spoken}`}
              onPress={() => onOpen(classId, dimension.id)}
              className="min-h-11 flex-1 rounded-lg p-[1.5px] active:opacity-60"
            >
              <View
                className={`grow items-center justify-center overflow-hidden rounded-lg border-field ${toneOf(percent) === 'low' ? 'border-low' : 'border-card'}`}
              >
                <Shade percent={percent} />
                <Text variant="label" className="tracking-tight">
                  {formatFigure(percent)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};
