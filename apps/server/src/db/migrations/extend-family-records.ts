import { sql } from 'kysely';

import { foldText } from '@sprout/core';

import { isPostgres, type Db } from '../database';

/** Stored home observations become unshared: their authors were told that the teachers would read them. */
async function extendObservations(db: Db): Promise<void> {
  const table = db.schema.alterTable('observations');
  await table
    .addColumn('sharedWithFamily', 'integer', column => column.notNull().defaultTo(0))
    .execute();
  await table.addColumn('groupId', 'text').execute();
  await sql`create index "observations_groupId" on observations ("groupId") where "groupId" is not null`.execute(
    db
  );
  if (isPostgres(db)) return;

  // In SQLite the timeline's index holds every column, so that a page is read from one place.
  const timeline = sql.id('observations_childId_observedOn_seq_id');
  await sql`drop index ${timeline}`.execute(db);
  await sql`
    create index ${timeline} on observations ("childId", "observedOn", seq, id, type, text,
      "photoUrls", "indicatorIds", "createdBy", "createdAt", "sharedWithFamily", "groupId")`.execute(
    db
  );
}

const folded = (text: string): string => foldText(text).replace(/\s+/g, ' ').trim();

/** Makes each file's name searchable, and spells a category as its first resource did. */
async function extendResources(db: Db): Promise<void> {
  const { rows } = await sql<{
    id: string;
    kindergartenId: string;
    category: string;
    fileName: string | null;
  }>`
    select r.id, r."kindergartenId", r.category, u.name as "fileName"
    from resources r left join uploads u on u.id = replace(r."fileUrl", '/uploads/', '')
    order by r.seq, r.id`.execute(db);
  const spellings = new Map<string, string>();
  for (const { id, kindergartenId, category, fileName } of rows) {
    const key = `${kindergartenId} ${folded(category)}`;
    if (!spellings.has(key)) spellings.set(key, category);
    await sql`
      update resources set category = ${spellings.get(key)},
        "searchText" = "searchText" || ${`\n${folded(fileName ?? '')}`}
      where id = ${id}`.execute(db);
  }
}

export async function extendFamilyRecords(db: Db): Promise<void> {
  await extendObservations(db);
  await extendResources(db);
}
