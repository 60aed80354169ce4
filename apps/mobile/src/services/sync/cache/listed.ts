import type { InfiniteData, Query } from '@tanstack/react-query';

import type { HomeSummary, OperationName, OutputOf, Page } from '@sprout/core';

import { cachedQueries } from '../query-client';
import { keyOf } from './keys';

interface Identified {
  id: string;
  version?: number;
}

/** The cached answers in which one record can be found before it has been asked for by itself. */
const SOURCES: Partial<Record<OperationName, OperationName[]>> = {
  getChild: ['listChildren', 'getClassSheet'],
  getClass: ['listClasses'],
  getFramework: ['listFrameworks'],
  getQualityTemplate: ['listQualityTemplates'],
  getQualityRecord: ['listQualityRecords', 'getHome'],
  getThread: ['listThreads'],
  getNotice: ['listNotices', 'getHome'],
  getResource: ['listResources'],
};

function recordsIn(query: Query): Identified[] {
  const [, name, shape] = keyOf(query);
  const { data } = query.state;
  if (data === undefined) return [];
  if (name === 'getHome') {
    const { quality, notices } = data as HomeSummary;
    return [...quality.records, ...notices];
  }
  if (name === 'getClassSheet') return (data as OutputOf<typeof name>).rows.map(row => row.child);
  if (shape === 'all') return data as Identified[];
  if (shape === 'one') return (data as Page<Identified>).items;
  return (data as InfiniteData<Page<Identified>>).pages.flatMap(page => page.items);
}

/** A list that was asked for in brief leaves parts out, so it cannot stand in for the record. */
function wholeRecordsIn(query: Query): Identified[] {
  const [, name, , input] = keyOf(query);
  if (name === 'listResources') return recordsIn(query).filter(record => 'body' in record);
  const isBrief = input !== null && 'brief' in input && input.brief === true;
  // A brief notice lacks only other people's read marks.
  return isBrief && name !== 'listNotices' ? [] : recordsIn(query);
}

/** The records of an operation's kind in the cached lists. A later one is from a newer list. */
export function listedRecords<N extends OperationName>(
  scope: string,
  name: N,
  sources: OperationName[] | undefined = SOURCES[name]
): OutputOf<N>[] {
  return (sources ? cachedQueries(scope, ...sources).flatMap(wholeRecordsIn) : []) as OutputOf<N>[];
}

/** The record that an operation would answer, from the newest cached list that holds it. */
export function findListed<N extends OperationName>(
  scope: string,
  name: N,
  input: object
): OutputOf<N> | undefined {
  const { id, version } = input as Partial<Identified>;
  return listedRecords(scope, name).findLast(listed => {
    const record = listed as Identified;
    return record.id === id && (version === undefined || record.version === version);
  });
}
