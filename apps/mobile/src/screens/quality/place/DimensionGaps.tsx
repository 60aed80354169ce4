import { RowGroup, Titled } from '@/components/ui';
import type { PlaceFigures } from '@sprout/core';

import { GapRow } from '../parts/GapRow';

interface DimensionGapsProps {
  figures: PlaceFigures;
}

export const DimensionGaps = ({
  figures: { kind, score, counterpart, dimensions },
}: DimensionGapsProps) => {
  if (!score || !counterpart) return null;
  const overall = {
    id: '',
    name: 'Overall',
    percent: score.percent,
    counterpart: counterpart.percent,
  };

  return (
    <Titled title="Self-check against inspection">
      <RowGroup>
        {[overall, ...dimensions].map(({ id, name, percent: own, counterpart: other }) => {
          if (own === null || other === null) return null;
          const [inspection, selfcheck] = kind === 'inspection' ? [own, other] : [other, own];
          return <GapRow key={id} {...{ name, inspection, selfcheck }} />;
        })}
      </RowGroup>
    </Titled>
  );
};
