import fc from 'fast-check';
import { expect, it } from 'vitest';

import { currentTerm, lastDayOf, plusDays, termOn, termsOverlapping } from '../../src';

const autumn = { startsOn: '2026-08-01', endsOn: '2027-01-31' };
const settlingIn = { startsOn: '2026-09-01', endsOn: '2026-09-20' };

it.each([
  ['2026-07-01', autumn],
  ['2026-09-10', settlingIn],
  ['2027-01-06', autumn],
  ['2027-02-10', autumn],
])('picks the current term on %s, with a short one inside a long one', (today, term) => {
  expect(currentTerm([autumn, settlingIn], today)).toBe(term);
});

const day = n => plusDays('2027-01-01', n);
const DAYS = Array.from({ length: 45 }, (_, n) => day(n));
const anyTerms = fc
  .array(fc.tuple(fc.nat(30), fc.option(fc.nat(10))), { minLength: 1, maxLength: 5 })
  .map(spans =>
    spans
      .sort(([a], [b]) => a - b)
      .map(([start, length]) => ({
        startsOn: day(start),
        endsOn: length === null ? null : day(start + length),
      }))
  );
const holds = (terms, term, date) =>
  term.startsOn <= date && date <= (lastDayOf(terms, term) ?? date);

it('picks a term that holds today whenever one does', () => {
  fc.assert(
    fc.property(anyTerms, fc.constantFrom(...DAYS), (terms, today) => {
      const holding = terms.filter(term => holds(terms, term, today));
      expect(termOn(terms, today)).toBe(holding.at(-1));
      expect(holding.length > 0 ? holding : terms).toContain(currentTerm(terms, today));
    })
  );
});

it('finds exactly the terms that share a day', () => {
  fc.assert(
    fc.property(anyTerms, terms => {
      for (const term of terms) {
        const shares = other =>
          DAYS.some(date => holds(terms, term, date) && holds(terms, other, date));
        expect(termsOverlapping(terms, term)).toEqual(
          terms.filter(other => other !== term && shares(other))
        );
      }
    })
  );
});
