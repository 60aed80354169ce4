import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

import { ApiError, loginKey, visiblePart } from '@sprout/core';

import { lock, type Db } from '../db/database';
import type { Tables } from '../db/tables';

export type UserRow = Tables['users'];

export interface TypedLogin {
  phoneOrEmail: string;
  country?: string | undefined;
}

interface Login {
  key: string;
  /** A valid phone number, in international form. */
  number: string | undefined;
  /** Every key under which that number may be stored by an account whose country is unknown. */
  spellings: string[];
}

export function readLogin({ phoneOrEmail, country }: TypedLogin): Login {
  const key = loginKey(phoneOrEmail) ?? '';
  const defaultCountry = country?.toUpperCase() as CountryCode | undefined;
  const phone = parsePhoneNumberFromString(key, { defaultCountry, extract: false });
  if (!phone?.isValid()) return { key, number: undefined, spellings: [] };
  const { number, nationalNumber } = phone;
  const dialled = phone.formatNational().replace(/\D/g, '');
  return { key, number, spellings: [number, number.slice(1), dialled, nationalNumber] };
}

/** The best match first: as it was typed, then as a number with or without its prefix. */
async function accountsOf(db: Db, typed: TypedLogin): Promise<UserRow[]> {
  const { key, number, spellings } = readLogin(typed);
  // A stored key keeps its invisible characters where another account has the clean one.
  const exact = [typed.phoneOrEmail.normalize('NFKC').trim().toLowerCase(), key];
  const accounts = db
    .selectFrom('users')
    .leftJoin('accountNumbers', 'accountNumbers.userId', 'users.id')
    .selectAll('users')
    .select('number');
  const keys = [...exact, ...spellings];
  const byKey = await accounts.where('loginKey', 'in', keys).execute();
  const byNumber = number ? await accounts.where('number', '=', number).execute() : [];
  byKey.sort((one, other) => keys.indexOf(one.loginKey) - keys.indexOf(other.loginKey));
  return [
    ...byKey.filter(row => exact.includes(row.loginKey)),
    ...byNumber,
    ...byKey.filter(row => row.number === null),
  ];
}

export const findAccount = async (db: Db, typed: TypedLogin): Promise<UserRow | undefined> =>
  (await accountsOf(db, typed))[0];

/** Refuses a number or address that is somebody else's, and answers its columns in `users`. */
export async function claimLogin(
  db: Db,
  userId: string,
  typed: TypedLogin
): Promise<Pick<UserRow, 'loginKey' | 'phoneOrEmail'>> {
  const { key, number = key } = readLogin(typed);
  await lock(db, `login ${number}`);
  if ((await accountsOf(db, typed)).some(account => account.id !== userId)) {
    const message = 'This phone number or e-mail address already has an account';
    throw new ApiError('wrong_state', message, { fields: { phoneOrEmail: message } });
  }
  return { loginKey: key, phoneOrEmail: visiblePart(typed.phoneOrEmail) };
}

export async function storeNumber(db: Db, userId: string, typed: TypedLogin): Promise<void> {
  const { number } = readLogin(typed);
  await db.deleteFrom('accountNumbers').where('userId', '=', userId).execute();
  if (number) await db.insertInto('accountNumbers').values({ userId, number }).execute();
}
