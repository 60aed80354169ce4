import { act, screen } from '@testing-library/react-native';

import { editEntry, submitDraft } from '@/services/sync/drafts';
import { newId } from '@/utils/ids';
import { dateIn, plusDays } from '@sprout/core';

import {
  fillIn,
  gone,
  press,
  renderApp,
  restartApp,
  setOnline,
  startSchool,
} from '../../support/app';
import { pickDate } from '../../support/dates';

async function startBusySchool() {
  const school = await startSchool();
  const { principal, teacher, parent, kindergartenId, classId, childId } = school;
  const template = await principal.api.createQualityTemplate({
    kindergartenId,
    name: 'Weekly safety check',
    kind: 'selfcheck',
    dimensions: [{ name: 'Safety', items: [{ text: 'Exits are clear', maxScore: 5 }] }],
  });
  await principal.api.createAssignment({
    templateId: template.id,
    classIds: [classId],
    firstDueOn: plusDays(dateIn('UTC', Date.now()), -2),
    repeat: 'none',
  });
  await teacher.api.createNotice({ kindergartenId, classId, title: 'Park trip', body: 'Friday' });
  const thread = await parent.api.createThread({ childId, participantId: teacher.id });
  await parent.api.createMessage({ threadId: thread.id, text: 'Hello' });
  return { ...school, template };
}

test('a teacher sees due checks, open assessments, unread messages and read counts', async () => {
  await renderApp((await startBusySchool()).teacher);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  expect(screen.getByText('Sunflower · 0 of 1 submitted')).toBeOnTheScreen();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
  expect(screen.getByText('Today · Sunflower · 0/1 read')).toBeOnTheScreen();

  await press('Weekly safety check');
  expect(await screen.findByText('Exits are clear')).toBeOnTheScreen();
});

test('a principal sees totals over the classes', async () => {
  const { principal, addClass, addChild } = await startBusySchool();
  await addChild((await addClass('Maple')).id, 'Ben K.');
  await renderApp(principal);

  expect(await screen.findByText('1 self-check')).toBeOnTheScreen();
  expect(screen.getByText('2 classes to finish · 0 of 2 submitted')).toBeOnTheScreen();
});

test('a parent sees new notices, and no tasks or read counts', async () => {
  await renderApp((await startBusySchool()).parent);

  expect(await screen.findByText('Park trip')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(screen.queryByText(/Due|read$/)).toBeNull();
});

test('a check started with no signal is counted, listed, and asked about at sign-out', async () => {
  const { teacher, classId, template } = await startBusySchool();
  await renderApp(teacher);
  await screen.findByText('Park trip');
  await setOnline(false);

  const target = {
    kind: 'quality',
    recordId: newId(),
    templateId: template.id,
    classId,
    version: 1,
    label: 'Extra check',
  } as const;
  await act(async () => editEntry(target, template.dimensions[0]!.items[0]!.id, { mark: 4 }));
  expect(await screen.findByText('1 draft will sync when you reconnect')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Extra check' })).toHaveTextContent(/On this device/);

  await restartApp('me');
  await press('Sign out');
  await screen.findByText('1 draft not sent yet');
  await press('Stay signed in');
  expect(screen.getByText('Tess Teacher')).toBeOnTheScreen();
});

test('a check submitted with no signal is waiting to send, and no longer overdue', async () => {
  const { teacher, kindergartenId, classId, template } = await startBusySchool();
  const [due] = (await teacher.api.getHome({ kindergartenId })).quality.records;
  await renderApp(teacher);
  await screen.findByText('Overdue');
  await setOnline(false);

  const submit = (recordId: string, label: string) =>
    act(async () => {
      const form = { templateId: template.id, classId, version: 1 };
      const target = { kind: 'quality', recordId, label, ...form } as const;
      editEntry(target, template.dimensions[0]!.items[0]!.id, { mark: 5 });
      submitDraft(target);
    });
  await submit(due!.id, template.name);
  await submit(newId(), 'Extra check');
  for (const name of [template.name, 'Extra check']) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(/Waiting to send/);
  }
  expect(screen.queryByText('Overdue')).toBeNull();

  await setOnline(true);
  await gone(/Waiting to send|Weekly safety check|Extra check/);
});

test('once the last term has ended, a principal is led to add the next', async () => {
  const { principal, teacher, kindergartenId } = await startSchool();
  const today = dateIn('UTC', Date.now());
  const [term] = (await principal.api.listTerms({ kindergartenId })).items;
  const ended = { startsOn: plusDays(today, -100), endsOn: plusDays(today, -3) };
  await principal.api.updateTerm({ id: term!.id, ...ended });

  await renderApp(teacher);
  await screen.findByText('No activity yet');
  expect(screen.queryByText('Start the next term')).toBeNull();

  await renderApp(principal);
  await press('Start the next term');
  await press('Add term');
  await fillIn('Name', 'Next term');
  await pickDate('Last day (optional)', today);
  await press('Clear Last day (optional)');
  await press('Save');
  await screen.findByText('Current');
  await press('Back');

  await screen.findByText('Next term assessments');
  expect(screen.queryByText('Start the next term')).toBeNull();
  expect((await principal.api.listTerms({ kindergartenId })).items.at(-1)).toMatchObject({
    startsOn: plusDays(today, -2),
    endsOn: null,
  });
});
