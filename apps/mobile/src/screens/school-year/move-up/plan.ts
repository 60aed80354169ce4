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

/** The first class of a band follows the first of the next, if that is vacated. Null for the oldest. */
function successorOf({ id, ageBand }: SchoolClass, classes: SchoolClass[]): string | null {
  if (ageBand === 'large') return null;
  const inBand = (band: AgeBand): SchoolClass[] =>
    classes.filter(each => each.ageBand === band && !each.archived);
  const next = inBand(NEXT_BAND[ageBand])[inBand(ageBand).findIndex(each => each.id === id)];
  return next && (next.childCount === 0 || successorOf(next, classes) !== next.id) ? next.id : id;
}

/** It merges no classes. Children with no class to go to stay in theirs, which goes up a band. */
export function suggestedPlan(schoolClass: SchoolClass, classes: SchoolClass[]): ClassPlan {
  const { id, name, ageBand, childCount } = schoolClass;
  const toClassId = successorOf(schoolClass, classes);
  const grows = toClassId === id && ageBand !== 'large' && childCount > 0;
  return { toClassId, name, ageBand: grows ? NEXT_BAND[ageBand] : ageBand, exceptions: {} };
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

/** The classes, by next year's name, into which two whole classes go. */
export function mergedClasses(plans: Plans, children: Child[]): string[] {
  const sources = new Set(children.map(child => child.classId));
  const targets = [...sources].map(id => plans[id]?.toClassId);
  return Object.entries(plans).flatMap(([id, { name }]) =>
    targets.filter(target => target === id).length > 1 ? [name] : []
  );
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
