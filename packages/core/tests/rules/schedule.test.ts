import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dueDatesFrom, nextDueDate, plusDays, visitRounds, type Schedule } from '../../src';

const monthly: Schedule = {
  firstDueOn: '2027-12-31',
  repeat: 'monthly',
  weekdays: null,
  endsOn: null,
  pauses: [],
};

test('the 31st falls back to a month’s last day and returns', () => {
  expect(dueDatesFrom(monthly, '2027-01-01', '2028-03-01')).toEqual([
    '2027-12-31',
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
  ]);
});

test('a check is next until its day has passed; ends and pauses include their last day', () => {
  expect(nextDueDate({ ...monthly, repeat: 'none' }, '2027-12-31')).toBe('2027-12-31');
  expect(nextDueDate({ ...monthly, repeat: 'none' }, '2028-01-01')).toBeNull();
  expect(nextDueDate({ ...monthly, endsOn: '2028-01-31' }, '2028-01-01')).toBe('2028-01-31');
  const pausedTo = (to: string) => ({ ...monthly, pauses: [{ from: '2027-12-31', to }] });
  expect(nextDueDate(pausedTo('2028-01-31'), '2027-12-01')).toBe('2028-02-29');
  expect(nextDueDate(pausedTo('2199-12-31'), '2027-12-01')).toBeNull();
});

test('starting part of the way through gives the rest of the same dates', () => {
  const day = fc.nat(4000).map(days => plusDays('2020-01-01', days));
  const repeats = fc.constantFrom('none' as const, 'weekly' as const, 'monthly' as const);
  fc.assert(
    fc.property(day, repeats, day, fc.nat(400), (firstDueOn, repeat, from, days) => {
      const schedule = { ...monthly, firstDueOn, repeat };
      const today = plusDays(from, days);
      const whole = dueDatesFrom(schedule, firstDueOn, today);
      expect(dueDatesFrom(schedule, from, today)).toEqual(whole.filter(date => date >= from));
    })
  );
});

test('daily due dates match a walk through the calendar', () => {
  const day = fc.nat(60).map(days => plusDays('2027-02-01', days));
  const span = fc.tuple(day, day).map(days => ({ from: days.sort()[0], to: days[1] }));
  const weekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  fc.assert(
    fc.property(span, weekdays, fc.array(span, { maxLength: 3 }), (run, weekdays, pauses) => {
      // 1 February 2027 is a Monday.
      const expected = Array.from({ length: 61 }, (_, at) => plusDays('2027-02-01', at))
        .filter((_, at) => weekdays.includes((at % 7) + 1))
        .filter(date => run.from <= date && date <= run.to)
        .filter(date => pauses.every(({ from, to }) => date < from || date > to));
      const schedule = { firstDueOn: run.from, repeat: 'daily', weekdays, endsOn: run.to, pauses };
      expect(dueDatesFrom(schedule, '2027-01-01', '2028-01-01')).toEqual(expected);
    })
  );
});

test('no visit is asked for in a closed month, between terms, or for a term inside another', () => {
  const calendar = {
    terms: [
      { startsOn: '2027-09-01', endsOn: '2027-12-20' },
      { startsOn: '2027-09-01', endsOn: '2027-09-20' },
      { startsOn: '2028-01-05', endsOn: null },
    ],
    closedDays: [{ from: '2027-08-02', to: '2027-08-31' }],
  };
  const starts = (every, from, to) => visitRounds(every, calendar, { from, to }).map(r => r.from);

  expect(starts('month', '2027-07-31', '2027-09-01')).toEqual(['2027-07-01', '2027-09-01']);
  expect(starts('term', '2027-09-10', '2028-01-05')).toEqual(['2027-09-01', '2028-01-05']);
  expect(starts('term', '2027-12-21', '2028-01-04')).toEqual([]);
});
