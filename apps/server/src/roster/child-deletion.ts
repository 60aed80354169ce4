import { lockRoster } from './guards';
import { placeChildren } from './placement';
import { open } from '../access';
import { audit } from '../kernel/audit';
import { read, write } from '../kernel/handler';
import { forgetConflicts } from '../kernel/receipts';
import { detachFromChild } from '../uploads/attachments';

export const childDeletionHandlers = {
  ...read('countChildRecords', {
    allow: (ctx, { id }) => open(ctx, 'children', id, 'child.delete'),
    run: ({ db }, { id }) =>
      db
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
        .executeTakeFirstOrThrow(),
  }),

  ...write('deleteChild', {
    allow: (ctx, { id }) => open(ctx, 'children', id, 'child.delete'),
    async run(ctx, { id }, { kindergartenId }) {
      const { db } = ctx;
      await lockRoster(db, kindergartenId);
      await placeChildren(db, [id], { archived: true });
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
    },
  }),
};
