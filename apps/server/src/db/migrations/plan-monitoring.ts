import type { Db } from '../database';

export async function planMonitoring(db: Db): Promise<void> {
  await db.schema.dropTable('qualityLedger').execute();
  await db.schema.alterTable('qualityRecords').addColumn('revision', 'bigint').execute();
}
