import { screen, waitFor } from '@testing-library/react-native';

import { chosenIn, inLine, score, withChecklist } from './forms';
import { fillIn, gone, press, renderApp, restartApp, setOnline } from '../../support/app';

async function typeScore(item: string, text: string) {
  await screen.findByPlaceholderText('Score');
  await fillIn(item, text);
}

test('five of ten warns, shows in the running figures, and raises an open action item', async () => {
  const { principal, kindergartenId, path } = await withChecklist();
  await renderApp(principal, { path });
  await screen.findByText('Try each door.');
  await score('Exits', 6);
  expect(screen.queryByText(/raises an action item/)).toBeNull();
  await score('Exits', 5);
  expect((await inLine('Exits')).getByText('Below 60%: raises an action item')).toBeOnTheScreen();
  await screen.findByText('50.0%');
  expect(screen.getByRole('button', { name: 'Safety' })).toHaveTextContent('Safety50.0%1/2');

  await press('Submit');
  expect(screen.getByText('2 items are not scored')).toBeOnTheScreen();
  expect(screen.getAllByText('Score this to submit')).toHaveLength(2);

  await press('N/A, not applicable: Floor');
  await typeScore('Toys', '47');
  await press('Submit');
  await screen.findByText('91.2%');
  const { items } = await principal.api.listActionItems({ kindergartenId });
  expect(items).toMatchObject([{ itemId: 'exits', status: 'open' }]);
});

test.each(['48', '4.5', '-1', '1e1'])(
  'a typed %s is explained and leaves the item unscored',
  async text => {
    const { principal, path } = await withChecklist();
    await renderApp(principal, { path });
    await typeScore('Toys', '28');
    await screen.findByText('59.6%');
    await typeScore('Toys', text);

    expect(screen.getByText('Must be a whole number from 0 to 47')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
    expect(await screen.findByText('0 of 3')).toBeOnTheScreen();
  }
);

test('a record with nothing but N/A is not submitted', async () => {
  const { principal, path } = await withChecklist();
  await renderApp(principal, { path });
  for (const item of ['Exits', 'Floor', 'Toys']) await press(`N/A, not applicable: ${item}`);
  await press('Submit');
  expect(await screen.findByText(/Score at least one item/)).toBeOnTheScreen();
});

test('offline it resumes after a restart, and submits on reconnecting', async () => {
  const { principal, template, id, path } = await withChecklist();
  await renderApp(principal, { path });
  await screen.findByText('Exits');
  await setOnline(false);
  await score('Exits', 0);
  await press('Add a note: Exits');
  await fillIn('What you saw', 'A cot blocks the door');
  await press('Done');
  await screen.findByText('On this device');

  await restartApp(`quality-records/${id}/score`);
  await screen.findByText('A cot blocks the door');
  expect(await chosenIn('Exits')).toBe('0');
  await score('Floor', 5);
  await typeScore('Toys', '26');
  await press('Submit');
  await screen.findByText(/It will be submitted when you reconnect/);
  await score('Floor', 1);
  expect(await chosenIn('Floor')).toBe('5');

  await setOnline(true);
  await screen.findByText('50.0%');
  expect(await principal.api.getQualityRecord({ id })).toMatchObject({
    status: 'submitted',
    templateVersion: template.version,
  });
});

test('a draft keeps its items after the checklist is edited, and shows the last visit', async () => {
  const { principal, classId, template, id, path } = await withChecklist();
  const { api } = principal;
  const started = { templateId: template.id, classId };
  const scores = ['exits', 'floor', 'toys'].map(itemId => ({ itemId, value: 3 }));
  const earlier = await api.createQualityRecord({ ...started, scores });
  await api.submitQualityRecord({ id: earlier.id });
  await api.createQualityRecord({ id, ...started });
  const dimensions = [{ name: 'New', items: [{ text: 'Lights', maxScore: 5 }] }];
  await api.updateQualityTemplate({ id: template.id, dimensions });
  await renderApp(principal, { path });

  expect(await (await inLine('Floor')).findByText('Last visit: 3 of 5')).toBeOnTheScreen();
  expect(await chosenIn('Floor')).toBeNull();
  expect(screen.queryByText('Lights')).toBeNull();
});

test('a submitted record is read-only', async () => {
  const { principal, classId, template, id, path } = await withChecklist();
  const scores = ['exits', 'floor', 'toys'].map(itemId => ({ itemId, value: 4 }));
  await principal.api.createQualityRecord({ id, templateId: template.id, classId, scores });
  await principal.api.submitQualityRecord({ id });
  await renderApp(principal, { path });
  await screen.findByRole('button', { name: 'See the result' });

  await score('Floor', 1);
  expect(await chosenIn('Floor')).toBe('4');
  expect(screen.queryByRole('button', { name: /Add a note|Discard|^Submit$/ })).toBeNull();
});

test('a score is cleared, and the draft discarded after a question', async () => {
  const { principal, id, path } = await withChecklist();
  await renderApp(principal, { path });
  await score('Exits', 7);
  await score('Floor', 4);
  await press('Clear the score: Exits');
  await waitFor(async () =>
    expect((await principal.api.getQualityRecord({ id })).scores).toEqual([
      { itemId: 'floor', value: 4 },
    ])
  );

  await press('Discard draft');
  await press('Discard');
  await gone('Exits');
  await expect(principal.api.getQualityRecord({ id })).rejects.toMatchObject({ status: 404 });
});

test('a teacher fills in a scheduled self-check, which she cannot discard', async () => {
  const { principal, teacher, kindergartenId, classId, template } =
    await withChecklist('selfcheck');
  await principal.api.createAssignment({
    templateId: template.id,
    classIds: [classId],
    firstDueOn: '2099-03-10',
    repeat: 'none',
  });
  const [check] = (await teacher.api.listQualityRecords({ kindergartenId })).items;
  await renderApp(teacher, { path: `quality-records/${check!.id}/score` });
  await screen.findByText('Visit · due 10 Mar 2099');
  await score('Exits', 10);
  await score('Floor', 5);
  await typeScore('Toys', '47');
  expect(screen.queryByRole('button', { name: /Discard|Excuse/ })).toBeNull();

  await press('Submit');
  await gone('Next unscored');
  await waitFor(async () => expect((await teacher.api.getQualityRecord(check!)).percent).toBe(100));
});
