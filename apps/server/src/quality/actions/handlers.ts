import {
  actionDueOn,
  ApiError,
  badField,
  longDay,
  mergeEdit,
  notFound,
  type Action,
  type ParsedInputOf,
} from '@sprout/core';

import { closingOf, OPEN, replaceProof } from './closing';
import { COUNTED_COLUMNS, recount } from './counts';
import { demandOwner } from './owners';
import { releaseActionItems } from './release';
import { holdPhotos, presentAction, readAction, selectActions, type ActionRow } from './store';
import { demand, open, openIn } from '../../access';
import { flag } from '../../db/database';
import { fetchPage, mapPage, newestFirst, type Ordering } from '../../db/paging';
import { toJson } from '../../db/tables/common';
import { authored, todayAt, type Context, type WriteContext } from '../../kernel/context';
import { read, write } from '../../kernel/handler';
import { refuseArchived } from '../../roster/guards';
import { allowList } from '../list-scope';
import { beginChange } from '../revision';

const BY_DUE_DATE: Ordering = { by: ['a.dueOn', 'a.seq', 'a.id'] };

/** Checks a right on several items, and answers their kindergarten. */
async function allowEach({ db, caller }: Context, ids: string[], action: Action): Promise<string> {
  const scopes = await db
    .selectFrom('actionItems')
    .select(['kindergartenId', 'classId'])
    .where('id', 'in', ids)
    .execute();
  for (const scope of scopes) demand(caller, action, scope);
  const [first] = scopes;
  if (!first || scopes.length < new Set(ids).size) throw notFound('action item');
  if (scopes.some(scope => scope.kindergartenId !== first.kindergartenId))
    throw badField('ids', 'Must all be of one kindergarten');
  return first.kindergartenId;
}

/** Reads the items once no submit of their records can come between. */
async function readForChange(
  { db }: WriteContext,
  kindergartenId: string,
  ids: string[]
): Promise<ActionRow[]> {
  await beginChange(db, kindergartenId);
  return db.selectFrom('actionItems').selectAll().where('id', 'in', ids).execute();
}

function refuseDueBeforeVisit(dueOn: string | undefined, rows: readonly ActionRow[]): void {
  if (dueOn === undefined) return;
  const early = rows.find(row => row.recordId && dueOn !== row.dueOn && dueOn < row.raisedOn);
  if (early)
    throw badField('dueOn', `It cannot be due before it was found, on ${longDay(early.raisedOn)}`);
}

function refuseChangedPlans(
  { replaces = [], assigneeId, dueOn }: ParsedInputOf<'planActionItems'>,
  rows: readonly ActionRow[]
): void {
  const clashes = replaces.flatMap(({ id, ...seen }) => {
    const row = rows.find(each => each.id === id);
    const clash = row && mergeEdit(row, { assigneeId, dueOn }, seen).clashes[0];
    return clash ? [{ field: id, stored: clash.stored }] : [];
  });
  if (clashes.length > 0)
    throw new ApiError('wrong_state', 'Somebody else has changed some of these', { clashes });
}

/** Stores a change to each item, with its counts and its photos. */
async function change(
  ctx: WriteContext,
  rows: readonly ActionRow[],
  changesOf: (row: ActionRow) => Partial<ActionRow>
): Promise<void> {
  const changed: ActionRow[] = [];
  for (const row of rows) {
    const after = await ctx.db
      .updateTable('actionItems')
      .set(changesOf(row))
      .where('id', '=', row.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await holdPhotos(ctx, row.id, row, after);
    changed.push(after);
  }
  await recount(ctx.db, rows, changed);
}

export const actionHandlers = {
  ...write('createActionItem', {
    allow: (ctx, { classId }) => open(ctx, 'places', classId, 'quality.manage'),
    async run(ctx, { classId, text, critical = false, assigneeId = null, ...input }, place) {
      refuseArchived(place, place.isArea ? 'area' : 'class');
      const { kindergartenId } = place;
      await beginChange(ctx.db, kindergartenId);
      await demandOwner(ctx.db, assigneeId, [{ classId, assigneeId: null }]);
      const today = todayAt(ctx, kindergartenId);
      const { id, createdBy, seq } = authored(ctx, input.id);
      const row = {
        ...OPEN,
        id,
        createdBy,
        seq,
        kindergartenId,
        classId,
        text,
        assigneeId,
        critical: flag(critical),
        repeat: flag(false),
        raisedOn: today,
        dueOn: input.dueOn ?? actionDueOn(critical, today, today),
        raterPhotoUrls: toJson([]),
        photoUrls: toJson([]),
      };
      await ctx.db.insertInto('actionItems').values(row).execute();
      await recount(ctx.db, [], [row]);
      return readAction(ctx, row);
    },
    creates: 'actionItems',
    again: 'getActionItem',
  }),

  ...read('listActionItems', {
    allow: (ctx, input) => allowList(ctx, 'a', input),
    async run(ctx, input, inScope) {
      const { kindergartenId, status, late, critical, assigneeId, unassigned } = input;
      const today = todayAt(ctx, kindergartenId);
      let query = selectActions(ctx.db).where(inScope);
      if (status) query = query.where('a.status', '=', status);
      if (critical !== undefined) query = query.where('a.critical', '=', flag(critical));
      if (assigneeId) query = query.where('a.assigneeId', '=', assigneeId);
      if (unassigned !== undefined)
        query = query.where('a.assigneeId', unassigned ? 'is' : 'is not', null);
      if (late) query = query.where('a.status', '=', 'open').where('a.dueOn', '<', today);
      else if (late === false)
        query = query.where(eb => eb('a.status', '=', 'done').or('a.dueOn', '>=', today));
      const ordering =
        status || late ? { ...BY_DUE_DATE, descending: status === 'done' } : newestFirst('a');
      return mapPage(await fetchPage(query, input, ordering), row => presentAction(row, today));
    },
  }),

  ...read('getActionItem', {
    allow: (ctx, { id }) => open(ctx, 'actionItems', id),
    run: readAction,
  }),

  ...write('updateActionItem', {
    async allow(ctx, { id, text, assigneeId, dueOn, critical, classId }) {
      const edits = [text, assigneeId, dueOn, critical, classId].some(field => field !== undefined);
      const item = await open(
        ctx,
        'actionItems',
        id,
        edits ? 'quality.manage' : 'actionItem.close'
      );
      if (classId) await openIn(ctx, item.kindergartenId, 'places', classId);
      return item;
    },
    async run(ctx, input, { kindergartenId, scope }) {
      const { id, status, text, assigneeId, dueOn, critical } = input;
      const [stored] = await readForChange(ctx, kindergartenId, [id]);
      if (!stored) throw notFound('action item');
      const { classId = stored.classId } = input;
      const moves = classId !== stored.classId;
      if (moves && stored.recordId) throw badField('classId', 'A finding stays where it was found');
      const reopens = status === 'open' && stored.status === 'done';
      if (reopens) demand(ctx.caller, 'quality.manage', scope);
      await demandOwner(ctx.db, assigneeId, [{ ...stored, classId }]);
      refuseDueBeforeVisit(dueOn, [stored]);

      const amendsOwn = stored.status === 'done' && stored.doneBy === ctx.caller.userId;
      await change(ctx, [stored], row => ({
        classId,
        text,
        assigneeId,
        dueOn,
        critical: critical === undefined ? undefined : flag(critical),
        ...(status === 'done' && !amendsOwn
          ? closingOf(ctx, row, input)
          : replaceProof(row, input)),
        ...(reopens && OPEN),
      }));
      // Its owner may have left since it was closed, or not teach where it has moved.
      if (reopens || moves) await releaseActionItems(ctx, kindergartenId);
      return readAction(ctx, { id });
    },
    again: 'getActionItem',
  }),

  ...write('planActionItems', {
    allow: (ctx, { ids }) => allowEach(ctx, ids, 'quality.manage'),
    async run(ctx, input, kindergartenId) {
      const { ids, assigneeId, dueOn } = input;
      if (assigneeId === undefined && dueOn === undefined) return;
      const stored = await readForChange(ctx, kindergartenId, ids);
      refuseChangedPlans(input, stored);
      await demandOwner(ctx.db, assigneeId, stored);
      refuseDueBeforeVisit(dueOn, stored);
      const changed = await ctx.db
        .updateTable('actionItems')
        .set({ assigneeId, dueOn })
        .where('id', 'in', ids)
        .returning(COUNTED_COLUMNS)
        .execute();
      await recount(ctx.db, stored, changed);
    },
  }),

  ...write('closeActionItems', {
    allow: (ctx, { ids }) => allowEach(ctx, ids, 'actionItem.close'),
    async run(ctx, { ids, ...proof }, kindergartenId) {
      const stored = await readForChange(ctx, kindergartenId, ids);
      await change(ctx, stored, row => closingOf(ctx, row, proof));
    },
  }),
};
