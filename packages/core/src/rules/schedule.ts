import { daysBetween, plusDays, plusMonths, weekdayOf } from './calendar';
import { lastDayOf } from './terms';
import type { SelfCheckAssignment } from '../contract/monitoring';
import type { Term } from '../contract/terms';

export type Schedule = Pick<
  SelfCheckAssignment,
  'firstDueOn' | 'repeat' | 'weekdays' | 'endsOn' | 'pauses'
>;

/** The days that a class has to put a low item right, unless the principal changes them. */
export const ACTION_DAYS = 14;

/** Monday to Friday. */
export const WORKING_DAYS = [1, 2, 3, 4, 5];

export const LAST_DATE = '2199-12-31';
const LONGEST_STEP = { none: Infinity, daily: 1, weekly: 7, monthly: 31 };

/** Each is counted from the first, so that the 31st returns after a shorter month. */
function nthDate({ firstDueOn, repeat }: Schedule, n: number): string | null {
  if (repeat === 'none') return n === 0 ? firstDueOn : null;
  if (repeat === 'monthly') return plusMonths(firstDueOn, n);
  return plusDays(firstDueOn, n * LONGEST_STEP[repeat]);
}

/** The due dates from `from` up to the first that has not passed. Paused ones are left out. */
export function dueDatesFrom(schedule: Schedule, from: string, today: string): string[] {
  const { firstDueOn, repeat, weekdays, endsOn, pauses } = schedule;
  const stepsTo = (date: string): number =>
    Math.max(0, Math.floor(daysBetween(firstDueOn, date) / LONGEST_STEP[repeat]));
  const dates: string[] = [];
  for (let n = stepsTo(from); ; n++) {
    const date = nthDate(schedule, n);
    if (date === null || date > (endsOn ?? LAST_DATE)) return dates;
    const pause = pauses.find(each => each.from <= date && date <= each.to);
    if (pause) n = Math.max(n, stepsTo(pause.to));
    if (pause || date < from || (weekdays && !weekdays.includes(weekdayOf(date)))) continue;
    dates.push(date);
    if (date >= today) return dates;
  }
}

/** Null once no more checks will fall due. */
export const nextDueDate = (schedule: Schedule, today: string): string | null =>
  dueDatesFrom(schedule, today, today)[0] ?? null;

/** A first and a last day, both included. */
export interface DaySpan {
  from: string;
  to: string;
}

export interface VisitCalendar {
  terms: readonly Pick<Term, 'startsOn' | 'endsOn'>[];
  closedDays: readonly DaySpan[];
}

function monthsOver({ from, to }: DaySpan): DaySpan[] {
  const months: DaySpan[] = [];
  for (let first = `${from.slice(0, 7)}-01`; first <= to; first = plusMonths(first, 1))
    months.push({ from: first, to: plusDays(plusMonths(first, 1), -1) });
  return months;
}

/** A short term inside another, such as the settling-in weeks, is part of that one. */
function outerTerms(terms: VisitCalendar['terms']): DaySpan[] {
  const spans = terms.map(term => ({
    from: term.startsOn,
    to: lastDayOf(terms, term) ?? LAST_DATE,
  }));
  const holds = (outer: DaySpan, inner: DaySpan): boolean =>
    outer.from <= inner.from && inner.to <= outer.to;
  return spans.filter((span, at) =>
    spans.every((other, place) => !holds(other, span) || (holds(span, other) && place >= at))
  );
}

function isClosed({ from, to }: DaySpan, closedDays: readonly DaySpan[]): boolean {
  const daily = { firstDueOn: from, repeat: 'daily', weekdays: WORKING_DAYS, endsOn: to } as const;
  return closedDays.length > 0 && !nextDueDate({ ...daily, pauses: [...closedDays] }, from);
}

/** The months or terms that touch a period and each ask for a visit. One closed on every weekday does not. */
export const visitRounds = (
  every: 'month' | 'term',
  { terms, closedDays }: VisitCalendar,
  period: DaySpan
): DaySpan[] =>
  (every === 'month' ? monthsOver(period) : outerTerms(terms)).filter(
    round => round.from <= period.to && round.to >= period.from && !isClosed(round, closedDays)
  );
