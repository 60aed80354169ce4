import type { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';

import { isPostgres, type Db } from './database';

type Value = string | number | null;
export type QueryArgs = Record<string, Value | readonly Value[] | boolean | undefined>;

const SHAPES_KEPT = 50;

/** Stands in for an argument, or for one member of it, while a query is built. */
class Slot {
  constructor(
    readonly name: string,
    readonly index?: number
  ) {}

  valueIn(args: QueryArgs): unknown {
    const value = args[this.name];
    return this.index === undefined ? value : (value as Value[])[this.index];
  }
}

const isReadable = (value: QueryArgs[string]): value is boolean | undefined =>
  value === undefined || typeof value === 'boolean';

function shapeOf(args: QueryArgs): string {
  let shape = '';
  for (const name in args) {
    const value = args[name];
    shape += `${name}${isReadable(value) ? value : Array.isArray(value) ? value.length : ''} `;
  }
  return shape;
}

function slotsFor<Args extends QueryArgs>(args: Args): Args {
  const slots = Object.entries(args).map(([name, value]) => {
    if (Array.isArray(value)) return [name, value.map((_, index) => new Slot(name, index))];
    return [name, isReadable(value) ? value : new Slot(name)];
  });
  return Object.fromEntries(slots) as Args;
}

/**
 * For a query on a hot path: builds it once for each shape of its arguments, and after that only
 * fills them in. `build` may read a flag, a list's length and whether an argument is undefined.
 * Any other value it may pass on, but not read.
 */
export function precompiled<Args extends QueryArgs, Row>(
  build: (db: Db, args: Args) => CompiledQuery<Row>
): (db: Db, args: Args) => Promise<Row[]> {
  const queries = new LRUCache<string, CompiledQuery<Row>>({ max: SHAPES_KEPT });
  return async (db, args) => {
    const shape = shapeOf(args) + isPostgres(db);
    let query = queries.get(shape);
    if (!query) queries.set(shape, (query = build(db, slotsFor(args))));
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? value.valueIn(args) : value
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export type Placeholders<Args> = Args;
