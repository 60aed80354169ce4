import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedList, useWholeList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useRefreshFailed } from '@/hooks/useRefreshFailed';
import { activate, refreshMe } from '@/services/session';
import { oneQuery } from '@/services/sync/cache/queries';
import { ownDrafts } from '@/services/sync/draft-views';
import { editEntry } from '@/services/sync/drafts';
import { queryClient, refreshQueries } from '@/services/sync/query-client';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';

import { restartApp, storedValues, teachersPhone } from '../phone';

const cacheText = async () => (await storedValues('sprout.cache')).join();
const prefetched = ({ sheetInput }) =>
  waitFor(async () => expect(await cacheText()).toContain(JSON.stringify(sheetInput)));

test('what a day offline needs paints at once after a restart, though never opened', async () => {
  const phone = await teachersPhone();
  const { kindergartenId, classId, childId, place } = phone;
  await prefetched(phone);
  phone.loseSignal();
  await restartApp();

  const { result } = renderHook(() => ({
    classes: useWholeList('listClasses', { kindergartenId }),
    children: useWholeList('listChildren', { classId }),
    child: useApiQuery('getChild', { id: childId }),
    framework: useApiQuery('getFramework', { id: place.frameworkId, version: 1 }),
    sheet: useApiQuery('getClassSheet', phone.sheetInput),
  }));
  const shown = {
    classes: { data: [{ name: 'Sunflower' }] },
    children: { data: [{ name: 'Amara O.' }] },
    child: { data: { name: 'Amara O.' } },
    framework: { data: { name: 'Short' } },
    sheet: { data: { rows: [{ assessment: null }] } },
  };
  expect(result.current).toMatchObject(shown);

  await waitFor(() => expect(result.current.sheet.error?.code).toBe('unreachable'));
  expect(result.current).toMatchObject(shown);
  expect(useConnection.getState().offline).toBe(true);
});

test('the app finds by itself that the server is back, and reloads the screen', async () => {
  const phone = await teachersPhone();
  phone.loseSignal();
  const { result } = renderHook(() => usePagedList('listReports', { childId: phone.childId }));
  await waitFor(() => expect(result.current.isError).toBe(true));

  phone.backend.clearFaults();

  await waitFor(() => expect(result.current.data).toEqual([]));
  expect(useConnection.getState().offline).toBe(false);
});

test('a server error behind cached data is told while that data is on screen', async () => {
  const phone = await teachersPhone();
  await prefetched(phone);
  phone.backend.addFault({ on: 'listChildren', fail: 'server_error' });
  const list = renderHook(() => useWholeList('listChildren', { classId: phone.classId }).data);
  const failed = renderHook(useRefreshFailed);

  await act(() => refreshQueries());
  await waitFor(() => expect(failed.result.current).toBe(true));
  expect(list.result.current).toHaveLength(1);

  list.unmount();
  await waitFor(() => expect(failed.result.current).toBe(false));
});

test('a 403 clears all that was cached of the child refused', async () => {
  const phone = await teachersPhone();
  await prefetched(phone);
  const maple = await phone.addClass('Maple');
  await phone.principal.api.updateChild({ id: phone.childId, classId: maple.id });

  const { result, rerender } = renderHook(() => useApiQuery('getChild', { id: phone.childId }));
  await waitFor(() => expect(result.current.error?.status).toBe(403));
  rerender({});

  expect(result.current.data).toBeUndefined();
  await waitFor(async () => expect(await cacheText()).not.toContain('Amara'));
});

test('a removed member’s cache goes, and they are led to Join or Create', async () => {
  const phone = await teachersPhone();
  await prefetched(phone);
  await phone.principal.api.updateMembership({
    id: phone.teacher.membership.id,
    status: 'removed',
  });

  renderHook(() => usePagedList('listReports', { childId: phone.childId }));

  await waitFor(() => expect(useSession.getState().activeId).toBeNull());
  await waitFor(async () => expect(await cacheText()).toBe(''));
});

test('a teacher’s answers are not shown to the same person as a parent', async () => {
  const phone = await teachersPhone();
  const { classId, teacher } = phone;
  const own = await phone.addChild(classId, 'Own Child');
  const { membership } = await phone.addMember('parent', '', { childId: own.id }, teacher);
  await refreshMe();
  await prefetched(phone);
  await refreshQueries();
  const { result } = renderHook(() =>
    useWholeList('listChildren', { classId }, { keepPrevious: true })
  );
  await waitFor(() => expect(result.current.data).toHaveLength(2));

  act(() => activate(membership.id));

  expect(result.current.data).toBeUndefined();
  await waitFor(() => expect(result.current.data).toMatchObject([{ name: 'Own Child' }]));
});

test('a write whose answer was lost is stored once when tried again, and the list follows', async () => {
  const phone = await teachersPhone();
  const { classId } = phone;
  const { result } = renderHook(() => ({
    list: useWholeList('listChildren', { classId }),
    write: useApiWrite('createChild'),
  }));
  const child = { classId, name: 'Ben', birthDate: '2022-01-01', sex: 'male' as const };
  await act(() => result.current.write.run({ ...child, name: '' }));
  expect(result.current.write.fieldErrors).toEqual({ name: 'Required' });

  phone.backend.addFault({ on: 'createChild', fail: 'server_error', afterEffect: true, times: 1 });
  await act(() => result.current.write.run(child));
  expect(result.current.write.message).toMatch(/Try again/);
  await act(() => result.current.write.run(child));

  await waitFor(() => expect(result.current.list.data).toMatchObject([{}, { name: 'Ben' }]));
});

test('5,000 observations stay within the device’s limits and push out no form and no draft', async () => {
  const phone = await teachersPhone();
  await prefetched(phone);
  phone.loseSignal();
  editEntry(phone.target, 'a', { mark: 3 });
  const cacheObservations = (childId: string, count: number) => {
    const { queryKey } = oneQuery(useSession.getState(), 'listObservations', { childId });
    const items = Array.from({ length: count }, (_, id) => ({ id, text: '搭积木'.repeat(200) }));
    queryClient.setQueryData(queryKey, { items, nextCursor: null });
  };

  jest.mocked(AsyncStorage.setItem).mockClear();
  cacheObservations('all at once', 5000);
  for (let child = 1; child <= 100; child++) cacheObservations(`child ${child}`, 50);
  await waitFor(async () => expect(await cacheText()).toContain('child 100'));

  const written = jest
    .mocked(AsyncStorage.setItem)
    .mock.calls.map(([, text]) => Buffer.byteLength(text));
  expect(Math.max(...written)).toBeLessThanOrEqual(1_000_000);
  expect(Buffer.byteLength((await storedValues()).join())).toBeLessThan(3_100_000);
  await restartApp();
  await prefetched(phone);
  expect(ownDrafts()).toHaveLength(1);
});

test('a stored answer that no longer fits the contract is dropped', async () => {
  const phone = await teachersPhone();
  await prefetched(phone);
  phone.loseSignal();
  const [key, text] = (await storedValues()).find(([name]) => name.includes('listClasses'));
  await AsyncStorage.setItem(key, text.replace('childCount', 'size'));

  await restartApp();

  expect(await AsyncStorage.getItem(key)).toBeNull();
});
