import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import { badField, isStorable, type Page } from '@sprout/core';

import type { Db } from './database';
import { precompiled, type Placeholders, type QueryArgs } from './precompiled';
import { Serialised } from './serialised';
import { toJson, type Json } from './tables/common';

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

// Stored text never holds NUL, so it can separate the values.
const cursorAt = (key: readonly (string | number)[]): string =>
  Buffer.from(key.join('\0')).toString('base64url');

function readCursor(cursor: string, { by }: Ordering): (string | number)[] {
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
  { rowCount, past }: Window | Placeholders<Window>,
  { by, descending }: Ordering
): SelectQueryBuilder<DB, TB, Row> {
  const columns = by.map(column => sql.ref(column));
  let page = query.limit(rowCount);
  if (past) {
    const side = sql.raw(descending ? '<' : '>');
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${side} (${sql.join<unknown>(past)})`);
  }
  for (const column of columns) page = page.orderBy(column, descending ? 'desc' : 'asc');
  return page;
}

function pageFrom<Row>(items: Row[], { limit }: PageRequest, { by }: Ordering): Page<Row> {
  if (items.length <= limit) return { items, nextCursor: null };
  items.pop();
  const last = items.at(-1) as Record<string, string | number>;
  return { items, nextCursor: cursorAt(by.map(column => last[columnName(column)]!)) };
}

/** One page of a query, found by key, so that a late page costs what the first does. */
export const fetchPage = async <DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  page: PageRequest,
  ordering: Ordering
): Promise<Page<Row>> => pageFrom(await pageQuery(query, page, ordering).execute(), page, ordering);

const PAGE_BYTES = 2 * 1024 * 1024;

/** `fetchPage` for rows that can be large. The page ends early once their `bytes` come to 2 MB. */
export async function fetchBoundedPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  bytes: RawBuilder<number>,
  page: PageRequest,
  ordering: Ordering
): Promise<Page<Row>> {
  const sizes = query.clearSelect().select(bytes.as('bytes')).$castTo<{ bytes: number }>();
  let room = PAGE_BYTES;
  const rows = await pageQuery(sizes, page, ordering).execute();
  const fitting = rows.filter(row => (room -= row.bytes) >= 0).length;
  return fetchPage(query, { ...page, limit: Math.min(page.limit, Math.max(1, fitting)) }, ordering);
}

/** The query for a page's rows, to be used inside another. */
export const pageQuery = <DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  page: PageRequest,
  ordering: Ordering
): SelectQueryBuilder<DB, TB, Row> => narrow(query, windowOf(page, ordering), ordering);

/** `fetchPage` for a list on a hot path. */
export function precompiledPage<Args extends QueryArgs, DB, TB extends keyof DB, Row>(
  ordering: Ordering,
  build: (db: Db, args: Placeholders<Args>) => SelectQueryBuilder<DB, TB, Row>
): (db: Db, args: Args, page: PageRequest) => Promise<Page<Row>> {
  const select = precompiled((db, args: Placeholders<Args & Window>) =>
    narrow(build(db, args as Placeholders<Args>), args as Placeholders<Window>, ordering).compile()
  );
  return async (db, args, page) =>
    pageFrom(await select(db, { ...args, ...windowOf(page, ordering) }), page, ordering);
}

// JSON text holds no line break of its own.
const BETWEEN_ITEMS = ',\n';

/**
 * `precompiledPage` for a query that selects each row's answer as `json`. The database joins them,
 * so a page crosses over as one text. The ordering's columns must hold no spaces.
 */
export function serialisedPage<Args extends QueryArgs, DB, TB extends keyof DB, Item>(
  ordering: Ordering,
  build: (db: Db, args: Placeholders<Args>) => SelectQueryBuilder<DB, TB, { json: Json<Item> }>
): (db: Db, args: Args, page: PageRequest) => Promise<Serialised<Page<Item>>> {
  const key = sql`concat_ws(' ', ${sql.join(ordering.by.map(column => sql.ref(column)))})`;
  const select = precompiled((db, args: Placeholders<Args & Window>) =>
    sql<{ items: string | null; keys: string | null }>`
      select string_agg(json, ${sql.lit(BETWEEN_ITEMS)}) as items, string_agg(key, ' ') as keys
      from ${narrow(build(db, args as Placeholders<Args>).select(key.as('key')), args as Placeholders<Window>, ordering)} page`.compile(
      db
    )
  );
  return async (db, args, page) => {
    const [row] = await select(db, { ...args, ...windowOf(page, ordering) });
    const keys = row?.keys?.split(' ') ?? [];
    const end = page.limit * ordering.by.length;
    let items = row?.items ?? '';
    let nextCursor: string | null = null;
    if (keys.length > end) {
      items = items.slice(0, items.lastIndexOf(BETWEEN_ITEMS));
      nextCursor = cursorAt(keys.slice(end - ordering.by.length, end));
    }
    return new Serialised(`{"items":[${items}],"nextCursor":${toJson(nextCursor)}}`);
  };
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});
