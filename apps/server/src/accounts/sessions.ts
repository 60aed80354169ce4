import { createHash, randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { ApiError, badField, DAY_MS, HOUR_MS, roleField } from '@sprout/core';

import type { Caller } from '../access';
import { GRANT_COLUMNS, grantsIn, type GrantRow } from '../access/grants';
import type { Database, Db } from '../db/database';
import { precompiled, type Placeholders } from '../db/precompiled';
import type { Context } from '../kernel/context';

const LIFETIME_MS = 90 * DAY_MS;

export interface Credentials {
  token?: string | undefined;
  /** Narrows the request to this one of the caller's roles. */
  role?: string | undefined;
}

export const signInFirst = (): ApiError => new ApiError('unauthenticated', 'Sign in again');

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export async function startSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, lastUsedMs: now })
    .execute();
  return token;
}

interface SessionRow extends GrantRow {
  userId: string;
  displayName: string;
  lastUsedMs: number;
}

const selectSession = precompiled((db, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
  sql<SessionRow>`
    select s."userId", u."displayName", s."lastUsedMs", ${GRANT_COLUMNS}
    from sessions s
    join users u on u.id = s."userId"
    left join memberships m on m."userId" = s."userId" and m.status = 'active'
    left join kindergartens k on k.id = m."kindergartenId"
    where s."tokenHash" = ${tokenHash}`.compile(db)
);

export async function authenticate(
  database: Database,
  { token, role }: Credentials,
  now: number
): Promise<Caller> {
  if (!token) throw signInFirst();
  const tokenHash = sha256(token);
  const rows = await selectSession(database.reader, { tokenHash });
  const session = rows[0];
  if (!session || now - session.lastUsedMs > LIFETIME_MS) throw signInFirst();
  if (role !== undefined && !roleField.safeParse(role).success)
    throw badField('X-Role', 'Must be principal, teacher or parent');

  if (Math.abs(now - session.lastUsedMs) > HOUR_MS) {
    // Reading must go on while the disk is full, and the next request tries this again.
    await database
      .write(db =>
        db
          .updateTable('sessions')
          .set({ lastUsedMs: now })
          .where('tokenHash', '=', tokenHash)
          .execute()
      )
      .catch(() => {});
  }

  return {
    userId: session.userId,
    displayName: session.displayName,
    tokenHash,
    grants: grantsIn(rows, role),
  };
}

/** For the repeat of a write that made a membership, which the request's own grants may predate or leave out. */
export async function withPresentGrants(ctx: Context): Promise<Context> {
  const rows = await selectSession(ctx.db, { tokenHash: ctx.caller.tokenHash });
  return { ...ctx, caller: { ...ctx.caller, grants: grantsIn(rows, undefined) } };
}

export async function dropExpiredSessions(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedMs', '<', now - LIFETIME_MS)
    .execute();
}
