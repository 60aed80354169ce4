import { dateIn, plusDays } from '@sprout/core';
import { screen } from '@testing-library/react-native';

import { press, renderApp, startSchool } from '../../support/app';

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
  return school;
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
  expect(screen.getByText('2 classes · 0 of 2 submitted')).toBeOnTheScreen();
});

test('a parent sees new notices, and no tasks or read counts', async () => {
  await renderApp((await startBusySchool()).parent);

  expect(await screen.findByText('Park trip')).toBeOnTheScreen();
  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(screen.queryByText(/Due|read$/)).toBeNull();
});
