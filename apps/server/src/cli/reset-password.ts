import { randomInt } from 'node:crypto';

import { print } from './output';
import type { Settings } from './settings';
import { resetPassword } from '../accounts/passwords';
import { withStoredData } from '../backup/stored-data';

/** No look-alikes, since the password is read out or copied by hand. */
const LETTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

const group = (): string =>
  Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

/** The password is made here, so that none is left in a shell's history. */
export async function reset(settings: Settings, phoneOrEmail: string): Promise<void> {
  const password = [group(), group(), group(), group()].join('-');
  await withStoredData(settings, database => resetPassword({ database }, phoneOrEmail, password));
  print(
    `New password for ${phoneOrEmail}: ${password}`,
    'They are signed out everywhere. Ask them to sign in with it and choose their own under Me.'
  );
}
