import { badField, notFound } from '@sprout/core';

import { recount } from './counts';
import { holdPhotos, presentAction, readAction, selectActions, type ActionRow } from './store';
import { demand, mayBeGiven, open } from '../../access';
import { fetchPage, mapPage, newestFirst, type Ordering } from '../../db/paging';
import { toJson } from '../../db/tables/common';
import { instantOf, todayAt, type WriteContext } from '../../kernel/context';
import { read, write } from '../../kernel/handler';
import { allowList } from '../list-scope';
import { beginChange } from '../revision';

const BY_DUE_DATE: Ordering = { by: ['a.dueOn', 'a.seq', 'a.id'] };

/** Reads the items once no submit of their records can come between. */
async function readForChange(
  { db }: WriteContext,
  kindergartenId: string,
  ids: string[]
): Promise<ActionRow[]> {
  await beginChange(db, kindergartenId);
  return db.selectFrom('actionItems').selectAll().where('id', 'in', ids).execute();
}

export const actionHandlers = {
  ...read('listActionItems', {
    allow: (ctx, input) => allowList(ctx, 'a', input),
    async run(ctx, { kindergartenId, status, late, ...page }, inScope) {
      const today = todayAt(ctx, kindergartenId);
      let query = selectActions(ctx.db).where(inScope);
      if (status) query = query.where('a.status', '=', status);
      if (late) query = query.where('a.status', '=', 'open').where('a.dueOn', '<', today);
      else if (late === false)
        query = query.where(eb => eb('a.status', '=', 'done').or('a.dueOn', '>=', today));
      const ordering =
        status || late ? { ...BY_DUE_DATE, descending: status === 'done' } : newestFirst('a');
      return mapPage(await fetchPage(query, page, ordering), row => presentAction(row, today));
    },
  }),

  ...read('getActionItem', {
    allow: (ctx, { id }) => open(ctx, 'actionItems', id),
    run: readAction,
  }),

  ...write('updateActionItem', {
    async allow(ctx, { id, text, assigneeId, dueOn }) {
      const edits = [text, assigneeId, dueOn].some(field => field !== undefined);
      return open(ctx, 'actionItems', id, edits ? 'quality.manage' : 'actionItem.close');
    },
    async run(ctx, { id, note, photoUrls, ...fields }, { kindergartenId, scope }) {
      const [stored] = await readForChange(ctx, kindergartenId, [id]);
      if (!stored) throw notFound('action item');
      const { status = stored.status, dueOn = stored.dueOn, assigneeId } = fields;
      if (status === 'open' && stored.status === 'done')
        demand(ctx.caller, 'quality.manage', scope);
      if (
        assigneeId &&
        assigneeId !== stored.assigneeId &&
        !(await mayBeGiven(ctx.db, assigneeId, 'actionItem.close', scope))
      )
        throw badField('assigneeId', 'Must be a teacher of this class or a principal');

      const changes = {
        ...fields,
        note: note === undefined ? stored.note : note || null,
        photoUrls: photoUrls ? toJson([...new Set(photoUrls)]) : stored.photoUrls,
        doneAt: status === 'done' ? (stored.doneAt ?? instantOf(ctx)) : null,
      };
      await ctx.db.updateTable('actionItems').set(changes).where('id', '=', id).execute();
      await recount(ctx.db, [stored], [{ ...stored, status, dueOn }]);
      await holdPhotos(ctx, id, stored, { ...stored, photoUrls: changes.photoUrls });
      return readAction(ctx, { id });
    },
    again: 'getActionItem',
  }),

  ...write('closeActionItems', {
    async allow({ db, caller }, { ids }) {
      const scopes = await db
        .selectFrom('actionItems')
        .select(['kindergartenId', 'classId'])
        .where('id', 'in', ids)
        .execute();
      for (const scope of scopes) demand(caller, 'actionItem.close', scope);
      const [first] = scopes;
      if (!first || scopes.length < new Set(ids).size) throw notFound('action item');
      if (scopes.some(scope => scope.kindergartenId !== first.kindergartenId))
        throw badField('ids', 'Must all be of one kindergarten');
      return first.kindergartenId;
    },
    async run(ctx, { ids, note, photoUrls = [] }, kindergartenId) {
      const stored = await readForChange(ctx, kindergartenId, ids);
      const closing = stored.filter(row => row.status === 'open');
      if (closing.length === 0) return;
      const photos = photoUrls.length > 0 ? toJson([...new Set(photoUrls)]) : undefined;
      await ctx.db
        .updateTable('actionItems')
        .set({ status: 'done', doneAt: instantOf(ctx), note: note || undefined, photoUrls: photos })
        .where('id', 'in', ids)
        .where('status', '=', 'open')
        .execute();
      await recount(
        ctx.db,
        closing,
        closing.map(row => ({ ...row, status: 'done' }))
      );
      if (!photos) return;
      for (const row of closing) await holdPhotos(ctx, row.id, row, { ...row, photoUrls: photos });
    },
  }),
};
