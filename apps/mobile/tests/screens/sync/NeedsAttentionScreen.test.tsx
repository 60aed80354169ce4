import { act, screen, waitFor } from '@testing-library/react-native';

import { readStatus } from '@/hooks/useDraft';
import { editEntry, editField } from '@/services/sync/drafts';

import { press, renderApp, setOnline, startSchool } from '../../support/app';
import { addShortFramework } from '../../support/short-framework';

/** The teacher scores with no signal, while the principal gives both indicators a 5. */
async function clash({ submit = false } = {}) {
  const school = await startSchool();
  const { api } = school.principal;
  const { place, target } = await addShortFramework(school);
  const scores = ['a', 'b'].map(indicatorId => ({ indicatorId, value: 5 }));
  const { id } = await api.createAssessment({ ...place, comment: 'Theirs, written first' });
  await renderApp(school.teacher);
  await waitFor(() => expect(readStatus(target).started).toBe(true));
  await api.updateAssessment({ id, scores, comment: 'Changed since' });
  if (submit) await api.submitAssessment({ id });

  await setOnline(false);
  act(() => {
    editEntry(target, 'a', { mark: 2 });
    if (submit) editEntry(target, 'b', { mark: 5 });
    editField(target, 'comment', 'Mine, with no signal');
  });
  await setOnline(true);
  await press(/1 draft needs attention/);
  return () => api.getAssessment({ id });
}

test('both values are shown, and each choice is kept', async () => {
  const stored = await clash();
  for (const text of [
    'Shares toys',
    'Score 5',
    'Score 2',
    'Changed since',
    'Mine, with no signal',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  await press('Keep theirs: Shares toys');
  await press('Use mine: Comment');

  await screen.findByText('Nothing needs your attention');
  await waitFor(async () =>
    expect(await stored()).toMatchObject({
      comment: 'Mine, with no signal',
      scores: [{ value: 5 }, { value: 5 }],
    })
  );
});

test('late scores show what differs from the submitted ones, and go only after a question', async () => {
  const stored = await clash({ submit: true });
  expect(
    await screen.findByText(/submitted this first. Only a principal can reopen/)
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Score 5')).toHaveLength(1);
  expect(screen.getByText('Changed since')).toBeOnTheScreen();

  await press('Discard');
  await press('Keep');
  expect(screen.getByText('Score 2')).toBeOnTheScreen();
  expect(screen.getByText('Mine, with no signal')).toBeOnTheScreen();

  await press('Discard');
  await screen.findByText('Discard what was not sent?');
  await press('Discard');
  await screen.findByText('Nothing needs your attention');
  expect(await stored()).toMatchObject({ status: 'submitted', comment: 'Changed since' });
});
