import { useWholeList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { ServerRecord } from '@/services/sync/draft-views';
import type { DraftTarget } from '@/services/sync/queue/draft';

/** The record as the server has it now. Undefined until that is known, since a cached copy may be the very one that misled. */
export function useCurrentRecord(target: DraftTarget): ServerRecord | undefined {
  const isQuality = target.kind === 'quality';
  const fresh = { fresh: true };
  const record = useApiQuery('getQualityRecord', isQuality ? { id: target.recordId } : null, fresh);
  const assessments = useWholeList(
    'listAssessments',
    isQuality ? null : { childId: target.childId },
    fresh
  );

  const { isFetchedAfterMount, isError } = isQuality ? record : assessments;
  if (!isFetchedAfterMount || isError) return undefined;
  return isQuality
    ? record.data
    : assessments.data?.find(
        ({ frameworkId, termId }) => frameworkId === target.frameworkId && termId === target.termId
      );
}
