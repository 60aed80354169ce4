import { trendTable, type TrendTable } from './trend';
import type { ReportContent } from '../contract/assessments';

// What a report says, for the screen and the PDF alike.

export const TOP_LEVEL = 5;
const CHART_TERMS = 6;
const HIGHLIGHTS = 3;

export const REPORT_CAVEAT =
  'Children grow at their own pace. This report shows what the teachers have seen so far. It is not a test or a diagnosis.';

export interface ReportLine {
  id: string;
  text: string;
  /** Null only in the preview of an unfinished draft. */
  value: number | null;
  /** What the value means on this framework. */
  level: string | undefined;
  note: string | undefined;
}

export interface ReportDomain {
  domainId: string;
  name: string;
  avg: number | null;
  change: number | null;
  lines: ReportLine[];
}

export interface ReportOutline {
  chart: TrendTable;
  domains: ReportDomain[];
  strengths: ReportLine[];
  nextSteps: ReportLine[];
}

/** The first few indicators with this value, taking one from each domain before a second from any. */
const someWith = (value: number, domains: readonly ReportDomain[]): ReportLine[] =>
  domains
    .flatMap(({ lines }) =>
      lines.filter(line => line.value === value).map((line, turn) => ({ line, turn }))
    )
    .sort((a, b) => a.turn - b.turn)
    .slice(0, HIGHLIGHTS)
    .map(({ line }) => line);

export function outlineReport({
  report,
  framework,
  scores,
  trend,
}: Pick<ReportContent, 'report' | 'framework' | 'scores' | 'trend'>): ReportOutline {
  const chart = trendTable(trend, CHART_TERMS);
  const scored = new Map(scores.map(score => [score.indicatorId, score]));
  const domains = framework.domains.map(({ id: domainId, name, indicators }) => ({
    domainId,
    name,
    avg: report.domainScores.find(each => each.domainId === domainId)?.avg ?? null,
    change: chart.domains.find(each => each.domainId === domainId)?.change ?? null,
    lines: indicators.map(({ id, text }) => {
      const { value = null, note } = scored.get(id) ?? {};
      const level = value === null ? undefined : framework.levels[value - 1];
      return { id, text, value, level, note };
    }),
  }));

  const values = domains.flatMap(({ lines }) => lines.flatMap(line => line.value ?? []));
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const differ = lowest < highest;
  return {
    chart,
    domains,
    strengths: differ ? someWith(highest, domains) : [],
    nextSteps: differ ? someWith(lowest, domains) : [],
  };
}

/** How strongly a chart colours each of its terms, from 0 to 1. The latest is the strongest. */
export const termStrength = (at: number, count: number): number =>
  1 - (0.7 * (count - 1 - at)) / Math.max(count - 1, 2);

export const averagesNote = (comparedWith: string | null): string =>
  `Averages out of ${TOP_LEVEL}${comparedWith === null ? '' : `, with the change since ${comparedWith}`}.`;
