import { screen } from '@testing-library/react-native';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';
import { pickDate } from '../../support/dates';
import { addShortFramework } from '../../support/short-framework';

async function withTwoReports() {
  const school = await startSchool();
  const { api } = school.teacher;
  const { place } = await addShortFramework(school);
  const reports = [];
  for (const term of ['First term', 'Second term']) {
    const scores = ['a', 'b'].map(indicatorId => ({ indicatorId, value: 4 }));
    reports.push(
      await api.submitAssessment(await api.createAssessment({ ...place, term, scores }))
    );
  }
  const books = async () => (await api.listGrowthBooks({ childId: school.childId })).items;
  const startBook = async () => {
    await renderApp(school.teacher, { path: `children/${school.childId}?tab=books` });
    await press('New growth book');
  };
  return { ...school, reports, books, startBook };
}

test('acceptance check 6: the parent sees the published book, with only the ticked report', async () => {
  const { parent, startBook } = await withTwoReports();
  await startBook();

  await press('Second term', 'checkbox');
  await press('Next');
  await fillIn('Cover title', 'Amara’s year');
  await fillIn('Teacher’s message', 'We are proud of you');
  await press('Next');
  await press('Publish');
  await screen.findByRole('button', { name: 'Unpublish' });

  await renderApp(parent, { path: 'growth?part=books' });
  await press('Amara’s year');
  await screen.findByText('We are proud of you');
  expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Second term')).toBeOnTheScreen();
  expect(screen.queryByText('First term')).toBeNull();
  expect(screen.queryByRole('button', { name: /Unpublish|Edit book/ })).toBeNull();
});

test('an empty book is not published, and a failed publish neither loses nor doubles it', async () => {
  const { backend, books, reports, startBook } = await withTwoReports();
  await startBook();
  await press('Preview', 'tab');
  await press('Publish');
  await screen.findByText('Tick at least one report or observation to publish.');
  expect(await books()).toEqual([]);

  await press('Choose', 'tab');
  await press('Select all reports');
  await gone(/^Tick at least one/);
  await press('Next');
  await press('Move up: Second term');
  await press('Next');
  backend.addFault({ on: 'publishGrowthBook', fail: 'unreachable', times: 1 });
  await press('Publish');
  await screen.findByText(/Can't reach the server/);
  await press('Publish');

  await screen.findByRole('button', { name: 'Unpublish' });
  expect(await books()).toMatchObject([
    { status: 'published', items: [{ refId: reports[1].id }, { refId: reports[0].id }] },
  ]);
});

test('the dates narrow what is offered and keep what is ticked; another child starts afresh', async () => {
  const { teacher, childId, classId, addChild, books, startBook } = await withTwoReports();
  const ben = await addChild(classId, 'Ben K.');
  await teacher.api.createObservation({ childId, text: 'Long ago', observedOn: '2023-05-05' });
  await startBook();
  await press('First term', 'checkbox');
  expect(screen.queryByText('Long ago')).toBeNull();

  await pickDate('From', '2023-01-01');
  await pickDate('To', '2023-12-31');
  await screen.findByText('Long ago');
  await gone('Second term');
  expect(screen.getByRole('checkbox', { name: 'First term' })).toBeChecked();

  await press(/^Child:/);
  await press('Ben K.', 'radio');
  await press('Change child');
  await screen.findByText('Ben K. · 0 pages');
  await press('Save draft');
  await screen.findByRole('button', { name: 'Edit book' });
  expect((await teacher.api.listGrowthBooks({ childId: ben.id })).items).toHaveLength(1);
  expect(await books()).toEqual([]);
});

test('a reopened report reads "Item removed"; a book is edited, unpublished and discarded', async () => {
  const { principal, teacher, parent, childId, reports, books } = await withTwoReports();
  const items = reports.map(({ id }) => ({ kind: 'report', refId: id }));
  const book = await teacher.api.createGrowthBook({ childId, title: 'Both', items });
  await teacher.api.publishGrowthBook(book);
  await principal.api.reopenAssessment({ id: reports[0].assessmentId });
  await renderApp(teacher, { path: `children/${childId}?tab=books` });
  await press('Both');
  await screen.findByText('Item removed');

  await press('Edit book');
  await press('Item removed', 'checkbox');
  await press('Save changes');
  await screen.findByText('Page 1 of 1');

  await press('Unpublish');
  await press('Unpublish');
  await screen.findByText(/Draft, hidden from the family/);
  expect((await parent.api.listGrowthBooks({ childId })).items).toEqual([]);

  await press('Discard');
  await press('Discard');
  await screen.findByText('No growth books yet');
  expect(await books()).toEqual([]);
});

test('a retry after a lost answer leaves one book, with the corrected title', async () => {
  const { backend, books, startBook } = await withTwoReports();
  await startBook();
  await press('First term', 'checkbox');
  await press('Next');
  backend.addFault({ on: 'createGrowthBook', fail: 'unreachable', afterEffect: true, times: 1 });
  await press('Save draft');
  await screen.findByText(/reach the server/);
  await fillIn('Cover title', 'Spring');
  await press('Next');
  backend.addFault({ on: 'publishGrowthBook', fail: 'unreachable', afterEffect: true, times: 1 });
  await press('Publish');
  await screen.findByText(/reach the server/);
  await press('Back');

  await screen.findByRole('button', { name: 'New growth book' });
  expect(screen.queryByText(/has not been saved/)).toBeNull();
  expect(await books()).toMatchObject([{ title: 'Spring', status: 'published' }]);
});

test('an edit keeps a colleague’s pages, and a clash over the title goes to the user', async () => {
  const { teacher, principal, childId, books, reports } = await withTwoReports();
  const { id } = await teacher.api.createGrowthBook({ childId, title: 'Year' });
  await renderApp(teacher, { path: `children/${childId}/book-builder?bookId=${id}` });
  await press('Arrange', 'tab');
  await fillIn('Cover title', 'Mine');
  await fillIn('Teacher’s message', 'Well done');
  const items = [{ kind: 'report' as const, refId: reports[0].id }];
  await principal.api.updateGrowthBook({ id, title: 'Theirs', items });
  await press('Save draft');
  await press('Keep theirs');

  await screen.findByText('Saved');
  expect(await books()).toMatchObject([{ title: 'Theirs', message: 'Well done', items }]);
});

test('a corrected report is offered on the page of the former one', async () => {
  const { teacher, principal, childId, books, reports } = await withTwoReports();
  const items = reports.map(({ id }) => ({ kind: 'report' as const, refId: id }));
  await teacher.api.createGrowthBook({ childId, title: 'Year', items });
  const assessment = { id: reports[0].assessmentId };
  await principal.api.reopenAssessment(assessment);
  const corrected = await teacher.api.submitAssessment(assessment);
  await renderApp(teacher, { path: `children/${childId}?tab=books` });
  await press(/Report corrected/);
  await press('Put it in Year');

  await gone('Item removed');
  expect(await books()).toMatchObject([{ items: [{ refId: corrected.id }, items[1]] }]);
});
