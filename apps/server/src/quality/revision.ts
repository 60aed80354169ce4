import { randomInt } from 'node:crypto';

import type { Db } from '../db/database';

const REVISIONS = 2 ** 48 - 1;

/**
 * Comes first in any change to checklists, submitted records, scheduled checks or action items. It makes a
 * kindergarten's changes take turns, and tells every server process that its memory is behind.
 * A revision is random, since a counter would repeat itself once an older database is put back.
 */
export async function beginChange(db: Db, kindergartenId: string): Promise<number> {
  const revision = randomInt(1, REVISIONS);
  await db
    .insertInto('qualityRevisions')
    .values({ kindergartenId, revision })
    .onConflict(conflict => conflict.column('kindergartenId').doUpdateSet({ revision }))
    .execute();
  return revision;
}

/** 0 before the first change. */
export async function revisionOf(db: Db, kindergartenId: string): Promise<number> {
  const row = await db
    .selectFrom('qualityRevisions')
    .select('revision')
    .where('kindergartenId', '=', kindergartenId)
    .executeTakeFirst();
  return row?.revision ?? 0;
}
