import type { Db } from '../../database';
import { createTable, idOf, integer, partOf, text } from '../define';

export async function createQualityTables(db: Db): Promise<void> {
  const kindergartenId = idOf('kindergartens');
  await createTable(
    db,
    'assignments',
    { id: text, kindergartenId, createdBy: text, seq: integer },
    { indexes: [['kindergartenId', 'seq', 'id']] }
  );
  await createTable(db, 'qualityRecords', {
    id: text,
    kindergartenId,
    classId: idOf('classes'),
    templateId: idOf('forms'),
    kind: text,
    status: text,
    createdBy: text,
  });
  await createTable(db, 'actionItems', {
    id: text,
    kindergartenId,
    classId: idOf('classes'),
    recordId: partOf('qualityRecords'),
  });
}
