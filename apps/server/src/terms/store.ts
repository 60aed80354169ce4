import { randomUUID } from 'node:crypto';

import { nameKey, type Term } from '@sprout/core';

import type { Db } from '../db/database';
import { nextSeq, todayAt, type WriteContext } from '../kernel/context';

const TERM_COLUMNS = ['terms.id', 'terms.kindergartenId', 'name', 'startsOn', 'endsOn'] as const;

/** Oldest first: by start date, and then by when they were added. */
const selectInOrder = (db: Db) =>
  db.selectFrom('terms').select(TERM_COLUMNS).orderBy('startsOn').orderBy('terms.seq');

export const termsOf = (db: Db, kindergartenId: string): Promise<Term[]> =>
  selectInOrder(db).where('kindergartenId', '=', kindergartenId).execute();

export const termsOfPrincipal = (db: Db, userId: string): Promise<Term[]> =>
  selectInOrder(db)
    .innerJoin('memberships', 'memberships.kindergartenId', 'terms.kindergartenId')
    .where(eb => eb.and({ userId, role: 'principal', status: 'active' }))
    .execute();

/** By its id, or by its present or a former name, ignoring case and spacing. */
export const findTerm = (db: Db, kindergartenId: string, name: string): Promise<Term | undefined> =>
  db
    .selectFrom('termNames')
    .innerJoin('terms', 'terms.id', 'termId')
    .select(TERM_COLUMNS)
    .where('termNames.kindergartenId', '=', kindergartenId)
    .where(eb => eb.or([eb('nameKey', '=', nameKey(name)), eb('termId', '=', name)]))
    .executeTakeFirst();

/** Makes a term answer to its present name, as well as to any earlier ones. */
export async function nameTerm(db: Db, { id, kindergartenId, name }: Term): Promise<void> {
  await db
    .insertInto('termNames')
    .values({ kindergartenId, nameKey: nameKey(name), termId: id })
    .execute();
}

export async function insertTerm(ctx: WriteContext, term: Term): Promise<Term> {
  await ctx.db
    .insertInto('terms')
    .values({ ...term, createdBy: ctx.caller.userId, seq: nextSeq(ctx) })
    .execute();
  await nameTerm(ctx.db, term);
  return term;
}

/** The id counts while its term exists. A name that matches no term adds one that starts today. */
export const findOrAddTerm = async (
  ctx: WriteContext,
  kindergartenId: string,
  { term: name, termId }: { term: string; termId?: string }
): Promise<Term> =>
  (termId === undefined ? undefined : await findTerm(ctx.db, kindergartenId, termId)) ??
  (await findTerm(ctx.db, kindergartenId, name)) ??
  insertTerm(ctx, {
    id: randomUUID(),
    kindergartenId,
    name,
    startsOn: todayAt(ctx, kindergartenId),
    endsOn: null,
  });
