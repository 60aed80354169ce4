import type { Db } from '../../database';
import { createTable, idOf, integer, optional, partOf, text } from '../define';

export async function createFamilyTables(db: Db): Promise<void> {
  const childId = partOf('children');
  const kindergartenId = idOf('kindergartens');
  const authored = { createdBy: text, createdAt: text, seq: integer };
  await createTable(
    db,
    'observations',
    {
      id: text,
      childId,
      type: text,
      text,
      photoUrls: text,
      indicatorIds: text,
      observedOn: text,
      ...authored,
    },
    { covering: ['childId', 'observedOn', 'seq', 'id'] }
  );
  await createTable(
    db,
    'observationLinks',
    { childId, indicatorId: text, observationId: partOf('observations') },
    { primary: ['childId', 'indicatorId', 'observationId'], indexes: [['observationId']] }
  );
  await createTable(
    db,
    'growthBooks',
    {
      id: text,
      childId,
      title: text,
      message: text,
      items: text,
      status: text,
      publishedAt: optional(text),
      ...authored,
    },
    {
      indexes: [
        ['childId', 'seq', 'id'],
        ['childId', 'status', 'seq', 'id'],
      ],
    }
  );
  await createTable(
    db,
    'threads',
    {
      id: text,
      kindergartenId,
      childId,
      teacherId: idOf('users'),
      guardianId: idOf('users'),
      teacherUnread: integer,
      guardianUnread: integer,
      createdBy: text,
      seq: integer,
    },
    {
      unique: [['childId', 'teacherId', 'guardianId']],
      indexes: [
        ['kindergartenId', 'seq', 'id'],
        ['teacherId', 'seq', 'id'],
        ['guardianId', 'seq', 'id'],
      ],
    }
  );
  await createTable(
    db,
    'messages',
    { id: text, threadId: partOf('threads'), text, photoUrl: optional(text), ...authored },
    { indexes: [['threadId', 'seq', 'id']] }
  );
  await createTable(
    db,
    'notices',
    {
      id: text,
      kindergartenId,
      classId: optional(idOf('classes')),
      title: text,
      body: text,
      ...authored,
    },
    { indexes: [['kindergartenId', 'seq', 'id'], ['classId']] }
  );
  await createTable(
    db,
    'noticeReads',
    { noticeId: partOf('notices'), userId: idOf('users') },
    { primary: ['noticeId', 'userId'], indexes: [['userId']] }
  );
  await createTable(
    db,
    'resources',
    {
      id: text,
      kindergartenId,
      title: text,
      category: text,
      fileUrl: optional(text),
      ...authored,
      searchText: text,
      body: text,
    },
    {
      indexes: [
        ['kindergartenId', 'seq', 'id'],
        ['kindergartenId', 'category', 'seq', 'id'],
      ],
    }
  );
}
