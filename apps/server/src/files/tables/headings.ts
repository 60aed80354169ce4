import { foldText, nameKey } from '@sprout/core';

import { filledOf, HEADER_SEARCH_ROWS, type Row } from './table';

/** What a heading says that its column holds. Of two names for one role, the lower rank is surer. */
export interface Naming<Role extends string> {
  role: Role;
  rank: number;
}

export type Vocabulary<Role extends string> = (heading: string) => Naming<Role> | undefined;

const LONGEST_HEADING = 100;
/** Between the halves of "Name / 姓名". */
const HALVES = /[/\n]|(?<=\p{sc=Han})\s*(?=[a-z])|(?<=[a-z])\s*(?=\p{sc=Han})/u;

const withoutRemarks = (heading: string): string =>
  foldText(heading.slice(0, LONGEST_HEADING)).replace(/\([^()]*\)|\[[^[\]]*\]/g, '');

/** "max. points" reads as "maxpoint". */
const wordOf = (text: string): string => text.replace(/\P{L}/gu, '').replace(/s$/, '');

/** Takes each role's names, the surest first, with spaces between them. */
export function vocabulary<Role extends string>(
  names: Partial<Record<Role, string>>
): Vocabulary<Role> {
  const known = new Map(
    (Object.entries(names) as [Role, string][]).flatMap(([role, words]) =>
      words.split(' ').map((word, rank) => [wordOf(word), { role, rank }] as const)
    )
  );
  return heading => {
    const text = withoutRemarks(heading);
    return [text, ...text.split(HALVES).filter(half => half.length > 1)]
      .map(part => known.get(wordOf(part)))
      .find(Boolean);
  };
}

export const knownCount = (cells: string[], named: Vocabulary<string>): number =>
  new Set(cells.flatMap(cell => (cell && named(cell)?.role) || [])).size;

/** The same for rows that differ only in case, spacing or empty cells at their end. */
export const rowKey = (cells: string[]): string =>
  nameKey(cells.map(cell => cell.slice(0, LONGEST_HEADING)).join('|')).replace(/\|+$/, '');

/** The row with the most known headings. With none, the first that is about as full as the rest. */
export function findHeaderLine(rows: Row[], named: Vocabulary<string>): number {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const widest = Math.max(...top.map(row => filledOf(row).length));
  const scores = top.map(row => {
    const known = knownCount(row.cells, named);
    // One known word may be a title's or an item's, and "Date:" is a blank to fill in.
    if (known > 1) return known;
    if (widest === 1) return known;
    return Number(filledOf(row).filter(cell => !/[:：]\s*_*$/.test(cell)).length > widest / 2);
  });
  const at = scores.indexOf(Math.max(...scores));
  const [above, best] = [top[at - 1], top[at]];
  return (
    (above && best && dividesHeadings(above.cells, best.cells, named) ? above : best)?.line ?? 0
  );
}

/** Whether `below` divides a merged heading, as Yes and No may stand under "Result". */
function dividesHeadings(above: string[], below: string[], named: Vocabulary<string>): boolean {
  const isMerged = (at: number): boolean => !above[at] || !above[at + 1];
  const isHeading = (cell: string): boolean => Boolean(named(cell)) || /^\D{0,8}\d\b/.test(cell);
  return (
    above.filter(Boolean).length > 1 &&
    below.every((cell, at) => !cell || isMerged(at)) &&
    below.some((cell, at) => cell && !above[at]) &&
    below.filter(isHeading).length > 1 &&
    above.some((cell, at) => cell && !below[at])
  );
}

export interface Header {
  /** 0 if there is none. */
  line: number;
  /** One for each column, empty where a column has none. */
  headings: string[];
  /** The one or two rows that hold them. */
  rows: Row[];
}

export function headerAt(rows: Row[], line: number, named: Vocabulary<string>): Header {
  const at = rows.findIndex(row => row.line === line);
  const [row, next] = [rows[at], rows[at + 1]];
  if (!row) {
    const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    return { line: 0, headings: Array<string>(width).fill(''), rows: [] };
  }
  if (!next || !dividesHeadings(row.cells, next.cells, named)) {
    return { line, headings: row.cells, rows: [row] };
  }
  const width = Math.max(row.cells.length, next.cells.length);
  const headings = Array.from(
    { length: width },
    (_, index) => next.cells[index] || (row.cells[index] ?? '')
  );
  return { line, headings, rows: [row, next] };
}
