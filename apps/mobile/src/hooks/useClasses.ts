import { useMemo } from 'react';

import type { QueryState } from '@/components/common';
import { useMembership } from '@/store/session';
import { classLabels, nameKey, type SchoolClass } from '@sprout/core';

import { useWholeList } from './useApiList';

interface Classes {
  query: QueryState<SchoolClass[]>;
  /** Here, but not in `query`, the names of classes that share one are told apart. */
  all: SchoolClass[];
  /** Those that are not archived. */
  open: SchoolClass[];
  nameOf: (classId: string) => string | undefined;
}

function toldApart(classes: SchoolClass[]): SchoolClass[] {
  const openLabel = classLabels(classes.filter(({ archived }) => !archived));
  const archivedLabel = classLabels(classes.filter(({ archived }) => archived));
  return classes.map(each => ({
    ...each,
    name: (each.archived ? archivedLabel : openLabel)(each),
  }));
}

/** Whether a class that is not archived has this name. */
export const isNameInUse = (classes: SchoolClass[] | undefined, name: string): boolean =>
  !!classes?.some(each => !each.archived && nameKey(each.name) === nameKey(name));

export const useClasses = (): Classes => {
  const query = useWholeList('listClasses', { kindergartenId: useMembership().kindergartenId });
  const all = useMemo(() => toldApart(query.data ?? []), [query.data]);

  return {
    query,
    all,
    open: all.filter(({ archived }) => !archived),
    nameOf: classId => all.find(({ id }) => id === classId)?.name,
  };
};
