import { useMemo } from 'react';

import type { QueryState } from '@/components/common/QueryView';
import { usePlaces } from '@/components/quality/usePlaces';
import { useWholeList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useQueueValue } from '@/hooks/useQueueValue';
import { useStillDeletable } from '@/hooks/useStillDeletable';
import { ownDrafts } from '@/services/sync/draft-views';
import type { QualityTarget } from '@/services/sync/queue/draft';
import { useMembership } from '@/store/session';
import { statusOf } from '@/utils/failure';
import { firstMissing } from '@/utils/firstMissing';
import { dotted } from '@/utils/wording';
import type { QualityRecord, QualityTemplate } from '@sprout/core';

import type { ScoringParams } from '../routes';

export interface Checklist {
  target: QualityTarget;
  /** At the record's version. */
  template: QualityTemplate;
  className: string;
  /** Set on a scheduled self-check. */
  dueOn: string | null;
  /** The day of the record that is being corrected, if one is. */
  correctionOf: string | null;
  /** Whoever began it is the user, within the time to delete it, and nobody else has scored. */
  ownAndFresh: boolean;
}

/** Leaves out the scores, so that a saved tap does not draw the screen again. */
const outlineOf = (record: QualityRecord) => ({
  raterId: record.raterId,
  createdAt: record.createdAt,
  shared: record.scorerNames.length > 1,
  correctionOf: record.correcting ? record.submittedDay : null,
  templateId: record.templateId,
  classId: record.classId,
  className: record.className,
  dueOn: record.dueOn,
  // A scheduled check that nobody has started takes its version at its first score.
  version: record.raterId === null ? undefined : record.templateVersion,
});

const useDraftTarget = (recordId: string | null): QualityTarget | undefined =>
  useQueueValue(() =>
    ownDrafts()
      .flatMap(({ target }) => (target.kind === 'quality' ? [target] : []))
      .find(target => target.recordId === recordId)
  );

/** What a record's form is drawn from, whether the server has heard of the record or not. */
export function useChecklist(params: ScoringParams['QualityForm']): QueryState<Checklist> {
  const { recordId } = params;
  const { kindergartenId, userId } = useMembership();
  const record = useApiQuery('getQualityRecord', { id: recordId }, { select: outlineOf });
  const templates = useWholeList('listQualityTemplates', { kindergartenId });
  // Read only until the server knows the version: a draft comes and goes with every save.
  const local = useDraftTarget(record.data?.version ? null : recordId);

  const { templateId, classId } = record.data ?? local ?? params;
  const latest = templates.data?.find(({ id }) => id === templateId);
  const version = record.data?.version ?? local?.version ?? latest?.version;
  const listed = latest?.version === version ? latest : undefined;
  const wanted = templateId && !listed && !templates.isPending ? { id: templateId, version } : null;
  const other = useApiQuery('getQualityTemplate', wanted);
  const template = listed ?? other.data;
  const places = usePlaces();
  const className = places.nameOf(classId ?? '') ?? record.data?.className;
  const {
    dueOn = null,
    correctionOf = null,
    raterId = userId,
    shared,
    createdAt,
  } = record.data ?? {};
  const fresh = useStillDeletable(createdAt ?? '');
  const ownAndFresh = raterId === userId && !shared && (fresh || !createdAt);

  const data = useMemo((): Checklist | undefined => {
    if (!template || !classId || className === undefined) return undefined;
    const { id, version, name } = template;
    const label = dotted(name, className);
    const target = { kind: 'quality', recordId, templateId: id, classId, version, label } as const;
    return { target, template, className, dueOn, correctionOf, ownAndFresh };
  }, [recordId, template, classId, className, dueOn, correctionOf, ownAndFresh]);

  // A new record is not on the server yet, so not finding it there is no failure.
  if (!templateId || !classId || statusOf(record.error) === 403) return firstMissing(record);
  return { ...firstMissing(other, places.query), data };
}
