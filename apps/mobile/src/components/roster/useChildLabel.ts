import { useWholeList } from '@/hooks/useApiList';
import { type Child, childLabels } from '@sprout/core';

/** One child's name, with their birth date if a classmate has the same name. */
export const useChildLabel = (child: Child | undefined): string | undefined => {
  const classmates = useWholeList('listChildren', child ? { classId: child.classId } : null);
  return child && childLabels([child, ...(classmates.data ?? [])])(child);
};
