import { isStillDeletable, LIMITS, noAccess, wrongState } from '@sprout/core';

import type { Context } from './context';
import { can, type Scope } from '../access';

interface Written {
  createdBy: string | null;
  createdAt: string;
}

export function demandAuthor({ caller }: Context, record: Pick<Written, 'createdBy'>): void {
  if (record.createdBy !== caller.userId) throw noAccess();
}

export function refuseLateDeletion({ now }: Context, record: Pick<Written, 'createdAt'>): void {
  if (!isStillDeletable(record.createdAt, now))
    throw wrongState(`It can be deleted only within ${LIMITS.deleteHours} hours`);
}

export const mayTakeDown = ({ caller }: Context, { scope }: { scope: Scope }): boolean =>
  can(caller, 'content.takeDown', scope);

/** Answers the record if the caller wrote it, or may take down what others wrote. */
export function demandRemover<Row extends Written & { scope: Scope }>(
  ctx: Context,
  record: Row
): Row {
  if (!mayTakeDown(ctx, record)) demandAuthor(ctx, record);
  return record;
}
