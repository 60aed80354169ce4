import type { Term } from '@sprout/core';

/** The half of a school year, from August to January or from February to July, that holds a date. */
export function usualTermOn(date: string): Pick<Term, 'name' | 'startsOn' | 'endsOn'> {
  const month = Number(date.slice(5, 7));
  const first = Number(date.slice(0, 4)) - (month < 8 ? 1 : 0);
  const second = first + 1;
  const schoolYear = `${first}–${String(second).slice(2)}`;
  return month >= 2 && month < 8
    ? { name: `${schoolYear} Term 2`, startsOn: `${second}-02-01`, endsOn: `${second}-07-31` }
    : { name: `${schoolYear} Term 1`, startsOn: `${first}-08-01`, endsOn: `${second}-01-31` };
}
