import { plusDays } from './calendar';
import type { Term } from '../contract/terms';

// Each function takes a kindergarten's terms in their order, oldest first.

/** The latest term that has started, or else the first to come. */
export const currentTerm = <T extends Pick<Term, 'startsOn'>>(
  terms: readonly T[],
  today: string
): T | undefined => terms.filter(term => term.startsOn <= today).at(-1) ?? terms[0];

/** A term without an end date runs until a later one starts; null while nothing ends it. */
export function lastDayOf(terms: readonly Term[], term: Term): string | null {
  if (term.endsOn !== null) return term.endsOn;
  const next = terms.find(other => other.startsOn > term.startsOn);
  return next ? plusDays(next.startsOn, -1) : null;
}

export function hasEnded(terms: readonly Term[], term: Term, today: string): boolean {
  const lastDay = lastDayOf(terms, term);
  return lastDay !== null && lastDay < today;
}
