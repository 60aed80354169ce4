import { View } from 'react-native';

import { EmptyState, QueryView } from '@/components/common';
import { Card, ChipRow } from '@/components/ui';
import type { QualityDashboard, TemplateFigures } from '@sprout/core';

import { ChecklistChip } from '../parts/ChecklistChip';
import { Columns } from '../parts/Columns';
import { PeriodChip } from '../parts/PeriodChip';
import type { QualityPart } from '../routes';
import { ALL_TIME } from '../usePeriod';
import { ClassGaps } from './ClassGaps';
import { Directions } from './Directions';
import { Headlines } from './Headlines';
import { HeatMap } from './HeatMap';
import { MonthlyTrend } from './MonthlyTrend';
import { NeedsYouNow } from './NeedsYouNow';
import { ReportButton } from './ReportButton';
import { UnvisitedClasses } from './UnvisitedClasses';
import type { QualityOverview } from './useDashboard';
import { WeakestItems } from './WeakestItems';

interface DashboardProps {
  view: QualityOverview;
  onShow: (part: QualityPart) => void;
  onVisitsDue: () => void;
}

export const Dashboard = ({ view, onShow, onVisitsDue }: DashboardProps) => {
  const { query, period, template } = view;
  const { range, picker } = period;
  const onActions = () => onShow('actions');

  const scores = (dashboard: QualityDashboard, figures: TemplateFigures) => (
    <>
      <HeatMap {...{ dashboard, range }} template={figures} />
      <Columns
        first={
          <>
            <Headlines {...{ dashboard, onActions }} template={figures} />
            <WeakestItems template={figures} />
            <UnvisitedClasses dashboard={dashboard} template={figures} />
          </>
        }
        second={
          <>
            <MonthlyTrend {...{ dashboard, range }} template={figures} />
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
          title={picker.value === ALL_TIME ? 'No scores yet' : 'No scores in this period'}
          message="Inspect a class or assign a self-check, and each class’s scores appear here."
          action={{ title: 'Open the checklists', onPress: () => onShow('checklists') }}
        />
      </Card>
      {template && <UnvisitedClasses {...{ dashboard, template }} />}
    </>
  );

  const figures = (dashboard: QualityDashboard) => {
    const needs = <NeedsYouNow {...{ dashboard, onActions, onVisitsDue }} />;
    return (
      <View aria-busy={view.outdated} className={`gap-3 ${view.outdated ? 'opacity-50' : ''}`}>
        {template?.records ? (
          <>
            <Columns first={needs} second={<Directions {...{ dashboard, template, range }} />} />
            {scores(dashboard, template)}
          </>
        ) : (
          <>
            {needs}
            {noScores(dashboard)}
          </>
        )}
      </View>
    );
  };

  return (
    <>
      <ChipRow>
        <ChecklistChip
          checklists={query.data?.checklists}
          value={template?.id}
          onChange={view.setTemplateId}
        />
        <PeriodChip period={period} />
        <ReportButton view={view} />
      </ChipRow>
      <QueryView query={query}>{figures}</QueryView>
    </>
  );
};
