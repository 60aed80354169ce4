export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs each task after the one given before it has settled. */
export function takingTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
