import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { relayTo, startAt, writerFor } from './support';
import { createBusySchool } from '../support/busy-school';
import { emptyLocation } from '../support/installation';
import { statusOf } from '../support/vitest';

const ALL_FAIL = Array(8).fill(500);

test('while no file can be written, writes are 500s and reads go on, and it recovers by itself', async () => {
  const location = await emptyLocation('SQLite');
  const server = await startAt(location);
  const school = await createBusySchool(server);
  const writer = writerFor(school);
  // The system refuses the server's writes past this size, as it does on a full disk. Linux only.
  const limitFiles = (bytes: string) =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const uploads = () => readdir(path.join(location.dataDir, 'uploads'));

  for (const count of [5, 12]) {
    expect(await writer.writeUntilFailure(count, () => limitFiles('10'))).toEqual(ALL_FAIL);
    expect((await school.parent.api.getReport(school.report)).id).toBe(school.report.id);
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    const before = await uploads();
    const file = { name: 'a', contentType: 'text/plain', bytes: Buffer.alloc(100) };
    expect(await statusOf(school.teacher.api.createUpload({ file }))).toBe(500);
    expect(await uploads()).toEqual(before);
    limitFiles('unlimited');
  }
  await writer.expectNothingLost();
});

test('while PostgreSQL is out of reach, requests are 500s, and it recovers by itself', async () => {
  const location = await emptyLocation('PostgreSQL');
  const relay = await relayTo(location.databaseUrl!);
  const server = await startAt({ ...location, databaseUrl: relay.url });
  const school = await createBusySchool(server);
  const writer = writerFor(school);
  const health = async () => (await fetch(`${server.url}/health`)).status;

  // More cuts than the pool has connections, so that one leaked in each would show.
  for (let round = 0; round < 12; round++) {
    const cut = round % 2 ? relay.cut : relay.cutAtNextCommit;
    expect(await writer.writeUntilFailure(2 + round, cut)).toEqual(ALL_FAIL);
    expect([await health(), await statusOf(school.teacher.api.getMe({}))]).toEqual([500, 500]);
    relay.mend();
    expect(await health()).toBe(200);
  }
  await writer.expectNothingLost();
  expect(server.output.stdout).not.toContain(`:${new URL(relay.url).password}@`);
});
