import {
  badField,
  dueDatesFrom,
  LIMITS,
  WORKING_DAYS,
  wrongState,
  type ParsedInputOf,
  type SelfCheckAssignment,
} from '@sprout/core';

import { changeSchedules, deleteUnstarted, makeOwedChecks } from './checks';
import { presentAssignment, selectAssignments } from './store';
import { demand, open, openIn, openLocked } from '../../access';
import { fetchPage, mapPage, newestFirst } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { fromJson, toJson } from '../../db/tables/common';
import { authored, todayAt, type Context, type WriteContext } from '../../kernel/context';
import { read, write } from '../../kernel/handler';
import { refuseArchived } from '../../roster/guards';
import { demandPlacesOf } from '../places';
import { beginChange } from '../revision';

async function readAssignment(ctx: Context, { id }: { id: string }): Promise<SelfCheckAssignment> {
  const row = await selectAssignments(ctx.db).where('a.id', '=', id).executeTakeFirstOrThrow();
  return presentAssignment(row, todayAt(ctx, row.kindergartenId));
}

type Plan = ParsedInputOf<'createAssignment'>;

function refuseEarlyEnd({ firstDueOn, endsOn = null }: Pick<Plan, 'firstDueOn' | 'endsOn'>): void {
  if (endsOn !== null && endsOn < firstDueOn)
    throw badField('endsOn', 'Must not be before the first due date');
}

const weekdaysOf = ({ repeat, weekdays }: Plan): number[] | null =>
  repeat === 'daily' ? [...new Set(weekdays ?? WORKING_DAYS)].sort() : null;

/** The columns of a plan that starts afresh, and so owes its checks from its first due date. */
function startingColumns(plan: Plan, template: Tables['forms'], today: string) {
  const { firstDueOn, repeat, endsOn = null } = plan;
  const weekdays = weekdaysOf(plan);
  const classIds = [...new Set(plan.classIds)];
  if (template.kind !== 'selfcheck') throw badField('templateId', 'Must be a self-check');
  refuseArchived(template, 'checklist');
  refuseEarlyEnd(plan);
  const dates = dueDatesFrom(
    { firstDueOn, repeat, weekdays, endsOn, pauses: [] },
    firstDueOn,
    today
  );
  if (dates.filter(date => date < today).length * classIds.length > LIMITS.pastChecks) {
    const most = LIMITS.pastChecks.toLocaleString('en');
    throw badField('firstDueOn', `Is too long ago: at most ${most} checks may start overdue`);
  }
  return {
    templateId: template.id,
    classIds: toJson(classIds),
    firstDueOn,
    repeat,
    weekdays: weekdays && toJson(weekdays),
    endsOn,
    pendingFrom: firstDueOn < today ? firstDueOn : today,
    settledOn: today,
  };
}

/** Takes back all of an assignment's checks, which is refused once one has been begun. */
async function clearChecks(ctx: WriteContext, id: string, kindergartenId: string): Promise<void> {
  await beginChange(ctx.db, kindergartenId);
  await deleteUnstarted(ctx.db).where('assignmentId', '=', id).execute();
  if ((await readAssignment(ctx, { id })).begun)
    throw wrongState('One of its checks has been begun. End this assignment, and make another');
  await ctx.db.deleteFrom('excusedChecks').where('assignmentId', '=', id).execute();
}

const rhythmOf = (plan: Plan): string =>
  [plan.templateId, plan.firstDueOn, plan.repeat, weekdaysOf(plan)].join();

export const assignmentHandlers = {
  ...write('createAssignment', {
    async allow(ctx, { templateId, classIds }) {
      const template = await open(ctx, 'forms', templateId, 'quality.manage');
      return { template, places: await demandPlacesOf(ctx.db, template.kindergartenId, classIds) };
    },
    async run(ctx, plan, { template, places }) {
      const { kindergartenId } = template;
      const columns = startingColumns(plan, template, todayAt(ctx, kindergartenId));
      for (const place of places) refuseArchived(place, 'class');
      await beginChange(ctx.db, kindergartenId);
      const row = authored(ctx, plan.id);
      await ctx.db
        .insertInto('assignments')
        .values({ ...row, ...columns, kindergartenId, pauses: toJson([]) })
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
      return mapPage(await fetchPage(query, page, newestFirst('a')), row =>
        presentAssignment(row, today)
      );
    },
  }),

  ...read('getAssignment', {
    allow: (ctx, { id }) => open(ctx, 'assignments', id),
    run: readAssignment,
  }),

  ...write('updateAssignment', {
    async allow(ctx, { id, templateId, classIds = [] }) {
      const row = await openLocked(ctx, 'assignments', id);
      const joining = classIds.filter(each => !fromJson(row.classIds).includes(each));
      return {
        template: await openIn(ctx, row.kindergartenId, 'forms', templateId ?? row.templateId),
        joining: await demandPlacesOf(ctx.db, row.kindergartenId, joining),
      };
    },
    async run(ctx, { id, ...changes }, { template, joining }) {
      const { kindergartenId } = template;
      const today = todayAt(ctx, kindergartenId);
      const before = await readAssignment(ctx, { id });
      const sent = Object.entries(changes).filter(([, value]) => value !== undefined);
      const plan = { ...before, ...Object.fromEntries(sent) };
      const update = ctx.db
        .updateTable('assignments')
        .set({ pauses: toJson(plan.pauses) })
        .where('id', '=', id);
      if (plan.classIds.length === 0) throw badField('classIds', 'Choose a class');
      for (const place of joining) refuseArchived(place, 'class');

      if (rhythmOf(plan) !== rhythmOf(before)) {
        await clearChecks(ctx, id, kindergartenId);
        await update.set(startingColumns(plan, template, today)).execute();
        await makeOwedChecks(ctx, kindergartenId);
        return readAssignment(ctx, { id });
      }
      refuseEarlyEnd({ ...plan, endsOn: changes.endsOn });
      await changeSchedules(ctx, { kindergartenId, id }, async () => {
        const classIds = [...new Set(plan.classIds)];
        await update.set({ classIds: toJson(classIds), endsOn: plan.endsOn }).execute();
        await deleteUnstarted(ctx.db)
          .where('assignmentId', '=', id)
          .where('classId', 'not in', classIds)
          .where('dueOn', '>=', today)
          .execute();
      });
      return readAssignment(ctx, { id });
    },
    again: 'getAssignment',
  }),

  ...write('deleteAssignment', {
    allow: (ctx, { id }) => openLocked(ctx, 'assignments', id),
    async run(ctx, { id }, { kindergartenId }) {
      await clearChecks(ctx, id, kindergartenId);
      await ctx.db.deleteFrom('assignments').where('id', '=', id).execute();
    },
  }),
};
