import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string: it belongs to no time zone, and sorts as text.

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const dateOf = (utcMs: number): string => new Date(utcMs).toISOString().slice(0, 10);

const dayFormats = new Map<string, Intl.DateTimeFormat>();

// Only a year, a month and a day: on Hermes, a zone's name and offset are written in several ways.
const newDayFormat = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });

export function isTimeZone(name: string): boolean {
  try {
    newDayFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** The calendar date in a time zone at an instant. Throws if this system does not know the zone. */
export function dateIn(timeZone: string, instantMs: number): string {
  const dayFormat = dayFormats.get(timeZone) ?? newDayFormat(timeZone);
  dayFormats.set(timeZone, dayFormat);
  const [month, day, year] = dayFormat.format(instantMs).split('/');
  return `${year}-${month}-${day}`;
}

export const plusDays = (date: string, days: number): string =>
  dateOf(Date.parse(date) + days * DAY_MS);

/** The 31st falls back to a shorter month's last day. */
export function plusMonths(date: string, months: number): string {
  const moved = new Date(date);
  const day = moved.getUTCDate();
  // Day 0 of a month is the last day of the one before.
  moved.setUTCMonth(moved.getUTCMonth() + months + 1, 0);
  return dateOf(moved.setUTCDate(Math.min(day, moved.getUTCDate())));
}

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay() || 7;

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
