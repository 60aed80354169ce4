import { randomUUID } from 'node:crypto';

import { extentOf, nameKey, roleField, type Term, termKey } from '@sprout/core';

import type { Db } from '../db/database';
import { nextSeq, todayAt, type WriteContext } from '../kernel/context';

const TERM_COLUMNS = [
  'terms.id',
  'terms.kindergartenId',
  'name',
  'startsOn',
  'endsOn',
  'assessmentsDueOn',
] as const;
const MANAGERS = roleField.options.filter(role => extentOf('term.manage', role));

/** Oldest first: by start date, and then by when they were added. */
const selectInOrder = (db: Db) =>
  db.selectFrom('terms').select(TERM_COLUMNS).orderBy('startsOn').orderBy('terms.seq');

export const termsOf = (db: Db, kindergartenId: string): Promise<Term[]> =>
  selectInOrder(db).where('kindergartenId', '=', kindergartenId).execute();

export const termsOfPrincipal = (db: Db, userId: string): Promise<Term[]> =>
  selectInOrder(db)
    .innerJoin('memberships', 'memberships.kindergartenId', 'terms.kindergartenId')
    .where(eb => eb.and({ userId, status: 'active' }))
    .where('role', 'in', MANAGERS)
    .execute();

/** Each name that a kindergarten's terms answer to, present or former, with its term. */
export async function termNamesOf(
  db: Db,
  kindergartenId: string
): Promise<{ key: string; term: Term }[]> {
  const rows = await selectInOrder(db)
    .innerJoin('termNames', 'termId', 'terms.id')
    .select('nameKey')
    .where('termNames.kindergartenId', '=', kindergartenId)
    .execute();
  return rows.map(({ nameKey: key, ...term }) => ({ key, term }));
}

/** By its id, or by its present or a former name, ignoring case, spacing and the kind of dash. */
export async function findTerm(
  db: Db,
  kindergartenId: string,
  name: string
): Promise<Term | undefined> {
  const names = await termNamesOf(db, kindergartenId);
  const [exact, alike] = [nameKey(name), termKey(name)];
  // Two stored terms may differ only in a dash, and each keeps answering to its own spelling.
  return (
    names.find(({ key, term }) => key === exact || term.id === name) ??
    names.find(({ key }) => termKey(key) === alike)
  )?.term;
}

export async function hasAssessments(db: Db, termId: string): Promise<boolean> {
  const use = db.selectFrom('assessments').select('id').where('termId', '=', termId).limit(1);
  return (await use.executeTakeFirst()) !== undefined;
}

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
    assessmentsDueOn: null,
  });
