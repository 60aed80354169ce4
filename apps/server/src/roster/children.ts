import { badField, noAccess, notFound } from '@sprout/core';

import {
  hasNoGuardian,
  insertChildren,
  newChildRow,
  presentChild,
  refuseFutureBirth,
} from './child-store';
import { lockRoster, refuseArchived } from './guards';
import { placeChildren } from './placement';
import { can, demand, demandReach, locate, open, openIn, within, type Reach } from '../access';
import { flag } from '../db/database';
import { mapPage, precompiledPage } from '../db/paging';
import type { Placeholders } from '../db/precompiled';
import { sortNameOf } from '../db/sort-name';
import { read, write } from '../kernel/handler';
import { replaceAttachments } from '../uploads/attachments';

type ChildFilter = Pick<Reach, keyof Reach> & {
  classId: string | undefined;
  archived: boolean | undefined;
  withoutGuardian: boolean;
  ownChildIds: string[];
};

const childrenPage = precompiledPage(
  { by: ['sortName', 'id'] },
  (db, filter: Placeholders<ChildFilter>) => {
    const { kindergartenId, classId, archived, ownChildIds } = filter;
    return db
      .selectFrom('children')
      .select(['id', 'kindergartenId', 'classId', 'name', 'sortName'])
      .select(['birthDate', 'sex', 'photoUrl', 'archived'])
      .where(classId ? 'classId' : 'kindergartenId', '=', classId ?? kindergartenId)
      .where(within(filter, 'classId', 'id'))
      .$if(filter.withoutGuardian, query => query.where(hasNoGuardian))
      .where(eb => {
        const asked = eb('archived', '=', flag(archived ?? false));
        return archived === undefined && ownChildIds.length > 0
          ? asked.or('id', 'in', ownChildIds)
          : asked;
      });
  }
);

export const childHandlers = {
  ...write('createChild', {
    allow: (ctx, { classId }) => open(ctx, 'classes', classId, 'child.write'),
    async run(ctx, child, schoolClass) {
      refuseArchived(schoolClass, 'class');
      refuseFutureBirth(ctx, schoolClass.kindergartenId, child.birthDate);
      const row = newChildRow(ctx, schoolClass.kindergartenId, child);
      await insertChildren(ctx, [row]);
      return presentChild(row);
    },
    creates: 'children',
    again: 'getChild',
  }),

  ...read('listChildren', {
    async allow({ db, caller }, { kindergartenId, classId }) {
      if (classId === undefined) {
        if (kindergartenId === undefined)
          throw badField('classId', 'Name a class or a kindergarten');
        return demandReach(caller, 'child.read', kindergartenId);
      }
      const schoolClass = await locate(db, 'classes', classId);
      if (!schoolClass) throw notFound('class');
      const reach = demandReach(caller, 'child.read', schoolClass.kindergartenId);
      if (can(caller, 'class.read', schoolClass.scope)) return reach;
      // A family has left the class of its archived child, and still finds the child there.
      const own = await db
        .selectFrom('children')
        .select('id')
        .where('classId', '=', classId)
        .where(within(reach, 'classId', 'id'))
        .executeTakeFirst();
      if (!own) throw noAccess();
      return reach;
    },
    async run({ db, caller }, { classId, archived, withoutGuardian = false, ...page }, reach) {
      const ownChildIds = caller.grants.flatMap(grant =>
        grant.kindergartenId === reach.kindergartenId ? grant.childIds : []
      );
      const filter = { ...reach, classId, archived, withoutGuardian, ownChildIds };
      return mapPage(await childrenPage(db, filter, page), presentChild);
    },
  }),

  ...read('getChild', {
    allow: (ctx, { id }) => open(ctx, 'children', id),
    run: (_ctx, _input, child) => presentChild(child),
  }),

  ...write('updateChild', {
    async allow(ctx, { id, classId }) {
      await lockRoster(ctx.db, (await open(ctx, 'children', id, 'child.write')).kindergartenId);
      const child = await open(ctx, 'children', id, 'child.write');
      const moving = classId !== undefined && classId !== child.classId;
      return {
        child,
        target: moving
          ? await openIn(ctx, child.kindergartenId, 'classes', classId, 'child.write')
          : undefined,
      };
    },
    async run(ctx, input, { child, target }) {
      const {
        id,
        name = child.name,
        birthDate = child.birthDate,
        sex = child.sex,
        photoUrl = child.photoUrl,
      } = input;
      if (target) refuseArchived(target, 'class');
      refuseFutureBirth(ctx, child.kindergartenId, input.birthDate);
      await replaceAttachments(
        ctx,
        { kind: 'children', id, childId: id },
        [child.photoUrl],
        [photoUrl],
        'photoUrl'
      );
      await placeChildren(ctx, child.kindergartenId, [id], {
        classId: target?.id,
        archived: input.archived,
      });
      return presentChild(
        await ctx.db
          .updateTable('children')
          .set({ name, sortName: sortNameOf(name), birthDate, sex, photoUrl })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow()
      );
    },
    again: 'getChild',
  }),

  ...write('updateChildren', {
    async allow(ctx, { childIds, classId }) {
      const { kindergartenId } = await open(ctx, 'children', childIds[0] ?? '', 'child.write');
      await lockRoster(ctx.db, kindergartenId);
      const children = await ctx.db
        .selectFrom('children')
        .select(['kindergartenId', 'classId'])
        .where('id', 'in', childIds)
        .execute();
      for (const child of children) {
        if (child.kindergartenId !== kindergartenId) throw noAccess();
        demand(ctx.caller, 'child.write', child);
      }
      if (children.length < new Set(childIds).size) throw notFound('child');
      const target =
        classId === undefined
          ? undefined
          : await openIn(ctx, kindergartenId, 'classes', classId, 'child.write');
      return { kindergartenId, target };
    },
    async run(ctx, { childIds, classId, archived }, { kindergartenId, target }) {
      if (target) refuseArchived(target, 'class');
      await placeChildren(ctx, kindergartenId, childIds, { classId, archived });
    },
  }),
};
