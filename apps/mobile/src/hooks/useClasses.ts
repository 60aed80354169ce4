import type { QueryState } from '@/components/common';
import { useMembership } from '@/store/session';
import type { SchoolClass } from '@sprout/core';

import { useWholeList } from './useApiList';

interface Classes {
  query: QueryState<SchoolClass[]>;
  all: SchoolClass[];
  /** Those that are not archived. */
  open: SchoolClass[];
  nameOf: (classId: string) => string | undefined;
}

export const useClasses = (): Classes => {
  const query = useWholeList('listClasses', { kindergartenId: useMembership().kindergartenId });
  const all = query.data ?? [];

  return {
    query,
    all,
    open: all.filter(({ archived }) => !archived),
    nameOf: classId => all.find(({ id }) => id === classId)?.name,
  };
};
