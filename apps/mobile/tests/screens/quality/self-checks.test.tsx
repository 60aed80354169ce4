import { screen } from '@testing-library/react-native';

import { startQuality } from './support';
import { gone, press, renderApp } from '../../support/app';
import { pickDate } from '../../support/dates';

test('a self-check is assigned to all classes in one step, paused, resumed and ended', async () => {
  const { principal, api, kindergartenId, addClass, day } = await startQuality();
  await addClass('Willow');
  await renderApp(principal, { path: 'quality?part=checklists' });

  await press('Assign Room check');
  await press('Assign');
  await screen.findByText('Choose a class');
  await press('Select all');
  await pickDate('First due', day(3));
  await pickDate('Last day (optional)', day(1));
  await press('Assign');
  await screen.findByText('Must not be before the first due date');
  await pickDate('Last day (optional)', day(60));
  await press('Assign');
  await screen.findByText('Assigned to 2 classes');
  const dueDates = async () =>
    (await api.listQualityRecords({ kindergartenId })).items.map(record => record.dueOn);
  expect(await dueDates()).toEqual([day(3), day(3)]);

  await press(/^Assignments/);
  await screen.findByText('All 2 classes');
  await press('Pause Room check');
  await press('Pause');
  await screen.findByText('Paused');
  expect(await dueDates()).toEqual([day(17), day(17)]);
  await press('Resume');
  await gone('Paused');

  await press('Pause Room check');
  await press('Pause');
  await screen.findByText('Paused');
  await press('End Room check');
  await press('End assignment');
  await screen.findByText('Ended');
  expect(screen.queryByText('Resume')).toBeNull();
  expect(await dueDates()).toEqual([]);
});

test('a missed check is excused, and counted so', async () => {
  const { principal, api, check, classId, day } = await startQuality();
  await api.createAssignment({
    templateId: check.id,
    classIds: [classId],
    repeat: 'weekly',
    firstDueOn: day(-8),
  });
  await renderApp(principal, { path: 'self-checks' });

  await screen.findByText('8 days late');
  await press(/^Excuse Sunflower/);
  await press('Excuse');
  await gone('1 day late');

  await press('On time', 'tab');
  await press(/^Period/);
  await press('All time', 'radio');
  await screen.findByText('1 excused');
  screen.getByText('1 missing');
});

test('a teacher sees what is due and the class’s results, and starts an extra check', async () => {
  const { teacher, api, check, classId, submit, addClass, day } = await startQuality();
  const willow = await addClass('Willow');
  const classIds = [classId, willow.id];
  await api.createAssignment({
    templateId: check.id,
    classIds,
    repeat: 'none',
    firstDueOn: day(-1),
  });
  await submit([6, 7, 8]);
  await submit([9, 9, 9], { classId: willow.id });
  await renderApp(teacher, { path: 'self-checks' });

  await screen.findByText('1 day late');
  await screen.findByText('70.0%');
  expect(screen.queryByText('90.0%')).toBeNull();
  expect(screen.queryByText('Excuse')).toBeNull();
  expect(screen.queryByText('Assignments')).toBeNull();

  await press('Start an extra self-check');
  await press('Room check');
  await press('Sunflower');
  await screen.findByText('Exits are clear');
});
