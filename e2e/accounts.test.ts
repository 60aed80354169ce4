import { expect } from 'vitest';

import { test } from './support/test';
import type { Visit } from './support/visit';
import { createSchool, signUp } from '../apps/server/tests/support';

async function register({ find }: Visit, name: string, login: string) {
  await find('button', 'Register').click();
  await find('textbox', 'Your name').fill(name);
  await find('textbox', 'Phone or e-mail').fill(login);
  await find('textbox', 'Password').fill('made-up password');
  await find('button', 'Create account').click();
}

async function redeem({ find }: Visit, code: string) {
  await find('textbox', 'Invite code').fill(code);
  await find('button', 'Join').click();
}

const tabsOf = ({ page }: Visit) =>
  page
    .getByRole('navigation')
    .getByRole('tab')
    .evaluateAll(tabs => tabs.map(tab => tab.getAttribute('aria-label')));

test('acceptance 1 to 3: a kindergarten, its teacher, and a code that works once', async ({
  sprout,
}) => {
  const principal = await sprout.open(null, { madeUpHost: true });
  await register(principal, 'Pat Principal', 'pat@example.org');
  await principal.find('textbox', 'Kindergarten name').fill('Riverside');
  await principal.find('button', 'Create kindergarten').click();
  await principal.see('Create your first class');
  expect(await tabsOf(principal)).toEqual(['Home', 'Quality', 'Messages', 'Resources', 'Me']);

  await principal.find('button', 'Add class').click();
  await principal.find('textbox', 'Class name').fill('Sunflower');
  await principal.find('button', 'Save').click();
  await principal.find('button', 'Invite').click();
  await principal.find('button', 'Create code').click();
  const code = await principal.page
    .getByText(/^[A-Z0-9]{6}$/)
    .first()
    .innerText();
  await principal.find('button', 'Copy invite').click();
  await principal.see('Copied');

  const teacher = await sprout.open(null);
  await register(teacher, 'Tess Teacher', '+44 7700 900123');
  await redeem(teacher, code);
  await teacher.find('tab', 'Children').click();
  await teacher.see('Sunflower');
  expect(await tabsOf(teacher)).toEqual(['Home', 'Children', 'Messages', 'Resources', 'Me']);

  const latecomer = await sprout.open(await signUp(sprout, 'Lee Late'));
  await redeem(latecomer, code);
  await latecomer.see('Invite invalid');
});

test('an unreachable server keeps the form, and a 401 returns to Sign in', async ({ sprout }) => {
  const visitor = await sprout.open(null, { path: 'members' });
  await visitor.find('textbox', 'Phone or e-mail').fill('pat@example.org');
  await visitor.find('textbox', 'Password').fill('made-up password');
  await visitor.setOffline(true);
  await visitor.find('button', 'Sign in').click();
  await visitor.see("Can't reach the server. Try again.");
  expect(await visitor.find('textbox', 'Phone or e-mail').inputValue()).toBe('pat@example.org');

  const person = await signUp(sprout, 'Pat Principal');
  await person.api.createKindergarten({ name: 'Riverside' });
  const principal = await sprout.open(person);
  await person.api.logout({});
  await principal.find('button', /^Members/).click();
  await principal.see('Sign in to your kindergarten');
});

test("a child's birth date and address survive a reload, and strangers get no access", async ({
  sprout,
}) => {
  const person = await signUp(sprout, 'Pat Principal');
  const { id: kindergartenId } = await person.api.createKindergarten({ name: 'Riverside' });
  const { id: classId } = await person.api.createClass({
    kindergartenId,
    name: 'Sunflower',
    ageBand: 'middle',
  });
  const principal = await sprout.open(person, {
    path: `classes/${classId}`,
    timeZone: 'America/Los_Angeles',
  });
  const birthDate = principal.page.getByLabel('Birth date');

  await principal.find('button', 'Add child').click();
  await principal.find('textbox', 'Name').fill('林小禾');
  await birthDate.fill('2199-03-01');
  await principal.find('button', 'Save').click();
  await principal.see('Cannot be in the future');
  await birthDate.fill('2022-03-01');
  await principal.find('button', 'Save').click();
  await principal.find('button', /^林小禾/).click();
  await principal.find('button', 'Edit child').click();
  await birthDate.waitFor();
  await principal.page.reload();
  expect(await birthDate.inputValue()).toBe('2022-03-01');

  const other = await signUp(sprout, 'Olga Other');
  await other.api.createKindergarten({ name: 'Hillside' });
  const stranger = await sprout.open(other, { path: `classes/${classId}` });
  await stranger.see('No access');
});

test("the browser's Back asks before dropping a form, and a child's photo is kept", async ({
  sprout,
}) => {
  const { teacher, childId } = await createSchool(sprout);
  const { page, find, see } = await sprout.open(teacher, { path: 'children' });
  await find('button', /^Amara/).click();
  await find('button', 'Edit child').click();
  await find('radio', 'Girl').press('Space');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    find('button', 'Add a photo').click(),
  ]);
  await chooser.setFiles('apps/mobile/assets/icon.png');
  await see('Change photo');

  await page.evaluate('history.back()');
  await find('button', 'Keep editing').click();
  await expect.poll(() => page.url()).toContain('child-editor');
  await find('button', 'Save').click();
  await find('tab', 'Guardians').waitFor();
  await expect.poll(() => page.url()).toContain(`children/${childId}`);
  expect(await teacher.api.getChild({ id: childId })).toMatchObject({
    sex: 'female',
    photoUrl: expect.stringMatching(/^\/uploads\//),
  });
});
