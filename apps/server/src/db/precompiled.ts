import { ValueNode, type CompiledQuery, type Expression } from 'kysely';
import { LRUCache } from 'lru-cache';

import { isPostgres, type Db } from './database';

type Value = string | number | null;
export type QueryArgs = Record<string, Value | readonly Value[] | boolean | undefined>;

const SHAPES_KEPT = 50;

/** Stands in for a text or a number while a query is built. It can be put into SQL, and not read. */
export class Placeholder<T> implements Expression<T> {
  readonly expressionType: T | undefined = undefined;

  constructor(readonly valueIn: (args: QueryArgs) => unknown) {}

  toOperationNode(): ValueNode {
    return ValueNode.create(this);
  }

  [Symbol.toPrimitive](): never {
    throw new TypeError('A placeholder has no value yet');
  }
}

type Standing<T> = [Extract<T, string | number | readonly unknown[]>] extends [never]
  ? T
  : | Extract<T, null | undefined>
    | (NonNullable<T> extends readonly (infer Member)[]
        ? Placeholder<Member>[]
        : Placeholder<NonNullable<T>>);

/** Arguments as a builder gets them. It can test a flag, a list's length, null and undefined. */
export type Placeholders<Args> = { [Name in keyof Args]: Standing<Args[Name]> };

const isReadable = (value: QueryArgs[string]): value is boolean | null | undefined =>
  value === undefined || value === null || typeof value === 'boolean';

/** All that a builder can tell of its arguments. */
function shapeOf(args: QueryArgs): string {
  let shape = '';
  for (const name in args) {
    const value = args[name];
    shape += `${name}${isReadable(value) ? value : Array.isArray(value) ? value.length : ''} `;
  }
  return shape;
}

function placeholdersFor<Args extends QueryArgs>(args: Args): Placeholders<Args> {
  const entries = Object.entries(args).map(([name, value]) => {
    if (Array.isArray(value))
      return [name, value.map((_, at) => new Placeholder(given => (given[name] as Value[])[at]))];
    return [name, isReadable(value) ? value : new Placeholder(given => given[name])];
  });
  return Object.fromEntries(entries) as Placeholders<Args>;
}

/**
 * Builds a query once for each shape of its arguments, and after that only fills them in. This saves
 * 10 to 100 microseconds a call, so use it only where a run shows that to be a tenth of a request.
 */
export function precompiled<Args extends QueryArgs, Row>(
  build: (db: Db, args: Placeholders<Args>) => CompiledQuery<Row>
): (db: Db, args: Args) => Promise<Row[]> {
  const queries = new LRUCache<string, CompiledQuery<Row>>({ max: SHAPES_KEPT });
  return async (db, args) => {
    const shape = shapeOf(args) + isPostgres(db);
    let query = queries.get(shape);
    if (!query) queries.set(shape, (query = build(db, placeholdersFor(args))));
    const parameters = query.parameters.map(value =>
      value instanceof Placeholder ? value.valueIn(args) : value
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
