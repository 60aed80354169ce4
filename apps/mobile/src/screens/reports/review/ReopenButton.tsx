import { useState } from 'react';

import { Button } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { announceFailure } from '@/utils/announce';
import type { GrowthBook, Report } from '@sprout/core';

import { ReopenSheet } from './ReopenSheet';

interface ReopenButtonProps {
  report: Report;
  title: string;
  onReopened: () => void;
}

/** Asks first, by what holds at this moment: whether the family has it, and in which growth books. */
export const ReopenButton = ({ report, title, onReopened }: ReopenButtonProps) => {
  const query = useWholeList('listGrowthBooks', { childId: report.childId, reportId: report.id });
  const content = useApiQuery('getReportContent', { id: report.id });
  const [checking, setChecking] = useState(false);
  const [books, setBooks] = useState<GrowthBook[]>();

  const ask = async (): Promise<void> => {
    setChecking(true);
    const [{ data = [], ...listed }, fresh] = await Promise.all([
      query.refetch(),
      content.refetch(),
    ]);
    const error = listed.error ?? fresh.error;
    setChecking(false);
    if (error) announceFailure(error);
    else setBooks(data);
  };

  return (
    <>
      <Button
        title={title}
        variant="secondary"
        icon="return-up-back-outline"
        loading={checking}
        onPress={() => void ask()}
      />
      {books && (
        <ReopenSheet {...{ report, books, onReopened }} onClose={() => setBooks(undefined)} />
      )}
    </>
  );
};
