import { Card, ProgressBar } from '@/components/ui';
import type { SummaryFigures } from '@sprout/core';

interface CompletionProps {
  figures: SummaryFigures;
}

export const Completion = ({ figures: { submitted, childCount } }: CompletionProps) => (
  <Card title={`${submitted} of ${childCount} submitted`}>
    <ProgressBar value={submitted} max={childCount} label="Assessments submitted" />
  </Card>
);
