import { useMemo } from 'react';

import { useWholeList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';
import { type Child, childLabels } from '@sprout/core';

/** One child's name, with their birth date if a classmate has the same name. */
export const useChildLabel = (child: Child | undefined): string | undefined => {
  const classmates = useWholeList('listChildren', child ? { classId: child.classId } : null);
  return child && childLabels([child, ...(classmates.data ?? [])])(child);
};

/** The same for children of any class, of whom only the id and name are at hand. */
export const useKindergartenLabels = (): ((child: Pick<Child, 'id' | 'name'>) => string) => {
  const { data } = useWholeList('listChildren', { kindergartenId: useMembership().kindergartenId });
  return useMemo(() => {
    const labelOf = childLabels(data ?? []);
    const labels = new Map(data?.map(child => [child.id, labelOf(child)]));
    return ({ id, name }) => labels.get(id) ?? name;
  }, [data]);
};
