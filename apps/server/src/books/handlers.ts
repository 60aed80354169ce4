import { ApiError, wrongState, type GrowthBook } from '@sprout/core';

import { archiveHandlers } from './archive/handler';
import { bookContent } from './content';
import { bookPresenter, checkPages } from './pages';
import { can, open, openLocked, readerOf, STAFF, type Located } from '../access';
import type { Db } from '../db/database';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import type { Tables } from '../db/tables';
import { fromJson, toJson } from '../db/tables/common';
import { containing } from '../db/text-search';
import { audit } from '../kernel/audit';
import { authored, instantOf, type Context } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { demandAuthor, refuseLateDeletion } from '../kernel/own-deletion';
import { refuseArchivedClassOf } from '../roster/guards';

type BookRow = Tables['growthBooks'];

const present = async (db: Db, book: BookRow, reader = STAFF): Promise<GrowthBook> =>
  (await bookPresenter(db, [book], reader))(book);

const openToWrite = (ctx: Context, { id }: { id: string }): Promise<Located<'growthBooks'>> =>
  openLocked(ctx, 'growthBooks', id, 'book.write');

const save = async (db: Db, id: string, change: Partial<BookRow>): Promise<GrowthBook> =>
  present(
    db,
    await db
      .updateTable('growthBooks')
      .set(change)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
  );

const needsAPage = (): ApiError =>
  new ApiError('incomplete', 'A published book needs at least one page');

export const bookHandlers = {
  ...archiveHandlers,

  ...write('createGrowthBook', {
    allow: (ctx, { childId }) => open(ctx, 'children', childId, 'book.write'),
    async run(ctx, { id, childId, title, message, items }, child) {
      refuseArchivedClassOf(child);
      const pages = await checkPages(ctx.db, childId, items, []);
      const row: BookRow = {
        ...authored(ctx, id),
        childId,
        title,
        message,
        items: toJson(pages),
        status: 'draft',
        publishedAt: null,
      };
      await ctx.db.insertInto('growthBooks').values(row).execute();
      return present(ctx.db, row);
    },
    creates: 'growthBooks',
    again: 'getGrowthBook',
  }),

  ...read('listGrowthBooks', {
    allow: (ctx, { childId }) => open(ctx, 'children', childId),
    async run({ db, caller }, { childId, reportId, ...asked }, { scope }) {
      let query = db.selectFrom('growthBooks').selectAll().where('childId', '=', childId);
      if (!can(caller, 'book.write', scope)) query = query.where('status', '=', 'published');
      if (reportId) query = query.where(containing('items', JSON.stringify(reportId)));
      const books = await fetchPage(query, asked, newestFirst('growthBooks'));
      const page = mapPage(books, await bookPresenter(db, books.items, readerOf(caller, scope)));
      if (!reportId) return page;
      // A page that the caller may not see must not show through the filter.
      const items = page.items.filter(book => book.items.some(({ refId }) => refId === reportId));
      return { ...page, items };
    },
  }),

  ...read('getGrowthBook', {
    allow: (ctx, { id }) => open(ctx, 'growthBooks', id),
    run: ({ db, caller }, _input, book) => present(db, book, readerOf(caller, book.scope)),
  }),

  ...read('getGrowthBookContent', {
    allow: (ctx, { id }) => open(ctx, 'growthBooks', id),
    async run(ctx, _input, book) {
      const { name } = await open(ctx, 'children', book.childId);
      return bookContent(ctx.db, book, name, readerOf(ctx.caller, book.scope));
    },
  }),

  ...write('updateGrowthBook', {
    allow: openToWrite,
    async run({ db }, { id, title, message, items }, book) {
      if (items?.length === 0 && book.status === 'published') throw needsAPage();
      const held = fromJson(book.items);
      return save(db, id, {
        title,
        message,
        items: toJson(await checkPages(db, book.childId, items ?? held, held)),
      });
    },
    again: 'getGrowthBook',
  }),

  ...write('publishGrowthBook', {
    allow: openToWrite,
    async run(ctx, { id }, book) {
      const published = await save(ctx.db, id, {
        status: 'published',
        publishedAt: book.publishedAt ?? instantOf(ctx),
      });
      if (published.items.every(page => page.removed)) throw needsAPage();
      if (published.items.every(page => page.removed || (page.kind === 'report' && page.withheld)))
        throw new ApiError(
          'incomplete',
          'The family cannot read any of these pages yet. Add a page, or publish once the report is released.'
        );
      return published;
    },
    again: 'getGrowthBook',
  }),

  ...write('unpublishGrowthBook', {
    allow: openToWrite,
    run: ({ db }, { id }) => save(db, id, { status: 'draft', publishedAt: null }),
    again: 'getGrowthBook',
  }),

  ...write('deleteGrowthBook', {
    async allow(ctx, input) {
      const book = await openToWrite(ctx, input);
      if (!can(ctx.caller, 'draft.discardAny', book.scope)) demandAuthor(ctx, book);
      return book;
    },
    async run(ctx, { id }, book) {
      if (book.status === 'published') throw wrongState('Unpublish this book first');
      if (!can(ctx.caller, 'draft.discardAny', book.scope)) refuseLateDeletion(ctx, book);
      await ctx.db.deleteFrom('growthBooks').where('id', '=', id).execute();
      await audit(ctx, book.scope.kindergartenId, 'growthBook.discard', id);
      ctx.afterCommit.push(ctx.services.database.scrub);
    },
  }),
};
