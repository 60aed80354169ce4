import type { Locator } from 'playwright-core';
import sharp from 'sharp';
import { expect } from 'vitest';

import { DAY_MS } from '@sprout/core';

import { test } from './support/test';
import type { Visit } from './support/visit';
import { createSchool } from '../apps/server/tests/support';

const ITEMS = Array.from({ length: 40 }, (_, index) => `Point ${index + 1}`);
const CHECKLIST = [
  'Dimension,Item,Max score',
  ...ITEMS.map((item, index) => `${index < 20 ? '安全' : 'Play'},${item},5`),
].join('\n');

const choice = ({ find }: Visit, item: string, value: string): Locator =>
  find('radiogroup', item).getByRole('radio', { name: value, exact: true });

async function chooseFile({ page }: Visit, button: Locator, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button.click();
  const mimeType = name.endsWith('.png') ? 'image/png' : 'text/csv';
  await (await chooser).setFiles({ name, mimeType, buffer });
}

test('the quality loop, from a spreadsheet to an export', async ({ sprout }) => {
  await sprout.travelTo('2027-03-01T08:00:00Z');
  const { principal, teacher, kindergartenId, addClass } = await createSchool(sprout);
  await addClass('Willow');
  const head = await sprout.open(principal, { path: 'quality?part=checklists' });
  const { find, see } = head;

  await find('button', 'Import').click();
  await chooseFile(head, find('button', 'Choose a file'), 'Room walk.csv', Buffer.from(CHECKLIST));
  await find('button', 'Use these items').click();
  await find('button', 'Save').click();
  await find('button', 'Inspect Room walk').waitFor();
  await find('tab', 'Dashboard').click();
  expect(await head.accessibilityFaults()).toEqual([]);

  // With no signal: 40 items in 44 taps, the first of them low.
  await head.setOffline(true);
  const taps = [
    find('button', 'Inspect'),
    find('button', 'Room walk'),
    head.page.getByRole('dialog').getByRole('button', { name: 'Sunflower' }),
    ...ITEMS.map((item, index) => choice(head, item, index === 0 ? '2' : '4')),
    find('button', 'Submit'),
  ];
  for (const control of taps) await control.click();
  await see('It will be submitted when you reconnect');
  expect((await principal.api.listQualityRecords({ kindergartenId })).items).toEqual([]);

  await head.setOffline(false);
  await see('79.0%');
  await see('1 thing to put right');
  expect(await head.accessibilityFaults()).toEqual([]);
  const pdf = await head.download(() => find('button', 'PDF').click());
  expect(pdf.bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  await find('button', 'Done').click();

  await find('tab', 'Checklists').click();
  await find('button', 'Assign Weekly safety check').click();
  await find('button', 'Select all classes').click();
  await find('radio', 'Once').click();
  await find('button', 'Assign').click();
  await see('Assigned to Sunflower, Willow');

  await sprout.travelTo(Date.parse('2027-03-01T08:00:00Z') + 3 * DAY_MS);
  await head.goto('quality');
  await find('button', /^2 self-checks overdue/).click();
  await see('3 days late');

  const room = await sprout.open(teacher);
  await room.find('button', /Weekly safety check.*Overdue/).click();
  const { items } = await principal.api.listQualityTemplates({ kindergartenId });
  const weekly = items.find(({ name }) => name === 'Weekly safety check')!;
  for (const { text } of weekly.dimensions.flatMap(dimension => dimension.items)) {
    await choice(room, text, 'Yes').click();
  }
  await room.find('button', 'Submit').click();
  await room.see('nothing to fix');
  await room.find('button', 'Done').click();

  await room.find('button', /1 action item/).click();
  await room.find('button', 'Mark done: Not met: Point 1, Sunflower').click();
  await room.find('textbox', 'What was done (optional)').fill('门口已清理');
  const photo = sharp({ create: { width: 60, height: 40, channels: 3, background: 'teal' } });
  await chooseFile(
    room,
    room.find('button', 'Add photo'),
    'door.png',
    await photo.png().toBuffer()
  );
  await room.find('button', 'Photo 1 of 1').waitFor();
  expect(await room.accessibilityFaults()).toEqual([]);
  await room.find('button', 'Mark done').click();
  await room.see('Nothing to fix');

  await head.goto('self-checks?part=punctuality');
  await see('1 late');
  await see('1 missing');
  await head.goto('quality?part=actions');
  await find('button', 'Done').click();
  await see('门口已清理');
  await find('button', 'Photo 1 of 1').waitFor();

  await find('tab', 'Dashboard').click();
  await find('button', 'Sunflower, 安全: 78.0%').waitFor();
  await find('button', 'Willow, Play: no score').waitFor();
  await find('button', /^1\s*Overdue checks/).waitFor();
  await see('1 of 1 fixed');
  expect(await head.accessibilityFaults()).toEqual([]);

  await find('button', 'Report and exports').click();
  const exported = (format: RegExp) => head.download(() => find('button', format).click());
  expect((await exported(/Make the PDF/)).name).toMatch(/^Self-evaluation report .*\.pdf$/);
  const csv = (await exported(/CSV/)).bytes.toString();
  expect(csv).toContain('Sunflower');
  expect(csv).toContain('79.0');
  expect(csv).not.toContain('Weekly safety check');
  expect((await exported(/XLSX/)).name).toMatch(/^Room walk .*\.xlsx$/);
}, 180_000);
