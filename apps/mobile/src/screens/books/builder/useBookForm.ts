import { useNavigation, StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { type BookContent, type BookPage, pagesOf } from '@/components/books/pages';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useLatestDefaults } from '@/hooks/useLatestDefaults';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { ApiError, type Child, LIMITS, listOf, noteField, operations } from '@sprout/core';

const bookInput = z.object({
  child: z.custom<Child>(),
  title: operations.createGrowthBook.input.shape.title,
  message: noteField,
  pages: listOf(z.custom<BookPage>(), LIMITS.bookPages, 'pages'),
});
type BookValues = z.infer<typeof bookInput>;

export interface BookForm extends SubmitForm<BookValues, BookValues> {
  /** Once the server has the book, it stays with its child. */
  stored: boolean;
  save: (then: 'keep' | 'publish') => Promise<void>;
}

export function useBookForm(firstChild: Child, content: BookContent | undefined): BookForm {
  const navigation = useNavigation();
  const create = useApiWrite('createGrowthBook');
  const update = useApiWrite('updateGrowthBook');
  const publish = useApiWrite('publishGrowthBook');
  const [storedId, setStoredId] = useState(content?.book.id);
  const opened = {
    child: firstChild,
    title: content?.book.title ?? 'My growth book',
    message: content?.book.message ?? '',
    pages: content ? pagesOf(content) : [],
  };
  const state = useSubmitForm(bookInput, opened);
  useLatestDefaults(state, content, opened);
  const leave = useLeaveGuard(state.dirty);

  const save: BookForm['save'] = then =>
    state.submit(async ({ child, pages, ...cover }) => {
      if (then === 'publish' && !pages.some(page => page.record)) {
        throw new ApiError('incomplete', 'Tick at least one report or observation to publish.');
      }
      const fields = { ...cover, items: pages.map(({ kind, refId }) => ({ kind, refId })) };
      const saved = await (storedId
        ? update.run({ ...fields, id: storedId })
        : create.run({ ...fields, childId: child.id }));
      if (!saved.ok) return saved;
      const { id } = saved.data;
      setStoredId(id);
      const outcome = then === 'publish' ? await publish.run({ id }) : saved;
      if (!outcome.ok) return outcome;
      toast(then === 'publish' ? 'Published to the family' : 'Saved');
      leave(
        content
          ? undefined
          : () => navigation.dispatch(StackActions.replace('Book', { bookId: id }))
      );
      return outcome;
    });

  return { ...state, stored: storedId !== undefined, save };
}
