import { screen } from '@testing-library/react-native';

import { startAssessing } from './support';
import { press, renderApp } from '../../support/app';

test('the principal goes from the kindergarten to a class and its spread', async () => {
  const { principal, classId, addClass, addChild, addFramework, assess } = await startAssessing();
  await addFramework('For the youngest', 'small');
  await addChild((await addClass('Maple', 'small')).id, 'Cy');
  await assess([3, 3, 1], { term: 'Before' });
  await assess([4, 5, 2]);
  await assess([4, 4, 3], { childId: (await addChild(classId, 'Ben')).id });
  await renderApp(principal, { path: 'assessment-summary' });

  await screen.findByText('2 of 3 submitted');
  expect(await screen.findByRole('button', { name: 'Maple' })).toHaveTextContent(/0 of 1/);
  await press('Means and spread of these classes together');
  expect(screen.getByRole('button', { name: 'Health' })).toHaveTextContent(/2 children\+1\.34\.3/);
  expect(screen.getByText('1 of 2 at level 1 or 2')).toBeOnTheScreen();

  await press('Sunflower');
  await screen.findByText('2 of 2 submitted');
  await press('Language');
  await press('at level 3');
  expect(await screen.findByRole('button', { name: 'Ben' })).toBeOnTheScreen();
  expect(screen.queryByText('Amara O.')).toBeNull();
});

test('an empty term says so, and a parent has no access', async () => {
  const { teacher, parent, classId, assess } = await startAssessing();
  await assess([3, 3, 1], { term: 'Before' });
  const path = `assessment-summary?classId=${classId}`;
  await renderApp(teacher, { path });
  await screen.findByText('Nothing submitted yet');
  await press('Term: Now');
  await press('Before', 'radio');
  await screen.findByText('1 of 1 submitted');

  await renderApp(parent, { path });
  expect((await screen.findAllByText('No access')).length).toBeGreaterThan(0);
});
