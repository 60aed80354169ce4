import type { QualityDashboard } from '@sprout/core';

import { across, overallAnd, type Layout } from './layout';
import type { TemplateSheets } from './score-index';
import { dateOfDay, type DaySpan, type Rows, type Sheet } from './sheet';
import { Tally } from './tally';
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

const hasRows = ({ first, end }: Rows): boolean => first < end;

function select(sheets: readonly Sheet[] = [], span: DaySpan): Rows[] {
  const selection = sheets.map(sheet => sheet.rowsIn(span));
  return selection.every(hasRows) ? selection : selection.filter(hasRows);
}

function trendOf(selection: readonly Rows[]): TemplateView['trend'] {
  const months = new Map<number, Rows[]>();
  for (const rows of selection) {
    for (const [month, part] of rows.sheet.byMonth(rows))
      months.set(month, [...(months.get(month) ?? []), part]);
  }
  const tally = new Tally(overallAnd([]));
  return [...months]
    .sort(([a], [b]) => a - b)
    .map(([month, parts]) => ({
      month: dateOfDay(month * 100).slice(0, 7),
      percent: tally.over(parts).percent(0),
      records: tally.records(0),
    }));
}

/** All that the dashboard shows of one template over a period. */
export function figuresOf(
  latest: Layout,
  sheets: TemplateSheets | undefined,
  { span, classIds, trendClassId }: View
): TemplateFigures {
  const { templateId } = latest;
  const whole = select(sheets?.whole, span);
  const layouts = [...new Set([latest, ...whole.map(({ sheet }) => sheet.layout)])];
  const dimensions = across(layouts, layout => layout.dimensions).map(({ id, name }) => ({
    id,
    name,
  }));
  const tally = new Tally(overallAnd(dimensions));

  const cells: TemplateFigures['cells'] = [];
  const classScores: TemplateFigures['classScores'] = new Map();
  const classes: Rows[][] = [];
  for (const classId of classIds) {
    const own = select(sheets?.byClass.get(classId), span);
    if (own.length === 0) continue;
    tally.over(own);
    classes.push(own);
    const lastDay = own.reduce((last, { sheet, end }) => Math.max(last, sheet.dayOf(end - 1)), 0);
    classScores.set(classId, {
      classId,
      percent: tally.percent(0),
      records: tally.records(0),
      lastOn: dateOfDay(lastDay),
    });
    dimensions.forEach(({ id: dimensionId }, at) => {
      const records = tally.records(1 + at);
      if (records > 0)
        cells.push({ templateId, classId, dimensionId, percent: tally.percent(1 + at), records });
    });
  }

  const records = tally.over(whole).records(0);
  return {
    cells,
    classScores,
    dimensions,
    average: records > 0 ? tally.percent(0) : null,
    records,
    trend: trendOf(
      trendClassId === undefined ? whole : select(sheets?.byClass.get(trendClassId), span)
    ),
    weakestItems: weakestItems(layouts, whole, classes),
  };
}
