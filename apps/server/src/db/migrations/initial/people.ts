import type { Db } from '../../database';
import { createTable, idOf, integer, optional, partOf, text } from '../define';

export async function createPeopleTables(db: Db): Promise<void> {
  const kindergartenId = idOf('kindergartens');
  const userId = idOf('users');
  await createTable(
    db,
    'users',
    {
      id: text,
      loginKey: text,
      phoneOrEmail: text,
      displayName: text,
      passwordHash: text,
      createdAt: text,
    },
    { unique: [['loginKey']] }
  );
  await createTable(
    db,
    'sessions',
    { tokenHash: text, userId, lastUsedMs: integer },
    { primary: ['tokenHash'], indexes: [['userId']] }
  );
  await createTable(
    db,
    'failedAttempts',
    { id: text, bucket: text, atMs: integer },
    { indexes: [['bucket', 'atMs']] }
  );
  await createTable(
    db,
    'receipts',
    { userId, key: text, request: text, recordId: optional(text), atMs: integer },
    { primary: ['userId', 'key'] }
  );
  await createTable(
    db,
    'receiptConflicts',
    { userId, key: text, recordId: text, conflicts: text, atMs: integer },
    { primary: ['userId', 'key'], indexes: [['recordId']] }
  );
  await createTable(db, 'kindergartens', {
    id: text,
    name: text,
    timeZone: text,
    createdBy: text,
    createdAt: text,
  });
  await createTable(
    db,
    'audits',
    {
      id: text,
      kindergartenId,
      userId: text,
      action: text,
      subjectId: text,
      detail: optional(text),
      at: text,
      seq: integer,
    },
    { indexes: [['kindergartenId', 'seq']] }
  );
  await createTable(
    db,
    'memberships',
    { id: text, kindergartenId, userId, role: text, status: text, seq: integer },
    { unique: [['userId', 'kindergartenId', 'role']], indexes: [['kindergartenId', 'seq', 'id']] }
  );
  await createTable(
    db,
    'classes',
    {
      id: text,
      kindergartenId,
      name: text,
      sortName: text,
      ageBand: text,
      archived: integer,
      createdBy: text,
    },
    { indexes: [['kindergartenId', 'sortName', 'id']] }
  );
  await createTable(
    db,
    'memberClasses',
    { membershipId: partOf('memberships'), classId: idOf('classes') },
    { primary: ['membershipId', 'classId'], indexes: [['classId']] }
  );
  await createTable(
    db,
    'children',
    {
      id: text,
      kindergartenId,
      classId: idOf('classes'),
      name: text,
      sortName: text,
      birthDate: text,
      sex: text,
      photoUrl: optional(text),
      archived: integer,
      createdBy: text,
    },
    {
      indexes: [
        ['classId', 'archived', 'sortName', 'id'],
        ['kindergartenId', 'archived', 'sortName', 'id'],
      ],
    }
  );
  await createTable(
    db,
    'guardianships',
    {
      id: text,
      childId: partOf('children'),
      userId,
      relation: text,
      createdBy: text,
      seq: integer,
    },
    { unique: [['childId', 'userId']], indexes: [['userId']] }
  );
  await createTable(
    db,
    'invites',
    {
      id: text,
      kindergartenId,
      code: text,
      role: text,
      classId: optional(idOf('classes')),
      childId: optional(partOf('children')),
      expiresAt: text,
      usedBy: optional(text),
      createdBy: text,
      seq: integer,
    },
    { unique: [['code']], indexes: [['kindergartenId', 'seq', 'id'], ['classId'], ['childId']] }
  );
  await createTable(
    db,
    'uploads',
    {
      id: text,
      name: text,
      contentType: text,
      isPhoto: integer,
      size: integer,
      createdBy: text,
      createdAt: text,
    },
    { indexes: [['createdBy', 'createdAt']] }
  );
  await createTable(
    db,
    'attachments',
    {
      uploadId: idOf('uploads'),
      recordKind: text,
      recordId: text,
      childId: optional(idOf('children')),
    },
    { primary: ['recordId', 'recordKind', 'uploadId'], indexes: [['uploadId'], ['childId']] }
  );
  await createTable(db, 'deletedUploads', { id: text });
}
