import { type Term, wrongState } from '@sprout/core';

import { addTerm, checkDays, freeName } from './rules';
import { hasAssessments, nameTerm } from './store';
import { demand, open, openLocked } from '../access';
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

export const termHandlers = {
  ...write('createTerm', {
    allow: ({ caller }, { kindergartenId }) => demand(caller, 'term.manage', { kindergartenId }),
    run: addTerm,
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

  ...read('getTermUse', {
    allow: (ctx, { id }) => open(ctx, 'terms', id, 'term.manage'),
    run: async ({ db }, { id }) => ({ inUse: await hasAssessments(db, id) }),
  }),

  ...write('deleteTerm', {
    allow: (ctx, { id }) => openLocked(ctx, 'terms', id, 'term.manage'),
    async run({ db }, { id }) {
      if (await hasAssessments(db, id))
        throw wrongState('This term has assessments, so it cannot be deleted');
      await db.deleteFrom('terms').where('id', '=', id).execute();
    },
  }),
};
