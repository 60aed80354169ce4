import { sql } from 'kysely';

import { isPostgres, type Db } from '../database';

/** Stored home observations become unshared: their authors were told that the teachers would read them. */
async function extendObservations(db: Db): Promise<void> {
  const table = db.schema.alterTable('observations');
  await table
    .addColumn('sharedWithFamily', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  await table.addColumn('groupId', 'text').execute();
  await sql`create index "observations_groupId" on observations ("groupId") where "groupId" is not null`.execute(
    db
  );
  if (isPostgres(db)) return;

  // In SQLite the timeline's index holds every column, so that a page is read from one place.
  const timeline = sql.id('observations_childId_observedOn_seq_id');
  await sql`drop index ${timeline}`.execute(db);
  await sql`
    create index ${timeline} on observations ("childId", "observedOn", seq, id, type, text,
      "photoUrls", "indicatorIds", "createdBy", "createdAt", "sharedWithFamily", "groupId")`.execute(
    db
  );
}

export async function extendFamilyRecords(db: Db): Promise<void> {
  await extendObservations(db);
}
