import { screen } from '@testing-library/react-native';

import { PASSWORD, signUp } from '@sprout/server/testing';

import { fillIn, press, renderApp, startBackend, startSchool } from '../../support/app';

const tabs = () =>
  screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel ?? tab.props['aria-label']);

async function redeem(code: string) {
  await fillIn('Invite code', code);
  await press('Join');
}

test('acceptance 1: a new account creates a kindergarten and is asked for its first class', async () => {
  await startBackend();
  await renderApp(null);
  await press('Register');
  await fillIn('Your name', 'Pat');
  await fillIn('Phone or e-mail', 'pat@example.org');
  await fillIn('Password', PASSWORD);
  await press('Create account');
  await fillIn('Kindergarten name', 'Riverside');
  await press('Create kindergarten');

  expect(await screen.findByText('Create your first class')).toBeOnTheScreen();
  expect(tabs()).toEqual(['Home', 'Quality', 'Messages', 'Resources', 'Me']);
});

test("acceptance 2: a teacher's invite shows its class under Children", async () => {
  const { backend, principal } = await startSchool();
  await renderApp(principal);
  await press('Classes');
  await screen.findByText('Sunflower');
  await press('Invite');
  await press('Create code');
  const code = (await screen.findByText(/^[A-Z0-9]{6}$/)).props.children;

  await renderApp(await signUp(backend));
  await redeem(` ${code.toLowerCase()}`);
  await press('Children', 'tab');
  expect(await screen.findByText('Sunflower')).toBeOnTheScreen();
  expect(await screen.findByText('Amara O.')).toBeOnTheScreen();
  expect(tabs()).toEqual(['Home', 'Children', 'Messages', 'Resources', 'Me']);
});

test('acceptance 3: a used invite is invalid', async () => {
  const { backend, principal, kindergartenId, classId } = await startSchool();
  const { code } = await principal.api.createInvite({ kindergartenId, role: 'teacher', classId });
  await (await signUp(backend)).api.redeemInvite({ code });

  await renderApp(await signUp(backend));
  await redeem(code);
  expect(await screen.findByText('Invite invalid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(code);
});

test('a code whose answer was lost still works on the second try', async () => {
  const { backend, principal, kindergartenId, childId } = await startSchool();
  const { code } = await principal.api.createInvite({ kindergartenId, role: 'parent', childId });
  await renderApp(await signUp(backend));
  backend.addFault({ on: 'redeemInvite', fail: 'unreachable', afterEffect: true, times: 1 });

  await redeem(code);
  await press('Mother');
  await press('Accept invitation');
  await screen.findByText("Can't reach the server. Try again.");
  await press('Accept invitation');
  expect(await screen.findByRole('tab', { name: 'Growth' })).toBeOnTheScreen();
});

test('someone with two roles picks one at sign-in, and switches on Me', async () => {
  const { teacher, childId, addMember } = await startSchool();
  await addMember('parent', 'Tess', { childId }, teacher);
  await renderApp(null);
  await fillIn('Phone or e-mail', teacher.phoneOrEmail);
  await fillIn('Password', PASSWORD);
  await press('Sign in');

  await press('Parent', 'radio');
  await press('Me', 'tab');
  expect(tabs()).toContain('Growth');
  await press('Teacher', 'radio');
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(tabs()).toContain('Children');
});

test('a join link carries its code through Register, and lands on the child', async () => {
  const { principal, kindergartenId, childId } = await startSchool();
  const { code } = await principal.api.createInvite({ kindergartenId, role: 'parent', childId });
  await renderApp(null, { path: `join#${code}` });
  await fillIn('Your name', 'Gran');
  await fillIn('Phone or e-mail', 'gran@example.org');
  await fillIn('Password', PASSWORD);
  await press('Create account');
  await screen.findByText('For the family of Amara O. in Sunflower');
  await press('Grandparent');
  await press('Accept invitation');

  expect(await screen.findByRole('tab', { name: 'Growth', selected: true })).toBeOnTheScreen();
  expect((await principal.api.listGuardianships({ childId })).items[1]).toMatchObject({
    displayName: 'Gran',
    relation: 'Grandparent',
  });
});

test('a teacher who tries a slip is asked, and leaves it unused', async () => {
  const { principal, teacher, kindergartenId, childId } = await startSchool();
  const invite = await principal.api.createInvite({ kindergartenId, role: 'parent', childId });
  await renderApp(teacher, { path: `join#${invite.code}` });
  await screen.findByText(/^You work here/);
  await press('Close');
  expect((await principal.api.getInvite(invite)).usedBy).toBeNull();
});

test('somebody who was removed is told so', async () => {
  const { principal, teacher } = await startSchool();
  await principal.api.updateMembership({ id: teacher.membership.id, status: 'removed' });
  await renderApp(teacher);
  expect(
    await screen.findByText(/removed from Riverside Kindergarten as a teacher/)
  ).toBeOnTheScreen();
});

test('a kindergarten whose answer was lost takes its corrected name, and can be renamed on Me', async () => {
  const backend = await startBackend();
  const person = await signUp(backend);
  const held = async () => (await person.api.getMe({})).memberships;
  await renderApp(person);
  backend.addFault({ on: 'createKindergarten', fail: 'unreachable', afterEffect: true, times: 1 });
  for (const name of ['Riversdie', 'Riverside']) {
    await fillIn('Kindergarten name', name);
    await press('Create kindergarten');
  }
  await press('Me', 'tab');
  expect(await held()).toMatchObject([{ kindergartenName: 'Riverside' }]);

  await press('Name and time zone');
  await fillIn('Time zone', 'Oslo');
  await press('Save');
  await screen.findByText(/^Must be an IANA time zone/);
  await fillIn('Time zone', 'Europe/Oslo');
  await press('Save');
  await screen.findByText('Riverside · Europe/Oslo');
});

test('a join link outlasts a sign-in that has ended', async () => {
  const { backend, principal, parent, kindergartenId, classId, addChild } = await startSchool();
  const { id: childId } = await addChild(classId, 'Zed');
  const { code } = await principal.api.createInvite({ kindergartenId, role: 'parent', childId });
  backend.addFault({ on: 'previewInvite', fail: 'unauthenticated', times: 1 });
  await renderApp(parent, { path: `join#${code}` });
  await screen.findByText('Create account');
  await press('Sign in');
  await fillIn('Phone or e-mail', parent.phoneOrEmail);
  await fillIn('Password', PASSWORD);
  await press('Sign in');
  await press('Father');
  await press('Accept invitation');
  await screen.findByText(/^Zed’s first report/);
});
