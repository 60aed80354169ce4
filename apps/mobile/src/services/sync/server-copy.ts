import type { Query } from '@tanstack/react-query';

import { useSession } from '@/store/session';
import {
  type Assessment,
  type InputOf,
  type OperationName,
  outdatedBy,
  type OutputOf,
  type QualityRecord,
} from '@sprout/core';

import { type CacheKey, keyOf, scopeFor, scopeOf } from './cache/keys';
import { listedRecords } from './cache/listed';
import { dropQuery } from './cache/persistence';
import { markOvertaken } from './cache/queries';
import { type ServerRecord, useDrafts } from './draft-views';
import { cachedQueries, queryClient, refreshQueries } from './query-client';
import { type AssessmentPlace, draftKey } from './queue/draft';
import type { Reply } from './queue/ports';

// The cache's copy of the records that drafts belong to. A record is read from the list that holds
// it until a save is answered, and from then on from a query of its own.

type ClassList = OutputOf<'getClassSheet'>;

const HOLDERS: OperationName[] = [
  'getClassSheet',
  'getAssessment',
  'getQualityRecord',
  'listQualityRecords',
  'getHome',
];

const assessmentKey = (
  scope: string,
  { childId, frameworkId, termId }: AssessmentPlace
): CacheKey => [scope, 'getAssessment', 'one', { childId, frameworkId, termId }];

const recordKey = (scope: string, id: string): CacheKey => [
  scope,
  'getQualityRecord',
  'one',
  { id },
];

const keyOfAssessment = (place: AssessmentPlace): string =>
  draftKey({ ...place, kind: 'assessment' });
const keyOfRecord = (recordId: string): string => draftKey({ kind: 'quality', recordId });

/** What a class's list, or a child's own query, says is in each place. */
function assessmentsIn(query: Query): [AssessmentPlace, Assessment | null][] {
  const [, name, , input] = keyOf(query);
  const { data } = query.state;
  if (data === undefined || input === null) return [];
  if (name === 'getAssessment')
    return 'childId' in input ? [[data as Assessment, data as Assessment]] : [];
  const { frameworkId, term: termId } = input as InputOf<'getClassSheet'>;
  return (data as ClassList).rows.map(({ child, assessment }) => [
    assessment ?? { childId: child.id, frameworkId, termId },
    assessment,
  ]);
}

function publishRecords(): void {
  const scope = scopeOf(useSession.getState());
  const records = new Map<string, ServerRecord>();
  const note = (key: string, record: ServerRecord | null | undefined): void =>
    void (record ? records.set(key, record) : records.delete(key));

  for (const query of cachedQueries(scope, 'getClassSheet', 'getAssessment')) {
    for (const [place, assessment] of assessmentsIn(query))
      note(keyOfAssessment(place), assessment);
  }
  for (const record of listedRecords(scope, 'getQualityRecord'))
    note(keyOfRecord(record.id), record);
  for (const query of cachedQueries(scope, 'getQualityRecord')) {
    const { id = '' } = (keyOf(query)[3] ?? {}) as { id?: string };
    note(keyOfRecord(id), query.state.data as QualityRecord | undefined);
  }
  useDrafts.setState({ records });
}

/** A class list that has just been fetched is newer than its children's own queries. */
function dropSuperseded(list: Query): void {
  const fetched = new Set(assessmentsIn(list).map(([place]) => keyOfAssessment(place)));
  for (const query of cachedQueries(keyOf(list)[0], 'getAssessment')) {
    if (assessmentsIn(query).some(([place]) => fetched.has(keyOfAssessment(place))))
      dropQuery(query);
  }
}

/** Keeps the screens' copies in step with the cache, until the returned function is called. */
export function followServerCopies(): () => void {
  publishRecords();
  const stopSession = useSession.subscribe(publishRecords);
  const stopCache = queryClient.getQueryCache().subscribe(event => {
    const name = keyOf(event.query)[1];
    if (!HOLDERS.includes(name)) return;
    if (event.type === 'removed') return publishRecords();
    if (event.type !== 'updated') return;
    const { action } = event;
    if (action.type === 'success' && !action.manual && name === 'getClassSheet')
      dropSuperseded(event.query as Query);
    if (action.type === 'success' || action.type === 'setState') publishRecords();
  });
  return () => {
    stopSession();
    stopCache();
  };
}

/** Any class's list counts, since the child may have moved while the draft waited. */
function putAssessment(scope: string, assessment: Assessment): void {
  const lists = cachedQueries(scope, 'getClassSheet');
  lists.forEach(list => markOvertaken(keyOf(list)));
  // Later than every list, even if the clock has been put back.
  const updatedAt = Math.max(Date.now(), (lists.at(-1)?.state.dataUpdatedAt ?? 0) + 1);
  queryClient.setQueryData(assessmentKey(scope, assessment), assessment, { updatedAt });
}

export function forgetAssessment(scope: string, place: AssessmentPlace): void {
  const isIt = (assessment: Assessment | null): boolean =>
    !!assessment && keyOfAssessment(assessment) === keyOfAssessment(place);
  for (const list of cachedQueries(scope, 'getClassSheet')) {
    markOvertaken(keyOf(list));
    const data = list.state.data as ClassList | undefined;
    if (!data?.rows.some(row => isIt(row.assessment))) continue;
    const rows = data.rows.map(row => (isIt(row.assessment) ? { ...row, assessment: null } : row));
    queryClient.setQueryData(
      keyOf(list),
      { ...data, rows },
      { updatedAt: list.state.dataUpdatedAt }
    );
  }
  const own = queryClient.getQueryCache().find({ queryKey: assessmentKey(scope, place) });
  if (own) dropQuery(own);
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

/** Puts what the server answered into the cache at once, and reloads what the write outdates. */
export function applyReply(reply: Reply): void {
  const { target, write, refused, assessment, report, record } = reply;
  const scope = scopeFor(useSession.getState(), reply);
  if (record) {
    markOvertaken(recordKey(scope, record.id));
    queryClient.setQueryData(recordKey(scope, record.id), record);
    putOpenCheck(scope, reply.kindergartenId, record.id, record.status === 'draft' ? record : null);
  }
  const known = useDrafts.getState().records.get(draftKey(target));
  if (assessment) putAssessment(scope, assessment);
  else if (report && known && 'reportId' in known) {
    const done = { reportId: report.id, submittedAt: report.createdAt };
    putAssessment(scope, { ...known, ...done, status: 'submitted' });
  }

  // A form that is being scored has all it needs in the answer. Other screens reload when shown.
  const isSave = !refused && !report && (assessment ?? record)?.status === 'draft';
  const formIsShown = cachedQueries(scope, assessment ? 'getClassSheet' : 'getQualityRecord').some(
    query => query.isActive()
  );
  void refreshQueries(outdatedBy(write), isSave && formIsShown ? 'later' : 'now');
}
