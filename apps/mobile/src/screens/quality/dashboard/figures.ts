import { bandOf, plusMonths, type QualityDashboard } from '@sprout/core';

export type TemplateFigures = QualityDashboard['templates'][number];

export interface HeatRow {
  classId: string;
  name: string;
  overall: number | null;
  /** By dimension id. A dimension with no score is absent. */
  cells: Map<string, number>;
}

export type HeatOrder = 'lowest' | 'name';

/** The inspection with the most records, or else any template that has some. */
export function openingTemplate(templates: TemplateFigures[]): TemplateFigures | undefined {
  const inspects = (template: TemplateFigures): number => Number(template.kind === 'inspection');
  return [...templates].sort(
    (a, b) =>
      Math.sign(b.records) - Math.sign(a.records) ||
      inspects(b) - inspects(a) ||
      b.records - a.records
  )[0];
}

/** Lowest first, a class with no record comes last: it has no score, and not a low one. */
export function heatRowsOf(
  { classes, cells }: QualityDashboard,
  template: TemplateFigures,
  order: HeatOrder
): HeatRow[] {
  const overall = new Map(template.classScores.map(score => [score.classId, score.percent]));
  const rows = new Map<string, HeatRow>(
    classes.map(({ id, name }) => [
      id,
      { classId: id, name, overall: overall.get(id) ?? null, cells: new Map() },
    ])
  );
  for (const { templateId, classId, dimensionId, percent } of cells) {
    if (templateId === template.id) rows.get(classId)?.cells.set(dimensionId, percent);
  }
  const rank = (row: HeatRow): number => (order === 'name' ? 0 : (row.overall ?? 101));
  return [...rows.values()].sort(
    (a, b) => rank(a) - rank(b) || a.name.localeCompare(b.name, undefined, { numeric: true })
  );
}

/** "Robin: Interaction, Safety" for each class with a cell under 60%. */
export const weakSpotsOf = (rows: HeatRow[], { dimensions }: TemplateFigures): string[] =>
  rows.flatMap(({ name, cells }) => {
    const low = dimensions.filter(({ id }) => bandOf(cells.get(id) ?? 100) === 'low');
    if (low.length === 0) return [];
    const what = low.length > 2 ? `${low.length} dimensions` : low.map(d => d.name).join(', ');
    return [`${name}: ${what}`];
  });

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
