import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  frameworkNote,
  outlineReport,
  trendTable,
  worthPlanning,
  type ReportContent,
} from '../../src';

const term = (name: string, frameworkId: string, averages: Record<string, number>) => ({
  term: name,
  termId: name,
  frameworkId,
  reportId: `${name} ${frameworkId}`,
  domainScores: Object.entries(averages).map(([domainId, avg]) => ({
    domainId,
    name: domainId,
    avg,
  })),
});

describe('a trend', () => {
  test('has a gap where a domain was not assessed, and no change across one', () => {
    const { domains, comparedWith } = trendTable([
      term('A', 'f', { health: 2, arts: 3, old: 1 }),
      term('B', 'f', { health: 3.3 }),
      term('C', 'f', { arts: 4, health: 3.1 }),
    ]);
    expect(comparedWith).toBe('B');
    expect(domains.map(({ name, figures, change }) => [name, figures, change])).toEqual([
      ['arts', [3, null, 4], null],
      ['health', [2, 3.3, 3.1], -0.2],
      ['old', [1, null, null], null],
    ]);
  });

  test('marks a new framework, and gives a change only after it', () => {
    const trend = [term('A', 'f', { x: 4 }), term('B', 'g', { x: 2 }), term('C', 'g', { x: 3 })];
    const across = trendTable(trend.slice(0, 2));
    expect(across).toMatchObject({ comparedWith: null, domains: [{ change: null }] });
    expect(frameworkNote(across.terms)).toContain('began in B');

    expect(trendTable(trend).terms.map(each => each.newFramework)).toEqual([false, true, false]);
    expect(trendTable(trend).domains[0]!.change).toBe(1);
    expect(frameworkNote(trendTable(trend, 2).terms)).toBeUndefined();
  });

  test('with two frameworks side by side follows the last report’s', () => {
    const { terms, domains } = trendTable([
      term('A', 'f', { x: 2 }),
      term('A', 'music', { song: 5 }),
      term('B', 'f', { x: 2.5 }),
      term('B', 'music', { song: 5 }),
      term('C', 'f', { x: 3 }),
    ]);
    expect(terms.map(each => each.reportId)).toEqual(['A f', 'B f', 'C f']);
    expect(domains).toMatchObject([{ domainId: 'x', change: 0.5 }]);
  });

  test('of a first report has no change', () => {
    expect(trendTable([term('A', 'f', { x: 2 })]).domains[0]!.change).toBeNull();
  });
});

describe('strengths and next steps', () => {
  const outlineOf = (levels: (number | null)[][]) =>
    outlineReport({
      report: { domainScores: [] },
      trend: [],
      framework: {
        levels: [],
        domains: levels.map((row, d) => ({
          id: `${d}`,
          indicators: row.map((_, i) => ({ id: `${d}.${i}` })),
        })),
      },
      scores: levels.flatMap((row, d) =>
        row.map((value, i) => ({ indicatorId: `${d}.${i}`, value }))
      ),
    } as unknown as ReportContent);

  test('are at most three each, from different domains first', () => {
    const { strengths, nextSteps } = outlineOf([
      [5, 5, 5],
      [5, 3, null],
      [2, 4, 3],
    ]);
    expect(strengths.map(line => line.id)).toEqual(['0.0', '1.0', '0.1']);
    expect(nextSteps.map(line => line.id)).toEqual(['2.0']);
  });

  test('hold only the highest and the lowest level, and are left out when all are equal', () => {
    const rows = fc.array(fc.array(fc.option(fc.integer({ min: 2, max: 4 })), { maxLength: 4 }), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(rows, levels => {
        const seen = [...new Set(levels.flat().filter(value => value !== null))].sort();
        const { strengths, nextSteps } = outlineOf(levels);
        const shown = [nextSteps, strengths].flatMap(lines => [
          ...new Set(lines.map(line => line.value)),
        ]);
        expect(shown).toEqual(seen.length > 1 ? [seen[0], seen.at(-1)] : []);
      })
    );
  });
});

test('what is worth planning for goes by the share of children at 1 or 2', () => {
  const counts = { a: [1, 1, 8, 0, 0], b: [0, 0, 5, 5, 0], c: [0, 1, 1, 0, 0] };
  const spread = Object.entries(counts).map(([text, each]) => ({
    indicatorId: text,
    domainId: 'd',
    text,
    counts: each,
  }));
  expect(worthPlanning(spread).map(each => each.text)).toEqual(['c', 'a']);
});
