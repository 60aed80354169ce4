import { lock, type Database, type Db } from './database';
import { closeQualityLoop } from './migrations/close-quality-loop';
import { countActionItems } from './migrations/count-action-items';
import { extendFamilyRecords } from './migrations/extend-family-records';
import { extendForms } from './migrations/extend-forms';
import { indexAssessmentsByTerm } from './migrations/index-assessments-by-term';
import { createInitialTables } from './migrations/initial';
import { noteArrivingUploads } from './migrations/note-arriving-uploads';
import { orderObservationLinks } from './migrations/order-observation-links';
import { planMonitoring } from './migrations/plan-monitoring';
import { recoverAccounts } from './migrations/recover-accounts';
import { reviewReports } from './migrations/review-reports';
import { runSchoolYear } from './migrations/run-school-year';
import { watchTheServer } from './migrations/watch-the-server';

/** In order. A released migration is never changed: add another. */
const MIGRATIONS: readonly ((db: Db) => Promise<void>)[] = [
  createInitialTables,
  countActionItems,
  orderObservationLinks,
  noteArrivingUploads,
  indexAssessmentsByTerm,
  recoverAccounts,
  extendForms,
  extendFamilyRecords,
  closeQualityLoop,
  planMonitoring,
  reviewReports,
  runSchoolYear,
  watchTheServer,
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
