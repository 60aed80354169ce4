import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { addressProblem } from '@/services/api/address-problem';
import { isFinal } from '@/services/api/errors';
import { httpApi } from '@/services/api/http';
import { abortTransfers, transfer } from '@/services/api/transfers';
import { useConnection } from '@/store/connection';
import { failureText } from '@/utils/failure';

let reply: { status?: number; body?: unknown; headers?: object; hangs?: () => void };
let received;
const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  received = { method, url, headers, body: await text(request) };
  if (reply.hangs) return void response.on('close', reply.hangs);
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
  [200, { id: 'but not a child' }, 'server_error'],
  [401, 'Proxy sign-in', 'unreachable'],
  [404, '<html>Not Found</html>', 'unreachable'],
  [429, '', 'too_many'],
  [500, { code: 'server_error', message: 'x' }, 'server_error'],
  [507, { code: 'storage_full', message: 'x' }, 'storage_full'],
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

const room = (id: string, ageBand = 'small') => ({
  id,
  kindergartenId: 'k',
  name: id,
  ageBand,
  archived: false,
  childCount: 0,
});

test('a newer server’s fields pass, its unknown kinds are left out, and the app asks for an update', async () => {
  useConnection.setState({ outdated: false });
  const list = () => client().listClasses({ kindergartenId: 'k' });
  reply = { body: { items: [{ ...room('a'), colour: 'red' }], nextCursor: null, total: 1 } };
  expect((await list()).items).toHaveLength(1);
  expect(useConnection.getState().outdated).toBe(false);

  reply = { body: { items: [room('a', 'nursery'), room('b')], nextCursor: null } };
  expect((await list()).items).toMatchObject([{ id: 'b' }]);
  expect(useConnection.getState().outdated).toBe(true);

  reply = { body: room('a', 'nursery') };
  expect(
    failureText(
      await client()
        .getClass({ id: 'a' })
        .catch(error => error)
    )
  ).toMatch(/needs an update/);
});

test('an unchanged answer is not fetched again', async () => {
  reply = { body: room('tagged'), headers: { etag: '"one"' } };
  const first = await client().getClass({ id: 'tagged' });
  reply = { status: 304 };

  expect(await client().getClass({ id: 'tagged' })).toEqual(first);
  expect(received.headers['if-none-match']).toBe('"one"');
});

test('a transfer is closed when the network goes, and not left open beside the next', async () => {
  const closed = new Promise<void>(hangs => (reply = { hangs }));
  const hanging = client().getReportPdf({ id: 'hanging' });
  await once(server, 'request');
  await new Promise(setImmediate);
  abortTransfers();

  await expect(hanging).rejects.toMatchObject({ code: 'unreachable' });
  await closed;
});

test('an upload may be slow for any time, but times out once it stalls', async () => {
  jest.useFakeTimers();
  let watching;
  const upload = transfer('up', given => {
    watching = given;
    return new Promise((_, reject) => (given.signal.onabort = reject));
  });
  for (let loaded = 1; loaded < 50; loaded++) {
    jest.advanceTimersByTime(15_000);
    watching.onUploadProgress({ loaded, total: 100 });
  }
  expect(watching.signal.aborted).toBe(false);
  jest.advanceTimersByTime(20_000);
  jest.useRealTimers();

  await expect(upload).rejects.toMatchObject({ code: 'timeout' });
});

test.each([
  [
    'http://a.example',
    'CLEARTEXT communication to a.example not permitted',
    undefined,
    /http:\/\//,
  ],
  ['http://a.example', '', 'https:', /cannot use an address/],
  ['https://a.example', 'Trust anchor for certification path not found.', undefined, /certificate/],
  ['https://a.example', 'The certificate for this server is invalid.', undefined, /certificate/],
  ['https://192.168.1.5:3000', '', undefined, /Nothing answered over HTTPS/],
  ['https://a.example', 'Unable to resolve host', undefined, /^none$/],
  ['http://192.168.1.5:3000', '', 'http:', /^none$/],
])('no answer from %s, reported as “%s”, names its cause', (address, report, page, cause) => {
  expect(addressProblem(address, report, page) ?? 'none').toMatch(cause);
});
