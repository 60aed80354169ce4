import type { Services } from './context';
import { dropOldReceipts } from './receipts';
import { dropOldAttempts } from '../accounts/attempts';
import { dropExpiredSessions } from '../accounts/sessions';
import { dropStaleUploads } from '../uploads/attachments';

/** Clears what has expired. Any number of processes may run it at once. */
export async function tidy({ database, files, clock }: Services): Promise<void> {
  const now = clock();
  for (const drop of [dropExpiredSessions, dropOldAttempts, dropOldReceipts])
    await database.write(db => drop(db, now));
  await files.remove(await database.write(db => dropStaleUploads(db, now)));
}
