import fc from 'fast-check';

import { groupRepeats } from '@/components/quality/action-groups';
import { monthsOf } from '@/screens/quality/dashboard/figures';
import { depthOf, heatLayoutOf, turnedLength } from '@/screens/quality/dashboard/heatLayout';
import { rhythmText } from '@/screens/quality/selfchecks/schedule';
import { periodChoices } from '@/screens/quality/usePeriod';
import type { ActionItem, Term } from '@sprout/core';

test('a heat map cell is never narrower than a thumb or its figure', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 260, max: 1050 }),
      fc.integer({ min: 30, max: 80 }),
      fc.integer({ min: 1, max: 30 }),
      (width, figureWidth, dimensions) => {
        const { nameWidth, columnsPerPage } = heatLayoutOf(width, figureWidth, dimensions);
        const cell = (width - nameWidth) / columnsPerPage;
        expect(Math.round(cell)).toBeGreaterThanOrEqual(Math.max(44, figureWidth));
      }
    ),
    { seed: 1 }
  );
});

test.each([
  [330, 5, 5, true],
  [260, 5, 5, false],
  [330, 10, 5, true],
  [1020, 10, 10, true],
])('%i px fit %i dimensions %i at a time', (width, dimensions, columns, namesBeside) => {
  const { columnsPerPage, nameWidth } = heatLayoutOf(width, 36, dimensions);
  expect([columnsPerPage, nameWidth > 0]).toEqual([columns, namesBeside]);
});

test('headings turn on their side only where a word would not fit across', () => {
  const turned = (width, names) => turnedLength(names, heatLayoutOf(width, 36, 5)) !== null;
  expect(turned(330, ['Safety', 'Environment'])).toBe(true);
  expect(turned(1020, ['Safety', 'Environment'])).toBe(false);
  expect(turned(330, ['Play', '环境创设与材料'])).toBe(false);
});

test('scores within a band have different shades', () => {
  for (const band of [
    [47, 52, 57],
    [62, 67, 72, 77],
    [82, 87, 92, 97],
  ])
    expect(new Set(band.map(depthOf)).size).toBe(band.length);
});

test('a month without records is a gap in the trend, across a new year too', () => {
  const trend = [
    { month: '2026-11', percent: 70, records: 1 },
    { month: '2027-01', percent: 0, records: 1 },
  ];
  expect(monthsOf({ trend })).toEqual([
    { month: '2026-11', percent: 70 },
    { month: '2026-12', percent: null },
    { month: '2027-01', percent: 0 },
  ]);
});

test('periods end where the next term starts, and last month on its last day', () => {
  const terms = [
    { id: 'a', name: 'Autumn', startsOn: '2027-09-01', endsOn: null },
    { id: 'b', name: 'Spring', startsOn: '2028-02-15', endsOn: null },
    { id: 'c', name: 'Summer', startsOn: '2028-06-01', endsOn: null },
  ] as Term[];
  const ranges = periodChoices(terms, '2028-03-31').map(({ label, range }) => [label, range]);
  expect(Object.fromEntries(ranges)).toEqual({
    'This term': { from: '2028-02-15', to: '2028-05-31' },
    'This month': { from: '2028-03-01' },
    'Last month': { from: '2028-02-01', to: '2028-02-29' },
    'Last 12 months': { from: '2027-04-01' },
    'All time': {},
    Autumn: { from: '2027-09-01', to: '2028-02-14' },
  });
});

test('repeats are grouped within one class and checklist, under the earliest due date', () => {
  const item = (id: string, classId: string, templateId: string, raisedOn: string, dueOn: string) =>
    ({ id, classId, templateId, itemId: 'exits', raisedOn, dueOn, critical: false }) as ActionItem;
  const groups = groupRepeats([
    item('other class', 'b', 'walk', '2027-01-05', '2027-01-19'),
    item('first', 'a', 'walk', '2027-01-01', '2027-01-15'),
    item('other checklist', 'a', 'check', '2027-01-06', '2027-01-20'),
    item('second', 'a', 'walk', '2027-01-08', '2027-01-22'),
  ]);
  expect(groups.map(({ items, shown }) => [items.map(({ id }) => id), shown.dueOn])).toEqual([
    [['second', 'first'], '2027-01-15'],
    [['other class'], '2027-01-19'],
    [['other checklist'], '2027-01-20'],
  ]);
});

test.each([
  ['weekly', '2027-01-08', 'Every Friday'],
  ['monthly', '2027-01-22', 'Monthly on the 22nd'],
  ['monthly', '2027-01-31', 'Monthly on the last day'],
] as const)('%s from %s reads “%s”', (repeat, firstDueOn, text) => {
  expect(rhythmText({ repeat, firstDueOn, weekdays: null })).toBe(text);
});

test('between terms the opening period still holds today', () => {
  const term = {
    id: 't',
    kindergartenId: 'k',
    name: 'Spring',
    startsOn: '2028-02-15',
    endsOn: '2028-05-31',
  };

  const after = periodChoices([term], '2028-06-10');
  expect(after[0].range).toEqual({ from: '2028-02-15' });
  expect(after.at(-1)).toMatchObject({ label: 'Spring', range: { to: '2028-05-31' } });
  expect(periodChoices([term], '2028-02-01').map(({ label }) => label)).not.toContain('This term');
});
