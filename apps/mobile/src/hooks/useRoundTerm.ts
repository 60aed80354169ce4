import { useMembership } from '@/store/session';
import { currentTerm, type Term, termKey } from '@sprout/core';

import { useWholeList } from './useApiList';
import { useToday } from './useToday';

interface RoundTerm {
  query: ReturnType<typeof useWholeList<'listTerms'>>;
  term: Term | undefined;
}

/** The term with this id, or with this name in an address written by hand, or else the current one. */
export function useRoundTerm(chosen: string | undefined): RoundTerm {
  const query = useWholeList('listTerms', { kindergartenId: useMembership().kindergartenId });
  const today = useToday();
  const terms = query.data ?? [];
  const named = terms.find(
    ({ id, name }) => id === chosen || termKey(name) === termKey(chosen ?? '')
  );
  return { query, term: named ?? currentTerm(terms, today) };
}
