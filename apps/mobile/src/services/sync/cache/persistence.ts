import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { z } from 'zod';

import { type SessionState, useSession } from '@/store/session';
import { parseStored } from '@/utils/stored-text';
import { type OperationName, operations } from '@sprout/core';

import { queryClient } from '../query-client';
import { type CacheKey, cacheKeySchema, keyOf, scopeFor } from './keys';
import { type ClassSheet, patchesBetween, withPatches } from './sheet-patches';
import { Shelf } from './shelf';

const STORED_PAGES = 4;

/** What a day offline needs goes last: first what belongs to one class, then the forms. */
const RANKS: Partial<Record<OperationName, number>> = {
  listChildren: 1,
  getClassSheet: 1,
  getLastVisits: 1,
  getQualityRecord: 1,
  getHome: 2,
  listClasses: 2,
  listTerms: 2,
  listFrameworks: 2,
  getFramework: 2,
  listQualityTemplates: 2,
  getQualityTemplate: 2,
};

const rankOf = ([, name, shape]: CacheKey): number =>
  name === 'listQualityRecords' && shape === 'all' ? 2 : (RANKS[name] ?? 0);

const storedSchema = z.object({ key: cacheKeySchema, at: z.number(), data: z.unknown() });
const pagesSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

const queries = queryClient.getQueryCache();
/** What the device holds of a query, and when that was last stored whole. */
const lastStored = new WeakMap<Query, { data: unknown; at: number }>();

const shelf = new Shelf(AsyncStorage, hash => {
  const query = queries.get(hash);
  if (!query) return;
  lastStored.delete(query);
  const unused = query.getObserversCount() === 0 && query.state.fetchStatus === 'idle';
  if (unused && rankOf(keyOf(query)) === 0) queries.remove(query);
});

/** An answer stored by another version of the app may lack what the screens now read. */
function fitsContract([, name, shape]: CacheKey, data: unknown): boolean {
  const fits = (answer: unknown): boolean => operations[name].output.safeParse(answer).success;
  if (shape === 'pages') return pagesSchema.safeParse(data).data?.pages.every(fits) ?? false;
  return fits(shape === 'all' ? { items: data, nextCursor: null } : data);
}

const isOwned = (session: SessionState, [scope]: CacheKey): boolean =>
  session.memberships.some(membership => scopeFor(session, membership) === scope);

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) };
}

function store(query: Query, fetched: boolean): void {
  const key = keyOf(query);
  const { data, dataUpdatedAt: at } = query.state;
  if (queries.get(query.queryHash) !== query || !isOwned(useSession.getState(), key)) return;
  const last = lastStored.get(query);
  shelf.touch(query.queryHash, at);
  if (last?.data === data) return;
  if (last && !fetched && key[1] === 'getClassSheet') {
    // Never earlier than the sheet, even if the clock was put back.
    const patches = patchesBetween(
      last.data as ClassSheet,
      data as ClassSheet,
      Math.max(at, last.at)
    );
    for (const [childId, text] of patches) void shelf.patch(query.queryHash, childId, text);
    last.data = data;
    return;
  }
  lastStored.set(query, { data, at });
  const kept = key[2] === 'pages' ? firstPages(data as InfiniteData<unknown>) : data;
  const text = JSON.stringify({ key, at, data: kept });
  void shelf.put(query.queryHash, text, { rank: rankOf(key), usedAt: at });
}

/** Brings the signed-in user's stored answers into memory, and removes anybody else's. */
export const restoreCache = (): Promise<void> =>
  shelf.load((text, patches) => {
    const stored = parseStored(storedSchema, text);
    if (!stored) return null;
    const { key, at } = stored;
    if (!isOwned(useSession.getState(), key) || !fitsContract(key, stored.data)) return null;
    const data =
      patches.length > 0 ? withPatches(stored.data as ClassSheet, at, patches) : stored.data;
    if (data === null) return null;
    const query: Query = queries.build(queryClient, { queryKey: key as readonly unknown[] });
    query.setState({ status: 'success', data, dataUpdatedAt: at, isInvalidated: true });
    lastStored.set(query, { data, at });
    return { rank: rankOf(key), usedAt: at };
  });

/** Stores each answer as it arrives, until the returned function is called. */
export const keepCacheStored = (): (() => void) =>
  queries.subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    store(event.query as Query, !event.action.manual);
  });

/** Empties a query, on the device too, without taking it from the screens that watch it. */
export function forgetAnswer(query: Query): void {
  const status = query.state.status === 'error' ? 'error' : 'pending';
  query.setState({ status, data: undefined, dataUpdatedAt: 0 });
  lastStored.delete(query);
  void shelf.remove(query.queryHash);
}

/** Drops what was cached under memberships that the user no longer has. */
export function dropDisowned(session: SessionState): void {
  for (const query of queries.getAll()) {
    if (isOwned(session, keyOf(query))) continue;
    queries.remove(query);
    void shelf.remove(query.queryHash);
  }
}

export function emptyCache(): Promise<void> {
  queryClient.clear();
  return shelf.clear();
}

export const shrinkCache = (): Promise<void> => shelf.giveWay();
