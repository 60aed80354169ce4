import { screen, waitFor } from '@testing-library/react-native';

import { dateIn, LIMITS } from '@sprout/core';

import { chosenIn, INDICATORS, inLine, score, scoresOf, withFramework } from './forms';
import { fillIn, gone, press, renderApp, setOnline } from '../../support/app';

test('five of six blocks Submit and marks the missing one; 4 and 5 then report 4.5', async () => {
  const { teacher, parent, childId, formPath } = await withFramework();
  await renderApp(teacher, { path: formPath });
  await score('Runs', 4);
  expect((await inLine('Runs')).getByText('4 · Usually')).toBeOnTheScreen();
  for (const indicator of INDICATORS.slice(2)) await score(indicator, 2);

  await press('Submit');
  expect(screen.getByText('1 indicator is not scored')).toBeOnTheScreen();
  expect(screen.getAllByText('Score this to submit')).toHaveLength(1);
  expect((await inLine('Jumps')).getByText('Score this to submit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit report' })).toBeNull();

  await score('Jumps', 5);
  await press('Submit');
  await fillIn('Comment for the family', 'She climbs everything.');
  await press('Submit report');
  await screen.findByRole('button', { name: 'Open report' });
  const [report] = (await parent.api.listReports({ childId })).items;
  expect(report).toMatchObject({ comment: 'She climbs everything.' });
  expect(report!.domainScores.map(domain => domain.avg)).toEqual([4.5, 2, 2]);

  await score('Runs', 1);
  expect(await chosenIn('Runs')).toBe('4');
  await press('Next child: Ben K.');
  await screen.findByRole('heading', { name: 'Ben K.' });
  expect(await chosenIn('Runs')).toBeNull();
});

test('Submit sends only what the preview showed, and never a comment over the limit', async () => {
  const { principal, teacher, parent, childId, round, formPath } = await withFramework();
  const scores = scoresOf(4, 4, 3, 3, 3, 3);
  const { id } = await teacher.api.createAssessment({ childId, ...round, scores, comment: 'Mine' });
  await renderApp(teacher, { path: formPath });
  await press('Submit');
  await fillIn('Comment for the family', 'a'.repeat(LIMITS.note + 1));
  await press('Submit report');
  await screen.findByText(/^Not submitted\. Shorten the text/);

  await fillIn('Comment for the family', 'Mine');
  await principal.api.updateAssessment({ id, scores: scoresOf(1, 1) });
  await press('Submit report');
  await screen.findByText('Not submitted: it changed after you last saw it.');
  expect((await screen.findAllByText(/Score 1/)).length).toBe(2);
  expect((await parent.api.listReports({ childId })).items).toEqual([]);
});

test('last term’s score and linked observations are shown, and nothing is pre-filled', async () => {
  const { principal, teacher, kindergartenId, childId, round, formPath } = await withFramework();
  await principal.api.createTerm({ kindergartenId, name: 'Earlier', startsOn: '2020-01-01' });
  const scores = scoresOf(3, 3, 3, 3, 3, 3);
  await teacher.api.submitAssessment(
    await teacher.api.createAssessment({ childId, ...round, term: 'Earlier', scores })
  );
  const seen = { childId, observedOn: dateIn('UTC', Date.now()), indicatorIds: ['Retells'] };
  await teacher.api.createObservation({ ...seen, text: 'Told the bear story' });
  await renderApp(teacher, { path: formPath });

  const line = await inLine('Retells');
  expect(await line.findByText('Earlier: 3')).toBeOnTheScreen();
  expect(await line.findByText(/\d \w+ · Told the bear story$/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
  await press(/1 observation/);
  expect(await screen.findByText('Told the bear story')).toBeOnTheScreen();
});

test('a form never opened is started offline, and a clash shows both values', async () => {
  const { principal, teacher, childId, round, openClass } = await withFramework();
  await openClass();
  await screen.findByText('0 of 2 submitted');
  const theirs = await principal.api.createAssessment({
    childId,
    ...round,
    scores: scoresOf(2, 2),
  });
  await setOnline(false);
  await press('Start with Amara O.');
  await score('Runs', 5);
  await score('Listens', 4);
  await screen.findByText('On this device');

  await setOnline(true);
  await press('Review');
  expect(screen.getByText('Score 2')).toBeOnTheScreen();
  expect(screen.getByText('Score 5')).toBeOnTheScreen();
  await press('Use mine: Runs');
  await gone('Review');
  await waitFor(async () =>
    expect((await teacher.api.getAssessment(theirs)).scores).toEqual(scoresOf(5, 2, 4))
  );
});

test('a class is scored by indicator, and its complete drafts submitted at once', async () => {
  const { teacher, classId, childId, benId, round, openClass } = await withFramework();
  await teacher.api.createAssessment({ childId, ...round, scores: scoresOf(3, 3, 3, 3) });
  await teacher.api.createAssessment({ childId: benId, ...round, scores: scoresOf(4, 4, 4, 4) });
  await openClass();
  expect(await screen.findAllByText('Draft 4/6')).toHaveLength(2);

  await press('By indicator', 'tab');
  await screen.findByText('Social · indicator 5 of 6');
  await score('Amara O.', 2);
  await score('Ben K.', 5);
  await press('Next indicator');
  await score('Amara O.', 1);
  await screen.findByText('1 of 2');
  await press('Finish');

  await press('Submit all complete drafts (1)');
  await press('Submit 1 report');
  await screen.findByText('1 of 2 submitted');
  expect(screen.getByRole('button', { name: 'Continue with Ben K.' })).toBeOnTheScreen();
  const { rows } = await teacher.api.getClassSheet({ id: classId, ...round });
  expect(rows.map(row => row.assessment?.status)).toEqual(['submitted', 'draft']);
});

test('an indicator opens the observations linked to it, for the children who have any', async () => {
  const { teacher, childId, framework, openClass } = await withFramework();
  const [first, second] = framework.domains[0]!.indicators;
  const seen = { childId, observedOn: dateIn('UTC', Date.now()) };
  await teacher.api.createObservation({
    ...seen,
    text: 'Ran to the gate',
    indicatorIds: [first!.id],
  });
  await teacher.api.createObservation({ ...seen, text: 'Other', indicatorIds: [second!.id] });
  await openClass();

  await press('By indicator', 'tab');
  await press('1 observation: Amara O.');
  expect(await screen.findByText('Ran to the gate')).toBeOnTheScreen();
  expect(screen.queryByText('Other')).toBeNull();
  expect(screen.queryByLabelText(/observations?: Ben K./)).toBeNull();
});

test('a draft stays on its version in both views', async () => {
  const { principal, teacher, childId, framework, round, openClass } = await withFramework();
  await teacher.api.createAssessment({ childId, ...round, scores: scoresOf(3) });
  const domains = [{ name: 'Arts', indicators: [{ text: 'Sings' }] }];
  await principal.api.updateFramework({ id: framework.id, domains });
  await openClass();
  await screen.findByText('Draft 1/6');

  await press('By indicator', 'tab');
  expect((await inLine('Amara O.')).queryAllByRole('radio')).toHaveLength(0);
  expect((await inLine('Ben K.')).getAllByRole('radio')).toHaveLength(5);

  await press('By child', 'tab');
  await press('Continue with Amara O.');
  expect(await chosenIn('Runs')).toBe('3');
  expect(screen.queryByText('Sings')).toBeNull();
});

test('a teacher is told why a draft with a colleague’s scores stays', async () => {
  const { principal, teacher, childId, round, formPath } = await withFramework();
  await principal.api.createAssessment({ childId, ...round, scores: scoresOf(3) });
  await renderApp(teacher, { path: formPath });
  await press('Discard draft');
  await press('Discard');

  await screen.findByText(/only a principal can discard it/);
  expect(await chosenIn('Runs')).toBe('3');
});
