import { Button } from '@/components/ui';

interface ShowMoreProps {
  query: {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => Promise<unknown>;
  };
  title?: string;
}

/** Reads a list's next page. Draws nothing on the last one. */
export const ShowMore = ({ query, title = 'Show more' }: ShowMoreProps) =>
  query.hasNextPage ? (
    <Button
      title={title}
      variant="plain"
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage?.()}
    />
  ) : null;
