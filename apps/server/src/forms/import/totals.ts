import { foldText, type FormColumn, type FormItem } from '@sprout/core';

import { numberIn } from './cells';
import type { Entry } from '../../files/tables/subject';

const TOTAL = /\b(sub[ -]?)?totals?\b|合计|总计|小计|总分/;
/** What stands around that word in a label, such as "Total points for this section". */
const FILLER =
  /\b(grand|overall|section|domain|dimension|area|category|score|points?|marks?|max(imum)?|possible|for|of|this|the|out)\b|得分|分值|\P{L}/gu;
const LONGEST_LABEL = 250;

const maximumOf = (items: FormItem[]): number =>
  items.reduce((sum, item) => sum + (item.maxScore ?? NaN), 0);

/** Says "total", and besides that at most which group's. */
function isLabel(cell: string, group: string): boolean {
  const text = foldText(cell.slice(0, LONGEST_LABEL));
  if (!TOTAL.test(text)) return false;
  return text.replace(TOTAL, ' ').replace(foldText(group), ' ').replace(FILLER, '') === '';
}

const mayBeLabel = (cell: string): boolean => {
  const text = foldText(cell.slice(0, LONGEST_LABEL));
  return TOTAL.test(text) || /^sum:?$/.test(text);
};

/**
 * Whether a row totals those above it. An item may be called "Sum" or "Total screen time", so such
 * words count only where the row has no item, or its number is the sum of one of the `runs` above.
 */
export function isTotal(
  { cells, values }: Entry<FormColumn>,
  group: string,
  runs: FormItem[][]
): boolean {
  const { text = '', maxScore = '' } = values;
  // A group's own name, on a row above its items, may hold the word too.
  if (text === '')
    return cells.some(cell =>
      maxScore || cell !== values.group ? mayBeLabel(cell) : isLabel(cell, group)
    );
  if (isLabel(text, group)) return true;
  return (
    mayBeLabel(text) &&
    runs.some(items => items.length > 1 && maximumOf(items) === numberIn(maxScore))
  );
}
