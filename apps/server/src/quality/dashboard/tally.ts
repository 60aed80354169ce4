import { meanPercentOf, type Ratio } from '@sprout/core';

import { NOT_APPLICABLE, type DaySpan, type Sheet } from './sheet';

/** Shares from 0 to 1 added up in floating point, and how many there were. */
export interface Tally {
  total: number;
  count: number;
}

export function tallyFor<Key>(tallies: Map<Key, Tally>, key: Key): Tally {
  let tally = tallies.get(key);
  if (!tally) tallies.set(key, (tally = { total: 0, count: 0 }));
  return tally;
}

/** In tenths of a per cent: far more than floating point can be off by over a million records. */
const DOUBT = 1e-6;

/** The exact mean, rounded half up. Only next to a half are the whole-number ratios needed to tell. */
export function percentFrom({ total, count }: Tally, exactRatios: () => Ratio[]): number {
  const tenths = (total / count) * 1000 + 0.5;
  if (Math.abs(tenths - Math.round(tenths)) > DOUBT) return Math.floor(tenths) / 10;
  return meanPercentOf(exactRatios(), count) ?? 0;
}

export interface SheetSums {
  sheet: Sheet;
  lastDay: number;
  /** Overall, then for each dimension. */
  shares: Tally[];
  /** For each item: its points, and the number of records that scored it. */
  points: number[];
  scored: number[];
}

/** The rows of the sheet being summed that fall in the period. Reused, since summing never waits. */
const chosen: number[] = [];

function sumShares({ totals, totalsWidth }: Sheet, rows: number, column: number): Tally {
  let total = 0;
  let count = 0;
  for (let at = 0; at < rows; at++) {
    const cell = chosen[at]! * totalsWidth + column;
    const of = totals[cell + 1]!;
    if (of === 0) continue;
    total += totals[cell]! / of;
    count += 1;
  }
  return { total, count };
}

function addToMonths(
  { days, totals, totalsWidth }: Sheet,
  rows: number,
  months: Map<number, Tally>
): void {
  let month = 0;
  let tally: Tally | undefined;
  for (let at = 0; at < rows; at++) {
    const row = chosen[at]!;
    const own = (days[row]! / 100) | 0;
    if (!tally || own !== month) tally = tallyFor(months, (month = own));
    tally.total += totals[row * totalsWidth]! / totals[row * totalsWidth + 1]!;
    tally.count += 1;
  }
}

/** Sums a sheet's rows in a period, if it has any, and adds their overall shares to `months` (by YYYYMM). */
export function sumSheet(
  sheet: Sheet,
  [from, to]: DaySpan,
  months?: Map<number, Tally>
): SheetSums | undefined {
  const { days, marks, totalsWidth } = sheet;
  let rows = 0;
  let lastDay = 0;
  for (let row = 0; row < sheet.rows; row++) {
    const day = days[row]!;
    if (day < from || day > to) continue;
    chosen[rows++] = row;
    if (day > lastDay) lastDay = day;
  }
  if (rows === 0) return undefined;

  const sums: SheetSums = { sheet, lastDay, shares: [], points: [], scored: [] };
  for (let column = 0; column < totalsWidth; column += 2)
    sums.shares.push(sumShares(sheet, rows, column));
  if (months) addToMonths(sheet, rows, months);
  const width = sheet.layout.items.length;
  for (let item = 0; item < width; item++) {
    let total = 0;
    let skipped = 0;
    for (let at = 0; at < rows; at++) {
      const mark = marks[chosen[at]! * width + item]!;
      total += mark;
      // Only that mark has its top bit set, so it is counted without a branch.
      skipped += mark >> 7;
    }
    sums.points.push(total - skipped * NOT_APPLICABLE);
    sums.scored.push(rows - skipped);
  }
  return sums;
}
