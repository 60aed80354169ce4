import { randomUUID } from 'node:crypto';

import { ApiError, badField, nameKey, type Term, wrongState } from '@sprout/core';

import { findTerm, insertTerm, nameTerm } from './store';
import { demand, open, openLocked } from '../access';
import { type Db, lock } from '../db/database';
import { fetchPage, mapPage } from '../db/paging';
import { read, write } from '../kernel/handler';

const present = ({ id, kindergartenId, name, startsOn, endsOn }: Term): Term => ({
  id,
  kindergartenId,
  name,
  startsOn,
  endsOn,
});

/** Checks a term's dates and frees its name, which another term may once have had. */
async function makeRoomFor(
  db: Db,
  { id, kindergartenId, name, startsOn, endsOn }: Term
): Promise<void> {
  if (endsOn !== null && endsOn < startsOn)
    throw badField('endsOn', 'Must not be before the first day');
  await lock(db, `terms ${kindergartenId}`);
  const holder = await findTerm(db, kindergartenId, name);
  if (!holder) return;
  if (holder.id !== id && nameKey(holder.name) === nameKey(name)) {
    const message = 'Another term has this name';
    throw new ApiError('wrong_state', message, { fields: { name: message } });
  }
  await db
    .deleteFrom('termNames')
    .where('termId', '=', holder.id)
    .where('nameKey', '=', nameKey(name))
    .execute();
}

export const termHandlers = {
  ...write('createTerm', {
    allow: ({ caller }, { kindergartenId }) => demand(caller, 'term.manage', { kindergartenId }),
    async run(ctx, { id = randomUUID(), endsOn = null, ...fields }) {
      const term = { id, ...fields, endsOn };
      await makeRoomFor(ctx.db, term);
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
      const term = present({ ...stored, name, startsOn, endsOn });
      await makeRoomFor(db, term);
      await db
        .updateTable('terms')
        .set({ name, startsOn, endsOn })
        .where('id', '=', term.id)
        .execute();
      await nameTerm(db, term);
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
