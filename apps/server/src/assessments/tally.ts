import { changeBetween, meanOf, TOP_LEVEL, type Ratio, type SummaryFigures } from '@sprout/core';

import type { Submission } from './cohort';
import { groupBy } from './roll';
import type { Outline } from './versions';
import { fromJson } from '../db/tables/common';

/** By domain id, the children's unrounded averages. */
export type Averages = Map<string, Ratio[]>;

export function averagesOf(reports: readonly Pick<Submission, 'totals'>[]): Averages {
  const totals = reports.flatMap(report => fromJson(report.totals));
  return groupBy(totals, total => total.domainId);
}

/** A domain that nobody was assessed on is left out, and one that the earlier term lacks has no change. */
export function domainMeans(
  { domains }: Outline,
  now: Averages,
  before: Averages
): SummaryFigures['domainScores'] {
  return domains.flatMap(({ id, name }) => {
    const ratios = now.get(id) ?? [];
    const [avg, earlier] = [meanOf(ratios), meanOf(before.get(id) ?? [])];
    if (avg === null) return [];
    const change = earlier === null ? null : changeBetween(earlier, avg);
    return { domainId: id, name, avg, children: ratios.length, change };
  });
}

/** By indicator id, how many children got each level. */
export type LevelCounts = Map<string, number[]>;

/** Calls `visit` with each of a submission's scores. */
export function forEachLevel(
  { orders }: Outline,
  { frameworkVersion, levels }: Submission,
  visit: (indicatorId: string, level: number) => void
): void {
  orders.get(frameworkVersion)?.forEach((id, place) => visit(id, Number(levels[place])));
}

export function countLevels(outline: Outline, submissions: readonly Submission[]): LevelCounts {
  const tally: LevelCounts = new Map();
  for (const submission of submissions) {
    forEachLevel(outline, submission, (id, level) => {
      const counts = tally.get(id) ?? Array<number>(TOP_LEVEL).fill(0);
      counts[level - 1] = (counts[level - 1] ?? 0) + 1;
      tally.set(id, counts);
    });
  }
  return tally;
}

export const spreadOf = ({ indicators }: Outline, tally: LevelCounts): SummaryFigures['spread'] =>
  indicators.flatMap(({ id, domainId, text }) => {
    const counts = tally.get(id);
    return counts ? { indicatorId: id, domainId, text, counts } : [];
  });
