import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { operationNames, operations, type OperationName } from '@sprout/core';

import { changesTo } from './arbitrary';
import { inputJsonSchema } from '../../src/http/request-input';
import { allCases } from '../access/cases';
import { createBackend, postgresUrl } from '../support';
import { createBusySchool, TERM, type BusySchool } from '../support/busy-school';
import { outcomeOf } from '../support/vitest';

const RUNS_PER_FIELD = Number(process.env.PROPERTY_RUNS ?? 4);
const OPERATIONS_PER_SCHOOL = 20;

// Ids and codes come in a fixed sequence, so that two databases can be compared answer for answer.
const random = vi.hoisted(() => ({ drawn: undefined as number | undefined }));
vi.mock('node:crypto', async original => {
  const crypto = await original<typeof import('node:crypto')>();
  const next = () => crypto.createHash('md5').update(String(random.drawn!++)).digest();
  return {
    ...crypto,
    randomInt: (below: number) => next()[0] % below,
    randomUUID: () =>
      random.drawn === undefined
        ? crypto.randomUUID()
        : next()
            .toString('hex')
            .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
});
afterAll(() => vi.doUnmock('node:crypto'));

function realValues(school: BusySchool) {
  const classes = [school.classId, school.maple.id];
  const children = [school.childId, school.classmate.id];
  const people = [school.teacher.id, school.parent.id, school.unlinked.id];
  const photos = Object.values(school.photos);
  return {
    kindergartenId: [school.kindergartenId],
    ...{ classId: classes, classIds: classes, trendClassId: classes },
    ...{ childId: children, childIds: [school.classmate.id] },
    ...{ userId: people, participantId: people, assigneeId: people },
    ...{ photoUrl: photos, photoUrls: photos, photoUrlsWas: photos, fileUrl: photos },
    ...{ indicatorId: ['a'], itemId: ['a'], ids: [school.actionItem.id] },
    frameworkId: [school.framework.id],
    templateId: [school.selfCheckTemplate.id, school.inspectionTemplate.id],
    threadId: [school.thread.id],
    reportId: [school.report.id, school.report.id.toUpperCase()],
    refId: [school.report.id, school.observation.id],
    timeZone: ['Asia/Shanghai', 'Pacific/Kiritimati', 'etc/gmt+12', 'EST', 'Mars/Base'],
    cursor: [
      ['1', 'a'],
      ['a', '1', 'a'],
      ['-1e15', ''],
      ['a', 'b'],
    ].map(parts => Buffer.from(parts.join('\0')).toString('base64url')),
  };
}

/** Tokens are random, cursors hold a counter of this process, and PDFs and workbooks a time. */
const comparable = (body: unknown) =>
  JSON.stringify(body, function (key, value) {
    if (key === 'bytes')
      return this.name.endsWith('.csv') ? Buffer.from(this.bytes).toString() : '';
    return ['token', 'nextCursor'].includes(key) ? Boolean(value) : value;
  });

/** Feeds the operations, and answers what was sent and what came back. Any error but a refusal throws. */
async function feed(names: OperationName[], sqlite: boolean) {
  random.drawn = undefined;
  const backend = await createBackend({ startAt: '2027-03-01T08:00:00Z', sqlite });
  onTestFinished(backend.close);
  random.drawn = 0;
  const school = await createBusySchool(backend);
  await school.make.draft(`Before ${TERM}`);
  const real = realValues(school);
  const calls = [];
  for (const name of names) {
    const { input, rightful } = allCases.find(each => each.name === name)!;
    const { api } = await rightful(school);
    const schema = inputJsonSchema(operations[name]);
    const numRuns = RUNS_PER_FIELD * Object.keys(schema.properties!).length;
    for (const changes of [{}, ...fc.sample(changesTo(schema, real), { numRuns })]) {
      const sent = `${name} ${comparable(changes).slice(0, 400)}`;
      const call = api[name]({ ...(await input(school)), ...changes });
      const { status, body } = await outcomeOf(call).catch(cause => {
        throw new Error(`${sent} failed`, { cause });
      });
      calls.push({ name, sent, status, answer: comparable(body) });
    }
  }
  return calls;
}

const groups = Array.from(
  { length: Math.ceil(operationNames.length / OPERATIONS_PER_SCHOOL) },
  (_, at) => operationNames.slice(at * OPERATIONS_PER_SCHOOL, (at + 1) * OPERATIONS_PER_SCHOOL)
).map(names => ({ names, first: names[0], last: names.at(-1) }));

test.for(groups)(
  '$first to $last never fail, and answer alike on both databases',
  async ({ names }) => {
    const calls = await feed(names, true);

    const served = calls.filter(call => call.status === 200);
    expect(new Set(served.map(call => call.name))).toEqual(new Set(names));
    expect(served.length).toBeGreaterThan(calls.length / 5);
    expect(calls.filter(call => call.status >= 500)).toEqual([]);
    if (!postgresUrl) return;
    for (const [at, call] of (await feed(names, false)).entries()) expect(call).toEqual(calls[at]);
  }
);
