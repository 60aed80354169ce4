import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { precompiled } from '../../src/db/precompiled';
import { createBackend, postgresUrl } from '../support';

async function numbers() {
  const backend = await createBackend();
  onTestFinished(backend.close);
  const { database } = backend.services;
  await database.write(async db => {
    await sql`create table numbers (n integer primary key)`.execute(db);
    await sql`insert into numbers values (1), (2), (3), (4)`.execute(db);
  });
  const stored = async () =>
    (await database.reader.selectFrom('numbers').selectAll().orderBy('n').execute()).map(
      ({ n }) => n
    );
  return { database, stored };
}

const insert = (db, n) => db.insertInto('numbers').values({ n }).execute();

test('a precompiled query follows its lists, flags and absent arguments, and keeps no value', async () => {
  const { database } = await numbers();
  let builds = 0;
  const select = precompiled((db, { among, above, down }) => {
    builds += 1;
    const query = db.selectFrom('numbers').select('n').where('n', 'in', among);
    return (above === undefined ? query : query.where('n', '>', above))
      .orderBy('n', down ? 'desc' : 'asc')
      .compile();
  });
  const found = async args => (await select(database.reader, args)).map(({ n }) => n);

  expect(await found({ among: [1, 2], down: false })).toEqual([1, 2]);
  expect(await found({ among: [3, 4], down: false })).toEqual([3, 4]);
  expect(builds).toBe(1);
  expect(await found({ among: [3, 4], down: true })).toEqual([4, 3]);
  expect(await found({ among: [1, 2, 4], down: true, above: undefined })).toEqual([4, 2, 1]);
  expect(await found({ among: [1, 2, 4], down: true, above: 1 })).toEqual([4, 2]);
});

test('a precompiled query’s builder sees a null, and fails if it reads any other value', async () => {
  const { database } = await numbers();
  const select = precompiled((db, { n }) =>
    sql`select n from numbers where n = ${n === null ? 1 : n}`.compile(db)
  );
  const peek = precompiled((db, { n }) => sql`select ${n > 2 ? 1 : 0}`.compile(db));

  expect(await select(database.reader, { n: 3 })).toEqual([{ n: 3 }]);
  expect(await select(database.reader, { n: null })).toEqual([{ n: 1 }]);
  await expect(peek(database.reader, { n: 3 })).rejects.toThrow('A placeholder has no value');
});

test('reads sent together get their own answers, and one that fails spoils no other', async () => {
  const { database } = await numbers();
  const asked = Array.from({ length: 40 }, (_, at) => at);
  const answers = await Promise.all(
    asked.map(at =>
      sql`select max(n) + ${at} as n from ${sql.table(at % 7 ? 'numbers' : 'missing')}`
        .execute(database.reader)
        .then(
          ({ rows }) => rows[0].n - 4,
          () => 'failed'
        )
    )
  );
  expect(answers).toEqual(asked.map(at => (at % 7 ? at : 'failed')));
});

test('a write that fails keeps nothing, not even its first statement, and takes no later one', async () => {
  const { database, stored } = await numbers();
  let late;
  const failing = database.write(async db => {
    late = db;
    await insert(db, 5);
    throw new Error('Refused');
  });
  await expect(failing).rejects.toThrow('Refused');
  await expect(insert(late, 6)).rejects.toThrow('The transaction has ended');
  expect(await stored()).toEqual([1, 2, 3, 4]);
});

test('a write is acknowledged only if it was kept, also when its work hides a failure', async () => {
  const { database, stored } = await numbers();
  const acknowledged = await database
    .write(async db => {
      await insert(db, 5);
      await insert(db, 1).catch(() => {});
    })
    .then(
      () => true,
      () => false
    );
  // PostgreSQL gives up the whole transaction, and SQLite only the statement.
  expect(acknowledged).toBe(!postgresUrl);
  expect((await stored()).includes(5)).toBe(acknowledged);
});
