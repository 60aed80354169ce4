import { ApiError, noAccess } from '@sprout/core';

import { demand } from '../../access';
import { inBatches } from '../../db/batches';
import type { Db } from '../../db/database';
import { audit } from '../../kernel/audit';
import { write } from '../../kernel/handler';
import { forgetConflicts } from '../../kernel/receipts';
import { detachAll } from '../../uploads/attachments';
import type { RecordRow } from '../records/store';
import { beginChange } from '../revision';

type Check = Pick<RecordRow, 'kindergartenId' | 'classId' | 'assignmentId' | 'dueOn'>;

/** Follows the deletion of records. Those that were scheduled count as excused, and do not come back. */
export async function noteExcused(
  db: Db,
  records: readonly Check[],
  reason: string | null = null
): Promise<void> {
  const rows = records.flatMap(({ kindergartenId, classId, assignmentId, dueOn }) =>
    assignmentId && dueOn ? [{ kindergartenId, classId, assignmentId, dueOn, reason }] : []
  );
  if (rows.length > 0) await db.insertInto('excusedChecks').values(rows).execute();
}

export const excuseHandlers = write('excuseChecks', {
  async allow({ db, caller }, { kindergartenId, ids }) {
    demand(caller, 'quality.manage', { kindergartenId });
    const found = await db
      .selectFrom('qualityRecords')
      .select('kindergartenId')
      .where('id', 'in', ids)
      .execute();
    if (found.some(row => row.kindergartenId !== kindergartenId)) throw noAccess();
    if (found.length < new Set(ids).size)
      throw new ApiError(
        'not_found',
        'Some of these checks have been excused or taken back meanwhile'
      );
  },
  async run(ctx, { kindergartenId, ids, reason }) {
    const { db } = ctx;
    await beginChange(db, kindergartenId);
    for (const batch of inBatches(ids)) {
      const checks = await db
        .deleteFrom('qualityRecords')
        .where('id', 'in', batch)
        .where('assignmentId', 'is not', null)
        .where('completedOn', 'is', null)
        .returning(['id', 'kindergartenId', 'classId', 'assignmentId', 'dueOn'])
        .execute();
      if (checks.length === 0) continue;
      const gone = checks.map(({ id }) => id);
      await detachAll(ctx, 'qualityRecords', gone);
      await forgetConflicts(db, gone);
      await noteExcused(db, checks, reason);
      await audit(ctx, kindergartenId, 'qualityRecord.discard', gone[0]!, gone.join(' '));
    }
  },
});
