import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Marker } from '@/components/quality/wording';
import { shortDay } from '@/utils/dates';
import { type DaySpan, type Repeat, type SelfCheckAssignment, WORKING_DAYS } from '@sprout/core';

export const REPEAT_LABELS: Record<Repeat, string> = {
  none: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, at) => ({
  value: at + 1,
  label,
}));

export function weekdaysText(weekdays: readonly number[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Every day';
  if (weekdays.join() === WORKING_DAYS.join()) return 'Every weekday';
  return `Every ${weekdays.map(day => WEEKDAYS[day - 1]?.label).join(', ')}`;
}

/** "9 Mar, 22 Mar to 5 Apr". */
export const spansText = (spans: readonly DaySpan[]): string =>
  spans
    .map(({ from, to }) => (from === to ? shortDay(from) : `${shortDay(from)} to ${shortDay(to)}`))
    .join(', ') || 'None';

/** "Every Friday", "Every weekday", "Monthly on the 15th" or "Once, on 8 Jan". */
export function rhythmText({
  repeat,
  firstDueOn,
  weekdays,
}: Pick<SelfCheckAssignment, 'repeat' | 'firstDueOn' | 'weekdays'>): string {
  if (repeat === 'none') return `Once, on ${shortDay(firstDueOn)}`;
  if (weekdays) return weekdaysText(weekdays);
  const day = parseISO(firstDueOn);
  if (repeat === 'weekly') return `Every ${format(day, 'EEEE')}`;
  return day.getDate() === 31 ? 'Monthly on the last day' : `Monthly on the ${format(day, 'do')}`;
}

export function standingOf({ nextDueOn, pauses }: SelfCheckAssignment, today: string): Marker {
  if (nextDueOn === null) return { text: 'Ended', tone: 'neutral' };
  return pauses.some(({ from, to }) => from <= today && today <= to)
    ? { text: 'Paused', tone: 'mid' }
    : { text: `Next ${shortDay(nextDueOn)}`, tone: 'action' };
}
