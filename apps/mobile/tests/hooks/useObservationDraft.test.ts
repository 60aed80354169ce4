import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedList } from '@/hooks/useApiList';
import { useObservationDraft, useObservationDrafts } from '@/hooks/useObservationDraft';
import { newId } from '@/utils/ids';

import { restartApp, storedValues, teachersPhone } from '../services/sync/phone';

function openEditor(childId: string, draftId: string) {
  return renderHook(() => ({
    editor: useObservationDraft({ draftId, childId, label: 'Amara O.' }),
    local: useObservationDrafts(childId),
    sent: usePagedList('listObservations', { childId }).data,
  }));
}

test('an observation stays on the device until Save, and then joins the timeline', async () => {
  const { childId } = await teachersPhone();
  const draftId = newId();
  const before = openEditor(childId, draftId);
  act(() => before.result.current.editor.update({ text: 'Built a tower' }));
  await waitFor(async () => expect(await storedValues('sprout.queue')).toHaveLength(1));
  before.unmount();

  await restartApp();
  const { result } = openEditor(childId, draftId);
  await waitFor(() => expect(result.current.sent).toEqual([]));
  expect(result.current.local).toMatchObject([
    { state: 'unsaved', content: { text: 'Built a tower' } },
  ]);

  await act(() => result.current.editor.save());
  await waitFor(() => expect(result.current.sent).toMatchObject([{ id: draftId }]));
  expect(result.current.local).toEqual([]);
});

test('an observation that has been emptied again leaves no draft', async () => {
  const { childId } = await teachersPhone();
  const { result } = openEditor(childId, newId());

  await act(async () => result.current.editor.update({ text: 'B' }));
  expect(result.current.local).toHaveLength(1);
  await act(async () => result.current.editor.update({ text: '' }));

  expect(result.current.local).toEqual([]);
});
