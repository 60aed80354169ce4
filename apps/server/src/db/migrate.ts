import { lock, type Database, type Db } from './database';
import { countActionItems } from './migrations/count-action-items';
import { indexAssessmentsByTerm } from './migrations/index-assessments-by-term';
import { createInitialTables } from './migrations/initial';
import { noteArrivingUploads } from './migrations/note-arriving-uploads';
import { orderObservationLinks } from './migrations/order-observation-links';

/** In order. A released migration is never changed: add another. */
const MIGRATIONS: readonly ((db: Db) => Promise<void>)[] = [
  createInitialTables,
  countActionItems,
  orderObservationLinks,
  noteArrivingUploads,
  indexAssessmentsByTerm,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(
      `This data was written by a newer Sprout (format ${version}; this one reads up to ${SCHEMA_VERSION}). Upgrade Sprout to open it.`
    );
  }
}

/** Brings the database up to `target` in one transaction, under a lock that other processes wait for. */
export function migrate(database: Database, target: number = SCHEMA_VERSION): Promise<void> {
  return database.write(async db => {
    await lock(db, 'migrations');
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('version', 'integer', column => column.primaryKey())
      .execute();
    const applied = (await db.selectFrom('migrations').select('version').execute()).length;
    if (applied > SCHEMA_VERSION) throw new NewerDatabaseError(applied);
    for (const [offset, migration] of MIGRATIONS.slice(applied, target).entries()) {
      await migration(db);
      await db
        .insertInto('migrations')
        .values({ version: applied + offset + 1 })
        .execute();
    }
  });
}
