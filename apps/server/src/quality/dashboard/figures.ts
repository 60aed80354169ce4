import {
  directionOf,
  type ClassScore,
  type QualityDashboard,
  type TemplateFigures,
} from '@sprout/core';

import type { Checklist } from './checklists';
import { meanIn, percentAt, type Column, type Span } from './column';
import {
  countOf,
  scoresBefore,
  spansOf,
  type Days,
  type History,
  type PartKind,
  type Parts,
} from './history';

const WEAKEST_SHOWN = 5;
const HISTORY_SHOWN = 8;

/** The checklist's latest version, then those that these records are on, newest first. */
export function versionsIn(checklist: Checklist, spans: readonly Span[]): Parts[] {
  const { rows, versions } = checklist.history;
  const inView = (version: number): boolean =>
    spans.some(({ first, end }) =>
      rows.slice(first, end).some(row => row.parts.version === version)
    );
  const older = [...versions.values()].filter(
    ({ version }) => version !== checklist.version && inView(version)
  );
  return [checklist, ...older.sort((a, b) => b.version - a.version)];
}

/** The dimensions or items of several versions, each once, as the first that has it names it. */
export function partsAcross<Kind extends PartKind>(
  kind: Kind,
  versions: readonly Parts[]
): Parts[Kind][number][] {
  const parts = new Map<string, Parts[Kind][number]>();
  for (const version of versions)
    for (const part of version[kind]) if (!parts.has(part.id)) parts.set(part.id, part);
  return [...parts.values()];
}

function dimensionScores(
  columns: (Column | undefined)[],
  span: Span
): NonNullable<ClassScore['byDimension']> {
  const means = columns.map(column => meanIn(column, [span]));
  return {
    percent: means.map(mean => mean.percent()),
    records: means.map(mean => mean.count),
    latest: columns.map(column => percentAt(column, span.end - 1)),
  };
}

export function classScoreOf(history: History, span: Span, detailed: boolean): ClassScore {
  const { classId, day } = history.rows[span.end - 1]!;
  const scores = scoresBefore(history, span.end, HISTORY_SHOWN);
  const { latest, change, slipping } = directionOf(scores);
  const percent = meanIn(history.overall, [span]).percent()!;
  const score: ClassScore = {
    classId,
    percent,
    records: countOf([span]),
    lastOn: day,
    latest,
    change,
    slipping,
  };
  if (detailed) score.history = scores;
  return score;
}

function trendOf(history: History, spans: readonly Span[]): TemplateFigures['trend'] {
  const months = new Map<string, Span[]>();
  for (const span of spans) {
    history.months.get(history.rows[span.first]!.classId)!.forEach((whole, month) => {
      const part = { first: Math.max(whole.first, span.first), end: Math.min(whole.end, span.end) };
      if (part.first < part.end)
        (months.get(month) ?? months.set(month, []).get(month)!).push(part);
    });
  }
  return [...months]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([month, parts]) => ({
      month,
      percent: meanIn(history.overall, parts).percent()!,
      records: countOf(parts),
    }));
}

/** Of items that score alike, those that are low in more places come first. */
function weakestItems(
  history: History,
  items: Parts['items'],
  spans: readonly Span[]
): TemplateFigures['weakestItems'] {
  const ranked = items
    .map(({ id, text }) => {
      const percent = meanIn(history.items.get(id), spans).percent() ?? 100;
      return { itemId: id, text, percent, lowClasses: 0 };
    })
    .filter(({ percent }) => percent < 100)
    .sort((a, b) => a.percent - b.percent);
  const weak = ranked.filter(each => each.percent <= (ranked[WEAKEST_SHOWN - 1]?.percent ?? 100));
  for (const item of weak) {
    const column = history.items.get(item.itemId);
    item.lowClasses = spans.filter(span => meanIn(column, [span]).isLow()).length;
  }
  return weak
    .sort((a, b) => a.percent - b.percent || b.lowClasses - a.lowClasses)
    .slice(0, WEAKEST_SHOWN);
}

export interface View {
  days: Days;
  /** In the order in which they are shown. */
  placeIds: readonly string[];
  trendClassId?: string | undefined;
  /** Adds each class's history, and its scores by dimension. */
  detailed: boolean;
}

export type Figures = Omit<
  TemplateFigures,
  'id' | 'name' | 'kind' | 'unvisitedClassIds' | 'comparison'
>;

/** All that the dashboard shows of one checklist by itself, over a period. */
export function figuresOf(checklist: Checklist, view: View): Figures {
  const { history } = checklist;
  const { days, placeIds, trendClassId, detailed } = view;
  const spans = spansOf(history, days, placeIds);
  const versions = versionsIn(checklist, spans);
  const dimensions = partsAcross('dimensions', versions).map(({ id, name }) => ({ id, name }));
  const columns = dimensions.map(({ id }) => history.dimensions.get(id));
  return {
    dimensions,
    average: meanIn(history.overall, spans).percent(),
    records: countOf(spans),
    classScores: spans.map(span => {
      const score = classScoreOf(history, span, detailed);
      if (detailed) score.byDimension = dimensionScores(columns, span);
      return score;
    }),
    trend: trendOf(history, trendClassId ? spansOf(history, days, [trendClassId]) : spans),
    weakestItems: weakestItems(history, partsAcross('items', versions), spans),
  };
}

export function cellsOf(
  { id: templateId, history }: Checklist,
  dimensions: Figures['dimensions'],
  { days, placeIds }: View
): QualityDashboard['cells'] {
  const cells: QualityDashboard['cells'] = [];
  for (const span of spansOf(history, days, placeIds)) {
    const { classId } = history.rows[span.first]!;
    for (const { id: dimensionId } of dimensions) {
      const mean = meanIn(history.dimensions.get(dimensionId), [span]);
      const percent = mean.percent();
      if (percent !== null)
        cells.push({ templateId, classId, dimensionId, percent, records: mean.count });
    }
  }
  return cells;
}
