import { mkdir } from 'node:fs/promises';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { migrate, NewerDatabaseError, SCHEMA_VERSION } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { TABLE_NAMES } from '../../src/db/tables';
import { tablesOfSchema } from '../backup/support';
import { createBackend, postgresUrl } from '../support';
import { emptyLocation, openAt } from '../support/installation';

test('every foreign key is the first column of an index', async () => {
  const backend = await createBackend({ sqlite: true });
  onTestFinished(backend.close);
  const { rows } = await sql<{ key: string; indexed: number }>`
    select t.name || '.' || k."from" as key, exists (
      select 1 from pragma_index_list(t.name) i, pragma_index_info(i.name) c
      where c.seqno = 0 and c.name = k."from" and not i.partial
    ) as indexed
    from sqlite_schema t, pragma_foreign_key_list(t.name) k where t.type = 'table'
  `.execute(backend.services.database.reader);

  expect(rows.map(row => row.key)).toContain('children.classId');
  expect(rows.filter(row => !row.indexed)).toEqual([]);
});

test('the list that restore copies has every table, each after those that it refers to', async () => {
  expect(TABLE_NAMES.toSorted()).toEqual((await tablesOfSchema()).sort());

  const backend = await createBackend({ sqlite: true });
  onTestFinished(backend.close);
  const { rows } = await sql<{ from: string; to: string }>`
    select t.name as "from", k."table" as "to"
    from sqlite_schema t, pragma_foreign_key_list(t.name) k where t.type = 'table'
  `.execute(backend.services.database.reader);
  expect(rows.filter(row => TABLE_NAMES.indexOf(row.to) >= TABLE_NAMES.indexOf(row.from))).toEqual(
    []
  );
});

test('servers that start together take turns, and migrate once', async () => {
  const { dataDir, databaseUrl } = await emptyLocation();
  await mkdir(dataDir);
  // Two SQLite connections in one thread would block each other, so its starts share one.
  const shared = postgresUrl ? undefined : await openDatabase(dataDir, databaseUrl);
  const databases = await Promise.all(
    [1, 2, 3, 4].map(() => shared ?? openDatabase(dataDir, databaseUrl))
  );
  for (const database of new Set(databases)) onTestFinished(() => database.close());

  // Without the lock they would collide, and the losers' transactions would be run again.
  let transactions = 0;
  const counting = database => ({
    ...database,
    write: work => database.write(db => (transactions++, work(db))),
  });

  await Promise.all(databases.map(database => migrate(counting(database))));

  expect(transactions).toBe(4);
  expect(await databases[0].reader.selectFrom('migrations').selectAll().execute()).toHaveLength(
    SCHEMA_VERSION
  );
});

test('a database from a newer version is refused, with the reason', async () => {
  const location = await emptyLocation();
  const { database } = (await openAt(location)).services;
  await database.write(db =>
    db
      .insertInto('migrations')
      .values({ version: SCHEMA_VERSION + 1 })
      .execute()
  );

  const error = await openAt(location).catch(reason => reason);

  expect(error).toBeInstanceOf(NewerDatabaseError);
  expect(error.message).toContain('Upgrade Sprout');
});
