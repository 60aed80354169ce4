import { expect } from 'vitest';

import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

test('a checklist is imported, added to, exported and imported again', async ({ sprout }) => {
  const { principal, kindergartenId } = await createSchool(sprout);
  const visit = await sprout.open(principal, { path: 'quality?part=checklists' });
  const { page, find, see } = visit;
  const choose = (name: string, buffer: Buffer) =>
    visit.chooseFile('Choose a file', { name, mimeType: 'application/octet-stream', buffer });
  const stored = async () =>
    (await principal.api.listQualityTemplates({ kindergartenId })).items.at(-1);

  await find('button', 'Import').click();
  await choose('园所巡查.csv', Buffer.from('维度;项目;分值\n安全;通道保持畅通;10,0\n;=2 exits;5'));
  await find('button', 'Use these items').click();
  await find('button', 'Add item to 安全').click();
  await page.keyboard.type('Gates latch');
  await find('button', 'Add another').click();
  await see('3 items');
  await page.keyboard.type('Sand is clean');
  await find('button', 'Done').click();
  await see('4 items');
  expect(await visit.accessibilityFaults()).toEqual([]);
  await find('button', 'Save').click();

  await find('button', 'More for 园所巡查').click();
  const file = await visit.download(() => find('button', 'Export XLSX').click());
  const saved = await stored();
  expect(file.name).toBe('园所巡查.xlsx');
  expect(saved?.dimensions[0]?.items.map(item => item.text)).toEqual([
    '通道保持畅通',
    '=2 exits',
    'Gates latch',
    'Sand is clean',
  ]);

  await find('button', /^园所巡查/).click();
  await find('button', 'Import').click();
  await choose(file.name, file.bytes);
  await see(/4 items kept, 0 new, 0 removed/);
  await find('button', 'Replace items').click();
  await find('button', 'Save').click();
  await find('button', 'More for 园所巡查').waitFor();
  expect(await stored()).toEqual(saved);
});
