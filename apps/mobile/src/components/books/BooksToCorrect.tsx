import { usePagedList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';

import { CorrectionOffer } from './CorrectionOffer';
import { BOOKS_PER_PAGE } from './pages';

interface BooksToCorrectProps {
  report: { id: string; childId: string };
}

/** For staff, beside a corrected report: an offer for each book that held the former one. */
export const BooksToCorrect = ({ report: { id, childId } }: BooksToCorrectProps) => {
  const { data = [] } = usePagedList(
    'listGrowthBooks',
    useCan('book.write') ? { childId, limit: BOOKS_PER_PAGE } : null
  );

  return data
    .filter(({ items }) => items.some(page => page.correctionId === id))
    .map(book => <CorrectionOffer key={book.id} book={book} />);
};
