import { sql, type SelectQueryBuilder } from 'kysely';

import { badField, isStorable, type Page } from '@sprout/core';

import type { Db } from './database';
import { precompiled, type QueryArgs } from './precompiled';

export interface PageRequest {
  limit: number;
  cursor?: string | undefined;
}

export interface Ordering {
  /** Selected columns that are never null and together unique. Only `seq` may be a number. */
  by: readonly string[];
  descending?: boolean;
}

export const newestFirst = (table: string): Ordering => ({
  by: [`${table}.seq`, `${table}.id`],
  descending: true,
});

const columnName = (reference: string): string => reference.slice(reference.indexOf('.') + 1);

function readCursor(cursor: string, { by }: Ordering): (string | number)[] {
  // Stored text never holds NUL, so it can separate the values.
  const parts = Buffer.from(cursor, 'base64url').toString().split('\0');
  const values = parts.map((part, index) =>
    columnName(by[index] ?? '') === 'seq' ? Number(part) : part
  );
  const valid = values.every(value =>
    typeof value === 'number' ? Number.isSafeInteger(value) : isStorable(value)
  );
  if (!valid || values.length !== by.length) throw badField('cursor', 'Is not from this list');
  return values;
}

/** How many rows to read, and the key of the row that they follow. */
interface Window {
  rowCount: number;
  past: (string | number)[] | undefined;
}

// The one row more tells whether another page follows.
const windowOf = ({ limit, cursor }: PageRequest, ordering: Ordering): Window => ({
  rowCount: limit + 1,
  past: cursor ? readCursor(cursor, ordering) : undefined,
});

function narrow<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { rowCount, past }: Window,
  { by, descending }: Ordering
): SelectQueryBuilder<DB, TB, Row> {
  const columns = by.map(column => sql.ref(column));
  let page = query.limit(rowCount);
  if (past) {
    const side = sql.raw(descending ? '<' : '>');
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${side} (${sql.join(past)})`);
  }
  for (const column of columns) page = page.orderBy(column, descending ? 'desc' : 'asc');
  return page;
}

function pageFrom<Row>(items: Row[], { limit }: PageRequest, { by }: Ordering): Page<Row> {
  if (items.length <= limit) return { items, nextCursor: null };
  items.pop();
  const last = items.at(-1) as Record<string, string | number>;
  const key = by.map(column => last[columnName(column)]).join('\0');
  return { items, nextCursor: Buffer.from(key).toString('base64url') };
}

/** One page of a query, found by key, so that a late page costs what the first does. */
export const fetchPage = async <DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  page: PageRequest,
  ordering: Ordering
): Promise<Page<Row>> =>
  pageFrom(await narrow(query, windowOf(page, ordering), ordering).execute(), page, ordering);

/** The same for a list on a hot path. `build` has the limits that `precompiled` sets. */
export function precompiledPage<Args extends QueryArgs, DB, TB extends keyof DB, Row>(
  ordering: Ordering,
  build: (db: Db, args: Args) => SelectQueryBuilder<DB, TB, Row>
): (db: Db, args: Args, page: PageRequest) => Promise<Page<Row>> {
  const select = precompiled((db, args: Args & Window) =>
    narrow(build(db, args), args, ordering).compile()
  );
  return async (db, args, page) =>
    pageFrom(await select(db, { ...args, ...windowOf(page, ordering) }), page, ordering);
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});
