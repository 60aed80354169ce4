import { expect } from 'vitest';

import { linkOnFirstSlip } from './invitations/read-slip';
import { test } from './support/test';
import { createSchool } from '../apps/server/tests/support';

test('a printed slip leads through Register to the child, and a teacher may try it', async ({
  sprout,
}) => {
  const { principal, teacher, classId, addChild } = await createSchool(sprout);
  await addChild(classId, 'Mia Chen');
  const office = await sprout.open(principal, { path: `classes/${classId}` });
  await office.find('button', '1 child has no family in the app').click();
  const slips = await office.download(() => office.find('button', 'Print slips').click());
  const path = (await linkOnFirstSlip(slips.bytes)).replace(`${sprout.url}/app/`, '');
  expect(path).toMatch(/^join#\w{6}$/);

  const trial = await sprout.open(teacher, { path });
  await trial.see(/^You work here/);
  await trial.find('button', 'Close').click();

  const { find, see, page } = await sprout.open(null, { path });
  await find('textbox', 'Your name').fill('Lily Chen');
  await find('textbox', 'Phone or e-mail').fill('lily@example.org');
  await find('textbox', 'Password').fill('made-up password');
  await find('button', 'Create account').click();
  await find('button', 'Mother').click();
  await find('button', 'Accept invitation').click();
  await expect.poll(() => page.url()).toMatch(/\/app\/growth\?childId=[\w-]+$/);
  await see('Mia Chen');
});
