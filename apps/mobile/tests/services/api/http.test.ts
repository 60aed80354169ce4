import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { isFinal } from '@/services/api/errors';
import { httpApi } from '@/services/api/http';

let reply: { status?: number; body?: unknown; headers?: object };
let received;
const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  received = { method, url, headers, body: await text(request) };
  const { status = 200, body = '' } = reply;
  response.writeHead(status, { ...reply.headers, connection: 'close' });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
});
const client = () =>
  httpApi({
    server: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    token: 'T',
    role: 'teacher',
  });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());

test('an input is split over the path, the query and the body', async () => {
  reply = { body: { rows: [] } };
  await client().getClassSheet({ id: 'a/b', frameworkId: 'f', term: '春 & more' });
  const { pathname, searchParams } = new URL(received.url, 'http://localhost');
  expect(pathname).toBe('/classes/a%2Fb/assessments');
  expect([...searchParams]).toEqual([
    ['frameworkId', 'f'],
    ['term', '春 & more'],
  ]);

  reply = { status: 204 };
  const repeat = client().updateAssessment({ id: 'x', comment: '' }, { idempotencyKey: 'K' });
  await expect(repeat).resolves.toBeUndefined();
  expect(received).toMatchObject({
    method: 'PATCH',
    url: '/assessments/x',
    body: '{"comment":""}',
    headers: { authorization: 'Bearer T', 'x-role': 'teacher', 'idempotency-key': 'K' },
  });
});

test('the server’s refusal keeps its words and its fields', async () => {
  const details = { fields: { name: 'Required' } };
  reply = { status: 400, body: { code: 'bad_input', message: 'name: Required', details } };
  await expect(client().updateMe({})).rejects.toMatchObject({
    status: 400,
    ...(reply.body as object),
  });
});

test.each([
  [200, '<html>Sign in to the Wi-Fi</html>', 'unreachable'],
  [200, { id: 'but not a child' }, 'unreachable'],
  [401, 'Proxy sign-in', 'unreachable'],
  [404, '<html>Not Found</html>', 'unreachable'],
  [429, '', 'too_many'],
  [500, { code: 'server_error', message: 'x' }, 'server_error'],
  [502, '<html>Bad Gateway</html>', 'unreachable'],
])('a %i with %j is never final', async (status, body, code) => {
  reply = { status, body };
  const error = await client()
    .getChild({ id: 'x' })
    .catch(thrown => thrown);
  expect([error.code, isFinal(error)]).toEqual([code, false]);
});

test('a download keeps its name in any script, and its refusal is read too', async () => {
  const disposition = `attachment; filename="?.pdf"; filename*=UTF-8''%E6%9E%97.pdf`;
  reply = {
    body: '%PDF',
    headers: { 'content-type': 'application/pdf', 'content-disposition': disposition },
  };
  const { bytes, ...about } = await client().getReportPdf({ id: 'x' });
  expect(about).toEqual({ name: '林.pdf', contentType: 'application/pdf' });
  expect(Buffer.from(bytes).toString()).toBe('%PDF');

  reply = { status: 403, body: { code: 'no_access', message: 'No access' } };
  await expect(client().getReportPdf({ id: 'x' })).rejects.toMatchObject({ code: 'no_access' });
});
