import { useMemo } from 'react';

import type { QueryState } from '@/components/common/QueryView';
import { useMembership } from '@/store/session';
import { firstMissing } from '@/utils/firstMissing';
import {
  currentTerm,
  defaultFramework,
  type Framework,
  nameKey,
  type SchoolClass,
  type Term,
} from '@sprout/core';

import { useWholeList } from './useApiList';
import { useApiQuery } from './useApiQuery';
import { useToday } from './useToday';

export interface RoundChoice {
  /** Its id. An address written by hand may give its name. */
  term?: string;
  frameworkId?: string;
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

/** Unless chosen, the term is the current one and the framework that of the class's age band. */
export function useRound(classId: string | undefined, choice: RoundChoice): RoundQuery {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const room = useApiQuery('getClass', classId ? { id: classId } : null);
  const termList = useWholeList('listTerms', { kindergartenId });
  const frameworkList = useWholeList('listFrameworks', { kindergartenId });
  const [schoolClass, terms, all] = [room.data, termList.data, frameworkList.data];

  const data = useMemo(() => {
    if (!schoolClass || !terms || !all) return undefined;
    const frameworks = all.filter(({ id, archived }) => !archived || id === choice.frameworkId);
    const framework =
      frameworks.find(({ id }) => id === choice.frameworkId) ??
      defaultFramework(frameworks, schoolClass.ageBand);
    const term =
      terms.find(
        ({ id, name }) => id === choice.term || nameKey(name) === nameKey(choice.term ?? '')
      ) ?? currentTerm(terms, today);
    if (!framework) return 'framework';
    return term ? { schoolClass, term, framework, terms, frameworks } : 'term';
  }, [schoolClass, terms, all, choice.frameworkId, choice.term, today]);

  const settled = !termList.isFetching && !frameworkList.isFetching;
  return { ...firstMissing(room, termList, frameworkList), data, settled };
}
