import { hashKey, type InfiniteData, type UseInfiniteQueryOptions } from '@tanstack/react-query';

import { apiFor, asApiError, call, credentialsOf } from '@/services/api';
import type { SessionState } from '@/store/session';
import { isRefusal } from '@/utils/failure';
import {
  type ApiError,
  type InputOf,
  LIMITS,
  type OperationName,
  type OutputOf,
  type Page,
} from '@sprout/core';

import { queryClient } from '../query-client';
import { type CacheKey, scopeOf } from './keys';
import { findListed } from './listed';
import { forgetRefused } from './refusals';

export type ListName = {
  [N in OperationName]: OutputOf<N> extends Page<unknown> ? N : never;
}[OperationName];

export type ItemOf<N extends ListName> = OutputOf<N> extends Page<infer Item> ? Item : never;

export interface QueryRecipe<Data> {
  queryKey: CacheKey;
  queryFn: () => Promise<Data>;
  initialData?: () => Data | undefined;
  initialDataUpdatedAt?: number;
}

const overtaken = new Map<string, number>();

/** Says that a write has just been answered, so that a read already under way may be older. */
export function markOvertaken(key: CacheKey): void {
  const hash = hashKey(key);
  overtaken.set(hash, (overtaken.get(hash) ?? 0) + 1);
}

async function read<N extends OperationName>(
  session: SessionState,
  key: CacheKey,
  extra?: object
): Promise<OutputOf<N>> {
  const client = apiFor(() => credentialsOf(session));
  const hash = hashKey(key);
  for (;;) {
    const writes = overtaken.get(hash);
    try {
      const answer = await call(client, key[1] as N, { ...key[3], ...extra } as InputOf<N>);
      if (writes === overtaken.get(hash)) return answer;
    } catch (thrown) {
      const error = asApiError(thrown);
      if (writes !== overtaken.get(hash)) continue;
      if (isRefusal(error)) forgetRefused(key, error);
      throw error;
    }
  }
}

export function oneQuery<N extends OperationName>(
  session: SessionState,
  name: N,
  input: InputOf<N> | null
): QueryRecipe<OutputOf<N>> {
  const queryKey: CacheKey = [scopeOf(session), name, 'one', input];
  return {
    queryKey,
    queryFn: () => read<N>(session, queryKey),
    initialData: () => {
      const state = queryClient.getQueryState(queryKey);
      // Only at the start: what has since been refused must not come back from a list.
      return input && !state?.errorUpdateCount ? findListed(queryKey[0], name, input) : undefined;
    },
    initialDataUpdatedAt: 0,
  };
}

const readPage = async <N extends ListName>(
  session: SessionState,
  key: CacheKey,
  paging: { limit?: number; cursor?: string }
): Promise<Page<ItemOf<N>>> => (await read(session, key, paging)) as Page<ItemOf<N>>;

export function wholeListQuery<N extends ListName>(
  session: SessionState,
  name: N,
  input: InputOf<N> | null
): QueryRecipe<ItemOf<N>[]> {
  const queryKey: CacheKey = [scopeOf(session), name, 'all', input];
  const queryFn = async (): Promise<ItemOf<N>[]> => {
    const items: ItemOf<N>[] = [];
    let cursor: string | undefined;
    do {
      const page = await readPage<N>(session, queryKey, { limit: LIMITS.page, cursor });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return items;
  };
  return { queryKey, queryFn };
}

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(page => page.items);

export function pagedQuery<N extends ListName>(
  session: SessionState,
  name: N,
  input: InputOf<N> | null
): UseInfiniteQueryOptions<Page<ItemOf<N>>, ApiError, ItemOf<N>[], CacheKey, string | null> {
  const queryKey: CacheKey = [scopeOf(session), name, 'pages', input];
  return {
    queryKey,
    queryFn: ({ pageParam }) => readPage<N>(session, queryKey, { cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: itemsOf,
  };
}
