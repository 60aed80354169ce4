import { useNavigation, StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import {
  type BookContent,
  type BookPage,
  captionOf,
  pageKey,
  type PageRef,
  pagesOf,
  refOf,
} from '@/components/books/pages';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useLatestDefaults } from '@/hooks/useLatestDefaults';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRecordEditor } from '@/hooks/useRecordEditor';
import { type SubmitForm, useSubmitForm } from '@/hooks/useSubmitForm';
import { toast } from '@/store/overlays';
import { type Child, type GrowthBook, LIMITS, listOf, noteField, operations } from '@sprout/core';

const bookInput = z.object({
  child: z.custom<Child>(),
  title: operations.createGrowthBook.input.shape.title,
  message: noteField,
  pages: listOf(z.custom<BookPage>(), LIMITS.bookPages, 'pages'),
});
type BookValues = z.infer<typeof bookInput>;

export interface BookForm extends SubmitForm<BookValues, BookValues> {
  /** Once the server may have the book, it stays with its child. */
  sent: boolean;
  save: (then: 'keep' | 'publish') => Promise<void>;
}

/** A line for each page, in the words of those that are known here. */
function pageList(items: readonly PageRef[], known: readonly BookPage[]): string {
  const titles = new Map(known.map(page => [pageKey(page), captionOf(page).title]));
  const lines = items.map(
    (item, index) => `${index + 1}. ${titles.get(pageKey(item)) ?? `Another ${item.kind}`}`
  );
  return lines.join('\n') || 'No pages';
}

export function useBookForm(firstChild: Child, content: BookContent | undefined): BookForm {
  const navigation = useNavigation();
  const publish = useApiWrite('publishGrowthBook');
  const [sent, setSent] = useState(content !== undefined);
  const stored = {
    child: firstChild,
    title: content?.book.title ?? 'My growth book',
    message: content?.book.message ?? '',
    pages: content ? pagesOf(content) : [],
  };
  const state = useSubmitForm(bookInput, stored);
  const { form } = state;
  const editor = useRecordEditor({
    create: 'createGrowthBook',
    update: 'updateGrowthBook',
    opened: useLatestDefaults(state, content, stored)?.book,
    fieldsOf: ({ title, message, items }: GrowthBook) => ({
      title,
      message,
      items: items.map(refOf),
    }),
    names: {
      title: 'Cover title',
      message: 'Teacher’s message',
      items: ['Pages', items => pageList(items, [...stored.pages, ...form.getValues('pages')])],
    },
  });
  const leave = useLeaveGuard(state.dirty);

  const save: BookForm['save'] = then =>
    state.submit(async values => {
      const { child, pages, ...cover } = values;
      const isForFamily = then === 'publish' || content?.book.status === 'published';
      if (isForFamily && !pages.some(page => page.record)) {
        // As an error of the field, it goes as soon as a page is ticked.
        return form.setError('pages', {
          message: 'Tick at least one report or observation to publish.',
        });
      }
      setSent(true);
      const saved = await editor.save({ ...cover, items: pages.map(refOf) }, { childId: child.id });
      if (!saved.ok) return saved;
      // Whatever becomes of publishing, leaving now loses nothing.
      form.reset(values);
      const { id } = saved.data;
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

  return { ...state, sent, save };
}
