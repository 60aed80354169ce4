import { View } from 'react-native';

import { EmptyState, QueryView } from '@/components/common';
import { TEMPLATE_KIND_LABELS } from '@/components/forms/kinds';
import { Card, ChipRow, SelectChip } from '@/components/ui';
import { countOf, dotted } from '@/utils/wording';
import type { QualityDashboard } from '@sprout/core';

import { Columns } from '../parts/Columns';
import type { QualityPart } from '../routes';
import { ALL_TIME } from '../usePeriod';
import { ClassGaps } from './ClassGaps';
import { ExportButton } from './ExportButton';
import type { TemplateFigures } from './figures';
import { Headlines } from './Headlines';
import { HeatMap } from './HeatMap';
import { LoadingFigures } from './LoadingFigures';
import { MonthlyTrend } from './MonthlyTrend';
import { OverdueChecks } from './OverdueChecks';
import { UnvisitedClasses } from './UnvisitedClasses';
import type { QualityOverview } from './useDashboard';
import { WeakestItems } from './WeakestItems';

interface DashboardProps {
  view: QualityOverview;
  onShow: (part: QualityPart) => void;
}

export const Dashboard = ({ view, onShow }: DashboardProps) => {
  const { query, period, template } = view;
  const { range, picker } = period;
  const allTime = picker.value === ALL_TIME;

  const scores = (dashboard: QualityDashboard, figures: TemplateFigures) => (
    <>
      <HeatMap {...{ dashboard, range }} template={figures} />
      <Columns
        first={
          <>
            <OverdueChecks dashboard={dashboard} />
            <UnvisitedClasses dashboard={dashboard} template={figures} />
            <WeakestItems template={figures} />
          </>
        }
        second={
          <>
            <MonthlyTrend template={figures} range={range} />
            <ClassGaps {...{ dashboard, range }} template={figures} />
          </>
        }
      />
    </>
  );

  const noScores = (dashboard: QualityDashboard) => (
    <>
      <Card>
        <EmptyState
          icon="grid-outline"
          title={allTime ? 'No scores yet' : 'No scores in this period'}
          message="Inspect a class or assign a self-check, and each class’s scores appear here."
          action={{ title: 'Open the checklists', onPress: () => onShow('checklists') }}
        />
      </Card>
      <OverdueChecks dashboard={dashboard} />
      {template && <UnvisitedClasses {...{ dashboard, template }} />}
    </>
  );

  return (
    <>
      <ChipRow>
        {template && (
          <SelectChip
            label="Checklist"
            selected
            options={(query.data?.templates ?? []).map(({ id, name, kind, records }) => ({
              value: id,
              label: name,
              hint: dotted(TEMPLATE_KIND_LABELS[kind], countOf(records, 'record')),
            }))}
            value={template.id}
            onChange={view.setTemplateId}
          />
        )}
        {range && <SelectChip {...picker} />}
        <ExportButton view={view} />
      </ChipRow>
      <QueryView query={query} placeholder={<LoadingFigures />}>
        {dashboard => (
          <View aria-busy={view.outdated} className={`gap-3 ${view.outdated ? 'opacity-50' : ''}`}>
            <Headlines
              dashboard={dashboard}
              template={template}
              onActions={() => onShow('actions')}
            />
            {template?.records ? scores(dashboard, template) : noScores(dashboard)}
          </View>
        )}
      </QueryView>
    </>
  );
};
