import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type BookPage, pageKey, REMOVED, withheldNote } from '@/components/books/pages';
import { Card, InlineMessage, Text } from '@/components/ui';
import { useCan } from '@/hooks/useCan';

import { Cover, type CoverProps } from './Cover';
import { ObservationPage } from './ObservationPage';
import { ReportPage } from './ReportPage';

interface BookPagesProps extends CoverProps {
  pages: readonly BookPage[];
}

/** A book as the family reads it. It scrolls by itself. */
export const BookPages = ({ pages, ...cover }: BookPagesProps) => {
  const paddingBottom = 24 + useSafeAreaInsets().bottom;
  const isStaff = useCan('book.write');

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
          {isStaff && <InlineMessage tone="mid" icon="eye-off-outline" text={withheldNote(page)} />}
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
