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
  const figures = useApiQuery('getQualityDashboard', {
    kindergartenId,
    from,
    to,
    templateId: place.templateId,
    brief: true,
  }).data?.templates.find(({ id }) => id === place.templateId);
  if (!figures) return null;
  const at = figures.dimensions.findIndex(({ id }) => id === place.dimensionId);
  const cells = figures.classScores.find(({ classId }) => classId === place.classId)?.byDimension;
  const [percent, records] = [cells?.percent[at] ?? null, cells?.records[at] ?? 0];
  if (percent === null) return null;

  return (
    <Card>
      <PercentBar
        name={name}
        percent={percent}
        note={`The mean of ${countOf(records, 'record')}`}
      />
    </Card>
  );
};
