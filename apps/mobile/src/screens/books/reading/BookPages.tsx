import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type BookPage, pageKey, REMOVED } from '@/components/books/pages';
import { Card, Text } from '@/components/ui';

import { Cover, type CoverProps } from './Cover';
import { ObservationPage } from './ObservationPage';
import { ReportPage } from './ReportPage';

interface BookPagesProps extends CoverProps {
  pages: readonly BookPage[];
}

/** A book as the family reads it. It scrolls by itself. */
export const BookPages = ({ pages, ...cover }: BookPagesProps) => {
  const paddingBottom = 24 + useSafeAreaInsets().bottom;

  return (
    <FlatList
      data={pages}
      keyExtractor={pageKey}
      tabIndex={0}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom }}
      ListHeaderComponent={<Cover {...cover} />}
      renderItem={({ item: page, index }) => (
        <Card>
          <Text variant="overline">{`Page ${index + 1} of ${pages.length}`}</Text>
          {!page.record && <Text color="muted">{REMOVED}</Text>}
          {page.kind === 'report' && page.record && <ReportPage report={page.record} />}
          {page.kind === 'observation' && page.record && (
            <ObservationPage observation={page.record} />
          )}
        </Card>
      )}
    />
  );
};
