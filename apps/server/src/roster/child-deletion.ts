import { lockRoster } from './guards';
import { placeChildren } from './placement';
import { open } from '../access';
import { audit } from '../kernel/audit';
import { read, write } from '../kernel/handler';
import { forgetConflicts } from '../kernel/receipts';
import { deleteCopiesBeside, sharedWithOthers } from '../observations/removal';
import { detachFromChild } from '../uploads/attachments';

export const childDeletionHandlers = {
  ...read('countChildRecords', {
    allow: (ctx, { id }) => open(ctx, 'children', id, 'child.delete'),
    run: async ({ db }, { id }) => ({
      ...(await db
        .selectNoFrom(eb =>
          (['assessments', 'observations', 'growthBooks', 'threads'] as const).map(table =>
            eb
              .selectFrom(table)
              .select(eb.fn.countAll().as('count'))
              .where('childId', '=', id)
              .as(table)
          )
        )
        .$castTo<Record<'assessments' | 'observations' | 'growthBooks' | 'threads', number>>()
        .executeTakeFirstOrThrow()),
      shared: await sharedWithOthers(db, id),
    }),
  }),

  ...write('deleteChild', {
    allow: (ctx, { id }) => open(ctx, 'children', id, 'child.delete'),
    async run(ctx, { id, allCopies }, { kindergartenId }) {
      const { db } = ctx;
      await lockRoster(db, kindergartenId);
      await placeChildren(ctx, kindergartenId, [id], { archived: true });
      if (allCopies) await deleteCopiesBeside(ctx, id);
      await detachFromChild(ctx, id);
      const assessments = await db
        .selectFrom('assessments')
        .select('id')
        .where('childId', '=', id)
        .execute();
      await forgetConflicts(
        db,
        assessments.map(row => row.id)
      );
      // The child's records go by cascade.
      await db.deleteFrom('children').where('id', '=', id).execute();
      await audit(ctx, kindergartenId, 'child.delete', id);
      ctx.afterCommit.push(ctx.services.database.scrub);
    },
  }),
};
