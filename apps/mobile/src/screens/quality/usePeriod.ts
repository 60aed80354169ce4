import { useState } from 'react';

import type { Choice } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useToday } from '@/hooks/useToday';
import { useMembership, useSession } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { hasEnded, lastDayOf, plusDays, plusMonths, type Term } from '@sprout/core';

export interface DateRange {
  from?: string;
  to?: string;
}

interface PeriodChoice extends Choice {
  range: DateRange;
}

export interface Period {
  /** Undefined until the terms are known. */
  range: DateRange | undefined;
  picker: { label: string; options: Choice[]; value: string; onChange: (value: string) => void };
}

export const ALL_TIME = 'all';
const THIS_TERM = 'term';

/** This term first, then recent stretches, then the earlier terms, newest first. */
export function periodChoices(terms: Term[], today: string): PeriodChoice[] {
  const rangeOf = (term: Term): DateRange => ({
    from: term.startsOn,
    to: lastDayOf(terms, term) ?? undefined,
  });
  const begun = terms.filter(term => term.startsOn <= today);
  const latest = begun.at(-1);
  const running = latest && !hasEnded(terms, latest, today) ? latest : undefined;
  // Between terms it runs on, so that today's visit is never outside the opening period.
  const opening = (term: Term): PeriodChoice =>
    running
      ? { value: THIS_TERM, label: 'This term', hint: term.name, range: rangeOf(term) }
      : {
          value: THIS_TERM,
          label: `Since ${shortDay(term.startsOn)}`,
          range: { from: term.startsOn },
        };
  const thisMonth = `${today.slice(0, 7)}-01`;
  return [
    ...(latest ? [opening(latest)] : []),
    { value: 'month', label: 'This month', range: { from: thisMonth } },
    {
      value: 'lastMonth',
      label: 'Last month',
      range: { from: plusMonths(thisMonth, -1), to: plusDays(thisMonth, -1) },
    },
    { value: 'year', label: 'Last 12 months', range: { from: plusMonths(thisMonth, -11) } },
    { value: ALL_TIME, label: 'All time', range: {} },
    ...begun
      .filter(term => term !== running)
      .reverse()
      .map(term => ({ value: term.id, label: term.name, range: rangeOf(term) })),
  ];
}

export function usePeriod(): Period {
  const { kindergartenId } = useMembership();
  const listed = useWholeList('listTerms', { kindergartenId });
  const remembered = useSession(session => session.terms);
  const terms = listed.data ?? remembered.filter(term => term.kindergartenId === kindergartenId);
  const options = periodChoices(terms, useToday());
  const [wanted, onChange] = useState(THIS_TERM);
  const chosen = options.find(option => option.value === wanted);
  return {
    range: listed.isPending && terms.length === 0 ? undefined : (chosen?.range ?? {}),
    picker: { label: 'Period', options, value: chosen?.value ?? ALL_TIME, onChange },
  };
}
