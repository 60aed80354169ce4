import { type Query, QueryClient } from '@tanstack/react-query';

import { useSession } from '@/store/session';
import type { OperationName } from '@sprout/core';

import { keyOf, scopeOf } from './cache/keys';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Long enough for the parts of one screen to share a request.
      staleTime: 1000,
      // What stays is decided by the device's budget, not by age.
      gcTime: Infinity,
      networkMode: 'always',
      retry: false,
    },
  },
});

/** The one answered longest ago comes first. */
export const cachedQueries = (scope: string, ...names: OperationName[]): Query[] =>
  queryClient
    .getQueryCache()
    .getAll()
    .filter(query => keyOf(query)[0] === scope)
    .filter(query => names.length === 0 || names.includes(keyOf(query)[1]))
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);

/** Reloads what is on screen `now`, and the rest when it is next shown. */
export const refreshQueries = (
  names?: readonly OperationName[],
  when: 'now' | 'later' = 'now'
): Promise<void> =>
  queryClient.invalidateQueries({
    queryKey: [scopeOf(useSession.getState())],
    predicate: query => names?.includes(keyOf(query)[1]) ?? true,
    refetchType: when === 'now' ? 'active' : 'none',
  });
