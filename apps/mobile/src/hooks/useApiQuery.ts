import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { CacheKey } from '@/services/sync/cache/keys';
import { oneQuery, type QueryRecipe } from '@/services/sync/cache/queries';
import { queryClient } from '@/services/sync/query-client';
import type { SessionState } from '@/store/session';
import type { ApiError, InputOf, OperationName, OutputOf } from '@sprout/core';

import { previousAnswer, useWatchOptions, type WatchOptions } from './useWatchOptions';

export interface ReadOptions<Answer, Data> extends WatchOptions {
  select?: (answer: Answer) => Data;
}

export function useRecipe<Answer, Data>(
  recipeFor: (session: SessionState) => QueryRecipe<Answer>,
  input: object | null,
  options: ReadOptions<Answer, Data>
): UseQueryResult<Data, ApiError> {
  const [session, watch] = useWatchOptions(input, options);
  const query = {
    ...recipeFor(session),
    ...watch,
    select: options.select,
    placeholderData: options.keepPrevious ? previousAnswer(session) : undefined,
  } as UseQueryOptions<Answer, ApiError, Data, CacheKey>;
  return useQuery(query, queryClient);
}

/** One operation's answer, from the cache first. `data` outlasts a failure, but not a refusal. */
export const useApiQuery = <N extends OperationName, Data = OutputOf<N>>(
  name: N,
  input: InputOf<N> | null,
  options: ReadOptions<OutputOf<N>, Data> = {}
): UseQueryResult<Data, ApiError> =>
  useRecipe(session => oneQuery(session, name, input), input, options);
