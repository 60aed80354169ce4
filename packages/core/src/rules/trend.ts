import { changeBetween } from './figures';
import type { TrendTerm } from '../contract/assessments';

export interface TrendColumn {
  reportId: string;
  term: string;
  /** On another framework than the term before, so its figures are not to be compared with those. */
  newFramework: boolean;
}

export interface TrendRow {
  domainId: string;
  name: string;
  /** One per term; null where the domain was not assessed. */
  figures: (number | null)[];
  /** From the last term but one to the last; null across a gap or a change of framework. */
  change: number | null;
}

export interface TrendTable {
  terms: TrendColumn[];
  /** The last term's domains in their order, then those that only earlier terms have. */
  domains: TrendRow[];
  /** The term that the changes count from, if any can be given. */
  comparedWith: string | null;
}

/** Of a term's reports, the one on the same framework as the trend's last, or else the latest. */
function onePerTerm(trend: readonly TrendTerm[]): TrendTerm[] {
  const frameworkId = trend.at(-1)?.frameworkId;
  const byTerm = new Map<string, TrendTerm>();
  for (const term of trend)
    if (byTerm.get(term.termId)?.frameworkId !== frameworkId) byTerm.set(term.termId, term);
  return [...byTerm.values()];
}

/** Lines up a child's terms, oldest first, by domain id. `most` keeps only that many of the latest. */
export function trendTable(trend: readonly TrendTerm[], most: number = Infinity): TrendTable {
  const shown = onePerTerm(trend).slice(-most);
  const terms = shown.map(({ reportId, term, frameworkId }, at) => ({
    reportId,
    term,
    newFramework: at > 0 && frameworkId !== shown[at - 1]?.frameworkId,
  }));
  const comparedWith = terms.at(-1)?.newFramework ? null : (terms.at(-2)?.term ?? null);

  const rows = new Map<string, Omit<TrendRow, 'change'>>();
  for (let at = shown.length - 1; at >= 0; at -= 1) {
    for (const { domainId, name, avg } of shown[at]?.domainScores ?? []) {
      const row = rows.get(domainId) ?? { domainId, name, figures: shown.map(() => null) };
      row.figures[at] = avg;
      rows.set(domainId, row);
    }
  }
  const domains = Array.from(rows.values(), row => {
    const [before = null, after = null] = row.figures.slice(-2);
    const comparable = comparedWith !== null && before !== null && after !== null;
    return { ...row, change: comparable ? changeBetween(before, after) : null };
  });
  return { terms, domains, comparedWith };
}

/** Explains a chart's dashed lines, if it has any. */
export function frameworkNote(terms: readonly TrendColumn[]): string | undefined {
  const marked = terms.filter(each => each.newFramework).map(each => each.term);
  if (marked.length === 0) return undefined;
  return `A new framework began in ${marked.join(' and in ')} (dashed line). It asks for different things, so scores are not compared across it.`;
}
