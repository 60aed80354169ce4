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
  await press('Delete observation');
  await press('Delete');

  await gone('Laid the table');
  expect((await parent.api.listObservations({ childId })).items).toHaveLength(2);
});
