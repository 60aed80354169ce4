import { todayOf, useSession } from '@/store/session';
import { calendarDay } from '@/utils/dates';

test('in a time zone that the phone does not know, today is the device’s date', () => {
  const memberships = [{ id: 'one', timeZone: 'Mars/Olympus' }] as never;
  expect(todayOf({ ...useSession.getState(), memberships, activeId: 'one' })).toBe(
    calendarDay(new Date())
  );
});
