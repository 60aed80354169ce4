import { sql, type SelectQueryBuilder } from 'kysely';

import { badField, isStorable, type Page } from '@sprout/core';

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

/** One page of a query, found by key, so that a late page costs what the first does. */
export async function fetchPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { limit, cursor }: PageRequest,
  ordering: Ordering
): Promise<Page<Row>> {
  const columns = ordering.by.map(column => sql.ref(column));
  let page = query.limit(limit + 1);
  if (cursor) {
    const past = sql.raw(ordering.descending ? '<' : '>');
    page = page.where(
      sql<boolean>`(${sql.join(columns)}) ${past} (${sql.join(readCursor(cursor, ordering))})`
    );
  }
  for (const column of columns) page = page.orderBy(column, ordering.descending ? 'desc' : 'asc');

  const items = await page.execute();
  if (items.length <= limit) return { items, nextCursor: null };
  items.pop();
  const last = items.at(-1) as Record<string, string | number>;
  const key = ordering.by.map(column => last[columnName(column)]).join('\0');
  return { items, nextCursor: Buffer.from(key).toString('base64url') };
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});
