import { sql } from 'kysely';

import { badField, noAccess, type Assessment } from '@sprout/core';

import { openAssessment, presentAssessment, selectAssessments } from './store';
import { open, seesUnreleased, type Caller, visibleResults, visibleResultsOf } from '../access';
import { fetchPage, mapPage, newestFirst, pageQuery } from '../db/paging';
import { read } from '../kernel/handler';
import { findTerm } from '../terms/store';

const NEWEST = newestFirst('assessments');

const inBrief = (assessment: Assessment): Assessment => ({
  ...assessment,
  scores: assessment.scores.map(({ indicatorId, value }) => ({ indicatorId, value })),
  comment: '',
});

/** A family reads the moments in the report, which leaves out any that are no longer shared. */
const presentTo =
  (caller: Caller, kindergartenId: string) =>
  (row: Parameters<typeof presentAssessment>[0]): Assessment => {
    const scope = { kindergartenId, classId: row.presentClassId, childId: row.childId };
    const assessment = presentAssessment(row);
    return seesUnreleased(caller, scope) ? assessment : { ...assessment, momentIds: [] };
  };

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
      return presentTo(caller, scope.kindergartenId)(row);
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
      const found = mapPage(
        await fetchPage(query, page, NEWEST),
        presentTo(caller, kindergartenId)
      );
      return brief ? mapPage(found, inBrief) : found;
    },
  }),
};
