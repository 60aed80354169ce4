import { overallTotal, pointTotal, type Entries, type QualityTemplate } from '@sprout/core';

import type { Db } from '../../db/database';
import { precompiled } from '../../db/precompiled';
import type { Tables } from '../../db/tables';
import { toJson } from '../../db/tables/common';
import type { RecordRow } from '../records/store';
import { itemsOf } from '../templates';

export type LedgerRow = Tables['qualityLedger'];

interface LedgerEntry extends Pick<LedgerRow, 'revision' | 'weight'> {
  record: RecordRow;
  template: QualityTemplate;
  entries: Entries;
}

export async function enterInLedger(
  db: Db,
  { record, template: { version, dimensions }, entries, revision, weight }: LedgerEntry
): Promise<void> {
  const totals = [
    overallTotal(dimensions, entries),
    ...dimensions.map(({ items }) => pointTotal(items, entries)),
  ];
  const marks = itemsOf(dimensions).map(({ id }) => entries.get(id)?.mark);
  await db
    .insertInto('qualityLedger')
    .values({
      kindergartenId: record.kindergartenId,
      revision,
      templateId: record.templateId,
      templateVersion: version,
      classId: record.classId,
      completedOn: record.day,
      weight,
      totals: toJson(totals.flatMap(({ sum, of }) => [sum, of])),
      marks: toJson(marks.map(mark => (typeof mark === 'number' ? mark : null))),
    })
    .execute();
}

export const LEDGER_PAGE = 500;

/** The next page of entries after a revision. */
export const readLedger = precompiled(
  (db, { kindergartenId, after }: { kindergartenId: string; after: number }) =>
    db
      .selectFrom('qualityLedger')
      .selectAll()
      .where('kindergartenId', '=', kindergartenId)
      .where('revision', '>', after)
      .orderBy('revision')
      .limit(LEDGER_PAGE)
      .compile()
);
