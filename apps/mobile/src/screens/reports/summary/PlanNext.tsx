import { ListRow, RowGroup, Titled } from '@/components/ui';
import { beginnersIn, childrenIn, type IndicatorSpread, worthPlanning } from '@sprout/core';

interface PlanNextProps {
  spread: readonly IndicatorSpread[];
}

export const PlanNext = ({ spread }: PlanNextProps) => {
  const suggestions = worthPlanning(spread);
  if (suggestions.length === 0) return null;

  return (
    <Titled title="Worth planning for">
      <RowGroup>
        {suggestions.map(each => (
          <ListRow
            key={each.indicatorId}
            icon="bulb-outline"
            title={each.text}
            subtitle={`${beginnersIn(each)} of ${childrenIn(each.counts)} at level 1 or 2`}
          />
        ))}
      </RowGroup>
    </Titled>
  );
};
