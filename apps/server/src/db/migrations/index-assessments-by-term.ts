import type { Db } from '../database';

/** With the term first, a term's progress is read from one stretch of the index, however many terms there are. */
export async function indexAssessmentsByTerm(db: Db): Promise<void> {
  await db.schema.dropIndex('assessments_childId_termId_frameworkId_submittedAt').execute();
  await db.schema
    .createIndex('assessments_termId_childId_frameworkId_submittedAt')
    .on('assessments')
    .columns(['termId', 'childId', 'frameworkId', 'submittedAt'])
    .execute();
}
