import { randomUUID } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import { dateIn, noAccess } from '@sprout/core';

import type { Caller } from '../access';
import type { Database, Db } from '../db/database';
import type { Authored } from '../db/tables/common';
import type { FileStore } from '../files/file-store';
import type { Jobs } from '../files/jobs';

/** Milliseconds since the epoch. */
export type Clock = () => number;

/** What the operator has decided for this server. */
export interface Policy {
  openToNewKindergartens: boolean;
  /** The operator's privacy page. */
  privacyUrl: string | null;
  /** Uploads are refused while the disk has less free, so that records can still be saved. */
  reserveBytes: number;
}

export interface Services {
  policy: Policy;
  database: Database;
  files: FileStore;
  jobs: Jobs;
  clock: Clock;
  close(): Promise<void>;
}

export interface Context {
  db: Db;
  caller: Caller;
  /** The network address that the request came from. */
  address: string;
  /** The server's own address as the caller reached it, such as `https://sprout.example.org`. */
  origin: string;
  /** The clock, read once per request. */
  now: number;
  services: Services;
}

/** Here `db` is the transaction. */
export interface WriteContext extends Context {
  /** Work that must follow the commit, such as deleting a file. */
  afterCommit: (() => Promise<void>)[];
}

/** Runs `work` in a transaction. PostgreSQL runs it again if it loses a race. */
export async function transact<T>(
  ctx: Context,
  work: (ctx: WriteContext) => Promise<T>
): Promise<T> {
  const afterCommit: WriteContext['afterCommit'] = [];
  const result = await ctx.services.database.write(db => {
    afterCommit.length = 0;
    return work({ ...ctx, db, afterCommit });
  });
  for (const task of afterCommit) await task();
  return result;
}

export const instantOf = ({ now }: { now: number }): string => new Date(now).toISOString();

/** The time zone of a kindergarten that the caller belongs to. */
export function timeZoneOf({ caller }: Context, kindergartenId: string): string {
  const grant = caller.grants.find(each => each.kindergartenId === kindergartenId);
  if (!grant) throw noAccess();
  return grant.timeZone;
}

// Asking Intl costs as much as a query, and a date changes only on a whole minute.
const todays = new LRUCache<string, { minute: number; date: string }>({ max: 500 });

export function todayAt(ctx: Context, kindergartenId: string): string {
  const timeZone = timeZoneOf(ctx, kindergartenId);
  const minute = Math.floor(ctx.now / 60_000);
  let today = todays.get(timeZone);
  if (today?.minute !== minute)
    todays.set(timeZone, (today = { minute, date: dateIn(timeZone, ctx.now) }));
  return today.date;
}

let lastSeq = 0;

/** Microseconds on the clock, made to rise with every call. */
export const nextSeq = ({ now }: { now: number }): number =>
  (lastSeq = Math.max(lastSeq + 1, now * 1000));

/** The columns of a new row: the client's id or a fresh one, its author, its time and its order. */
export const authored = (ctx: Context, id: string = randomUUID()): Authored => ({
  id,
  createdBy: ctx.caller.userId,
  createdAt: instantOf(ctx),
  seq: nextSeq(ctx),
});
