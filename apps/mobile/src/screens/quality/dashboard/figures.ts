import {
  compareNames,
  plusMonths,
  type QualityDashboard,
  type TemplateFigures,
} from '@sprout/core';

export interface HeatRow {
  classId: string;
  name: string;
  overall: number | null;
  /** By dimension id. A dimension with no score is absent. */
  cells: Map<string, number | null>;
}

export type HeatOrder = 'lowest' | 'name';

/** The period's mean, or its last record. */
export type HeatFigure = 'percent' | 'latest';

export const placeNames = ({ classes }: QualityDashboard): Map<string, string> =>
  new Map(classes.map(({ id, name }) => [id, name]));

/** Lowest first, a class with no record comes last: it has no score, and not a low one. */
export function heatRowsOf(
  { classes, cells }: QualityDashboard,
  { classScores, unvisitedClassIds }: TemplateFigures,
  figure: HeatFigure,
  order: HeatOrder
): HeatRow[] {
  const overall = new Map(classScores.map(score => [score.classId, score[figure]]));
  const rows = new Map<string, HeatRow>(
    classes
      .filter(({ id }) => overall.has(id) || unvisitedClassIds.includes(id))
      .map(({ id, name }) => [
        id,
        { classId: id, name, overall: overall.get(id) ?? null, cells: new Map() },
      ])
  );
  for (const cell of cells)
    rows.get(cell.classId)?.cells.set(cell.dimensionId, cell[figure] ?? null);
  const rank = (row: HeatRow): number => (order === 'name' ? 0 : (row.overall ?? 101));
  return [...rows.values()].sort((a, b) => rank(a) - rank(b) || compareNames(a.name, b.name));
}

/** Every month from the first with a record to the last; one without any is a gap. */
export function monthsOf({ trend }: TemplateFigures): { month: string; percent: number | null }[] {
  const percents = new Map(trend.map(({ month, percent }) => [month, percent]));
  const last = trend.at(-1)?.month ?? '';
  const months = [];
  for (let month = trend[0]?.month; month && month <= last; month = monthAfter(month)) {
    months.push({ month, percent: percents.get(month) ?? null });
  }
  return months;
}

export const monthAfter = (month: string, count = 1): string =>
  plusMonths(`${month}-01`, count).slice(0, 7);
