import { sql } from 'kysely';

import { createTable, integer, partOf, text } from './define';
import type { Db } from '../database';

/** Gives each link its observation's place in the timeline. SQLite cannot change a table's key in place. */
export async function orderObservationLinks(db: Db): Promise<void> {
  await sql`
    create table "formerLinks" as
    select l."childId", l."indicatorId", o."observedOn", o.seq, l."observationId"
    from "observationLinks" l join observations o on o.id = l."observationId"`.execute(db);
  await db.schema.dropTable('observationLinks').execute();
  await createTable(
    db,
    'observationLinks',
    {
      childId: partOf('children'),
      indicatorId: text,
      observedOn: text,
      seq: integer,
      observationId: partOf('observations'),
    },
    {
      primary: ['childId', 'indicatorId', 'observedOn', 'seq', 'observationId'],
      indexes: [['observationId']],
    }
  );
  await sql`insert into "observationLinks" select * from "formerLinks"`.execute(db);
  await db.schema.dropTable('formerLinks').execute();
}
