import { useMemo } from 'react';

import { useMembership } from '@/store/session';
import { defaultFramework, type Framework } from '@sprout/core';

import { useWholeList } from './useApiList';
import { useApiQuery } from './useApiQuery';
import { useClasses } from './useClasses';

export interface Indicators {
  /** Those in use, the one for the child's class first. */
  frameworks: Framework[];
  /** The wording of these indicators. One that no framework has any longer is left out. */
  textsOf: (indicatorIds: readonly string[]) => string[];
}

export function useIndicators(childId: string): Indicators {
  const { kindergartenId } = useMembership();
  const { data } = useWholeList('listFrameworks', { kindergartenId });
  const classId = useApiQuery('getChild', { id: childId }).data?.classId;
  const ageBand = useClasses().all.find(({ id }) => id === classId)?.ageBand;

  return useMemo(() => {
    const all = data ?? [];
    const open = all.filter(({ archived }) => !archived);
    const own = ageBand && defaultFramework(open, ageBand);
    const frameworks = own ? [own, ...open.filter(other => other !== own)] : open;
    // A copied framework keeps its ids, so the child's own comes last and its wording wins.
    const texts = new Map(
      [...all, ...frameworks.slice(0, 1)]
        .flatMap(({ domains }) => domains)
        .flatMap(({ indicators }) => indicators)
        .map(({ id, text }) => [id, text])
    );
    return { frameworks, textsOf: ids => ids.flatMap(id => texts.get(id) ?? []) };
  }, [data, ageBand]);
}
