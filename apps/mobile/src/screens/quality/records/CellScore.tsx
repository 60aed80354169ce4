import { Card } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';
import { countOf } from '@/utils/wording';

import { PercentBar } from '../parts/PercentBar';
import type { DateRange } from '../usePeriod';

interface CellScoreProps extends DateRange {
  name: string;
  templateId?: string;
  classId?: string;
  dimensionId: string;
}

/** One cell of the heat map, from the dashboard's own answer. */
export const CellScore = ({ name, from, to, ...place }: CellScoreProps) => {
  const { kindergartenId } = useMembership();
  const cell = useApiQuery('getQualityDashboard', {
    kindergartenId,
    from,
    to,
    templateId: place.templateId,
    brief: true,
  }).data?.cells.find(
    ({ templateId, classId, dimensionId }) =>
      templateId === place.templateId &&
      classId === place.classId &&
      dimensionId === place.dimensionId
  );
  if (!cell) return null;

  return (
    <Card>
      <PercentBar
        name={name}
        percent={cell.percent}
        note={`The mean of ${countOf(cell.records, 'record')}`}
      />
    </Card>
  );
};
