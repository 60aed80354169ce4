import { setImmediate } from 'node:timers/promises';

const TURN_MS = 1;

/** `map` for work over a whole kindergarten, which lets other requests in every millisecond. Not for a transaction. */
export async function mapInTurns<T, R>(items: readonly T[], work: (item: T) => R): Promise<R[]> {
  const results: R[] = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    results.push(work(item));
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
  return results;
}
