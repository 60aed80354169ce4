import { InlineMessage } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';

/** Tells somebody where their access was ended, so that they do not take it for a fault. */
export const MembershipRemovals = () =>
  useWholeList('listRemovals', {}).data?.map(({ id, kindergartenName, role }) => (
    <InlineMessage
      key={id}
      tone="mid"
      text={`You were removed from ${kindergartenName} as a ${role}. If that is a mistake, ask its principal.`}
    />
  ));
