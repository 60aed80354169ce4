import { locate } from '../access';
import { lock, type Db } from '../db/database';
import { fromJson, toJson } from '../db/tables/common';
import type { BookPage } from '../db/tables/family';

export const keyOf = ({ kind, refId }: BookPage): string => `${kind} ${refId}`;

/** For records that are being deleted: the books that hold them keep what they need to know of each. */
export async function noteRemovedPages(
  db: Db,
  removed: readonly (BookPage & { childId: string })[]
): Promise<void> {
  if (removed.length === 0) return;
  const notes = new Map(removed.map(({ childId: _childId, ...page }) => [keyOf(page), page]));
  const books = await db
    .selectFrom('growthBooks')
    .select(['id', 'items'])
    .where('childId', 'in', [...new Set(removed.map(page => page.childId))])
    .execute();
  for (const { id, items } of books) {
    if (!fromJson(items).some(page => notes.has(keyOf(page)))) continue;
    // Read again under the book's lock, so that an edit made meanwhile is kept.
    await lock(db, id);
    const book = await locate(db, 'growthBooks', id);
    if (!book) continue;
    const pages = fromJson(book.items).map(page => notes.get(keyOf(page)) ?? page);
    await db.updateTable('growthBooks').set('items', toJson(pages)).where('id', '=', id).execute();
  }
}

/** For a report that a reopening deletes. `shown` is whether the family could read it. */
export const noteReopenedReport = (
  db: Db,
  { id, childId, assessmentId }: { id: string; childId: string; assessmentId: string },
  shown: boolean
): Promise<void> =>
  noteRemovedPages(db, [
    { childId, kind: 'report', refId: id, assessmentId, ...(!shown && { neverShown: true }) },
  ]);
