import { useState } from 'react';

import { nextTermStart } from '@/components/forms/termForm';
import { useApiWrite } from '@/hooks/useApiWrite';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOpenSave } from '@/hooks/useOpenSave';
import { useToday } from '@/hooks/useToday';
import { isFinal } from '@/services/api/errors';
import { confirm, toast } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { newId } from '@/utils/ids';
import {
  type Child,
  countRollover,
  type InputOf,
  type RolloverCounts,
  type RolloverPlan,
  type SchoolClass,
  type Term,
  termKey,
  usualTermOn,
} from '@sprout/core';

import type { TermPlan } from './NextTerm';
import {
  type ClassPlan,
  doubledName,
  mergedClasses,
  type Plans,
  rolloverOf,
  suggestedPlan,
} from './plan';

export interface Year {
  classes: SchoolClass[];
  present: Child[];
  terms: Term[];
}

interface MoveUp {
  plans: Plans;
  rollover: RolloverPlan;
  counts: RolloverCounts;
  planClass: (classId: string, plan: ClassPlan) => void;
  term: TermPlan;
  planTerm: (plan: TermPlan) => void;
  /** A try has had no answer, so the plan must stay as it was sent. */
  unanswered: boolean;
  moveUp: () => Promise<void>;
  busy: boolean;
  problem: string | null;
}

export const countsText = ({ moved, stayed, left }: RolloverCounts): string =>
  `${moved} moving · ${stayed} staying · ${left} leaving`;

function suggestedTerm(terms: Term[], today: string): TermPlan {
  const startsOn = nextTermStart(terms, today);
  const values = { ...usualTermOn(startsOn), startsOn, assessmentsDueOn: null };
  const needless = terms.some(
    term => term.startsOn > today || termKey(term.name) === termKey(values.name)
  );
  return { wanted: !needless, values };
}

export function useMoveUp({ classes, present, terms }: Year): MoveUp {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const write = useApiWrite('rollOver');
  const [rolloverId] = useState(newId);
  const [edited, setEdited] = useState<Plans>({});
  const [editedTerm, planTerm] = useState<TermPlan>();
  const [unanswered, setUnanswered] = useState<InputOf<'rollOver'>>();
  const leave = useLeaveGuard(Object.keys(edited).length > 0 || !!editedTerm || !!unanswered);
  useOpenSave(unanswered !== undefined);

  const shown = classes.filter(
    each => !each.archived || present.some(child => child.classId === each.id)
  );
  const plans = Object.fromEntries(
    shown.map(each => [each.id, edited[each.id] ?? suggestedPlan(each, classes)])
  );
  const rollover = rolloverOf(plans, present);
  const counts = countRollover(present, rollover);
  const term = editedTerm ?? suggestedTerm(terms, today);
  const doubled = doubledName(plans, classes);

  const send = async (input: InputOf<'rollOver'>) => {
    const outcome = await write.run(input);
    if (!outcome.ok) return setUnanswered(isFinal(outcome.error) ? undefined : input);
    const { moved, stayed, left } = outcome.data;
    toast(`${moved} moved, ${stayed} stayed and ${left} left`);
    leave();
  };

  const moveUp = async () => {
    if (unanswered) return send(unanswered);
    const merged = mergedClasses(plans, present);
    const merging = merged.length > 0 ? ` Classes are merged in ${merged.join(' and ')}.` : '';
    const question = {
      title: 'Move everybody up now?',
      message: `${countsText(counts)}.${merging} It all happens at once, and cannot be undone in one step. Past reports and scores stay as they are.`,
      confirmLabel: 'Move up now',
    };
    if (doubled || !(await confirm(question))) return;
    await send({
      id: kindergartenId,
      rolloverId,
      ...rollover,
      classes: shown.flatMap(({ id, name, ageBand }) => {
        const plan = plans[id] ?? { name, ageBand };
        const changes = {
          ...(plan.name !== name && { name: plan.name }),
          ...(plan.ageBand !== ageBand && { ageBand: plan.ageBand }),
        };
        return Object.keys(changes).length > 0 ? [{ id, ...changes }] : [];
      }),
      term: term.wanted ? term.values : undefined,
      seen: present.map(({ id, classId }) => ({ id, classId })),
    });
  };

  return {
    plans,
    rollover,
    counts,
    planClass: (classId, plan) => setEdited({ ...edited, [classId]: plan }),
    term,
    planTerm,
    unanswered: unanswered !== undefined,
    moveUp,
    busy: write.busy,
    problem: doubled ? `Two classes would be called “${doubled}”. Rename one.` : write.message,
  };
}
