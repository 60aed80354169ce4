import { randomUUID } from 'node:crypto';

import { sql, type DeleteQueryBuilder, type DeleteResult } from 'kysely';

import { dueDatesFrom, nextDueDate, plusDays, type Schedule } from '@sprout/core';

import { scheduleOf, selectAssignments, type AssignmentRow } from './store';
import { inBatches } from '../../db/batches';
import type { Db } from '../../db/database';
import { precompiled, type Placeholders } from '../../db/precompiled';
import type { Tables } from '../../db/tables';
import { fromJson } from '../../db/tables/common';
import {
  instantOf,
  nextSeq,
  todayAt,
  transact,
  type Context,
  type WriteContext,
} from '../../kernel/context';
import type { Moment } from '../memory';
import { listPlaces } from '../places';
import { BLANK_RECORD } from '../records/store';
import { beginChange } from '../revision';

// No timer makes the scheduled checks. Whoever reads or changes them first makes all that are owed,
// so downtime skips none, and `beginChange` keeps two processes from making the same one.

async function makeChecks(
  ctx: WriteContext,
  { id: assignmentId, kindergartenId, templateId }: AssignmentRow,
  dates: readonly string[],
  classIds: readonly string[]
): Promise<void> {
  const [first] = dates;
  if (first === undefined) return;
  const excused = await ctx.db
    .selectFrom('excusedChecks')
    .select(['dueOn', 'classId'])
    .where('assignmentId', '=', assignmentId)
    .where('dueOn', '>=', first)
    .execute();
  const skipped = new Set(excused.map(({ dueOn, classId }) => dueOn + classId));
  const checks = dates.flatMap(dueOn =>
    classIds
      .filter(classId => !skipped.has(dueOn + classId))
      .map(classId => ({
        id: randomUUID(),
        kindergartenId,
        classId,
        templateId,
        kind: 'selfcheck' as const,
        status: 'draft' as const,
        assignmentId,
        dueOn,
        day: dueOn,
        seq: nextSeq(ctx),
        createdAt: instantOf(ctx),
        ...BLANK_RECORD,
      }))
  );
  for (const batch of inBatches(checks)) {
    await ctx.db
      .insertInto('qualityRecords')
      .values(batch)
      .onConflict(conflict => conflict.columns(['assignmentId', 'dueOn', 'classId']).doNothing())
      .execute();
  }
}

/** Scheduled checks that hold nothing, which a change of plan may take back. */
export const deleteUnstarted = (
  db: Db
): DeleteQueryBuilder<Tables, 'qualityRecords', DeleteResult> =>
  db
    .deleteFrom('qualityRecords')
    .where('status', '=', 'draft')
    .where('assignmentId', 'is not', null)
    .where(eb => eb.and({ completedOn: null, chosenDay: null, strengths: null, nextStep: null }))
    .where('scores', '=', BLANK_RECORD.scores);

/** Takes back the unstarted checks that a schedule does not ask for today, past ones included. */
async function dropUnwanted(db: Db, id: string, schedule: Schedule, today: string): Promise<void> {
  const last = nextDueDate(schedule, today) ?? schedule.endsOn;
  await deleteUnstarted(db)
    .where('assignmentId', '=', id)
    .where(eb =>
      eb.or([
        ...(last === null ? [] : [eb('dueOn', '>', last)]),
        ...schedule.pauses.map(({ from, to }) => eb.between('dueOn', from, to)),
      ])
    )
    .execute();
}

/**
 * Makes each check that a kindergarten's assignments owe by today, and takes back those that were
 * made while the clock was ahead. It follows `beginChange`.
 */
export async function makeOwedChecks(ctx: WriteContext, kindergartenId: string): Promise<void> {
  const { db } = ctx;
  const today = todayAt(ctx, kindergartenId);
  const unsettled = await selectAssignments(db)
    .where('a.kindergartenId', '=', kindergartenId)
    .where(eb => eb('a.pendingFrom', '<=', today).or('a.settledOn', '>', today))
    .execute();
  if (unsettled.length === 0) return;
  const places = await listPlaces(db, kindergartenId);
  const inUse = new Set(places.filter(place => !place.archived).map(place => place.id));

  for (const assignment of unsettled) {
    const { id, archived, pendingFrom, settledOn } = assignment;
    const schedule = scheduleOf(assignment);
    if (settledOn > today) await dropUnwanted(db, id, schedule, today);
    const from = pendingFrom !== null && pendingFrom < today ? pendingFrom : today;
    const dates = dueDatesFrom(schedule, from, today);
    const classIds = fromJson(assignment.classIds).filter(each => inUse.has(each));
    if (!archived) await makeChecks(ctx, assignment, dates, classIds);
    const upcoming = dates.find(date => date >= today);
    await db
      .updateTable('assignments')
      .set({ pendingFrom: upcoming ? plusDays(upcoming, 1) : null, settledOn: today })
      .where('id', '=', id)
      .execute();
  }
}

/**
 * Wraps a change to when checks fall due, in one assignment or in all. The past is settled under
 * the old plan first, so lifting a pause or an end makes nothing overdue.
 */
export async function changeSchedules(
  ctx: WriteContext,
  which: { kindergartenId: string; id?: string },
  change: () => Promise<unknown>
): Promise<void> {
  const { db } = ctx;
  const { kindergartenId, id } = which;
  const today = todayAt(ctx, kindergartenId);
  await beginChange(db, kindergartenId);
  await makeOwedChecks(ctx, kindergartenId);
  await change();
  const changed = await selectAssignments(db)
    .where(eb => eb.and({ 'a.kindergartenId': kindergartenId, 'a.id': id }))
    .execute();
  for (const row of changed) await dropUnwanted(db, row.id, scheduleOf(row), today);
  await db
    .updateTable('assignments')
    .set({ pendingFrom: today })
    .where(eb => eb.and({ kindergartenId, id }))
    .execute();
  await makeOwedChecks(ctx, kindergartenId);
}

const selectState = precompiled(
  (db, { kindergartenId, today }: Placeholders<{ kindergartenId: string; today: string }>) =>
    sql<{ revision: number; unsettled: number }>`
      select revision,
        (select count(*) from assignments where "kindergartenId" = ${kindergartenId}
          and ("pendingFrom" <= ${today} or "settledOn" > ${today})) as unsettled
      from "qualityRevisions" where "kindergartenId" = ${kindergartenId}`.compile(db)
);

/** Comes before any read of scheduled checks: makes those that are owed, and answers the state after that. */
export async function momentOf(ctx: Context, kindergartenId: string): Promise<Moment> {
  const today = todayAt(ctx, kindergartenId);
  const [state] = await selectState(ctx.db, { kindergartenId, today });
  const found = { kindergartenId, today, revision: state?.revision ?? 0 };
  if (!state?.unsettled) return found;
  try {
    return await transact(ctx, async inside => {
      const revision = await beginChange(inside.db, kindergartenId);
      await makeOwedChecks(inside, kindergartenId);
      return { ...found, revision };
    });
  } catch {
    // A database that takes no writes, as on a full disk, is still read. The checks stay owed.
    return found;
  }
}
