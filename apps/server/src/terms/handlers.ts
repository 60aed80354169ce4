import { randomUUID } from 'node:crypto';

import { ApiError, badField, type Term, termKey, wrongState } from '@sprout/core';

import { insertTerm, nameTerm, termNamesOf } from './store';
import { demand, open, openLocked } from '../access';
import { type Db, lock } from '../db/database';
import { fetchPage, mapPage } from '../db/paging';
import { read, write } from '../kernel/handler';

const present = ({ id, kindergartenId, name, startsOn, endsOn, assessmentsDueOn }: Term): Term => ({
  id,
  kindergartenId,
  name,
  startsOn,
  endsOn,
  assessmentsDueOn,
});

function checkDays(term: Term): void {
  for (const field of ['endsOn', 'assessmentsDueOn'] as const) {
    const day = term[field];
    if (day !== null && day < term.startsOn)
      throw badField(field, 'Must not be before the first day');
  }
}

/** Frees a name for a term. Another term may once have had it, but must not have it now. */
async function freeName(db: Db, { id, kindergartenId, name }: Term): Promise<void> {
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

export const termHandlers = {
  ...write('createTerm', {
    allow: ({ caller }, { kindergartenId }) => demand(caller, 'term.manage', { kindergartenId }),
    async run(ctx, { id = randomUUID(), endsOn = null, assessmentsDueOn = null, ...fields }) {
      const term = { id, ...fields, endsOn, assessmentsDueOn };
      checkDays(term);
      await freeName(ctx.db, term);
      return insertTerm(ctx, term);
    },
    creates: 'terms',
    again: 'getTerm',
  }),

  ...read('listTerms', {
    allow: ({ caller }, { kindergartenId }) =>
      demand(caller, 'kindergarten.read', { kindergartenId }),
    async run({ db }, { kindergartenId, ...page }) {
      const query = db.selectFrom('terms').selectAll().where('kindergartenId', '=', kindergartenId);
      const by = ['terms.startsOn', 'terms.seq', 'terms.id'];
      return mapPage(await fetchPage(query, page, { by }), present);
    },
  }),

  ...read('getTerm', {
    allow: (ctx, { id }) => open(ctx, 'terms', id),
    run: (_ctx, _input, stored) => present(stored),
  }),

  ...write('updateTerm', {
    allow: (ctx, { id }) => openLocked(ctx, 'terms', id, 'term.manage'),
    async run({ db }, input, stored) {
      const { name = stored.name, startsOn = stored.startsOn, endsOn = stored.endsOn } = input;
      const { assessmentsDueOn = stored.assessmentsDueOn } = input;
      const fields = { name, startsOn, endsOn, assessmentsDueOn };
      const term = present({ ...stored, ...fields });
      checkDays(term);
      if (name !== stored.name) {
        await freeName(db, term);
        await nameTerm(db, term);
      }
      await db.updateTable('terms').set(fields).where('id', '=', term.id).execute();
      return term;
    },
    again: 'getTerm',
  }),

  ...write('deleteTerm', {
    allow: (ctx, { id }) => openLocked(ctx, 'terms', id, 'term.manage'),
    async run({ db }, { id }) {
      const used = await db
        .selectFrom('assessments')
        .select('id')
        .where('termId', '=', id)
        .limit(1)
        .executeTakeFirst();
      if (used) throw wrongState('This term has assessments, so it cannot be deleted');
      await db.deleteFrom('terms').where('id', '=', id).execute();
    },
  }),
};
