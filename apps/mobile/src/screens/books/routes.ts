import type { FeatureRoutes } from '@/navigation/types';

export interface BookParams {
  BookBuilder: { childId: string; bookId?: string };
  Book: { bookId: string };
}

export const bookRoutes: FeatureRoutes<BookParams> = {
  BookBuilder: {
    path: 'children/:childId/book-builder',
    title: 'Growth book',
    needs: 'book.write',
    load: async () => (await import('./BookBuilderScreen')).BookBuilderScreen,
  },
  Book: {
    path: 'books/:bookId',
    title: 'Growth book',
    load: async () => (await import('./BookScreen')).BookScreen,
  },
};
