import { useMemo } from 'react';

import { useApiQuery } from '@/hooks/useApiQuery';
import { useEntries, useField } from '@/hooks/useDraft';
import type { Round } from '@/hooks/useRound';
import { useToday } from '@/hooks/useToday';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { useMembership } from '@/store/session';
import {
  assessmentScoresOf,
  domainScoresOf,
  type Framework,
  type Highlights,
  highlightsOf,
  type ReportContent,
} from '@sprout/core';

import type { Pupil } from './usePupils';

export interface DraftReportProps {
  round: Round;
  pupil: Pupil;
  /** At the draft's version. */
  framework: Framework;
}

/** As the report would have them, and whether the teacher has changed the suggestion. */
export function useHighlights(
  target: DraftTarget,
  { domains }: Framework
): Highlights & { chosen: boolean } {
  const entries = useEntries(target);
  const [strengthIds, nextStepIds] = [
    useField(target, 'strengthIds'),
    useField(target, 'nextStepIds'),
  ];
  return useMemo(
    () => ({
      ...highlightsOf(domains, assessmentScoresOf(entries), { strengthIds, nextStepIds }),
      chosen: strengthIds !== null || nextStepIds !== null,
    }),
    [domains, entries, strengthIds, nextStepIds]
  );
}

interface DraftReport {
  /** Without its comment and moments, so that typing does not work the figures out again. */
  content: ReportContent;
  /** The child's earlier terms could not be loaded. */
  lacksHistory: boolean;
}

/** The report that a draft would make if it were submitted now. */
export function useDraftReport({ round, pupil, framework }: DraftReportProps): DraftReport {
  const { kindergartenName, displayName } = useMembership();
  const date = useToday();
  const entries = useEntries(pupil.target);
  const { strengthIds, nextStepIds } = useHighlights(pupil.target, framework);
  const history = useApiQuery('getChildTrend', { id: pupil.child.id });
  const reported = history.data?.terms;

  const content = useMemo(() => {
    const { term, terms } = round;
    const { child, assessorName, ownFramework, owed } = pupil;
    const before = new Set(terms.slice(0, terms.indexOf(term)).map(({ id }) => id));
    const extra =
      !ownFramework &&
      owed?.frameworkId !== framework.id &&
      (framework.ageBand === null || owed?.stage === 'submitted');
    const own = {
      term: term.name,
      termId: term.id,
      frameworkId: framework.id,
      domainScores: domainScoresOf(framework.domains, entries),
    };
    const ids = { id: 'preview', assessmentId: 'preview', childId: child.id };
    return {
      report: { ...own, ...ids, frameworkVersion: framework.version, comment: '', createdAt: date },
      ...{ child, kindergartenName, date, framework, strengthIds, nextStepIds },
      assessorName: assessorName ?? displayName,
      scores: assessmentScoresOf(entries),
      trend: [
        ...(reported ?? []).filter(({ termId, held }) => before.has(termId) && !held),
        { ...own, reportId: ids.id, extra },
      ],
    };
  }, [
    round,
    pupil,
    framework,
    entries,
    strengthIds,
    nextStepIds,
    date,
    reported,
    kindergartenName,
    displayName,
  ]);

  return { content, lacksHistory: !reported && !history.isLoading };
}
