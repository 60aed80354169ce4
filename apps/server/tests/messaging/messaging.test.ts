import { describe, expect, it } from 'vitest';

import { setUp, statusOf } from '../support/vitest';

describe('a thread', () => {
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
