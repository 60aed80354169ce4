import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { serverNow } from '@/store/clock';
import { ageOn, dateIn, daysBetween } from '@sprout/core';

// These take a calendar date, which reads the same everywhere, or an instant, which is shown in the device's time zone.

/** "26 Nov", with the year when it is not this one. */
export const shortDay = (date: string): string => {
  const day = parseISO(date);
  return format(
    day,
    day.getFullYear() === new Date(serverNow()).getFullYear() ? 'd MMM' : 'd MMM yyyy'
  );
};

export { longDay } from '@sprout/core';

/** A moment's day on this device, as `YYYY-MM-DD`. */
export const calendarDay = (moment: Date): string => format(moment, 'yyyy-MM-dd');

/** The date in a time zone. A phone knows only its system's zones, and in any other takes its own. */
export function dayIn(timeZone: string, instantMs: number): string {
  try {
    return dateIn(timeZone, instantMs);
  } catch {
    return calendarDay(new Date(instantMs));
  }
}

/** "Today", "Yesterday" or "26 Nov". */
export const recentDay = (date: string): string =>
  ['Today', 'Yesterday'][
    daysBetween(calendarDay(parseISO(date)), calendarDay(new Date(serverNow())))
  ] ?? shortDay(date);

/** "4 y 7 m" on a calendar date. */
export const ageText = (birthDate: string, on: string): string => {
  const { years, months } = ageOn(birthDate, on);
  return `${years} y ${months} m`;
};
