// Tells screens that what they show of a draft may have changed.

type Subscribe = (listener: () => void) => () => void;

const scoreControls = new Set<() => void>();
const others = new Set<() => void>();
let painting = false;

const subscribeTo =
  (listeners: Set<() => void>): Subscribe =>
  listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

export const onViewChange = subscribeTo(others);

/** For the controls that take a score, which are never kept waiting. */
export const onScoreChange = subscribeTo(scoreControls);

export function announceChange(): void {
  scoreControls.forEach(listener => listener());
  if (!painting) others.forEach(listener => listener());
}

/** Until the next frame is painted, only the score controls hear of changes. The rest follows it. */
export function paintScoresFirst(): void {
  if (painting) return;
  painting = true;
  requestAnimationFrame(() =>
    setTimeout(() => {
      painting = false;
      announceChange();
    })
  );
}
