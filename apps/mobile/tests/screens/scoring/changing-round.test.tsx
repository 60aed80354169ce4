import { act, screen, waitFor } from '@testing-library/react-native';

import { refreshQueries } from '@/services/sync/query-client';

import { chosenIn, score, scoresOf, withFramework } from './forms';
import { press, renderApp } from '../../support/app';

test('a waiting draft stays in its term when the name passes to a new one', async () => {
  const { backend, principal, teacher, kindergartenId, childId, formPath } = await withFramework();
  const [term] = (await principal.api.listTerms({ kindergartenId })).items;
  await renderApp(teacher, { path: formPath });
  await screen.findByText('0 of 6');
  backend.addFault({ on: 'createAssessment', fail: 'server_error' });
  await score('Runs', 4);

  await principal.api.updateTerm({ id: term.id, name: 'Autumn' });
  await principal.api.createTerm({ kindergartenId, name: term.name, startsOn: term.startsOn });
  await act(() => refreshQueries());

  await screen.findByText('Sunflower · Autumn');
  expect(await chosenIn('Runs')).toBe('4');
  backend.clearFaults();
  await waitFor(async () =>
    expect((await teacher.api.listAssessments({ childId })).items).toMatchObject([
      { termId: term.id, scores: [{ indicatorId: 'Runs', value: 4 }] },
    ])
  );
});

test('a new framework for the age band is the default, but swaps no open form', async () => {
  const { principal, teacher, kindergartenId, childId, framework } = await withFramework();
  await principal.api.updateFramework({ id: framework.id, ageBand: null });
  const path = `children/${childId}/assess`;
  await renderApp(teacher, { path });
  await screen.findByText('0 of 20');

  await principal.api.updateFramework({ id: framework.id, ageBand: 'middle' });
  await act(() => refreshQueries());
  expect(screen.getByText('0 of 20')).toBeOnTheScreen();

  const { assessments } = await teacher.api.getHome({ kindergartenId });
  expect(assessments).toMatchObject([{ frameworkId: framework.id }]);
  await renderApp(teacher, { path });
  expect(await screen.findByText('0 of 6')).toBeOnTheScreen();
});

test('the report of a child who has left can be reopened, corrected and submitted again', async () => {
  const { principal, childId, round, openClass } = await withFramework();
  const { api } = principal;
  const draft = await api.createAssessment({
    childId,
    ...round,
    scores: scoresOf(3, 3, 3, 3, 3, 3),
  });
  const report = await api.submitAssessment(draft);
  await api.updateChild({ id: childId, archived: true });
  await openClass();
  await screen.findByText('1 of 2 submitted');

  await renderApp(principal, { path: `reports/${report.id}` });
  await press('Reopen assessment');
  await press('Reopen');
  await score('Runs', 4);
  await press('Submit');
  await press('Submit report');
  await screen.findByRole('button', { name: 'Open report' });
  const [again] = (await api.listReports({ childId })).items;
  expect(again.domainScores.map(({ avg }) => avg)).toEqual([3.5, 3, 3]);

  await api.reopenAssessment(draft);
  await openClass();
  expect(await screen.findByText('0 of 2 submitted')).toBeOnTheScreen();
  expect(screen.getByText('Has left the class · Sent back · No comment yet')).toBeOnTheScreen();
});

test('an archived framework lets a draft go on, and takes no scores that would be refused', async () => {
  const { principal, teacher, childId, round, openClass } = await withFramework();
  await teacher.api.createAssessment({ childId, ...round, scores: scoresOf(3) });
  await principal.api.updateFramework({ id: round.frameworkId, archived: true });
  await openClass();

  await press('By indicator', 'tab');
  await score('Amara O.', 4);
  expect(screen.queryByText('Ben K.')).toBeNull();
  await press('By child', 'tab');
  await press(/Ben K/);
  expect(await screen.findByText('This framework is archived')).toBeOnTheScreen();
});
