import { useState } from 'react';

import { PagedList, Screen } from '@/components/common';
import { usePlaceName } from '@/components/quality/usePlaceName';
import { Chip, ChipRow, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';
import { dotted } from '@/utils/wording';
import { formatPercent } from '@sprout/core';

import { headingOf } from './result/headingOf';
import { type ItemLine, itemLinesOf } from './result/itemLines';
import { ItemRow } from './result/ItemRow';

const FILTERS: { title: string; keeps: (line: ItemLine) => boolean }[] = [
  { title: 'All', keeps: () => true },
  { title: 'Low', keeps: line => line.low },
  { title: 'With evidence', keeps: ({ score }) => !!(score?.note || score?.photoUrls?.length) },
];

export const QualityItemsScreen = ({ route }: RouteProps<'QualityItems'>) => {
  const placeName = usePlaceName();
  const query = useApiQuery('getQualityResult', { id: route.params.recordId });
  const [filter, setFilter] = useState(FILTERS[0]);
  const record = query.data?.record;
  const lines = query.data && (record?.status === 'submitted' ? itemLinesOf(query.data) : []);
  const shown = lines
    ?.filter(line => filter?.keeps(line))
    .map((line, index, kept) => ({
      ...line,
      opens: kept[index - 1]?.dimension !== line.dimension,
    }));

  const heading = ({ dimension }: ItemLine) => {
    const score = record?.dimensionScores.find(({ dimensionId }) => dimensionId === dimension.id);
    return (
      <Text role="heading" aria-level={2} variant="overline" color="action" className="pt-4">
        {dotted(dimension.name, formatPercent(score?.percent ?? null))}
      </Text>
    );
  };

  return (
    <Screen
      {...headingOf(record, placeName)}
      scroll={false}
      toolbar={
        <ChipRow scroll>
          {FILTERS.map(each => (
            <Chip
              key={each.title}
              title={lines ? `${each.title} ${lines.filter(each.keeps).length}` : each.title}
              selected={each === filter}
              onPress={() => setFilter(each)}
            />
          ))}
        </ChipRow>
      }
    >
      <PagedList
        query={{ ...query, data: shown }}
        empty={{ icon: 'list-outline', title: 'No such items', message: 'Try another filter.' }}
        renderItem={line => (
          <>
            {line.opens && heading(line)}
            <ItemRow line={line} />
          </>
        )}
      />
    </Screen>
  );
};
