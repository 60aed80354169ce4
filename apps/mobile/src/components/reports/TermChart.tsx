import { GroupedBars } from '@/components/common/charts/GroupedBars';
import { Card } from '@/components/ui';
import { usePalette } from '@/config/theme';
import { formatFigure, termStrength, TOP_LEVEL, type TrendTable } from '@sprout/core';

import { FrameworkNote } from './FrameworkNote';

interface TermChartProps {
  table: TrendTable;
}

export const TermChart = ({ table: { terms, domains } }: TermChartProps) => {
  const { action } = usePalette();

  return (
    <Card title={terms.length > 1 ? 'Across terms' : 'This term'}>
      <GroupedBars
        label="Bar chart of each domain’s average by term"
        categories={domains.map(({ name }) => name)}
        series={terms.map(({ term, newFramework }, at) => ({
          label: term,
          color: action,
          opacity: termStrength(at, terms.length),
          marked: newFramework,
          values: domains.map(({ figures }) => figures[at] ?? null),
        }))}
        max={TOP_LEVEL}
        format={formatFigure}
      />
      <FrameworkNote terms={terms} />
    </Card>
  );
};
