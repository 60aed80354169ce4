import { foldText, type FormColumn, type FormItem } from '@sprout/core';

import { numberIn } from './cells';
import type { Entry } from '../../files/tables/subject';

const TOTAL = /\b(sub[ -]?)?totals?\b|合计|总计|小计|总分/;
const ENDS_AS_TOTAL = new RegExp(`(${TOTAL.source}):?$`);
/** What stands around that word in a label, such as "Total points for this section". */
const FILLER =
  /\b([a-z]|grand|part|overall|section|domain|dimension|area|category|score|points?|marks?|max(imum)?|possible|for|of|this|the|out)\b|得分|分值|\P{L}/gu;
const LONGEST_LABEL = 250;

const maximumOf = (items: FormItem[]): number =>
  items.reduce((sum, item) => sum + (item.maxScore ?? NaN), 0);

/** Chinese labels are spaced out to fill their cell. */
const labelIn = (cell: string): string =>
  foldText(cell.slice(0, LONGEST_LABEL)).replace(/(?<=\p{sc=Han})\s+/gu, '');

/** Says "total", and besides that at most which group's. */
function isLabel(cell: string, group: string): boolean {
  const text = labelIn(cell);
  return (
    TOTAL.test(text) &&
    text.replace(TOTAL, ' ').replace(labelIn(group), ' ').replace(FILLER, '') === ''
  );
}

export const mayBeLabel = (cell: string): boolean =>
  TOTAL.test(labelIn(cell)) || /^sum:?$/.test(labelIn(cell));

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
  const sums = runs.filter(items => items.length > 1).map(maximumOf);
  // A spreadsheet's sum takes in the hidden rows.
  if (ENDS_AS_TOTAL.test(labelIn(text))) return sums.some(sum => numberIn(maxScore) >= sum);
  return mayBeLabel(text) && sums.some(sum => sum === numberIn(maxScore));
}
