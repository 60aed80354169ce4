import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ageOn, dateIn, isOverdue, loginKey, plusMonths } from '../../src';

it('decides overdue in the kindergarten’s time zone', () => {
  const overdueAt = (instant: string) =>
    isOverdue('2027-03-10', dateIn('Asia/Shanghai', Date.parse(instant)));
  expect([overdueAt('2027-03-10T15:59:00Z'), overdueAt('2027-03-10T16:00:00Z')]).toEqual([
    false,
    true,
  ]);
});

it('agrees with Intl on the date in any zone', () => {
  const zone = fc.constantFrom(
    'UTC',
    'America/Los_Angeles',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Australia/Lord_Howe'
  );
  fc.assert(
    fc.property(
      zone,
      fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }),
      (timeZone, instant) => {
        expect(dateIn(timeZone, instant)).toBe(
          new Date(instant).toLocaleDateString('sv', { timeZone })
        );
      }
    )
  );
});

it('falls back from the 31st and returns to it', () => {
  expect([1, 2, 3, 13].map(months => plusMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
    '2028-02-29',
  ]);
});

it('counts completed years and months of age', () => {
  expect([ageOn('2022-03-15', '2027-03-14'), ageOn('2022-03-15', '2027-03-15')]).toEqual([
    { years: 4, months: 11 },
    { years: 5, months: 0 },
  ]);
});

it('reads a phone number the same however it is punctuated', () => {
  const typed = fc.array(
    fc.tuple(fc.nat(9), fc.boolean(), fc.constantFrom('', ' ', '-', '.', '(', ')', '\u2011')),
    { minLength: 5, maxLength: 15 }
  );
  fc.assert(
    fc.property(typed, keys => {
      const text = keys
        .map(([digit, wide, after]) => (wide ? String.fromCharCode(0xff10 + digit) : digit) + after)
        .join('');
      expect(loginKey(text)).toBe(keys.map(([digit]) => digit).join(''));
    })
  );
});
