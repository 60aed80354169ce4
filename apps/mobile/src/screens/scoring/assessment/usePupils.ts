import { useCallback } from 'react';

import type { QueryState } from '@/components/common/QueryView';
import { useWholeList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { readStatus } from '@/hooks/useDraft';
import { useQueueValue } from '@/hooks/useQueueValue';
import type { Round } from '@/hooks/useRound';
import { ownDrafts } from '@/services/sync/draft-views';
import type { AssessmentTarget } from '@/services/sync/queue/draft';
import { useOffline } from '@/store/connection';
import { isUnreachable } from '@/utils/failure';
import { firstMissing } from '@/utils/firstMissing';
import { dotted } from '@/utils/wording';
import type { Child, ClassSheetRow } from '@sprout/core';

import type { ScoringParams } from '../routes';

/** A child of the round. It holds no scores, so a saved tap leaves it as it is. */
export interface Pupil {
  child: Child;
  target: AssessmentTarget;
  lastScores: ClassSheetRow['lastScores'];
}

interface Pupils extends QueryState<Pupil[]> {
  /** The round was never fetched and there is no signal: only this device's scores are known. */
  partial: boolean;
}

export const isPresent = ({ child, target }: Pupil): boolean =>
  !child.archived && child.classId === target.classId;

/** The server takes no new assessment on an archived framework or class, but lets drafts go on. */
export const mayScore = ({ framework, schoolClass }: Round, { target }: Pupil): boolean =>
  !(framework.archived || schoolClass.archived) || readStatus(target).started;

export const formParamsOf = ({
  target: { childId, frameworkId, termId: term },
}: Pupil): ScoringParams['AssessmentForm'] => ({ childId, frameworkId, term });

const NO_SCORES: Pupil['lastScores'] = [];

export function usePupils({
  schoolClass,
  framework,
  term: { id: termId, name: term },
}: Round): Pupils {
  const [classId, frameworkId, latest] = [schoolClass.id, framework.id, framework.version];
  const olderVersions = useQueueValue(() => {
    const versions: Record<string, number> = {};
    for (const { target } of ownDrafts()) {
      if (target.kind !== 'assessment' || target.version === latest) continue;
      if (target.frameworkId === frameworkId && target.termId === termId)
        versions[target.childId] = target.version;
    }
    return versions;
  });

  const pupilOf = useCallback(
    (child: Child, row?: ClassSheetRow): Pupil => ({
      child,
      lastScores: row?.lastScores ?? NO_SCORES,
      target: {
        kind: 'assessment',
        childId: child.id,
        classId,
        frameworkId,
        version: row?.assessment?.frameworkVersion ?? olderVersions[child.id] ?? latest,
        termId,
        term,
        label: dotted(child.name, term),
      },
    }),
    [classId, frameworkId, termId, term, latest, olderVersions]
  );

  const sheet = useApiQuery(
    'getClassSheet',
    { id: classId, frameworkId, term: termId },
    {
      select: useCallback(
        ({ rows }: { rows: ClassSheetRow[] }) => rows.map(row => pupilOf(row.child, row)),
        [pupilOf]
      ),
    }
  );
  const offline = useOffline();
  const partial = !sheet.data && (offline || isUnreachable(sheet.error));
  const roster = useWholeList('listChildren', partial ? { classId } : null, {
    select: useCallback((children: Child[]) => children.map(child => pupilOf(child)), [pupilOf]),
  });

  return {
    ...firstMissing(sheet),
    refetch: sheet.refetch,
    data: sheet.data ?? roster.data,
    partial,
  };
}
