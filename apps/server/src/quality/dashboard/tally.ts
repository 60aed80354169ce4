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
  /** 0 if the period holds no row. */
  lastDay: number;
  /** Overall, then for each dimension. */
  shares: Tally[];
  /** For each item: its points, and the number of records that scored it. */
  points: number[];
  scored: number[];
}

/** Sums a sheet's rows in a period, and adds their overall shares to `months` (by YYYYMM) if given. */
export function sumSheet(sheet: Sheet, span: DaySpan, months?: Map<number, Tally>): SheetSums {
  const { rows, days, totals, totalsWidth, marks } = sheet;
  const [from, to] = span;
  const itemCount = sheet.layout.items.length;
  const shares = Array.from({ length: totalsWidth / 2 }, () => ({ total: 0, count: 0 }));
  const points = new Array<number>(itemCount).fill(0);
  const skipped = new Array<number>(itemCount).fill(0);
  let lastDay = 0;

  for (let row = 0; row < rows; row++) {
    const day = days[row]!;
    if (day < from || day > to) continue;
    if (day > lastDay) lastDay = day;
    const first = row * totalsWidth;
    for (let column = 0, at = first; column < shares.length; column++, at += 2) {
      const of = totals[at + 1]!;
      if (of === 0) continue;
      const tally = shares[column]!;
      tally.total += totals[at]! / of;
      tally.count += 1;
    }
    for (let item = 0, at = row * itemCount; item < itemCount; item++, at++) {
      const mark = marks[at]!;
      if (mark === NOT_APPLICABLE) skipped[item]! += 1;
      else points[item]! += mark;
    }
    if (months) {
      const tally = tallyFor(months, Math.trunc(day / 100));
      tally.total += totals[first]! / totals[first + 1]!;
      tally.count += 1;
    }
  }
  const records = shares[0]!.count;
  return { sheet, lastDay, shares, points, scored: skipped.map(count => records - count) };
}
