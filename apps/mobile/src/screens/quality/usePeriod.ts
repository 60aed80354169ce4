import { useState } from 'react';

import type { Choice } from '@/components/ui';
import { useWholeList } from '@/hooks/useApiList';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { shortDay } from '@/utils/dates';
import { currentTerm, lastDayOf, plusDays, plusMonths, type Term, termOn } from '@sprout/core';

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
  setDates: (range: DateRange) => void;
}

export const ALL_TIME = 'all';
export const LAST_YEAR = 'year';
/** The choice that asks for two dates, and the one that then holds them. */
export const ANY_DATES = 'choose';
const CHOSEN_DATES = 'dates';
const THIS_TERM = 'term';

/** This term first, then recent stretches, then the earlier terms, newest first. */
export function periodChoices(terms: Term[], today: string): PeriodChoice[] {
  const rangeOf = (term: Term): DateRange => ({
    from: term.startsOn,
    to: lastDayOf(terms, term) ?? undefined,
  });
  const begun = terms.filter(term => term.startsOn <= today);
  const latest = currentTerm(begun, today);
  const running = termOn(terms, today);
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
    { value: LAST_YEAR, label: 'Last 12 months', range: { from: plusMonths(thisMonth, -11) } },
    { value: ALL_TIME, label: 'All time', range: {} },
    ...begun
      .filter(term => term !== running)
      .reverse()
      .map(term => ({ value: term.id, label: term.name, range: rangeOf(term) })),
  ];
}

const rangeText = ({ from, to }: DateRange): string =>
  [from && shortDay(from), to && `to ${shortDay(to)}`].filter(Boolean).join(' ');

/** `opening` is a choice's value, or two dates. */
export function usePeriod(opening: string | DateRange = THIS_TERM): Period {
  const { kindergartenId } = useMembership();
  const listed = useWholeList('listTerms', { kindergartenId });
  const terms = listed.data ?? [];
  const [wanted, setWanted] = useState(opening);
  const usual = periodChoices(terms, useToday());
  const own = typeof wanted === 'object' && {
    value: CHOSEN_DATES,
    label: rangeText(wanted),
    range: wanted,
  };
  const chosen = own || usual.find(option => option.value === wanted);
  const options = [
    ...(own ? [own] : []),
    ...usual,
    { value: ANY_DATES, label: 'Choose the dates…' },
  ];
  const onChange = (value: string) => value !== CHOSEN_DATES && setWanted(value);
  return {
    range: listed.isPending && !listed.isPaused ? undefined : (chosen?.range ?? {}),
    picker: { label: 'Period', options, value: chosen?.value ?? ALL_TIME, onChange },
    setDates: setWanted,
  };
}
