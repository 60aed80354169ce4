import { Card, ProgressBar } from '@/components/ui';
import { dotted } from '@/utils/wording';
import type { TermCounts } from '@sprout/core';

interface CompletionProps {
  figures: Pick<TermCounts, 'submitted' | 'childCount' | 'excused'>;
}

export const Completion = ({ figures: { submitted, childCount, excused } }: CompletionProps) => (
  <Card
    title={dotted(`${submitted} of ${childCount} submitted`, excused > 0 && `${excused} excused`)}
  >
    <ProgressBar value={submitted} max={childCount} label="Assessments submitted" />
  </Card>
);
