import { wrongState, type Message } from '@sprout/core';

import { otherSide, peopleOn } from './contacts';
import { joinThread } from './threads';
import { open } from '../access';
import { fetchPage, mapPage, newestFirst } from '../db/paging';
import type { Tables } from '../db/tables';
import { authored } from '../kernel/context';
import { read, write } from '../kernel/handler';
import { demandAuthor, refuseLateDeletion } from '../kernel/own-deletion';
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
    async allow(ctx, { id }) {
      const message = await open(ctx, 'messages', id);
      demandAuthor(ctx, message);
      return { message, thread: await joinThread(ctx, message.threadId) };
    },
    async run(ctx, { id }, { message, thread }) {
      const { db } = ctx;
      refuseLateDeletion(ctx, message);
      const counter = `${otherSide(thread.side)}Unread` as const;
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
    },
  }),
};
