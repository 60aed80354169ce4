import { act, render, waitFor } from '@testing-library/react-native';

import { useApiQuery } from '@/hooks/useApiQuery';
import { readStatus, useLocalDrafts } from '@/hooks/useDraft';
import { useScore } from '@/screens/scoring/score/useScore';
import { call, replaceBackend } from '@/services/api';
import { editEntry } from '@/services/sync/drafts';
import { queryClient, refreshQueries } from '@/services/sync/query-client';
import { apiOver } from '@sprout/core';

import { teachersPhone } from '../services/sync/phone';

/** Draws two rows and a list of drafts, and notes what each render showed. */
async function openForm({ target, sheetInput }) {
  const drawn = { a: [], b: [], drafts: [] };
  const Row = ({ id }) => void drawn[id].push(useScore(target, id)[0]);
  const Drafts = () => void drawn.drafts.push(useLocalDrafts().length);
  const ClassList = () => void useApiQuery('getClassSheet', sheetInput);
  render(
    <>
      <ClassList />
      <Row id="a" />
      <Row id="b" />
      <Drafts />
    </>
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return drawn;
}

const saved = target => waitFor(() => expect(readStatus(target).save).toBe('saved'));

test('a tap draws its own row once, and its acknowledgement and refetch draw no row', async () => {
  const phone = await teachersPhone();
  const drawn = await openForm(phone);

  act(() => editEntry(phone.target, 'a', { mark: 2 }));
  act(() => editEntry(phone.target, 'b', { mark: 3 }));
  act(() => editEntry(phone.target, 'b', { mark: 4 }));
  await saved(phone.target);
  await act(() => refreshQueries());

  expect(drawn).toEqual({ a: [null, 2], b: [null, 3, 4], drafts: [0, 1, 0] });
});

test('a read that began before the write was answered does not bring the old value back', async () => {
  const phone = await teachersPhone();
  const drawn = await openForm(phone);
  let letThrough;
  const gate = new Promise(resolve => (letThrough = resolve));
  replaceBackend(() =>
    apiOver(async (name, input, options) => {
      const answer = await call(phone.teacher.api, name, input, options);
      if (name === 'getClassSheet') await gate;
      return answer;
    })
  );
  const slowRead = refreshQueries(['getClassSheet']);

  act(() => editEntry(phone.target, 'a', { mark: 2 }));
  await saved(phone.target);
  letThrough();
  await act(() => slowRead);

  expect(drawn.a).toEqual([null, 2]);
});
