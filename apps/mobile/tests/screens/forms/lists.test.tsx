import { screen } from '@testing-library/react-native';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';
import { pickDate } from '../../support/dates';

it('copies a framework with its ids', async () => {
  const { principal, kindergartenId } = await startSchool();
  await renderApp(principal, { path: 'frameworks' });
  await press('More for Growing at 3–4');
  await press('Make a copy');
  await press('Save');

  await screen.findByText('Growing at 3–4 (copy)');
  const { items } = await principal.api.listFrameworks({ kindergartenId });
  expect(items.at(-1).domains).toEqual(items[0].domains);
});

it('copies an inspection as a self-check', async () => {
  const { principal, kindergartenId } = await startSchool();
  await renderApp(principal, { path: 'quality?part=checklists' });
  await press('More for Classroom visit');
  await press('Copy as self-check');
  await press('Save');

  await screen.findByText('Classroom visit (self-check)');
  const { items } = await principal.api.listQualityTemplates({ kindergartenId });
  expect(items.at(-1)).toMatchObject({ kind: 'selfcheck', dimensions: items[0].dimensions });
});

it('archives a framework and restores it', async () => {
  const { principal } = await startSchool();
  await renderApp(principal, { path: 'frameworks' });
  await press('More for Growing at 5–6');
  await press('Archive');
  await screen.findByText('Archive “Growing at 5–6”?');
  await press('Archive');
  await gone('Growing at 5–6');

  await press('Show archived (1)');
  await press('More for Growing at 5–6');
  await press('Restore');
  await gone('Hide archived');
  screen.getByText('Growing at 5–6');
});

it('adds a term after the last one, shows a refusal beside its field, and deletes it', async () => {
  const { principal, kindergartenId } = await startSchool();
  await principal.api.createTerm({
    kindergartenId,
    name: 'Spring',
    startsOn: '2098-02-01',
    endsOn: '2098-06-30',
  });
  await renderApp(principal, { path: 'terms' });
  await screen.findByText('Spring');
  await press('Add term');
  await fillIn('Name', 'SPRING');
  await press('Save');
  await screen.findByText('Another term has this name');

  await fillIn('Name', 'Summer');
  await pickDate('Last day .optional.', '2098-08-31');
  await press('Save');
  await screen.findByText('1 July 2098 – 31 August 2098');

  await press('Summer');
  await press('Delete');
  await press('Delete');
  await gone('Summer');
});

it('asks before a term overlaps another, and stores it once though an answer is lost', async () => {
  const { backend, principal, kindergartenId } = await startSchool();
  const list = async () => (await principal.api.listTerms({ kindergartenId })).items;
  const [running] = await list();
  await renderApp(principal, { path: 'terms' });
  await screen.findByText(running.name);
  await press('Add term');
  await fillIn('Name', 'Setling in');
  await pickDate('First day', running.startsOn);
  await press('Save');
  await press('Change the days');
  expect(await list()).toHaveLength(1);

  backend.addFault({ on: 'createTerm', fail: 'unreachable', afterEffect: true, times: 1 });
  await press('Save');
  await press('Keep these days');
  await screen.findByText(/reach the server/);
  await fillIn('Name', 'Settling in');
  await press('Save');
  await press('Keep these days');
  await gone('New term');
  expect((await list()).map(term => term.name)).toEqual([running.name, 'Settling in']);
});

it('keeps a colleague’s change to a term that was open', async () => {
  const { principal, kindergartenId } = await startSchool();
  const [{ id, name }] = (await principal.api.listTerms({ kindergartenId })).items;
  await renderApp(principal, { path: 'terms' });
  await press(new RegExp(`^${name}`));
  await fillIn('Name', 'Autumn');
  await principal.api.updateTerm({ id, endsOn: '2099-01-01' });
  await press('Save');
  await gone('Edit term');
  expect(await principal.api.getTerm({ id })).toMatchObject({
    name: 'Autumn',
    endsOn: '2099-01-01',
  });
});
