import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { startQuality } from './support';
import { gone, press, renderApp, restartApp, setOnline } from '../../support/app';

async function score(item: string, value: string) {
  const [line] = await screen.findAllByLabelText(item);
  await act(async () => fireEvent.press(within(line!).getByRole('radio', { name: value })));
}

test('an item scored 5 of 10 shows as an open action item on Quality', async () => {
  const { principal } = await startQuality();
  await renderApp(principal, { path: 'quality' });

  fireEvent.press(await screen.findByLabelText('Inspect'));
  await press('Room walk');
  await press(/^Sunflower/);
  await score('Exits are clear', '5');
  await score('Water is in reach', '6');
  await score('Children choose', '10');
  await press('Submit');

  await screen.findByText('70.0%');
  screen.getByText('First visit');
  screen.getByText('1 action item raised');
  await press('Done');
  await press('Action items', 'tab');
  await screen.findByRole('button', { name: 'Mark done: Exits are clear, Sunflower' });
  screen.getByRole('button', { name: 'Open 1' });
});

test('an inspection begun with no signal is listed after a restart, and is not begun twice', async () => {
  const { principal, api, kindergartenId } = await startQuality();
  await renderApp(principal, { path: 'quality?part=checklists' });
  await press('Inspect Room walk');
  await screen.findByRole('button', { name: /^Sunflower/ });
  await setOnline(false);
  await press(/^Sunflower/);
  await score('Exits are clear', '7');

  await restartApp('quality?part=checklists');
  await screen.findByText('On this device');
  await press('Inspect Room walk');
  await press(/Continue draft/);
  await score('Water is in reach', '8');
  await setOnline(true);

  await waitFor(async () => {
    const { items } = await api.listQualityRecords({ kindergartenId });
    expect(items.map(record => record.scores.map(({ value }) => value).sort())).toEqual([[7, 8]]);
  });
});

test('a result shows the change, the gap to the self-check and each item’s evidence', async () => {
  const { teacher, submit, check } = await startQuality();
  await submit([4, 6, 8]);
  await submit([9, 9, 9], { templateId: check.id });
  const { record } = await submit([5, 8, 8], { note: '门口堆着纸箱' });
  await renderApp(teacher, { path: `quality-records/${record.id}` });

  await screen.findByText('+10.0 on last visit');
  screen.getByText('+15.0');
  screen.getByText('Repeat');
  screen.getByText('Self 90.0 · visit 65.0');
  screen.getByText('25.0 apart');
  expect(screen.queryByText('Reopen to correct')).toBeNull();

  await press('Every item');
  await screen.findByText('门口堆着纸箱');
  screen.getByText('Last time: 4 · Self-check: 9');
  await press('Low 1');
  await gone('Children choose');
});

test('a principal reopens a result, corrects it and sees the new one', async () => {
  const { principal, submit, actions } = await startQuality();
  const { record } = await submit([5, 8, 8]);
  await renderApp(principal, { path: `quality-records/${record.id}` });

  await press('Reopen to correct');
  await press('Reopen');
  await screen.findByRole('button', { name: 'Submit' });
  await score('Exits are clear', '9');
  await press('Submit');

  await screen.findByText('83.3%');
  screen.getByText(/nothing to fix/);
  expect(await actions('open')).toEqual([]);
});

test('a new visit is never scored over a reopened one', async () => {
  const { principal, api, kindergartenId, submit } = await startQuality();
  const { record } = await submit([5, 8, 8]);
  await api.reopenQualityRecord({ id: record.id });
  await renderApp(principal, { path: 'quality?part=checklists' });

  await screen.findByText('Reopened');
  await press('Inspect Room walk');
  await press(/^Sunflower/);
  await score('Exits are clear', '9');

  await waitFor(async () =>
    expect((await api.listQualityRecords({ kindergartenId })).items).toHaveLength(2)
  );
});

test('a draft that reached the server can be resumed after a restart with no signal', async () => {
  const { principal } = await startQuality();
  await renderApp(principal, { path: 'quality?part=checklists' });
  await press('Inspect Room walk');
  await press(/^Sunflower/);
  await score('Exits are clear', '7');
  await screen.findByText('Saved');

  await setOnline(false);
  await restartApp('quality?part=checklists');
  await press(/Started by you/);
  await screen.findByRole('radio', { name: '7', checked: true });
});
