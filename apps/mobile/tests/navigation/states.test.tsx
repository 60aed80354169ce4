import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient, refreshQueries } from '@/services/sync/query-client';

import { gone, press, renderApp, restartApp, setOnline, startSchool } from '../support/app';

test('a 403 shows "No access" and nothing of the child', async () => {
  const { teacher, addClass, addChild } = await startSchool();
  const stranger = await addChild((await addClass('Maple')).id, 'Ben K.');
  await renderApp(teacher, { path: `children/${stranger.id}` });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.queryByText('Ben K.')).toBeNull();
});

test('a 403 on one part of a screen leaves the rest, and is not asked over and over', async () => {
  const { backend, teacher, childId } = await startSchool();
  // A fourth try would be let through.
  backend.addFault({ on: 'listObservations', fail: 'no_access', delayMs: 5, times: 3 });
  backend.addFault({ on: 'getChild', delayMs: 50 });
  await renderApp(teacher, { path: `children/${childId}` });

  await waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.getByRole('heading', { name: 'Amara O.' })).toBeOnTheScreen();
    expect(screen.getByText('No access')).toBeOnTheScreen();
  });
});

test('another role\'s address shows "No access", with a way back to the tabs', async () => {
  const { parent } = await startSchool();
  await renderApp(parent, { path: 'members' });
  await screen.findByText('No access');

  await press('Back');
  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

test('a 5xx offers Retry', async () => {
  const { backend, principal } = await startSchool();
  backend.addFault({ on: 'listMemberships', fail: 'server_error' });
  await renderApp(principal, { path: 'members' });
  await screen.findByText('Could not load this');

  backend.clearFaults();
  await press('Retry');
  expect(await screen.findByText('Tess Teacher')).toBeOnTheScreen();
});

test('offline, a list shows its cache under the banner and one never loaded says so', async () => {
  const { principal } = await startSchool();
  await renderApp(principal, { path: 'classes' });
  await screen.findByText('Sunflower');

  await setOnline(false);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Sunflower')).toBeOnTheScreen();

  await restartApp('members');
  await screen.findByText('Not loaded yet');
  await setOnline(true);
  expect(await screen.findByText('Tess Teacher')).toBeOnTheScreen();
  await gone('Offline');
});

test('a failed refresh keeps the cached list, says so, and offers Retry', async () => {
  const { backend, principal, addClass } = await startSchool();
  await renderApp(principal, { path: 'classes' });
  await screen.findByText('Sunflower');
  backend.addFault({ on: 'listClasses', fail: 'server_error' });
  await act(() => refreshQueries());
  await screen.findByText('Showing what was last loaded');
  expect(screen.getByText('Server problem')).toBeOnTheScreen();
  expect(screen.getByText('Sunflower')).toBeOnTheScreen();

  backend.clearFaults();
  await addClass('Maple');
  await press('Retry loading');
  await screen.findByText('Maple');
  await gone('Server problem');
});
