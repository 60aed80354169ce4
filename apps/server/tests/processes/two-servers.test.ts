import { expect, test } from 'vitest';

import { DAY_MS, uploadIdOf } from '@sprout/core';

import { inTurn, KILLS, startAt, writerFor } from './support';
import { inlineJobs } from '../../src/files/jobs';
import { localApi } from '../../src/wiring/local-api';
import { openServices } from '../../src/wiring/services';
import { createBusySchool } from '../support/busy-school';
import { emptyLocation } from '../support/installation';
import { RACES, SCORING_RACES } from '../support/races';

/** Both start at once, so on an empty database they also race to migrate it. */
const startTwo = location => Promise.all([startAt(location), startAt(location)]);

test('every race ends as it does in one process', async () => {
  const servers = await startTwo(await emptyLocation('PostgreSQL'));
  const school = await createBusySchool(inTurn(servers));

  for (const [title, race] of Object.entries({ ...RACES, ...SCORING_RACES })) {
    await race(school).catch(error => {
      throw Object.assign(error, { message: `${title}: ${error.message}` });
    });
  }
  for (const server of servers) {
    const { bytes } = await server
      .connect(school.parent)
      .getUpload({ id: uploadIdOf(school.photos.message) });
    expect(bytes.length).toBeGreaterThan(0);
    expect(server.output.stdout).not.toContain('failed');
  }
});

test('the self-checks owed after ten weeks of downtime are each made once', async () => {
  const location = await emptyLocation('PostgreSQL');
  const then = Date.now() - 66 * DAY_MS;
  const past = await openServices({ ...location, jobs: inlineJobs(), clock: () => then });
  const school = await createBusySchool({ connect: credentials => localApi(past, credentials) });
  const { id } = await school.principal.api.createAssignment({
    templateId: school.selfCheckTemplate.id,
    classIds: [school.classId, school.maple.id],
    firstDueOn: new Date(then).toISOString().slice(0, 10),
    repeat: 'weekly',
  });
  await past.close();
  const api = inTurn(await startTwo(location)).connect(school.principal);

  const lists = await Promise.all(
    Array.from({ length: 20 }, () =>
      api.listQualityRecords({ kindergartenId: school.kindergartenId })
    )
  );

  const checks = lists[0].items.filter(record => record.assignmentId === id);
  expect(new Set(checks.map(check => check.dueOn + check.classId)).size).toBe(22);
  expect(checks).toHaveLength(22);
  for (const list of lists) expect(list).toEqual(lists[0]);
});

test('killing one during writes, again and again, loses nothing and holds up no write to the other', async () => {
  const location = await emptyLocation('PostgreSQL');
  const servers = await startTwo(location);
  const school = await createBusySchool(inTurn(servers));
  const writer = writerFor(school);

  for (let round = 0; round < KILLS / 2; round++) {
    const [killed, survivor] = [round % 2, 1 - (round % 2)];
    const ends = await writer.writeUntilFailure(5 + round * 2, () =>
      servers[killed].stop('SIGKILL')
    );
    expect(new Set(ends)).toEqual(new Set(['no answer']));
    // A submit needs the lock that the killed process most often held.
    servers[killed] = servers[survivor];
    await school.make.inspection();
    servers[killed] = await startAt(location);
  }
  await writer.expectNothingLost();
});
