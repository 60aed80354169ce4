import type { ReactNode } from 'react';

import { failureText, isUnreachable, statusOf } from '@/utils/failure';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingRows } from './LoadingRows';
import { NoAccess } from './NoAccess';

/** The part of a React Query result that decides what is drawn. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  isPaused?: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shown in place of the children when the data is an empty array. */
  empty?: EmptyStateProps;
  /** Shaped like the content; rows by default. */
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or the reason why there is none. Cached data outlives a failed refresh. */
export const QueryView = <Data,>({
  query,
  empty,
  placeholder = <LoadingRows />,
  children,
}: QueryViewProps<Data>): ReactNode => {
  const { data, error, isFetching, isPaused, refetch } = query;
  const retry = { title: 'Retry', loading: isFetching, onPress: () => void refetch() };

  if (statusOf(error) === 403) return <NoAccess />;
  if (statusOf(error) === 404) {
    return (
      <EmptyState
        icon="search-outline"
        title="Not found"
        message="It may have been deleted. Go back to see what is there now."
      />
    );
  }
  if (data !== undefined) {
    return empty && Array.isArray(data) && data.length === 0 ? (
      <EmptyState {...empty} />
    ) : (
      children(data)
    );
  }
  if (isPaused || isUnreachable(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="mid"
        title="Not loaded yet"
        message="Connect to the server to see what it holds."
        action={retry}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="low"
        title="Could not load this"
        message={failureText(error)}
        action={retry}
      />
    );
  }
  return placeholder;
};
