import { earlierTables, trendTable, type TrendTable } from './trend';
import type { AssessmentScore } from '../contract/assessments';
import { MOST_CHOSEN } from '../contract/conflicts';
import type { Domain } from '../contract/forms';
import type { ClassReport, ReportContent } from '../contract/reports';

// What a report says, for the screen and the PDF alike.

export const TOP_LEVEL = 5;
const CHART_TERMS = 6;
/** The lowest level that is suggested as a strength. */
const STRONG = 4;

export const REPORT_CAVEAT =
  'Children grow at their own pace. This report shows what the teachers have seen so far. It is not a test or a diagnosis.';

export interface ReportLine {
  id: string;
  text: string;
  /** The heading of a three-level framework that begins with this line. */
  subgroup: string | undefined;
  /** Null only in the preview of an unfinished draft. */
  value: number | null;
  /** What the value means on this framework. */
  level: string | undefined;
  /** What the value means for this indicator, if the framework says. */
  description: string | undefined;
  atHome: string | undefined;
  note: string | undefined;
}

export interface ReportDomain {
  domainId: string;
  name: string;
  avg: number | null;
  /** The average in the words of the framework's levels. */
  meaning: string | undefined;
  change: number | null;
  lines: ReportLine[];
}

export interface ReportOutline {
  chart: TrendTable;
  /** The child's terms on the frameworks before this one. An extra has none. */
  earlier: TrendTable[];
  domains: ReportDomain[];
  strengths: ReportLine[];
  nextSteps: ReportLine[];
}

export interface Highlights {
  strengthIds: string[];
  nextStepIds: string[];
}

/**
 * The indicators at the child's highest level and at the lowest, one from each domain before a
 * second from any. There are none while all are equal.
 */
export function extremesOf(
  domains: readonly Domain[],
  scores: readonly AssessmentScore[]
): Highlights & { highest: number } {
  const values = new Map(scores.map(score => [score.indicatorId, score.value]));
  const levels = scores.flatMap(score => score.value ?? []);
  const [lowest, highest] = [Math.min(...levels), Math.max(...levels)];
  const someAt = (level: number): string[] =>
    domains
      .flatMap(({ indicators }) =>
        indicators
          .filter(({ id }) => values.get(id) === level)
          .map(({ id }, turn) => ({ id, turn }))
      )
      .sort((a, b) => a.turn - b.turn)
      .slice(0, lowest < highest ? MOST_CHOSEN : 0)
      .map(({ id }) => id);
  return { strengthIds: someAt(highest), nextStepIds: someAt(lowest), highest };
}

/** What the teacher chose, and where she has not, the suggestion without her other choices. */
export function highlightsOf(
  domains: readonly Domain[],
  scores: readonly AssessmentScore[],
  { strengthIds, nextStepIds }: Record<keyof Highlights, string[] | null>
): Highlights {
  const suggested = extremesOf(domains, scores);
  const strong = suggested.highest >= STRONG ? suggested.strengthIds : [];
  return {
    strengthIds: strengthIds ?? strong.filter(id => !nextStepIds?.includes(id)),
    nextStepIds: nextStepIds ?? suggested.nextStepIds.filter(id => !strengthIds?.includes(id)),
  };
}

/** The nearest level, or the two that an average ending in .4, .5 or .6 lies between. */
export function averageInWords(avg: number, levels: readonly string[]): string | undefined {
  const [below, tenths] = [Math.floor(avg), Math.round(avg * 10) % 10];
  return tenths >= 4 && tenths <= 6
    ? `Between “${levels[below - 1]}” and “${levels[below]}”`
    : levels[Math.round(avg) - 1];
}

export function outlineReport(
  content: Pick<ReportContent, 'report' | 'framework' | 'scores' | 'trend' | keyof Highlights>
): ReportOutline {
  const { report, framework, scores, trend } = content;
  const chart = trendTable(trend, framework.id, CHART_TERMS);
  const scored = new Map(scores.map(score => [score.indicatorId, score]));
  const domains = framework.domains.map(({ id: domainId, name, indicators }) => {
    const avg = report.domainScores.find(each => each.domainId === domainId)?.avg ?? null;
    return {
      domainId,
      name,
      avg,
      meaning: avg === null ? undefined : averageInWords(avg, framework.levels),
      change: chart.domains.find(each => each.domainId === domainId)?.change ?? null,
      lines: indicators.map(({ id, text, levels, atHome, subgroup: under }, at) => {
        const { value = null, note } = scored.get(id) ?? {};
        const [level, description] = [framework.levels, levels].map(
          texts => (value && texts?.[value - 1]) || undefined
        );
        const subgroup = under === indicators[at - 1]?.subgroup ? undefined : under;
        return { id, text, subgroup, value, level, description, atHome, note };
      }),
    };
  });

  const lines = new Map(domains.flatMap(each => each.lines).map(line => [line.id, line]));
  // A device may hold a copy of the report from before it named its highlights.
  const linesOf = (kind: keyof Highlights): ReportLine[] =>
    (content[kind] ?? extremesOf(framework.domains, scores)[kind]).flatMap(
      id => lines.get(id) ?? []
    );
  return {
    chart,
    earlier: trend.at(-1)?.extra ? [] : earlierTables(trend, framework.id, CHART_TERMS),
    domains,
    strengths: linesOf('strengthIds'),
    nextSteps: linesOf('nextStepIds'),
  };
}

/** How strongly a chart colours each of its terms, from 0 to 1. The latest is the strongest. */
export const termStrength = (at: number, count: number): number =>
  1 - (0.7 * (count - 1 - at)) / Math.max(count - 1, 2);

export const averagesNote = (comparedWith: string | null): string =>
  `Averages out of ${TOP_LEVEL}${comparedWith === null ? '' : `, with the change since ${comparedWith}`}.`;

export const isHeld = ({ state }: ClassReport): boolean => state === 'held' || state === 'reviewed';

/** Released, and to be handed over on paper if the family is to have it. */
export const isUnopened = (report: ClassReport): boolean =>
  !isHeld(report) && report.state !== 'opened';
