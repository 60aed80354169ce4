import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  bandOf,
  changeBetween,
  dimensionScoresOf,
  domainScoresOf,
  entriesOf,
  formatChange,
  formatPercent,
  lowItems,
  meanPercentOf,
  pointTotal,
  unscoredIds,
} from '../../src';

type Scored = [value: number | null, maxScore: number][];

function dimensionOf(scored: Scored) {
  const items = scored.map(([, maxScore], index) => ({
    id: String(index),
    text: 'Item',
    maxScore,
  }));
  const entries = entriesOf(
    scored.map(([value], index) => ({
      itemId: String(index),
      value,
      notApplicable: value === null || undefined,
    }))
  );
  return { dimensions: [{ id: 'd', name: 'Dimension', items }], items, entries };
}

const times = (count: number, value: number) => Array<number>(count).fill(value);

describe('worked values', () => {
  it.each([
    [[4, 5], 4.5],
    [[1, 2, 2], 1.7],
    [[3, 3, 3, 4], 3.3],
    [[4, 4, 4, 5], 4.3],
    [[1, 1, 2, 3], 1.8],
    [[5], 5],
    [[...times(17, 1), ...times(3, 2)], 1.2],
    [[...times(13, 4), ...times(7, 5)], 4.4],
    [[...times(11, 2), ...times(9, 3)], 2.5],
  ])('a domain scored %j averages %d', (values, avg) => {
    const indicators = values.map((_, index) => ({ id: String(index), text: 'Indicator' }));
    const entries = entriesOf(
      values.map((value, index) => ({ indicatorId: String(index), value }))
    );
    expect(domainScoresOf([{ id: 'd', name: 'Domain', indicators }], entries)).toEqual([
      { domainId: 'd', name: 'Domain', avg },
    ]);
  });

  // prettier-ignore
  it.each<[Scored, number | null, number[]]>([
    [[[5, 10]], 50, [0]],
    [[[6, 10]], 60, []],
    [[[0, 5], [5, 5]], 50, [0]],
    [[[1, 1], [1, 10]], 18.2, [1]],
    [[[2, 3], [1, 3]], 50, [1]],
    [[[1, 16]], 6.3, [0]],
    [[[23, 80]], 28.8, [0]],
    [[[4, 5], [null, 5], [3, 5]], 70, []],
    [[[null, 5], [null, 10]], null, []],
    [[[4, 7], [5, 7]], 64.3, [0]],
    [[[28, 47]], 59.6, [0]],
  ])('a dimension scored %j is %d percent, with low items %j', (scored, percent, low) => {
    const { dimensions, entries } = dimensionOf(scored);
    expect(dimensionScoresOf(dimensions, entries)[0]!.percent).toBe(percent);
    expect(lowItems(dimensions, entries).map(item => Number(item.id))).toEqual(low);
    expect(unscoredIds(dimensions, entries)).toEqual([]);
  });

  // prettier-ignore
  it.each<[Scored, number]>([
    [[[1, 3], [2, 3]], 50],
    [[[1, 2], [9, 10]], 70],
    [[[1, 16], [3, 16]], 12.5],
    [[[null, 5], [4, 5]], 80],
    [[[0, 5], [5, 5], [5, 5]], 66.7],
  ])('records of one item each, %j, make a cell of %d', (records, percent) => {
    const totals = records.map(item => dimensionOf([item])).map(({ items, entries }) => pointTotal(items, entries));
    expect(meanPercentOf(totals.filter(total => total.of > 0))).toBe(percent);
  });

  it('shows figures with one decimal, and a change as the difference of what is shown', () => {
    expect([
      formatPercent(60),
      formatPercent(null),
      formatChange(changeBetween(3.5, 3.3)),
      formatChange(changeBetween(0.1, 0.4)),
    ]).toEqual(['60.0%', '–', '−0.2', '+0.3']);
    expect([59.9, 60, 79.9, 80].map(bandOf)).toEqual(['low', 'fair', 'fair', 'good']);
  });
});

it('rounds a mean of percentages to the nearest tenth, a half going up', () => {
  // Every maximum from 1 to 12 divides this, so the mean is a whole number over a known one.
  const COMMON = 27_720;
  const ratio = fc
    .integer({ min: 1, max: 12 })
    .chain(of => fc.record({ sum: fc.nat(of), of: fc.constant(of) }));
  fc.assert(
    fc.property(fc.array(ratio, { minLength: 1, maxLength: 16 }), ratios => {
      const exactTenths = ratios.reduce(
        (total, { sum, of }) => total + (sum * 1000 * COMMON) / of,
        0
      );
      const unit = COMMON * ratios.length;
      const excess = Math.round(meanPercentOf(ratios)! * 10) * unit - exactTenths;
      expect(excess * 2).toBeGreaterThan(-unit);
      expect(excess * 2).toBeLessThanOrEqual(unit);
    })
  );
});
