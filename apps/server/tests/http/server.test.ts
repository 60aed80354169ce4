import { once } from 'node:events';
import { request } from 'node:http';

import { expect, it, onTestFinished, vi } from 'vitest';

import { operationNames, uploadIdOf } from '@sprout/core';

import { buildHttpServer, type HttpSettings } from '../../src/http/server';
import { uploadPhoto } from '../support/photos';
import { setUp } from '../support/vitest';

async function serve(settings?: HttpSettings) {
  const school = await setUp();
  const app = await buildHttpServer(school.backend.services, settings);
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

it.each([
  ['Zoë Müller.pdf', `filename="Zoe Muller.pdf"; filename*=UTF-8''Zo%C3%AB%20M%C3%BCller.pdf`],
  ["Al's (1).pdf", `filename="Al's (1).pdf"; filename*=UTF-8''Al%27s%20%281%29.pdf`],
])('names the download %s in ASCII, and in full in filename*', async (name, parameters) => {
  const { call, upload } = await serve();
  const { url } = await (await upload('%PDF', name, 'application/pdf')).json();
  expect((await call(url)).headers.get('content-disposition')).toBe(`attachment; ${parameters}`);
});

it('compresses a long answer for a client that takes that', async () => {
  const { call, addClass, kindergartenId } = await serve();
  for (let at = 0; at < 10; at++) await addClass(`Class ${at}`);
  const list = async (accepted: string) => {
    const headers = { 'accept-encoding': accepted };
    const response = await call(`/classes?kindergartenId=${kindergartenId}`, { headers });
    return [response.headers.get('content-encoding'), (await response.json()).items.length];
  };
  expect(await list('br, gzip;q=0.5')).toEqual(['gzip', 11]);
  expect(await list('identity')).toEqual([null, 11]);
  expect(await list('gzip;q=0')).toEqual([null, 11]);
});

it('does not send again what is unchanged, and checks access before it says so', async () => {
  const { call, principal, teacher, childId } = await serve();
  const photoUrl = await uploadPhoto(principal.api);
  await principal.api.updateChild({ id: childId, photoUrl });
  const paths = [`/children/${childId}`, photoUrl, `${photoUrl}?width=320`];
  const tags = await Promise.all(paths.map(async path => (await call(path)).headers.get('etag')!));
  const revalidate = () =>
    Promise.all(
      paths.map(async (path, at) => {
        const headers = { authorization: `Bearer ${teacher.token}`, 'if-none-match': tags[at] };
        const response = await call(path, { headers });
        expect(response.headers.get('cache-control')).toBe('no-store');
        return response.status;
      })
    );

  expect(new Set(tags).size).toBe(3);
  expect(await revalidate()).toEqual([304, 304, 304]);
  await principal.api.updateChild({ id: childId, name: 'Amara Okafor' });
  expect(await revalidate()).toEqual([200, 304, 304]);
  await principal.api.updateMembership({ id: teacher.membership.id, status: 'removed' });
  expect(await revalidate()).toEqual([403, 403, 403]);
});

it('stores an upload as it arrives, and keeps nothing of one that is cut off', async () => {
  const { backend, origin, principal } = await serve();
  const { put } = backend.files;
  const storing = vi.spyOn(backend.files, 'put').mockImplementation(put);
  const removing = vi.spyOn(backend.files, 'remove');
  const sending = request(`${origin}/uploads`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${principal.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => {});
  sending.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nHalf of it'
  );

  await vi.waitUntil(() => storing.mock.calls.length > 0, 60_000);
  sending.destroy();

  await vi.waitUntil(() => removing.mock.calls.length > 0, 60_000);
  expect(backend.files.ids()).toEqual([]);
});

it('tells a job when its client has gone', async () => {
  const { backend, origin, principal, kindergartenId } = await serve();
  const run = vi.spyOn(backend.services.jobs, 'run').mockReturnValue(new Promise(() => {}));
  const asking = request(`${origin}/quality-dashboard/export?kindergartenId=${kindergartenId}`, {
    headers: { authorization: `Bearer ${principal.token}` },
  }).end();
  const [, , abandoned] = await vi.waitUntil(() => run.mock.calls[0], 60_000);
  expect(abandoned!()).toBe(false);

  await once(asking.destroy(), 'error');

  await expect.poll(abandoned!, { timeout: 60_000 }).toBe(true);
});

it.each([
  [undefined, 1],
  ['127.0.0.1', 0],
])('with TRUST_PROXY %s, warns of forwarded requests %i time(s)', async (trustProxy, times) => {
  const lines: string[] = [];
  const logger = { stream: { write: (line: string) => void lines.push(line) } };
  const { call } = await serve({ trustProxy, logger });
  await call('/me');
  expect(lines).toEqual([]);
  for (const address of ['192.0.2.1', '192.0.2.2'])
    await call('/me', { headers: { 'x-forwarded-for': address } });
  expect(lines).toEqual(Array(times).fill(expect.stringContaining('TRUST_PROXY is not set')));
  expect(lines.join()).not.toContain('192.0.2');
});
