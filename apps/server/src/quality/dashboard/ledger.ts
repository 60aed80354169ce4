import { sql } from 'kysely';

import type { Db } from '../../db/database';

export async function enterInLedger(
  db: Db,
  { record, revision }: { record: { id: string }; revision: number } & Record<string, unknown>
): Promise<void> {
  await sql`update "qualityRecords" set revision = ${revision} where id = ${record.id}`.execute(db);
}
