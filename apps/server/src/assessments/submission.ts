import {
  ApiError,
  domainScoresOf,
  entriesOf,
  levelTotal,
  unscoredIds,
  wrongState,
} from '@sprout/core';

import { placeOfTerm } from './calendar';
import { readReport } from './report-store';
import { openToChange, readAssessment } from './store';
import { indicatorIdsOf } from './versions';
import type { Located } from '../access';
import { fromJson, toJson } from '../db/tables/common';
import { frameworkAt } from '../forms/versions';
import { audit } from '../kernel/audit';
import { authored, instantOf, type WriteContext } from '../kernel/context';
import { write } from '../kernel/handler';

/** A draft moves with its child while its term lasts. Once submitted it never changes class again. */
async function classMadeIn(ctx: WriteContext, draft: Located<'assessments'>): Promise<string> {
  const { kindergartenId, classId: present } = draft.scope;
  if (draft.everSubmitted || !present || present === draft.classId) return draft.classId;
  return (await placeOfTerm(ctx, kindergartenId, draft.termId)).ended ? draft.classId : present;
}

async function submit(ctx: WriteContext, draft: Located<'assessments'>): Promise<void> {
  const framework = await frameworkAt(ctx.db, draft.frameworkId, draft.frameworkVersion);
  const { domains } = framework;
  const entries = entriesOf(fromJson(draft.scores));
  const missing = unscoredIds(domains, entries);
  if (missing.length > 0)
    throw new ApiError('incomplete', 'Score every indicator before submitting', { missing });

  const report = {
    ...authored(ctx),
    assessmentId: draft.id,
    releasedAt: instantOf(ctx),
    readsKnown: 1 as const,
    childId: draft.childId,
    domainScores: toJson(domainScoresOf(domains, entries)),
    levels: indicatorIdsOf(framework)
      .map(id => entries.get(id)?.mark)
      .join(''),
    totals: toJson(
      domains.map(({ id, indicators }) => ({ domainId: id, ...levelTotal(indicators, entries) }))
    ),
  };
  await ctx.db.insertInto('reports').values(report).execute();
  await ctx.db
    .updateTable('assessments')
    .set({
      status: 'submitted',
      submittedAt: report.createdAt,
      everSubmitted: 1,
      classId: await classMadeIn(ctx, draft),
    })
    .where('id', '=', draft.id)
    .execute();
}

export const submissionHandlers = {
  ...write('submitAssessment', {
    allow: (ctx, { id }) => openToChange(ctx, id, 'assessment.write'),
    async run(ctx, _input, assessment) {
      if (assessment.status === 'draft') await submit(ctx, assessment);
      return readReport(ctx.db, 'assessmentId', assessment.id);
    },
    again: 'getReport',
  }),

  ...write('reopenAssessment', {
    allow: (ctx, { id }) => openToChange(ctx, id, 'assessment.reopen'),
    async run(ctx, _input, { id, status, childId, scope }) {
      if (status === 'draft') throw wrongState('This assessment is already a draft');
      await ctx.db.deleteFrom('reports').where('assessmentId', '=', id).execute();
      await ctx.db
        .updateTable('assessments')
        .set({ status: 'draft', submittedAt: null })
        .where('id', '=', id)
        .execute();
      await audit(ctx, scope.kindergartenId, 'assessment.reopen', id, childId);
      return readAssessment(ctx.db, id);
    },
    again: 'getAssessment',
  }),
};
