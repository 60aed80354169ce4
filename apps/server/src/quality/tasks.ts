import type { QualityRecord, QualityTasks } from '@sprout/core';

import { backlogOf } from './backlog';
import { can, findReach, within, type Reach } from '../access';
import { presentRecord, selectRecords } from './records/store';
import { catchUp } from './schedule/checks';
import { overdueChecks, selectWaitingChecks } from './schedule/overdue';
import type { Context } from '../kernel/context';

/** Of scheduled checks, and of the caller's own drafts. */
const MOST_SHOWN = 20;

/** A teacher is shown the checks that are coming too; a principal only those that are overdue. */
async function scheduledFor(
  { db }: Context,
  reach: Reach,
  today: string
): Promise<QualityRecord[]> {
  const { kindergartenId, everything } = reach;
  if (everything) return overdueChecks(db, { kindergartenId, today, limit: MOST_SHOWN });
  const rows = await selectWaitingChecks(db)
    .where(within(reach, 'r.classId'))
    .limit(MOST_SHOWN)
    .execute();
  return rows.map(row => presentRecord(row, today));
}

async function ownDrafts(ctx: Context, reach: Reach, today: string): Promise<QualityRecord[]> {
  const { kindergartenId } = reach;
  let query = selectRecords(ctx.db)
    .where('r.kindergartenId', '=', kindergartenId)
    .where('r.status', '=', 'draft')
    .where('r.dueOn', 'is', null)
    .where('r.raterId', '=', ctx.caller.userId)
    .where(within(reach, 'r.classId'));
  if (!can(ctx.caller, 'inspection.write', { kindergartenId }))
    query = query.where('r.kind', '=', 'selfcheck');
  const rows = await query.orderBy('r.seq', 'desc').limit(MOST_SHOWN).execute();
  return rows.map(row => presentRecord(row, today));
}

/** What Home shows of quality work. Empty for a parent. */
export async function qualityTasks(ctx: Context, kindergartenId: string): Promise<QualityTasks> {
  const reach = findReach(ctx.caller, 'quality.read', kindergartenId);
  if (!reach)
    return { records: [], overdueCount: 0, actionItems: { open: 0, late: 0, nextDueOn: null } };
  const moment = await catchUp(ctx, kindergartenId);
  const { today } = moment;
  const [scheduled, own, backlog] = await Promise.all([
    scheduledFor(ctx, reach, today),
    ownDrafts(ctx, reach, today),
    backlogOf(ctx, moment, classId => can(ctx.caller, 'quality.read', { kindergartenId, classId })),
  ]);
  return { records: [...scheduled, ...own], ...backlog };
}
