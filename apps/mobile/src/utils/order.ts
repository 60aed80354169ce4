export type Step = -1 | 1;

/** The list with the part at `from` moved by so many places, or as far as the list goes. */
export function shifted<Part>(parts: readonly Part[], from: number, places: number): Part[] {
  const moved = [...parts];
  moved.splice(Math.max(0, from + places), 0, ...moved.splice(from, 1));
  return moved;
}
