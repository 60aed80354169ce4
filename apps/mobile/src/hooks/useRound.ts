import { useCallback, useMemo } from 'react';

import type { QueryState } from '@/components/common/QueryView';
import { useOffline } from '@/store/connection';
import { useMembership } from '@/store/session';
import { firstMissing } from '@/utils/firstMissing';
import {
  defaultFramework,
  type Framework,
  type OutputOf,
  type SchoolClass,
  type Term,
} from '@sprout/core';

import { useWholeList } from './useApiList';
import { useApiQuery } from './useApiQuery';
import { useRoundTerm } from './useRoundTerm';

export interface RoundChoice {
  /** Its id. An address written by hand may give its name. */
  term?: string;
  frameworkId?: string;
  childId?: string;
}

/** One class assessed on one framework in one term, with the terms and frameworks to choose from. */
export interface Round {
  schoolClass: SchoolClass;
  term: Term;
  framework: Framework;
  terms: Term[];
  frameworks: Framework[];
}

/** What the principal has yet to add before anybody can be assessed. */
export type Lack = 'framework' | 'term';

export interface RoundQuery extends QueryState<Round | Lack> {
  /** False while the cached terms and frameworks are being checked with the server. */
  settled: boolean;
}

/**
 * Unless chosen, the term is the current one. The framework is the one that the child, if one is
 * named, or else the class is assessed on in that term. With no signal it is the class's age band's.
 */
export function useRound(
  classId: string | undefined,
  { term: termChoice, frameworkId, childId }: RoundChoice
): RoundQuery {
  const { kindergartenId } = useMembership();
  const room = useApiQuery('getClass', classId ? { id: classId } : null);
  const { query: termList, term } = useRoundTerm(termChoice);
  const frameworkList = useWholeList('listFrameworks', { kindergartenId });
  const [schoolClass, terms, frameworks] = [room.data, termList.data, frameworkList.data];
  const chosen = frameworks?.find(({ id }) => id === frameworkId);
  const inUse = frameworks?.filter(({ archived }) => !archived) ?? [];
  const forItsAge = schoolClass && defaultFramework(inUse, schoolClass.ageBand);
  const asked = forItsAge ?? frameworks?.[0];
  const input =
    !chosen && schoolClass && term && asked
      ? { id: schoolClass.id, frameworkId: asked.id, term: term.id }
      : null;
  const used = useApiQuery('getClassSheet', input, {
    select: useCallback(
      ({ rows, classFrameworkId = null }: OutputOf<'getClassSheet'>) =>
        rows.find(row => row.child.id === childId)?.owed?.frameworkId ?? classFrameworkId,
      [childId]
    ),
  });
  const asking = !useOffline() && input !== null && used.isPending && used.failureCount === 0;
  const framework = chosen ?? frameworks?.find(({ id }) => id === used.data) ?? forItsAge;

  const data = useMemo(() => {
    if (!schoolClass || !terms || !frameworks || asking) return undefined;
    if (!framework) return 'framework';
    return term ? { schoolClass, term, framework, terms, frameworks } : 'term';
  }, [schoolClass, term, framework, terms, frameworks, asking]);

  const settled = ![termList, frameworkList, used].some(query => query.isFetching);
  return { ...firstMissing(room, termList, frameworkList), data, settled };
}
