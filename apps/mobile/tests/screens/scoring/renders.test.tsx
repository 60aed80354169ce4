import { act, screen } from '@testing-library/react-native';

import { useQualityTasks } from '@/screens/home/useQualityTasks';
import { useLine } from '@/screens/scoring/form/useLine';
import { useQueueSummary } from '@/store/queue';

import { chosenIn, inLine, score, tapScore, withChecklist, withFramework } from './forms';
import { press, renderApp } from '../../support/app';

// A row reads its entry once each time that it is drawn.
jest.mock('@/screens/scoring/form/useLine', () => {
  const actual = jest.requireActual('@/screens/scoring/form/useLine');
  return { ...actual, useLine: jest.fn(actual.useLine) };
});

jest.mock('@/screens/home/useQualityTasks', () => {
  const actual = jest.requireActual('@/screens/home/useQualityTasks');
  return { ...actual, useQualityTasks: jest.fn(actual.useQualityTasks) };
});

/** The rows drawn from a tap until the server has answered it. */
async function rowsDrawnBy(line: string, value: number) {
  await screen.findByText('Saved');
  jest.mocked(useLine).mockClear();
  await score(line, value);
  await screen.findByText('Saving');
  await screen.findByText('Saved');
  return jest.mocked(useLine).mock.calls;
}

test('a tap on an inspection draws its own row once', async () => {
  const { principal, path } = await withChecklist();
  await renderApp(principal, { path });
  await score('Exits', 8);
  expect(await rowsDrawnBy('Floor', 2)).toEqual([[expect.anything(), 'floor']]);
});

test('a tap does not draw Home, which lies behind the form', async () => {
  const { principal, classId, template, id } = await withChecklist();
  await principal.api.createQualityRecord({ id, classId, templateId: template.id });
  await renderApp(principal);
  await press(/^Visit/);
  await score('Exits', 8);
  await screen.findByText('Saved');
  expect(useQualityTasks).toHaveBeenCalled();
  jest.mocked(useQualityTasks).mockClear();

  await rowsDrawnBy('Floor', 2);
  expect(useQualityTasks).not.toHaveBeenCalled();
});

test('a tap on a child’s assessment draws its own row once', async () => {
  const { teacher, formPath } = await withFramework();
  await renderApp(teacher, { path: formPath });
  await score('Runs', 3);
  expect(await rowsDrawnBy('Jumps', 2)).toEqual([[expect.anything(), 'Jumps']]);
});

test('a tap that starts a child’s draft by indicator draws that child’s row once', async () => {
  const { benId, openClass } = await withFramework();
  await openClass();
  await press('By indicator', 'tab');
  await score('Amara O.', 3);
  expect(await rowsDrawnBy('Ben K.', 2)).toEqual([
    [expect.objectContaining({ childId: benId }), 'Runs'],
  ]);
});

test('a tapped score is in the draft and drawn at once, and the rest of its row after the frame', async () => {
  const { teacher, formPath } = await withFramework();
  await renderApp(teacher, { path: formPath });
  const row = await inLine('Runs');
  const frames: FrameRequestCallback[] = [];
  const held = jest
    .spyOn(global, 'requestAnimationFrame')
    .mockImplementation(frame => frames.push(frame));

  await tapScore('Runs', 3);
  expect(useQueueSummary.getState().unsent).toBe(1);
  expect(await chosenIn('Runs')).toBe('3');
  expect(row.queryByText('3 · Sometimes')).toBeNull();

  held.mockRestore();
  act(() => frames.forEach(frame => frame(0)));
  expect(await row.findByText('3 · Sometimes')).toBeTruthy();
});
