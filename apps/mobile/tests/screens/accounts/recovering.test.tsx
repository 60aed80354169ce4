import { screen } from '@testing-library/react-native';

import { PASSWORD } from '@sprout/server/testing';

import { fillIn, press, renderApp, startSchool } from '../../support/app';

test('a forgotten password is replaced with the principal’s code', async () => {
  const { principal, teacher } = await startSchool();
  const { code } = await principal.api.createResetCode(teacher.membership);
  await renderApp(null);
  await fillIn('Phone or e-mail', teacher.phoneOrEmail);
  await press('Forgot your password?');
  await fillIn('Reset code', 'AAAA-AAAA');
  await fillIn('New password', 'a new password');
  await press('Set password and sign in');
  await screen.findByText(/That code is wrong, used or expired/);
  await fillIn('Reset code', code);
  await press('Set password and sign in');
  await screen.findByRole('tab', { name: 'Children' });
});

test('a number is changed on Me, and read in the device’s country', async () => {
  const { backend, parent } = await startSchool();
  await renderApp(parent, { path: 'me' });
  await press('Change phone or e-mail');
  await fillIn('New phone or e-mail', '(202) 555-0143');
  await fillIn('Password', PASSWORD);
  await press('Save');
  await screen.findByText('(202) 555-0143');
  const { user } = await backend
    .connect()
    .login({ phoneOrEmail: '+12025550143', password: PASSWORD });
  expect(user.id).toBe(parent.id);
});

test('an account is deleted on Me, but not the last principal’s', async () => {
  const { principal, parent } = await startSchool();
  for (const [person, then] of [
    [principal, /You are the last principal of Riverside/],
    [parent, 'Sign in to your kindergarten'],
  ] as const) {
    await renderApp(person, { path: 'me' });
    await press('Delete account');
    await fillIn('Password', PASSWORD);
    await press('Delete for good');
    await screen.findByText(then);
  }
  await expect(parent.api.getMe({})).rejects.toMatchObject({ status: 401 });
});
