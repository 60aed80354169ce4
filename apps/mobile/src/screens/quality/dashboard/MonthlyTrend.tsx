import { TrendLines } from '@/components/common/charts/TrendLines';
import { Card, Text, Titled } from '@/components/ui';
import { usePalette } from '@/config/theme';
import { changeBetween, formatChange, formatPercent } from '@sprout/core';

import { ClassChip } from '../parts/ClassChip';
import { monthText } from '../wording';
import { monthsOf, type TemplateFigures } from './figures';
import type { DashboardView } from './useDashboard';

interface MonthlyTrendProps {
  view: DashboardView;
  template: TemplateFigures;
}

export const MonthlyTrend = ({ view, template }: MonthlyTrendProps) => {
  const { action } = usePalette();
  const months = monthsOf(template);
  const [latest, before] = template.trend.slice(-2).reverse();
  const pattern = months.length > 12 ? 'MMM yyyy' : 'MMM';

  return (
    <Titled
      title="Trend by month"
      action={
        <ClassChip label="Trend of" classId={view.trendClassId} onChange={view.setTrendClassId} />
      }
    >
      <Card>
        {latest ? (
          <Text color="muted">
            <Text variant="title">{formatPercent(latest.percent)}</Text>
            {` in ${monthText(latest.month)}`}
            {before &&
              `, ${formatChange(changeBetween(before.percent, latest.percent))} on ${monthText(before.month)}`}
          </Text>
        ) : (
          <Text color="muted">This class has no record in the period.</Text>
        )}
        {latest && !before && (
          <Text variant="caption">Choose a longer period to compare it with other months.</Text>
        )}
        {before && (
          <TrendLines
            label={`${template.name}: average score by month`}
            categories={months.map(({ month }) => monthText(month, pattern))}
            series={[{ label: 'Average', color: action, values: months.map(m => m.percent) }]}
            max={100}
            format={formatPercent}
          />
        )}
      </Card>
    </Titled>
  );
};
