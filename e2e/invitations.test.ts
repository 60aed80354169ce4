import { expect } from 'vitest';

import { dateIn, plusDays, plusMonths } from '@sprout/core';

import { linkOnFirstSlip } from './invitations/read-slip';
import { test } from './support/test';
import type { Visit } from './support/visit';
import { exportTable } from '../apps/server/src/files/export-table';

const AUGUST = '2030-08-20T09:00:00Z';

/** Twelve classes of thirty made-up children: four each of three-, four- and five-year-olds. */
async function rosterWorkbook() {
  const today = dateIn('UTC', Date.parse(AUGUST));
  const rows = Array.from({ length: 360 }, (_, index) => {
    const room = Math.floor(index / 30);
    const youngest = plusMonths(today, -(37 + 12 * Math.floor(room / 4)));
    return [
      `Child ${index + 1}`,
      plusDays(youngest, -(index % 30) * 10),
      index % 2 ? 'F' : 'M',
      `Class ${room + 1}`,
    ];
  });
  const sheet = { name: 'Roster', header: ['Pupil', 'D.O.B.', 'Sex', 'Room'], rows };
  const { name, contentType, bytes } = await exportTable({
    title: 'Roster',
    format: 'xlsx',
    sheets: [sheet],
  });
  return { name, mimeType: contentType, buffer: Buffer.from(bytes) };
}

/** Does things as a person does, and counts a tap for each button and each field. */
function tapping({ find }: Visit) {
  const hand = {
    taps: 0,
    async press(name: string | RegExp) {
      hand.taps++;
      await find('button', name).last().click();
    },
    async type(label: string, text: string) {
      hand.taps++;
      await find('textbox', label).fill(text);
    },
    async register(name: string, login: string) {
      await hand.type('Your name', name);
      await hand.type('Phone or e-mail', login);
      await hand.type('Password', 'made-up password');
      await hand.press('Create account');
    },
  };
  return hand;
}

test('a year from registering: a workbook in, slips printed and scanned, and everybody moved up', async ({
  sprout,
}) => {
  await sprout.travelTo(AUGUST);
  const office = await sprout.open(null);
  const principal = tapping(office);
  await principal.press('Register');
  await principal.register('Pat Principal', 'pat@example.org');
  await principal.type('Kindergarten name', 'Riverside');
  await principal.press('Create kindergarten');
  await principal.press(/^Classes/);
  await principal.press('Import a roster');
  await office.chooseFile('Choose a file', await rosterWorkbook());
  principal.taps += 2;
  await principal.press('Add 360 children');
  await principal.press('Invite families');
  await office.see('No family in the app: 360');
  const slips = await office.download(() => principal.press('Print slips'));
  expect(principal.taps).toBe(14);

  const path = (await linkOnFirstSlip(slips.bytes)).replace(`${sprout.url}/app/`, '');
  expect(path).toMatch(/^join#\w{6}$/);
  await office.goto(path);
  await office.see(/^You work here/);
  await principal.press('Close');

  const phone = await sprout.open(null, { path });
  const parent = tapping(phone);
  await parent.register('Lily Chen', 'lily@example.org');
  await parent.press('Mother');
  await parent.press('Accept invitation');
  await expect.poll(() => phone.page.url()).toMatch(/\/app\/growth\?childId=[\w-]+$/);
  await phone.see(/^Class 1 · 3 y/);

  await office.goto('classes');
  await principal.press(/^Move up/);
  await office.see(/^360 children: 240 moving · 0 staying · 120 leaving/);
  await principal.press('Move up');
  await principal.press('Move up now');
  await office.find('button', /Class 1 0 children/).waitFor();
  await phone.goto('growth');
  await phone.see(/^Class 5 · 3 y/);
});
