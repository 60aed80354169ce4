import { tz, tzOffset } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string: it belongs to no time zone, and sorts as text.

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const dateOf = (utcMs: number): string => new Date(utcMs).toISOString().slice(0, 10);

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name }).format(0);
    return true;
  } catch {
    return false;
  }
}

/** The calendar date in a time zone at an instant. */
export const dateIn = (timeZone: string, instantMs: number): string =>
  dateOf(instantMs + tzOffset(timeZone, new Date(instantMs)) * 60_000);

export const plusDays = (date: string, days: number): string =>
  dateOf(Date.parse(date) + days * DAY_MS);

/** The 31st falls back to a shorter month's last day. */
export const plusMonths = (date: string, months: number): string =>
  dateOf(addMonths(Date.parse(date), months, { in: tz('UTC') }).getTime());

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Due on the 10th is overdue from the 11th. */
export const isOverdue = (dueOn: string | null, today: string): boolean =>
  dueOn !== null && dueOn < today;

/** Completed years and months on a date. */
export function ageOn(birthDate: string, date: string): { years: number; months: number } {
  const monthNumber = (day: string): number =>
    Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const begun = monthNumber(date) - monthNumber(birthDate);
  const months = Math.max(0, plusMonths(birthDate, begun) > date ? begun - 1 : begun);
  return { years: Math.floor(months / 12), months: months % 12 };
}

/** "12 November 2026". */
export const longDay = (date: string): string => format(parseISO(date), 'd MMMM yyyy');
