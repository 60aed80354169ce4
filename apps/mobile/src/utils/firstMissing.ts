import type { QueryState } from '@/components/common/QueryView';

/** Several queries as one that has no data: it reports why the first of them has none. */
export function firstMissing(...queries: QueryState<unknown>[]): QueryState<never> {
  const missing = queries.filter(query => query.data === undefined);
  const failed = missing.find(query => query.error);

  return {
    data: undefined,
    error: failed?.error,
    isFetching: failed?.isFetching ?? true,
    refetch: () => (failed ? failed.refetch() : Promise.resolve()),
  };
}
