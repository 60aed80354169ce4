import { randomUUID } from 'node:crypto';

import { ApiError, badField, type ParsedInputOf, type Term, termKey } from '@sprout/core';

import { insertTerm, termNamesOf } from './store';
import { type Db, lock } from '../db/database';
import type { WriteContext } from '../kernel/context';

export function checkDays(term: Term): void {
  for (const field of ['endsOn', 'assessmentsDueOn'] as const) {
    const day = term[field];
    if (day !== null && day < term.startsOn)
      throw badField(field, 'Must not be before the first day');
  }
}

/** Frees a name for a term. Another term may once have had it, but must not have it now. */
export async function freeName(db: Db, { id, kindergartenId, name }: Term): Promise<void> {
  await lock(db, `terms ${kindergartenId}`);
  const alike = (await termNamesOf(db, kindergartenId)).filter(
    ({ key }) => termKey(key) === termKey(name)
  );
  if (alike.length === 0) return;
  if (alike.some(({ term }) => term.id !== id && termKey(term.name) === termKey(name))) {
    const message = 'Another term has this name';
    throw new ApiError('wrong_state', message, { fields: { name: message } });
  }
  await db
    .deleteFrom('termNames')
    .where('kindergartenId', '=', kindergartenId)
    .where(
      'nameKey',
      'in',
      alike.map(({ key }) => key)
    )
    .execute();
}

export async function addTerm(
  ctx: WriteContext,
  {
    id = randomUUID(),
    endsOn = null,
    assessmentsDueOn = null,
    ...fields
  }: ParsedInputOf<'createTerm'>
): Promise<Term> {
  const term = { id, ...fields, endsOn, assessmentsDueOn };
  checkDays(term);
  await freeName(ctx.db, term);
  return insertTerm(ctx, term);
}
