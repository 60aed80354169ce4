// Tells screens that what they show of a draft may have changed.

type Subscribe = (listener: () => void) => () => void;

/** The keys of the drafts whose views nothing has touched since they were worked out. */
export const currentViews = new Set<string>();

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

function announceChange(): void {
  scoreControls.forEach(listener => listener());
  if (!painting) others.forEach(listener => listener());
}

/** Takes a draft's key, or null for any. */
export function viewChanged(key: string | null): void {
  if (key === null) currentViews.clear();
  else currentViews.delete(key);
  announceChange();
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
