import { sql } from 'kysely';

import { badField, noAccess } from '@sprout/core';

import { openAssessment, presentAssessment, readAssessment, selectAssessments } from './store';
import { demandReach, findReach, open, within } from '../access';
import { fetchPage, mapPage, newestFirst, pageQuery } from '../db/paging';
import { read } from '../kernel/handler';
import { findTerm } from '../terms/store';

const NEWEST = newestFirst('assessments');

export const readingHandlers = {
  ...read('getAssessment', {
    allow: (ctx, { id }) => openAssessment(ctx, id),
    async run({ db }, _input, { id, status }) {
      const assessment = await readAssessment(db, id);
      // Reopened since the check: a family must not be handed the draft.
      if (assessment.status === 'draft' && status !== 'draft') throw noAccess();
      return assessment;
    },
  }),

  ...read('listAssessments', {
    async allow(ctx, { childId, classId }) {
      if (childId !== undefined) return (await open(ctx, 'children', childId)).kindergartenId;
      if (classId !== undefined) return (await open(ctx, 'classes', classId)).kindergartenId;
      throw badField('childId', 'Name a child or a class');
    },
    async run({ db, caller }, { childId, classId, term: termName, ...page }, kindergartenId) {
      const readable = demandReach(caller, 'child.read', kindergartenId);
      const writable = findReach(caller, 'assessment.write', kindergartenId);
      let query = selectAssessments(db)
        .where(within(readable, 'children.classId', 'children.id'))
        .where(eb => eb.or([eb('status', '=', 'submitted'), within(writable, 'children.classId')]));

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
      return mapPage(await fetchPage(query, page, NEWEST), presentAssessment);
    },
  }),
};
