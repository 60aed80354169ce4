import { useState } from 'react';

import { Card, ProgressBar, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';

interface ExportProgressProps {
  total: number;
}

const POLL_MS = 500;

export const ExportProgress = ({ total }: ExportProgressProps) => {
  const { kindergartenId } = useMembership();
  const options = { pollMs: POLL_MS, fresh: true };
  const progress = useApiQuery('getQualityExportProgress', { kindergartenId }, options);
  const [read, setRead] = useState(0);
  // The cached answer is of an earlier export, and another server process knows of none.
  const told = progress.isFetchedAfterMount ? (progress.data?.records ?? 0) : 0;
  if (told > read) setRead(told);

  return (
    <Card>
      <Text color="muted" role="status">
        {read >= total
          ? 'Writing the file…'
          : `Reading the records: ${read.toLocaleString('en')} of ${total.toLocaleString('en')}`}
      </Text>
      {/* The last third stands for writing the file. */}
      <ProgressBar value={read} max={1.5 * total} label="Export" />
    </Card>
  );
};
