import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import type { QualityDashboard } from '@sprout/core';

import type { DateRange } from '../usePeriod';
import { type HeatOrder, heatRowsOf, type TemplateFigures, weakSpotsOf } from './figures';
import { HeatGrid } from './HeatGrid';
import { HeatLegend } from './HeatLegend';
import { WeakSpots } from './WeakSpots';

interface HeatMapProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
  range: DateRange | undefined;
}

const ORDERS = {
  lowest: { title: 'Lowest first', other: 'name' },
  name: { title: 'By name', other: 'lowest' },
} as const;

export const HeatMap = ({ dashboard, template, range }: HeatMapProps) => {
  const navigation = useNavigation();
  const [order, setOrder] = useState<HeatOrder>('lowest');
  const rows = heatRowsOf(dashboard, template, order);
  const weakSpots = weakSpotsOf(heatRowsOf(dashboard, template, 'lowest'), template);

  return (
    <Card>
      <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" aria-level={2} variant="strong">
          Score by class, %
        </Text>
        <Button
          title={ORDERS[order].title}
          label={`Order: ${ORDERS[order].title}`}
          icon="swap-vertical"
          variant="plain"
          compact
          onPress={() => setOrder(ORDERS[order].other)}
        />
      </View>
      <WeakSpots spots={weakSpots} />
      <HeatGrid
        key={template.id}
        rows={rows}
        dimensions={template.dimensions}
        onOpen={(classId, dimensionId) =>
          navigation.navigate('QualityRecords', {
            classId,
            dimensionId,
            templateId: template.id,
            ...range,
          })
        }
      />
      <HeatLegend />
    </Card>
  );
};
