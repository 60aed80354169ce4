import { act, screen } from '@testing-library/react-native';

import { refreshQueries } from '@/services/sync/query-client';
import { dateIn, plusDays } from '@sprout/core';

import { scoresOf, withFramework } from './forms';
import { fillIn, press, renderApp, setOnline } from '../../support/app';

test('the desk takes a comment, a moment and a strength offline, and Submit all names who has no comment', async () => {
  const { principal, teacher, parent, kindergartenId, childId, benId, round, openClass } =
    await withFramework();
  await principal.api.createTerm({ kindergartenId, name: 'Earlier', startsOn: '2020-01-01' });
  const scores = scoresOf(3, 3, 3, 3, 2, 3);
  await teacher.api.submitAssessment(
    await teacher.api.createAssessment({
      childId,
      ...round,
      term: 'Earlier',
      scores,
      comment: 'Was shy.',
    })
  );
  for (const id of [childId, benId])
    await teacher.api.createAssessment({ childId: id, ...round, scores });
  const seen = { childId, observedOn: dateIn('UTC', Date.now()) };
  const moment = await teacher.api.createObservation({ ...seen, text: 'Built a bridge' });
  await parent.api.createObservation({ ...seen, text: 'Private' });
  await openClass();

  await press('Comments', 'tab');
  await screen.findByText('Was shy.');
  expect(await screen.findByRole('checkbox', { name: 'Private' })).toBeDisabled();
  await setOnline(false);
  await fillIn('Comment for the family', 'Now bold.');
  await press('Built a bridge', 'checkbox');
  await press('Change strengths and next steps');
  await press('Strength: Jumps');
  await press('Preview');
  await screen.findByText('From Tess Teacher');
  await screen.findByText('Doing well');
  await press('Back to the comment');
  await press('Next child');
  await press('Finish');
  await setOnline(true);

  await press('Submit all complete drafts (2)');
  await screen.findByText(/1 has no comment: Ben K\./);
  await press('Submit 2 reports');
  await screen.findByText('2 of 2 submitted');
  const [report] = (await parent.api.listReports({ childId })).items;
  expect(await parent.api.getReportContent(report!)).toMatchObject({
    report: { comment: 'Now bold.' },
    strengthIds: ['Jumps'],
    nextStepIds: ['Shares'],
    moments: [{ id: moment.id }],
  });
});

test('Submit all leaves out a draft that changed behind its question', async () => {
  const { principal, teacher, childId, benId, round, openClass } = await withFramework();
  const scores = scoresOf(3, 3, 3, 3, 3, 3);
  await teacher.api.createAssessment({ childId: benId, ...round, scores });
  const { id } = await teacher.api.createAssessment({ childId, ...round, scores });
  await openClass();
  await press('Submit all complete drafts (2)');
  await principal.api.updateAssessment({ id, comment: 'Half writ' });
  await act(() => refreshQueries());

  await press('Submit 2 reports');
  await screen.findByText(/^Not submitted: Amara O\./);
  await screen.findByText('1 of 2 submitted');
  expect((await teacher.api.getAssessment({ id })).status).toBe('draft');
});

test('the class view counts a stand-in, an excusal and a child who moved as the summary does', async () => {
  const {
    principal,
    teacher,
    kindergartenId,
    classId,
    childId,
    benId,
    framework,
    round,
    ...school
  } = await withFramework();
  const { id: frameworkId } = await principal.api.createFramework({
    kindergartenId,
    name: 'Younger',
    ageBand: 'small',
    domains: framework.domains,
  });
  const scores = scoresOf(3, 3, 3, 3, 3, 3);
  const twin = await school.addChild(classId, 'Amara O.');
  const mover = await school.addChild(classId, 'Mo');
  for (const own of [{ childId: benId, frameworkId }, { childId: mover.id }])
    await teacher.api.submitAssessment(
      await teacher.api.createAssessment({ ...round, scores, ...own })
    );
  await principal.api.updateChild({ id: mover.id, classId: (await school.addClass('Maple')).id });
  await principal.api.updateChild({ id: twin.id, birthDate: '2022-05-06' });
  await school.openClass();

  await screen.findByText('2 of 4 submitted');
  expect(screen.getByText('On Younger')).toBeOnTheScreen();
  await press('Amara O. (born 6 May 2022)');
  await press('Excuse from this term');
  await fillIn('Reason', 'Joined last week');
  await press('Excuse');
  await screen.findByText(/^Excused for .*: Joined last week/);
  await press('Back');
  await screen.findByText('2 of 3 submitted · 1 excused');
  await press('Class summary');
  await screen.findByText('Assessment summary');
  expect(await screen.findByText('2 of 3 submitted · 1 excused')).toBeOnTheScreen();
});

test('a past term opens on the framework that was used, and a term to come asks before Submit', async () => {
  const { principal, teacher, kindergartenId, classId, childId, round } = await withFramework();
  const scores = scoresOf(3, 3, 3, 3, 3, 3);
  const startsOn = plusDays(dateIn('UTC', Date.now()), 400);
  await principal.api.createTerm({ kindergartenId, name: 'Earlier', startsOn: '2020-01-01' });
  await principal.api.createTerm({ kindergartenId, name: 'Later', startsOn });
  await teacher.api.submitAssessment(
    await teacher.api.createAssessment({ childId, ...round, term: 'Earlier', scores })
  );
  await teacher.api.createAssessment({ childId, ...round, term: 'Later', scores });
  await principal.api.updateClass({ id: classId, ageBand: 'large' });
  await principal.api.updateFramework({ id: round.frameworkId, archived: true });

  await renderApp(teacher, { path: `classes/${classId}/assessments` });
  await press(/^Term: /);
  await press('Earlier', 'radio');
  await screen.findByText('1 of 1 submitted');
  expect(screen.getByRole('button', { name: 'Framework: Growth' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Start|Continue) with/)).toBeNull();

  await renderApp(teacher, { path: `children/${childId}/assess?term=Later` });
  await press('Submit');
  await press('Submit report');
  expect(await screen.findByText(/^Later does not begin until/)).toBeOnTheScreen();
});
