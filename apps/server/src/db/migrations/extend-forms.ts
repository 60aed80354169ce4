import type { Db } from '../database';
import { createTable, integer, partOf, text } from './define';

/** A template's areas and rhythm of visits, a term's day for assessments, and each moving up. */
export async function extendForms(db: Db): Promise<void> {
  await db.schema
    .alterTable('forms')
    .addColumn('areaIds', 'text', column => column.notNull().defaultTo('[]'))
    .execute();
  await db.schema.alterTable('forms').addColumn('visitEvery', 'text').execute();
  await db.schema.alterTable('terms').addColumn('assessmentsDueOn', 'text').execute();
  await createTable(
    db,
    'rollovers',
    {
      kindergartenId: partOf('kindergartens'),
      id: text,
      doneOn: text,
      moved: integer,
      left: integer,
      stayed: integer,
    },
    { primary: ['kindergartenId', 'id'] }
  );
  await createTable(
    db,
    'formerClasses',
    { childId: partOf('children'), leftOn: text, classId: partOf('classes') },
    { primary: ['childId', 'leftOn'], indexes: [['classId']] }
  );
}
