import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { DAY_MS } from '@sprout/core';

import {
  fillIn,
  gone,
  press,
  renderApp,
  restartApp,
  setOnline,
  startSchool,
} from '../../support/app';
import { pickDate } from '../../support/dates';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: async () => null,
}));

async function openTimeline() {
  const school = await startSchool();
  const { teacher, childId } = school;
  const path = `children/${childId}`;
  await renderApp(teacher, { path });
  await screen.findByText('No observations yet');
  const stored = async () => (await teacher.api.listObservations({ childId })).items;
  return { ...school, path, stored };
}

test('acceptance check 9: a draft saved offline syncs on reconnect and appears for the child', async () => {
  const { stored } = await openTimeline();
  await setOnline(false);

  await press('New observation');
  await fillIn('Note', 'Built a tall tower');
  await press('Save');
  await screen.findByText('Waiting to sync');
  await setOnline(true);

  await screen.findByText('At kindergarten · Tess Teacher');
  await gone('Waiting to sync');
  expect(screen.getAllByText('Built a tall tower')).toHaveLength(1);
  expect(await stored()).toMatchObject([{ text: 'Built a tall tower', type: 'school' }]);
});

test('acceptance check 11: with photos denied, Settings is offered and the text still saves', async () => {
  const { stored } = await openTimeline();

  await press('New observation');
  await fillIn('Note', 'Sang to the class');
  await press('Add photo');
  await screen.findByText(/needs permission to see your photos/);
  await press('Open Settings');
  await press('Save');

  await screen.findByText('At kindergarten · Tess Teacher');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(await stored()).toMatchObject([{ text: 'Sang to the class', photoUrls: [] }]);
});

test('an empty note is refused; an unsaved one outlasts a restart with its date and indicator', async () => {
  const { path, stored, teacher, kindergartenId } = await openTimeline();
  const { items } = await teacher.api.listFrameworks({ kindergartenId });
  const [indicator] = items.find(({ ageBand }) => ageBand === 'middle').domains[0].indicators;

  await press('New observation');
  await press('Save');
  await screen.findByText('Write a note or add a photo');
  await fillIn('Note', 'Half a thought');
  await pickDate('Date', '2025-03-04');
  await press('Link indicators');
  await press(indicator.text, 'checkbox');
  await press('Done');
  await restartApp(path);
  expect(await stored()).toEqual([]);

  await press('Continue writing');
  await screen.findByDisplayValue('Half a thought');
  await press('Save');

  await waitFor(async () =>
    expect(await stored()).toMatchObject([
      { observedOn: '2025-03-04', indicatorIds: [indicator.id] },
    ])
  );
  await screen.findByText(indicator.text);
});

test('a discarded draft is gone, and an old address does not swallow a new note', async () => {
  const { path, stored, teacher, childId } = await openTimeline();
  await press('New observation');
  await fillIn('Note', 'Never mind');
  await press('Discard draft');
  await press('Discard');
  await screen.findByText('No observations yet');

  const { id } = await teacher.api.createObservation({
    childId,
    text: 'First',
    observedOn: '2025-01-01',
  });
  await restartApp(`${path}/observe?draftId=${id}`);
  await fillIn('Note', 'Second');
  await press('Save');

  await waitFor(async () =>
    expect(await stored()).toMatchObject([{ text: 'Second' }, { text: 'First' }])
  );
});

test('a parent adds a home observation from Growth, and can delete only their own recent one', async () => {
  const { backend, parent, teacher, childId } = await startSchool();
  const about = { childId, observedOn: '2025-01-01' };
  backend.setTime(new Date(Date.now() - 2 * DAY_MS).toISOString());
  await parent.api.createObservation({ ...about, text: 'Too old' });
  backend.setTime(new Date().toISOString());
  await teacher.api.createObservation({ ...about, text: 'The teacher’s' });
  await renderApp(parent, { path: 'growth?part=observations' });

  await press('Add a home observation');
  await fillIn('Note', 'Laid the table');
  await press('Save');
  expect(await screen.findAllByRole('button', { name: 'Delete observation' })).toHaveLength(1);
  expect(screen.getAllByText('At home · Paul Parent')).toHaveLength(2);
  await press('Share with other guardians');
  await screen.findByText('Shared with all guardians');
  await press('Delete observation');
  await screen.findByText(/the family will read “Item removed”/);
  await press('Delete');

  await gone('Laid the table');
  expect((await parent.api.listObservations({ childId })).items).toHaveLength(2);
});

test('one note goes to a whole class from offline, and deleting one copy offers all', async () => {
  const { teacher, classId, childId, addChild } = await startSchool();
  const twins = [
    await addChild(classId, 'Mia Chen'),
    await addChild(classId, 'Mia Chen', '2022-07-09'),
  ];
  const counts = () =>
    Promise.all(
      [{ id: childId }, ...twins].map(
        async ({ id }) => (await teacher.api.listObservations({ childId: id })).items.length
      )
    );
  await renderApp(teacher, { path: `classes/${classId}/observations` });
  await screen.findByText(/^Nothing since .* \(3\)$/);
  await setOnline(false);

  await press('Observe Mia Chen (born 9 July 2022)');
  await press(/^About:/);
  await press('Select all');
  await press('Done');
  await screen.findByText(/^Each of these 3 children’s families will see/);
  await fillIn('Note', 'Fed the ducks');
  await press('Save');
  await screen.findByText('Waiting to sync');
  await setOnline(true);
  await screen.findByText(/^Observed since .* \(3\)$/);
  expect(await counts()).toEqual([1, 1, 1]);

  await press(/^Amara/);
  await press('Delete observation');
  await press('Delete for all 3');
  await screen.findByText('No observations yet');
  expect(await counts()).toEqual([0, 0, 0]);
});

test('a draft about a child who has changed class still opens, and can go to the others', async () => {
  const { teacher, principal, classId, childId, addChild, addClass } = await startSchool();
  const ben = await addChild(classId, 'Ben');
  await renderApp(teacher, { path: `children/${childId}/observe?others=${ben.id}` });
  await fillIn('Note', 'Fed the ducks');
  await principal.api.updateChild({ id: childId, classId: (await addClass('Maple')).id });
  await press('Save');
  await restartApp(`children/${ben.id}`);

  await screen.findByText('Not sent');
  await press('Continue writing');
  await press(/^About:/);
  await press('Done');
  await press('Save');
  await waitFor(async () =>
    expect((await teacher.api.listObservations({ childId: ben.id })).items).toHaveLength(1)
  );
});

test('in an archived class neither an observation nor a book is offered', async () => {
  const { principal, classId, childId } = await startSchool();
  await principal.api.updateClass({ id: classId, archived: true });
  await renderApp(principal, { path: `children/${childId}/observe` });
  await screen.findByText('This class is archived');
  await restartApp(`children/${childId}`);
  await screen.findByText('No observations yet');
  await gone('New observation');
  await press('Growth books', 'tab');
  await screen.findByText('No growth books yet');
  await gone('New growth book');
});
