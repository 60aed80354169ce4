/** An exact quotient of whole numbers: points of a maximum, or a sum of levels over their count. */
export interface Ratio {
  sum: number;
  of: number;
}

/** Rounds once, half up, to one decimal. Floating point would turn 4.35 into 4.3. */
const toTenth = (numerator: bigint, denominator: bigint): number =>
  Number((numerator * 20n + denominator) / (denominator * 2n)) / 10;

function scaledMean(ratios: Iterable<Ratio>, count: number, scale: bigint): number {
  const sums = new Map<number, number>();
  for (const { sum, of } of ratios) sums.set(of, (sums.get(of) ?? 0) + sum);
  let numerator = 0n;
  let denominator = 1n;
  for (const [of, sum] of sums) {
    numerator = numerator * BigInt(of) + BigInt(sum) * denominator;
    denominator *= BigInt(of);
  }
  return toTenth(numerator * scale, denominator * BigInt(count));
}

/**
 * The mean of unrounded ratios, rounded once; null if there are none.
 * Ratios with the same `of` may come added up, with `count` saying how many there were in all.
 */
export const meanOf = (ratios: readonly Ratio[], count: number = ratios.length): number | null =>
  count === 0 ? null : scaledMean(ratios, count, 1n);

/** The same as a percentage. */
export const meanPercentOf = (
  ratios: readonly Ratio[],
  count: number = ratios.length
): number | null => (count === 0 ? null : scaledMean(ratios, count, 100n));

export const averageOf = ({ sum, of }: Ratio): number | null =>
  of === 0 ? null : toTenth(BigInt(sum), BigInt(of));

export const percentOf = ({ sum, of }: Ratio): number | null => averageOf({ sum: sum * 100, of });

/** The difference between two figures as they are shown. */
export const changeBetween = (before: number, after: number): number =>
  (Math.round(after * 10) - Math.round(before * 10)) / 10;

/** Shows an already rounded figure with its one decimal, or a dash for none. */
export const formatFigure = (figure: number | null): string =>
  figure === null ? '–' : figure.toFixed(1);

export const formatPercent = (percent: number | null): string =>
  percent === null ? '–' : `${formatFigure(percent)}%`;

export const formatChange = (change: number): string =>
  `${change > 0 ? '+' : change < 0 ? '−' : ''}${formatFigure(Math.abs(change))}`;
