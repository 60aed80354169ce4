import { foldText, nameKey } from '@sprout/core';

/** 10, 10.0, 10,00, 1E+01 or "10 points". Not 1,000, which may mean a thousand. */
const NUMBER = /^(\+?\d+(?:[.,](?!000(?![\de]))\d+)?(?:e[+-]?\d+)?)\s?(?:pts?|points?|分)?$/;
/** 7, 1.1, 2-3, 4b, (5), A1 or QA1.2. */
const NUMBERING = /^\(?([a-z]{1,3}[ .-]?)?[1-9]\d{0,2}([.,-]\d{1,3})*[a-z]?[.)、]?$/;
const MARKED = /^(y|yes|x|true|1|critical|是|关键|[✓✔√★*!●])$/;
const UNMARKED = /^(n|no|false|0|否|[-–—/])?$/;

/** NaN if it is no number. */
export const numberIn = (cell: string): number =>
  Number(NUMBER.exec(foldText(cell))?.[1]?.replace(',', '.'));

export const isNumbering = (cell: string): boolean =>
  cell.length < 20 && NUMBERING.test(foldText(cell));

/** Whether a cell says yes or no. Undefined if it says something else. */
export function markIn(cell: string): boolean | undefined {
  const word = nameKey(cell);
  return MARKED.test(word) || (UNMARKED.test(word) ? false : undefined);
}

export const isDash = (cell: string): boolean => /^[-–—/]$/.test(cell);

export const isSpreadsheetError = (cell: string): boolean =>
  /^#(REF!|N\/A|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/.test(cell);
