import { sql } from 'kysely';

import type { Db } from '../database';
import { createTable, integer, optional, partOf, text } from './define';

/** A template's areas and rhythm of visits, a term's day for assessments, and children's moves. */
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
    { childId: partOf('children'), leftOn: text, classId: optional(partOf('classes')) },
    { primary: ['childId', 'leftOn'], indexes: [['classId']] }
  );
  // Nothing stored so far says where a child was before today.
  const today = new Date().toISOString().slice(0, 10);
  await sql`insert into "formerClasses" ("childId", "leftOn") select id, ${today} from children`.execute(
    db
  );
}
