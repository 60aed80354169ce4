import { randomInt, randomUUID } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';

import { DAY_MS, LIMITS } from '@sprout/core';

import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import { lookUp } from '../db/look-up';
import type { Tables } from '../db/tables';
import { instantOf, nextSeq, type Context, type WriteContext } from '../kernel/context';

// No 0, O, 1, I or L.
const CODE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

export const selectInvites = (db: Db) =>
  db
    .selectFrom('invites')
    .leftJoin('classes', 'classes.id', 'invites.classId')
    .leftJoin('children', 'children.id', 'invites.childId')
    .select([
      'invites.id',
      'invites.kindergartenId',
      'code',
      'role',
      'invites.classId',
      'childId',
      'classes.name as className',
      'children.name as childName',
      'expiresAt',
      'usedBy',
      lookUp('users', 'displayName', 'invites.usedBy').as('usedByName'),
    ]);

/** A filter for a query on `invites`. */
export const isUsable = (ctx: Context): RawBuilder<boolean> =>
  sql`("usedBy" is null and "expiresAt" > ${instantOf(ctx)})`;

const randomCode = (): string =>
  Array.from(
    { length: CODE_LENGTH },
    () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)]
  ).join('');

type NewInvite = Pick<Tables['invites'], 'kindergartenId' | 'role' | 'classId' | 'childId'> & {
  id?: string;
};

export async function insertInvites(ctx: WriteContext, invites: NewInvite[]): Promise<void> {
  const expiresAt = instantOf({ now: ctx.now + LIMITS.inviteDays * DAY_MS });
  const createdBy = ctx.caller.userId;
  for (const batch of inBatches(invites)) {
    let waiting = batch.map(invite => ({ id: randomUUID(), ...invite, expiresAt, createdBy }));
    // One whose code is taken draws again.
    while (waiting.length > 0) {
      const stored = await ctx.db
        .insertInto('invites')
        .values(waiting.map(invite => ({ ...invite, code: randomCode(), seq: nextSeq(ctx) })))
        .onConflict(conflict => conflict.column('code').doNothing())
        .returning('id')
        .execute();
      const storedIds = new Set(stored.map(({ id }) => id));
      waiting = waiting.filter(({ id }) => !storedIds.has(id));
    }
  }
}

/** A kindergarten's codes: all of them, or those for some classes or children. */
export interface Codes {
  kindergartenId: string;
  only?: [column: 'classId' | 'childId', ids: readonly string[]];
}

function among({ kindergartenId, only }: Codes): RawBuilder<boolean> {
  if (!only) return sql`"kindergartenId" = ${kindergartenId}`;
  const [column, ids] = only;
  return ids.length > 0 ? sql`${sql.ref(column)} in (${sql.join(ids)})` : sql`1 = 0`;
}

export async function revokeCodes({ db }: WriteContext, codes: Codes): Promise<void> {
  await db.deleteFrom('invites').where(among(codes)).where('usedBy', 'is', null).execute();
}

/** Those of these codes that exist now will not work for this person, even if the clock is wrong. */
export async function barCodes({ db }: WriteContext, userId: string, codes: Codes): Promise<void> {
  const spent = db
    .selectFrom('invites')
    .select('id')
    .where('kindergartenId', '=', codes.kindergartenId)
    .where('usedBy', 'is not', null);
  await db.deleteFrom('inviteBars').where('inviteId', 'in', spent).execute();
  await sql`
    insert into "inviteBars" ("inviteId", "userId")
    select id, ${userId} from invites where ${among(codes)} and "usedBy" is null
    on conflict do nothing`.execute(db);
}
