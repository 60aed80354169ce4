import { Badge } from '@/components/ui';
import { formatChange } from '@sprout/core';

interface ChangeBadgeProps {
  change: number | null;
}

/** Green for a rise, and grey otherwise: a child's score is never red. */
export const ChangeBadge = ({ change }: ChangeBadgeProps) =>
  change === null ? null : (
    <Badge text={formatChange(change)} tone={change > 0 ? 'high' : 'neutral'} />
  );
