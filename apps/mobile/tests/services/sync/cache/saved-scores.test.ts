import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { oneQuery } from '@/services/sync/cache/queries';
import { viewOf } from '@/services/sync/draft-views';
import { discardDraft, editEntry } from '@/services/sync/drafts';
import { queryClient } from '@/services/sync/query-client';
import { useQueueSummary } from '@/store/queue';
import { useSession } from '@/store/session';

import { restartApp, storedValues, teachersPhone } from '../phone';

async function withClassList() {
  const phone = await teachersPhone();
  const { target, sheetInput } = phone;
  const stored = async () =>
    (await storedValues('sprout.cache')).filter(
      ([key]) => key.includes(sheetInput.frameworkId) && /getClassSheet|getAssessment/.test(key)
    );
  await waitFor(async () => expect(await stored()).toHaveLength(1));

  return {
    ...phone,
    stored,
    async save(mark: number) {
      editEntry(target, 'a', { mark });
      await waitFor(() => expect(useQueueSummary.getState().unsent).toBe(0));
    },
    fetchList: () =>
      queryClient.query({
        ...oneQuery(useSession.getState(), 'getClassSheet', sheetInput),
        staleTime: 0,
      }),
    async markAfterRestart() {
      phone.loseSignal();
      await restartApp();
      return viewOf(target).entries.get('a')?.mark;
    },
  };
}

test('a saved score shows after a restart with no signal, though the class’s list was not written again', async () => {
  const { stored, save, markAfterRestart } = await withClassList();
  const [list] = await stored();
  await save(2);
  await save(4);

  expect(await stored()).toEqual([list, expect.anything()]);
  expect(await markAfterRestart()).toBe(4);
});

test('it shows even if the clock was put back since the class’s list was fetched', async () => {
  const { save, markAfterRestart } = await withClassList();
  const now = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() - 3_600_000);
  await save(4);
  clock.mockRestore();

  expect(await markAfterRestart()).toBe(4);
});

test('a discarded draft does not come back', async () => {
  const { target, save, fetchList, markAfterRestart } = await withClassList();
  await save(4);
  await fetchList();
  await discardDraft(target);

  expect(await markAfterRestart()).toBeUndefined();
});

test('a newer list wins over a saved score that another tab left behind', async () => {
  const { principal, assessment, stored, save, fetchList, markAfterRestart } =
    await withClassList();
  await save(2);
  const [, [key, saved]] = await stored();
  const { id } = await assessment();
  await principal.api.updateAssessment({ id, scores: [{ indicatorId: 'a', value: 5 }] });
  await fetchList();
  await waitFor(async () => expect(await stored()).toHaveLength(1));
  await AsyncStorage.setItem(key, saved);

  expect(await markAfterRestart()).toBe(5);
});
