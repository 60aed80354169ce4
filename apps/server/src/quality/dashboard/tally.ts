import { isLow, meanPercentOf, type Ratio } from '@sprout/core';

import { ABSENT, type Measures } from './layout';
import type { Rows } from './sheet';

/** In tenths of a per cent: far more than floating point can be off by over a million records. */
const DOUBT = 1e-6;
/** Keeps a mean of exactly 60%, added up in floating point, from reading as just below it. */
const MARGIN = 1e-11;

/** Some measures' figures, by their place among them, over one selection of records after another. */
export class Tally {
  /** Each measure's total of shares and its count, in turn. */
  private readonly shares: Float64Array;
  private selection: readonly Rows[] = [];

  constructor(private readonly measures: Measures) {
    this.shares = new Float64Array(2 * measures.count);
  }

  over(selection: readonly Rows[]): this {
    this.selection = selection;
    this.shares.fill(0);
    for (const rows of selection)
      rows.sheet.addShares(rows, this.measures.columnsIn(rows.sheet.layout), this.shares);
    return this;
  }

  /** How many of the records have a score for it. */
  records(at: number): number {
    return this.shares[2 * at + 1]! | 0;
  }

  /** The exact mean of a measure that has records, rounded half up. Only next to a half are whole numbers needed to tell. */
  percent(at: number): number {
    const tenths = (this.shares[2 * at]! / this.records(at)) * 1000 + 0.5;
    const whole = Math.floor(tenths);
    if (tenths - whole > DOUBT && whole + 1 - tenths > DOUBT) return whole / 10;
    return meanPercentOf(this.ratios(at), this.records(at)) ?? 0;
  }

  isLow(at: number): boolean {
    return isLow(this.shares[2 * at]! + MARGIN, this.records(at));
  }

  private ratios(at: number): Ratio[] {
    const byMaximum = new Map<number, Ratio>();
    for (const rows of this.selection) {
      const column = this.measures.columnsIn(rows.sheet.layout)[at]!;
      if (column !== ABSENT) rows.sheet.addPoints(rows, column, byMaximum);
    }
    return [...byMaximum.values()];
  }
}
