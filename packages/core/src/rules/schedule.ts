import { daysBetween, plusDays, plusMonths } from './calendar';
import type { SelfCheckAssignment } from '../contract/monitoring';

export type Schedule = Pick<SelfCheckAssignment, 'firstDueOn' | 'repeat' | 'endsOn' | 'pauses'>;

/** The days that a class has to put a low item right, unless the principal changes them. */
export const ACTION_DAYS = 14;

const LAST_DATE = '2199-12-31';

/** Each is counted from the first, so that the 31st returns after a shorter month. */
function nthDueDate({ firstDueOn, repeat }: Schedule, n: number): string | null {
  if (repeat === 'none') return n === 0 ? firstDueOn : null;
  return repeat === 'weekly' ? plusDays(firstDueOn, n * 7) : plusMonths(firstDueOn, n);
}

/** The due dates from `from` up to the first that has not passed. Paused ones are left out. */
export function dueDatesFrom(schedule: Schedule, from: string, today: string): string[] {
  const { firstDueOn, repeat, endsOn, pauses } = schedule;
  const longestStep = repeat === 'weekly' ? 7 : 31;
  const dates: string[] = [];
  for (let n = Math.max(0, Math.floor(daysBetween(firstDueOn, from) / longestStep)); ; n++) {
    const date = nthDueDate(schedule, n);
    if (date === null || date > (endsOn ?? LAST_DATE)) return dates;
    if (date < from || pauses.some(pause => pause.from <= date && date <= pause.to)) continue;
    dates.push(date);
    if (date >= today) return dates;
  }
}

/** Null once no more checks will fall due. */
export const nextDueDate = (schedule: Schedule, today: string): string | null =>
  dueDatesFrom(schedule, today, today)[0] ?? null;
