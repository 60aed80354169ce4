import { badField, noAccess } from '@sprout/core';

import { openAssessment, presentAssessment, readAssessment, selectAssessments } from './store';
import { demandReach, findReach, open, within } from '../access';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import { read } from '../kernel/handler';
import { findTerm } from '../terms/store';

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
      if (classId !== undefined) {
        const present = db.selectFrom('children').select('id').where('classId', '=', classId);
        query = query.where(eb =>
          eb.or([
            eb('assessments.classId', '=', classId).and('status', '=', 'submitted'),
            eb('assessments.childId', 'in', present).and('status', '=', 'draft'),
          ])
        );
      }
      if (termName !== undefined) {
        const term = await findTerm(db, kindergartenId, termName);
        if (!term) return { items: [], nextCursor: null };
        query = query.where('termId', '=', term.id);
      }
      return mapPage(await fetchPage(query, page, newestFirst('assessments')), presentAssessment);
    },
  }),
};
