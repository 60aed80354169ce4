import { useDeferredValue, useMemo } from 'react';

import { ReportBody } from '@/components/reports/ReportBody';
import { Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useComment, useEntries } from '@/hooks/useDraft';
import type { Round } from '@/hooks/useRound';
import { useToday } from '@/hooks/useToday';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { useMembership } from '@/store/session';
import { assessmentScoresOf, type Child, domainScoresOf, type Framework } from '@sprout/core';

interface ReportPreviewProps {
  target: DraftTarget;
  child: Child;
  round: Round;
  framework: Framework;
}

/** The report that this draft would make if it were submitted now. */
export const ReportPreview = ({ target, child, round, framework }: ReportPreviewProps) => {
  const { kindergartenName, displayName: assessorName } = useMembership();
  const date = useToday();
  const entries = useEntries(target);
  // The comment is being typed just above, and must not wait for the chart.
  const comment = useDeferredValue(useComment(target));
  const history = useApiQuery('getChildTrend', { id: child.id });
  const reported = history.data?.terms;

  const body = useMemo(() => {
    const { term, terms } = round;
    const before = new Set(terms.slice(0, terms.indexOf(term)).map(({ id }) => id));
    const own = {
      term: term.name,
      termId: term.id,
      frameworkId: framework.id,
      domainScores: domainScoresOf(framework.domains, entries),
    };
    const report = {
      ...own,
      id: 'preview',
      assessmentId: 'preview',
      childId: child.id,
      frameworkVersion: framework.version,
      comment,
      createdAt: date,
    };
    const trend = [
      ...(reported ?? []).filter(({ termId }) => before.has(termId)),
      { ...own, reportId: report.id },
    ];
    const scores = assessmentScoresOf(entries);
    return (
      <ReportBody
        content={{ report, child, kindergartenName, assessorName, date, framework, scores, trend }}
      />
    );
  }, [round, framework, entries, child, comment, date, reported, kindergartenName, assessorName]);

  return (
    <>
      {!reported && !history.isPending && (
        <Text variant="caption">
          Earlier terms could not be loaded here. The family’s report will include them.
        </Text>
      )}
      {body}
    </>
  );
};
