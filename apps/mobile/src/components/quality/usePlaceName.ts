import { useClasses } from '@/hooks/useClasses';

/** A record's or action item's place, told apart from another class of that name. */
export function usePlaceName(): (of: { classId: string; className: string }) => string {
  const { nameOf } = useClasses();
  return ({ classId, className }) => nameOf(classId) ?? className;
}
