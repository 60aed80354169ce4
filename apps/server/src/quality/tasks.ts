import { hasAcknowledged, plusDays, type ActionItem, type QualityTasks } from '@sprout/core';

import { presentActions, selectActions } from './actions/store';
import { backlogOf } from './backlog';
import { can, findReach, within, type Reach } from '../access';
import { rowsInReach } from './list-scope';
import {
  acknowledgementsOf,
  BLANK_RECORD,
  presentRecords,
  selectRecords,
  type NamedRecordRow,
} from './records/store';
import { momentOf } from './schedule/checks';
import { selectWaitingChecks } from './schedule/overdue';
import { visitsDue } from './schedule/visits-due';
import { todayAt, type Context } from '../kernel/context';

/** Of each kind of task. */
const MOST_SHOWN = 20;
/** A visit waits this long on a teacher's Home to be read. */
const DAYS_TO_READ = 30;
/** Of a teacher's latest visits, how many are looked through for those. */
const VISITS_SEARCHED = 60;

const NO_TASKS: QualityTasks = {
  records: [],
  critical: [],
  visitsToRead: [],
  visitsDue: [],
  visitsDueCount: 0,
  overdueCount: 0,
  actionItems: { open: 0, late: 0, nextDueOn: null },
};

/** A teacher is shown the checks that are coming too; a principal only those that are overdue. */
async function scheduledFor(
  { db }: Context,
  reach: Reach,
  today: string
): Promise<NamedRecordRow[]> {
  const waiting = selectWaitingChecks(db).where(rowsInReach(reach, 'r')).limit(MOST_SHOWN);
  const overdue = await waiting.where('r.dueOn', '<', today).execute();
  // Read apart, so that weeks of missed daily checks do not hide today's.
  const coming = reach.everything ? [] : await waiting.where('r.dueOn', '>=', today).execute();
  return [...overdue, ...coming];
}

/** The caller's unfinished records, and the corrections that are theirs to finish. */
function ownDrafts(ctx: Context, reach: Reach): Promise<NamedRecordRow[]> {
  const { kindergartenId } = reach;
  let query = selectRecords(ctx.db)
    .where(rowsInReach(reach, 'r'))
    .where('r.status', '=', 'draft')
    .where(eb =>
      eb.or([
        eb('r.dueOn', 'is', null).and('r.raterId', '=', ctx.caller.userId),
        eb('r.completedOn', 'is not', null),
      ])
    );
  if (!can(ctx.caller, 'inspection.write', { kindergartenId }))
    query = query.where('r.kind', '=', 'selfcheck');
  return query.orderBy('r.seq', 'desc').limit(MOST_SHOWN).execute();
}

async function unreadVisits(ctx: Context, kindergartenId: string): Promise<NamedRecordRow[]> {
  const reach = findReach(ctx.caller, 'quality.acknowledge', kindergartenId);
  if (!reach) return [];
  const rows = await selectRecords(ctx.db)
    .where(rowsInReach(reach, 'r'))
    .where('r.status', '=', 'submitted')
    .where('r.kind', '=', 'inspection')
    .where('r.submittedAt', '>=', plusDays(todayAt(ctx, kindergartenId), -DAYS_TO_READ))
    .orderBy('r.day', 'desc')
    .orderBy('r.seq', 'desc')
    .limit(VISITS_SEARCHED)
    .execute();
  const isRead = (row: NamedRecordRow): boolean =>
    hasAcknowledged({ ...row, acknowledgements: acknowledgementsOf(row) }, ctx.caller.userId);
  return rows.filter(row => !isRead(row)).slice(0, MOST_SHOWN);
}

export async function criticalItems(ctx: Context, reach: Reach): Promise<ActionItem[]> {
  const rows = await selectActions(ctx.db)
    .where('a.kindergartenId', '=', reach.kindergartenId)
    .where('a.critical', '=', 1)
    .where('a.status', '=', 'open')
    .where(within(reach, 'a.classId'))
    .orderBy('a.dueOn')
    .orderBy('a.seq')
    .limit(MOST_SHOWN)
    .execute();
  return presentActions(ctx, rows);
}

/** What Home shows of quality work. Empty for a parent. */
export async function qualityTasks(ctx: Context, kindergartenId: string): Promise<QualityTasks> {
  const reach = findReach(ctx.caller, 'quality.read', kindergartenId);
  if (!reach) return NO_TASKS;
  const moment = await momentOf(ctx, kindergartenId);
  const { today } = moment;
  const [scheduled, own, unread, critical, due, backlog] = await Promise.all([
    scheduledFor(ctx, reach, today),
    ownDrafts(ctx, reach),
    unreadVisits(ctx, kindergartenId),
    criticalItems(ctx, reach),
    can(ctx.caller, 'quality.manage', { kindergartenId }) ? visitsDue(ctx, kindergartenId) : [],
    backlogOf(ctx, moment, classId => can(ctx.caller, 'quality.read', { kindergartenId, classId })),
  ]);
  return {
    records: await presentRecords(ctx.db, [...scheduled, ...own], today),
    visitsToRead: await presentRecords(
      ctx.db,
      unread.map(row => ({ ...row, scores: BLANK_RECORD.scores })),
      today
    ),
    critical,
    visitsDue: due.slice(0, MOST_SHOWN),
    visitsDueCount: due.length,
    ...backlog,
  };
}
