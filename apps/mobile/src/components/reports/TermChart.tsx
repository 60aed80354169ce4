import { GroupedBars } from '@/components/common/charts/GroupedBars';
import { usePalette } from '@/config/theme';
import { formatFigure, termStrength, TOP_LEVEL, type TrendTable } from '@sprout/core';

interface TermChartProps {
  table: TrendTable;
}

export const TermChart = ({ table: { terms, domains } }: TermChartProps) => {
  const { action } = usePalette();

  return (
    <GroupedBars
      label="Bar chart of each domain’s average by term"
      categories={domains.map(({ name }) => name)}
      series={terms.map(({ term }, at) => ({
        label: term,
        color: action,
        opacity: termStrength(at, terms.length),
        values: domains.map(({ figures }) => figures[at] ?? null),
      }))}
      max={TOP_LEVEL}
      format={formatFigure}
    />
  );
};
