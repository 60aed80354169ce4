import { mkdir } from 'node:fs/promises';

import { expect, it, onTestFinished } from 'vitest';

import { memberTakesPart } from '../../src/db/member-classes';
import { migrate } from '../../src/db/migrate';
import { releaseItemsOfLeavers } from '../../src/db/migrations/run-school-year';
import { openDatabase } from '../../src/db/open';
import { inlineJobs } from '../../src/files/jobs';
import { startServices } from '../../src/wiring/services';
import { memoryFileStore } from '../support';
import { emptyLocation } from '../support/installation';
import { setUp } from '../support/vitest';

const RELEASED_FORMAT = 5;
const kindergartenId = 'k';

/** Rows as 0.1.0 left them. Each person's user id and membership id is their name. */
function oldRows() {
  let seq = 0;
  const rows = {
    memberships: [],
    memberClasses: [],
    guardianships: [],
    invites: [],
    audits: [],
  } as Record<string, object[]>;
  const audit = (action: string, subjectId: string, detail: string) =>
    rows.audits.push({
      id: `a${++seq}`,
      kindergartenId,
      userId: 'head',
      action,
      subjectId,
      detail,
      at: '',
      seq,
    });
  const member = (id: string, classIds: string[], role = 'parent', status = 'active') => {
    rows.memberships.push({ id, kindergartenId, userId: id, role, status, seq: ++seq });
    for (const classId of classIds) rows.memberClasses.push({ membershipId: id, classId });
  };
  const invite = (id: string, classId: string, childId: string | null = null) =>
    rows.invites.push({
      id,
      kindergartenId,
      code: id,
      role: 'parent',
      classId,
      childId,
      expiresAt: '2999',
      createdBy: 'head',
      seq: ++seq,
    });
  const joinClass = (id: string, addedClassId: string) =>
    audit('membership.change', id, JSON.stringify({ addedClassId }));
  const link = (userId: string, childId: string, lasts = false) => {
    audit('guardian.link', childId, userId);
    if (lasts)
      rows.guardianships.push({
        id: `g${seq}`,
        childId,
        userId,
        relation: 'Parent',
        createdBy: 'head',
        seq,
      });
  };
  const remove = (id: string) => audit('membership.change', id, '{"status":"removed"}');

  invite('forAmy', 'maple', 'amy');
  invite('forMaple', 'maple');
  invite('forRobin', 'robin');
  invite('forOle', 'robin', 'ole');
  member('neverLinked', ['maple']);
  member('leaver', []);
  link('leaver', 'gone', true);
  member('unlinked', ['maple', 'robin']);
  joinClass('unlinked', 'maple');
  joinClass('unlinked', 'robin');
  member('withSibling', ['maple']);
  link('withSibling', 'ole', true);
  member('rejoined', ['maple']);
  member('childMovedSince', ['robin']);
  for (const userId of ['unlinked', 'withSibling', 'rejoined', 'childMovedSince']) {
    link(userId, 'amy');
    audit('guardian.unlink', 'amy', userId);
  }
  joinClass('rejoined', 'maple');
  member('teacher', ['robin'], 'teacher', 'removed');
  remove('teacher');
  invite('madeSince', 'maple', 'amy');

  const named = { kindergartenId, archived: 0, createdBy: 'head' };
  const child = (id: string, name: string, archived = 0) => ({
    ...named,
    id,
    classId: 'maple',
    name,
    sortName: name.toLowerCase(),
    birthDate: '2022-01-01',
    sex: 'male',
    archived,
  });
  return {
    users: rows.memberships.map(({ id }: { id?: string }) => ({
      id,
      loginKey: id,
      phoneOrEmail: id,
      displayName: id,
      passwordHash: '',
      createdAt: '',
    })),
    kindergartens: [
      { id: kindergartenId, name: 'K', timeZone: 'UTC', createdBy: 'head', createdAt: '' },
    ],
    classes: ['maple', 'robin'].map(id => ({
      ...named,
      id,
      name: id,
      sortName: id,
      ageBand: 'small',
    })),
    children: [child('amy', 'Amy'), child('gone', 'Zed', 1), child('ole', 'Øle')],
    ...rows,
  };
}

it('ends the classes and codes that outlived a link or a membership in 0.1.0', async () => {
  const { dataDir, databaseUrl } = await emptyLocation();
  await mkdir(dataDir, { recursive: true });
  const database = await openDatabase(dataDir, databaseUrl);
  onTestFinished(database.close);
  await migrate(database, RELEASED_FORMAT);
  await database.write(async db => {
    for (const [table, rows] of Object.entries(oldRows()))
      await db.insertInto(table).values(rows).execute();
  });
  // Starting migrates, and renews the names' keys.
  await startServices({ database, files: memoryFileStore(), jobs: inlineJobs(), clock: Date.now });

  const db = database.reader;
  const lines = async query => (await query.execute()).map(row => Object.values(row).join(' '));
  expect((await lines(db.selectFrom('memberClasses').selectAll())).sort()).toEqual([
    'neverLinked maple',
    'rejoined maple',
    'teacher robin',
    'unlinked robin',
    'withSibling maple',
  ]);
  const gone = db
    .selectFrom('memberships')
    .select('id')
    .where(eb => eb.not(memberTakesPart('memberships')));
  expect(await lines(gone.orderBy('id'))).toEqual(['childMovedSince', 'leaver']);
  expect(await lines(db.selectFrom('invites').select('id').orderBy('seq'))).toEqual([
    'forMaple',
    'forOle',
    'madeSince',
  ]);
  const barred = db.selectFrom('inviteBars').select('inviteId').where('userId', '=', 'teacher');
  expect(await lines(barred.orderBy('inviteId'))).toEqual(['forMaple', 'forOle']);
  expect(await lines(db.selectFrom('children').select('name').orderBy('sortName'))).toEqual([
    'Amy',
    'Øle',
    'Zed',
  ]);
});

it('takes open action items from teachers who had been removed, or taken out of the class', async () => {
  const { backend, principal, teacher, classId, addMember } = await setUp();
  const [gone, moved] = [
    await addMember('teacher', 'Gone', { classId }),
    await addMember('teacher', 'Moved', { classId }),
  ];
  const items = [];
  for (const { id: assigneeId } of [principal, teacher, gone, moved, gone])
    items.push(await principal.api.createActionItem({ classId, text: 'Mend', assigneeId }));
  await principal.api.updateActionItem({ id: items[4].id, status: 'done' });
  await backend.services.database.write(async db => {
    await db
      .updateTable('memberships')
      .set({ status: 'removed' })
      .where('id', '=', gone.membership.id)
      .execute();
    await db.deleteFrom('memberClasses').where('membershipId', '=', moved.membership.id).execute();
    await releaseItemsOfLeavers(db);
  });
  const now = await Promise.all(items.map(({ id }) => principal.api.getActionItem({ id })));
  expect(now.map(item => item.assigneeId)).toEqual([principal.id, teacher.id, null, null, gone.id]);
});
