import type { Page } from 'playwright-core';

/** In the page: what is too small to tap, sticks out sideways, or has text that is cut off. */
function inspect(): string[] {
  const CONTROLS =
    'input, textarea, a[href], [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]';
  const SLACK = 1;
  const faults: string[] = [];
  const report = (fault: string, element: Element) =>
    faults.push(`${fault}: "${(element.ariaLabel ?? element.textContent ?? '').slice(0, 60)}"`);
  const shown = { opacityProperty: true, visibilityProperty: true };

  for (const element of document.body.querySelectorAll('*')) {
    const box = element.getBoundingClientRect();
    if (box.width === 0 || !element.checkVisibility(shown)) continue;
    const isControl = element.matches(CONTROLS);
    if (isControl && Math.min(box.width, box.height) < 43.5) {
      report(`Only ${Math.round(box.width)}×${Math.round(box.height)} px`, element);
    }

    const hasText = [...element.childNodes].some(node => node instanceof Text && node.data.trim());
    if (!isControl && !hasText) continue;
    let sideways = false;
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      // A row of chips or a chart, made to scroll that way.
      if (overflowX === 'auto' && overflowY === 'hidden') sideways = true;
    }
    if (!sideways && (box.left < -SLACK || box.right > innerWidth + SLACK)) {
      report('Off the side', element);
    }
    if (!hasText || element.closest('svg') || element.matches('textarea')) continue;
    if (element.scrollWidth > element.clientWidth + SLACK) report('Too wide for its box', element);
    const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
    const isCut = isClamped && element.scrollHeight > element.clientHeight + SLACK;
    // A preview may be cut short, since it opens the whole text.
    if (isCut && element.matches('[role=heading]')) report('Cut short', element);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  return [...new Set(faults)];
}

/** Looks at the screen with text of this size, as a share of the usual one. */
export async function layoutFaults(page: Page, textSize: '100%' | '200%'): Promise<string[]> {
  await page.evaluate(size => {
    document.documentElement.style.fontSize = size;
    // What measures itself is laid out again a moment later.
    return new Promise(done => setTimeout(done, 150));
  }, textSize);
  return page.evaluate(inspect);
}
