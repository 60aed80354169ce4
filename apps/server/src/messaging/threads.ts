import { randomUUID } from 'node:crypto';

import { sql, type RawBuilder } from 'kysely';

import { noAccess, type Thread } from '@sprout/core';

import { contactsFor, type Side } from './contacts';
import {
  demand,
  findReach,
  open,
  openLocked,
  sideIn,
  within,
  type Caller,
  type Located,
} from '../access';
import type { Db } from '../db/database';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import { nextSeq, type Context } from '../kernel/context';
import { read, write } from '../kernel/handler';

const PREVIEW_LENGTH = 200;

const selectThreads = (db: Db) =>
  db
    .selectFrom('threads')
    .innerJoin('children', 'children.id', 'threads.childId')
    .innerJoin('users as teacher', 'teacher.id', 'threads.teacherId')
    .innerJoin('users as guardian', 'guardian.id', 'threads.guardianId')
    .leftJoin('messages as last', join =>
      join.on(
        'last.id',
        '=',
        sql`(select id from messages where "threadId" = threads.id order by seq desc, id desc limit 1)`
      )
    )
    .selectAll('threads')
    .select([
      'children.name as childName',
      'teacher.displayName as teacherName',
      'guardian.displayName as guardianName',
      'last.createdAt as lastSentAt',
      sql<string>`substr("last"."text", 1, ${sql.lit(PREVIEW_LENGTH)})`.as('lastText'),
    ]);

type ThreadRow = Awaited<ReturnType<ReturnType<typeof selectThreads>['execute']>>[number];

const present = ({ userId }: Caller, row: ThreadRow): Thread => ({
  id: row.id,
  childId: row.childId,
  childName: row.childName,
  participantIds: [row.teacherId, row.guardianId],
  participants: [
    { id: row.teacherId, displayName: row.teacherName },
    { id: row.guardianId, displayName: row.guardianName },
  ],
  unread:
    userId === row.teacherId
      ? row.teacherUnread
      : userId === row.guardianId
        ? row.guardianUnread
        : 0,
  lastMessage: row.lastSentAt === null ? null : { text: row.lastText, sentAt: row.lastSentAt },
});

const readThread = async ({ db, caller }: Context, { id }: { id: string }): Promise<Thread> =>
  present(caller, await selectThreads(db).where('threads.id', '=', id).executeTakeFirstOrThrow());

/** The threads, joined to their children, in which the caller still takes part. */
function takingPart(caller: Caller, kindergartenId: string): RawBuilder<boolean> {
  const teaching = within(
    findReach(caller, 'thread.joinAsTeacher', kindergartenId),
    'children.classId'
  );
  const parenting = within(
    findReach(caller, 'thread.joinAsGuardian', kindergartenId),
    'children.classId',
    'children.id'
  );
  return sql`(("teacherId" = ${caller.userId} and ${teaching}) or ("guardianId" = ${caller.userId} and ${parenting}))`;
}

export async function countUnread(
  { db, caller }: Context,
  kindergartenId: string
): Promise<number> {
  const { unread } = await db
    .selectFrom('threads')
    .innerJoin('children', 'children.id', 'threads.childId')
    .select(
      sql<
        number | null
      >`sum(case when "teacherId" = ${caller.userId} then "teacherUnread" else "guardianUnread" end)`.as(
        'unread'
      )
    )
    .where(takingPart(caller, kindergartenId))
    .executeTakeFirstOrThrow();
  return unread ?? 0;
}

/** A thread that the caller takes part in, locked so that its unread counts stay true. */
export async function joinThread(
  ctx: Context,
  id: string
): Promise<Located<'threads'> & { side: Side }> {
  const thread = await openLocked(ctx, 'threads', id);
  const side = sideIn(ctx.caller, thread);
  if (!side) throw noAccess();
  return { ...thread, side };
}

/** How many messages reached the reader after this one. If it is gone, any of them may have. */
async function countLater(
  db: Db,
  threadId: string,
  messageId: string,
  readerId: string
): Promise<number> {
  const seen = sql<number>`coalesce((select seq from messages where id = ${messageId} and "threadId" = ${threadId}), 0)`;
  const { count } = await db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('threadId', '=', threadId)
    .where('createdBy', '!=', readerId)
    .where('seq', '>', seen)
    .executeTakeFirstOrThrow();
  return count;
}

export const threadHandlers = {
  ...read('listChildContacts', {
    allow: (ctx, { id }) => open(ctx, 'children', id),
    run: async (ctx, _input, { scope }) => ({
      people: (await contactsFor(ctx, scope)).map(({ id, displayName }) => ({ id, displayName })),
    }),
  }),

  ...write('createThread', {
    async allow(ctx, { childId, participantId }) {
      const { scope } = await open(ctx, 'children', childId);
      const other = (await contactsFor(ctx, scope)).find(person => person.id === participantId);
      if (!other) throw noAccess();
      const { userId } = ctx.caller;
      const pair =
        other.side === 'teacher'
          ? { teacherId: other.id, guardianId: userId }
          : { teacherId: userId, guardianId: other.id };
      return { kindergartenId: scope.kindergartenId, childId, ...pair };
    },
    async run(ctx, { id = randomUUID() }, parties) {
      const existing = await ctx.db
        .selectFrom('threads')
        .select('id')
        .where(eb => eb.and(parties))
        .executeTakeFirst();
      if (existing) return readThread(ctx, existing);
      await ctx.db
        .insertInto('threads')
        .values({
          id,
          ...parties,
          teacherUnread: 0,
          guardianUnread: 0,
          createdBy: ctx.caller.userId,
          seq: nextSeq(ctx),
        })
        .execute();
      return readThread(ctx, { id });
    },
    creates: 'threads',
    again: 'getThread',
  }),

  ...read('listThreads', {
    allow: (ctx, { kindergartenId }) => demand(ctx.caller, 'kindergarten.read', { kindergartenId }),
    async run({ db, caller }, { kindergartenId, ...page }) {
      const query = findReach(caller, 'thread.oversee', kindergartenId)
        ? selectThreads(db).where('threads.kindergartenId', '=', kindergartenId)
        : selectThreads(db).where(takingPart(caller, kindergartenId));
      return mapPage(await fetchPage(query, page, newestFirst('threads')), row =>
        present(caller, row)
      );
    },
  }),

  ...read('getThread', { allow: (ctx, { id }) => open(ctx, 'threads', id), run: readThread }),

  ...write('markThreadRead', {
    allow: (ctx, { id }) => openLocked(ctx, 'threads', id),
    async run({ db, caller }, { id, upTo }, thread) {
      // A principal's reading leaves the participants' counts alone.
      const side = sideIn(caller, thread);
      if (!side) return;
      const counter = `${side}Unread` as const;
      const unread = upTo
        ? Math.min(thread[counter], await countLater(db, id, upTo, caller.userId))
        : 0;
      await db.updateTable('threads').set(counter, unread).where('id', '=', id).execute();
    },
  }),
};
