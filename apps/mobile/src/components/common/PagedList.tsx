import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { isRefusal } from '@/utils/failure';

import type { EmptyStateProps } from './EmptyState';
import { type QueryState, QueryView } from './QueryView';
import { ShowMore } from './ShowMore';

/** A list's query. The paging part is absent from one that is read whole. */
interface PagedState<Item> extends QueryState<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedState<Item>;
  empty: EmptyStateProps;
  renderItem: (item: Item) => ReactElement;
  /** The items are cards of their own, in place of rows that share one. */
  cards?: boolean;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
}

/** A virtualised list with every state of `QueryView`. It fills a `Screen` with `scroll={false}`. */
export const PagedList = <Item extends { id: string }>({
  query,
  empty,
  renderItem,
  cards = false,
  header,
}: PagedListProps<Item>) => {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);
  const items = isRefusal(query.error) ? [] : (query.data ?? []);

  const frame = (item: Item, index: number) =>
    cards ? (
      <View className="pb-3">{renderItem(item)}</View>
    ) : (
      <View
        className={`bg-card px-3.5 ${index === 0 ? 'rounded-t-xl' : ''} ${index === items.length - 1 ? 'rounded-b-xl' : ''}`}
      >
        {index > 0 && <Divider />}
        {renderItem(item)}
      </View>
    );

  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => frame(item, index)}
      initialNumToRender={30}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      tabIndex={0}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage?.();
      }}
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 4,
        paddingBottom: 24 + insets.bottom,
      }}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={
        <View>
          <QueryView query={query} empty={empty}>
            {() => null}
          </QueryView>
        </View>
      }
      ListFooterComponent={items.length > 0 ? <ShowMore query={query} /> : null}
    />
  );
};
