import { PagedList } from '@/components/common';
import { Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';

import type { DateRange } from '../usePeriod';
import { PunctualityRow } from './PunctualityRow';

interface PunctualityListProps {
  classId: string | undefined;
  range: DateRange | undefined;
}

/** The classes with the most missing, then the most late, come first. */
export const PunctualityList = ({ classId, range }: PunctualityListProps) => {
  const { kindergartenId } = useMembership();
  const query = useApiQuery('getPunctuality', range ? { kindergartenId, ...range } : null);
  const data = query.data?.classes
    .filter(counts => !classId || counts.classId === classId)
    .sort((a, b) => b.missing - a.missing || b.late - a.late)
    .map(counts => ({ ...counts, id: counts.classId }));
  const excuses = query.data?.excuses
    .map(({ reason, checks }) => `${reason} (${checks})`)
    .join('; ');

  return (
    <PagedList
      query={{ ...query, data }}
      header={
        excuses && !classId ? <Text variant="caption">{`Excused for: ${excuses}`}</Text> : undefined
      }
      empty={{
        icon: 'time-outline',
        title: 'No checks fell due',
        message: 'Assign a self-check, or choose another period.',
      }}
      renderItem={counts => <PunctualityRow counts={counts} />}
    />
  );
};
