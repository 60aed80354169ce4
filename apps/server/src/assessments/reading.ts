import { sql } from 'kysely';

import { badField, noAccess, type Assessment } from '@sprout/core';

import { openAssessment, presentAssessment, selectAssessments } from './store';
import { open, visibleResults, visibleResultsOf } from '../access';
import { fetchPage, mapPage, newestFirst, pageQuery } from '../db/paging';
import { read } from '../kernel/handler';
import { findTerm } from '../terms/store';

const NEWEST = newestFirst('assessments');

const inBrief = (assessment: Assessment): Assessment => ({
  ...assessment,
  scores: assessment.scores.map(({ indicatorId, value }) => ({ indicatorId, value })),
  comment: '',
});

export const readingHandlers = {
  ...read('getAssessment', {
    allow: (ctx, { id }) => openAssessment(ctx, id),
    async run({ db, caller }, _input, { id, scope }) {
      // Read under the rule again, as it may have been reopened since the check.
      const row = await selectAssessments(db)
        .where('assessments.id', '=', id)
        .where(visibleResultsOf(caller, scope))
        .executeTakeFirst();
      if (!row) throw noAccess();
      return presentAssessment(row);
    },
  }),

  ...read('listAssessments', {
    async allow(ctx, { childId, classId }) {
      if (childId !== undefined) return (await open(ctx, 'children', childId)).kindergartenId;
      if (classId !== undefined) return (await open(ctx, 'classes', classId)).kindergartenId;
      throw badField('childId', 'Name a child or a class');
    },
    async run(
      { db, caller },
      { childId, classId, term: termName, brief, ...page },
      kindergartenId
    ) {
      let query = selectAssessments(db).where(visibleResults(caller, kindergartenId));

      if (childId !== undefined) query = query.where('assessments.childId', '=', childId);
      if (termName !== undefined) {
        const term = await findTerm(db, kindergartenId, termName);
        if (!term) return { items: [], nextCursor: null };
        query = query.where('termId', '=', term.id);
      }
      if (classId !== undefined) {
        // Each half has its own index. Joined by OR, they would read the class's whole history.
        const ids = query.clearSelect().select('assessments.id');
        const made = ids
          .where('assessments.classId', '=', classId)
          .where('status', '=', 'submitted');
        const drafts = ids.where('children.classId', '=', classId).where('submittedAt', 'is', null);
        query = selectAssessments(db).where(
          sql<boolean>`assessments.id in (
            select id from ${pageQuery(made, page, NEWEST)} made
            union all select id from ${drafts} drafts
          )`
        );
      }
      const found = mapPage(await fetchPage(query, page, NEWEST), presentAssessment);
      return brief ? mapPage(found, inBrief) : found;
    },
  }),
};
