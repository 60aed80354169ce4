import {
  badField,
  dueDatesFrom,
  LIMITS,
  WORKING_DAYS,
  wrongState,
  type Schedule,
  type SelfCheckAssignment,
} from '@sprout/core';

import { changeSchedules, deleteUnstarted, makeOwedChecks } from './checks';
import { presentAssignment, selectAssignments } from './store';
import { demand, open, openLocked } from '../../access';
import { fetchPage, mapPage, newestFirst } from '../../db/paging';
import { fromJson, toJson } from '../../db/tables/common';
import { authored, todayAt, type Context } from '../../kernel/context';
import { read, write } from '../../kernel/handler';
import { demandClassesOf, refuseArchived } from '../../roster/guards';
import { beginChange } from '../revision';

async function readAssignment(ctx: Context, { id }: { id: string }): Promise<SelfCheckAssignment> {
  const row = await selectAssignments(ctx.db).where('a.id', '=', id).executeTakeFirstOrThrow();
  return presentAssignment(row, todayAt(ctx, row.kindergartenId));
}

function refuseEarlyEnd(firstDueOn: string, endsOn: string | null = null): void {
  if (endsOn !== null && endsOn < firstDueOn)
    throw badField('endsOn', 'Must not be before the first due date');
}

function refuseBadSchedule(schedule: Schedule, classCount: number, today: string): void {
  const { firstDueOn, endsOn } = schedule;
  refuseEarlyEnd(firstDueOn, endsOn);
  const past = dueDatesFrom(schedule, firstDueOn, today).filter(date => date < today);
  if (past.length * classCount > LIMITS.pastChecks) {
    const most = LIMITS.pastChecks.toLocaleString('en');
    throw badField('firstDueOn', `Is too long ago: at most ${most} checks may start overdue`);
  }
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
      const weekdays = repeat === 'daily' ? [...new Set(input.weekdays ?? WORKING_DAYS)].sort() : null;
      refuseBadSchedule({ firstDueOn, repeat, weekdays, endsOn, pauses: [] }, classes.length, today);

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
          weekdays: weekdays && toJson(weekdays),
          endsOn,
          pauses: toJson([]),
          pendingFrom: firstDueOn < today ? firstDueOn : today,
          settledOn: today,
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
      return mapPage(await fetchPage(query, page, newestFirst('a')), row => presentAssignment(row, today));
    },
  }),

  ...read('getAssignment', {
    allow: (ctx, { id }) => open(ctx, 'assignments', id),
    run: readAssignment,
  }),

  ...write('updateAssignment', {
    async allow(ctx, { id, classIds = [] }) {
      const stored = await openLocked(ctx, 'assignments', id);
      const joining = classIds.filter(each => !fromJson(stored.classIds).includes(each));
      return { stored, joining: await demandClassesOf(ctx.db, stored.kindergartenId, joining) };
    },
    async run(ctx, { id, classIds, endsOn, pauses }, { stored, joining }) {
      const { db } = ctx;
      const { kindergartenId } = stored;
      refuseEarlyEnd(stored.firstDueOn, endsOn);
      for (const place of joining) refuseArchived(place, 'class');
      await changeSchedules(ctx, { kindergartenId, id }, async () => {
        await db
          .updateTable('assignments')
          .set({
            classIds: classIds ? toJson([...new Set(classIds)]) : stored.classIds,
            endsOn,
            pauses: pauses && toJson(pauses),
          })
          .where('id', '=', id)
          .execute();
        if (!classIds) return;
        await deleteUnstarted(db)
          .where('assignmentId', '=', id)
          .where('classId', 'not in', classIds)
          .where('dueOn', '>=', todayAt(ctx, kindergartenId))
          .execute();
      });
      return readAssignment(ctx, { id });
    },
    again: 'getAssignment',
  }),

  ...write('deleteAssignment', {
    allow: (ctx, { id }) => openLocked(ctx, 'assignments', id),
    async run(ctx, { id }, { kindergartenId }) {
      const { db } = ctx;
      await beginChange(db, kindergartenId);
      await deleteUnstarted(db).where('assignmentId', '=', id).execute();
      if ((await readAssignment(ctx, { id })).begun)
        throw wrongState('One of its checks has been begun. End the assignment instead');
      await db.deleteFrom('excusedChecks').where('assignmentId', '=', id).execute();
      await db.deleteFrom('assignments').where('id', '=', id).execute();
    },
  }),
};
