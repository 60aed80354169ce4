import { noAccess, notFound, type GrowthBook } from '@sprout/core';

import { keyOf } from './removed-pages';
import { isReadableBy, isReleased, WHOLE_FAMILY, type ObservationReader } from '../access';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson } from '../db/tables/common';
import type { BookPage } from '../db/tables/family';

export const idsOfKind = (pages: readonly BookPage[], kind: BookPage['kind']): string[] =>
  pages.filter(page => page.kind === kind).map(page => page.refId);

interface PageRecord {
  childId: string;
  shownTo: (reader: ObservationReader) => boolean;
}

/** By the key of its page. A page whose record is gone is not in it. */
async function recordsOf(db: Db, pages: readonly BookPage[]): Promise<Map<string, PageRecord>> {
  const records = new Map<string, PageRecord>();
  for (const ids of inBatches(idsOfKind(pages, 'report'))) {
    const rows = await db
      .selectFrom('reports')
      .select(['id', 'childId', isReleased.as('released')])
      .where('id', 'in', ids)
      .execute();
    for (const { id: refId, childId, released } of rows)
      records.set(keyOf({ kind: 'report', refId }), {
        childId,
        shownTo: ({ isStaff }) => isStaff || Boolean(released),
      });
  }
  for (const ids of inBatches(idsOfKind(pages, 'observation'))) {
    const rows = await db
      .selectFrom('observations')
      .select(['id', 'childId', 'type', 'sharedWithFamily', 'createdBy'])
      .where('id', 'in', ids)
      .execute();
    for (const row of rows)
      records.set(keyOf({ kind: 'observation', refId: row.id }), {
        childId: row.childId,
        shownTo: reader => isReadableBy(reader, row),
      });
  }
  return records;
}

/** By assessment, the report that it has now. */
async function correctionsOf(db: Db, pages: readonly BookPage[]): Promise<Map<string, string>> {
  const corrections = new Map<string, string>();
  for (const ids of inBatches(pages.flatMap(page => page.assessmentId ?? []))) {
    const rows = await db
      .selectFrom('reports')
      .select(['id', 'assessmentId'])
      .where('assessmentId', 'in', ids)
      .execute();
    for (const { id, assessmentId } of rows) corrections.set(assessmentId, id);
  }
  return corrections;
}

/** Answers the pages to store, each once. Any that the book does not hold already must be this child's. */
export async function checkPages(
  db: Db,
  childId: string,
  pages: readonly BookPage[],
  held: readonly BookPage[]
): Promise<BookPage[]> {
  const heldByKey = new Map(held.map(page => [keyOf(page), page]));
  const added = pages.filter(page => !heldByKey.has(keyOf(page)));
  const records = await recordsOf(db, added);
  for (const page of added) {
    const record = records.get(keyOf(page));
    if (!record) throw notFound(page.kind);
    if (record.childId !== childId) throw noAccess();
  }
  return [
    ...new Map(pages.map(page => [keyOf(page), heldByKey.get(keyOf(page)) ?? page])).values(),
  ];
}

/** Makes the function that presents any of these books, with the pages that the reader may see. */
export async function bookPresenter(
  db: Db,
  books: readonly Tables['growthBooks'][],
  reader: ObservationReader
): Promise<(book: Tables['growthBooks']) => GrowthBook> {
  const pages = books.flatMap(book => fromJson(book.items));
  const records = await recordsOf(db, pages);
  const corrections = await correctionsOf(db, reader.isStaff ? pages : []);

  const present = (childId: string, page: BookPage): GrowthBook['items'] => {
    const record = records.get(keyOf(page));
    // An observation's id is its author's choice, so a deleted one's may come back under another child.
    const removed = record?.childId !== childId;
    const shownTo = (who: ObservationReader): boolean =>
      removed ? !page.neverShown : record.shownTo(who);
    const item = { kind: page.kind, refId: page.refId, removed };
    if (!reader.isStaff) return shownTo(reader) ? [item] : [];
    const correctionId = corrections.get(page.assessmentId ?? '');
    return [
      {
        ...item,
        ...(!shownTo(WHOLE_FAMILY) && { withheld: true }),
        ...(correctionId && { correctionId }),
      },
    ];
  };

  return ({ id, childId, createdBy, title, message, items, status, publishedAt, createdAt }) => ({
    id,
    childId,
    authorId: createdBy,
    title,
    message,
    items: fromJson(items).flatMap(page => present(childId, page)),
    status,
    publishedAt,
    createdAt,
  });
}
