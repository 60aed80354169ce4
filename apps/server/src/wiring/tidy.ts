import { HOUR_MS } from '@sprout/core';

import { dropOldAttempts } from '../accounts/attempts';
import { dropExpiredSessions } from '../accounts/sessions';
import type { Db } from '../db/database';
import { rewriteDatabaseJob } from '../files/file-jobs';
import type { Services } from '../kernel/context';
import { dropOldReceipts } from '../kernel/receipts';
import { dropStaleUploads, dropUnconfirmedUploads, removeDeletedFiles } from '../uploads/removal';

/** How far one run follows the clock. Runs are hourly, so it catches up after a time of rest. */
const LONGEST_STEP_MS = 6 * HOUR_MS;

/**
 * The time by which things count as expired. It trails a clock that has jumped ahead, so that a
 * start with the wrong year destroys no sign-in, no receipt and no photo of an unsent draft.
 */
async function advanceTidyClock(db: Db, now: number): Promise<number> {
  const last =
    (await db.selectFrom('tidyClock').select('atMs').executeTakeFirst()) ??
    (await db
      .selectFrom('sessions')
      .select(({ fn }) => fn.max<number | null>('lastUsedMs').as('atMs'))
      .executeTakeFirstOrThrow());
  const atMs = Math.min(now, (last.atMs ?? now) + LONGEST_STEP_MS);
  await db
    .insertInto('tidyClock')
    .values({ id: 1, atMs })
    .onConflict(conflict => conflict.column('id').doUpdateSet({ atMs }))
    .execute();
  return atMs;
}

/** Clears what has expired, and finishes deletions that were cut short. Any number of processes may run it at once. */
export async function tidy(services: Services): Promise<void> {
  const { database, jobs, clock } = services;
  const now = await database.write(db => advanceTidyClock(db, clock()));
  for (const drop of [
    dropExpiredSessions,
    dropOldAttempts,
    dropOldReceipts,
    dropStaleUploads,
    dropUnconfirmedUploads,
  ])
    await database.write(db => drop(db, now));
  await removeDeletedFiles(services);
  await database.finishScrubs(file => jobs.run(rewriteDatabaseJob, file));
}
