import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function withLibrary() {
  const school = await startSchool();
  for (const [title, category, body] of [
    ['Rainy days', 'Play', '<p>Sock sorting</p><script>alert(1)</script>'],
    ['Tea & <b>cake</b>', 'Home', 'Milk & honey, < 5 minutes'],
    ['阅读', 'Home', '每天十分钟'],
  ]) {
    await school.principal.api.createResource({
      kindergartenId: school.kindergartenId,
      title,
      category,
      body,
    });
  }
  return school;
}

test('resources are narrowed by category and by words in any script', async () => {
  await renderApp((await withLibrary()).parent, { path: 'resources' });
  await screen.findByText('Rainy days');
  expect(screen.queryByRole('button', { name: 'New resource' })).toBeNull();

  await press('Home');
  await gone('Rainy days');
  await fillIn('Search resources', '分钟');
  await gone(/^Tea/);
  expect(screen.getByText('阅读')).toBeOnTheScreen();
  await fillIn('Search resources', 'SOCK');
  await screen.findByText('Nothing found');
  await press('All');
  await screen.findByText('Rainy days');
});

test('an article shows with scripts off, and the web view goes nowhere else', async () => {
  await renderApp((await withLibrary()).teacher, { path: 'resources' });
  await press('Rainy days');

  const { props } = await screen.findByLabelText('Rainy days');
  expect(props.javaScriptEnabled).toBe(false);
  expect(props.source.html).toContain('<p>Sock sorting</p>');
  expect(props.source.html).not.toContain('<script');
  const loads = ['about:blank', 'https://example.org/', 'file:///x'].map(url =>
    props.onShouldStartLoadWithRequest({ url })
  );
  expect(loads).toEqual([true, false, false]);
  expect(jest.mocked(openURL).mock.calls).toEqual([['https://example.org/']]);
  expect(screen.queryByRole('button', { name: 'Edit resource' })).toBeNull();
});

test('a title stays text, the editor shows the body as typed, and a resource can be deleted', async () => {
  await renderApp((await withLibrary()).principal, { path: 'resources' });
  await press(/^Tea/);
  const page = await screen.findByLabelText(/^Tea/);
  expect(page.props.source.html).toContain('Tea &amp; &lt;b>cake');

  await press('Edit resource');
  await screen.findByDisplayValue('Milk & honey, < 5 minutes');
  await fillIn('Title', 'Tea time');
  await press('Save');
  await screen.findByLabelText('Tea time');

  await press('Delete resource');
  await press('Delete');
  await screen.findByText('Rainy days');
  await gone(/^Tea/);
});

test('a failed upload and a failed save each say so and keep what was typed', async () => {
  const { backend, teacher, kindergartenId } = await startSchool();
  const file = new File(Paths.cache, 'menu.txt');
  file.create();
  file.write('Soup');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: file.uri, name: 'menu.txt' }] } as never);
  await renderApp(teacher, { path: 'resources' });
  await press('New resource');
  await fillIn('Title', 'Menu');
  await fillIn('Category', 'Meals');
  await fillIn('Text', 'For <b>June</b>');

  backend.addFault({ on: 'createUpload', fail: 'server_error', times: 1 });
  await press('Attach a file');
  await screen.findByText(/The file was not attached/);
  await press('Attach a file');
  await screen.findByText('menu.txt');
  backend.addFault({ on: 'createResource', fail: 'server_error', times: 1 });
  await press('Save');
  await screen.findByText('Something went wrong. Try again.');
  await press('Save');

  await screen.findByText(/Meals · .* · menu\.txt/);
  expect((await teacher.api.listResources({ kindergartenId })).items).toMatchObject([
    { title: 'Menu', body: 'For <b>June</b>', fileName: 'menu.txt' },
  ]);
});

test('a resource is not saved empty, and a retry after a lost answer leaves one, with the correction', async () => {
  const { backend, teacher, kindergartenId } = await startSchool();
  await renderApp(teacher, { path: 'resource-editor' });
  await fillIn('Title', 'Raito');
  await fillIn('Category', 'Safety');
  await fillIn('Text', '<p> </p>');
  await press('Save');
  await screen.findByText('Write some text or attach a file');

  await fillIn('Text', 'Keep adults<children low.');
  backend.addFault({ on: 'createResource', fail: 'unreachable', afterEffect: true, times: 1 });
  await press('Save');
  await screen.findByText(/reach the server/);
  await fillIn('Title', 'Ratio');
  await press('Save');

  await screen.findByText('Saved');
  expect((await teacher.api.listResources({ kindergartenId })).items).toMatchObject([
    { title: 'Ratio', body: 'Keep adults&lt;children low.' },
  ]);
});

test('a new title keeps the text and the file that the principal has saved meanwhile', async () => {
  const { teacher, principal, kindergartenId } = await startSchool();
  const { id } = await teacher.api.createResource({
    kindergartenId,
    title: 'Nap',
    category: 'Health',
    body: 'Old',
  });
  await renderApp(teacher, { path: `resource-editor?resourceId=${id}` });
  await fillIn('Title', 'Nap time');
  const file = { name: 'Nap.pdf', contentType: 'application/pdf', bytes: Buffer.from('%PDF') };
  const { url } = await principal.api.createUpload({ file });
  await principal.api.updateResource({ id, body: 'New', fileUrl: url });
  await press('Save');

  await screen.findByText('Saved');
  expect(await teacher.api.getResource({ id })).toMatchObject({
    title: 'Nap time',
    body: 'New',
    fileName: 'Nap.pdf',
  });
});
