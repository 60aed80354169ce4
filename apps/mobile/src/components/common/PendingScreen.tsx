import type { EmptyStateProps } from './EmptyState';
import { type QueryState, QueryView } from './QueryView';
import { Screen } from './Screen';

interface PendingScreenProps {
  title: string;
  query: QueryState<unknown>;
  empty?: EmptyStateProps;
}

/** Stands in for a screen whose record has not come, and says why. */
export const PendingScreen = ({ title, query, empty }: PendingScreenProps) => (
  <Screen title={title} onRefresh={query.refetch}>
    <QueryView query={query} empty={empty}>
      {() => null}
    </QueryView>
  </Screen>
);
