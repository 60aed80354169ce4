import type { QualityDashboard, Ratio } from '@sprout/core';

import { dateOfDay, type DaySpan, type Layout, type Sheet } from './sheet';
import { percentFrom, type Tally } from './tally';
import { weakestItems } from './weakest';

type TemplateView = QualityDashboard['templates'][number];

export interface TemplateFigures extends Pick<
  TemplateView,
  'dimensions' | 'average' | 'records' | 'trend' | 'weakestItems'
> {
  cells: QualityDashboard['cells'];
  /** Of each class that has a record. */
  classScores: Map<string, TemplateView['classScores'][number]>;
}

export interface View {
  span: DaySpan;
  /** In the order in which they are shown. */
  classIds: readonly string[];
  trendClassId: string | undefined;
}

function ratiosIn(sheets: readonly Sheet[], dimensionId: string | null, span: DaySpan): Ratio[] {
  const byMaximum = new Map<number, Ratio>();
  for (const sheet of sheets) sheet.addPoints(dimensionId, span, byMaximum);
  return [...byMaximum.values()];
}

function trendOf(sheets: readonly Sheet[], span: DaySpan): TemplateView['trend'] {
  const [from, to] = span;
  const months = new Map<number, Tally>();
  const take = (month: number, total: number, count: number): void => {
    const tally = months.get(month);
    if (!tally) return void months.set(month, { total, count });
    tally.total += total;
    tally.count += count;
  };
  for (const sheet of sheets) sheet.eachMonth(span, take);
  return [...months]
    .sort(([a], [b]) => a - b)
    .map(([month, tally]) => ({
      month: dateOfDay(month * 100).slice(0, 7),
      percent: percentFrom(tally, () =>
        ratiosIn(sheets, null, [Math.max(from, month * 100), Math.min(to, month * 100 + 31)])
      ),
      records: tally.count,
    }));
}

/** The shares of a dimension, or with null the overall ones, in sheets that have been summed. */
function tallyOf(sheets: readonly Sheet[], dimensionId: string | null): Tally {
  let total = 0;
  let count = 0;
  for (const sheet of sheets) {
    const place = sheet.placeOf(dimensionId);
    if (place === -1) continue;
    total += sheet.sums[place]!;
    count += sheet.sums[place + 1]!;
  }
  return { total, count };
}

/** All that the dashboard shows of one template over a period. */
export function figuresOf(
  latest: Layout,
  sheets: readonly Sheet[],
  { span, classIds, trendClassId }: View
): TemplateFigures {
  const { templateId } = latest;
  const byClass = new Map<string, { own: Sheet[]; lastDay: number }>();
  const layoutSet = new Set([latest]);
  for (const sheet of sheets) {
    const lastDay = sheet.sum(span);
    if (lastDay === undefined) continue;
    const found = byClass.get(sheet.classId) ?? { own: [], lastDay };
    found.own.push(sheet);
    found.lastDay = Math.max(found.lastDay, lastDay);
    byClass.set(sheet.classId, found);
    layoutSet.add(sheet.layout);
  }

  // The newest version names and orders the dimensions; those that it dropped follow.
  const layouts = [...layoutSet].sort((a, b) => b.version - a.version);
  const dimensions = new Map<string, TemplateView['dimensions'][number]>();
  for (const layout of layouts)
    for (const { id, name } of layout.dimensions)
      if (!dimensions.has(id)) dimensions.set(id, { id, name });

  const cells: TemplateFigures['cells'] = [];
  const classScores: TemplateFigures['classScores'] = new Map();
  const classes: Sheet[][] = [];
  const all: Sheet[] = [];
  for (const classId of classIds) {
    const found = byClass.get(classId);
    if (!found) continue;
    const { own, lastDay } = found;
    classes.push(own);
    all.push(...own);
    const whole = tallyOf(own, null);
    classScores.set(classId, {
      classId,
      percent: percentFrom(whole, () => ratiosIn(own, null, span)),
      records: whole.count,
      lastOn: dateOfDay(lastDay),
    });
    for (const dimensionId of dimensions.keys()) {
      const tally = tallyOf(own, dimensionId);
      if (tally.count === 0) continue;
      const percent = percentFrom(tally, () => ratiosIn(own, dimensionId, span));
      cells.push({ templateId, classId, dimensionId, percent, records: tally.count });
    }
  }

  const overall = tallyOf(all, null);
  return {
    cells,
    classScores,
    dimensions: [...dimensions.values()],
    average: overall.count > 0 ? percentFrom(overall, () => ratiosIn(all, null, span)) : null,
    records: overall.count,
    trend: trendOf(trendClassId === undefined ? all : (byClass.get(trendClassId)?.own ?? []), span),
    weakestItems: classes.length > 0 ? weakestItems(layouts, classes) : [],
  };
}
