import { randomUUID } from 'node:crypto';

import {
  badField,
  noAccess,
  notFound,
  plusDays,
  observedOnProblem,
  uploadIdOf,
  type Observation,
} from '@sprout/core';

import { insertObservation } from './queries';
import { can, demand, open, type Located } from '../access';
import { inBatches } from '../db/batches';
import { flag, type Flag } from '../db/database';
import type { Tables } from '../db/tables';
import { fromJson, toJson } from '../db/tables/common';
import { authored, todayAt, type Context, type WriteContext } from '../kernel/context';
import { write } from '../kernel/handler';
import { refuseArchived, refuseArchivedClassOf } from '../roster/guards';
import { attach } from '../uploads/attachments';

type Row = Tables['observations'];

const WRITE_ACTIONS = { school: 'observation.writeSchool', home: 'observation.writeHome' } as const;

/** The other children of a note. The caller must have the same right over each as over the first. */
async function openOthers(
  { db, caller }: Context,
  first: Located<'children'>,
  type: Observation['type'],
  alsoFor: readonly string[]
): Promise<{ childId: string; archived: Flag }[]> {
  const ids = [...new Set(alsoFor)].filter(id => id !== first.id);
  if (ids.length === 0) return [];
  const others = await db
    .selectFrom('children')
    .innerJoin('classes', 'classes.id', 'children.classId')
    .select(['children.id as childId', 'classId', 'children.kindergartenId', 'classes.archived'])
    .where('children.id', 'in', ids)
    .execute();
  for (const other of others) {
    if (other.kindergartenId !== first.kindergartenId) throw noAccess();
    demand(caller, WRITE_ACTIONS[type], other);
  }
  if (others.length < ids.length) throw notFound('child');
  return others;
}

function refuseDistantDay(observedOn: string, today: string): void {
  // Tomorrow has begun already for a family that is further east.
  const problem = observedOnProblem(observedOn, today, plusDays(today, 1));
  if (problem) throw badField('observedOn', problem);
}

/** Each copy holds the photos that the first was allowed to attach. */
async function insertCopies({ db }: WriteContext, copies: readonly Row[]): Promise<void> {
  for (const batch of inBatches(copies))
    await db.insertInto('observations').values(batch).execute();
  const attachments = copies.flatMap(({ id, childId, photoUrls }) =>
    [...new Set(fromJson(photoUrls))].map(url => ({
      uploadId: uploadIdOf(url),
      recordKind: 'observations',
      recordId: id,
      childId,
    }))
  );
  for (const batch of inBatches(attachments))
    await db.insertInto('attachments').values(batch).execute();
}

async function insertLinks({ db }: WriteContext, rows: readonly Row[]): Promise<void> {
  const links = rows.flatMap(({ id, childId, observedOn, seq, indicatorIds }) =>
    fromJson(indicatorIds).map(indicatorId => ({
      childId,
      indicatorId,
      observedOn,
      seq,
      observationId: id,
    }))
  );
  for (const batch of inBatches(links))
    await db.insertInto('observationLinks').values(batch).execute();
}

export const recordingHandlers = write('createObservation', {
  async allow(ctx, { childId, alsoFor }) {
    const child = await open(ctx, 'children', childId);
    const type: Observation['type'] = can(ctx.caller, WRITE_ACTIONS.school, child.scope)
      ? 'school'
      : 'home';
    demand(ctx.caller, WRITE_ACTIONS[type], child.scope);
    return { child, type, others: await openOthers(ctx, child, type, alsoFor) };
  },
  async run(ctx, { id, childId, text, observedOn, photoUrls, ...input }, { child, type, others }) {
    refuseArchivedClassOf(child);
    for (const other of others) refuseArchived(other, 'class');
    refuseDistantDay(observedOn, todayAt(ctx, child.kindergartenId));

    const row: Row = {
      ...authored(ctx, id),
      childId,
      type,
      text,
      observedOn,
      photoUrls: toJson(photoUrls),
      indicatorIds: toJson([...new Set(input.indicatorIds)]),
      sharedWithFamily: flag(type === 'home' && input.sharedWithFamily),
      groupId: others.length > 0 ? randomUUID() : null,
    };
    const copies = others.map(other => ({ ...row, id: randomUUID(), childId: other.childId }));
    const observation = await insertObservation(ctx.db, row);
    await attach(ctx, { kind: 'observations', id: row.id, childId }, photoUrls, 'photoUrls');
    await insertCopies(ctx, copies);
    await insertLinks(ctx, [row, ...copies]);
    return observation;
  },
  creates: 'observations',
  again: 'getObservation',
});
