import type { QueryState } from '@/components/common/QueryView';
import { usePlaces } from '@/components/quality/usePlaces';
import { useWholeList } from '@/hooks/useApiList';
import { type LocalDraft, useLocalDrafts } from '@/hooks/useDraft';
import { useMembership } from '@/store/session';
import { compareNames, type QualityRecord } from '@sprout/core';

import { useTemplates } from './useTemplates';

/** A draft record, which the server may not have heard of yet. */
export interface Unfinished extends Pick<
  QualityRecord,
  'id' | 'templateId' | 'templateName' | 'kind' | 'classId' | 'className' | 'dueOn' | 'raterId'
> {
  raterName?: string | null;
  correcting?: boolean;
  createdAt?: string;
  /** What this device still holds of it. */
  local?: LocalDraft['holds'];
}

const byDueDate = (a: Unfinished, b: Unfinished): number =>
  (a.dueOn ?? '').localeCompare(b.dueOn ?? '') || compareNames(a.className, b.className);

/** The server's drafts and this device's: unscheduled ones first, then by due date. */
export function useUnfinished(): QueryState<Unfinished[]> {
  const { kindergartenId, userId } = useMembership();
  const query = useWholeList('listQualityRecords', { kindergartenId, status: 'draft' });
  const templates = useTemplates();
  const places = usePlaces();
  const drafts = new Map<string, Unfinished>(query.data?.map(record => [record.id, record]));

  for (const { target, holds } of useLocalDrafts()) {
    if (target.kind !== 'quality') continue;
    const template = templates.all.find(({ id }) => id === target.templateId);
    const draft =
      drafts.get(target.recordId) ??
      (template && {
        id: target.recordId,
        templateId: template.id,
        templateName: template.name,
        kind: template.kind,
        classId: target.classId,
        className: places.nameOf(target.classId) ?? '',
        dueOn: null,
        raterId: userId,
      });
    if (draft) drafts.set(draft.id, { ...draft, local: holds });
  }

  const { error, isFetching, refetch } = query;
  const data = query.data || drafts.size > 0 ? [...drafts.values()].sort(byDueDate) : undefined;
  return { data, error, isFetching, refetch };
}
