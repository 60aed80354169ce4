import { useSession } from '@/store/session';
import type { Assessment, OperationName, QualityRecord } from '@sprout/core';

import { type CacheKey, keyOf, scopeFor } from './cache/keys';
import { findListed } from './cache/listed';
import { markOvertaken } from './cache/queries';
import type { ClassSheet } from './cache/sheet-patches';
import { cachedQueries, queryClient, refreshQueries } from './query-client';
import { type AssessmentTarget, draftKey, type DraftTarget } from './queue/draft';
import type { Receipt } from './queue/ports';
import { currentViews, viewChanged } from './view-changes';

// The cache's copy of the records that drafts belong to.

export type ServerRecord = Assessment | QualityRecord;

const LISTS: OperationName[] = ['listAssessments', 'getAssessment', 'listQualityRecords'];

/** The latest answers for children whose class sheet has not been fetched. */
const offSheet = new Map<string, Assessment>();

export const forgetServerCopies = (): void => offSheet.clear();

queryClient.getQueryCache().subscribe(event => {
  // A query is added while its screen renders, when other components must not be updated.
  if (event.type === 'added' || event.type === 'removed') currentViews.clear();
  if (event.type !== 'updated') return;
  const { action, query } = event;
  if (action.type === 'fetch' || action.type === 'invalidate') return;
  // Only `putAssessment` writes to a class's sheet, and it names the one child concerned.
  if (action.type === 'success' && action.manual && keyOf(query)[1] === 'getClassSheet') return;
  viewChanged(null);
});

const sheetKey = (
  scope: string,
  { classId: id, frameworkId, termId: term }: AssessmentTarget
): CacheKey => [scope, 'getClassSheet', 'one', { id, frameworkId, term }];

const recordKey = (scope: string, id: string): CacheKey => [
  scope,
  'getQualityRecord',
  'one',
  { id },
];

export function serverCopyOf(scope: string, target: DraftTarget): ServerRecord | null {
  if (target.kind === 'assessment') {
    const sheet = queryClient.getQueryData<ClassSheet>(sheetKey(scope, target));
    const row = sheet?.rows.find(({ child }) => child.id === target.childId);
    return row ? row.assessment : (offSheet.get(draftKey(target)) ?? null);
  }
  const id = target.recordId;
  const state = queryClient.getQueryState<QualityRecord>(recordKey(scope, id));
  return (state ? state.data : findListed(scope, 'getQualityRecord', { id })) ?? null;
}

export function putAssessment(
  scope: string,
  target: AssessmentTarget,
  assessment: Assessment | null
): void {
  if (assessment) offSheet.set(draftKey(target), assessment);
  else offSheet.delete(draftKey(target));
  // Any class's sheet, since the child may have moved while the draft waited.
  for (const query of cachedQueries(scope, 'getClassSheet')) {
    const key = keyOf(query);
    const { frameworkId, term } = (key[3] ?? {}) as Partial<AssessmentTarget>;
    if (frameworkId !== target.frameworkId || term !== target.termId) continue;
    markOvertaken(key);
    const rows = (query.state.data as ClassSheet | undefined)?.rows;
    if (!rows?.some(({ child }) => child.id === target.childId)) continue;
    queryClient.setQueryData<ClassSheet>(key, sheet => ({
      ...sheet,
      rows: rows.map(row => (row.child.id === target.childId ? { ...row, assessment } : row)),
    }));
  }
  viewChanged(draftKey(target));
}

/** Keeps the list of open checks true, since it is the way back into one when there is no signal. */
export function putOpenCheck(
  scope: string,
  kindergartenId: string,
  id: string,
  draft: QualityRecord | null
): void {
  const key: CacheKey = [scope, 'listQualityRecords', 'all', { kindergartenId, status: 'draft' }];
  markOvertaken(key);
  queryClient.setQueryData<QualityRecord[]>(key, listed => {
    if (!listed) return undefined;
    if (draft && !listed.some(record => record.id === id)) return [draft, ...listed];
    return listed.flatMap(record => (record.id === id ? (draft ?? []) : record));
  });
}

/** Puts what the server answered into the cache at once, and reloads what follows from it. */
export function applyReceipt(receipt: Receipt): void {
  const { target, outcome, assessment, report, record } = receipt;
  const scope = scopeFor(useSession.getState(), receipt);
  if (record) {
    markOvertaken(recordKey(scope, record.id));
    queryClient.setQueryData(recordKey(scope, record.id), record);
    putOpenCheck(
      scope,
      receipt.kindergartenId,
      record.id,
      record.status === 'draft' ? record : null
    );
  }
  if (target.kind === 'assessment') {
    const known = serverCopyOf(scope, target) as Assessment | null;
    if (assessment) putAssessment(scope, target, assessment);
    else if (report && known) {
      const done = { reportId: report.id, submittedAt: report.createdAt };
      putAssessment(scope, target, { ...known, ...done, status: 'submitted' });
    }
  }
  const affected = { update: LISTS, create: [...LISTS, 'getHome' as const] };
  void refreshQueries(outcome === 'update' || outcome === 'create' ? affected[outcome] : undefined);
}
