import assert from 'node:assert';

import type { QualityItem, Ratio } from '@sprout/core';

import type { LedgerRow } from './ledger';
import { fromJson } from '../../db/tables/common';
import type { TemplateVersion } from '../templates';

/** A date as the number YYYYMMDD. */
export const dayNumber = (date: string): number => Number(date.replaceAll('-', ''));

export const dateOfDay = (day: number): string => {
  const digits = String(day);
  return `${digits.slice(0, 4)}-${digits.slice(4, 6)}-${digits.slice(6)}`;
};

/** The first and last day, as numbers. */
export type DaySpan = readonly [number, number];

export type Layout = TemplateVersion & { items: QualityItem[] };

/** Above any maximum. */
const NOT_APPLICABLE = 255;
const GROWTH = 1.25;
/** The rows from one running total to the next. */
const STRIDE = 4;

type Numbers = Int32Array | Uint16Array | Uint8Array | Float64Array;

function resized<T extends Numbers>(old: T, fresh: T): T {
  fresh.set(old);
  return fresh;
}

/**
 * One class's submitted records on one version of a template, in the order of their days, at about
 * 300 bytes for 40 items. It keeps running totals, so a long period costs what a short one does.
 */
export class Sheet {
  private rows = 0;
  /** Per row: its day. */
  private days = new Int32Array(0);
  /** Per row: points and maximum in turn, overall and then for each dimension. */
  private totals = new Uint16Array(0);
  /** Per row: each item's score. */
  private marks = new Uint8Array(0);
  /** The sums of the first 0, STRIDE, 2 × STRIDE... rows, of which `runningCount` are up to date. */
  private running: Float64Array;
  private runningCount = 1;
  /** Where the items start in `sums`. */
  readonly itemsAt: number;
  /**
   * What `sum` last found, as a total and a count in turn: the shares overall and of each
   * dimension, then the points of each item. Nothing may be awaited between the two.
   */
  readonly sums: Float64Array;

  constructor(
    readonly classId: string,
    readonly layout: Layout
  ) {
    this.itemsAt = 2 * (1 + layout.dimensions.length);
    this.sums = new Float64Array(this.itemsAt + 2 * layout.items.length);
    this.running = new Float64Array(this.sums.length);
  }

  get bytes(): number {
    const { days, totals, marks, running, sums } = this;
    return [days, totals, marks, running, sums].reduce((sum, each) => sum + each.byteLength, 0);
  }

  enter(entry: LedgerRow): void {
    const day = dayNumber(entry.completedOn);
    const marks = fromJson(entry.marks).map(mark => mark ?? NOT_APPLICABLE);
    if (entry.weight > 0) this.add(day, fromJson(entry.totals), marks);
    else this.remove(day, marks);
  }

  /** Sums a period into `sums`, and answers its last day with a record, if it has any. */
  sum(span: DaySpan): number | undefined {
    const [first, end] = this.rowsIn(span);
    if (first === end) return undefined;
    this.catchUp();
    const { sums, running } = this;
    const most = this.runningCount - 1;
    const low = Math.min(Math.round(first / STRIDE), most);
    const high = Math.min(Math.round(end / STRIDE), most);
    const width = sums.length;
    for (let at = 0; at < width; at++)
      sums[at] = running[high * width + at]! - running[low * width + at]!;
    this.addRows(first, low * STRIDE);
    this.addRows(high * STRIDE, end);
    return this.days[end - 1];
  }

  /** Hands over the month, as YYYYMM, and the overall shares of each month in a period. */
  eachMonth(span: DaySpan, take: (month: number, total: number, count: number) => void): void {
    const { days, totals, itemsAt } = this;
    const [first, end] = this.rowsIn(span);
    for (let row = first; row < end;) {
      const start = row;
      const month = (days[row]! / 100) | 0;
      let total = 0;
      for (; row < end && days[row]! < (month + 1) * 100; row++)
        total += totals[row * itemsAt]! / totals[row * itemsAt + 1]!;
      take(month, total, row - start);
    }
  }

  /** Where a dimension is in `sums`, or with null the overall share; -1 if this version lacks it. */
  placeOf(dimensionId: string | null): number {
    if (dimensionId === null) return 0;
    const index = this.layout.dimensions.findIndex(({ id }) => id === dimensionId);
    return index === -1 ? -1 : 2 * (index + 1);
  }

  /** Adds the exact points of a dimension, or with null the overall ones, to those of their maximum. */
  addPoints(dimensionId: string | null, span: DaySpan, byMaximum: Map<number, Ratio>): void {
    const place = this.placeOf(dimensionId);
    if (place === -1) return;
    const [first, end] = this.rowsIn(span);
    for (let row = first; row < end; row++) {
      const sum = this.totals[row * this.itemsAt + place]!;
      const of = this.totals[row * this.itemsAt + place + 1]!;
      const ratio = byMaximum.get(of);
      if (ratio) ratio.sum += sum;
      else if (of > 0) byMaximum.set(of, { sum, of });
    }
  }

  private rowsIn([from, to]: DaySpan): [first: number, end: number] {
    return [this.rowsBefore(from), this.rowsBefore(to + 1)];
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
  private addRows(from: number, to: number): void {
    const { sums, totals, marks, itemsAt } = this;
    const items = this.layout.items.length;
    const sign = to < from ? -1 : 1;
    for (let row = Math.min(from, to), end = Math.max(from, to); row < end; row++) {
      for (let at = 0; at < itemsAt; at += 2) {
        const of = totals[row * itemsAt + at + 1]!;
        if (of === 0) continue;
        sums[at]! += (sign * totals[row * itemsAt + at]!) / of;
        sums[at + 1]! += sign;
      }
      for (let item = 0; item < items; item++) {
        const mark = marks[row * items + item]!;
        if (mark === NOT_APPLICABLE) continue;
        sums[itemsAt + 2 * item]! += sign * mark;
        sums[itemsAt + 2 * item + 1]! += sign;
      }
    }
  }

  private catchUp(): void {
    const { sums, running } = this;
    for (; this.runningCount * STRIDE <= this.rows; this.runningCount++) {
      const at = this.runningCount * sums.length;
      sums.set(running.subarray(at - sums.length, at));
      this.addRows((this.runningCount - 1) * STRIDE, this.runningCount * STRIDE);
      running.set(sums, at);
    }
  }

  /** Moves the rows from `row` on by one place, up or down. */
  private shift(row: number, by: 1 | -1): void {
    const widths = [1, this.itemsAt, this.layout.items.length];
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
      const runningLength = (1 + Math.floor(capacity / STRIDE)) * this.sums.length;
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
    const [first, end] = this.rowsIn([day, day]);
    let row = first;
    while (row < end && differs(row)) row++;
    assert(row < end, 'The ledger cancels an entry that it does not hold');
    this.shift(row + 1, -1);
  }
}
