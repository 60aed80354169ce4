import { screen } from '@testing-library/react-native';

import { startQuality } from './support';
import { gone, press, renderApp, setOnline } from '../../support/app';
import { pickDate } from '../../support/dates';

const playCells = () =>
  screen.getAllByRole('button', { name: /, Play: / }).map(cell => cell.props.accessibilityLabel);

test('it opens on a checklist with records, the class that needs help first', async () => {
  const { principal, submit, addClass } = await startQuality();
  const willow = await addClass('Willow');
  await addClass('Acorn');
  await submit([10, 8, 9]);
  await submit([8, 8, 4], { classId: willow.id });
  await submit([8, 8, 5], { classId: willow.id });
  await renderApp(principal, { path: 'quality' });

  await screen.findByRole('button', { name: 'Checklist: Room walk' });
  screen.getByRole('button', { name: 'Period: This term' });
  screen.getByText('0 of 2 fixed');
  screen.getByRole('button', { name: 'Inspect Acorn' });
  expect(playCells()).toEqual([
    'Willow, Play: 45.0%',
    'Sunflower, Play: 90.0%',
    'Acorn, Play: no score',
  ]);

  await press('Latest', 'tab');
  expect(playCells()[0]).toBe('Willow, Play: 50.0%');
  await press('Order: Lowest first');
  expect(playCells()[0]).toBe('Acorn, Play: no score');
});

test('with nothing cached, it shows all time when the terms cannot be read', async () => {
  const { backend, principal, submit } = await startQuality();
  await submit([9, 9, 9]);
  backend.addFault({ on: 'listTerms', fail: 'unreachable' });
  await renderApp(principal, { path: 'quality' });

  await screen.findByRole('button', { name: 'Sunflower, Play: 90.0%' });
  expect(screen.getByRole('button', { name: 'Period: All time' })).toBeOnTheScreen();
});

test('a cell opens the records behind it, each with that dimension’s score', async () => {
  const { principal, submit, check } = await startQuality();
  await submit([8, 8, 4]);
  await submit([8, 8, 5]);
  await submit([8, 8, 1], { templateId: check.id });
  await renderApp(principal, { path: 'quality' });

  await press('Sunflower, Play: 45.0%');
  await screen.findByText('The mean of 2 records');
  await screen.findByText('5 of 10');
  screen.getByText('50.0%');
  expect(screen.queryByText('10.0%')).toBeNull();
  await press(/40\.0%/);
  await screen.findByText('66.7%');
});

test('dimensions on a later page keep their own scores', async () => {
  const { api, principal, kindergartenId, classId } = await startQuality();
  const marks = Array.from({ length: 20 }, (_, at) => at + 1);
  const dimensions = marks.map(mark => ({
    id: `d${mark}`,
    name: `Part ${mark}`,
    items: [{ id: `i${mark}`, text: `Item ${mark}`, maxScore: 20 }],
  }));
  const long = { kindergartenId, name: 'Long walk', kind: 'inspection' as const, dimensions };
  const { id: templateId } = await api.createQualityTemplate(long);
  const scores = marks.map(value => ({ itemId: `i${value}`, value }));
  const { id } = await api.createQualityRecord({ templateId, classId, scores });
  await api.submitQualityRecord({ id });
  await renderApp(principal, { path: 'quality' });

  await press(/–20$/, 'tab');
  await press('Sunflower, Part 19: 95.0%');
  await screen.findByText('The mean of 1 record');
  expect(screen.getAllByText('95.0%')).toHaveLength(2);
});

test('self-checks and inspections are never mixed, and a period narrows both', async () => {
  const { principal, submit, check } = await startQuality();
  await submit([6, 6, 6]);
  await submit([9, 9, 9], { templateId: check.id });
  await renderApp(principal, { path: 'quality' });

  await screen.findByText('30.0 apart');
  await press('Checklist: Room walk');
  await press(/^Room check/, 'radio');
  await screen.findByRole('button', { name: 'Sunflower, Play: 90.0%' });
  expect(playCells()).toHaveLength(1);

  await press('Period: This term');
  await press('Last month', 'radio');
  await screen.findByText('No scores in this period');
  await gone('30.0 apart');
  await press('Report and exports');
  expect(screen.queryByText('Plain table (CSV)')).toBeNull();
});

test('the trend narrows to one class, and the dashboard outlasts its failure', async () => {
  const { principal, submit, addClass } = await startQuality();
  await submit([9, 9, 9]);
  await submit([7, 7, 7], { classId: (await addClass('Willow')).id });
  await renderApp(principal, { path: 'quality' });

  await screen.findByText(/^80\.0% in /);
  await press('Trend of: All');
  await press('Willow', 'radio');
  await screen.findByText(/^70\.0% in /);

  await setOnline(false);
  await press('Trend of: Willow');
  await press('Sunflower', 'radio');
  await screen.findByText('Not loaded yet');
  expect(playCells()).toHaveLength(2);
});

test('it opens on what needs her, and a slipping class leads to its own page', async () => {
  const { principal, api, walk, classId, submit, addClass } = await startQuality();
  await addClass('Willow');
  await api.updateQualityTemplate({ id: walk.id, visitEvery: 'month' });
  await api.createActionItem({ classId, text: 'Clear the fire door', critical: true });
  await submit([9, 9, 9]);
  await submit([8, 8, 4]);
  await renderApp(principal, { path: 'quality' });

  await screen.findByText('Clear the fire door');
  await press(/^1 visit due/);
  await screen.findByRole('button', { name: 'Inspect Willow, Room walk' });
  await press('Close');
  await press(/^Sunflower is slipping/);
  await screen.findByText('History by dimension');
  screen.getByText('−50.0');
  await screen.findByText('Not met: Children choose');
});

test('any dates can be the period', async () => {
  const { principal, submit, day } = await startQuality();
  await submit([9, 9, 9]);
  await renderApp(principal, { path: 'quality' });

  await press('Period: This term');
  await press('Choose the dates…', 'radio');
  await pickDate('First day', day(-40));
  await pickDate('Last day', day(-1));
  await press('Show');
  await screen.findByText('No scores in this period');
});
