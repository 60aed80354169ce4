import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import { operationNames, uploadIdOf } from '@sprout/core';

import { buildHttpServer } from '../../src/http/server';
import { setUpQuality } from '../quality/support';
import { listen } from '../support/http';
import { createSchool } from '../support/people';
import { setUp } from '../support/vitest';

async function serve() {
  const school = await setUp();
  const app = await buildHttpServer(school.backend.services);
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  onTestFinished(() => app.close());
  const call = (path: string, init: RequestInit = {}) =>
    fetch(origin + path, {
      ...init,
      headers: { authorization: `Bearer ${school.principal.token}`, ...init.headers },
    });
  const post = (path: string, body: string) =>
    call(path, { method: 'POST', body, headers: { 'content-type': 'application/json' } });
  const upload = (content: string | Uint8Array, name: string, type: string) => {
    const body = new FormData();
    body.set('file', new File([content], name, { type }));
    return call('/uploads', { method: 'POST', body });
  };
  return { ...school, origin, call, post, upload };
}

it('reads numbers and flags from a query, and coerces nothing in a body', async () => {
  const { call, post, kindergartenId } = await serve();
  expect(
    (await (await call(`/classes?kindergartenId=${kindergartenId}&limit=1&archived=false`)).json())
      .items
  ).toHaveLength(1);
  expect(
    await (await call(`/classes?kindergartenId=${kindergartenId}&limit=201`)).json()
  ).toMatchObject({ code: 'bad_input', message: 'limit: Must be a whole number from 1 to 200' });
  const refused = await post(
    '/classes',
    JSON.stringify({ kindergartenId, name: 4, ageBand: 'small' })
  );
  expect([refused.status, (await refused.json()).details]).toEqual([
    400,
    { fields: { name: 'Must be text' } },
  ]);
});

it('answers broken, oversized and empty bodies plainly', async () => {
  const { post, call } = await serve();
  expect((await post('/classes', '{')).status).toBe(400);
  expect((await post('/classes', '[]')).status).toBe(400);
  expect(
    await (await post('/classes', JSON.stringify({ name: 'x'.repeat(1_100_000) }))).json()
  ).toEqual({ code: 'too_large', message: 'A JSON body may be at most 1 MB' });
  expect((await post('/auth/logout', '')).status).toBe(204);
  expect((await call('/me')).status).toBe(401);
});

it('serves an uploaded page as a download, and refuses an oversized file', async () => {
  const { call, upload } = await serve();
  const { url } = await (await upload('<script>1</script>', '通知.html', 'text/html')).json();
  const response = await call(url);
  expect(await response.text()).toBe('<script>1</script>');
  expect(response.headers.get('content-type')).toBe('application/octet-stream');
  expect(response.headers.get('content-disposition')).toMatch(/^attachment;.*%E9%80%9A/);
  expect(await (await upload(new Uint8Array(30 * 1024 * 1024), 'big.bin', '')).json()).toEqual({
    code: 'too_large',
    message: 'This file may be at most 25 MB',
  });
});

it.each([
  [encodeURIComponent('通知 1.pdf'), '通知 1.pdf'],
  ['100% cotton.pdf', '100% cotton.pdf'],
  ['..%2Fup.pdf', '..%2Fup.pdf'],
])('names an upload that was sent as %s', async (sent, name) => {
  const { upload, principal } = await serve();
  const { url } = await (await upload('%PDF', sent, 'application/pdf')).json();
  expect(await principal.api.getUpload({ id: uploadIdOf(url) })).toMatchObject({ name });
});

it('describes every operation without a token', async () => {
  const { origin } = await serve();
  const { paths } = await (await fetch(`${origin}/openapi.json`)).json();
  const described = Object.values<object>(paths).flatMap(methods =>
    Object.values(methods).map(method => method.operationId)
  );
  expect(described.sort()).toEqual([...operationNames].sort());
  expect((await fetch(`${origin}/health`)).status).toBe(200);
});

it('gives each of many dashboards at once its own bytes, though their buffers are used again', async () => {
  const { backend, principal, kindergartenId, submit } = await setUpQuality();
  await submit({ a: 2, b: 9, c: 7 });
  const server = await listen(backend.services);
  onTestFinished(server.close);
  const schools = [{ principal, kindergartenId }, await createSchool(backend)];
  const ask = (via, { principal: { token }, kindergartenId: id }) =>
    via.connect({ token }).getQualityDashboard({ kindergartenId: id });
  const expected = await Promise.all(schools.map(school => ask(backend, school)));

  const turns = Array.from({ length: 100 }, (_, at) => at % 2);
  expect(await Promise.all(turns.map(at => ask(server, schools[at])))).toEqual(
    turns.map(at => expected[at])
  );
});

it('gives a slow reader none of the dashboards that another kindergarten asks for meanwhile', async () => {
  const { backend, origin, principal, kindergartenId, addClass } = await serve();
  const other = await createSchool(backend);
  // Together the answers are more than the system takes off a connection that nobody reads.
  for (let at = 0; at < 60; at++) await addClass(`${at}${'班'.repeat(190)}`);
  const pathOf = (id: string) => `/quality-dashboard?kindergartenId=${id}`;
  const request = `GET ${pathOf(kindergartenId)} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${principal.token}\r\n`;
  const slow = connect(Number(new URL(origin).port), '127.0.0.1').pause();
  slow.write(`${request}\r\n`.repeat(199) + `${request}Connection: close\r\n\r\n`);

  const headers = { authorization: `Bearer ${other.principal.token}` };
  for (let turn = 0; turn < 40; turn++)
    await (await fetch(origin + pathOf(other.kindergartenId), { headers })).text();

  const received = await text(slow);
  expect(received.split(`"59${'班'.repeat(190)}"`)).toHaveLength(201);
  expect(received.includes(other.classId)).toBe(false);
});
