import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadSession, todayOf, useSession } from '@/store/session';
import { calendarDay } from '@/utils/dates';

test('in a time zone that the phone does not know, today is the device’s date', () => {
  const memberships = [{ id: 'one', timeZone: 'Mars/Olympus' }] as never;
  expect(todayOf({ ...useSession.getState(), memberships, activeId: 'one' })).toBe(
    calendarDay(new Date())
  );
});

test('a session stored by 0.1.0 stays signed in without its terms', async () => {
  const user = { id: 'u', displayName: 'Pat', phoneOrEmail: 'pat@example.com', createdAt: '' };
  const stored = { token: 'kept', user, memberships: [], activeId: null };
  await AsyncStorage.setItem('sprout.session', JSON.stringify({ ...stored, terms: [] }));
  await loadSession();
  expect(useSession.getState()).toMatchObject(stored);
  expect(useSession.getState()).not.toHaveProperty('terms');
});
