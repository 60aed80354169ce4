import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { describe, expect, test } from 'vitest';

import { twoSchools } from '../access/support';
import { PASSWORD } from '../support';
import { dimensions, domains } from '../support/busy-school';

// These tests spell out each route, as a client that knows nothing of the table of operations does.
const { server, school } = await twoSchools();
const { kindergartenId, principal, teacher, parent } = school;

async function call(line: string, body?: unknown, who = principal, headers = {}) {
  const [method, path] = line.split(' ');
  const response = await fetch(server.url + path, {
    method,
    body: JSON.stringify(body),
    headers: {
      authorization: `Bearer ${who.token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

async function ok(...args: Parameters<typeof call>) {
  const { status, body } = await call(...args);
  expect(status, `${args[0]} ${JSON.stringify(body)}`).toBeLessThan(300);
  return body;
}

const statusOf = async (...args: Parameters<typeof call>) => (await call(...args)).status;
const K = `kindergartenId=${kindergartenId}`;
const newClass = () => ok('POST /classes', { kindergartenId, name: 'Oak', ageBand: 'large' });
const newChild = (classId: string) =>
  ok('POST /children', { classId, name: 'Zoë', birthDate: '2022-03-01', sex: 'female' });

test('every kind of record is at /<kind>/:id, with the fields of the data model', async () => {
  // prettier-ignore
  const kinds = {
    users: [parent.id, 'displayName phoneOrEmail createdAt'],
    kindergartens: [kindergartenId, 'name ownerUserId createdAt'],
    memberships: [parent.membership.id, 'kindergartenId userId role classIds status'],
    invites: [school.invite.id, 'kindergartenId code role classId expiresAt usedBy'],
    classes: [school.classId, 'kindergartenId name ageBand archived childCount'],
    children: [school.childId, 'kindergartenId classId name birthDate sex photoUrl'],
    guardianships: [school.guardianship.id, 'childId userId relation'],
    frameworks: [school.framework.id, 'kindergartenId name domains version'],
    terms: [school.report.termId, 'kindergartenId name startsOn endsOn'],
    assessments: [school.draft.id, 'childId frameworkId term assessorId scores status submittedAt frameworkVersion'],
    reports: [school.report.id, 'assessmentId childId domainScores comment createdAt term'],
    observations: [school.observation.id, 'childId authorId type text photoUrls indicatorIds observedOn'],
    'growth-books': [school.book.id, 'childId title message items status publishedAt'],
    'quality-templates': [school.selfCheckTemplate.id, 'kindergartenId name kind dimensions version'],
    'selfcheck-assignments': [school.assignment.id, 'templateId classIds firstDueOn repeat endsOn pauses'],
    'quality-records': [school.inspection.id, 'templateId classId raterId scores status dueOn submittedAt templateVersion overdue percent dimensionScores'],
    'action-items': [school.actionItem.id, 'recordId itemId text status classId dueOn assigneeId repeat'],
    messages: [school.message.id, 'threadId senderId text photoUrl sentAt'],
    threads: [school.thread.id, 'childId participantIds unread'],
    notices: [school.notice.id, 'kindergartenId classId authorId title body readBy createdAt readCount recipientCount'],
    resources: [school.resource.id, 'kindergartenId title category body fileUrl authorId createdAt'],
  };
  for (const [kind, [id, fields]] of Object.entries(kinds)) {
    const record = await ok(`GET /${kind}/${id}`);
    expect(Object.keys(record), kind).toEqual(expect.arrayContaining(['id', ...fields.split(' ')]));
    for (const [field, value] of Object.entries(record))
      if (field.endsWith('At') && value) expect(value).toBe(new Date(value).toISOString());
    expect(await statusOf(`GET /${kind}/${randomUUID()}`), kind).toBe(404);
  }
});

test('every list pages by `limit` and `cursor`, and ends with a null cursor', async () => {
  const C = `childId=${school.childId}`;
  await school.make.report();
  await school.make.observation();
  await school.make.message();
  const lists = [
    ...['memberships', 'invites', 'classes', 'children', 'frameworks', 'terms', 'threads'].map(
      kind => `${kind}?${K}`
    ),
    ...['quality-templates', 'selfcheck-assignments', 'quality-records'].map(
      kind => `${kind}?${K}`
    ),
    ...['action-items', 'notices', 'resources'].map(kind => `${kind}?${K}`),
    ...['guardianships', 'assessments', 'reports', 'observations', 'growth-books'].map(
      kind => `${kind}?${C}`
    ),
    `messages?threadId=${school.thread.id}`,
  ];
  for (const list of lists) {
    const whole = await ok(`GET /${list}`);
    let page = await ok(`GET /${list}&limit=1`);
    const paged = [...page.items];
    while (page.nextCursor !== null && paged.length <= whole.items.length) {
      page = await ok(`GET /${list}&limit=1&cursor=${page.nextCursor}`);
      paged.push(...page.items);
    }
    expect(paged.length, list).toBeGreaterThan(0);
    expect({ items: paged, nextCursor: null }, list).toEqual(whole);
    for (const bad of ['limit=0', 'limit=1.5', 'limit=x', 'limit=1&limit=2', 'cursor=nonsense'])
      expect(await statusOf(`GET /${list}&${bad}`), `${list} ${bad}`).toBe(400);
  }
});

test('a PATCH that names nothing, or sends the record back as it was answered, changes nothing', async () => {
  for (const path of [
    `/memberships/${parent.membership.id}`,
    `/classes/${school.classId}`,
    `/children/${school.childId}`,
    `/frameworks/${school.framework.id}`,
    `/terms/${school.report.termId}`,
    `/assessments/${school.draft.id}`,
    `/quality-templates/${school.selfCheckTemplate.id}`,
    `/selfcheck-assignments/${school.assignment.id}`,
    `/quality-records/${school.draftInspection.id}`,
    `/action-items/${school.actionItem.id}`,
    `/growth-books/${school.book.id}`,
    `/resources/${school.resource.id}`,
  ]) {
    const record = await ok(`GET ${path}`);
    for (const body of [{}, record])
      expect(await ok(`PATCH ${path}`, body), path).toMatchObject(record);
    expect(await ok(`GET ${path}`), path).toEqual(record);
  }
});

test('an assessment goes from a draft to a report, a trend and a summary', async () => {
  const { id: classId } = await newClass();
  const { id: childId } = await newChild(classId);
  const {
    id: frameworkId,
    domains: [domain],
  } = await ok('POST /frameworks', {
    kindergartenId,
    name: 'F',
    domains: [{ name: 'Talk', indicators: [{ text: 'A' }, { text: 'B' }] }],
  });
  const [a, b] = domain.indicators.map(indicator => indicator.id);
  const start = { childId, frameworkId, term: 'Fall 2027', scores: [{ indicatorId: a, value: 4 }] };
  const path = `/assessments/${(await ok('POST /assessments', start)).id}`;

  expect(await call(`POST ${path}/submit`)).toMatchObject({
    status: 422,
    body: { details: { missing: [b] } },
  });
  expect(await statusOf(`PATCH ${path}`, { scores: [{ indicatorId: b, value: '5' }] })).toBe(400);
  const scores = [
    { indicatorId: a, value: 1, was: 2 },
    { indicatorId: b, value: 5, was: null },
  ];
  expect(
    (await ok(`PATCH ${path}`, { scores, comment: 'Hi', commentWas: null })).conflicts
  ).toMatchObject([{ indicatorId: a }]);
  const report = await ok(`POST ${path}/submit`);
  const domainScores = [{ domainId: domain.id, avg: 4.5 }];

  expect(report).toMatchObject({ domainScores, comment: 'Hi', term: 'Fall 2027' });
  expect(await ok(`POST ${path}/submit`)).toEqual(report);
  expect(await statusOf('POST /assessments', start)).toBe(409);
  expect(
    (await ok(`GET /children/${childId}/trend?frameworkId=${frameworkId}`)).terms
  ).toMatchObject([{ term: 'Fall 2027', frameworkId, reportId: report.id, domainScores }]);
  const query = `frameworkId=${frameworkId}&term=fall+2027`;
  expect(
    (await ok(`GET /assessment-summary?${query}`)).classes.find(each => each.classId === classId)
  ).toMatchObject({ childCount: 1, submitted: 1, domainScores });
  expect(await ok(`GET /assessment-summary/export?${query}&format=csv`)).toContain(
    'Oak,Zoë,2022-03-01'
  );
  expect((await call(`GET /reports/${report.id}/pdf`)).headers.get('content-type')).toBe(
    'application/pdf'
  );
  await ok(`POST ${path}/reopen`);
  expect(await statusOf(`GET /reports/${report.id}`)).toBe(404);
  await ok(`DELETE ${path}`);
  expect(await statusOf(`GET ${path}`)).toBe(404);
});

test('an inspection goes from a draft to an action item and the dashboard', async () => {
  const { id: classId } = await newClass();
  const { id: templateId } = await ok('POST /quality-templates', {
    kindergartenId,
    name: 'T',
    kind: 'inspection',
    dimensions,
  });
  const path = `/quality-records/${(await ok('POST /quality-records', { templateId, classId })).id}`;
  await ok(`PATCH ${path}`, { scores: [{ itemId: 'a', notApplicable: true }] });
  expect(await statusOf(`POST ${path}/submit`)).toBe(422);
  await ok(`PATCH ${path}`, { scores: [{ itemId: 'a', value: null }] });
  expect((await call(`POST ${path}/submit`)).body.details).toEqual({ missing: ['a'] });
  await ok(`PATCH ${path}`, { scores: [{ itemId: 'a', value: 5 }] });
  expect(await statusOf(`POST ${path}/submit`, { completedOn: '2027-03-02' })).toBe(400);

  const { record, actionItems } = await ok(`POST ${path}/submit`, { completedOn: '2027-02-20' });
  expect(record).toMatchObject({
    percent: 50,
    dimensionScores: [{ dimensionId: 'd', percent: 50 }],
  });
  expect((await ok(`GET /action-items?${K}&classId=${classId}&status=open`)).items).toEqual(
    actionItems
  );
  const period = `${K}&templateId=${templateId}&from=2027-02-20&to=2027-02-20`;
  expect((await ok(`GET /quality-dashboard?${period}`)).cells).toEqual([
    { templateId, classId, dimensionId: 'd', percent: 50, records: 1 },
  ]);
  const exported = await fetch(`${server.url}/quality-dashboard/export?${period}&format=csv`, {
    headers: { authorization: `Bearer ${principal.token}` },
  });
  expect(Buffer.from(await exported.arrayBuffer()).toString()).toMatch(/^\uFEFF.*\n"Oak \(/s);
  await ok(`POST ${path}/reopen`);
  expect((await ok(`GET /quality-dashboard?${period}`)).cells).toEqual([]);
});

test('an archived class takes no new record, and its history stays readable', async () => {
  const { id: classId } = await newClass();
  const { id: childId } = await newChild(classId);
  const note = { id: randomUUID(), childId, text: 'Before', observedOn: '2027-01-01' };
  const stored = await ok('POST /observations', note);
  await ok(`PATCH /classes/${classId}`, { archived: true });

  const templateId = school.selfCheckTemplate.id;
  for (const [path, body] of Object.entries({
    '/children': { classId, name: 'N', birthDate: '2022-01-01', sex: 'male' },
    '/observations': { ...note, id: undefined },
    '/growth-books': { childId, title: 'B', message: '', items: [] },
    '/assessments': { childId, frameworkId: school.framework.id, term: 'T' },
    '/quality-records': { classId, templateId },
    '/selfcheck-assignments': {
      templateId,
      classIds: [classId],
      firstDueOn: '2030-01-01',
      repeat: 'none',
    },
    '/notices': { kindergartenId, classId, title: 'T', body: 'B' },
    '/invites': { kindergartenId, classId, role: 'parent' },
  })) {
    expect(await statusOf(`POST ${path}`, body), path).toBe(409);
  }
  expect(await ok('POST /observations', note)).toEqual(stored);
  expect((await ok(`GET /observations?childId=${childId}`)).items).toEqual([stored]);
});

test('the id of one’s own record of another kind is taken, not missing', async () => {
  const framework = { kindergartenId, name: 'F', domains, id: school.selfCheckTemplate.id };
  expect(await statusOf('POST /frameworks', framework)).toBe(409);
});

describe('an error', () => {
  const shape = { code: expect.stringMatching(/^[a-z_]+$/), message: expect.any(String) };

  test.for([
    ['GET /nowhere', 404],
    ['PUT /me', 404],
    ['GET /classes', 400],
    ['GET /children/%E0%A4%A', 400],
    ['GET /children/%00', 400],
    [`GET /resources?${K}&q=%00`, 400],
    ['GET /uploads/..%2Fsprout.db', 404],
    ['POST /uploads', 400],
  ])('of %s has a code and a message', async ([line, status]) => {
    expect(await call(line)).toMatchObject({ status, body: shape });
  });

  test.for([
    ['application/json', '{"__proto__": {"displayName": "A"}}'],
    ['application/json', '"text"'],
    ['application/json', '['.repeat(100_000)],
    ['application/json', Buffer.from('{"displayName":"\xff"}', 'latin1')],
    ['application/x-www-form-urlencoded', 'displayName=A'],
    ['multipart/form-data', 'x'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    ],
  ])('of a malformed %s body is a 400', async ([type, body]) => {
    for (const [method, path] of [
      ['PATCH', '/me'],
      ['POST', '/uploads'],
    ]) {
      const headers = { authorization: `Bearer ${teacher.token}`, 'content-type': type };
      const response = await fetch(server.url + path, { method, body, headers });
      expect([response.status, await response.json()], path).toMatchObject([400, shape]);
    }
  });

  test('of headers too large to read has a code too', async () => {
    const sent = request(`${server.url}/me`, {
      headers: { 'idempotency-key': 'x'.repeat(20_000) },
    });
    const [response] = await once(sent.end(), 'response');
    expect([response.statusCode, await json(response)]).toMatchObject([400, shape]);
  });

  test('names a bad header', async () => {
    for (const headers of [{ 'X-Role': 'admin' }, { 'Idempotency-Key': 'x'.repeat(201) }]) {
      const { status, body } = await call('PATCH /me', {}, teacher, headers);
      expect([status, Object.keys(body.details.fields)]).toEqual([400, Object.keys(headers)]);
    }
  });

  test('of too many passwords says when to retry, whatever address is claimed', async () => {
    const { phoneOrEmail } = await school.signUp();
    const login = (password: string, claimed: number) =>
      call('POST /auth/login', { phoneOrEmail, password }, teacher, {
        'x-forwarded-for': `192.0.2.${claimed}`,
      });
    for (let guess = 0; guess < 10; guess++) expect((await login('wrong', guess)).status).toBe(401);
    const { status, headers } = await login(PASSWORD, 99);
    expect([status, headers.get('retry-after')]).toEqual([429, '900']);
  });
});
