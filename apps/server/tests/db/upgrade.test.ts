import { cp } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { inBatches } from '../../src/db/batches';
import { migrate } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { openSqlite } from '../../src/db/sqlite';
import { TABLE_NAMES } from '../../src/db/tables';
import { seedDemo } from '../../src/demo';
import { movableClock } from '../../src/demo/movable-clock';
import { everythingAt, restore, saveBackup } from '../backup/support';
import { emptyLocation, openAt } from '../support/installation';

/** The tables and columns of the first format. */
async function firstFormat(): Promise<Map<string, string[]>> {
  const database = openSqlite(':memory:');
  await migrate(database, 1);
  const tables = await database.reader.introspection.getTables().finally(database.close);
  return new Map(tables.map(({ name, columns }) => [name, columns.map(each => each.name)]));
}

/** The demo as it is stored today, and the same in the first format. */
async function demoInBothFormats() {
  const [present, old] = [await emptyLocation(), await emptyLocation()];
  const { services } = await openAt(present);
  const clock = movableClock();
  await seedDemo({ ...services, clock: clock.now }, clock);

  await cp(path.join(present.dataDir, 'uploads'), path.join(old.dataDir, 'uploads'), {
    recursive: true,
  });
  const database = await openDatabase(old.dataDir, old.databaseUrl);
  await migrate(database, 1);
  const format = await firstFormat();
  for (const table of TABLE_NAMES.filter(name => format.has(name))) {
    const query = services.database.reader.selectFrom(table).select(format.get(table));
    for (const rows of inBatches(await query.execute()))
      await database.write(db => db.insertInto(table).values(rows).execute());
  }
  const counted = sql`select count(*) from "actionCounts"`.execute(database.reader);
  await expect(counted).rejects.toThrow('actionCounts');
  await database.close();
  return { expected: await everythingAt(present), old };
}

test('a database and a backup in the first format open with every row, and all that is derived', async () => {
  const { expected, old } = await demoInBothFormats();
  expect(expected.actionCounts.length).toBeGreaterThan(5);
  expect(expected.observationLinks.length).toBeGreaterThan(5);

  const { file } = await saveBackup(old);
  const restored = await emptyLocation();
  await restore(restored, file);

  expect(await everythingAt(restored)).toEqual(expected);
  expect(await everythingAt(old)).toEqual(expected);
});
