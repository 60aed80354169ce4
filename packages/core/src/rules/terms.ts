import { plusDays } from './calendar';
import { nameKey } from './text';
import type { Term } from '../contract/terms';

// Each function takes a kindergarten's terms in their order, oldest first.

type Span = Pick<Term, 'startsOn' | 'endsOn'>;

/** The form in which a term's names are equal. Hyphens, dashes and the minus sign count as one. */
export const termKey = (name: string): string =>
  nameKey(name).replace(/[\u2010-\u2015\u2212]/g, '-');

/** A term without an end date runs until a later one starts; null while nothing ends it. */
export function lastDayOf(terms: readonly Span[], term: Span): string | null {
  if (term.endsOn !== null) return term.endsOn;
  const next = terms.find(other => other.startsOn > term.startsOn);
  return next ? plusDays(next.startsOn, -1) : null;
}

export function hasEnded(terms: readonly Span[], term: Span, today: string): boolean {
  const lastDay = lastDayOf(terms, term);
  return lastDay !== null && lastDay < today;
}

/** The term that holds a day. Of several, the last to start. */
export const termOn = <T extends Span>(terms: readonly T[], day: string): T | undefined =>
  terms.filter(term => term.startsOn <= day && !hasEnded(terms, term, day)).at(-1);

/** The term that holds today. Between terms it is the last to end, and before them the first. */
export function currentTerm<T extends Span>(terms: readonly T[], today: string): T | undefined {
  const running = termOn(terms, today);
  if (running) return running;
  const lastDays = terms.flatMap(term => (term.startsOn <= today && lastDayOf(terms, term)) || []);
  const lastDay = lastDays.sort().at(-1);
  return lastDay ? termOn(terms, lastDay) : terms[0];
}

/** The other terms that share a day with `term`, which is one of `terms`. */
export const termsOverlapping = <T extends Span>(terms: readonly T[], term: T): T[] =>
  terms.filter(
    other =>
      other !== term &&
      !hasEnded(terms, other, term.startsOn) &&
      !hasEnded(terms, term, other.startsOn)
  );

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
