import { screen } from '@testing-library/react-native';

import { ManageLinks } from '@/screens/home/ManageLinks';

import { press, renderApp, startSchool } from '../support/app';

jest.mock('@/screens/home/ManageLinks');

test('a screen that throws offers Retry, and the other tabs still work', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.mocked(ManageLinks).mockImplementation(() => {
    throw new Error('Thrown on purpose');
  });
  await renderApp((await startSchool()).principal);
  await screen.findByText('This screen could not be shown');

  await press('Me', 'tab');
  await screen.findByText('Pat Principal');

  jest.mocked(ManageLinks).mockReset();
  await press('Home', 'tab');
  await press('Retry');
  expect(await screen.findByText('Sunflower · 0 of 1 submitted')).toBeOnTheScreen();
});
