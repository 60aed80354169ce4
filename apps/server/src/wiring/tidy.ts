import { dropOldAttempts } from '../accounts/attempts';
import { dropExpiredSessions } from '../accounts/sessions';
import type { Services } from '../kernel/context';
import { dropOldReceipts } from '../kernel/receipts';
import { dropStaleUploads, dropUnconfirmedUploads, removeDeletedFiles } from '../uploads/removal';

/** Clears what has expired. Any number of processes may run it at once. */
export async function tidy(services: Services): Promise<void> {
  const now = services.clock();
  for (const drop of [
    dropExpiredSessions,
    dropOldAttempts,
    dropOldReceipts,
    dropStaleUploads,
    dropUnconfirmedUploads,
  ])
    await services.database.write(db => drop(db, now));
  await removeDeletedFiles(services);
}
