import { z } from 'zod';

import { optionalDate, requiredDate } from '@/components/common/FormDate';
import { confirm } from '@/store/overlays';
import { longDay } from '@/utils/dates';
import { nameField, plusDays, type Term, termOn, termsOverlapping } from '@sprout/core';

export const termFormSchema = z
  .object({
    name: nameField,
    startsOn: requiredDate,
    endsOn: optionalDate,
    assessmentsDueOn: optionalDate,
  })
  .superRefine((term, context) => {
    for (const field of ['endsOn', 'assessmentsDueOn'] as const) {
      if ((term[field] ?? term.startsOn) >= term.startsOn) continue;
      context.addIssue({
        code: 'custom',
        path: [field],
        message: 'Must not be before the first day',
      });
    }
  });

export type TypedTerm = z.input<typeof termFormSchema>;
export type TermValues = z.output<typeof termFormSchema>;

/** The day after every term has ended, or today if the latest has no last day. */
export function nextTermStart(terms: Term[], today: string): string {
  const lastDay = terms
    .flatMap(term => term.endsOn ?? [])
    .sort()
    .at(-1);
  return lastDay && terms.at(-1)?.endsOn ? plusDays(lastDay, 1) : today;
}

/** What a term with these days would do to the others that its author may not expect. */
function surpriseOf(term: TermValues, others: TermValues[], today: string): string | undefined {
  const terms = [...others, term].sort((a, b) => a.startsOn.localeCompare(b.startsOn));
  const overlapped = termsOverlapping(terms, term).map(({ name }) => `“${name}”`);
  if (overlapped.length > 0) {
    return `It shares days with ${overlapped.join(' and ')}. On those days the term that started last is the current one, and new assessments go into it.`;
  }
  const running = termOn(others, today);
  if (!running || termOn(terms, today)) return undefined;
  return `“${running.name}” has no last day, so it would end on ${longDay(plusDays(term.startsOn, -1))}, and no term would hold today.`;
}

/** Asks first where a term lies over another. */
export async function mayPlaceTerm(
  term: TermValues,
  others: Term[],
  today: string
): Promise<boolean> {
  const message = surpriseOf(term, others, today);
  return (
    !message ||
    confirm({
      title: 'This term overlaps another',
      message,
      confirmLabel: 'Keep these days',
      cancelLabel: 'Change the days',
    })
  );
}
