import {
  type AgeBand,
  type Child,
  nameKey,
  nextClassUnder,
  type RolloverPlan,
  type SchoolClass,
} from '@sprout/core';

export type Exception = 'stay' | 'leave';

/** What happens to one class. */
export interface ClassPlan {
  /** Null if its children leave, and its own id if they stay. */
  toClassId: string | null;
  name: string;
  ageBand: AgeBand;
  /** By child. */
  exceptions: Record<string, Exception | undefined>;
}

export type Plans = Record<string, ClassPlan>;

const NEXT_BAND = { small: 'middle', middle: 'large' } as const;

/** The oldest leave, and the first class of each other band follows the first of the next. */
export function suggestedPlan(
  { id, name, ageBand }: SchoolClass,
  classes: SchoolClass[]
): ClassPlan {
  const inBand = (band: AgeBand): string[] =>
    classes.filter(each => each.ageBand === band && !each.archived).map(each => each.id);
  const toClassId =
    ageBand === 'large' ? null : (inBand(NEXT_BAND[ageBand])[inBand(ageBand).indexOf(id)] ?? id);
  return { toClassId, name, ageBand, exceptions: {} };
}

export function rolloverOf(plans: Plans, children: Child[]): Required<RolloverPlan> {
  const those = (exception: Exception): string[] =>
    children
      .filter(({ id, classId }) => plans[classId]?.exceptions[id] === exception)
      .map(child => child.id);
  return {
    moves: Object.entries(plans).flatMap(([classId, { toClassId }]) =>
      toClassId === classId ? [] : [{ classId, toClassId }]
    ),
    stay: those('stay'),
    leave: those('leave'),
  };
}

/** Who will be in each class, as a count for each class that they come from. */
export function arrivalsOf(
  plan: RolloverPlan,
  children: Child[]
): Map<string | null, Map<string, number>> {
  const nextClassOf = nextClassUnder(plan);
  const arrivals = new Map<string | null, Map<string, number>>();
  for (const child of children) {
    const from = arrivals.get(nextClassOf(child)) ?? new Map<string, number>();
    arrivals.set(nextClassOf(child), from.set(child.classId, (from.get(child.classId) ?? 0) + 1));
  }
  return arrivals;
}

/** A name that the plan gives to a class in use while another has it too. */
export function doubledName(plans: Plans, classes: SchoolClass[]): string | undefined {
  const inUse = classes
    .filter(each => !each.archived)
    .map(({ id, name }) => ({ was: name, name: plans[id]?.name ?? name }));
  return inUse.find(
    one =>
      one.name !== one.was &&
      inUse.some(other => other !== one && nameKey(other.name) === nameKey(one.name))
  )?.name;
}
