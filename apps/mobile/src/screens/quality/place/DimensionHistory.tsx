import { ListRow, RowGroup, Titled } from '@/components/ui';
import { directionOf, formatPercent, type PlaceFigures } from '@sprout/core';

import { ScoreDirection } from '../parts/ScoreDirection';

interface DimensionHistoryProps {
  figures: PlaceFigures;
  onOpen: (dimensionId: string) => void;
}

export const DimensionHistory = ({ figures, onOpen }: DimensionHistoryProps) => (
  <Titled title="History by dimension">
    <RowGroup>
      {figures.dimensions.map(({ id, name, scores, percent }) => {
        const history = scores.filter(score => score !== null);
        const change = history.length > 0 ? directionOf(history).change : null;
        return (
          <ListRow
            key={id}
            title={name}
            subtitle={percent === null ? 'Not scored' : `Average ${formatPercent(percent)}`}
            trailing={<ScoreDirection {...{ history, change }} />}
            onPress={() => onOpen(id)}
          />
        );
      })}
    </RowGroup>
  </Titled>
);
