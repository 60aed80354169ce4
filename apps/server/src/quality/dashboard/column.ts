import { Mean, type Ratio } from '@sprout/core';

/** The rows from `first` up to, and without, `end`. */
export interface Span {
  first: number;
  end: number;
}

/**
 * One score of each row, as running totals, so that a year costs what a week does. Nearly all are
 * out of the same maximum and can be added as whole numbers. The others are kept as they are.
 */
export interface Column {
  usualOf: number;
  others: Ratio[];
  /** Each at a row's place holds the total over the rows before it. */
  sumBefore: Uint32Array;
  countBefore: Uint32Array;
  othersBefore: Uint32Array;
}

/** A ratio out of 0 stands for a row without this score. */
export function columnOf(ratios: readonly Ratio[]): Column {
  const usualOf = ratios.reduce((most, { of }) => Math.max(most, of), 0);
  const totals = (): Uint32Array => new Uint32Array(ratios.length + 1);
  const [sumBefore, countBefore, othersBefore] = [totals(), totals(), totals()];
  const others: Ratio[] = [];
  ratios.forEach((ratio, at) => {
    const usual = ratio.of === usualOf;
    if (!usual && ratio.of > 0) others.push(ratio);
    sumBefore[at + 1] = sumBefore[at]! + (usual ? ratio.sum : 0);
    countBefore[at + 1] = countBefore[at]! + Number(usual);
    othersBefore[at + 1] = others.length;
  });
  return { usualOf, others, sumBefore, countBefore, othersBefore };
}

export function meanIn(column: Column | undefined, spans: readonly Span[]): Mean {
  const mean = new Mean();
  if (!column) return mean;
  const { usualOf, others, sumBefore, countBefore, othersBefore } = column;
  let sum = 0;
  let count = 0;
  for (const { first, end } of spans) {
    sum += sumBefore[end]! - sumBefore[first]!;
    count += countBefore[end]! - countBefore[first]!;
    for (let at = othersBefore[first]!; at < othersBefore[end]!; at++) mean.add(others[at]!);
  }
  return mean.add({ sum, of: usualOf }, count);
}

/** One row's score; null if it has none. */
export const percentAt = (column: Column | undefined, at: number): number | null =>
  meanIn(column, [{ first: at, end: at + 1 }]).percent();
