import { isLow, type QualityDashboard, type Ratio } from '@sprout/core';

import type { Layout, Sheet } from './sheet';
import { percentFrom, type Tally } from './tally';

type WeakItem = QualityDashboard['templates'][number]['weakestItems'][number];

interface ItemTally extends Tally, Omit<WeakItem, 'percent'> {
  /** The part of the class that is being added. */
  classTotal: number;
  classCount: number;
  /** Its points on each version. */
  ratios: Ratio[];
}

const MOST_SHOWN = 5;
/** Keeps a mean of exactly 60%, added up in floating point, from reading as just below it. */
const MARGIN = 1e-11;

/**
 * The items with the lowest mean share of their maximum, matched across versions by id.
 * `layouts` holds the versions in view, newest first; `classes` holds each class's summed sheets.
 */
export function weakestItems(layouts: readonly Layout[], classes: readonly Sheet[][]): WeakItem[] {
  const items: ItemTally[] = [];
  const byId = new Map<string, ItemTally>();
  const linesOf = new Map(
    layouts.map(layout => [
      layout,
      layout.items.map(({ id, text, maxScore }) => {
        let item = byId.get(id);
        if (!item) {
          item = {
            itemId: id,
            text,
            lowClasses: 0,
            total: 0,
            count: 0,
            classTotal: 0,
            classCount: 0,
            ratios: [],
          };
          byId.set(id, item);
          items.push(item);
        }
        const ratio = { sum: 0, of: maxScore };
        item.ratios.push(ratio);
        return { item, ratio };
      }),
    ])
  );

  for (const sheets of classes) {
    for (const { layout, sums, itemsAt } of sheets) {
      let at = itemsAt;
      for (const { item, ratio } of linesOf.get(layout)!) {
        ratio.sum += sums[at]!;
        item.classTotal += sums[at]! / ratio.of;
        item.classCount += sums[at + 1]!;
        at += 2;
      }
    }
    for (const item of items) {
      if (isLow(item.classTotal + MARGIN, item.classCount)) item.lowClasses += 1;
      item.total += item.classTotal;
      item.count += item.classCount;
      item.classTotal = item.classCount = 0;
    }
  }

  return items
    .filter(item => item.count > 0)
    .map(item => {
      const { itemId, text, lowClasses, ratios } = item;
      return { itemId, text, percent: percentFrom(item, () => ratios), lowClasses };
    })
    .filter(item => item.percent < 100)
    .sort((a, b) => a.percent - b.percent || b.lowClasses - a.lowClasses)
    .slice(0, MOST_SHOWN);
}
