import { useApiQuery } from '@/hooks/useApiQuery';
import { useClasses } from '@/hooks/useClasses';

/** False for a child of an archived class, about whom the server takes no new observation or book. */
export function useTakesRecords(childId: string): boolean {
  const child = useApiQuery('getChild', { id: childId }).data;
  const schoolClass = useClasses().all.find(({ id }) => id === child?.classId);
  // A leaver's family can no longer see the class, which may have been archived since.
  return !(schoolClass ?? child)?.archived;
}
