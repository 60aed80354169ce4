import { plusDays, plusMonths } from './calendar';
import { ACTION_DAYS } from './schedule';
import type { ActionItem } from '../contract/quality-actions';

/** The instruction that somebody wrote for an action item, if any. */
export const instructionOf = ({
  text,
  itemText,
}: Pick<ActionItem, 'text' | 'itemText'>): string | null => (text === itemText ? null : text);

/** A checklist's item says how things should be, so as an action it must read as a problem. */
export const actionTitle = (item: Pick<ActionItem, 'text' | 'itemText'>): string =>
  instructionOf(item) ?? `Not met: ${item.text}`;

/** A critical finding is due on the day that it was found; any other two weeks after it is raised. */
export const actionDueOn = (critical: boolean, foundOn: string, today: string): string =>
  critical ? foundOn : plusDays(today, ACTION_DAYS);

export const MOST_YEARS_BACK = 5;

/** The earliest day that a visit can be dated. */
export const earliestVisitDay = (today: string): string => plusMonths(today, -12 * MOST_YEARS_BACK);

interface Acknowledged {
  submittedAt: string | null;
  acknowledgements: readonly { userId: string; at: string }[];
}

/** A visit that has been corrected since is to be read again. */
export const hasAcknowledged = (
  { acknowledgements, submittedAt }: Acknowledged,
  userId: string
): boolean =>
  acknowledgements.some(each => each.userId === userId && each.at >= (submittedAt ?? ''));
