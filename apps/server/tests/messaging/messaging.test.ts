import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@sprout/core';

import { uploadPhoto } from '../support/photos';
import { setUp, statusOf } from '../support/vitest';

const takeDowns = ({ services }) =>
  services.database.reader
    .selectFrom('audits')
    .select(['action', 'userId', 'subjectId'])
    .where('action', 'like', '%.takeDown')
    .orderBy('seq')
    .execute();

describe('a thread', () => {
  it('is read only as far as its reader was shown', async () => {
    const { teacher, parent, childId } = await setUp();
    const { id } = await teacher.api.createThread({ childId, participantId: parent.id });
    const sent = [];
    for (const text of ['One', 'Two', 'Three'])
      sent.push(await teacher.api.createMessage({ threadId: id, text }));
    await parent.api.createMessage({ threadId: id, text: 'Mine' });
    const unreadAfter = async (upTo: string) => {
      await parent.api.markThreadRead({ id, upTo });
      return (await parent.api.getThread({ id })).unread;
    };
    expect(await unreadAfter('a deleted message')).toBe(3);
    expect(await unreadAfter(sent[0].id)).toBe(2);
    expect(await unreadAfter(sent[2].id)).toBe(0);
    expect(await unreadAfter(sent[1].id)).toBe(0);
  });

  it('loses a message and its photo when the principal takes it down, however old', async () => {
    const { backend, teacher, parent, principal, childId } = await setUp();
    const { id: threadId } = await teacher.api.createThread({ childId, participantId: parent.id });
    const message = await teacher.api.createMessage({
      threadId,
      photoUrl: await uploadPhoto(teacher.api),
    });
    backend.advance(2 * DAY_MS);
    expect(await statusOf(teacher.api.deleteMessage(message))).toBe(409);
    await principal.api.deleteMessage(message);
    expect(await parent.api.getThread({ id: threadId })).toMatchObject({
      unread: 0,
      lastMessage: null,
    });
    expect(backend.files.ids()).toEqual([]);
    expect(await takeDowns(backend)).toEqual([
      { action: 'message.takeDown', userId: principal.id, subjectId: message.id },
    ]);
  });

  it('is one per pair and child, and counts what is unread', async () => {
    const { teacher, parent, childId, kindergartenId } = await setUp();
    const { id: threadId } = await teacher.api.createThread({ childId, participantId: parent.id });
    expect((await parent.api.createThread({ childId, participantId: teacher.id })).id).toBe(
      threadId
    );
    const unread = async () => (await parent.api.getHome({ kindergartenId })).unreadMessages;

    const seen = await teacher.api.createMessage({ threadId, text: 'One' });
    await parent.api.markThreadRead({ id: threadId });
    await teacher.api.createMessage({ threadId, text: 'Two' });
    const unseen = await teacher.api.createMessage({ threadId, text: 'Three' });
    await teacher.api.deleteMessage(seen);
    expect(await unread()).toBe(2);
    await teacher.api.deleteMessage(unseen);
    expect(await unread()).toBe(1);
    expect((await teacher.api.listThreads({ kindergartenId })).items).toMatchObject([
      { unread: 0, lastMessage: { text: 'Two' } },
    ]);
  });

  it('is read by the principal, who cannot post, and closes to a teacher whose child has moved', async () => {
    const { teacher, parent, principal, childId, kindergartenId, addClass } = await setUp();
    const { id: threadId } = await parent.api.createThread({ childId, participantId: teacher.id });
    await parent.api.createMessage({ threadId, text: 'Hello' });
    expect((await principal.api.listMessages({ threadId })).items).toMatchObject([
      { text: 'Hello' },
    ]);
    expect(await statusOf(principal.api.createMessage({ threadId, text: 'Hi' }))).toBe(403);
    expect(await statusOf(parent.api.createThread({ childId, participantId: principal.id }))).toBe(
      403
    );

    await principal.api.updateChild({ id: childId, classId: (await addClass('Maple')).id });
    expect(await statusOf(teacher.api.listMessages({ threadId }))).toBe(403);
    expect((await teacher.api.listThreads({ kindergartenId })).items).toEqual([]);
    expect((await teacher.api.getHome({ kindergartenId })).unreadMessages).toBe(0);
    expect(await statusOf(parent.api.createMessage({ threadId, text: 'Anyone?' }))).toBe(409);
  });
});

describe('a notice', () => {
  it('is taken down at any time by its author or the principal', async () => {
    const { backend, teacher, parent, principal, classId, kindergartenId, addMember } =
      await setUp();
    const post = () =>
      teacher.api.createNotice({ kindergartenId, classId, title: 'Trip', body: 'Friday' });
    const [first, second] = [await post(), await post()];
    await parent.api.markNoticeRead(first);
    backend.advance(2 * DAY_MS);
    const colleague = await addMember('teacher', 'Colleague', { classId });
    expect(await statusOf(colleague.api.deleteNotice(first))).toBe(403);
    await teacher.api.deleteNotice(first);
    await principal.api.deleteNotice(second);
    expect((await parent.api.listNotices({ kindergartenId })).items).toEqual([]);
    expect(await takeDowns(backend)).toEqual([
      { action: 'notice.takeDown', userId: teacher.id, subjectId: first.id },
      { action: 'notice.takeDown', userId: principal.id, subjectId: second.id },
    ]);
  });

  it.each(['left', 'was unlinked'])(
    'neither reaches nor counts a parent whose child %s',
    async how => {
      const { parent, principal, childId, classId, kindergartenId, addMember } = await setUp();
      const neverLinked = await addMember('parent', 'Never linked', { classId });
      if (how === 'left') await principal.api.updateChild({ id: childId, archived: true });
      else
        await principal.api.deleteGuardianship(
          (await principal.api.listGuardianships({ childId })).items[0]
        );

      for (const to of [classId, null]) {
        const notice = await principal.api.createNotice({
          kindergartenId,
          classId: to,
          title: 'Zoo',
          body: 'Friday 9:00',
        });
        expect(notice.recipientCount).toBe(1);
        expect((await principal.api.listNoticeNonReaders(notice)).items).toMatchObject([
          { id: neverLinked.id },
        ]);
        expect(await statusOf(parent.api.getNotice(notice))).toBe(403);
      }
      expect((await parent.api.listNotices({ kindergartenId })).items).toEqual([]);
      expect((await parent.api.getHome({ kindergartenId })).notices).toEqual([]);
      expect((await neverLinked.api.listNotices({ kindergartenId })).items).toHaveLength(2);
    }
  );

  it('is unread again once its words are corrected', async () => {
    const { teacher, parent, classId, kindergartenId } = await setUp();
    const { id } = await teacher.api.createNotice({
      kindergartenId,
      classId,
      title: 'Trip',
      body: 'Friday',
    });
    await parent.api.markNoticeRead({ id });
    expect(await teacher.api.updateNotice({ id, body: 'Friday' })).toMatchObject({ readCount: 1 });
    expect(await teacher.api.updateNotice({ id, body: 'Monday' })).toMatchObject({
      classId,
      title: 'Trip',
      body: 'Monday',
      readCount: 0,
    });
  });

  it('is listed briefly with its counts, but without its other readers', async () => {
    const { teacher, parent, classId, kindergartenId } = await setUp();
    const notice = await teacher.api.createNotice({
      kindergartenId,
      classId,
      title: 'Trip',
      body: 'Friday',
    });
    await parent.api.markNoticeRead(notice);
    const first = async ({ api }, brief?: boolean) =>
      (await api.listNotices({ kindergartenId, brief })).items[0];
    expect(await first(teacher)).toEqual({ ...notice, readBy: [parent.id], readCount: 1 });
    expect(await first(teacher, true)).toEqual({
      ...notice,

      readBy: [],
      readCount: 1,
    });
    expect((await first(parent, true)).readBy).toEqual([parent.id]);
  });

  it('counts the class’s parents who have read it, for its author alone', async () => {
    const { teacher, parent, principal, classId, kindergartenId, addMember } = await setUp();
    const second = await addMember('parent', 'Second', { classId });
    await addMember('parent', 'Third', { classId });
    const { id } = await teacher.api.createNotice({
      kindergartenId,
      classId,
      title: 'Trip',
      body: 'Friday',
    });
    for (const reader of [parent, parent, principal]) await reader.api.markNoticeRead({ id });
    expect(await teacher.api.getNotice({ id })).toMatchObject({ readCount: 1, recipientCount: 3 });
    expect(
      (await teacher.api.listNoticeNonReaders({ id })).items.map(person => person.displayName)
    ).toEqual(['Second', 'Third']);
    const asSecond = await second.api.getNotice({ id });
    expect([asSecond.readBy, asSecond.readCount]).toEqual([[], undefined]);
    expect((await parent.api.getNotice({ id })).readBy).toEqual([parent.id]);
  });

  it('goes to everyone only from the principal, and not to another class', async () => {
    const { teacher, parent, principal, kindergartenId, addClass, addMember } = await setUp();
    const maple = await addClass('Maple');
    await addMember('parent', 'Maple parent', { classId: maple.id });
    const text = { kindergartenId, title: 'All', body: 'Text' };
    expect(await statusOf(teacher.api.createNotice(text))).toBe(403);
    await principal.api.createNotice(text);
    await principal.api.createNotice({ ...text, title: 'Maple', classId: maple.id });
    expect((await parent.api.getHome({ kindergartenId })).notices).toMatchObject([
      { title: 'All' },
    ]);
    expect(
      (await principal.api.listNotices({ kindergartenId })).items.map(
        notice => notice.recipientCount
      )
    ).toEqual([1, 2]);
  });
});
