import { screen } from '@testing-library/react-native';

import { startAssessing } from './support';
import { press, renderApp, setOnline } from '../../support/app';

test('a parent sees each of their children, and no other child of the class', async () => {
  const { parent, classId, addChild, addMember, addFramework, assess } = await startAssessing();
  const sister = await addChild(classId, 'Zuri O.');
  await addMember('parent', '', { childId: sister.id }, parent);
  await assess([1, 1, 1], { childId: (await addChild(classId, 'Ben K.')).id });
  await assess([4, 5, 2]);
  await assess([3, 4, 3], { term: 'Before' });
  await assess([1, 1, 1], { frameworkId: (await addFramework('Swimming')).id });
  await renderApp(parent, { path: 'growth' });

  await screen.findByRole('heading', { name: 'Now' });
  expect(screen.getByText('+1.0')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Before' })).toBeOnTheScreen();
  expect(screen.getByText('Swimming')).toBeOnTheScreen();
  expect(screen.queryByText(/Ben K/)).toBeNull();
  await press('Language');
  await press('Show figures');
  expect(screen.getByText('Language 3.0')).toBeOnTheScreen();

  await press('Zuri O.');
  expect(await screen.findByText('No report yet')).toBeOnTheScreen();
});

test('the latest report opens offline once Growth has been seen', async () => {
  const { parent, assess } = await startAssessing();
  await assess([4, 5, 2], { comment: 'A happy term.' });
  await renderApp(parent, { path: 'growth' });
  await screen.findByText('A happy term.');

  await setOnline(false);
  await press('Read the report');
  expect(await screen.findByText('Washes hands')).toBeOnTheScreen();
});

test('a parent with no child linked is told what to do, and can check again', async () => {
  const { principal, classId, childId, addMember } = await startAssessing();
  const newcomer = await addMember('parent', 'New Parent', { classId });
  await renderApp(newcomer, { path: 'growth' });
  await screen.findByText('No child is linked to you yet');

  await principal.api.createGuardianship({ childId, userId: newcomer.id, relation: 'Mother' });
  await press('Check again');
  expect(await screen.findByText('Amara O.')).toBeOnTheScreen();
});
