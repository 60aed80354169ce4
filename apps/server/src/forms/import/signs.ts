import { isNumbering, numberIn } from './cells';
import { type Column, shareOf, varietyOf } from '../../files/tables/subject';

// What a column's values tell about it, whatever its heading says.

type AnyColumn = Column<string>;

/** A column keeps its nature through a few totals and headings. */
const MOST = 0.6;
const MUCH_LESS = 0.7;

export const holdsNumbering = (column: AnyColumn): boolean => shareOf(column, isNumbering) >= MOST;

export const holdsNumbers = (column: AnyColumn): boolean =>
  shareOf(column, value => numberIn(value) >= 0) >= MOST;

export const holdsWords = (column: AnyColumn): boolean =>
  varietyOf(column) > 0 && !holdsNumbering(column) && !holdsNumbers(column);

/** A column on the rows that hold an item. On the others it may hold a heading or a total's label. */
const beside = (column: AnyColumn, items: AnyColumn): AnyColumn => ({
  ...column,
  values: column.values.filter((_, row) => items.values[row]),
});

export const numbers = (column: AnyColumn, items: AnyColumn): boolean =>
  holdsNumbering(beside(column, items));

/** It has a value from the first item on, and each stands for several by being repeated or left empty. */
export function mayGroup(column: AnyColumn, items: AnyColumn): boolean {
  const startsInTime = column.values.findIndex(Boolean) <= items.values.findIndex(Boolean);
  return startsInTime && holdsWords(column) && varietyOf(beside(column, items)) < varietyOf(items);
}

const runsOf = ({ values }: AnyColumn): number =>
  values.filter(Boolean).filter((value, at, filled) => value !== filled[at - 1]).length;

/** Its value changes much less often than `finer`'s, as a middle level's does. */
export const covers = (column: AnyColumn, finer: AnyColumn): boolean =>
  holdsWords(finer) && runsOf(beside(column, finer)) <= runsOf(finer) * MUCH_LESS;

/** The one with the most different values, and then the longest. */
export const wordiest = <Own extends AnyColumn>(columns: Own[]): Own | undefined =>
  columns
    .filter(holdsWords)
    .map(column => ({ column, variety: varietyOf(column), length: column.values.join('').length }))
    .sort((a, b) => b.variety - a.variety || b.length - a.length)[0]?.column;
