import { screen, waitFor } from '@testing-library/react-native';

import { startAssessing } from './support';
import { fillIn, gone, press, renderApp } from '../../support/app';

test('a release says so when a report was sent back meanwhile, or when its answer is lost', async () => {
  const {
    backend,
    principal,
    kindergartenId: id,
    classId,
    addChild,
    assess,
  } = await startAssessing();
  await principal.api.updateKindergarten({ id, reviewReports: true });
  const first = await assess([4, 5, 2]);
  await assess([3, 3, 3], { childId: (await addChild(classId, 'Ben')).id });
  await renderApp(principal, { path: 'reports' });
  await press('Release 2');
  await principal.api.reopenAssessment({ id: first.assessmentId });
  await press('Release 2 reports');
  await screen.findByText(/^Nothing was released/);

  backend.addFault({ on: 'releaseReports', fail: 'unreachable', afterEffect: true, times: 1 });
  await press('Release 1');
  await press('Release 1 report');
  expect(await screen.findByText(/may have gone through/)).toBeOnTheScreen();
});

test('the principal reads, sends one back and releases; the family opens it and staff see that', async () => {
  const { principal, teacher, parent, kindergartenId, classId, addChild, assess } =
    await startAssessing();
  await renderApp(principal, { path: 'reports' });
  await press('Read reports before families do', 'checkbox');
  await screen.findByText('New reports will wait for you');
  await assess([4, 5, 2], { comment: 'A happy term.' });
  for (const name of ['Ben', 'Cy'])
    await assess([3, 3, 3], { childId: (await addChild(classId, name)).id });

  await renderApp(principal);
  await press('3 reports to read and release');
  await screen.findByText('2 have no comment');
  await press('Read next');
  await screen.findByText('A happy term.');
  await waitFor(async () => {
    const { classes } = await principal.api.getTermDelivery({ kindergartenId, term: 'Now' });
    expect(classes[0]!.reviewed).toBe(1);
  });

  await renderApp(principal, { path: 'reports' });
  await press('Read next');
  await screen.findByRole('heading', { name: 'Ben' });
  await press('Send back');
  await fillIn('Note for the teachers (optional)', 'Add a comment');
  await press('Send it back');
  await press('Release 2');
  await screen.findByText(/1 has no comment\./);
  await press('Release 2 reports');
  await screen.findByText('0 of 2 families have opened it');

  await renderApp(parent);
  await screen.findByText('Amara O.’s Now report is here');
  await press(/^Read the report/);
  await screen.findByRole('button', { name: 'Write to the teacher' });
  await press('Back');
  await gone('Amara O.’s Now report is here');

  await renderApp(teacher);
  await screen.findByText('Add a comment');
  await press('Now assessments');
  await screen.findByText('1 of 2 families have opened it');
  await press('Families');
  expect(await screen.findByText('No family joined')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print this one' })).toBeOnTheScreen();
});
