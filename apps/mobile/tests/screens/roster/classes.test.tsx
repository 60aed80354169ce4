import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { fillIn, gone, press, renderApp, startSchool } from '../../support/app';

test('a principal adds, renames, archives and restores a class', async () => {
  const { principal, kindergartenId } = await startSchool();
  await renderApp(principal, { path: 'classes' });

  await press('Add class');
  await fillIn('Class name', 'Mapel');
  await press('Large (5–6)', 'radio');
  await press('Close');
  await press('Keep editing');
  await press('Save');
  await press('0 children · Large (5–6)');

  await press('Edit class');
  await fillIn('Class name', 'Maple');
  await press('Save');
  await screen.findByRole('heading', { name: 'Maple' });

  await press('Edit class');
  await press('Archive class');
  await press('Archive');
  await gone('Add child');
  await press('Restore');
  await screen.findByText('Add child');
  expect((await principal.api.listClasses({ kindergartenId })).items[0]).toMatchObject({
    name: 'Maple',
    ageBand: 'large',
    archived: false,
  });
});

test("a child's invite is shared, listed as unused, and revoked", async () => {
  const { principal, kindergartenId, childId } = await startSchool();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const unused = async () =>
    (await principal.api.listInvites({ kindergartenId, usable: true })).items;
  await renderApp(principal, { path: `children/${childId}?tab=guardians` });

  await press('Invite a parent');
  await press('Create code');
  await press('Share invite');
  const [invite] = await unused();
  expect(invite).toMatchObject({ role: 'parent', childId });
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(`parent of Amara O. in Sunflower.*/app/join#${invite!.code}`),
  });

  await press('Another code');
  await press(`Revoke ${invite!.code}`);
  await press('Revoke');
  await gone(invite!.code);
  expect(await unused()).toEqual([]);
});

test("a principal changes a teacher's classes, then removes them", async () => {
  const { principal, teacher, addClass } = await startSchool();
  const maple = await addClass('Maple');
  await renderApp(principal, { path: 'members' });

  await press('Tess Teacher');
  await press('Maple', 'checkbox');
  await press('Sunflower', 'checkbox');
  await press('Save');
  await screen.findByText(/action items there return to its teachers/);
  await press('Take out');
  await screen.findByText(/^Maple · /);
  expect((await teacher.api.getMe({})).memberships).toMatchObject([{ classIds: [maple.id] }]);

  await press('Tess Teacher');
  await press('Remove');
  await screen.findByText(/action items return.*code for their classes is revoked/);
  await press('Remove');
  await screen.findByText('No teachers yet');
  expect((await teacher.api.getMe({})).memberships).toEqual([]);
});

test('the last principal is told why they cannot be removed', async () => {
  const { principal } = await startSchool();
  await renderApp(principal, { path: 'members' });

  await press('Principals', 'tab');
  await press('Pat Principal');
  expect(await screen.findByText(/last principal/)).toBeOnTheScreen();
  expect(screen.queryByText('Remove')).toBeNull();
});

test('members are listed by name, not by when they joined', async () => {
  const { principal, classId, addMember } = await startSchool();
  await addMember('teacher', 'Émile Teacher', { classId });
  await addMember('teacher', 'anna Teacher', { classId });
  await renderApp(principal, { path: 'members' });

  const names = (await screen.findAllByText(/ Teacher$/)).map(name => name.props.children);
  expect(names).toEqual(['anna Teacher', 'Émile Teacher', 'Tess Teacher']);
});
