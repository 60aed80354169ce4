import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createSchool } from '../support';
import { listen } from '../support/http';
import { emptyLocation, openAt } from '../support/installation';
import { outcomeOf } from '../support/vitest';

test('when SQLite is full a write is a 500 that stores nothing, reads go on, and its retry works', async () => {
  const { services } = await openAt(await emptyLocation('SQLite'));
  const server = await listen(services);
  onTestFinished(server.close);
  const { teacher, childId } = await createSchool(server);
  // SQLite raises the same error at this limit as on a full disk, and never sets it below its size.
  const allowPages = (count: number) =>
    services.database.write(db => sql`pragma max_page_count = ${sql.lit(count)}`.execute(db));
  const saveAll = () =>
    Promise.all(
      ['Short', 'x'.repeat(10_000), 'Short too', 'y'.repeat(10_000)].map((text, at) =>
        outcomeOf(
          teacher.api.createObservation(
            { childId, text, observedOn: '2025-01-01' },
            { idempotencyKey: `${at}` }
          )
        )
      )
    );
  const storedIds = async () =>
    (await teacher.api.listObservations({ childId })).items.map(({ id }) => id).sort();

  const health = async () => {
    const response = await fetch(`${server.url}/health`);
    return [response.status, (await response.json()).status];
  };

  await allowPages(1);
  const outcomes = await saveAll();

  expect([outcomes[1].status, outcomes[3].status]).toEqual([500, 500]);
  expect(await storedIds()).toEqual(outcomes.flatMap(({ body }) => body.id ?? []).sort());
  expect(await health()).toEqual([503, 'read_only']);
  await allowPages(1_000_000);
  expect(await health()).toEqual([200, 'ok']);
  expect((await saveAll()).map(each => each.status)).toEqual([200, 200, 200, 200]);
  expect(await storedIds()).toHaveLength(4);
  services.policy.reserveBytes = Infinity;
  expect(await health()).toEqual([200, 'low_space']);
});
