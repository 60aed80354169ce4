import { TrendLines } from '@/components/common/charts/TrendLines';
import { monthText } from '@/components/quality/wording';
import { Card, Text } from '@/components/ui';
import { usePalette } from '@/config/theme';
import {
  changeBetween,
  formatChange,
  formatPercent,
  percentScale,
  type TemplateFigures,
} from '@sprout/core';

import { monthsOf } from './figures';

interface TrendCardProps {
  template: TemplateFigures;
}

export const TrendCard = ({ template }: TrendCardProps) => {
  const { action } = usePalette();
  const months = monthsOf(template);
  const [latest, before] = template.trend.slice(-2).reverse();
  const [min, max] = percentScale(template.trend.map(({ percent }) => percent));
  const pattern = months.length > 12 ? 'MMM yyyy' : 'MMM';
  if (!latest) {
    return (
      <Card>
        <Text color="muted">This class has no record in the period.</Text>
      </Card>
    );
  }

  return (
    <Card>
      <Text color="muted">
        <Text variant="title">{formatPercent(latest.percent)}</Text>
        {` in ${monthText(latest.month)}`}
        {before &&
          `, ${formatChange(changeBetween(before.percent, latest.percent))} on ${monthText(before.month)}`}
      </Text>
      {before ? (
        <TrendLines
          label={`${template.name}: average score by month`}
          categories={months.map(({ month }) => monthText(month, pattern))}
          series={[{ label: 'Average', color: action, values: months.map(m => m.percent) }]}
          {...{ min, max }}
          format={formatPercent}
        />
      ) : (
        <Text variant="caption">The trend appears once the period has records in two months.</Text>
      )}
    </Card>
  );
};
