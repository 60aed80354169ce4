import type { Db } from '../../database';
import { createTable, idOf, integer, optional, partOf, text } from '../define';

export async function createAssessmentTables(db: Db): Promise<void> {
  const childId = partOf('children');
  await createTable(
    db,
    'assessments',
    {
      id: text,
      childId,
      classId: idOf('classes'),
      frameworkId: idOf('forms'),
      frameworkVersion: integer,
      termId: idOf('terms'),
      scores: text,
      comment: text,
      authorship: text,
      status: text,
      submittedAt: optional(text),
      everSubmitted: integer,
      createdBy: text,
      createdAt: text,
      seq: integer,
    },
    {
      unique: [['childId', 'frameworkId', 'termId']],
      indexes: [
        ['childId', 'termId', 'frameworkId', 'submittedAt'],
        ['childId', 'submittedAt'],
        ['classId', 'seq', 'id'],
        ['classId', 'termId', 'seq', 'id'],
        ['frameworkId'],
        ['termId', 'frameworkId', 'classId'],
      ],
    }
  );
  await createTable(
    db,
    'assessmentAliases',
    { id: text, assessmentId: partOf('assessments'), createdBy: text },
    { indexes: [['assessmentId']] }
  );
  await createTable(
    db,
    'reports',
    {
      id: text,
      assessmentId: partOf('assessments'),
      childId,
      domainScores: text,
      totals: text,
      levels: text,
      createdBy: text,
      createdAt: text,
      seq: integer,
    },
    { unique: [['assessmentId']], indexes: [['childId', 'seq', 'id']] }
  );
}
