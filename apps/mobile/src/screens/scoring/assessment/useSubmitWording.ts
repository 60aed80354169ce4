import { useApiQuery } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { longDay } from '@/utils/dates';
import type { Term } from '@sprout/core';

interface SubmitWording {
  /** What happens to a report on Submit. */
  outcome: string;
  /** Set if the term has not begun. */
  early: string | undefined;
}

export function useSubmitWording({ name, startsOn }: Term): SubmitWording {
  const { kindergartenId: id } = useMembership();
  const held = useApiQuery('getKindergarten', { id }).data?.reviewReports;
  const today = useToday();
  const route = held
    ? 'The principal reads a report before its family gets it.'
    : held === false && 'The family gets a report as soon as it is submitted.';

  return {
    outcome: `${route || ''} Only a principal can reopen one.`.trim(),
    early: startsOn > today ? `${name} does not begin until ${longDay(startsOn)}.` : undefined,
  };
}
