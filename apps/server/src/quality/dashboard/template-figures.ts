import type { QualityDashboard, Ratio } from '@sprout/core';

import { dateOfDay, type DaySpan, type Layout, type Sheet } from './sheet';
import { percentFrom, sumSheet, tallyFor, type SheetSums, type Tally } from './tally';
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

const ratiosIn = (
  sheets: readonly SheetSums[],
  dimensionId: string | null,
  span: DaySpan
): Ratio[] => sheets.flatMap(({ sheet }) => sheet.ratios(dimensionId, span));

function trendOf(
  months: Map<number, Tally>,
  sheets: readonly SheetSums[],
  [from, to]: DaySpan
): TemplateView['trend'] {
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

/** One class's tallies by dimension id, and overall under null. */
function talliesOf(sheets: readonly SheetSums[]): Map<string | null, Tally> {
  const tallies = new Map<string | null, Tally>();
  for (const { sheet, shares } of sheets) {
    shares.forEach(({ total, count }, column) => {
      const tally = tallyFor(
        tallies,
        column === 0 ? null : sheet.layout.dimensions[column - 1]!.id
      );
      tally.total += total;
      tally.count += count;
    });
  }
  return tallies;
}

/** All that the dashboard shows of one template over a period. */
export function figuresOf(
  latest: Layout,
  sheets: readonly Sheet[],
  { span, classIds, trendClassId }: View
): TemplateFigures {
  const { templateId } = latest;
  const months = new Map<number, Tally>();
  const inTrend = ({ classId }: Sheet): boolean => (trendClassId ?? classId) === classId;
  const byClass = new Map(classIds.map(id => [id, [] as SheetSums[]]));
  const layoutSet = new Set([latest]);
  for (const sheet of sheets) {
    const sums = sumSheet(sheet, span, inTrend(sheet) ? months : undefined);
    if (!sums) continue;
    byClass.get(sheet.classId)?.push(sums);
    layoutSet.add(sheet.layout);
  }

  // The newest version names and orders the dimensions; those that it dropped follow.
  const layouts = [...layoutSet].sort((a, b) => b.version - a.version);
  const dimensions = new Map<string, TemplateView['dimensions'][number]>();
  for (const { id, name } of layouts.flatMap(layout => layout.dimensions))
    if (!dimensions.has(id)) dimensions.set(id, { id, name });

  const cells: TemplateFigures['cells'] = [];
  const classScores: TemplateFigures['classScores'] = new Map();
  const overall: Tally = { total: 0, count: 0 };
  for (const [classId, own] of byClass) {
    const tallies = talliesOf(own);
    const whole = tallies.get(null);
    if (!whole) continue;
    overall.total += whole.total;
    overall.count += whole.count;
    classScores.set(classId, {
      classId,
      percent: percentFrom(whole, () => ratiosIn(own, null, span)),
      records: whole.count,
      lastOn: dateOfDay(Math.max(...own.map(sums => sums.lastDay))),
    });
    for (const dimensionId of dimensions.keys()) {
      const tally = tallies.get(dimensionId);
      if (!tally?.count) continue;
      const percent = percentFrom(tally, () => ratiosIn(own, dimensionId, span));
      cells.push({ templateId, classId, dimensionId, percent, records: tally.count });
    }
  }

  const classes = [...byClass.values()];
  const all = classes.flat();
  return {
    cells,
    classScores,
    dimensions: [...dimensions.values()],
    average: overall.count > 0 ? percentFrom(overall, () => ratiosIn(all, null, span)) : null,
    records: overall.count,
    trend: trendOf(
      months,
      all.filter(({ sheet }) => inTrend(sheet)),
      span
    ),
    weakestItems: weakestItems(layouts, classes),
  };
}
