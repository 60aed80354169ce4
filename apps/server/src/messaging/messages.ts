import { wrongState, type Message } from '@sprout/core';

import { otherSide, peopleOn } from './contacts';
import { joinThread } from './threads';
import { open, openLocked } from '../access';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import type { Tables } from '../db/tables';
import { audit } from '../kernel/audit';
import { authored } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { demandRemover, mayTakeDown, refuseLateDeletion } from '../kernel/own-deletion';
import { attach, detachAll } from '../uploads/attachments';

const present = ({
  id,
  threadId,
  createdBy,
  text,
  photoUrl,
  createdAt,
}: Tables['messages']): Message => ({
  id,
  threadId,
  senderId: createdBy,
  text,
  photoUrl,
  sentAt: createdAt,
});

export const messageHandlers = {
  ...write('createMessage', {
    allow: (ctx, { threadId }) => joinThread(ctx, threadId),
    async run(ctx, { id, threadId, text, photoUrl = null }, thread) {
      const { db } = ctx;
      const to = otherSide(thread.side);
      if (!(await peopleOn(db, to, thread.scope)).some(person => person.id === thread[`${to}Id`])) {
        throw wrongState(`They are no longer this child’s ${to}, so they would not get it`);
      }
      const row = { ...authored(ctx, id), threadId, text, photoUrl };
      await db.insertInto('messages').values(row).execute();
      await attach(
        ctx,
        { kind: 'messages', id: row.id, childId: thread.childId },
        photoUrl ? [photoUrl] : [],
        'photoUrl'
      );
      await db
        .updateTable('threads')
        .set('seq', row.seq)
        .set(`${to}Unread`, thread[`${to}Unread`] + 1)
        .where('id', '=', threadId)
        .execute();
      return present(row);
    },
    creates: 'messages',
    again: 'getMessage',
  }),

  ...read('listMessages', {
    allow: (ctx, { threadId }) => open(ctx, 'threads', threadId),
    run: async ({ db }, { threadId, ...page }) =>
      mapPage(
        await fetchPage(
          db.selectFrom('messages').selectAll().where('threadId', '=', threadId),
          page,
          newestFirst('messages')
        ),
        present
      ),
  }),

  ...read('getMessage', {
    allow: (ctx, { id }) => open(ctx, 'messages', id),
    run: (_ctx, _input, message) => present(message),
  }),

  ...write('deleteMessage', {
    allow: async (ctx, { id }) => demandRemover(ctx, await open(ctx, 'messages', id)),
    async run(ctx, { id }, message) {
      const { db } = ctx;
      if (mayTakeDown(ctx, message))
        await audit(ctx, message.scope.kindergartenId, 'message.takeDown', id, message.threadId);
      else refuseLateDeletion(ctx, message);
      const thread = await openLocked(ctx, 'threads', message.threadId);
      const counter = message.createdBy === thread.teacherId ? 'guardianUnread' : 'teacherUnread';
      const unread = await db
        .selectFrom('messages')
        .select('id')
        .where(eb => eb.and({ threadId: thread.id, createdBy: message.createdBy }))
        .orderBy('seq', 'desc')
        .limit(thread[counter])
        .execute();
      if (unread.some(row => row.id === id))
        await db
          .updateTable('threads')
          .set(counter, thread[counter] - 1)
          .where('id', '=', thread.id)
          .execute();
      await detachAll(ctx, 'messages', [id]);
      await db.deleteFrom('messages').where('id', '=', id).execute();
      ctx.afterCommit.push(ctx.services.database.scrub);
    },
  }),
};
