import type { CompiledQuery } from 'kysely';

import { isPostgres, type Db } from './database';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * For a query on a hot path whose text never changes: builds it once per kind of database, and
 * after that only fills in its arguments. `build` may pass each argument as a value, but not read it.
 */
export function precompiled<Args extends Record<string, string | number | null>, Row>(
  build: (db: Db, args: Args) => CompiledQuery<Row>
): (db: Db, args: Args) => Promise<Row[]> {
  const slots = new Proxy({} as Args, { get: (_, name) => new Slot(String(name)) });
  const queries = new Map<boolean, CompiledQuery<Row>>();
  return async (db, args) => {
    const postgres = isPostgres(db);
    let query = queries.get(postgres);
    if (!query) queries.set(postgres, (query = build(db, slots)));
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? args[value.name] : value
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
