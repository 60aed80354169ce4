import { useState } from 'react';

import { QueryView } from '@/components/common';
import { SelectChip, Titled } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';
import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import type { DateRange } from '../usePeriod';
import { TrendCard } from './TrendCard';

interface MonthlyTrendProps {
  dashboard: QualityDashboard;
  template: TemplateFigures;
  range: DateRange | undefined;
}

/** One class's trend is read by itself, so that a failure leaves the rest of the dashboard. */
export const MonthlyTrend = ({ dashboard, template, range }: MonthlyTrendProps) => {
  const { kindergartenId } = useMembership();
  const [wanted, setWanted] = useState('');
  const places = dashboard.classes.filter(({ id }) =>
    template.classScores.some(score => score.classId === id)
  );
  const trendClassId = places.find(({ id }) => id === wanted)?.id;
  const ofClass = useApiQuery(
    'getQualityDashboard',
    trendClassId
      ? { kindergartenId, templateId: template.id, ...range, trendClassId, brief: true }
      : null,
    { keepPrevious: true }
  );

  return (
    <Titled
      title="Trend by month"
      action={
        places.length > 1 && (
          <SelectChip
            label="Trend of"
            options={[{ value: '', label: 'All' }, ...namedChoices(places)]}
            value={trendClassId ?? ''}
            selected={!!trendClassId}
            onChange={setWanted}
          />
        )
      }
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
