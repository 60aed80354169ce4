import { sql } from 'kysely';

import type { Db } from '../db/database';
import { precompiled } from '../db/precompiled';

const raise = precompiled((db, { kindergartenId }: { kindergartenId: string }) =>
  db
    .insertInto('qualityRevisions')
    .values({ kindergartenId, revision: 1 })
    .onConflict(conflict =>
      conflict
        .column('kindergartenId')
        .doUpdateSet({ revision: sql`"qualityRevisions".revision + 1` })
    )
    .returning('revision')
    .compile()
);

/**
 * Comes first in any change to submitted records, scheduled checks or action items. It makes a
 * kindergarten's changes commit in the order of their revisions, and tells every server process
 * that what it holds in memory is behind.
 */
export async function beginChange(db: Db, kindergartenId: string): Promise<number> {
  const [row] = await raise(db, { kindergartenId });
  return row!.revision;
}
