import { noAccess, notFound, type GrowthBook } from '@sprout/core';

import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';
import type { BookPage } from '../db/tables/family';

const PAGE_TABLES = { report: 'reports', observation: 'observations' } as const;

const keyOf = ({ kind, refId }: BookPage): string => `${kind} ${refId}`;

export const idsOfKind = (pages: readonly BookPage[], kind: BookPage['kind']): string[] =>
  pages.filter(page => page.kind === kind).map(page => page.refId);

/** The child that each page's record is about. A page whose record is gone is not in it. */
async function childrenOf(db: Db, pages: readonly BookPage[]): Promise<Map<string, string>> {
  const children = new Map<string, string>();
  for (const kind of ['report', 'observation'] as const) {
    for (const ids of inBatches(idsOfKind(pages, kind))) {
      const rows = await db
        .selectFrom(PAGE_TABLES[kind])
        .select(['id', 'childId'])
        .where('id', 'in', ids)
        .execute();
      for (const { id, childId } of rows) children.set(keyOf({ kind, refId: id }), childId);
    }
  }
  return children;
}

/** Answers the pages, each once. Any that the book does not hold already must be this child's. */
export async function checkPages(
  db: Db,
  childId: string,
  pages: readonly BookPage[],
  held: readonly BookPage[]
): Promise<BookPage[]> {
  const heldKeys = new Set(held.map(keyOf));
  const added = pages.filter(page => !heldKeys.has(keyOf(page)));
  const children = await childrenOf(db, added);
  for (const page of added) {
    if (!children.has(keyOf(page))) throw notFound(page.kind);
    if (children.get(keyOf(page)) !== childId) throw noAccess();
  }
  return [...new Map(pages.map(page => [keyOf(page), page])).values()];
}

/** Makes the function that presents any of these books, with each page marked if its record is gone. */
export async function bookPresenter(
  db: Db,
  books: readonly Tables['growthBooks'][]
): Promise<(book: Tables['growthBooks']) => GrowthBook> {
  const children = await childrenOf(
    db,
    books.flatMap(book => fromJson(book.items))
  );
  return ({ id, childId, createdBy, title, message, items, status, publishedAt, createdAt }) => ({
    id,
    childId,
    authorId: createdBy,
    title,
    message,
    // An observation's id is its author's choice, so a deleted one's may come back under another child.
    items: fromJson(items).map(page => ({
      ...page,
      removed: children.get(keyOf(page)) !== childId,
    })),
    status,
    publishedAt,
    createdAt,
  });
}
