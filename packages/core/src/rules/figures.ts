/** An exact quotient of whole numbers: points of a maximum, or a sum of levels over their count. */
export interface Ratio {
  sum: number;
  of: number;
}

/** Rounds once, half up, to one decimal. Floating point would turn 4.35 into 4.3. */
const toTenth = (numerator: bigint, denominator: bigint): number =>
  Number((numerator * 20n + denominator) / (denominator * 2n)) / 10;

/** The exact mean of ratios that are added one by one. A ratio of nothing is left out. */
export class Mean {
  count = 0;
  /** One for each different `of`, of which there are few. */
  private readonly totals: Ratio[] = [];

  add({ sum, of }: Ratio): this {
    if (of === 0) return this;
    this.count++;
    for (const total of this.totals) {
      if (total.of !== of) continue;
      total.sum += sum;
      return this;
    }
    this.totals.push({ sum, of });
    return this;
  }

  /** Unrounded, as a numerator and a denominator. */
  private exactly(): [bigint, bigint] {
    let numerator = 0n;
    let denominator = 1n;
    for (const { sum, of } of this.totals) {
      numerator = numerator * BigInt(of) + BigInt(sum) * denominator;
      denominator *= BigInt(of);
    }
    return [numerator, denominator * BigInt(this.count)];
  }

  /** Rounded once; null if nothing was added. */
  rounded(scale: bigint = 1n): number | null {
    const [numerator, denominator] = this.exactly();
    return this.count === 0 ? null : toTenth(numerator * scale, denominator);
  }

  percent(): number | null {
    return this.rounded(100n);
  }

  /** Under 60% before it is rounded. */
  isLow(): boolean {
    const [numerator, denominator] = this.exactly();
    return numerator * 5n < denominator * 3n;
  }
}

const meanOver = (ratios: readonly Ratio[]): Mean =>
  ratios.reduce((mean, ratio) => mean.add(ratio), new Mean());

/** The mean of unrounded ratios, rounded once; null if there are none. */
export const meanOf = (ratios: readonly Ratio[]): number | null => meanOver(ratios).rounded();

/** The same as a percentage. */
export const meanPercentOf = (ratios: readonly Ratio[]): number | null =>
  meanOver(ratios).percent();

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

/** A fall of this many points from the best of the records just before is slipping. */
export const SLIPPING = { points: 10, records: 3 } as const;

export interface Direction {
  latest: number;
  /** On the record before; null at a first record. */
  change: number | null;
  slipping: boolean;
}

/** Where a place is heading, from its scores as they are shown, oldest first. There is at least one. */
export function directionOf(scores: readonly number[]): Direction {
  const latest = scores[scores.length - 1]!;
  const changes = scores.slice(-1 - SLIPPING.records, -1).map(each => changeBetween(each, latest));
  return {
    latest,
    change: changes[changes.length - 1] ?? null,
    slipping: changes.some(change => change <= -SLIPPING.points),
  };
}
