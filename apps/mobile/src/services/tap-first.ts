// Reading a save's answer takes as long as painting a score, so it gives way to a tap.

/** From a finger's landing until its score is painted, for all but a long press. */
const TAP_MS = 250;

let tap: Promise<void> | undefined;

/** Says that a finger has landed on a score. */
export function expectTap(): void {
  tap = new Promise(done => setTimeout(done, TAP_MS));
}

/** Waits for the tap under way, if there is one, and never for the next. */
export const afterTap = (): Promise<void> | undefined => tap;
