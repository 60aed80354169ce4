import type { Round } from '@/hooks/useRound';
import { type DraftView, viewOf } from '@/services/sync/draft-views';
import type { DraftTarget } from '@/services/sync/queue/draft';
import { shortDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import { type Framework, type Indicator, linesOf, type Stage, unscoredIds } from '@sprout/core';

import type { Versions } from './useVersions';

/** How far one child's assessment has come. */
export interface Standing {
  stage: Stage | 'complete' | 'attention' | 'queued';
  /** Such as "12/20", once the draft's version of the framework is at hand. */
  progress: string;
  reportId: string | null;
  hasComment: boolean;
  sentBack?: boolean;
}

export function standingOf(
  { status, entries, fields, record }: DraftView,
  framework?: Framework
): Standing {
  const domains = framework?.domains ?? [];
  const total = domains.flatMap(linesOf).length;
  const scored = total - unscoredIds(domains, entries).length;

  const stage = (): Standing['stage'] => {
    if (status.save === 'attention') return 'attention';
    if (status.submit !== 'none') return status.submit === 'done' ? 'submitted' : 'queued';
    if (!status.started) return 'notStarted';
    return framework && scored === total ? 'complete' : 'draft';
  };
  return {
    stage: stage(),
    progress: framework ? `${scored}/${total}` : '',
    reportId: status.reportId,
    hasComment: fields.comment.trim() !== '',
    sentBack: status.submit === 'none' && !!record?.reopenings,
  };
}

export const roundLine = ({ term: { name, assessmentsDueOn } }: Round): string =>
  dotted('Assessments', name, assessmentsDueOn && `due ${shortDay(assessmentsDueOn)}`);

export const hasIndicator = (framework: Framework | undefined, indicatorId: string): boolean =>
  !!framework?.domains.some(({ indicators }) => indicators.some(({ id }) => id === indicatorId));

/** The drafts whose version of the framework has this indicator. */
export const targetsWith = (
  indicatorId: string,
  targets: readonly DraftTarget[],
  versions: Versions
): DraftTarget[] =>
  targets.filter(target => hasIndicator(versions.get(target.version), indicatorId));

export const isScored = ({ entries }: DraftView, indicatorId: string): boolean =>
  typeof entries.get(indicatorId)?.mark === 'number';

export const firstOpenIndicator = (
  indicators: readonly Indicator[],
  targets: readonly DraftTarget[],
  versions: Versions
): string | undefined =>
  indicators.find(({ id }) =>
    targetsWith(id, targets, versions).some(target => !isScored(viewOf(target), id))
  )?.id;
