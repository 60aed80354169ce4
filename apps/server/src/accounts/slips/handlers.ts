import {
  childLabels,
  classLabels,
  joinLink,
  wrongState,
  type FileData,
  type Invite,
} from '@sprout/core';

import { slipsPdfJob } from './jobs';
import { open } from '../../access';
import { flag } from '../../db/database';
import type { Context, WriteContext } from '../../kernel/context';
import { read, write } from '../../kernel/handler';
import { hasNoGuardian } from '../../roster/child-store';
import { refuseArchived } from '../../roster/guards';
import { insertInvites, isUsable, selectInvites } from '../invite-store';
import { lockAsManager } from '../managing';

/** One class, or without one all that are in use. */
interface Batch {
  kindergartenId: string;
  classId?: string | null;
}

const presentChildren = ({ db }: Context, { kindergartenId, classId }: Batch) =>
  db
    .selectFrom('children')
    .innerJoin('classes', 'classes.id', 'children.classId')
    .where(classId ? 'children.classId' : 'children.kindergartenId', '=', classId ?? kindergartenId)
    .where('children.archived', '=', flag(false))
    .where('classes.archived', '=', flag(false));

/** The usable invites of the children who have no guardian, by class and in the register's order. */
const slipsOf = (ctx: Context, batch: Batch): Promise<Invite[]> =>
  selectInvites(ctx.db)
    .where('childId', 'in', presentChildren(ctx, batch).select('children.id').where(hasNoGuardian))
    .where(isUsable(ctx))
    .orderBy('classes.sortName')
    .orderBy('classes.id')
    .orderBy('children.sortName')
    .orderBy('children.id')
    .orderBy('invites.seq')
    .execute();

async function makeSlips(
  ctx: WriteContext,
  batch: Batch,
  perChild: number
): Promise<{ invites: Invite[] }> {
  const { kindergartenId } = batch;
  await lockAsManager(ctx, kindergartenId);
  const held = new Map<string | null, number>();
  for (const { childId } of await slipsOf(ctx, batch))
    held.set(childId, (held.get(childId) ?? 0) + 1);
  const children = await presentChildren(ctx, batch)
    .select(['children.id', 'classId'])
    .where(hasNoGuardian)
    .execute();
  await insertInvites(
    ctx,
    children.flatMap(({ id, classId }) =>
      Array.from({ length: perChild - (held.get(id) ?? 0) }, () => ({
        kindergartenId,
        role: 'parent' as const,
        classId,
        childId: id,
      }))
    )
  );
  return { invites: await slipsOf(ctx, batch) };
}

async function printSlips(
  ctx: Context,
  batch: Batch,
  server: string = ctx.origin
): Promise<FileData> {
  const invites = await slipsOf(ctx, batch);
  if (invites.length === 0) throw wrongState('There are no invitations to print');
  const { name, timeZone } = await open(ctx, 'kindergartens', batch.kindergartenId);
  const children = await presentChildren(ctx, { kindergartenId: batch.kindergartenId })
    .select([
      'children.id',
      'children.name',
      'birthDate',
      'classId',
      'classes.name as className',
      'ageBand',
    ])
    .execute();
  const classOf = ({ classId, className, ageBand }: (typeof children)[number]) => ({
    id: classId,
    name: className,
    ageBand,
  });
  const [childLabel, classLabel] = [childLabels(children), classLabels(children.map(classOf))];
  const labels = new Map<string | null, { child: string; className: string }>(
    children.map(child => [
      child.id,
      { child: childLabel(child), className: classLabel(classOf(child)) },
    ])
  );
  const slips = invites.flatMap(({ childId, code, expiresAt }) => {
    const named = labels.get(childId);
    return named ? { ...named, code, expiresAt, link: joinLink(server, code) } : [];
  });
  return ctx.services.jobs.run(slipsPdfJob, {
    title: `${batch.classId ? invites[0]?.className : name} Invitations`,
    kindergarten: name,
    timeZone,
    address: `${server}/app`,
    slips,
  });
}

const openClass = (ctx: Context, { id }: { id: string }) =>
  open(ctx, 'classes', id, 'member.manage');
const openKindergarten = (ctx: Context, { id }: { id: string }) =>
  open(ctx, 'kindergartens', id, 'member.manage');

export const slipHandlers = {
  ...write('createClassSlips', {
    allow: openClass,
    run(ctx, { perChild }, schoolClass) {
      refuseArchived(schoolClass, 'class');
      return makeSlips(ctx, schoolClass.scope, perChild);
    },
    again: async (ctx, receipt) => ({
      invites: await slipsOf(ctx, (await openClass(ctx, receipt)).scope),
    }),
  }),
  ...read('getClassSlipsPdf', {
    allow: openClass,
    run: (ctx, { server }, { scope }) => printSlips(ctx, scope, server),
  }),
  ...write('createKindergartenSlips', {
    allow: openKindergarten,
    run: (ctx, { perChild }, { scope }) => makeSlips(ctx, scope, perChild),
    again: async (ctx, receipt) => ({
      invites: await slipsOf(ctx, (await openKindergarten(ctx, receipt)).scope),
    }),
  }),
  ...read('getKindergartenSlipsPdf', {
    allow: openKindergarten,
    run: (ctx, { server }, { scope }) => printSlips(ctx, scope, server),
  }),
};
