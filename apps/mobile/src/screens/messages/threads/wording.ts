import type { confirm } from '@/store/overlays';
import type { Thread } from '@sprout/core';

import type { Outgoing } from './useOutbox';

/** The other person's name, or both names for the principal. */
export const partnersOf = ({ participants }: Thread, userId: string): string =>
  participants
    .filter(({ id }) => id !== userId)
    .map(({ displayName }) => displayName)
    .join(' and ');

/** What leaving a conversation would do to its messages, if anything. */
export function leavingQuestion(
  typing: boolean,
  outgoing: readonly Outgoing[]
): Parameters<typeof confirm>[0] | undefined {
  const failed = outgoing.filter(({ state }) => state === 'failed');
  const message = [
    typing && 'What you are writing has not been sent, and will be lost.',
    failed.some(({ unanswered }) => !unanswered) && 'A message was not sent, and will be lost.',
    failed.some(({ unanswered }) => unanswered) &&
      'A message may not have arrived, and will not be tried again.',
    outgoing.some(({ state }) => state === 'sending') &&
      'A message is still on its way. It keeps going, but you will not be told if it fails.',
  ]
    .filter(Boolean)
    .join(' ');
  if (!message) return undefined;
  return { title: 'Leave this conversation?', message, confirmLabel: 'Leave', cancelLabel: 'Stay' };
}
