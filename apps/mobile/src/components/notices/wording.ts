import type { Notice } from '@sprout/core';

export const EVERYONE = 'Everyone';

/** "1/3 read", for those who may see who has read it. */
export const readCountOf = ({ readCount, recipientCount }: Notice): string | undefined =>
  readCount === undefined ? undefined : `${readCount}/${recipientCount} read`;

export const isNewTo = (userId: string, { readBy, authorId }: Notice): boolean =>
  authorId !== userId && !readBy.includes(userId);
