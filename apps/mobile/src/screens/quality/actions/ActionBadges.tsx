import type { ActionGroup } from '@/components/quality/action-groups';
import { CRITICAL } from '@/components/quality/wording';
import { Badge } from '@/components/ui';

interface ActionBadgesProps {
  group: ActionGroup;
}

export const ActionBadges = ({ group: { items, shown } }: ActionBadgesProps) => (
  <>
    {shown.critical && <Badge {...CRITICAL} />}
    {(items.length > 1 || shown.repeat) && (
      <Badge text={items.length > 1 ? `Low ${items.length} times` : 'Repeat'} tone="mid" />
    )}
  </>
);
