import { PagedList, Screen } from '@/components/common';
import { usePlaces } from '@/components/quality/usePlaces';
import { Button, Chip, ChipRow, SelectChip, Titled } from '@/components/ui';
import { namedChoices } from '@/config/labels';
import { usePagedList } from '@/hooks/useApiList';
import type { RouteProps } from '@/navigation/types';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';

import { ClassChip } from './parts/ClassChip';
import { CellScore } from './records/CellScore';
import { LatestLowItems } from './records/LatestLowItems';
import { RecordRow } from './records/RecordRow';
import { useStartRecord } from './records/useStartRecord';
import { useTemplates } from './useTemplates';

/** Submitted records: all of them, or those behind one cell of the heat map. */
export const QualityRecordsScreen = ({ route, navigation }: RouteProps<'QualityRecords'>) => {
  const { dimensionId, ...filters } = route.params ?? {};
  const { classId, templateId, from, to } = filters;
  const { kindergartenId } = useMembership();
  const records = usePagedList('listQualityRecords', {
    ...filters,
    kindergartenId,
    status: 'submitted',
    brief: true,
  });
  const templates = useTemplates();
  const places = usePlaces();
  const room = places.all.find(({ id }) => id === classId);
  const { start } = useStartRecord();

  const template = templates.all.find(({ id }) => id === templateId);
  const latest = records.data?.[0];
  const dimension =
    template?.dimensions.find(({ id }) => id === dimensionId) ??
    records.data
      ?.flatMap(record => record.dimensionScores)
      .find(score => score.dimensionId === dimensionId);
  const period = from && (to ? `${shortDay(from)} to ${shortDay(to)}` : `Since ${shortDay(from)}`);
  const titledBy = classId ? (templateId ? 'date' : 'template') : 'class';

  return (
    <Screen
      title={(dimensionId && room?.name) || 'Records'}
      subtitle={dimensionId && dotted(template?.name, period)}
      scroll={false}
      toolbar={
        !dimensionId && (
          <ChipRow scroll>
            <ClassChip classId={classId} onChange={id => navigation.setParams({ classId: id })} />
            <SelectChip
              label="Checklist"
              options={[{ value: '', label: 'All checklists' }, ...namedChoices(templates.all)]}
              value={templateId ?? ''}
              selected={!!templateId}
              onChange={id => navigation.setParams({ templateId: id || undefined })}
            />
            {!!period && (
              <Chip
                title={period}
                label={`Remove filter: ${period}`}
                icon="close"
                selected
                onPress={() => navigation.setParams({ from: undefined, to: undefined })}
              />
            )}
          </ChipRow>
        )
      }
      footer={
        room &&
        template?.kind === 'inspection' &&
        !template.archived &&
        places.openFor(template).includes(room) && (
          <Button
            title={`Inspect this ${room.isArea ? 'area' : 'class'}`}
            onPress={() => start(template.id, room.id)}
          />
        )
      }
    >
      <PagedList
        query={records}
        header={
          dimensionId && latest ? (
            <>
              <CellScore {...filters} dimensionId={dimensionId} name={dimension?.name ?? 'Score'} />
              <LatestLowItems recordId={latest.id} dimensionId={dimensionId} />
              <Titled title="The records behind the score" />
            </>
          ) : undefined
        }
        empty={{
          icon: 'clipboard-outline',
          title: period ? 'No records in this period' : 'No records yet',
          message: 'Inspections and self-checks appear here once they are submitted.',
        }}
        renderItem={record => <RecordRow {...{ record, titledBy, dimensionId }} />}
      />
    </Screen>
  );
};
