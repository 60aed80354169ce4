import type { Entries } from './entries';
import { averageOf, percentOf, type Ratio } from './figures';
import type { DomainScore } from '../contract/assessments';
import type { Dimension, Domain, Indicator, QualityItem } from '../contract/forms';
import type { DimensionScore } from '../contract/quality';

export const linesOf = (group: Domain | Dimension): Indicator[] =>
  'items' in group ? group.items : group.indicators;

/** The ids, in the form's order, that are neither scored nor marked not applicable. */
export const unscoredIds = (groups: readonly (Domain | Dimension)[], entries: Entries): string[] =>
  groups
    .flatMap(linesOf)
    .map(line => line.id)
    .filter(id => (entries.get(id)?.mark ?? null) === null);

function total<L extends Indicator>(
  lines: readonly L[],
  entries: Entries,
  weigh: (line: L) => number
): Ratio {
  const ratio = { sum: 0, of: 0 };
  for (const line of lines) {
    const mark = entries.get(line.id)?.mark;
    if (typeof mark !== 'number') continue;
    ratio.sum += mark;
    ratio.of += weigh(line);
  }
  return ratio;
}

/** The sum of the scored indicators over their count. */
export const levelTotal = (indicators: readonly Indicator[], entries: Entries): Ratio =>
  total(indicators, entries, () => 1);

/** The points of the scored items over their maximum. Not applicable counts in neither. */
export const pointTotal = (items: readonly QualityItem[], entries: Entries): Ratio =>
  total(items, entries, item => item.maxScore);

/** A domain with no score is left out. */
export const domainScoresOf = (domains: readonly Domain[], entries: Entries): DomainScore[] =>
  domains.flatMap(({ id, name, indicators }) => {
    const avg = averageOf(levelTotal(indicators, entries));
    return avg === null ? [] : [{ domainId: id, name, avg }];
  });

export const dimensionScoresOf = (
  dimensions: readonly Dimension[],
  entries: Entries
): DimensionScore[] =>
  dimensions.map(({ id, name, items }) => ({
    dimensionId: id,
    name,
    percent: percentOf(pointTotal(items, entries)),
  }));

export const overallTotal = (dimensions: readonly Dimension[], entries: Entries): Ratio =>
  pointTotal(
    dimensions.flatMap(dimension => dimension.items),
    entries
  );

/** Below 60% of the maximum, which raises an action item. */
export const isLow = (value: number, maxScore: number): boolean => value * 5 < maxScore * 3;

export const lowItems = (dimensions: readonly Dimension[], entries: Entries): QualityItem[] =>
  dimensions
    .flatMap(dimension => dimension.items)
    .filter(item => {
      const mark = entries.get(item.id)?.mark;
      return typeof mark === 'number' && isLow(mark, item.maxScore);
    });

export type QualityBand = 'low' | 'fair' | 'good';

export const bandOf = (percent: number): QualityBand =>
  percent < 60 ? 'low' : percent < 80 ? 'fair' : 'good';
