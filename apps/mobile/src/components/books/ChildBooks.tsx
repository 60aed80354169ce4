import { useNavigation } from '@react-navigation/native';

import { PagedList } from '@/components/common';
import { useTakesRecords } from '@/components/observations/useTakesRecords';
import { Badge, Button, ListRow } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';

import { ArchiveButton } from './ArchiveButton';
import { BOOKS_PER_PAGE, hasCorrection, summaryOf } from './pages';

interface ChildBooksProps {
  childId: string;
}

export const ChildBooks = ({ childId }: ChildBooksProps) => {
  const navigation = useNavigation();
  const isStaff = useCan('book.write');
  const mayBuild = useTakesRecords(childId) && isStaff;
  const query = usePagedList('listGrowthBooks', { childId, limit: BOOKS_PER_PAGE });
  const build = () => navigation.navigate('BookBuilder', { childId });

  return (
    <PagedList
      query={query}
      header={
        <>
          {mayBuild && <Button icon="add" title="New growth book" onPress={build} />}
          <ArchiveButton childId={childId} />
        </>
      }
      empty={{
        icon: 'book-outline',
        title: 'No growth books yet',
        message: mayBuild
          ? 'Gather reports and observations into a book for the family.'
          : 'A book appears here once a teacher has published it.',
      }}
      renderItem={book => (
        <ListRow
          icon="book-outline"
          title={book.title}
          subtitle={summaryOf(book)}
          trailing={
            <>
              {hasCorrection(book) && <Badge text="Report corrected" tone="mid" />}
              {book.status === 'draft' && <Badge text="Draft" tone="mid" />}
            </>
          }
          onPress={() => navigation.navigate('Book', { bookId: book.id })}
        />
      )}
    />
  );
};
