import { LRUCache } from 'lru-cache';

import type { Database, Db } from '../db/database';
import type { Context } from '../kernel/context';

/** A kindergarten's state as a request found it in the database. */
export interface Moment {
  kindergartenId: string;
  revision: number;
  today: string;
  /** Whatever else an answer depends on, which the revision does not follow. */
  stamp?: string;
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

const KINDERGARTENS_KEPT = 250;

/** Runs a query again only after a change to the kindergarten's quality data, or on a new day. */
export function untilChanged<T>(
  query: (db: Db, moment: Moment) => Promise<T>
): (ctx: Context, moment: Moment) => Promise<T> {
  const answersIn = perDatabase(
    () => new LRUCache<string, Moment & { answer: T }>({ max: KINDERGARTENS_KEPT })
  );
  return async (ctx, moment) => {
    const answers = answersIn(ctx);
    const { kindergartenId, revision, today, stamp } = moment;
    const kept = answers.get(kindergartenId);
    if (kept?.revision === revision && kept.today === today && kept.stamp === stamp)
      return kept.answer;
    const answer = await query(ctx.db, moment);
    answers.set(kindergartenId, { ...moment, answer });
    return answer;
  };
}
