import type { QualityDashboard } from '@sprout/core';

import { across, theseItems, type Layout } from './layout';
import type { Rows } from './sheet';
import { Tally } from './tally';

type WeakItem = QualityDashboard['templates'][number]['weakestItems'][number];

const MOST_SHOWN = 5;

/**
 * The items with the lowest mean share of their maximum, matched across versions by id.
 * `whole` holds the kindergarten's records in view, and `classes` the same by class.
 */
export function weakestItems(
  layouts: readonly Layout[],
  whole: readonly Rows[],
  classes: readonly Rows[][]
): WeakItem[] {
  const items = across(layouts, layout => layout.items);
  const means = new Tally(theseItems(items)).over(whole);
  const percents = items.map((_, at) => (means.records(at) > 0 ? means.percent(at) : 100));
  // The classes only settle ties, so they are counted just for the items that may be shown.
  const highest = Float64Array.from(percents).sort()[MOST_SHOWN - 1] ?? 100;
  const weak: WeakItem[] = [];
  items.forEach(({ id: itemId, text }, at) => {
    const percent = percents[at]!;
    if (percent < 100 && percent <= highest) weak.push({ itemId, text, percent, lowClasses: 0 });
  });
  const tally = new Tally(theseItems(weak.map(({ itemId }) => ({ id: itemId }))));
  for (const own of classes) {
    tally.over(own);
    weak.forEach((item, at) => (item.lowClasses += Number(tally.isLow(at))));
  }
  return weak
    .sort((a, b) => a.percent - b.percent || b.lowClasses - a.lowClasses)
    .slice(0, MOST_SHOWN);
}
