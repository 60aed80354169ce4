import type { Thread } from '@sprout/core';

/** The other person's name, or both names for the principal. */
export const partnersOf = ({ participants }: Thread, userId: string): string =>
  participants
    .filter(({ id }) => id !== userId)
    .map(({ displayName }) => displayName)
    .join(' and ');
