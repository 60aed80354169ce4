import {
  ApiError,
  domainScoresOf,
  entriesOf,
  highlightsOf,
  levelTotal,
  refuseUnseen,
  unscoredIds,
  wrongState,
} from '@sprout/core';

import { settleFit } from './fit';
import { readReport } from './report-store';
import { placeOfTerm } from './roll';
import { openToChange, picksOf, readAssessment } from './store';
import { indicatorIdsOf } from './versions';
import { open, type Located } from '../access';
import { noteReopenedReport } from '../books/removed-pages';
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
  const scores = fromJson(draft.scores);
  const entries = entriesOf(scores);
  const missing = unscoredIds(domains, entries);
  if (missing.length > 0)
    throw new ApiError('incomplete', 'Score every indicator before submitting', { missing });

  const { reviewReports } = await open(ctx, 'kindergartens', draft.scope.kindergartenId);
  const classId = await classMadeIn(ctx, draft);
  // The class, or its framework, may have changed under the draft. What was owed stays owed.
  const fit = draft.everSubmitted
    ? draft.fit
    : await settleFit(ctx, framework, { classId, termId: draft.termId });
  const report = {
    ...authored(ctx),
    assessmentId: draft.id,
    releasedAt: reviewReports ? null : instantOf(ctx),
    readsKnown: 1 as const,
    childId: draft.childId,
    domainScores: toJson(domainScoresOf(domains, entries)),
    highlights: toJson(highlightsOf(domains, scores, picksOf(draft))),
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
      returnNote: null,
      classId,
      fit: fit === 'extra' ? draft.fit : fit,
    })
    .where('id', '=', draft.id)
    .execute();
}

export const submissionHandlers = {
  ...write('submitAssessment', {
    allow: (ctx, { id }) => openToChange(ctx, id, 'assessment.write'),
    async run(ctx, { seen }, assessment) {
      refuseUnseen(seen, {
        ...assessment,
        ...picksOf(assessment),
        scores: fromJson(assessment.scores),
      });
      if (assessment.status === 'draft') await submit(ctx, assessment);
      return readReport(ctx.db, 'assessmentId', assessment.id, true);
    },
    again: 'getReport',
  }),

  ...write('reopenAssessment', {
    allow: (ctx, { id }) => openToChange(ctx, id, 'assessment.reopen'),
    async run(ctx, { note }, { id, status, childId, reopenings, scope }) {
      if (status === 'draft') throw wrongState('This assessment is already a draft');
      const report = await ctx.db
        .deleteFrom('reports')
        .where('assessmentId', '=', id)
        .returning(['id', 'childId', 'assessmentId', 'releasedAt'])
        .executeTakeFirstOrThrow();
      await noteReopenedReport(ctx.db, report, report.releasedAt !== null);
      await ctx.db
        .updateTable('assessments')
        .set({
          status: 'draft',
          submittedAt: null,
          reopenings: reopenings + 1,
          returnNote: note?.trim() || null,
        })
        .where('id', '=', id)
        .execute();
      await audit(ctx, scope.kindergartenId, 'assessment.reopen', id, childId);
      return readAssessment(ctx.db, id);
    },
    again: 'getAssessment',
  }),
};
