import { changeBetween, meanOf, TOP_LEVEL, type Ratio, type SummaryFigures } from '@sprout/core';

import type { Submission } from './cohort';
import type { Outline } from './versions';
import { fromJson } from '../db/tables/common';

/** By domain id, the children's unrounded averages. */
export type Averages = Map<string, Ratio[]>;

function append(averages: Averages, domainId: string, ratio: Ratio): void {
  const others = averages.get(domainId);
  if (others) others.push(ratio);
  else averages.set(domainId, [ratio]);
}

export function averagesOf(reports: readonly Pick<Submission, 'totals'>[]): Averages {
  const averages: Averages = new Map();
  for (const report of reports)
    for (const total of fromJson(report.totals)) append(averages, total.domainId, total);
  return averages;
}

export function joinAverages(parts: readonly Averages[]): Averages {
  const averages: Averages = new Map();
  for (const part of parts) {
    for (const [domainId, ratios] of part)
      for (const ratio of ratios) append(averages, domainId, ratio);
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
  for (const submission of submissions)
    forEachLevel(outline, submission, (id, level) => addTo(tally, id, level - 1, 1));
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
