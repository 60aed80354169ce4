import type { RolloverCounts, RolloverPlan } from '../contract/school-year';

interface Placed {
  id: string;
  classId: string;
}

/** Makes the function that gives a present child's class after moving up, or null if they leave. */
export function nextClassUnder({
  moves,
  stay,
  leave,
}: RolloverPlan): (child: Placed) => string | null {
  const targets = new Map(moves.map(move => [move.classId, move.toClassId]));
  const [staying, leaving] = [new Set(stay), new Set(leave)];
  return ({ id, classId }) => {
    if (leaving.has(id)) return null;
    const target = targets.get(classId);
    return staying.has(id) || target === undefined ? classId : target;
  };
}

/** Each child is counted once. */
export function countRollover(children: Placed[], plan: RolloverPlan): RolloverCounts {
  const nextClassOf = nextClassUnder(plan);
  const left = children.filter(child => nextClassOf(child) === null).length;
  const stayed = children.filter(child => nextClassOf(child) === child.classId).length;
  return { moved: children.length - left - stayed, left, stayed };
}
