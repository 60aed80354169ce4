import { LRUCache } from 'lru-cache';

import { revisionOf } from './revision';
import type { Database, Db } from '../db/database';
import type { Context } from '../kernel/context';

/** A kindergarten's state as a request found it in the database. */
export interface Moment {
  kindergartenId: string;
  revision: number;
  today: string;
}

interface Kept<T> extends Moment {
  answer: Promise<T>;
}

/** What the answers of one query may weigh, over all kindergartens. */
interface Room<T> {
  most: number;
  weigh(answer: T): number;
}

/**
 * Runs a query again only after a change to the kindergarten's quality data, or on a new day.
 * The query is given its last answer, so that it need not read again what is still the same.
 */
export function untilChanged<T>(
  query: (db: Db, moment: Moment, last: T | undefined) => Promise<T>,
  { most, weigh }: Room<T> = { most: 250, weigh: () => 1 }
): (ctx: Context, moment: Moment) => Promise<T> {
  const byDatabase = new WeakMap<Database, LRUCache<string, Kept<T>>>();

  return async ({ db, services: { database } }, moment) => {
    const { kindergartenId, revision, today } = moment;
    const answers = byDatabase.get(database) ?? new LRUCache({ maxSize: most });
    byDatabase.set(database, answers);
    const kept = answers.get(kindergartenId);
    if (kept?.revision === revision && kept.today === today) return kept.answer;

    // Kept as a promise, so that requests that arrive together share one reading.
    const last = kept?.answer.catch(() => undefined) ?? Promise.resolve(undefined);
    const answer = last.then(value => query(db, moment, value));
    answers.set(kindergartenId, { ...moment, answer }, { size: 1 });
    try {
      const size = Math.min(most, Math.max(1, weigh(await answer)));
      // An answer that was read across a change belongs to neither revision.
      const settled = (await revisionOf(db, kindergartenId)) === revision;
      answers.set(
        kindergartenId,
        { ...moment, ...(!settled && { revision: -1 }), answer },
        { size }
      );
      return await answer;
    } catch (error) {
      answers.delete(kindergartenId);
      throw error;
    }
  };
}
