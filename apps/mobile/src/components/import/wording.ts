import { countOf } from '@/utils/wording';
import type { Reading } from '@sprout/core';

interface Place {
  sheet?: string | null;
  line: number | null;
}

/** "Line 4", and in a file of several sheets "Maple, line 4". */
export function placeText({ sheet, line }: Place, reading: Reading | undefined): string {
  if (line === null) return `Sheet “${sheet}”`;
  return sheet && reading && reading.sheets.length > 1 ? `${sheet}, line ${line}` : `Line ${line}`;
}

/** A to Z, then AA, as a spreadsheet names its columns. */
export const columnLetters = (index: number): string =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** "1 sheet and 3 other rows left out", or nothing. */
export function leftOutText({ skipped }: Reading): string {
  const sheets = skipped.filter(({ line }) => line === null).length;
  const rows = skipped.length - sheets;
  const parts = [sheets > 0 && countOf(sheets, 'sheet'), rows > 0 && countOf(rows, 'other row')];
  return skipped.length > 0 ? `${parts.filter(Boolean).join(' and ')} left out` : '';
}
