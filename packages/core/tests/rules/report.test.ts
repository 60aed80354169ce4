import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  averageInWords,
  earlierTables,
  frameworkNote,
  highlightsOf,
  latestReport,
  trendTable,
  worthPlanning,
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
    const { domains, comparedWith } = trendTable(
      [
        term('A', 'f', { health: 2, arts: 3, old: 1 }),
        term('B', 'f', { health: 3.3 }),
        term('C', 'f', { arts: 4, health: 3.1 }),
      ],
      'f'
    );
    expect(comparedWith).toBe('B');
    expect(domains.map(({ name, figures, change }) => [name, figures, change])).toEqual([
      ['arts', [3, null, 4], null],
      ['health', [2, 3.3, 3.1], -0.2],
      ['old', [1, null, null], null],
    ]);
  });

  test('keeps each framework in a table of its own, so that no change is given across two', () => {
    const trend = [term('A', 'f', { x: 4 }), term('B', 'g', { x: 2 }), term('C', 'g', { x: 3 })];
    const first = trendTable(trend.slice(0, 2), 'g');
    expect(first).toMatchObject({ comparedWith: null, domains: [{ figures: [2], change: null }] });
    expect(frameworkNote(first)).toContain('began in B');
    expect(trendTable(trend, 'g').domains).toMatchObject([{ figures: [2, 3], change: 1 }]);
    expect(earlierTables(trend, 'g')).toMatchObject([{ domains: [{ figures: [4] }] }]);
  });

  test('is not led by an extra, which is no earlier framework either', () => {
    const trend = [term('A', 'f', { x: 2 }), { ...term('A', 'music', { song: 5 }), extra: true }];
    expect(latestReport(trend)?.reportId).toBe('A f');
    expect(earlierTables(trend, 'f')).toEqual([]);
    expect(latestReport(trend.slice(1))?.reportId).toBe('A music');
  });
});

describe('strengths and next steps', () => {
  const highlights = (levels: (number | null)[][], chosen = {}) =>
    highlightsOf(
      levels.map((row, d) => ({
        id: `${d}`,
        name: '',
        indicators: row.map((_, i) => ({ id: `${d}.${i}`, text: '' })),
      })),
      levels.flatMap((row, d) => row.map((value, i) => ({ indicatorId: `${d}.${i}`, value }))),
      { strengthIds: null, nextStepIds: null, ...chosen }
    );
  const LEVELS = [
    [5, 5, 5],
    [5, 3, null],
    [2, 4, 3],
  ];

  test('are suggested three at most, from different domains first', () => {
    expect(highlights(LEVELS)).toEqual({
      strengthIds: ['0.0', '1.0', '0.1'],
      nextStepIds: ['2.0'],
    });
  });

  test('follow the teacher, whose choice is not also suggested as the other kind', () => {
    expect(highlights(LEVELS, { strengthIds: ['2.0'] })).toEqual({
      strengthIds: ['2.0'],
      nextStepIds: [],
    });
    expect(highlights(LEVELS, { strengthIds: [] }).strengthIds).toEqual([]);
  });

  test('suggest only the extremes, never a middling strength, and nothing when all are equal', () => {
    const rows = fc.array(fc.array(fc.option(fc.integer({ min: 2, max: 4 })), { maxLength: 4 }), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(rows, levels => {
        const seen = [...new Set(levels.flat().filter(value => value !== null))].sort();
        const { strengthIds, nextStepIds } = highlights(levels);
        const levelsOf = (ids: string[]) => [...new Set(ids.map(id => levels[+id[0]!]![+id[2]!]))];
        expect(levelsOf(nextStepIds)).toEqual(seen.length > 1 ? [seen[0]] : []);
        expect(levelsOf(strengthIds)).toEqual(seen.length > 1 && seen.includes(4) ? [4] : []);
      })
    );
  });
});

test.each([
  [1, 'a'],
  [3.3, 'c'],
  [3.4, 'Between “c” and “d”'],
  [4.6, 'Between “d” and “e”'],
  [4.7, 'e'],
])('an average of %d reads as %s', (avg, words) => {
  expect(averageInWords(avg, ['a', 'b', 'c', 'd', 'e'])).toBe(words);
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
