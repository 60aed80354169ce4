/** An exact quotient of whole numbers: points of a maximum, or a sum of levels over their count. */
export interface Ratio {
  sum: number;
  of: number;
}

/** The exact mean of ratios, where floating point would show 4.35 as 4.3. A ratio of nothing is left out. */
export class Mean {
  count = 0;
  /** One for each different `of`, of which there are few. */
  private readonly totals: Ratio[] = [];

  /** Ratios with the same `of` may come added up, with `count` saying how many they are. */
  add({ sum, of }: Ratio, count = 1): this {
    if (of === 0 || count === 0) return this;
    this.count += count;
    const total = this.totals.find(each => each.of === of);
    if (total) total.sum += sum;
    else this.totals.push({ sum, of });
    return this;
  }

  /** The whole part of the mean times `scale`. Plain numbers serve for as long as they are exact. */
  private floorTimes(scale: number): number {
    let top = 0;
    let common = 1;
    for (const { sum, of } of this.totals) {
      top = top * of + scale * sum * common;
      common *= of;
    }
    const bottom = common * this.count;
    if (Number.isSafeInteger(top + bottom)) return Math.floor(top / bottom);
    const exact = this.totals.reduce((product, { of }) => product * BigInt(of), 1n);
    const sums = this.totals.map(({ sum, of }) => (BigInt(sum * scale) * exact) / BigInt(of));
    return Number(sums.reduce((all, each) => all + each) / (exact * BigInt(this.count)));
  }

  /** Rounded once, half up, to one decimal; null if nothing was added. */
  rounded(scale = 1): number | null {
    return this.count === 0 ? null : Math.ceil(this.floorTimes(20 * scale) / 2) / 10;
  }

  percent(): number | null {
    return this.rounded(100);
  }

  /** Under 60% before it is rounded. */
  isLow(): boolean {
    return this.count > 0 && this.floorTimes(5) < 3;
  }
}

const meanOver = (ratios: readonly Ratio[]): Mean =>
  ratios.reduce((mean, ratio) => mean.add(ratio), new Mean());

/** The mean of unrounded ratios, rounded once; null if there are none. */
export const meanOf = (ratios: readonly Ratio[]): number | null => meanOver(ratios).rounded();

/** The same as a percentage. */
export const meanPercentOf = (ratios: readonly Ratio[]): number | null =>
  meanOver(ratios).percent();

export const averageOf = (ratio: Ratio): number | null => new Mean().add(ratio).rounded();

export const percentOf = (ratio: Ratio): number | null => new Mean().add(ratio).percent();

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

/** The ends of a chart's axis that shows the differences between percentages: tens, at least 20 apart. */
export function percentScale(percents: readonly number[]): [min: number, max: number] {
  const min = Math.floor(Math.min(80, ...percents) / 10) * 10;
  return [min, Math.max(min + 20, Math.ceil(Math.max(...percents) / 10) * 10)];
}
