import { EVERYONE } from '@/components/notices/wording';
import type { Choice } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import { useClasses } from '@/hooks/useClasses';
import { useMembership } from '@/store/session';
import { extentOf } from '@sprout/core';

/** Whom the role in use may post a notice to: classes by their ids, and perhaps everyone. */
export function useAudiences(): Choice<string>[] {
  const extent = extentOf('notice.post', useMembership().role);
  const { open } = useClasses();
  if (!extent) return [];
  const classes = namedChoices(open);
  return extent === 'kindergarten' ? [{ value: EVERYONE, label: EVERYONE }, ...classes] : classes;
}
