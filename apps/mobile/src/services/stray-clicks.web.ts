const SAME_SPOT_PX = 12;

/**
 * Screens and sheets change at once on the web, so the second half of a double click would press
 * whatever has appeared under the pointer: "Close" after "Submit", or a score after a child's name.
 */
export function ignoreStrayClicks(): () => void {
  let first: { control: Element | null; x: number; y: number } | undefined;

  const onClick = (event: MouseEvent): void => {
    const { target, detail, clientX: x, clientY: y } = event;
    const control = target instanceof Element ? target.closest('button, a, [role]') : null;
    const stray =
      detail > 1 &&
      first !== undefined &&
      first.control !== control &&
      // Scoring is quick by design, so no score that follows another is ever dropped.
      first.control?.getAttribute('role') !== 'radio' &&
      Math.hypot(x - first.x, y - first.y) < SAME_SPOT_PX;
    first = { control, x, y };
    if (!stray) return;
    event.stopPropagation();
    event.preventDefault();
  };

  document.addEventListener('click', onClick, { capture: true });
  return () => document.removeEventListener('click', onClick, { capture: true });
}
