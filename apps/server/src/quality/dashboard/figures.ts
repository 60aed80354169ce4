import {
  directionOf,
  Mean,
  percentOf,
  type ClassScore,
  type QualityDashboard,
  type TemplateFigures,
} from '@sprout/core';

import type { Checklist } from './checklists';
import type { History, Parts, Row } from './rows';

/** The first and last day. */
export type Days = readonly [string, string];

type Versions = History['versions'];

const WEAKEST_SHOWN = 5;
const HISTORY_SHOWN = 8;

export const within = (rows: readonly Row[] = [], [from, to]: Days): Row[] =>
  rows.slice(
    rows.findLastIndex(row => row.day < from) + 1,
    rows.findLastIndex(row => row.day <= to) + 1
  );

export function meanScore(rows: readonly Row[]): number | null {
  const mean = new Mean();
  for (const row of rows) mean.add(row.overall);
  return mean.percent();
}

/** The dimensions or items of a checklist and of its rows' versions. The newest names and orders them. */
export function partsAcross<Kind extends keyof Parts>(
  kind: Kind,
  checklist: Checklist,
  rows: readonly Row[]
): Parts[Kind][number][] {
  const used = [...checklist.history.versions].filter(([version]) =>
    rows.some(row => row.version === version)
  );
  const parts = new Map<string, Parts[Kind][number]>();
  for (const version of [checklist, ...used.sort(([a], [b]) => b - a).map(([, each]) => each)])
    for (const part of version[kind]) if (!parts.has(part.id)) parts.set(part.id, part);
  return [...parts.values()];
}

/** The mean of each of these dimensions or items, matched across versions by id. */
export function meansOf(
  kind: keyof Parts,
  ids: readonly string[],
  rows: readonly Row[],
  versions: Versions
): Mean[] {
  const means = ids.map(() => new Mean());
  for (const [version, parts] of versions) {
    const points = rows.filter(row => row.version === version).map(row => row[kind]);
    if (points.length === 0) continue;
    const columns = ids.map(id => parts[kind].findIndex(part => part.id === id));
    for (const ratios of points) {
      for (let at = 0; at < columns.length; at++)
        if (columns[at] !== -1) means[at]!.add(ratios[columns[at]!]!);
    }
  }
  return means;
}

/** One record's score on a dimension; null if it has none. */
export function dimensionScore(row: Row, id: string, versions: Versions): number | null {
  const ratio = row.dimensions[versions.get(row.version)!.dimensions.findIndex(d => d.id === id)];
  return ratio ? percentOf(ratio) : null;
}

/** `own` is the period's part of `all`, and is not empty. */
function classScoreOf(own: readonly Row[], all: readonly Row[]): ClassScore {
  const latest = own.at(-1)!;
  const end = all.lastIndexOf(latest) + 1;
  const history = all.slice(Math.max(0, end - HISTORY_SHOWN), end).map(row => row.percent);
  return {
    classId: latest.classId,
    percent: meanScore(own)!,
    records: own.length,
    lastOn: latest.day,
    ...directionOf(history),
    history,
  };
}

function trendOf(rows: readonly Row[]): TemplateFigures['trend'] {
  const months = new Map<string, Mean>();
  for (const { month, overall } of rows)
    (months.get(month) ?? months.set(month, new Mean()).get(month)!).add(overall);
  return [...months]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([month, mean]) => ({ month, percent: mean.percent()!, records: mean.count }));
}

/** Of items that score alike, those that are low in more places come first. */
function weakestItems(
  items: Parts['items'],
  rows: readonly Row[],
  byPlace: readonly Row[][],
  versions: Versions
): TemplateFigures['weakestItems'] {
  const itemIds = items.map(({ id }) => id);
  const ranked = meansOf('items', itemIds, rows, versions)
    .map((mean, at) => ({
      itemId: items[at]!.id,
      text: items[at]!.text,
      percent: mean.percent() ?? 100,
    }))
    .filter(({ percent }) => percent < 100)
    .sort((a, b) => a.percent - b.percent);
  const weak = ranked.filter(
    ({ percent }) => percent <= (ranked[WEAKEST_SHOWN - 1]?.percent ?? 100)
  );
  const weakIds = weak.map(({ itemId }) => itemId);
  const placeMeans = byPlace.map(own => meansOf('items', weakIds, own, versions));
  return weak
    .map((item, at) => ({
      ...item,
      lowClasses: placeMeans.filter(means => means[at]!.isLow()).length,
    }))
    .sort((a, b) => a.percent - b.percent || b.lowClasses - a.lowClasses)
    .slice(0, WEAKEST_SHOWN);
}

export interface View {
  days: Days;
  /** In the order in which they are shown. */
  placeIds: readonly string[];
  trendClassId?: string | undefined;
}

type Figures = Omit<TemplateFigures, 'id' | 'name' | 'kind' | 'unvisitedClassIds' | 'comparison'> &
  Pick<QualityDashboard, 'cells'>;

/** All that the dashboard shows of one checklist by itself, over a period. */
export function figuresOf(checklist: Checklist, { days, placeIds, trendClassId }: View): Figures {
  const { versions, byPlace } = checklist.history;
  const visited = placeIds.map(id => within(byPlace.get(id), days)).filter(own => own.length > 0);
  const rows = ([] as Row[]).concat(...visited);
  const dimensions = partsAcross('dimensions', checklist, rows);
  const dimensionIds = dimensions.map(({ id }) => id);

  const cells: Figures['cells'] = [];
  for (const own of visited) {
    const last = own.at(-1)!;
    meansOf('dimensions', dimensionIds, own, versions).forEach((mean, at) => {
      if (mean.count === 0) return;
      cells.push({
        templateId: checklist.id,
        classId: last.classId,
        dimensionId: dimensionIds[at]!,
        percent: mean.percent()!,
        records: mean.count,
        latest: dimensionScore(last, dimensionIds[at]!, versions),
      });
    });
  }
  return {
    cells,
    dimensions: dimensions.map(({ id, name }) => ({ id, name })),
    average: meanScore(rows),
    records: rows.length,
    classScores: visited.map(own => classScoreOf(own, byPlace.get(own[0]!.classId)!)),
    trend: trendOf(trendClassId === undefined ? rows : within(byPlace.get(trendClassId), days)),
    weakestItems: weakestItems(partsAcross('items', checklist, rows), rows, visited, versions),
  };
}
