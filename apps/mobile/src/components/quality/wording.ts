import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Tone } from '@/config/theme';
import type { LocalDraft } from '@/hooks/useDraft';
import { shortDay } from '@/utils/dates';
import { countOf } from '@/utils/wording';
import {
  type ActionItem,
  bandOf,
  daysBetween,
  type QualityBand,
  type TemplateKind,
} from '@sprout/core';

export interface Marker {
  text: string;
  tone: Tone;
}

const BAND_TONES: Record<QualityBand, Tone> = { low: 'low', fair: 'mid', good: 'high' };

export const toneOf = (percent: number | null): Tone =>
  percent === null ? 'neutral' : BAND_TONES[bandOf(percent)];

/** What one record of each kind is called in a sentence. */
export const RECORD_WORDS: Record<TemplateKind, string> = {
  inspection: 'visit',
  selfcheck: 'check',
};

/** The two scores of an item whose maximum is 1. */
export const YES_NO = ['No', 'Yes'];

export function dueMarker(dueOn: string, today: string): Marker {
  const daysLate = daysBetween(dueOn, today);
  if (daysLate > 0) return { text: `${countOf(daysLate, 'day')} late`, tone: 'low' };
  return daysLate === 0
    ? { text: 'Due today', tone: 'mid' }
    : { text: `Due ${shortDay(dueOn)}`, tone: 'neutral' };
}

export const CRITICAL: Marker = { text: 'Critical', tone: 'low' };

const OUTCOMES: Record<NonNullable<ActionItem['outcome']>, Marker> = {
  confirmed: { text: 'Fix confirmed', tone: 'high' },
  returned: { text: 'Came back', tone: 'low' },
};

/** When an action item is due, or what became of it. */
export function standingOf(
  { status, dueOn, outcome }: Pick<ActionItem, 'status' | 'dueOn' | 'outcome'>,
  today: string
): Marker {
  if (status === 'open') return dueMarker(dueOn, today);
  return outcome ? OUTCOMES[outcome] : { text: 'Done', tone: 'high' };
}

export const NO_OWNER = 'The teachers';

export const ownerText = (
  { assigneeId, assigneeName }: Pick<ActionItem, 'assigneeId' | 'assigneeName'>,
  userId: string
): string => (assigneeId === userId ? 'You' : (assigneeName ?? NO_OWNER));

/** "Tom Reyes marked it done on 18 Dec". Older items do not know who did. */
export const closedText = ({ doneByName, doneOn }: ActionItem): string =>
  `${doneByName ? `${doneByName} marked it` : 'Marked'} done${doneOn ? ` on ${shortDay(doneOn)}` : ''}`;

/** "Ana, Bo and Cy". */
export const namesText = (names: readonly string[]): string =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');

/** "2 of 5", or No or Yes. */
export function pointsText(value: number | null, maxScore: number | null): string {
  if (value === null) return 'Not applicable';
  return maxScore === 1 ? YES_NO[value]! : `${value} of ${maxScore}`;
}

/** A `YYYY-MM` month in a date-fns pattern. */
export const monthText = (month: string, pattern = 'MMMM'): string =>
  format(parseISO(month), pattern);

/** "Robin, Maple, Willow and 4 more". */
export const firstFew = (names: string[], most = 3): string =>
  names.length > most
    ? `${names.slice(0, most).join(', ')} and ${names.length - most} more`
    : names.join(', ');

export const LOCAL_MARKERS: Record<LocalDraft['holds'], Marker> = {
  changes: { text: 'On this device', tone: 'action' },
  submit: { text: 'Waiting to send', tone: 'action' },
  attention: { text: 'Needs attention', tone: 'low' },
};
