import { LRUCache } from 'lru-cache';

import type { Database, Db } from '../db/database';
import type { Context } from '../kernel/context';

/** A kindergarten's state as a request found it in the database. */
export interface Moment {
  kindergartenId: string;
  revision: number;
  today: string;
}

/** Something held in memory for as long as its database is, and never shared with another. */
export function perDatabase<T>(make: () => T): (ctx: Context) => T {
  const held = new WeakMap<Database, T>();
  return ({ services: { database } }) => {
    const value = held.get(database) ?? make();
    held.set(database, value);
    return value;
  };
}

const KINDERGARTENS_KEPT = 1000;

/** Runs a query again only after a change to the kindergarten's quality data, or on a new day. */
export function untilChanged<T>(
  query: (db: Db, moment: Moment) => Promise<T>
): (ctx: Context, moment: Moment) => Promise<T> {
  const answersIn = perDatabase(
    () => new LRUCache<string, Moment & { answer: T }>({ max: KINDERGARTENS_KEPT })
  );
  return async (ctx, moment) => {
    const answers = answersIn(ctx);
    const kept = answers.get(moment.kindergartenId);
    if (kept?.revision === moment.revision && kept.today === moment.today) return kept.answer;
    const answer = await query(ctx.db, moment);
    answers.set(moment.kindergartenId, { ...moment, answer });
    return answer;
  };
}
