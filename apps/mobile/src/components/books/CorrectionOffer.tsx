import { Button, InlineMessage } from '@/components/ui';
import { useApiWrite } from '@/hooks/useApiWrite';
import { announce } from '@/utils/announce';
import type { GrowthBook } from '@sprout/core';

import { hasCorrection } from './pages';

interface CorrectionOfferProps {
  book: GrowthBook;
}

/** Offers to put each corrected report on the page that the former one had. */
export const CorrectionOffer = ({ book }: CorrectionOfferProps) => {
  const update = useApiWrite('updateGrowthBook');
  if (!hasCorrection(book)) return null;

  const replace = async () => {
    const items = book.items.map(({ kind, refId, correctionId = refId }) => ({
      kind,
      refId: correctionId,
    }));
    const outcome = await update.run({ id: book.id, items, was: { items: book.items } });
    announce(outcome, 'The corrected report is in the book');
  };

  return (
    <InlineMessage
      tone="mid"
      icon="book-outline"
      text={`A report in “${book.title}” has been corrected, and the book lacks the new one.`}
      action={
        <Button
          compact
          variant="plain"
          title="Put it in"
          label={`Put it in ${book.title}`}
          loading={update.busy}
          onPress={replace}
        />
      }
    />
  );
};
