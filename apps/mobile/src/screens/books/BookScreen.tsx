import { CorrectionOffer } from '@/components/books/CorrectionOffer';
import { pagesOf, summaryOf } from '@/components/books/pages';
import { PendingScreen, Screen } from '@/components/common';
import { IconButton } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import type { RouteProps } from '@/navigation/types';
import { dotted } from '@/utils/wording';

import { BookButtons } from './BookButtons';
import { BookPages } from './reading/BookPages';

export const BookScreen = ({ route, navigation }: RouteProps<'Book'>) => {
  const { bookId } = route.params;
  const isStaff = useCan('book.write');
  const query = useApiQuery('getGrowthBookContent', { id: bookId });
  if (!query.data) return <PendingScreen title="Growth book" query={query} />;

  const { book, childName } = query.data;
  return (
    <Screen
      scroll={false}
      title="Growth book"
      subtitle={dotted(summaryOf(book), book.status === 'draft' && 'Draft, hidden from the family')}
      action={
        isStaff && (
          <IconButton
            icon="create-outline"
            label="Edit book"
            onPress={() => navigation.navigate('BookBuilder', { childId: book.childId, bookId })}
          />
        )
      }
      footer={
        isStaff && (
          <>
            <CorrectionOffer book={book} />
            <BookButtons book={book} />
          </>
        )
      }
    >
      <BookPages
        childName={childName}
        title={book.title}
        message={book.message}
        pages={pagesOf(query.data)}
      />
    </Screen>
  );
};
