import type { Db } from '../../database';
import { createTable, idOf, integer, optional, partOf, text } from '../define';

export async function createQualityTables(db: Db): Promise<void> {
  const kindergartenId = idOf('kindergartens');
  const classId = idOf('classes');
  const templateId = idOf('forms');
  await createTable(
    db,
    'qualityRevisions',
    { kindergartenId, revision: integer },
    { primary: ['kindergartenId'] }
  );
  await createTable(
    db,
    'assignments',
    {
      id: text,
      kindergartenId,
      templateId,
      classIds: text,
      firstDueOn: text,
      repeat: text,
      endsOn: optional(text),
      pauses: text,
      pendingFrom: optional(text),
      createdBy: text,
      createdAt: text,
      seq: integer,
    },
    {
      indexes: [['kindergartenId', 'seq', 'id'], ['kindergartenId', 'pendingFrom'], ['templateId']],
    }
  );
  await createTable(
    db,
    'excusedChecks',
    { assignmentId: idOf('assignments'), dueOn: text, classId, kindergartenId },
    {
      primary: ['assignmentId', 'dueOn', 'classId'],
      indexes: [['kindergartenId', 'dueOn'], ['classId']],
    }
  );
  await createTable(
    db,
    'qualityRecords',
    {
      id: text,
      kindergartenId,
      classId,
      templateId,
      templateVersion: optional(integer),
      kind: text,
      status: text,
      assignmentId: optional(idOf('assignments')),
      dueOn: optional(text),
      completedOn: optional(text),
      submittedAt: optional(text),
      day: text,
      seq: integer,
      createdBy: optional(text),
      createdAt: text,
      raterId: optional(text),
      scorerIds: text,
      outcome: optional(text),
      scores: text,
    },
    {
      unique: [['assignmentId', 'dueOn', 'classId']],
      indexes: [
        ['kindergartenId', 'day', 'seq', 'id'],
        ['kindergartenId', 'status', 'day', 'seq', 'id'],
        ['kindergartenId', 'status', 'dueOn', 'seq'],
        ['classId', 'day', 'seq', 'id'],
        ['classId', 'status', 'day', 'seq', 'id'],
        ['classId', 'templateId', 'day', 'seq', 'id'],
        ['classId', 'templateId', 'status', 'day', 'seq', 'id'],
        ['templateId', 'day', 'seq', 'id'],
      ],
    }
  );
  // The ledger repeats ids that the records already hold to their tables.
  await createTable(
    db,
    'qualityLedger',
    {
      kindergartenId,
      revision: integer,
      templateId: text,
      templateVersion: integer,
      classId: text,
      completedOn: text,
      weight: integer,
      totals: text,
      marks: text,
    },
    { primary: ['kindergartenId', 'revision'] }
  );
  await createTable(
    db,
    'actionItems',
    {
      id: text,
      kindergartenId,
      classId,
      recordId: partOf('qualityRecords'),
      templateId: text,
      itemId: text,
      text,
      status: text,
      value: integer,
      maxScore: integer,
      raterNote: optional(text),
      raterPhotoUrls: text,
      raisedOn: text,
      dueOn: text,
      repeat: integer,
      assigneeId: optional(text),
      note: optional(text),
      photoUrls: text,
      doneAt: optional(text),
      seq: integer,
    },
    {
      unique: [['recordId', 'itemId']],
      indexes: [
        ['kindergartenId', 'seq'],
        ['kindergartenId', 'raisedOn', 'status'],
        ['kindergartenId', 'status', 'dueOn', 'seq'],
        ['classId', 'seq'],
        ['classId', 'status', 'dueOn', 'seq'],
      ],
    }
  );
}
