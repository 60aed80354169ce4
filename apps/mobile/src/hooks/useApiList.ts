import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ItemOf,
  type ListName,
  pagedQuery,
  wholeListQuery,
} from '@/services/sync/cache/queries';
import { queryClient } from '@/services/sync/query-client';
import type { ApiError, InputOf } from '@sprout/core';

import { type ReadOptions, useRecipe } from './useApiQuery';
import { previousAnswer, useWatchOptions, type WatchOptions } from './useWatchOptions';

/** A list that is read a page at a time. `data` holds the items of the pages read so far. */
export function usePagedList<N extends ListName>(
  name: N,
  input: InputOf<N> | null,
  options: WatchOptions = {}
): UseInfiniteQueryResult<ItemOf<N>[], ApiError> {
  const [session, watch] = useWatchOptions(input, options);
  return useInfiniteQuery(
    {
      ...pagedQuery(session, name, input),
      ...watch,
      placeholderData: options.keepPrevious ? previousAnswer(session) : undefined,
    },
    queryClient
  );
}

/** Every item of a short list, such as the classes or the terms. */
export const useWholeList = <N extends ListName, Data = ItemOf<N>[]>(
  name: N,
  input: InputOf<N> | null,
  options: ReadOptions<ItemOf<N>[], Data> = {}
): UseQueryResult<Data, ApiError> =>
  useRecipe(session => wholeListQuery(session, name, input), input, options);
