import { useQueries } from '@tanstack/react-query';

import { usePagedList } from '@/hooks/useApiList';
import { useField } from '@/hooks/useDraft';
import { oneQuery } from '@/services/sync/cache/queries';
import { queryClient } from '@/services/sync/query-client';
import type { AssessmentTarget } from '@/services/sync/queue/draft';
import { useSession } from '@/store/session';
import { statusOf } from '@/utils/failure';
import type { Observation } from '@sprout/core';

interface Moments {
  /** The child's observations, newest first. */
  query: ReturnType<typeof usePagedList<'listObservations'>>;
  /** The chosen ones that the report will show. */
  moments: Observation[];
  /** Their ids, with those that cannot be looked up just now. */
  momentIds: string[];
}

export function useMoments(target: AssessmentTarget): Moments {
  const session = useSession();
  const chosenIds = useField(target, 'momentIds');
  const query = usePagedList('listObservations', { childId: target.childId });
  const listed = query.data ?? [];
  const olderIds = query.data ? chosenIds.filter(id => !listed.some(each => each.id === id)) : [];
  const older = useQueries(
    { queries: olderIds.map(id => oneQuery(session, 'getObservation', { id })) },
    queryClient
  );

  const known = [...listed, ...older.flatMap(each => each.data ?? [])];
  const goneIds = [
    ...olderIds.filter((_, at) => statusOf(older[at]?.error) === 404),
    ...known.filter(each => !each.sharedWithFamily).map(each => each.id),
  ];
  const momentIds = chosenIds.filter(id => !goneIds.includes(id));
  const moments = momentIds.flatMap(id => known.find(each => each.id === id) ?? []);
  return { query, moments, momentIds };
}
