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
export const NOT_APPLICABLE = 255;

const GROWTH = 1.25;

function resized<T extends Int32Array | Uint16Array | Uint8Array>(old: T, fresh: T): T {
  fresh.set(old);
  return fresh;
}

/** One class's submitted records on one version of a template, packed at under 100 bytes for 40 items. */
export class Sheet {
  rows = 0;
  /** Per row: its day. */
  days = new Int32Array(0);
  /** Per row: points and maximum in turn, overall and then for each dimension. */
  totals = new Uint16Array(0);
  /** Per row: each item's score. */
  marks = new Uint8Array(0);
  readonly totalsWidth: number;

  constructor(
    readonly classId: string,
    readonly layout: Layout
  ) {
    this.totalsWidth = 2 * (1 + layout.dimensions.length);
  }

  get bytes(): number {
    return this.days.byteLength + this.totals.byteLength + this.marks.byteLength;
  }

  enter(entry: LedgerRow): void {
    const day = dayNumber(entry.completedOn);
    const marks = fromJson(entry.marks).map(mark => mark ?? NOT_APPLICABLE);
    if (entry.weight > 0) this.add(day, fromJson(entry.totals), marks);
    else this.remove(day, marks);
  }

  /** The exact ratios of a dimension, or with null the overall ones. */
  ratios(dimensionId: string | null, [from, to]: DaySpan): Ratio[] {
    const column = 1 + this.layout.dimensions.findIndex(({ id }) => id === dimensionId);
    const ratios: Ratio[] = [];
    if (column === 0 && dimensionId !== null) return ratios;
    for (let row = 0; row < this.rows; row++) {
      const day = this.days[row]!;
      const at = row * this.totalsWidth + 2 * column;
      const of = this.totals[at + 1]!;
      if (of > 0 && day >= from && day <= to) ratios.push({ sum: this.totals[at]!, of });
    }
    return ratios;
  }

  private add(day: number, totals: number[], marks: number[]): void {
    if (this.rows === this.days.length) {
      const capacity = Math.ceil(this.rows * GROWTH) + 4;
      this.days = resized(this.days, new Int32Array(capacity));
      this.totals = resized(this.totals, new Uint16Array(capacity * totals.length));
      this.marks = resized(this.marks, new Uint8Array(capacity * marks.length));
    }
    this.days[this.rows] = day;
    this.totals.set(totals, this.rows * totals.length);
    this.marks.set(marks, this.rows * marks.length);
    this.rows += 1;
  }

  /** Rows of one day with the same scores are interchangeable, so any of them will do. */
  private remove(day: number, marks: number[]): void {
    const row = this.days.findIndex(
      (each, at) =>
        each === day && marks.every((mark, item) => this.marks[at * marks.length + item] === mark)
    );
    assert(row !== -1 && row < this.rows, 'The ledger cancels an entry that it does not hold');
    this.rows -= 1;
    this.days.copyWithin(row, row + 1);
    this.totals.copyWithin(row * this.totalsWidth, (row + 1) * this.totalsWidth);
    this.marks.copyWithin(row * marks.length, (row + 1) * marks.length);
  }
}
