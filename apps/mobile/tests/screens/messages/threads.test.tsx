import { screen, waitFor } from '@testing-library/react-native';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';

async function withThread() {
  const school = await startSchool();
  const { teacher, parent, childId } = school;
  const { id: threadId } = await teacher.api.createThread({ childId, participantId: parent.id });
  const texts = async () =>
    (await parent.api.listMessages({ threadId })).items.map(({ text }) => text);
  return { ...school, threadId, path: `threads/${threadId}`, texts };
}

async function send(text: string) {
  await fillIn('Message', text);
  await press('Send');
}

test('a parent starts a conversation, and the teacher’s unread count clears on opening it', async () => {
  const { parent, teacher, kindergartenId } = await startSchool();
  await renderApp(parent, { path: 'messages' });
  await press('New conversation');
  await press('Tess Teacher');
  await screen.findByText('The principal can read this conversation.');
  await send('She has a cold');
  await screen.findByRole('button', { name: 'Delete message' });

  await renderApp(teacher, { path: 'messages' });
  await press('1 new');
  await screen.findByText('She has a cold');
  expect(screen.queryByRole('button', { name: 'Delete message' })).toBeNull();
  await press('Back');

  await gone('1 new');
  expect((await teacher.api.getHome({ kindergartenId })).unreadMessages).toBe(0);
});

test.each([
  ['never arrived', false],
  ['arrived, but its answer was lost', true],
])('retrying a message that %s stores it once', async (_case, afterEffect) => {
  const { backend, teacher, path, texts } = await withThread();
  await renderApp(teacher, { path });
  await screen.findByText('No messages yet');
  // Without this, a poll could find the message before the retry is pressed.
  backend.addFault({ on: 'listMessages', fail: 'server_error' });
  backend.addFault({ on: 'createMessage', fail: 'timeout', afterEffect, times: 1 });

  await send('Boots, please');
  await screen.findByText(/^It may not have arrived\./);
  await press('Retry sending');
  await screen.findByText('Sent');
  backend.clearFaults();

  await screen.findByRole('button', { name: 'Delete message' });
  expect(screen.getAllByText('Boots, please')).toHaveLength(1);
  expect(await texts()).toEqual(['Boots, please']);
});

test('a failed message is not left behind without a question, and a sent one can be deleted', async () => {
  const { backend, teacher, path, texts } = await withThread();
  await renderApp(teacher, { path });
  await send('Wrong family');
  await press('Delete message');
  await press('Delete');
  await gone('Wrong family');
  expect(await texts()).toEqual([]);

  backend.addFault({ on: 'createMessage', fail: 'server_error' });
  await send('Stuck');
  await screen.findByRole('button', { name: 'Retry sending' });
  await press('Back');
  await screen.findByText('A message was not sent, and will be lost.');
  await press('Stay');
  await press('Discard message');
  await press('Discard');
  await gone('Stuck');
});

test('the principal pages back through a thread, cannot write, and leaves it unread', async () => {
  const { principal, teacher, parent, threadId, path } = await withThread();
  for (let number = 1; number <= 51; number++) {
    await teacher.api.createMessage({ threadId, text: `Note ${number}` });
  }
  await renderApp(principal, { path });

  await screen.findByText('Note 51');
  await press('Show earlier messages');

  await waitFor(() =>
    expect(screen.UNSAFE_getAllByProps({ inverted: true })[0].props.data).toHaveLength(51)
  );
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect((await parent.api.getThread({ id: threadId })).unread).toBe(51);
});

test('a thread that opens on what it had before leaves newer messages unread', async () => {
  const { backend, teacher, parent, threadId } = await withThread();
  await teacher.api.createMessage({ threadId, text: 'Old' });
  await renderApp(parent, { path: 'messages' });
  await press('1 new');
  await screen.findByText('Old');
  await press('Back');
  await gone('1 new');

  await teacher.api.createMessage({ threadId, text: 'New' });
  backend.addFault({ on: 'listMessages', fail: 'server_error' });
  await press('Tess Teacher');
  await screen.findByRole('button', { name: 'Send' });
  await press('Back');
  await screen.findByText('1 new');
});

test('leaving does not call a message lost that may have arrived, and the principal can take it down', async () => {
  const { backend, teacher, principal, path, texts } = await withThread();
  await renderApp(teacher, { path });
  backend.addFault({ on: 'createMessage', fail: 'timeout', afterEffect: true });
  backend.addFault({ on: 'listMessages', fail: 'server_error' });
  await send('Wrong family');
  await screen.findByRole('button', { name: 'Retry sending' });
  await press('Back');
  await screen.findByText('A message may not have arrived, and will not be tried again.');
  await press('Leave');
  backend.clearFaults();

  await renderApp(principal, { path });
  await press('Delete message');
  await press('Delete');
  await gone('Wrong family');
  expect(await texts()).toEqual([]);
});

test('nothing can be written to a teacher whose class the child has left', async () => {
  const { principal, parent, childId, path, addClass } = await withThread();
  await principal.api.updateChild({ id: childId, classId: (await addClass('Maple')).id });
  await renderApp(parent, { path });
  await screen.findByText('Tess Teacher no longer gets messages about this child.');
  expect(screen.queryByLabelText('Message')).toBeNull();
});
