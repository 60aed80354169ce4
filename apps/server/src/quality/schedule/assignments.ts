import {
  badField,
  dueDatesFrom,
  LIMITS,
  nextDueDate,
  type Schedule,
  type SelfCheckAssignment,
} from '@sprout/core';

import { deleteUnstarted, makeOwedChecks, scheduleOf, type AssignmentRow } from './checks';
import { demand, open } from '../../access';
import type { Db, Flag } from '../../db/database';
import { fetchPage, mapPage, newestFirst } from '../../db/paging';
import { fromJson, toJson } from '../../db/tables/common';
import { authored, todayAt, type Context } from '../../kernel/context';
import { read, write } from '../../kernel/handler';
import { demandClassesOf, refuseArchived } from '../../roster/guards';
import { beginChange } from '../revision';

const selectAssignments = (db: Db) =>
  db
    .selectFrom('assignments as a')
    .innerJoin('forms as f', 'f.id', 'a.templateId')
    .selectAll('a')
    .select(['f.name as templateName', 'f.archived']);

function present(
  row: AssignmentRow & { templateName: string; archived: Flag },
  today: string
): SelfCheckAssignment {
  const { id, kindergartenId, templateId, templateName } = row;
  const schedule = scheduleOf(row);
  return {
    id,
    kindergartenId,
    templateId,
    templateName,
    classIds: fromJson(row.classIds),
    ...schedule,
    nextDueOn: row.archived ? null : nextDueDate(schedule, today),
  };
}

async function readAssignment(ctx: Context, { id }: { id: string }): Promise<SelfCheckAssignment> {
  const row = await selectAssignments(ctx.db).where('a.id', '=', id).executeTakeFirstOrThrow();
  return present(row, todayAt(ctx, row.kindergartenId));
}

function refuseBadSchedule(schedule: Schedule, classCount: number, today: string): void {
  const { firstDueOn, endsOn } = schedule;
  if (endsOn !== null && endsOn < firstDueOn)
    throw badField('endsOn', 'Must not be before the first due date');
  const past = dueDatesFrom(schedule, firstDueOn, today).filter(date => date < today);
  if (past.length * classCount > LIMITS.pastChecks) {
    const most = LIMITS.pastChecks.toLocaleString('en');
    throw badField('firstDueOn', `Is too long ago: at most ${most} checks may start overdue`);
  }
}

/** Takes back the unstarted checks that a changed schedule no longer asks for, past ones included. */
async function dropUnwanted(db: Db, id: string, schedule: Schedule, today: string): Promise<void> {
  const { endsOn, pauses } = schedule;
  const last = nextDueDate(schedule, today) ?? endsOn;
  await deleteUnstarted(db)
    .where('assignmentId', '=', id)
    .where(eb =>
      eb.or([
        ...(last === null ? [] : [eb('dueOn', '>', last)]),
        ...pauses.map(({ from, to }) => eb.between('dueOn', from, to)),
      ])
    )
    .execute();
}

export const assignmentHandlers = {
  ...write('createAssignment', {
    async allow(ctx, { templateId, classIds }) {
      const template = await open(ctx, 'forms', templateId, 'quality.manage');
      return {
        template,
        classes: await demandClassesOf(ctx.db, template.kindergartenId, classIds),
      };
    },
    async run(ctx, { firstDueOn, repeat, endsOn = null, ...input }, { template, classes }) {
      const { kindergartenId } = template;
      const today = todayAt(ctx, kindergartenId);
      if (template.kind !== 'selfcheck') throw badField('templateId', 'Must be a self-check');
      refuseArchived(template, 'checklist');
      for (const schoolClass of classes) refuseArchived(schoolClass, 'class');
      refuseBadSchedule({ firstDueOn, repeat, endsOn, pauses: [] }, classes.length, today);

      await beginChange(ctx.db, kindergartenId);
      const row = authored(ctx, input.id);
      await ctx.db
        .insertInto('assignments')
        .values({
          ...row,
          kindergartenId,
          templateId: template.id,
          classIds: toJson([...new Set(input.classIds)]),
          firstDueOn,
          repeat,
          endsOn,
          pauses: toJson([]),
          pendingFrom: firstDueOn < today ? firstDueOn : today,
        })
        .execute();
      await makeOwedChecks(ctx, kindergartenId);
      return readAssignment(ctx, row);
    },
    creates: 'assignments',
    again: 'getAssignment',
  }),

  ...read('listAssignments', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'quality.manage', { kindergartenId }),
    async run(ctx, { kindergartenId, ...page }) {
      const today = todayAt(ctx, kindergartenId);
      const query = selectAssignments(ctx.db).where('a.kindergartenId', '=', kindergartenId);
      return mapPage(await fetchPage(query, page, newestFirst('a')), row => present(row, today));
    },
  }),

  ...read('getAssignment', {
    allow: (ctx, { id }) => open(ctx, 'assignments', id),
    run: readAssignment,
  }),

  ...write('updateAssignment', {
    allow: (ctx, { id }) => open(ctx, 'assignments', id),
    async run(ctx, { id, endsOn, pauses }, { kindergartenId }) {
      const today = todayAt(ctx, kindergartenId);
      await beginChange(ctx.db, kindergartenId);
      // The past is settled under the old schedule, so lifting a pause or an end makes nothing overdue.
      await makeOwedChecks(ctx, kindergartenId);
      const changed = await ctx.db
        .updateTable('assignments')
        .set({ endsOn, pauses: pauses && toJson(pauses), pendingFrom: today })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      await dropUnwanted(ctx.db, id, scheduleOf(changed), today);
      await makeOwedChecks(ctx, kindergartenId);
      return readAssignment(ctx, { id });
    },
    again: 'getAssignment',
  }),
};
