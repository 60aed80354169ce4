import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { badField, type Area } from '@sprout/core';

import { releaseActionItems } from './actions/release';
import { settleScheduleFor } from './class-changes';
import { beginChange } from './revision';
import { demand, demandReach, open, openLocked, within } from '../access';
import { flag, type Db } from '../db/database';
import { fetchPage, mapPage } from '../db/paging';
import { sortNameOf } from '../db/sort-name';
import type { Tables } from '../db/tables';
import type { Context, WriteContext } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { lockRoster } from '../roster/guards';

type AreaRow = Tables['areas'];

const selectAreas = (db: Db) =>
  db
    .selectFrom('areas')
    .selectAll()
    .select(
      sql<string | null>`(
        select string_agg(m."userId", ',') from "areaMembers" a
        join memberships m on m.id = a."membershipId" where a."areaId" = areas.id
      )`.as('memberIds')
    );

const present = (row: AreaRow & { memberIds: string | null }): Area => ({
  id: row.id,
  kindergartenId: row.kindergartenId,
  name: row.name,
  archived: row.archived === 1,
  memberIds: row.memberIds?.split(',').sort() ?? [],
});

const readArea = async ({ db }: Context, { id }: { id: string }): Promise<Area> =>
  present(await selectAreas(db).where('id', '=', id).executeTakeFirstOrThrow());

async function nameTeachers(
  { db }: WriteContext,
  { id: areaId, kindergartenId }: AreaRow,
  userIds: readonly string[]
): Promise<void> {
  await db.deleteFrom('areaMembers').where('areaId', '=', areaId).execute();
  if (userIds.length === 0) return;
  const teachers = await db
    .selectFrom('memberships')
    .select('id')
    .where(eb => eb.and({ kindergartenId, role: 'teacher', status: 'active' }))
    .where('userId', 'in', userIds)
    .execute();
  if (teachers.length < new Set(userIds).size)
    throw badField('memberIds', 'Only teachers of this kindergarten can look after an area');
  await db
    .insertInto('areaMembers')
    .values(teachers.map(({ id }) => ({ areaId, membershipId: id })))
    .execute();
}

export const areaHandlers = {
  ...write('createArea', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'quality.manage', { kindergartenId }),
    async run(ctx, { id = randomUUID(), kindergartenId, name, memberIds = [] }) {
      await lockRoster(ctx.db, kindergartenId);
      await beginChange(ctx.db, kindergartenId);
      const area = {
        id,
        kindergartenId,
        name,
        sortName: sortNameOf(name),
        archived: flag(false),
        createdBy: ctx.caller.userId,
      };
      await ctx.db.insertInto('areas').values(area).execute();
      await nameTeachers(ctx, area, memberIds);
      return readArea(ctx, area);
    },
    creates: 'areas',
    again: 'getArea',
  }),

  ...read('listAreas', {
    allow: (ctx, { kindergartenId }) => demandReach(ctx.caller, 'quality.read', kindergartenId),
    async run({ db }, { kindergartenId, archived, ...page }, reach) {
      let query = selectAreas(db)
        .where('kindergartenId', '=', kindergartenId)
        .where(within(reach, 'areas.id'));
      if (archived !== undefined) query = query.where('archived', '=', flag(archived));
      return mapPage(await fetchPage(query, page, { by: ['areas.sortName', 'areas.id'] }), present);
    },
  }),

  ...read('getArea', { allow: (ctx, { id }) => open(ctx, 'areas', id), run: readArea }),

  ...write('updateArea', {
    allow: (ctx, { id }) => openLocked(ctx, 'areas', id, 'quality.manage'),
    async run(ctx, input, area) {
      const { id, name = area.name, memberIds } = input;
      await lockRoster(ctx.db, area.kindergartenId);
      await beginChange(ctx.db, area.kindergartenId);
      const archived = input.archived === undefined ? area.archived : flag(input.archived);
      if (archived !== area.archived) await settleScheduleFor(ctx, area, archived === 1);
      await ctx.db
        .updateTable('areas')
        .set({ name, sortName: sortNameOf(name), archived })
        .where('id', '=', id)
        .execute();
      if (memberIds) {
        await nameTeachers(ctx, area, memberIds);
        await releaseActionItems(ctx, area.kindergartenId);
      }
      return readArea(ctx, area);
    },
    again: 'getArea',
  }),
};
