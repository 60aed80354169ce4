import { badField, wrongState } from '@sprout/core';

import { insertChildren, newChildRow, presentChild, refuseFutureBirth } from './child-store';
import { demandClassesOf, lockRoster, refuseArchived } from './guards';
import { demand } from '../access';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { write } from '../kernel/handler';

async function childrenById(db: Db, ids: string[]): Promise<Map<string, Tables['children']>> {
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('children').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map(row => [row.id, row]));
}

export const childBatchHandlers = write('createChildren', {
  allow(ctx, { kindergartenId, children }) {
    demand(ctx.caller, 'class.manage', { kindergartenId });
    const classIds = new Set(children.map(child => child.classId));
    return demandClassesOf(ctx.db, kindergartenId, [...classIds]);
  },
  async run(ctx, { kindergartenId, children }, classes) {
    await lockRoster(ctx.db, kindergartenId);
    for (const schoolClass of classes) refuseArchived(schoolClass, 'class');
    const rows = children.map(child => newChildRow(ctx, kindergartenId, child));
    const ids = new Set<string>();
    for (const [index, { id, birthDate }] of rows.entries()) {
      refuseFutureBirth(ctx, kindergartenId, birthDate, `children.${index}.birthDate`);
      if (ids.has(id)) throw badField(`children.${index}.id`, 'Is in the list twice');
      ids.add(id);
    }

    // As with one child, an id that the caller has stored before is answered and left unchanged.
    const stored = await childrenById(ctx.db, [...ids]);
    for (const child of stored.values()) {
      if (child.createdBy !== ctx.caller.userId || child.kindergartenId !== kindergartenId)
        throw wrongState('That id is taken');
    }
    await insertChildren(
      ctx,
      rows.filter(({ id }) => !stored.has(id))
    );
    return { children: rows.map(row => presentChild(stored.get(row.id) ?? row)) };
  },
  receiptId: ({ children }) => children.map(child => child.id).join(' '),
  async again({ db, caller }, receipt) {
    const ids = receipt.id.split(' ');
    const stored = await childrenById(db, ids);
    const children = ids.flatMap(id => stored.get(id) ?? []);
    for (const child of children) demand(caller, 'child.read', child);
    return { children: children.map(presentChild) };
  },
});
