import { print } from './output';
import type { Settings } from './settings';
import { resetPassword } from '../accounts/passwords';
import { randomGroups } from '../accounts/reset-codes';
import { withStoredData } from '../backup/stored-data';

/** The password is made here, so that none is left in a shell's history. */
export async function reset(settings: Settings, phoneOrEmail: string): Promise<void> {
  const password = randomGroups(4).toLowerCase();
  await withStoredData(settings, database => resetPassword({ database }, phoneOrEmail, password));
  print(
    `New password for ${phoneOrEmail}: ${password}`,
    'They are signed out everywhere. Ask them to sign in with it and choose their own under Me.'
  );
}
