import { randomUUID } from 'node:crypto';

import { sql, type DeleteQueryBuilder, type DeleteResult } from 'kysely';

import { dueDatesFrom, plusDays, type Schedule } from '@sprout/core';

import { inBatches } from '../../db/batches';
import type { Db } from '../../db/database';
import { precompiled } from '../../db/precompiled';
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
import { BLANK_RECORD } from '../records/store';
import { beginChange } from '../revision';

// No timer makes the scheduled checks. Whoever reads or changes them first makes all that are owed,
// so downtime skips none, and `beginChange` keeps two processes from making the same one.

export type AssignmentRow = Tables['assignments'];

export const scheduleOf = ({ firstDueOn, repeat, endsOn, pauses }: AssignmentRow): Schedule => ({
  firstDueOn,
  repeat,
  endsOn,
  pauses: fromJson(pauses),
});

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

/** Makes each check that a kindergarten's assignments owe by today. It follows `beginChange`. */
export async function makeOwedChecks(ctx: WriteContext, kindergartenId: string): Promise<void> {
  const { db } = ctx;
  const today = todayAt(ctx, kindergartenId);
  const behind = await db
    .selectFrom('assignments as a')
    .innerJoin('forms as f', 'f.id', 'a.templateId')
    .selectAll('a')
    .select('f.archived')
    .where('a.kindergartenId', '=', kindergartenId)
    .where('a.pendingFrom', '<=', today)
    .execute();
  if (behind.length === 0) return;
  const classes = await db
    .selectFrom('classes')
    .select('id')
    .where('kindergartenId', '=', kindergartenId)
    .where('archived', '=', 0)
    .execute();
  const inUse = new Set(classes.map(row => row.id));

  for (const assignment of behind) {
    const dates = dueDatesFrom(scheduleOf(assignment), assignment.pendingFrom ?? today, today);
    const classIds = fromJson(assignment.classIds).filter(id => inUse.has(id));
    if (!assignment.archived) await makeChecks(ctx, assignment, dates, classIds);
    const upcoming = dates.find(date => date >= today);
    await db
      .updateTable('assignments')
      .set({ pendingFrom: upcoming ? plusDays(upcoming, 1) : null })
      .where('id', '=', assignment.id)
      .execute();
  }
}

/** Scheduled checks that nobody has started, which a change of plan may take back. */
export const deleteUnstarted = (
  db: Db
): DeleteQueryBuilder<Tables, 'qualityRecords', DeleteResult> =>
  db.deleteFrom('qualityRecords').where('status', '=', 'draft').where('raterId', 'is', null);

const selectState = precompiled((db, { kindergartenId }: { kindergartenId: string }) =>
  sql<{ revision: number; pendingFrom: string | null }>`
    select revision,
      (select min("pendingFrom") from assignments where "kindergartenId" = ${kindergartenId}) as "pendingFrom"
    from "qualityRevisions" where "kindergartenId" = ${kindergartenId}`.compile(db)
);

/** Comes before any read of scheduled checks, and answers the state that the kindergarten is then in. */
export async function momentOf(ctx: Context, kindergartenId: string): Promise<Moment> {
  const today = todayAt(ctx, kindergartenId);
  const [state] = await selectState(ctx.db, { kindergartenId });
  if (!state?.pendingFrom || state.pendingFrom > today)
    return { kindergartenId, today, revision: state?.revision ?? 0 };
  return transact(ctx, async inside => {
    const revision = await beginChange(inside.db, kindergartenId);
    await makeOwedChecks(inside, kindergartenId);
    return { kindergartenId, today, revision };
  });
}

export const catchUp = momentOf;
