import {
  badField,
  countRollover,
  nextClassUnder,
  noAccess,
  notFound,
  type ParsedInputOf,
  type RolloverCounts,
  wrongState,
} from '@sprout/core';

import { open } from '../access';
import type { Db } from '../db/database';
import { audit } from '../kernel/audit';
import { todayAt, type WriteContext } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { changeClass } from '../roster/classes';
import { demandClassesOf, lockRoster, refuseArchived } from '../roster/guards';
import { placeChildren } from '../roster/placement';
import { addTerm } from '../terms/rules';

type Rollover = ParsedInputOf<'rollOver'>;

interface Placed {
  id: string;
  classId: string;
}

async function demandChildrenOf(db: Db, kindergartenId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const rows = await db
    .selectFrom('children')
    .select('kindergartenId')
    .where('id', 'in', ids)
    .execute();
  if (rows.some(row => row.kindergartenId !== kindergartenId)) throw noAccess();
  if (rows.length < new Set(ids).size) throw notFound('child');
}

async function checkPlan(
  db: Db,
  { id, moves, classes = [], stay = [], leave = [] }: Rollover
): Promise<void> {
  const targets = moves.flatMap(({ classId, toClassId }) =>
    toClassId === null || toClassId === classId ? [] : [toClassId]
  );
  const sources = moves.map(move => move.classId);
  const named = await demandClassesOf(db, id, [
    ...sources,
    ...targets,
    ...classes.map(each => each.id),
  ]);
  await demandChildrenOf(db, id, [...stay, ...leave]);
  if (new Set(sources).size < sources.length) throw badField('moves', 'A class is moved twice');
  const staying = new Set(stay);
  if (leave.some(childId => staying.has(childId)))
    throw badField('leave', 'A child cannot both stay and leave');
  for (const target of named.filter(each => targets.includes(each.id)))
    refuseArchived(target, 'class');
}

function refuseUnseen(children: Placed[], seen: Placed[]): void {
  const seenIn = new Map(seen.map(child => [child.id, child.classId]));
  if (
    seenIn.size === children.length &&
    children.every(child => seenIn.get(child.id) === child.classId)
  )
    return;
  throw wrongState('The roster has changed since this preview. Nothing was moved. Check it again.');
}

async function carryOut(ctx: WriteContext, children: Placed[], plan: Rollover): Promise<void> {
  // Every child's way is settled before the first moves, so nobody is carried on with the next class.
  const nextClassOf = nextClassUnder(plan);
  const moving = children.filter(child => nextClassOf(child) !== child.classId);
  for (const target of new Set(moving.map(nextClassOf))) {
    const ids = moving.filter(child => nextClassOf(child) === target).map(child => child.id);
    await placeChildren(
      ctx,
      plan.id,
      ids,
      target === null ? { archived: true } : { classId: target }
    );
  }
  for (const { id, ...changes } of plan.classes ?? []) {
    await changeClass(ctx, await open(ctx, 'classes', id), changes);
  }
  if (plan.term) await addTerm(ctx, { ...plan.term, kindergartenId: plan.id });
}

export const rolloverHandlers = {
  ...write('rollOver', {
    allow: (ctx, { id }) => open(ctx, 'kindergartens', id, 'class.manage'),
    async run(ctx, plan) {
      const { db } = ctx;
      const { id: kindergartenId, rolloverId: id } = plan;
      await lockRoster(db, kindergartenId);
      const done = await db
        .selectFrom('rollovers')
        .select(['moved', 'left', 'stayed'])
        .where(eb => eb.and({ kindergartenId, id }))
        .executeTakeFirst();
      if (done) return done;

      await checkPlan(db, plan);
      const children = await db
        .selectFrom('children')
        .select(['id', 'classId'])
        .where(eb => eb.and({ kindergartenId, archived: 0 }))
        .execute();
      if (plan.seen) refuseUnseen(children, plan.seen);
      const counts = countRollover(children, plan);
      if (plan.preview) return counts;

      await carryOut(ctx, children, plan);
      await db
        .insertInto('rollovers')
        .values({ kindergartenId, id, doneOn: todayAt(ctx, kindergartenId), ...counts })
        .execute();
      await audit(ctx, kindergartenId, 'kindergarten.rollover', id);
      return counts;
    },
    receiptId: counts => JSON.stringify(counts),
    again: (_ctx, { id }) => JSON.parse(id) as RolloverCounts,
  }),

  ...read('getLastRollover', {
    allow: (ctx, { id }) => open(ctx, 'kindergartens', id, 'class.manage'),
    run: ({ db }, { id }) =>
      db
        .selectFrom('rollovers')
        .select(eb => eb.fn.max<string | null>('doneOn').as('doneOn'))
        .where('kindergartenId', '=', id)
        .executeTakeFirstOrThrow(),
  }),
};
