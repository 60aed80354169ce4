import { useMemo } from 'react';

import type { QueryState } from '@/components/common';
import { useWholeList } from '@/hooks/useApiList';
import { useClasses } from '@/hooks/useClasses';
import { useMembership } from '@/store/session';
import type { Area, QualityTemplate } from '@sprout/core';

/** A class or an area. */
export interface Place {
  id: string;
  name: string;
  archived: boolean;
  isArea: boolean;
}

interface Places {
  /** It answers once the classes are known, so a device that has never read the areas still works offline. */
  query: QueryState<Place[]>;
  /** The classes, then the areas. */
  all: Place[];
  /** Those that are not archived. */
  open: Place[];
  /** Those in use that a checklist is for. */
  openFor: (template: Pick<QualityTemplate, 'areaIds'>) => Place[];
  nameOf: (id: string) => string | undefined;
}

export const useAreas = (): QueryState<Area[]> =>
  useWholeList('listAreas', { kindergartenId: useMembership().kindergartenId });

export function usePlaces(): Places {
  const classes = useClasses();
  const areas = useAreas();
  const all = useMemo(
    () => [
      ...classes.all.map(({ id, name, archived }) => ({ id, name, archived, isArea: false })),
      ...(areas.data ?? []).map(({ id, name, archived }) => ({ id, name, archived, isArea: true })),
    ],
    [classes.all, areas.data]
  );
  const open = all.filter(({ archived }) => !archived);

  return {
    query: {
      data: classes.query.data && all,
      error: classes.query.error ?? areas.error,
      isFetching: classes.query.isFetching || areas.isFetching,
      refetch: () => Promise.all([classes.query.refetch(), areas.refetch()]),
    },
    all,
    open,
    openFor: ({ areaIds }) =>
      open.filter(({ id, isArea }) => (areaIds.length > 0 ? areaIds.includes(id) : !isArea)),
    nameOf: id => all.find(place => place.id === id)?.name,
  };
}
