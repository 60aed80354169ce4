import type { Db } from '../../database';
import { createTable, idOf, integer, optional, partOf, text } from '../define';

export async function createFormTables(db: Db): Promise<void> {
  const kindergartenId = idOf('kindergartens');
  await createTable(
    db,
    'forms',
    {
      id: text,
      kindergartenId,
      kind: text,
      name: text,
      version: integer,
      archived: integer,
      createdBy: text,
      seq: integer,
    },
    { indexes: [['kindergartenId', 'seq', 'id']] }
  );
  await createTable(
    db,
    'formVersions',
    { formId: partOf('forms'), version: integer, content: text },
    { primary: ['formId', 'version'] }
  );
  await createTable(
    db,
    'terms',
    {
      id: text,
      kindergartenId,
      name: text,
      startsOn: text,
      endsOn: optional(text),
      createdBy: text,
      seq: integer,
    },
    { indexes: [['kindergartenId', 'startsOn', 'seq']] }
  );
  await createTable(
    db,
    'termNames',
    { kindergartenId, nameKey: text, termId: partOf('terms') },
    { primary: ['kindergartenId', 'nameKey'], indexes: [['termId']] }
  );
}
