import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { describe, expect, onTestFinished, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '@sprout/core';

import { PASSWORD, signUp } from '../support';
import { listen } from '../support/http';
import { blankImage } from '../support/photos';
import { outcomeOf, refusal, setUp, statusOf } from '../support/vitest';

const MB = 1024 * 1024;
const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));
const padded = (start: Uint8Array | string, size: number, filler = '\0') =>
  Buffer.concat([Buffer.from(start), Buffer.alloc(size - start.length, filler)]);

async function serve() {
  const school = await setUp();
  const server = await listen(school.backend.services);
  onTestFinished(server.close);
  return { ...school, server, api: server.connect(school.principal) };
}

const items = (count: number, maxScore = 5) => times(count, () => ({ text: 'Item', maxScore }));
const template = ({ api, kindergartenId }, dimensions) =>
  api.createQualityTemplate({ kindergartenId, name: 'T', kind: 'selfcheck', dimensions });
const upload = (api, bytes, contentType = '') =>
  api.createUpload({ file: { name: 'file', contentType, bytes } });
const observe = ({ api, childId }, fields) =>
  api.createObservation({ childId, text: 'Note', observedOn: '2027-01-01', ...fields });

/** The limit, the status past it, the words that name it, and a call of a given size. */
// prettier-ignore
const LIMITS = {
  'JSON body': [MB, 413, '1 MB', ({ api }, n) => api.updateMe({ pad: 'x'.repeat(n - '{"pad":""}'.length) })],
  attachment: [25 * MB, 413, '25 MB', ({ api }, n) => upload(api, Buffer.alloc(n))],
  photo: [20 * MB, 413, /2[05] MB/, async ({ api }, n) => upload(api, padded(await blankImage().jpeg().toBuffer(), n))],
  'imported file': [2 * MB, 413, '2 MB', ({ api }, n) => api.importFramework({ file: { name: 'a.csv', contentType: '', bytes: padded('Domain,Item\nA,B', n, ' ') } })],
  groups: [30, 400, '30 dimensions', (s, n) => template(s, times(n, () => ({ name: 'D', items: items(1) })))],
  items: [500, 400, '500 items', (s, n) => template(s, [{ name: 'D', items: items(n - 1) }, { name: 'E', items: items(1) }])],
  'maximum score': [100, 400, '1 to 100', (s, n) => template(s, [{ name: 'D', items: items(1, n) }])],
  name: [200, 400, '200 characters', ({ api, childId }, n) => api.updateChild({ id: childId, name: '𠮷'.repeat(n) })],
  note: [10_000, 400, '10,000 characters', (s, n) => observe(s, { text: '林'.repeat(n) })],
  'resource body': [200_000, 400, '200,000 characters', ({ api, kindergartenId }, n) => api.createResource({ kindergartenId, title: 'T', category: 'C', body: 'x'.repeat(n) })],
  password: [200, 400, '200 characters', ({ api }, n) => api.changePassword({ currentPassword: PASSWORD, newPassword: 'x'.repeat(n) })],
  'photos of a note': [9, 400, '9 photos', async (s, n) => {
    const { url } = await upload(s.api, await blankImage().jpeg().toBuffer());
    return observe(s, { photoUrls: times(n, () => url) });
  }],
  'book pages': [200, 400, '200 pages', async (s, n) => {
    const { id: refId } = await observe(s, {});
    return s.api.createGrowthBook({ childId: s.childId, title: 'B', items: times(n, () => ({ kind: 'observation', refId })) });
  }],
  'list page': [200, 400, '1 to 200', ({ api, classId }, limit) => api.listChildren({ classId, limit })],
};

test.for(Object.keys(LIMITS))('%s: taken at its limit, and refused past it by name', async what => {
  const [limit, status, words, call] = LIMITS[what];
  const school = await serve();
  expect(await outcomeOf(call(school, limit))).toMatchObject({ status: 200 });
  for (const size of [limit + 1, limit * 4]) {
    expect(await refusal(call(school, size))).toMatchObject({
      status,
      message: expect.stringMatching(words),
    });
  }
});

test('a client that is still sending a huge JSON body gets to read the refusal', async () => {
  const { server } = await serve();
  const headers = { 'content-type': 'application/json', 'content-length': 30 * MB };
  const sending = request(`${server.url}/auth/login`, { method: 'POST', headers });
  sending.write(Buffer.alloc(MB));
  const [response] = await once(sending, 'response');
  await once(sending.end(Buffer.alloc(29 * MB)), 'finish');
  expect([response.statusCode, response.headers.connection]).toEqual([413, 'keep-alive']);
  expect(await json(response)).toMatchObject({ code: 'too_large' });
});

test('a list that is far too long is refused for its length, whatever it holds', async () => {
  const school = await serve();
  for (const [dimensions, words] of [
    [times(300_000, () => ({})), '30 dimensions'],
    [[{ name: 'D', items: times(300_000, () => ({})) }], '500 items'],
  ]) {
    expect((await refusal(template(school, dimensions))).message).toContain(words);
  }
});

test('a password needs eight characters, however many code units they take', async () => {
  const api = (await setUp()).backend.connect();
  const register = (password: string) =>
    outcomeOf(api.register({ displayName: 'A', phoneOrEmail: '12345678', password }));
  expect((await register('😀'.repeat(7))).status).toBe(400);
  expect((await register('😀'.repeat(8))).status).toBe(200);
});

test('a list has 50 to a page unless asked, and its pages hold each record once', async () => {
  const { principal, classId, addChild } = await setUp();
  await Promise.all(times(99, () => addChild(classId, 'Same name')));
  const first = await principal.api.listChildren({ classId });
  const second = await principal.api.listChildren({ classId, cursor: first.nextCursor! });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 50, null]);
  expect(new Set([...first.items, ...second.items].map(child => child.id)).size).toBe(100);
});

test('an account uploads 1 GB a day, however many it sends at once', async () => {
  const { backend, teacher, parent } = await setUp();
  await upload(teacher.api, Buffer.alloc(1));
  await backend.services.database.write(db =>
    db
      .updateTable('uploads')
      .set({ size: 1024 * MB - 25 })
      .execute()
  );
  const outcomes = await Promise.all(
    times(5, () => outcomeOf(upload(teacher.api, Buffer.alloc(10))))
  );

  expect(outcomes.map(each => each.status).sort()).toEqual([200, 200, 429, 429, 429]);
  expect(outcomes.find(each => each.status === 429)!.body).toMatchObject({
    message: expect.stringContaining('1 GB'),
    details: { retryAfterSeconds: DAY_MS / 1000 },
  });
  expect(backend.files.ids()).toHaveLength(3);
  await upload(parent.api, Buffer.alloc(10));
  backend.advance(DAY_MS);
  await upload(teacher.api, Buffer.alloc(10));
});

describe('from one address', () => {
  test('300 families join and all get in, though every other one mistypes', async () => {
    const { server, principal, kindergartenId, classId } = await serve();
    for (let wave = 0; wave < 10; wave++) {
      await Promise.all(
        times(30, async family => {
          const invite = { kindergartenId, role: 'parent', classId } as const;
          const { code } = await principal.api.createInvite(invite);
          const { api } = await signUp(server);
          if (family % 2) expect(await statusOf(api.redeemInvite({ code: '000000' }))).toBe(410);
          await api.redeemInvite({ code });
        })
      );
    }
    const notice = await principal.api.createNotice({ kindergartenId, title: 'T', body: 'B' });
    expect(notice.recipientCount).toBe(301);
  });

  test('guesses that come through a trusted proxy count against the address that it names', async () => {
    const { backend, teacher } = await setUp();
    const server = await listen(backend.services, { trustProxy: '127.0.0.1' });
    onTestFinished(server.close);
    const guess = async (forwarded: string) => {
      const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwarded };
      const body = JSON.stringify({ phoneOrEmail: teacher.phoneOrEmail, password: 'wrong' });
      return (await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body })).status;
    };
    // The proxy adds the last address, and the client may have made up any before it.
    for (let claimed = 0; claimed < 10; claimed++) await guess(`198.51.100.${claimed}, 192.0.2.1`);
    expect([await guess('192.0.2.1'), await guess('192.0.2.2')]).toEqual([429, 401]);
  });

  test('200 wrong invite codes are the most in an hour, whoever sends them', async () => {
    const { backend } = await setUp();
    const people = await Promise.all(times(21, () => signUp(backend)));
    const guess = (person, address = 'hall') =>
      statusOf(backend.connect(person, address).redeemInvite({ code: '000000' }));
    const statuses = [];
    for (const person of people)
      statuses.push(...(await Promise.all(times(10, () => guess(person)))));

    expect(statuses).toEqual([...times(200, () => 410), ...times(10, () => 429)]);
    expect(await guess(people[20], 'home')).toBe(410);
    expect(await guess(people[0], 'home')).toBe(429);
    backend.advance(HOUR_MS);
    expect(await guess(people[0])).toBe(410);
  });
});
