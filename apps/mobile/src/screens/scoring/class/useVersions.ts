import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { oneQuery } from '@/services/sync/cache/queries';
import { queryClient } from '@/services/sync/query-client';
import { useSession } from '@/store/session';
import type { Framework } from '@sprout/core';

import type { Pupil } from '../assessment/usePupils';

export type Versions = ReadonlyMap<number, Framework>;

const fetched = (results: UseQueryResult<Framework>[]): Framework[] =>
  results.flatMap(result => result.data ?? []);

/** The framework at each version that one of the class's drafts was begun on. */
export function useVersions(latest: Framework, pupils: readonly Pupil[]): Versions {
  const session = useSession();
  const wanted = new Set(pupils.map(pupil => pupil.target.version));
  wanted.delete(latest.version);
  const queries = [...wanted].map(version =>
    oneQuery(session, 'getFramework', { id: latest.id, version })
  );
  const older = useQueries({ queries, combine: fetched }, queryClient);

  return useMemo(() => new Map([latest, ...older].map(one => [one.version, one])), [latest, older]);
}
