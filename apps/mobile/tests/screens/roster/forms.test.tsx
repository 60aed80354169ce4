import { screen } from '@testing-library/react-native';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';
import { pickDate } from '../../support/dates';

const LOST = { fail: 'unreachable', afterEffect: true, times: 1 } as const;
const unanswered = () => screen.findByText(/^Can't reach the server/);
const yearsAgo = (years: number) => `${new Date().getFullYear() - years}-01-01`;

describe('a retry after a lost answer leaves one, as corrected:', () => {
  test('child', async () => {
    const { backend, teacher, classId } = await startSchool();
    await renderApp(teacher, { path: `child-editor?classId=${classId}` });
    backend.addFault({ on: 'createChild', ...LOST });
    await fillIn('Name', 'Bne');
    await pickDate('Birth date', yearsAgo(4));
    await press('Save');
    await unanswered();
    await fillIn('Name', 'Ben');
    await press('Save');
    await gone('New child');
    expect((await teacher.api.listChildren({ classId })).items).toMatchObject([
      { name: 'Amara O.' },
      { name: 'Ben' },
    ]);
  });

  test('class, which cannot take a name in use', async () => {
    const { backend, principal, kindergartenId } = await startSchool();
    await renderApp(principal, { path: 'classes' });
    backend.addFault({ on: 'createClass', ...LOST });
    await screen.findByText('Sunflower');
    await press('Add class');
    await fillIn('Class name', 'sun flower');
    await press('Save');
    await screen.findByText('Another class has this name');
    await fillIn('Class name', 'Mapel');
    await press('Save');
    await unanswered();
    await fillIn('Class name', 'Maple');
    await press('Save');
    await gone('New class');
    expect((await principal.api.listClasses({ kindergartenId })).items).toMatchObject([
      { name: 'Maple' },
      { name: 'Sunflower' },
    ]);
  });

  test('invite', async () => {
    const { backend, principal, kindergartenId } = await startSchool();
    await renderApp(principal, { path: 'members' });
    backend.addFault({ on: 'createInvite', ...LOST });
    await press('Invite');
    await press('Principal', 'radio');
    await press('Create code');
    await unanswered();
    await press('Teacher', 'radio');
    await press('Create code');
    await screen.findByText('Another code');
    await screen.findByText(/used by Paul Parent/);
    expect((await principal.api.listInvites({ kindergartenId, usable: true })).items).toMatchObject(
      [{ role: 'teacher' }]
    );
  });

  test('guardian, whom the principal finds in any class', async () => {
    const { backend, principal, classId, childId, addClass, addMember } = await startSchool();
    await addMember('parent', 'Stranger', { classId });
    await addMember('parent', 'Zoë', { classId: (await addClass('Maple')).id });
    await renderApp(principal, { path: `children/${childId}?tab=guardians` });
    backend.addFault({ on: 'createGuardianship', ...LOST });
    await screen.findByText('Paul Parent');
    await press('Link a parent');
    await press('Mother');
    await press('Stranger', 'radio');
    await press('Link');
    await unanswered();
    await fillIn('Search members', 'zoe');
    await press('Zoë', 'radio');
    await press('Link');
    await gone(/^Link a parent to/);
    expect((await principal.api.listGuardianships({ childId })).items).toMatchObject([
      { displayName: 'Paul Parent' },
      { displayName: 'Zoë', relation: 'Mother' },
    ]);
  });
});

test('ticking a class keeps one that the teacher has joined since', async () => {
  const { principal, teacher, addClass, addMember } = await startSchool();
  const [, robin] = [await addClass('Maple'), await addClass('Robin')];
  await renderApp(principal, { path: 'members' });
  await press('Tess Teacher');
  await addMember('teacher', '', { classId: robin.id }, teacher);
  await press('Maple', 'checkbox');
  await press('Save');
  await screen.findByText('Classes saved');
  expect((await teacher.api.getMe({})).memberships[0]!.classIds).toHaveLength(3);
});

test('a namesake and an odd age are asked about, and namesakes are told apart', async () => {
  const { teacher, classId, addChild } = await startSchool();
  await addChild(classId, 'Mia Chen', '2012-01-01');
  await renderApp(teacher, { path: 'children' });
  await press('Add child');
  await fillIn('Name', 'mia chen');
  await pickDate('Birth date', '2012-01-01');
  await press('Save');
  await screen.findByText('Mia Chen is already in Sunflower');
  await press('Keep editing');
  await pickDate('Birth date', '2012-02-02');
  await press('Save');
  await press('It is right');
  await screen.findByText('Mia Chen (born 1 January 2012)');
  await screen.findByText('mia chen (born 2 February 2012)');
});

test('a move names the headcount that it joins, and members are found by their child', async () => {
  const { principal, classId, childId, addClass, addChild, addMember } = await startSchool();
  const maple = await addClass('Maple');
  await addMember('parent', 'Max’s mother', { childId: (await addChild(maple.id, 'Max')).id });
  await renderApp(principal, { path: `classes/${classId}` });
  await press('Select');
  await press('Select all');
  await press('Move to…');
  await press(/^Maple/, 'radio');
  await screen.findByText(/^It has 1 child already/);
  await press('Cancel');
  expect((await principal.api.getChild({ id: childId })).classId).toBe(classId);

  await renderApp(principal, { path: 'members' });
  await press('Parents', 'tab');
  await screen.findByText('Max’s mother');
  await fillIn('Search members', 'amara');
  await gone('Max’s mother');
  await screen.findByText(/^Amara O. · Sunflower/);
});
