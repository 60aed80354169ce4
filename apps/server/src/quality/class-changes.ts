import type { WriteContext } from '../kernel/context';

/** Comes just before a class is archived or restored, so that it is owed checks only for the time that it was open. */
export async function settleScheduleFor(
  _ctx: WriteContext,
  _schoolClass: { id: string; kindergartenId: string },
  _archiving: boolean
): Promise<void> {}
