import { sql } from 'kysely';

import type { Db } from '../database';

export async function planMonitoring(db: Db): Promise<void> {
  await db.schema.dropTable('qualityLedger').execute();
  await db.schema.alterTable('qualityRecords').addColumn('revision', 'bigint').execute();
  await db.schema
    .createIndex('qualityRecords_revisions')
    .on('qualityRecords')
    .columns(['kindergartenId', 'status', 'classId', 'day', 'seq', 'id', 'revision'])
    .execute();
  await db.schema.alterTable('excusedChecks').addColumn('reason', 'text').execute();

  const assignments = db.schema.alterTable('assignments');
  await assignments.addColumn('weekdays', 'text').execute();
  await assignments
    .addColumn('settledOn', 'text', column => column.notNull().defaultTo(''))
    .execute();
  await sql`
    update assignments set "settledOn" = coalesce((
      select substr(max(r."createdAt"), 1, 10) from "qualityRecords" r
      where r."assignmentId" = assignments.id
    ), '')`.execute(db);
}
