import assert from 'node:assert';

import type { Ratio } from '@sprout/core';

import { ABSENT, type Layout } from './layout';
import type { LedgerRow } from './ledger';
import { fromJson } from '../../db/tables/common';

/** A date as the number YYYYMMDD. */
export const dayNumber = (date: string): number => Number(date.replaceAll('-', ''));

export const dateOfDay = (day: number): string => {
  const digits = String(day);
  return `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6)}`;
};

/** The first and last day, as numbers. */
export type DaySpan = readonly [number, number];

/** A sheet's rows from `first` up to `end`. They hold only until the next entry, so nothing may be awaited meanwhile. */
export interface Rows {
  sheet: Sheet;
  first: number;
  end: number;
}

/** Above any maximum. */
const NOT_APPLICABLE = 255;
const GROWTH = 1.25;
/** The rows from one running total to the next. */
const STRIDE = 4;

/** Totals and counts in the making, as `running` holds them. */
let sums = new Float64Array(0);

/** The columns of several versions together have no limit. */
function makeRoomFor(columns: number): void {
  if (sums.length < 2 * columns) sums = new Float64Array(2 * columns);
}

type Numbers = Int32Array | Uint16Array | Uint8Array | Float64Array;

function resized<T extends Numbers>(old: T, fresh: T): T {
  fresh.set(old);
  return fresh;
}

/**
 * Submitted records on one version of a template, in the order of their days, at about 300 bytes
 * for 40 items. It keeps running totals, so a long period costs what a short one does.
 */
export class Sheet {
  private rows = 0;
  /** Per row: its day. */
  private days = new Int32Array(0);
  /** Per row: points and maximum in turn, overall and then for each dimension. */
  private totals = new Uint16Array(0);
  /** Per row: each item's score. */
  private marks = new Uint8Array(0);
  /**
   * The sums of the first 0, STRIDE, 2 × STRIDE... rows, of which `runningCount` are up to date. Each
   * has a total and a count for each column: of shares, or for an item of its points.
   */
  private running: Float64Array;
  private runningCount = 1;
  private readonly firstItem: number;
  private readonly columns: number;
  private readonly maxima: number[];

  constructor(readonly layout: Layout) {
    this.firstItem = 1 + layout.dimensions.length;
    this.columns = this.firstItem + layout.items.length;
    this.maxima = layout.items.map(item => item.maxScore);
    this.running = new Float64Array(2 * this.columns);
  }

  get bytes(): number {
    const { days, totals, marks, running } = this;
    return [days, totals, marks, running].reduce((bytes, each) => bytes + each.byteLength, 0);
  }

  enter(entry: LedgerRow): void {
    const day = dayNumber(entry.completedOn);
    const marks = fromJson(entry.marks).map(mark => mark ?? NOT_APPLICABLE);
    if (entry.weight > 0) this.add(day, fromJson(entry.totals), marks);
    else this.remove(day, marks);
  }

  rowsIn(span: DaySpan): Rows {
    this.catchUp();
    return { sheet: this, first: this.rowsBefore(span[0]), end: this.rowsBefore(span[1] + 1) };
  }

  dayOf(row: number): number {
    return this.days[row]!;
  }

  /** Splits rows by their month, as YYYYMM. */
  byMonth({ first, end }: Rows): [month: number, Rows][] {
    const months: [number, Rows][] = [];
    for (let row = first; row < end;) {
      const month = Math.floor(this.dayOf(row) / 100);
      const next = Math.min(end, this.rowsBefore((month + 1) * 100));
      months.push([month, { sheet: this, first: row, end: next }]);
      row = next;
    }
    return months;
  }

  /** Adds to `tallies`, for each of these columns in turn, its shares from 0 to 1 and their number. */
  addShares({ first, end }: Rows, columns: readonly number[], tallies: Float64Array): void {
    const { running, firstItem, maxima } = this;
    makeRoomFor(columns.length);
    const low = this.runningNear(first);
    const high = this.runningNear(end);
    const width = 2 * this.columns;
    for (let at = 0; at < columns.length; at++) {
      if (columns[at] === ABSENT) continue;
      const from = low * width + 2 * columns[at]!;
      const to = high * width + 2 * columns[at]!;
      sums[2 * at] = running[to]! - running[from]!;
      sums[2 * at + 1] = running[to + 1]! - running[from + 1]!;
    }
    this.addRows(first, low * STRIDE, columns);
    this.addRows(high * STRIDE, end, columns);
    for (let at = 0; at < columns.length; at++) {
      const column = columns[at]!;
      if (column === ABSENT) continue;
      tallies[2 * at]! += sums[2 * at]! / (column < firstItem ? 1 : maxima[column - firstItem]!);
      tallies[2 * at + 1]! += sums[2 * at + 1]!;
    }
  }

  /** Adds a column's exact points to those of their maximum. */
  addPoints({ first, end }: Rows, column: number, byMaximum: Map<number, Ratio>): void {
    for (let row = first; row < end; row++) {
      const of = this.maximumAt(row, column);
      const ratio = byMaximum.get(of);
      if (ratio) ratio.sum += this.pointsAt(row, column);
      else if (of > 0) byMaximum.set(of, { sum: this.pointsAt(row, column), of });
    }
  }

  private pointsAt(row: number, column: number): number {
    const { firstItem } = this;
    return column < firstItem
      ? this.totals[2 * (row * firstItem + column)]!
      : this.marks[row * this.maxima.length + column - firstItem]!;
  }

  /** 0 where there is no score. */
  private maximumAt(row: number, column: number): number {
    const { firstItem } = this;
    if (column < firstItem) return this.totals[2 * (row * firstItem + column) + 1]!;
    return this.pointsAt(row, column) === NOT_APPLICABLE ? 0 : this.maxima[column - firstItem]!;
  }

  private runningNear(row: number): number {
    return Math.min(Math.floor((row + STRIDE / 2) / STRIDE), this.runningCount - 1);
  }

  private rowsBefore(day: number): number {
    let low = 0;
    for (let high = this.rows; low < high;) {
      const middle = (low + high) >> 1;
      if (this.days[middle]! < day) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Adds the rows from one up to another to `sums`, or takes them off if `to` comes first. */
  private addRows(from: number, to: number, columns: readonly number[]): void {
    const sign = to < from ? -1 : 1;
    for (let row = Math.min(from, to), end = Math.max(from, to); row < end; row++) {
      for (let at = 0; at < columns.length; at++) {
        const column = columns[at]!;
        const of = column === ABSENT ? 0 : this.maximumAt(row, column);
        if (of === 0) continue;
        sums[2 * at]! += sign * (this.pointsAt(row, column) / (column < this.firstItem ? of : 1));
        sums[2 * at + 1]! += sign;
      }
    }
  }

  private catchUp(): void {
    if (this.runningCount * STRIDE > this.rows) return;
    const all = Array.from({ length: this.columns }, (_, column) => column);
    const width = 2 * this.columns;
    makeRoomFor(this.columns);
    sums.set(this.running.subarray((this.runningCount - 1) * width, this.runningCount * width));
    for (; this.runningCount * STRIDE <= this.rows; this.runningCount++) {
      this.addRows((this.runningCount - 1) * STRIDE, this.runningCount * STRIDE, all);
      this.running.set(sums.subarray(0, width), this.runningCount * width);
    }
  }

  /** Moves the rows from `row` on by one place, up or down. */
  private shift(row: number, by: 1 | -1): void {
    const widths = [1, 2 * this.firstItem, this.layout.items.length];
    [this.days, this.totals, this.marks].forEach((numbers, at) =>
      numbers.copyWithin((row + by) * widths[at]!, row * widths[at]!, this.rows * widths[at]!)
    );
    this.rows += by;
    const unchanged = Math.min(row, row + by);
    this.runningCount = Math.min(this.runningCount, 1 + Math.floor(unchanged / STRIDE));
  }

  private add(day: number, totals: number[], marks: number[]): void {
    if (this.rows === this.days.length) {
      const capacity = Math.ceil(this.rows * GROWTH) + 4;
      const runningLength = (1 + Math.floor(capacity / STRIDE)) * 2 * this.columns;
      this.days = resized(this.days, new Int32Array(capacity));
      this.totals = resized(this.totals, new Uint16Array(capacity * totals.length));
      this.marks = resized(this.marks, new Uint8Array(capacity * marks.length));
      this.running = resized(this.running, new Float64Array(runningLength));
    }
    const row = this.rowsBefore(day + 1);
    this.shift(row, 1);
    this.days[row] = day;
    this.totals.set(totals, row * totals.length);
    this.marks.set(marks, row * marks.length);
  }

  /** Rows of one day with the same scores are interchangeable, so any of them will do. */
  private remove(day: number, marks: number[]): void {
    const differs = (row: number): boolean =>
      marks.some((mark, item) => this.marks[row * marks.length + item] !== mark);
    const end = this.rowsBefore(day + 1);
    let row = this.rowsBefore(day);
    while (row < end && differs(row)) row++;
    assert(row < end, 'The ledger cancels an entry that it does not hold');
    this.shift(row + 1, -1);
  }
}
