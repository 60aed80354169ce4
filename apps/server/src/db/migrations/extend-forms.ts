import type { Db } from '../database';

/** A template's areas and rhythm of visits, and the day by which a term's assessments are due. */
export async function extendForms(db: Db): Promise<void> {
  await db.schema
    .alterTable('forms')
    .addColumn('areaIds', 'text', column => column.notNull().defaultTo('[]'))
    .execute();
  await db.schema.alterTable('forms').addColumn('visitEvery', 'text').execute();
  await db.schema.alterTable('terms').addColumn('assessmentsDueOn', 'text').execute();
}
