import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { queryClient } from '@/services/sync/query-client';
import { isUnreachable } from '@/utils/failure';

const queries = queryClient.getQueryCache();

const subscribe = (onChange: () => void): (() => void) =>
  queries.subscribe(notifyManager.batchCalls(onChange));

const anyFailed = (): boolean =>
  queries.getAll().some(query => {
    const { error, data } = query.state;
    return error !== null && !isUnreachable(error) && data !== undefined && query.isActive();
  });

/** True while the screen shows cached data because the server answered its reload with an error. */
export const useRefreshFailed = (): boolean => useSyncExternalStore(subscribe, anyFailed);
