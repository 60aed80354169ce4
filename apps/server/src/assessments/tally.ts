import { changeBetween, meanOf, TOP_LEVEL, type Ratio, type SummaryFigures } from '@sprout/core';

import type { Submission } from './cohort';
import type { Outline } from './versions';
import { fromJson } from '../db/tables/common';

/** By domain id, each child's unrounded average. */
export type Averages = Map<string, Ratio[]>;

export function averagesOf(reports: readonly Pick<Submission, 'totals'>[]): Averages {
  const averages: Averages = new Map();
  for (const total of reports.flatMap(report => fromJson(report.totals))) {
    const others = averages.get(total.domainId);
    if (others) others.push(total);
    else averages.set(total.domainId, [total]);
  }
  return averages;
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

function addTo(tally: LevelCounts, indicatorId: string, at: number, count: number): void {
  let counts = tally.get(indicatorId);
  if (!counts) tally.set(indicatorId, (counts = Array<number>(TOP_LEVEL).fill(0)));
  counts[at] = (counts[at] ?? 0) + count;
}

export function countLevels(submissions: readonly Pick<Submission, 'scores'>[]): LevelCounts {
  const tally: LevelCounts = new Map();
  for (const submission of submissions) {
    for (const { indicatorId, value } of fromJson(submission.scores))
      if (value !== null) addTo(tally, indicatorId, value - 1, 1);
  }
  return tally;
}

export function addCounts(tallies: readonly LevelCounts[]): LevelCounts {
  const sum: LevelCounts = new Map();
  for (const tally of tallies) {
    for (const [indicatorId, counts] of tally)
      counts.forEach((count, at) => addTo(sum, indicatorId, at, count));
  }
  return sum;
}

export const spreadOf = ({ indicators }: Outline, tally: LevelCounts): SummaryFigures['spread'] =>
  indicators.flatMap(({ id, domainId, text }) => {
    const counts = tally.get(id);
    return counts ? { indicatorId: id, domainId, text, counts } : [];
  });
