import { isStillDeletable, LIMITS, noAccess, wrongState } from '@sprout/core';

import type { Context } from './context';

export function demandAuthor({ caller }: Context, record: { createdBy: string | null }): void {
  if (record.createdBy !== caller.userId) throw noAccess();
}

export function refuseLateDeletion({ now }: Context, record: { createdAt: string }): void {
  if (!isStillDeletable(record.createdAt, now))
    throw wrongState(`It can be deleted only within ${LIMITS.deleteHours} hours`);
}
