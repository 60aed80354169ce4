import { useState } from 'react';

import { Button } from '@/components/ui';

import { ReportSheet } from './ReportSheet';
import type { QualityOverview } from './useDashboard';

interface ReportButtonProps {
  view: QualityOverview;
}

export const ReportButton = ({ view }: ReportButtonProps) => {
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button
        title="Report"
        label="Report and exports"
        variant="plain"
        compact
        className="ml-auto"
        onPress={() => setOpen(true)}
      />
      {open && <ReportSheet view={view} onClose={() => setOpen(false)} />}
    </>
  );
};
