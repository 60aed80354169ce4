import type { Database } from '../db/database';
import type { Context } from '../kernel/context';

/** Something held in memory for as long as its database is, and never shared with another. */
export function perDatabase<T>(make: () => T): (ctx: Context) => T {
  const held = new WeakMap<Database, T>();
  return ({ services: { database } }) => {
    const value = held.get(database) ?? make();
    held.set(database, value);
    return value;
  };
}
