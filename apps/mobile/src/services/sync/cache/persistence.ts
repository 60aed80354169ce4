import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { z } from 'zod';

import { type SessionState, useSession } from '@/store/session';
import { parseStored } from '@/utils/stored-text';
import {
  classAssessmentRowSchema,
  type OperationName,
  operations,
  type OutputOf,
  type Page,
} from '@sprout/core';

import { queryClient } from '../query-client';
import { type CacheKey, cacheKeySchema, keyOf, scopeFor } from './keys';
import { type Placing, Shelf } from './shelf';

const STORED_PAGES = 4;

/** What a day offline needs goes last: first what belongs to one class, then the forms. */
const RANKS: Partial<Record<OperationName, number>> = {
  listChildren: 1,
  getClassSheet: 1,
  getLastVisits: 1,
  getQualityRecord: 1,
  // Outlasts its class's list, whose older scores would otherwise show again.
  getAssessment: 2,
  getHome: 2,
  listClasses: 2,
  listAreas: 2,
  getKindergarten: 2,
  listTerms: 2,
  listFrameworks: 2,
  getFramework: 2,
  listQualityTemplates: 2,
  getQualityTemplate: 2,
};

const rankOf = ([, name, shape]: CacheKey): number =>
  name === 'listQualityRecords' && shape === 'all' ? 2 : (RANKS[name] ?? 0);

const storedSchema = z.object({ key: cacheKeySchema, at: z.number(), data: z.unknown() });

const queries = queryClient.getQueryCache();
/** What the device holds of a query. */
const lastStored = new WeakMap<Query, unknown>();

const shelf = new Shelf(AsyncStorage, hash => {
  const query = queries.get(hash);
  if (!query) return;
  lastStored.delete(query);
  const unused = query.getObserversCount() === 0 && query.state.fetchStatus === 'idle';
  if (unused && rankOf(keyOf(query)) === 0) queries.remove(query);
});

/** A stored answer as this version reads it, or null if it lacks what the screens now need. */
function underContract([, name, shape]: CacheKey, data: unknown): unknown {
  const { output } = operations[name];
  if (shape === 'one') return output.safeParse(data).data ?? null;
  if (shape === 'pages') {
    const paged = z.object({ pages: z.array(output), pageParams: z.array(z.unknown()) });
    return paged.safeParse(data).data ?? null;
  }
  const page = output.safeParse({ items: data, nextCursor: null }).data as
    Page<unknown> | undefined;
  return page?.items ?? null;
}

const isOwned = (session: SessionState, [scope]: CacheKey): boolean =>
  session.memberships.some(membership => scopeFor(session, membership) === scope);

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) };
}

function store(query: Query): void {
  const key = keyOf(query);
  const { data, dataUpdatedAt: at } = query.state;
  if (queries.get(query.queryHash) !== query || !isOwned(useSession.getState(), key)) return;
  shelf.touch(query.queryHash, at);
  if (lastStored.get(query) === data) return;
  lastStored.set(query, data);
  const kept = key[2] === 'pages' ? firstPages(data as InfiniteData<unknown>) : data;
  const text = JSON.stringify({ key, at, data: kept });
  void shelf.put(query.queryHash, text, { rank: rankOf(key), usedAt: at });
}

function restore(text: string): Placing | null {
  const stored = parseStored(storedSchema, text);
  if (!stored) return null;
  const { key, at } = stored;
  const data = isOwned(useSession.getState(), key) ? underContract(key, stored.data) : null;
  if (data === null) return null;
  const query: Query = queries.build(queryClient, { queryKey: key as readonly unknown[] });
  query.setState({ status: 'success', data, dataUpdatedAt: at, isInvalidated: true });
  lastStored.set(query, data);
  return { rank: rankOf(key), usedAt: at };
}

/** The first release kept a saved row beside its class's list, under the list's id and a line feed. */
function foldIntoList(id: string, text: string): void {
  const list = queries.get(id.slice(0, id.indexOf('\n'))) as Query | undefined;
  if (!list) return;
  const saved = parseStored(z.object({ at: z.number(), row: classAssessmentRowSchema }), text);
  if (!saved) return dropQuery(list);
  if (saved.at < list.state.dataUpdatedAt) return;
  const data = list.state.data as OutputOf<'getClassSheet'>;
  const rows = data.rows.map(row => (row.child.id === saved.row.child.id ? saved.row : row));
  list.setState({ data: { ...data, rows } });
  store(list);
}

/** Brings the signed-in user's stored answers into memory, and removes anybody else's. */
export async function restoreCache(): Promise<void> {
  const savedRows = new Map<string, string>();
  await shelf.load((text, id) => {
    if (id.includes('\n')) savedRows.set(id, text);
    return restore(text);
  });
  savedRows.forEach((text, id) => foldIntoList(id, text));
}

/** Stores each answer as it arrives, until the returned function is called. */
export const keepCacheStored = (): (() => void) =>
  queries.subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    store(event.query as Query);
  });

/** Empties a query, on the device too, without taking it from the screens that watch it. */
export function forgetAnswer(query: Query): void {
  const status = query.state.status === 'error' ? 'error' : 'pending';
  query.setState({ status, data: undefined, dataUpdatedAt: 0 });
  lastStored.delete(query);
  void shelf.remove(query.queryHash);
}

export function dropQuery(query: Query): void {
  queries.remove(query);
  void shelf.remove(query.queryHash);
}

/** Drops what was cached under memberships that the user no longer has. */
export function dropDisowned(session: SessionState): void {
  for (const query of queries.getAll()) if (!isOwned(session, keyOf(query))) dropQuery(query);
}

export function emptyCache(): Promise<void> {
  queryClient.clear();
  return shelf.clear();
}

export const shrinkCache = (): Promise<void> => shelf.giveWay();
