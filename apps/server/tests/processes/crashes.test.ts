import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { inTurn, KILLS, startAt, writerFor } from './support';
import { createBusySchool } from '../support/busy-school';
import { emptyLocation, openAt } from '../support/installation';

async function stopDuringWrites(location, signal: NodeJS.Signals, times: number) {
  const servers = [await startAt(location)];
  const writer = writerFor(await createBusySchool(inTurn(servers)));
  const exitCodes = new Set();
  for (let round = 0; round < times; round++) {
    await writer.writeOneOfEach();
    const ends = await writer.writeUntilFailure(3 + ((round * 7) % 20), () =>
      servers[0].stop(signal)
    );
    expect(ends.filter(end => end !== 'no answer')).toEqual([]);
    exitCodes.add((await servers[0].stop()).code);
    servers[0] = await startAt(location);
  }
  await writer.expectNothingLost();
  return { exitCodes: [...exitCodes], acknowledged: writer.acknowledged };
}

test(
  `${KILLS} SIGKILLs during writes to SQLite lose nothing acknowledged, and halve no submit`,
  { timeout: 600_000 },
  async () => {
    const location = await emptyLocation('SQLite');

    const { acknowledged } = await stopDuringWrites(location, 'SIGKILL', KILLS);

    for (const writes of Object.values(acknowledged))
      expect(writes.length).toBeGreaterThanOrEqual(KILLS);
    const { database } = (await openAt(location)).services;
    const pragma = async (name: string) =>
      (await database.write(db => sql`pragma ${sql.raw(name)}`.execute(db))).rows;
    expect(await pragma('integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    // A killed process leaves the system's cache intact. Only this setting covers a power cut.
    expect(await pragma('synchronous')).toEqual([{ synchronous: 2 }]);
  }
);

test.for(['SQLite', 'PostgreSQL'])(
  'SIGTERM during writes to %s ends cleanly, with no request failed',
  async kind => {
    const { exitCodes } = await stopDuringWrites(await emptyLocation(kind), 'SIGTERM', 2);
    expect(exitCodes).toEqual([0]);
  }
);
