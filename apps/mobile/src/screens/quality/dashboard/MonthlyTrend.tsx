import { useState } from 'react';

import { QueryView } from '@/components/common';
import { Titled } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';

import { ClassChip } from '../parts/ClassChip';
import type { DateRange } from '../usePeriod';
import type { TemplateFigures } from './figures';
import { TrendCard } from './TrendCard';

interface MonthlyTrendProps {
  template: TemplateFigures;
  range: DateRange | undefined;
}

/** One class's trend is read by itself, so that a failure leaves the rest of the dashboard. */
export const MonthlyTrend = ({ template, range }: MonthlyTrendProps) => {
  const { kindergartenId } = useMembership();
  const [trendClassId, setTrendClassId] = useState<string>();
  const ofClass = useApiQuery(
    'getQualityDashboard',
    trendClassId ? { kindergartenId, templateId: template.id, ...range, trendClassId } : null,
    { keepPrevious: true }
  );

  return (
    <Titled
      title="Trend by month"
      action={<ClassChip label="Trend of" classId={trendClassId} onChange={setTrendClassId} />}
    >
      {trendClassId ? (
        <QueryView query={ofClass}>
          {({ templates: [figures] }) => figures && <TrendCard template={figures} />}
        </QueryView>
      ) : (
        <TrendCard template={template} />
      )}
    </Titled>
  );
};
