import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Marker } from '@/components/quality/wording';
import { shortDay } from '@/utils/dates';
import type { Repeat, SelfCheckAssignment } from '@sprout/core';

export const REPEAT_LABELS: Record<Repeat, string> = {
  none: 'Once',
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

/** "Every Friday", "Monthly on the 15th" or "Once, on 8 Jan". */
export function rhythmText(repeat: Repeat, firstDueOn: string): string {
  if (repeat === 'none') return `Once, on ${shortDay(firstDueOn)}`;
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
