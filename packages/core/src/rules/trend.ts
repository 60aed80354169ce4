import { changeBetween } from './figures';
import type { TrendTerm } from '../contract/reports';

export interface TrendRow {
  domainId: string;
  name: string;
  /** One per term; null where the domain was not assessed. */
  figures: (number | null)[];
  /** From the last term but one to the last; null across a gap. */
  change: number | null;
}

/** A child's reports on one framework. Figures from different frameworks never share a table. */
export interface TrendTable {
  frameworkId: string;
  frameworkName: string;
  terms: { reportId: string; term: string }[];
  /** The last term's domains in their order, then those that only earlier terms have. */
  domains: TrendRow[];
  /** The term that the changes count from, if there is one. */
  comparedWith: string | null;
}

/** Lines up the terms on one framework, oldest first, by domain id. `most` keeps only that many of the latest. */
export function trendTable(
  trend: readonly TrendTerm[],
  frameworkId: string,
  most: number = Infinity
): TrendTable {
  const shown = trend.filter(each => each.frameworkId === frameworkId).slice(-most);
  const rows = new Map<string, Omit<TrendRow, 'change'>>();
  for (let at = shown.length - 1; at >= 0; at -= 1) {
    for (const { domainId, name, avg } of shown[at]?.domainScores ?? []) {
      const row = rows.get(domainId) ?? { domainId, name, figures: shown.map(() => null) };
      row.figures[at] = avg;
      rows.set(domainId, row);
    }
  }
  return {
    frameworkId,
    frameworkName: shown.at(-1)?.frameworkName ?? 'another framework',
    terms: shown.map(({ reportId, term }) => ({ reportId, term })),
    domains: Array.from(rows.values(), row => {
      const [before = null, after = null] = row.figures.slice(-2);
      const change = before === null || after === null ? null : changeBetween(before, after);
      return { ...row, change };
    }),
    comparedWith: shown.at(-2)?.term ?? null,
  };
}

/** The last report that the child was owed, or failing that the last extra. */
export const latestReport = (trend: readonly TrendTerm[]): TrendTerm | undefined =>
  trend.filter(each => !each.extra).at(-1) ?? trend.at(-1);

/** A table for each framework that the child's owed reports were on before, the latest first. */
export function earlierTables(
  trend: readonly TrendTerm[],
  frameworkId: string,
  most?: number
): TrendTable[] {
  const owed = trend.filter(each => !each.extra && each.frameworkId !== frameworkId);
  const frameworkIds = new Set(owed.map(each => each.frameworkId).reverse());
  return Array.from(frameworkIds, id => trendTable(owed, id, most));
}

/** Says why the terms on other frameworks are not beside these. */
export const frameworkNote = ({ terms }: TrendTable): string =>
  `A new framework began in ${terms[0]?.term}. It asks for different things, so its scores start afresh and are not compared with earlier ones. A lower number does not mean a step back.`;
