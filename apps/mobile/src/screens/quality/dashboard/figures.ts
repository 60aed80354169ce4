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
  /** By dimension id. */
  cells: Map<string, number | null>;
}

export type HeatOrder = 'lowest' | 'name';

/** The period's mean, or its last record. */
export type HeatFigure = 'percent' | 'latest';

export const placeNames = ({ classes }: QualityDashboard): Map<string, string> =>
  new Map(classes.map(({ id, name }) => [id, name]));

/** Lowest first, a class with no record comes last: it has no score, and not a low one. */
export function heatRowsOf(
  { classes }: QualityDashboard,
  { dimensions, classScores, unvisitedClassIds }: TemplateFigures,
  figure: HeatFigure,
  order: HeatOrder
): HeatRow[] {
  const scores = new Map(classScores.map(score => [score.classId, score]));
  const rows = classes
    .filter(({ id }) => scores.has(id) || unvisitedClassIds.includes(id))
    .map(({ id, name }): HeatRow => {
      const score = scores.get(id);
      const percents = score?.byDimension?.[figure] ?? [];
      const cells = new Map(
        dimensions.map((dimension, at) => [dimension.id, percents[at] ?? null])
      );
      return { classId: id, name, overall: score?.[figure] ?? null, cells };
    });
  const rank = (row: HeatRow): number => (order === 'name' ? 0 : (row.overall ?? 101));
  return rows.sort((a, b) => rank(a) - rank(b) || compareNames(a.name, b.name));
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
