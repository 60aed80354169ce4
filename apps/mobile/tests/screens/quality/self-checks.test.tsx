import { fireEvent, screen } from '@testing-library/react-native';

import { startQuality } from './support';
import { fillIn, gone, press, renderApp, restartApp } from '../../support/app';
import { pickDate } from '../../support/dates';

test('a self-check is assigned to all classes in one step, paused, resumed and removed', async () => {
  const { principal, api, kindergartenId, addClass, day } = await startQuality();
  await addClass('Willow');
  await renderApp(principal, { path: 'quality?part=checklists' });

  await press('Assign Room check');
  await press('Assign');
  await screen.findByText('Choose a class');
  await press('Select all classes');
  await pickDate('First due', day(3));
  await pickDate('Last day (optional)', day(1));
  await press('Assign');
  await screen.findByText('Must not be before the first due date');
  await pickDate('Last day (optional)', day(60));
  await press('Assign');
  await screen.findByText('Assigned to Sunflower, Willow');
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

  await press('Remove Room check');
  await press('Remove');
  await screen.findByText('Nothing is assigned');
  expect(await dueDates()).toEqual([]);
});

test('an assignment whose answer was lost is saved once, as it was last typed', async () => {
  const { backend, principal, api, kindergartenId } = await startQuality();
  await renderApp(principal, { path: 'quality?part=checklists' });
  await press('Assign Room check');
  await press('Sunflower');
  backend.addFault({ on: 'createAssignment', fail: 'unreachable', afterEffect: true, times: 1 });
  await press('Assign');
  await screen.findByText(/Try again/);

  await press('Daily', 'radio');
  await press('Wed');
  await press('Assign');

  await screen.findByText('Assigned to Sunflower');
  expect((await api.listAssignments({ kindergartenId })).items).toMatchObject([
    { repeat: 'daily', weekdays: [1, 2, 4, 5] },
  ]);
});

test('the same self-check twice asks first, and a class that a colleague added meanwhile stays', async () => {
  const { principal, api, check, classId, addClass, day } = await startQuality();
  const [willow, maple] = [await addClass('Willow'), await addClass('Maple')];
  const plan = { templateId: check.id, repeat: 'weekly', firstDueOn: day(1) };
  const { id } = await api.createAssignment({ ...plan, classIds: [classId] });
  await renderApp(principal, { path: 'self-checks?part=assignments' });

  await press('Change Room check');
  await press('Willow');
  await api.updateAssignment({ id, classIds: [classId, maple.id] });
  await press('Save');
  await screen.findByText('All 3 classes');
  expect((await api.getAssignment({ id })).classIds).toContain(willow.id);

  await restartApp('quality?part=checklists');
  await press('Assign Room check');
  await press('Maple');
  await press('Assign');
  await screen.findByText(/is already assigned to Maple/);
});

test('closed days pause a running assignment, which cannot be ended before it starts', async () => {
  const { principal, api, kindergartenId, check, classId, day } = await startQuality();
  const plan = { templateId: check.id, classIds: [classId], repeat: 'weekly', firstDueOn: day(2) };
  const { id } = await api.createAssignment(plan);
  const [first] = (await api.listQualityRecords({ kindergartenId })).items;
  const itemId = check.dimensions[0].items[0].id;
  await api.updateQualityRecord({ id: first.id, scores: [{ itemId, value: 5 }] });
  await renderApp(principal, { path: 'self-checks?part=assignments' });

  await press('Add closed days');
  await pickDate('Last day', day(10));
  await press('Add');
  await screen.findByRole('button', { name: /^Remove closed days/ });
  expect((await api.getAssignment({ id })).nextDueOn).toBe(day(16));

  await press('End Room check');
  await press('End assignment');
  await screen.findByText('Ended');
  expect((await api.getAssignment({ id })).endsOn).toBe(day(2));
});

test('missed checks are excused together, and an archived class’s are neither counted nor listed', async () => {
  const { principal, api, check, classId, addClass, day } = await startQuality();
  const willow = await addClass('Willow');
  await api.createAssignment({
    templateId: check.id,
    classIds: [classId, willow.id],
    repeat: 'weekly',
    firstDueOn: day(-15),
  });
  await api.updateClass({ id: willow.id, archived: true });
  await renderApp(principal, { path: 'quality' });

  await press(/^3 self-checks overdue/);
  await screen.findByText('15 days late');
  expect(screen.getAllByText(/ days? late$/)).toHaveLength(3);
  await press('Excuse missed checks');
  await press('Select all 3');
  await fireEvent.press(screen.getAllByRole('checkbox')[2]);
  await fillIn('Reason', 'Snow');
  await press('Excuse 2 checks');
  await gone('15 days late');

  await press('On time', 'tab');
  await press(/^Period/);
  await press('All time', 'radio');
  await screen.findByText('Excused for: Snow (2)');
  screen.getByText('2 excused');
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
  await screen.findByText(/^This check was due/);
  await press('Start an extra one');
  await screen.findByText('Exits are clear');
});
