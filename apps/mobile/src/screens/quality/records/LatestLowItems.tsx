import { Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { shortDay } from '@/utils/dates';

import { FewRows } from '../parts/FewRows';
import { itemLinesOf } from '../result/itemLines';
import { ItemRow } from '../result/ItemRow';

interface LatestLowItemsProps {
  recordId: string;
  dimensionId: string;
}

/** What pulled a dimension down in one record. */
export const LatestLowItems = ({ recordId, dimensionId }: LatestLowItemsProps) => {
  const { data } = useApiQuery('getQualityResult', { id: recordId });
  if (!data?.record.completedOn) return null;
  const low = itemLinesOf(data).filter(line => line.low && line.dimension.id === dimensionId);
  if (low.length === 0) return null;

  return (
    <Titled title={`Below 60% on ${shortDay(data.record.completedOn)}`}>
      <FewRows items={low} first={2} row={line => <ItemRow key={line.id} line={line} />} />
    </Titled>
  );
};
