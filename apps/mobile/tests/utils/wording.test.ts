import { ageText, longDay } from '@/utils/dates';
import { initialsOf } from '@/utils/wording';

test.each([
  ['Amara O.', 'AO'],
  ['  zoë  van der Nguyễn ', 'ZN'],
  ['林小禾', '林'],
  ['𠮷田 (Yoshi)', '𠮷Y'],
  ['🌻 Sunflower', 'S'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test('a calendar date keeps its day, and an age counts whole months', () => {
  expect(longDay('2022-03-01')).toBe('1 March 2022');
  expect(ageText('2022-03-31', '2026-11-29')).toBe('4 y 7 m');
});
