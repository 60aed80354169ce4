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
import {
  type Child,
  childLabels,
  type ClassAssessmentRow,
  type OutputOf,
  type TermCounts,
} from '@sprout/core';

import type { ScoringParams } from '../routes';

/** A child of the round. It holds no scores, so a saved tap leaves it as it is. */
export interface Pupil extends Omit<ClassAssessmentRow, 'assessment'> {
  /** With the birth date, if a classmate has the same name. */
  name: string;
  target: AssessmentTarget;
  /** Whether the round's framework is the one that the class is assessed on. */
  ownFramework: boolean;
}

interface Pupils extends QueryState<Pupil[]> {
  /** The round was never fetched and there is no signal: only this device's scores are known. */
  partial: boolean;
  unseen: TermCounts | undefined;
}

export const isPresent = ({ child, target }: Pupil): boolean =>
  !child.archived && child.classId === target.classId;

/** The server takes no new assessment on an archived framework or class, but lets drafts go on. */
export const mayScore = ({ framework, schoolClass }: Round, { target }: Pupil): boolean =>
  !(framework.archived || schoolClass.archived) || readStatus(target).started;

/** The other framework that the child's one assessment of the term is on, if it is on another. */
export const owedElsewhere = ({ owed, target }: Pupil): string | undefined =>
  owed?.frameworkId && owed.frameworkId !== target.frameworkId ? owed.frameworkId : undefined;

/** Whether going through the class stops at this child: not if they need no assessment on its framework. */
export function isToScore(round: Round, pupil: Pupil): boolean {
  const settled =
    pupil.owed?.stage === 'excused' ||
    (!!owedElsewhere(pupil) && !readStatus(pupil.target).started);
  return isPresent(pupil) && mayScore(round, pupil) && !(pupil.ownFramework && settled);
}

export const formParamsOf = ({
  target: { childId, frameworkId, termId: term },
}: Pupil): ScoringParams['AssessmentForm'] => ({ childId, frameworkId, term });

type ClassList = OutputOf<'getClassSheet'>;

const bareRow = (child: Child): ClassAssessmentRow => ({
  child,
  assessment: null,
  assessorName: null,
  lastScores: [],
  lastTerm: null,
});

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

  const pupilsOf = useCallback(
    ({ rows, classFrameworkId, unseen }: ClassList) => {
      const labelOf = childLabels(rows.map(row => row.child));
      const pupils = rows.map(({ assessment, ...row }): Pupil => {
        const [childId, name] = [row.child.id, labelOf(row.child)];
        const version = assessment?.frameworkVersion ?? olderVersions[childId] ?? latest;
        const place = { childId, classId, frameworkId, version, termId, term };
        return {
          ...row,
          name,
          ownFramework: (classFrameworkId ?? frameworkId) === frameworkId,
          target: { kind: 'assessment', ...place, label: dotted(name, term) },
        };
      });
      return { pupils, unseen };
    },
    [classId, frameworkId, termId, term, latest, olderVersions]
  );

  const list = useApiQuery(
    'getClassSheet',
    { id: classId, frameworkId, term: termId },
    { select: pupilsOf }
  );
  const offline = useOffline();
  const partial = !list.data && (offline || isUnreachable(list.error));
  const roster = useWholeList('listChildren', partial ? { classId } : null, {
    select: useCallback(
      (children: Child[]) => pupilsOf({ rows: children.map(bareRow) }),
      [pupilsOf]
    ),
  });

  const { pupils, unseen } = list.data ?? roster.data ?? {};
  return { ...firstMissing(list), refetch: list.refetch, data: pupils, unseen, partial };
}
