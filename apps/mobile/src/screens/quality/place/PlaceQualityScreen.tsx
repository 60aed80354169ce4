import { EmptyState, QueryView, Screen } from '@/components/common';
import { Button, Card, ChipRow } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import type { RouteProps } from '@/navigation/types';
import { refreshQueries } from '@/services/sync/query-client';

import { ChecklistChip } from '../parts/ChecklistChip';
import { Columns } from '../parts/Columns';
import { PeriodChip } from '../parts/PeriodChip';
import { useStartRecord } from '../records/useStartRecord';
import { LAST_YEAR, usePeriod } from '../usePeriod';
import { useTemplates } from '../useTemplates';
import { DimensionGaps } from './DimensionGaps';
import { DimensionHistory } from './DimensionHistory';
import { OpenActions } from './OpenActions';
import { PlaceTrend } from './PlaceTrend';

/** A class's or an area's own page. */
export const PlaceQualityScreen = ({ route, navigation }: RouteProps<'PlaceQuality'>) => {
  const { classId, templateId, from, to } = route.params;
  const today = useToday();
  // A history needs more than the running term, unless she came from a period that is over.
  const period = usePeriod(to && to < today ? { from, to } : LAST_YEAR);
  const { range } = period;
  const query = useApiQuery(
    'getPlaceQuality',
    range ? { id: classId, templateId, ...range } : null,
    {
      keepPrevious: true,
    }
  );
  const { start } = useStartRecord();
  const place = query.data;
  const name = useClasses().nameOf(classId) ?? place?.name;
  const shownId = place?.figures?.id;
  const inspection = useTemplates()
    .inUse('inspection')
    .find(({ id }) => id === shownId);
  const showRecords = (dimensionId?: string) =>
    navigation.navigate('QualityRecords', { classId, templateId: shownId, dimensionId, ...range });

  return (
    <Screen
      title={name ?? 'Quality'}
      subtitle={place?.archived ? 'Archived' : undefined}
      wide
      onRefresh={() => refreshQueries()}
      footer={
        inspection &&
        !place?.archived && (
          <Button title={`Inspect ${name}`} onPress={() => start(inspection.id, classId)} />
        )
      }
    >
      <ChipRow>
        <ChecklistChip
          checklists={place?.checklists}
          value={shownId}
          onChange={id => navigation.setParams({ templateId: id })}
        />
        <PeriodChip period={period} />
      </ChipRow>
      <QueryView query={query}>
        {({ figures }) => (
          <Columns
            first={
              figures?.score ? (
                <>
                  <PlaceTrend figures={figures} score={figures.score} onRecords={showRecords} />
                  <DimensionHistory figures={figures} onOpen={showRecords} />
                </>
              ) : (
                <Card>
                  <EmptyState
                    icon="analytics-outline"
                    title="No scores in this period"
                    message="Choose another period or checklist, or make a visit."
                  />
                </Card>
              )
            }
            second={
              <>
                <OpenActions classId={classId} />
                {figures && <DimensionGaps figures={figures} />}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};
