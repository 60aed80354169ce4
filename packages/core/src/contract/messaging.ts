import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  byId,
  idField,
  kindergartenPage,
  maybeStr,
  nameField,
  newIdField,
  noteField,
  nothing,
  num,
  pageFields,
  pageOf,
  requiredText,
  str,
  strings,
  uploadUrlField,
  wasField,
} from './fields';
import { about } from './operation';

const person = z.object({ id: str, displayName: str });

export const threadSchema = z.object({
  id: str,
  childId: str,
  childName: str,
  /** The teacher, then the guardian. */
  participantIds: strings,
  participants: z.array(person),
  unread: num,
  lastMessage: z.object({ text: str, sentAt: str }).nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const messageSchema = z.object({
  id: str,
  threadId: str,
  senderId: str,
  text: str,
  photoUrl: maybeStr,
  sentAt: str,
});
export type Message = z.infer<typeof messageSchema>;

export const noticeSchema = z.object({
  id: str,
  kindergartenId: str,
  classId: maybeStr,
  className: maybeStr,
  authorId: str,
  authorName: str,
  title: str,
  body: str,
  readBy: strings,
  /** These two are for the author and the principal. */
  readCount: num.optional(),
  recipientCount: num.optional(),
  createdAt: str,
});
export type Notice = z.infer<typeof noticeSchema>;

const noticeFields = z.object({
  classId: idField.nullish(),
  title: nameField,
  body: requiredText(LIMITS.note),
});

const { get, patch, post, remove } = about({
  shows: ['messages', 'members', 'roster'],
  outdates: ['messages'],
});

export const messagingOperations = {
  listChildContacts: get(
    '/children/:id/contacts',
    'Whom the caller may message about this child',
    byId,
    z.object({ people: z.array(person) })
  ),
  createThread: post(
    '/threads',
    'Open the thread with one other person about a child',
    z.object({ id: newIdField, childId: idField, participantId: idField }),
    threadSchema
  ),
  listThreads: get(
    '/threads',
    'Threads, the latest message first',
    kindergartenPage,
    pageOf(threadSchema)
  ),
  getThread: get('/threads/:id', 'A thread', byId, threadSchema),
  markThreadRead: post(
    '/threads/:id/read',
    'Mark a thread read; with `upTo`, only as far as that message',
    byId.extend({ upTo: idField.optional() }),
    nothing
  ),

  createMessage: post(
    '/messages',
    'Send a message',
    z
      .object({
        id: newIdField,
        threadId: idField,
        text: noteField.default(''),
        photoUrl: uploadUrlField.nullish(),
      })
      .refine(input => input.text.trim() !== '' || Boolean(input.photoUrl), {
        path: ['text'],
        error: 'Write a message or add a photo',
      }),
    messageSchema
  ),
  listMessages: get(
    '/messages',
    'A thread’s messages, newest first',
    z.object({ threadId: idField, ...pageFields }),
    pageOf(messageSchema)
  ),
  getMessage: get('/messages/:id', 'A message', byId, messageSchema),
  deleteMessage: remove(
    '/messages/:id',
    'Delete one’s own message within 24 hours or, as the principal, any',
    byId,
    nothing
  ),

  createNotice: post(
    '/notices',
    'Post a notice to a class or, as the principal, to everyone',
    noticeFields.extend({ id: newIdField, kindergartenId: idField }),
    noticeSchema
  ),
  updateNotice: patch(
    '/notices/:id',
    'Correct one’s own notice, which makes it unread again',
    noticeFields.partial().extend({ id: idField, ...wasField }),
    noticeSchema
  ),
  listNotices: get(
    '/notices',
    'Notices, newest first; `brief` leaves all but the caller out of `readBy`',
    kindergartenPage.extend({ brief: z.boolean().optional() }),
    pageOf(noticeSchema)
  ),
  getNotice: get('/notices/:id', 'A notice', byId, noticeSchema),
  deleteNotice: remove(
    '/notices/:id',
    'Take down one’s own notice or, as the principal, any',
    byId,
    nothing
  ),
  markNoticeRead: post('/notices/:id/read', 'Mark a notice read', byId, nothing),
  listNoticeNonReaders: get(
    '/notices/:id/unread',
    'The parents who have not read a notice',
    byId.extend(pageFields),
    pageOf(person)
  ),
};
