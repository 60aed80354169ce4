import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { InputOf, SchoolClass } from '@sprout/core';

import { demand, demandReach, open, openLocked, within } from '../access';
import { flag, type Db, type Flag } from '../db/database';
import { fetchPage, mapPage } from '../db/paging';
import { sortNameOf } from '../db/sort-name';
import type { Tables } from '../db/tables';
import type { Context, WriteContext } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { settleScheduleFor } from '../quality/class-changes';

const selectClasses = (db: Db) =>
  db
    .selectFrom('classes')
    .selectAll()
    .select(
      sql<number>`(select count(*) from children where "classId" = classes.id and archived = 0)`.as(
        'childCount'
      )
    );

const present = ({
  id,
  kindergartenId,
  name,
  ageBand,
  archived,
  childCount,
}: Omit<SchoolClass, 'archived'> & { archived: Flag }): SchoolClass => ({
  id,
  kindergartenId,
  name,
  ageBand,
  archived: archived === 1,
  childCount,
});

const readClass = async ({ db }: Context, { id }: { id: string }): Promise<SchoolClass> =>
  present(await selectClasses(db).where('id', '=', id).executeTakeFirstOrThrow());

export async function changeClass(
  ctx: WriteContext,
  stored: Tables['classes'],
  changes: Pick<InputOf<'updateClass'>, 'name' | 'ageBand' | 'archived'>
): Promise<void> {
  const { name = stored.name, ageBand = stored.ageBand } = changes;
  const archived = changes.archived === undefined ? stored.archived : flag(changes.archived);
  if (archived !== stored.archived) await settleScheduleFor(ctx, stored, archived === 1);
  await ctx.db
    .updateTable('classes')
    .set({ name, sortName: sortNameOf(name), ageBand, archived })
    .where('id', '=', stored.id)
    .execute();
}

export const classHandlers = {
  ...write('createClass', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'class.manage', { kindergartenId }),
    async run({ db, caller }, { id = randomUUID(), ...fields }) {
      const row = {
        id,
        ...fields,
        sortName: sortNameOf(fields.name),
        archived: flag(false),
        createdBy: caller.userId,
      };
      await db.insertInto('classes').values(row).execute();
      return present({ ...row, childCount: 0 });
    },
    creates: 'classes',
    again: 'getClass',
  }),

  ...read('listClasses', {
    allow: (ctx, { kindergartenId }) => demandReach(ctx.caller, 'class.read', kindergartenId),
    async run({ db }, { kindergartenId, archived, ...page }, reach) {
      let query = selectClasses(db)
        .where('kindergartenId', '=', kindergartenId)
        .where(within(reach, 'classes.id'));
      if (archived !== undefined) query = query.where('archived', '=', flag(archived));
      return mapPage(
        await fetchPage(query, page, { by: ['classes.sortName', 'classes.id'] }),
        present
      );
    },
  }),

  ...read('getClass', { allow: (ctx, { id }) => open(ctx, 'classes', id), run: readClass }),

  ...write('updateClass', {
    allow: (ctx, { id }) => openLocked(ctx, 'classes', id, 'class.manage'),
    async run(ctx, changes, stored) {
      await changeClass(ctx, stored, changes);
      return readClass(ctx, stored);
    },
    again: 'getClass',
  }),
};
