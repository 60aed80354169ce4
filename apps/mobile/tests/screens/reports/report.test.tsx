import { screen } from '@testing-library/react-native';

import { startAssessing } from './support';
import { press, renderApp } from '../../support/app';

test('a parent reads the averages, changes, notes and next steps, and is told if the PDF fails', async () => {
  const { backend, parent, assess } = await startAssessing();
  await assess([3, 4, 3], { term: 'Before' });
  const { id } = await assess([4, 5, 2], { note: 'On the slope too.', comment: 'A happy term.' });
  await renderApp(parent, { path: `reports/${id}` });

  expect(await screen.findByRole('button', { name: 'Health' })).toHaveTextContent(/\+1\.04\.5/);
  expect(screen.getByRole('button', { name: 'Language' })).toHaveTextContent(/−1\.02\.0/);
  for (const text of [
    'A happy term.',
    'Washes hands',
    /Take turns at bedtime/,
    /^Between “/,
    /Assessed by Tess Teacher/,
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Reopen assessment')).toBeNull();

  await press('Health');
  expect(screen.getByText('On the slope too.')).toBeOnTheScreen();
  await press('Show figures');
  expect(screen.getByText('Health 3.5 · Language 3.0')).toBeOnTheScreen();

  backend.addFault({ on: 'getReportPdf', fail: 'server_error' });
  await press('PDF');
  expect(await screen.findByText(/server_error|Something went wrong/)).toBeOnTheScreen();
});

test('the terms on an earlier framework have a chart of their own, and no change is given across', async () => {
  const { parent, assess, addFramework } = await startAssessing();
  await assess([5, 5, 5], { term: 'Before' });
  const { id } = await assess([3, 3, 3], {
    frameworkId: (await addFramework('Next', 'middle')).id,
  });
  await renderApp(parent, { path: `reports/${id}` });

  await screen.findByText(/A new framework began in Now/);
  await press('Show figures');
  expect(screen.queryByText(/[+−]\d|5\.0|Doing well/)).toBeNull();
  await press('Earlier terms, on Basics');
  expect(screen.getAllByRole('img', { name: /Bar chart/ })).toHaveLength(2);
});

test('reopening names the growth books that hold the report, and leads to its draft', async () => {
  const { principal, parent, childId, assess } = await startAssessing();
  const { id, assessmentId } = await assess([4, 5, 2]);
  const book = { childId, message: '' };
  await principal.api.createGrowthBook({ ...book, title: 'Unrelated', items: [] });
  await renderApp(principal, { path: `reports/${id}` });
  await screen.findByText('Reopen assessment');
  await principal.api.createGrowthBook({
    ...book,
    title: 'Our year',
    items: [{ kind: 'report', refId: id }],
  });

  await press('Reopen assessment');
  await screen.findByText(/will show “Item removed” in its place: “Our year”\./);
  await press('Close');
  expect((await principal.api.getAssessment({ id: assessmentId })).status).toBe('submitted');

  await press('Reopen assessment');
  await press('Reopen');
  await screen.findByRole('button', { name: 'Save draft' });

  await renderApp(parent, { path: `reports/${id}` });
  expect(await screen.findByText('This report is no longer here')).toBeOnTheScreen();
});

test('nothing is reopened while the growth books cannot be checked', async () => {
  const { backend, principal, assess } = await startAssessing();
  const { id } = await assess([4, 5, 2]);
  backend.addFault({ on: 'listGrowthBooks', fail: 'server_error' });
  await renderApp(principal, { path: `reports/${id}` });

  await press('Reopen assessment');
  await screen.findByText('Something went wrong. Try again.');
  expect(screen.queryByText('Reopen this assessment?')).toBeNull();
});

test('a child’s timeline starts, continues and opens assessments, and hides drafts from the family', async () => {
  const { teacher, parent, childId, draft, assess } = await startAssessing();
  const path = `children/${childId}?tab=assessments`;
  await renderApp(teacher, { path });
  await screen.findByText('No assessments yet');
  await screen.findByRole('button', { name: 'Start Now assessment' });

  await assess([3, 4, 3], { term: 'Before' });
  await draft([4, 4]);
  await renderApp(teacher, { path });
  await screen.findByText('Basics · 2 scored');
  await press('Continue Now assessment');
  await screen.findByRole('button', { name: 'Save draft' });

  await renderApp(parent, { path });
  await screen.findByText('Before');
  expect(screen.queryByText(/Draft|Now assessment/)).toBeNull();
  await press('Before');
  expect(await screen.findByText('3.5')).toBeOnTheScreen();
});
