import { hasEnded, type Term } from '@sprout/core';

import { todayAt, type Context } from '../kernel/context';
import { termsOf } from '../terms/store';

export interface TermPlace {
  /** The terms before it, the nearest first. */
  earlier: Term[];
  ended: boolean;
}

/** Where a term stands among its kindergarten's. One that is not in the list yet would start today. */
export async function placeOfTerm(
  ctx: Context,
  kindergartenId: string,
  termId: string | undefined
): Promise<TermPlace> {
  const terms = await termsOf(ctx.db, kindergartenId);
  const today = todayAt(ctx, kindergartenId);
  const term = terms.find(each => each.id === termId);
  const earlier = term
    ? terms.slice(0, terms.indexOf(term))
    : terms.filter(each => each.startsOn <= today);
  return { earlier: earlier.reverse(), ended: term !== undefined && hasEnded(terms, term, today) };
}
