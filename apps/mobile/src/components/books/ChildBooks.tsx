import { useNavigation } from '@react-navigation/native';

import { PagedList } from '@/components/common';
import { Badge, Button, ListRow } from '@/components/ui';
import { usePagedList } from '@/hooks/useApiList';
import { useMembership } from '@/store/session';

import { summaryOf } from './pages';

interface ChildBooksProps {
  childId: string;
}

export const ChildBooks = ({ childId }: ChildBooksProps) => {
  const navigation = useNavigation();
  const isStaff = useMembership().role !== 'parent';
  const query = usePagedList('listGrowthBooks', { childId });
  const build = () => navigation.navigate('BookBuilder', { childId });

  return (
    <PagedList
      query={query}
      header={isStaff ? <Button icon="add" title="New growth book" onPress={build} /> : undefined}
      empty={{
        icon: 'book-outline',
        title: 'No growth books yet',
        message: isStaff
          ? 'Gather reports and observations into a book for the family.'
          : 'A book appears here once a teacher has published it.',
      }}
      renderItem={book => (
        <ListRow
          icon="book-outline"
          title={book.title}
          subtitle={summaryOf(book)}
          trailing={book.status === 'draft' && <Badge text="Draft" tone="mid" />}
          onPress={() => navigation.navigate('Book', { bookId: book.id })}
        />
      )}
    />
  );
};
