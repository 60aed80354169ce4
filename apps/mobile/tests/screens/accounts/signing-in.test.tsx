import { screen } from '@testing-library/react-native';

import { useSession } from '@/store/session';
import { PASSWORD, signUp } from '@sprout/server/testing';

import {
  fillIn,
  gone,
  press,
  renderApp,
  restartApp,
  startBackend,
  startSchool,
} from '../../support/app';

async function signIn(phoneOrEmail: string, password = PASSWORD) {
  await fillIn('Phone or e-mail', phoneOrEmail);
  await fillIn('Password', password);
  await press('Sign in');
}

test('an unreachable server shows an inline error and keeps the form for another try', async () => {
  const { backend, teacher } = await startSchool();
  await renderApp(null);
  backend.addFault({ on: 'login', fail: 'unreachable', times: 1 });

  await signIn(teacher.phoneOrEmail);
  expect(await screen.findByText("Can't reach the server. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone or e-mail')).toHaveDisplayValue(teacher.phoneOrEmail);

  await press('Sign in');
  expect(await screen.findByRole('tab', { name: 'Children' })).toBeOnTheScreen();
});

test('a wrong password is explained, and nobody is signed in', async () => {
  const person = await signUp(await startBackend());
  await renderApp(null);

  await signIn(person.phoneOrEmail, 'not the password');
  expect(await screen.findByText(/wrong|incorrect|not right/i)).toBeOnTheScreen();
  expect(useSession.getState().token).toBeNull();
});

test("the form's own errors and the server's appear beside their fields", async () => {
  const taken = await signUp(await startBackend());
  await renderApp(null, { path: 'register' });

  await fillIn('Phone or e-mail', 'neither');
  await fillIn('Password', 'short');
  await press('Create account');
  expect(await screen.findByText('Required')).toBeOnTheScreen();
  expect(screen.getByText('Enter a phone number or an e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('At least 8 characters')).toBeOnTheScreen();

  await fillIn('Your name', '林小禾');
  await fillIn('Phone or e-mail', taken.phoneOrEmail.toUpperCase());
  await fillIn('Password', PASSWORD);
  await press('Create account');
  expect(await screen.findByText(/already (has|in use|registered|taken)(?!\?)/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone or e-mail')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('林小禾');
});

test('the server setting refuses a bad address and keeps a good one', async () => {
  await startBackend();
  await renderApp(null);

  await press('Server');
  await fillIn('Server address', 'not an address');
  await press('Save');
  expect(await screen.findByText(/^Enter an address such as/)).toBeOnTheScreen();

  await fillIn('Server address', 'https://sprout.example.org/app/home');
  await press('Save');
  await gone('Server address');
  await restartApp();
  await press('Server');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('https://sprout.example.org');
});

test('a 401 returns to Sign in', async () => {
  const { principal } = await startSchool();
  await renderApp(principal);
  await screen.findByText('Your kindergarten');

  await principal.api.logout({});
  await restartApp('members');
  expect(await screen.findByText('Sign in to your kindergarten')).toBeOnTheScreen();
  expect(useSession.getState().token).toBeNull();
});

test('Me changes the name and the password, and signs out', async () => {
  const { parent } = await startSchool();
  await renderApp(parent, { path: 'me' });

  await press('Change name');
  await fillIn('Your name', 'Zoë Nguyễn');
  await press('Save');
  expect(await screen.findByText('Zoë Nguyễn')).toBeOnTheScreen();

  await press('Change password');
  await fillIn('Current password', PASSWORD);
  await fillIn('New password', 'another made-up password');
  await press('Save');
  await screen.findByText('Password changed');

  await press('Sign out');
  await signIn(parent.phoneOrEmail, 'another made-up password');
  expect(await screen.findByRole('tab', { name: 'Growth' })).toBeOnTheScreen();
});
