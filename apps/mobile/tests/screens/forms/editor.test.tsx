import { screen } from '@testing-library/react-native';

import { willPick } from './willPick';
import {
  fillIn,
  gone,
  press,
  renderApp,
  restartApp,
  setOnline,
  startSchool,
} from '../../support/app';
import { connectAppTo } from '../../support/in-memory-api';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function editTemplate(texts = ['Exits', 'Gates']) {
  const { backend, principal, kindergartenId } = await startSchool();
  connectAppTo(backend);
  const template = await principal.api.createQualityTemplate({
    kindergartenId,
    name: 'Walk',
    kind: 'inspection',
    dimensions: [{ name: 'Safety', items: texts.map(text => ({ text, maxScore: 5 })) }],
  });
  await renderApp(principal, { path: `editor/template?id=${template.id}` });
  await screen.findByText(/is saved as version 2\. Existing records/);
  const stored = () => principal.api.getQualityTemplate({ id: template.id });
  return { backend, api: principal.api, template, items: template.dimensions[0].items, stored };
}

async function save() {
  await press('Save');
  await screen.findByText('Saved');
}

it('writes a framework from nothing, and lists it', async () => {
  const { principal, kindergartenId } = await startSchool();
  await renderApp(principal, { path: 'frameworks' });
  await press('New framework');
  await fillIn('Name', '我们的框架');
  await press('Save');
  await screen.findByText('Add at least one domain with an indicator in it.');

  await press('Add domain');
  await fillIn('Name of the domain', 'Health');
  await press('Done');
  await screen.findByText(/“Health” is empty/);
  await press('Add indicator to Health');
  await fillIn('Indicator', 'Hops');
  await fillIn('Guidance (optional)', 'Outdoors');
  await press('Add another');
  await fillIn('Indicator', 'Skips');
  await press('Done');
  await press('Levels and description');
  await fillIn('What 5 means', 'Always');
  await press('Done');
  await press(/^Age band/);
  await press('Large (5–6)', 'radio');
  await save();

  await screen.findByText('Large (5–6) · 1 domain · 2 indicators');
  const saved = (await principal.api.listFrameworks({ kindergartenId })).items.at(-1);
  expect(saved.levels[4]).toBe('Always');
  expect(saved.domains[0].indicators).toEqual([
    { id: expect.any(String), text: 'Hops', guidance: 'Outdoors' },
    { id: expect.any(String), text: 'Skips' },
  ]);
});

it('changes, reorders and removes items in one new version, keeping their ids', async () => {
  const { items, stored } = await editTemplate(['Exits', 'Gates', 'Sand']);
  await press('Exits');
  await fillIn('Maximum score', '2.5');
  await press('Done');
  await screen.findByText('Must be a whole number from 1 to 100');
  await fillIn('Maximum score', '20');
  await press('Done');
  await press('Sand');
  await press('Remove');
  await press('Remove');
  await press('Reorder');
  await press('Move up: Gates');
  await save();

  expect(await stored()).toMatchObject({
    version: 2,
    dimensions: [{ items: [items[1], { ...items[0], maxScore: 20 }] }],
  });
});

it('keeps what was typed through a failed save, and asks before dropping it', async () => {
  const { stored } = await editTemplate();
  await press('Exits');
  await fillIn('Item', 'Exits are clear');
  await press('Close');
  await press('Keep editing');
  await press('Done');

  await setOnline(false);
  await press('Save');
  await screen.findByText("Can't reach the server. Try again.");
  await press('Back');
  await press('Keep editing');
  await setOnline(true);
  await save();
  expect((await stored()).dimensions[0].items[0].text).toBe('Exits are clear');
});

it('keeps what two principals changed in one checklist, and asks where both changed one thing', async () => {
  const { api, template, items, stored } = await editTemplate();
  await fillIn('Name', 'Mine');
  await press('Exits');
  await press(/^Critical/, 'checkbox');
  await press('Done');
  const theirs = [{ ...items[0], maxScore: 8 }, items[1], { text: 'Sand', maxScore: 2 }];
  const dimensions = [{ ...template.dimensions[0], items: theirs }];
  await api.updateQualityTemplate({
    id: template.id,
    name: 'Theirs',
    visitEvery: 'term',
    dimensions,
  });
  await press('Save');
  await press('Keep editing');
  expect((await stored()).version).toBe(2);

  await press('Save');
  await press('Keep mine');
  await screen.findByText('Saved');
  expect(await stored()).toMatchObject({
    name: 'Mine',
    visitEvery: 'term',
    dimensions: [
      {
        items: [
          { text: 'Exits', maxScore: 8, critical: true },
          { text: 'Gates' },
          { text: 'Sand' },
        ],
      },
    ],
  });
});

it('leaves one checklist with the latest content when the answer to Save is lost', async () => {
  const { backend, principal, kindergartenId } = await startSchool();
  const list = async () => (await principal.api.listQualityTemplates({ kindergartenId })).items;
  const path = `editor/template?copyOf=${(await list())[2].id}`;
  await renderApp(principal, { path });
  await fillIn('Name', 'Wlak');
  backend.addFault({
    on: 'createQualityTemplate',
    fail: 'unreachable',
    afterEffect: true,
    times: 1,
  });
  await press('Save');
  await screen.findByText(/reach the server/);

  await restartApp(path);
  await screen.findByDisplayValue('Wlak');
  await fillIn('Name', 'Walk');
  await save();
  expect((await list()).slice(3).map(form => form.name)).toEqual(['Walk']);
});

it('takes back a change whose answer was lost', async () => {
  const { backend, stored } = await editTemplate();
  await fillIn('Name', 'Wrong');
  backend.addFault({
    on: 'updateQualityTemplate',
    fail: 'unreachable',
    afterEffect: true,
    times: 1,
  });
  await press('Save');
  await screen.findByText(/reach the server/);
  await fillIn('Name', 'Walk');
  await save();
  expect((await stored()).name).toBe('Walk');
});

it('changes the kind of a checklist that is not in use', async () => {
  const { stored } = await editTemplate();
  await press('Self-check', 'radio');
  await save();
  expect(await stored()).toMatchObject({ kind: 'selfcheck', version: 1 });
});

it('offers a starter of the first release its level texts', async () => {
  const { principal, kindergartenId } = await startSchool();
  const { api } = principal;
  const [starter] = (await api.listFrameworks({ kindergartenId })).items;
  const { id } = await api.updateFramework({
    id: starter.id,
    levels: ['Not seen yet', ...starter.levels.slice(1)],
    domains: starter.domains.map(domain => ({
      ...domain,
      indicators: domain.indicators.map(each => ({ ...each, levels: null, atHome: null })),
    })),
  });
  await renderApp(principal, { path: `editor/framework?id=${id}` });
  await press('Add these');
  await save();
  expect(await api.getFramework({ id })).toEqual({ ...starter, version: 3 });
});

it('names the bad lines of a file, then previews a good one and keeps known ids', async () => {
  const { items, stored } = await editTemplate();
  await press('Import');
  willPick('bad.csv', 'Dimension,Item,Max score\nSafety,Gates,\nSafety,Sand,5\nPlay,Paint,2.5');
  await press('Choose a file');
  await screen.findByText('The maximum score is missing.');
  screen.getByText(/^The maximum score “2.5”/);

  willPick('good.csv', 'Dimension,Item,Max score\nPlay,Paint,3\nSafety,Gates,10');
  await press('Choose another');
  await screen.findByText(/^1 item kept, 1 new, 1 removed/);
  await press('Replace items');
  await gone('Exits');
  expect((await stored()).version).toBe(1);
  await save();
  expect((await stored()).dimensions[1].items).toEqual([{ ...items[1], maxScore: 10 }]);
});

it('asks which column is which, and for a maximum, and puts a row back', async () => {
  const { stored } = await editTemplate();
  await press('Import');
  willPick('ours.csv', 'Theme,Owner,Expectation\nYard,Tom,Gates\nYard,Tom,Total');
  await press('Choose a file');
  await press(/^What “Owner” holds/);
  await press('Not used', 'radio');
  await press('Use this maximum');
  await press('Put back Line 3');
  await screen.findByText(/^1 item kept, 1 new/);
  await press('Replace items');
  await save();
  expect((await stored()).dimensions).toMatchObject([
    { name: 'Yard', items: [{ text: 'Gates', maxScore: 5 }, { text: 'Total' }] },
  ]);
});

it('draws only the first of 500 items, and offers no 501st', async () => {
  await editTemplate(Array.from({ length: 500 }, (_, index) => `Line ${index}`));
  expect(screen.getAllByText(/^Line \d+$/).length).toBeLessThan(60);
  screen.getByText('A checklist holds at most 30 dimensions and 500 items.');
});

it('brings back unsaved changes after the app was killed, on the version they were made to', async () => {
  const { api, template, stored } = await editTemplate();
  const reopen = () => restartApp(`editor/template?id=${template.id}`);
  await fillIn('Name', 'Mine');
  await press('Exits');
  await fillIn('Item', 'Exits are clear');
  await press('Done');
  await api.updateQualityTemplate({ id: template.id, name: 'Theirs' });

  await reopen();
  await screen.findByText(/your changes from last time/);
  await press('Save');
  await press('Keep mine');
  await screen.findByText('Saved');
  expect(await stored()).toMatchObject({
    name: 'Mine',
    dimensions: [{ items: [{ text: 'Exits are clear' }, { text: 'Gates' }] }],
  });

  await reopen();
  await screen.findByText(/is saved as version 4/);
  expect(screen.queryByText(/your changes from last time/)).toBeNull();
});

it.each(['Start over', 'Back'])('forgets unsaved changes that %s discards', async way => {
  const { template } = await editTemplate();
  const reopen = () => restartApp(`editor/template?id=${template.id}`);
  await fillIn('Name', 'Mine');
  await reopen();
  await screen.findByDisplayValue('Mine');
  await press(way);
  await press('Discard');

  await reopen();
  expect(await screen.findByDisplayValue('Walk')).toBeOnTheScreen();
});
