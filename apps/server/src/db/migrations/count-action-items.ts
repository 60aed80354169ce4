import { sql } from 'kysely';

import { createTable, idOf, integer, text } from './define';
import type { Db } from '../database';

export async function countActionItems(db: Db): Promise<void> {
  await createTable(
    db,
    'actionCounts',
    {
      kindergartenId: idOf('kindergartens'),
      dueOn: text,
      raisedIn: text,
      classId: text,
      count: integer,
    },
    { primary: ['kindergartenId', 'dueOn', 'raisedIn', 'classId'] }
  );
  await sql`
    insert into "actionCounts"
    select "kindergartenId", case when status = 'open' then "dueOn" else '' end,
      substr("raisedOn", 1, 7), "classId", count(*)
    from "actionItems" group by 1, 2, 3, 4`.execute(db);
  await db.schema.dropIndex('actionItems_kindergartenId_raisedOn_status').execute();
}
