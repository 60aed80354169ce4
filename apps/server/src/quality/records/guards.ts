import {
  ApiError,
  badField,
  earliestVisitDay,
  longDay,
  MOST_YEARS_BACK,
  wrongState,
  type TemplateKind,
} from '@sprout/core';

import type { RecordRow } from './store';
import { demand, open, type Action, type Located } from '../../access';
import { lock } from '../../db/database';
import type { Context } from '../../kernel/context';

export const WRITE_ACTIONS: Record<TemplateKind, Action> = {
  inspection: 'inspection.write',
  selfcheck: 'selfcheck.write',
};

const GONE = 'This record is no longer there. It was excused, discarded or withdrawn';

export const openRecord = (
  ctx: Context,
  { id }: { id: string },
  action?: Action
): Promise<Located<'qualityRecords'>> =>
  open(ctx, 'qualityRecords', id, action).catch((error: unknown) => {
    const missing = error instanceof ApiError && error.code === 'not_found';
    throw missing ? new ApiError('not_found', GONE) : error;
  });

/** Other changes to the record wait for this transaction. */
export async function openToChange(
  ctx: Context,
  { id }: { id: string },
  action?: Action
): Promise<Located<'qualityRecords'>> {
  await lock(ctx.db, id);
  const record = await openRecord(ctx, { id });
  demand(ctx.caller, action ?? WRITE_ACTIONS[record.kind], record.scope);
  return record;
}

export const openToWrite = (
  ctx: Context,
  input: { id: string }
): Promise<Located<'qualityRecords'>> => openToChange(ctx, input);

export function refuseSubmitted({ status }: RecordRow): void {
  if (status === 'submitted')
    throw wrongState('This record is already submitted. A principal can reopen it');
}

export function refuseWrongDay(day: string | null | undefined, today: string): void {
  if (!day) return;
  if (day > today)
    throw badField('completedOn', `The day must not be later than today, ${longDay(today)}`);
  if (day < earliestVisitDay(today))
    throw badField('completedOn', `The day must be within the last ${MOST_YEARS_BACK} years`);
}
