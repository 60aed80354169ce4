import type { ImportChoices, ImportColumn, ImportTable } from '@sprout/core';

import { findHeaderLine, type Header, headerAt, knownCount, rowKey } from './headings';
import type { Column, Roles, Subject } from './subject';
import { excerpt, type Grid, type Row, rowExcerpt } from './table';

/** A sheet that holds something, with its headings found. */
export interface Page extends Grid {
  id: number;
  header: Header;
  /** The id of the first sheet that has the same headings. */
  tableId: number;
}

/** Sheets that have the same headings, and what their columns hold. */
export interface Table<Role extends string> {
  id: number;
  pages: [Page, ...Page[]];
  columns: Column<Role>[];
  roles: Roles<Role>;
  /** Why the user must look at the columns before they are read. */
  doubt: string | undefined;
}

const SAMPLES = 3;
const FIRST_LINES = 12;

export function pagesOf(grids: Grid[], { named }: Subject<string>, choices: ImportChoices): Page[] {
  const tableIds = new Map<string, number>();
  return grids.flatMap((grid, id) => {
    if (grid.rows.length === 0) return [];
    const line = choices.headerLines?.[id] ?? findHeaderLine(grid.rows, named);
    const header = headerAt(grid.rows, line, named);
    const key = rowKey(header.headings);
    const tableId = tableIds.get(key) ?? id;
    tableIds.set(key, tableId);
    return [{ ...grid, id, header, tableId }];
  });
}

/** The sheets whose headings are known. With none, those that are headed like the likeliest one. */
export function pagesWithList<Role extends string>(pages: Page[], subject: Subject<Role>): Page[] {
  const rolesOn = ({ header }: Page): Roles<Role> =>
    header.headings.map(heading => subject.named(heading)?.role ?? null);
  const known = pages.filter(page => !subject.lacks(rolesOn(page)));
  if (known.length > 0) return known;
  const count = (page: Page): number => knownCount(page.header.headings, subject.named);
  const [likeliest] = pages.toSorted(
    (a, b) => count(b) - count(a) || b.rows.length - a.rows.length
  );
  return pages.filter(page => page.tableId === likeliest?.tableId);
}

/** Tells whether a row says again what a title or the headings said, as on a further page. */
export function repeatsTop({ rows, header }: Page): (row: Row) => boolean {
  const top = rows.filter(row => row.line < header.line).concat(header.rows);
  const keys = new Set(top.map(row => rowKey(row.cells)));
  return row => keys.has(rowKey(row.cells));
}

export const rowsUnderHeader = ({ rows, header }: Page): Row[] =>
  rows.filter(row => row.line > (header.rows.at(-1)?.line ?? 0));

function columnsOf<Role extends string>(
  pages: Table<Role>['pages'],
  subject: Subject<Role>
): Column<Role>[] {
  const rows = pages.flatMap(page => {
    const repeats = repeatsTop(page);
    return rowsUnderHeader(page).filter(row => !row.hidden && !repeats(row));
  });
  const widest = pages
    .map(page => page.header.headings)
    .reduce((a, b) => (b.length > a.length ? b : a));
  return widest.map((heading, at) => ({
    heading,
    named: subject.named(heading),
    values: rows.map(row => row.cells[at] ?? ''),
  }));
}

export function tablesOf<Role extends string>(
  pages: Page[],
  subject: Subject<Role>,
  choices: ImportChoices
): Table<Role>[] {
  return [...new Set(pages.map(page => page.tableId))].map(id => {
    const own = pages.filter(page => page.tableId === id) as Table<Role>['pages'];
    const columns = columnsOf(own, subject);
    const chosen = choices.columns?.[id];
    const { roles, sure } = chosen
      ? {
          roles: columns.map((_, at) => subject.roles.find(role => role === chosen[at]) ?? null),
          sure: true,
        }
      : subject.guess(columns);
    const doubt =
      subject.lacks(roles) ?? (sure ? undefined : 'The headings do not tell which column is which');
    return { id, pages: own, columns, roles, doubt };
  });
}

function describeColumn({ heading, values }: Column<string>, role: string | null): ImportColumn {
  const samples = [...new Set(values.filter(Boolean))].slice(0, SAMPLES).map(excerpt);
  const reason = samples.length > 0 ? 'Nothing here is imported' : 'It is empty';
  return { heading: excerpt(heading), samples, role, reason: role ? null : reason };
}

export const describeTable = ({ id, pages, columns, roles }: Table<string>): ImportTable => ({
  id,
  sheets: pages.map(page => page.id),
  headerLine: pages[0].header.line,
  firstLines: pages[0].rows
    .filter((row, at) => at < FIRST_LINES || row.line <= pages[0].header.line)
    .map(row => ({ line: row.line, text: rowExcerpt(row) })),
  columns: columns.map((column, at) => describeColumn(column, roles[at] ?? null)),
});
