import { PendingScreen } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { RouteProps } from '@/navigation/types';

import { BookBuilder } from './builder/BookBuilder';

export const BookBuilderScreen = ({ route }: RouteProps<'BookBuilder'>) => {
  const { childId, bookId } = route.params;
  const child = useApiQuery('getChild', { id: childId });
  const content = useApiQuery('getGrowthBookContent', bookId ? { id: bookId } : null);

  if (!child.data) return <PendingScreen title="Growth book" query={child} />;
  if (bookId && !content.data) return <PendingScreen title="Growth book" query={content} />;
  return <BookBuilder firstChild={child.data} content={content.data} />;
};
