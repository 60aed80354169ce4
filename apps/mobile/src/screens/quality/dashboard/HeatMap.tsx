import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, Card, Segmented, Titled } from '@/components/ui';
import { choicesOf } from '@/config/labels';
import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import type { DateRange } from '../usePeriod';
import { type HeatFigure, type HeatOrder, heatRowsOf } from './figures';
import { HeatGrid } from './HeatGrid';
import { HeatLegend } from './HeatLegend';

interface HeatMapProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
  range: DateRange | undefined;
}

const FIGURES = choicesOf<HeatFigure>({ percent: 'Average', latest: 'Latest' });
const ORDERS = {
  lowest: { title: 'Lowest first', other: 'name' },
  name: { title: 'By name', other: 'lowest' },
} as const;

export const HeatMap = ({ dashboard, template, range }: HeatMapProps) => {
  const navigation = useNavigation();
  const [order, setOrder] = useState<HeatOrder>('lowest');
  const [figure, setFigure] = useState<HeatFigure>('percent');
  const templateId = template.id;

  return (
    <Titled
      title="Score by dimension, %"
      action={
        <Button
          title={ORDERS[order].title}
          label={`Order: ${ORDERS[order].title}`}
          icon="swap-vertical"
          variant="plain"
          compact
          onPress={() => setOrder(ORDERS[order].other)}
        />
      }
    >
      <Card>
        <Segmented options={FIGURES} value={figure} onChange={setFigure} />
        <HeatGrid
          key={templateId}
          rows={heatRowsOf(dashboard, template, figure, order)}
          dimensions={template.dimensions}
          onOpen={(classId, dimensionId) =>
            navigation.navigate('QualityRecords', { classId, dimensionId, templateId, ...range })
          }
        />
        <HeatLegend />
      </Card>
    </Titled>
  );
};
