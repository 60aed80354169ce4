import type { QualityRecord } from '@sprout/core';

import type { Db } from '../../db/database';
import { lookUp } from '../../db/look-up';
import { precompiled, type Placeholders } from '../../db/precompiled';
import { presentRecords, selectRecords } from '../records/store';

/** The scheduled checks that classes in use have still to submit, the earliest due first. */
export const selectWaitingChecks = (db: Db) =>
  selectRecords(db)
    .where('r.status', '=', 'draft')
    .where('r.dueOn', 'is not', null)
    .where('r.completedOn', 'is', null)
    .where(lookUp('places', 'archived', 'r.classId'), '=', 0)
    .orderBy('r.dueOn')
    .orderBy('r.seq');

interface OverdueQuery extends Record<string, string | number> {
  kindergartenId: string;
  today: string;
  limit: number;
}

const selectOverdue = precompiled(
  (db, { kindergartenId, today, limit }: Placeholders<OverdueQuery>) =>
    selectWaitingChecks(db)
      .where('r.kindergartenId', '=', kindergartenId)
      .where('r.dueOn', '<', today)
      .limit(limit)
      .compile()
);

export const overdueChecks = async (db: Db, query: OverdueQuery): Promise<QualityRecord[]> =>
  presentRecords(db, await selectOverdue(db, query), query.today);
