import { sql } from 'kysely';

import type { Db } from '../database';
import { renewSortNames } from '../sort-name';

export async function runSchoolYear(db: Db): Promise<void> {
  await sql`alter table kindergartens add "reviewReports" bigint not null default 0`.execute(db);
  await sql`alter table kindergartens add "closedDays" text not null default '[]'`.execute(db);
  await sql`alter table memberships add "wasLinked" bigint not null default 0`.execute(db);
  await sql`
    update memberships set "wasLinked" = 1
    where role = 'parent' and ("kindergartenId", "userId") in (
      select "kindergartenId", detail from audits where action = 'guardian.link'
    )`.execute(db);
  await renewSortNames(db);
}
