import { screen, waitFor } from '@testing-library/react-native';

import {
  fillIn,
  gone,
  press,
  renderApp,
  restartApp,
  setOnline,
  startSchool,
} from '../../support/app';

const path = 'messages?part=notices';

async function write(title: string) {
  await press('New notice');
  await fillIn('Title', title);
  await fillIn('Text', 'Bring a raincoat');
  await press('Post');
}

test('acceptance check 10: once one of three parents opens a notice, its author sees 1/3 read', async () => {
  const { teacher, parent, classId, kindergartenId, addMember } = await startSchool();
  await addMember('parent', 'Quinn Q.', { classId });
  await addMember('parent', 'Rosa R.', { classId });
  await renderApp(teacher, { path });
  await write('Park trip');
  await screen.findByText(/Sunflower · 0\/3 read/);

  await renderApp(parent, { path });
  await screen.findByText('New');
  expect(screen.queryByRole('button', { name: 'New notice' })).toBeNull();
  await press('Park trip');
  await screen.findByText('Bring a raincoat');
  await waitFor(async () =>
    expect((await parent.api.listNotices({ kindergartenId })).items[0].readBy).toEqual([parent.id])
  );
  expect(screen.queryByText(/\d read/)).toBeNull();
  await press('Back');
  await gone('New');

  await renderApp(teacher, { path });
  await press(/1\/3 read/);
  await screen.findByText('Quinn Q.');
  expect(screen.getByText('1/3 read')).toBeOnTheScreen();
  expect(screen.getByText('Rosa R.')).toBeOnTheScreen();
  expect(screen.queryByText('Paul Parent')).toBeNull();
});

test('the principal must choose who gets a notice, and a corrected retry leaves one, which she can delete', async () => {
  const { backend, principal, parent, kindergartenId } = await startSchool();
  await renderApp(principal, { path });
  await write('Closed on Monday');
  await screen.findByText('Choose who gets it');
  await press(/^To:/);
  await press('Everyone', 'radio');

  backend.addFault({ on: 'createNotice', fail: 'timeout', afterEffect: true, times: 1 });
  await press('Post');
  await screen.findByText(/Can't reach the server/);
  await fillIn('Title', 'Closed on Tuesday');
  await press('Post');

  await screen.findByText(/Everyone · 0\/1 read/);
  expect((await parent.api.listNotices({ kindergartenId })).items).toMatchObject([
    { title: 'Closed on Tuesday', classId: null },
  ]);

  await press('Closed on Tuesday');
  await press('Delete notice');
  await press('Delete');
  await screen.findByText('No notices yet');
});

test('a teacher who is also a parent counts as having read her own notice', async () => {
  const { teacher, classId, kindergartenId, addMember } = await startSchool();
  await addMember('parent', '', { classId }, teacher);
  const { id } = await teacher.api.createNotice({
    kindergartenId,
    classId,
    title: 'Trip',
    body: 'Friday',
  });
  await renderApp(teacher, { path: `notices/${id}`, role: 'parent' });
  await waitFor(async () => expect((await teacher.api.getNotice({ id })).readCount).toBe(1));
});

test('a notice that is read offline counts once the signal is back, after a restart too', async () => {
  const { teacher, parent, classId, kindergartenId } = await startSchool();
  const { id } = await teacher.api.createNotice({
    kindergartenId,
    classId,
    title: 'Trip',
    body: 'Friday',
  });
  await renderApp(parent, { path });
  await screen.findByText('New');
  await setOnline(false);
  await press('Trip');
  await screen.findByText('Friday');
  await press('Back');
  await gone('New');
  await restartApp(path);
  await setOnline(true);
  await waitFor(async () => expect((await teacher.api.getNotice({ id })).readCount).toBe(1));
});
