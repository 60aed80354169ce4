import { wrongState } from '@sprout/core';

import { evidenceHandlers } from './evidence';
import { linkedPage, readObservation, timelinePage } from './queries';
import { recordingHandlers } from './recording';
import { copiesOf, deleteObservations } from './removal';
import { open, readerOf } from '../access';
import { flag } from '../db/database';
import { audit } from '../kernel/audit';
import { read, write } from '../kernel/handler';
import {
  demandAuthor,
  demandRemover,
  mayTakeDown,
  refuseLateDeletion,
} from '../kernel/own-deletion';

export const observationHandlers = {
  ...recordingHandlers,
  ...evidenceHandlers,

  ...read('listObservations', {
    allow: (ctx, { childId }) => open(ctx, 'children', childId),
    run({ db, caller }, { limit, cursor, indicatorId, ...asked }, { scope }) {
      const filter = { ...asked, ...readerOf(caller, scope) };
      return indicatorId
        ? linkedPage(db, { ...filter, indicatorId }, { limit, cursor })
        : timelinePage(db, filter, { limit, cursor });
    },
  }),

  ...read('getObservation', {
    allow: (ctx, { id }) => open(ctx, 'observations', id),
    run: ({ db }, { id }) => readObservation(db, id),
  }),

  ...write('updateObservation', {
    async allow(ctx, { id }) {
      const observation = await open(ctx, 'observations', id);
      demandAuthor(ctx, observation);
      return observation;
    },
    async run({ db }, { id, sharedWithFamily }, { type }) {
      if (type !== 'home')
        throw wrongState('The family reads every observation from the kindergarten');
      if (sharedWithFamily !== undefined)
        await db
          .updateTable('observations')
          .set('sharedWithFamily', flag(sharedWithFamily))
          .where('id', '=', id)
          .execute();
      return readObservation(db, id);
    },
    again: 'getObservation',
  }),

  ...read('countObservationCopies', {
    allow: async (ctx, { id }) => demandRemover(ctx, await open(ctx, 'observations', id)),
    run: async ({ db }, _input, observation) => ({
      count: (await copiesOf(db, observation)).length,
    }),
  }),

  ...write('deleteObservation', {
    allow: async (ctx, { id }) => demandRemover(ctx, await open(ctx, 'observations', id)),
    async run(ctx, { id, allCopies }, observation) {
      const rows = allCopies ? await copiesOf(ctx.db, observation) : [observation];
      if (mayTakeDown(ctx, observation)) {
        const childIds = rows.map(row => row.childId).join(' ');
        await audit(ctx, observation.scope.kindergartenId, 'observation.takeDown', id, childIds);
      } else refuseLateDeletion(ctx, observation);
      await deleteObservations(ctx, rows);
      ctx.afterCommit.push(ctx.services.database.scrub);
    },
  }),
};
