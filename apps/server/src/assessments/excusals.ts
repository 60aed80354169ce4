import { notFound, wrongState, type Term } from '@sprout/core';

import { classRollOf } from './roll';
import { lockAssessmentsOf } from './store';
import { open, type Located } from '../access';
import { authored, type Context } from '../kernel/context';
import { write } from '../kernel/handler';
import { findTerm } from '../terms/store';

async function openChild(ctx: Context, { id }: { id: string }): Promise<Located<'children'>> {
  await lockAssessmentsOf(ctx.db, id);
  return open(ctx, 'children', id, 'assessment.write');
}

async function demandTerm({ db }: Context, kindergartenId: string, name: string): Promise<Term> {
  const term = await findTerm(db, kindergartenId, name);
  if (!term) throw notFound('term');
  return term;
}

export const excusalHandlers = {
  ...write('excuseChild', {
    allow: openChild,
    async run(ctx, { id: childId, term, reason }, { kindergartenId, classId }) {
      const { id: termId } = await demandTerm(ctx, kindergartenId, term);
      const { standings } = await classRollOf(ctx, { id: classId, kindergartenId }, termId);
      const standing = standings.find(({ child }) => child.id === childId);
      if (standing?.stage === 'submitted')
        throw wrongState('This child already has a report for that term');
      await ctx.db
        .insertInto('excusals')
        .values({
          ...authored(ctx),
          childId,
          termId,
          classId: standing?.classId ?? classId,
          reason,
        })
        .onConflict(clash => clash.columns(['childId', 'termId']).doUpdateSet({ reason }))
        .execute();
    },
  }),

  ...write('endExcusal', {
    allow: openChild,
    async run(ctx, { id: childId, term }, { kindergartenId }) {
      const { id: termId } = await demandTerm(ctx, kindergartenId, term);
      await ctx.db
        .deleteFrom('excusals')
        .where(eb => eb.and({ childId, termId }))
        .execute();
    },
  }),
};
