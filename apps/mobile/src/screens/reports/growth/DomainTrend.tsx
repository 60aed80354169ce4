import { useState } from 'react';

import { TrendLines } from '@/components/common/charts/TrendLines';
import { Card, Chip, ChipRow } from '@/components/ui';
import { usePalette } from '@/config/theme';
import { formatFigure, TOP_LEVEL, type TrendTable } from '@sprout/core';

interface DomainTrendProps {
  table: TrendTable;
}

/** One domain at a time, through the child's terms on one framework. */
export const DomainTrend = ({ table: { terms, domains } }: DomainTrendProps) => {
  const { action } = usePalette();
  const [chosenId, choose] = useState<string>();
  const chosen = domains.find(({ domainId }) => domainId === chosenId) ?? domains[0];
  if (!chosen) return null;

  return (
    <Card title="Over time">
      <ChipRow>
        {domains.map(({ domainId, name }) => (
          <Chip
            key={domainId}
            title={name}
            selected={domainId === chosen.domainId}
            onPress={() => choose(domainId)}
          />
        ))}
      </ChipRow>
      <TrendLines
        label={`Line chart of ${chosen.name} by term`}
        categories={terms.map(({ term }) => term)}
        series={[{ label: chosen.name, color: action, values: chosen.figures }]}
        max={TOP_LEVEL}
        format={formatFigure}
      />
    </Card>
  );
};
