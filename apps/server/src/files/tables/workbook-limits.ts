import { type ApiError, LIMITS } from '@sprout/core';

import { badFile, MOST_COLUMNS, MOST_ROWS, type Row } from './table';

/** The reader fills in every empty cell up to a sheet's last row and column. */
const MOST_CELLS = MOST_ROWS * MOST_COLUMNS * 4;
const MOST_FILLED_CELLS = 100_000;
/** Empty rows that are only formatted count here too. */
const MOST_SHEET_ROWS = MOST_ROWS * 10;
const MOST_ELEMENTS = 400_000;
/** The reader scans an unfinished text or tag again at every step, and on a long one never ends. */
const LONGEST_PIECE = 300_000;

/** A text, comment, CDATA section, instruction or tag. */
const PIECE =
  /[^<]+|<!--.*?-->|<!\[CDATA\[.*?\]\]>|<\?.*?\?>|<(?![!?])[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*>/gsy;

export const tooBig = (limit: string): ApiError =>
  badFile(`A workbook may have at most ${limit}. Copy the list alone into a new one.`);

/** Refuses XML that would take seconds to parse. Rows and cells need not state their place, so they are counted. */
export function assertQuickToParse(parts: Iterable<string>): void {
  let elements = 0;
  let rows = 0;
  for (const xml of parts) {
    let length = 0;
    for (const [piece] of xml.matchAll(PIECE)) {
      length += piece.length;
      if (piece.length > LONGEST_PIECE) throw tooBig(`${LONGEST_PIECE} characters in one place`);
      if (piece[0] !== '<' || piece[1] === '/') continue;
      if (++elements > MOST_ELEMENTS) throw tooBig(`${MOST_FILLED_CELLS} cells`);
      if (/^<(\w+:)?row\b/.test(piece) && ++rows > MOST_SHEET_ROWS)
        throw tooBig(`${MOST_ROWS} rows`);
    }
    if (length < xml.length) throw new SyntaxError('The XML is malformed');
  }
}

export const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Refuses, before they are read, sheets that would take seconds or gigabytes to read. */
export function assertModest(sheets: string[]): void {
  let area = 0;
  let filled = 0;
  for (const sheet of sheets) {
    let rows = 0;
    let columns = 1;
    for (const [tag, letters = '', row] of sheet.matchAll(
      /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,200}/g
    )) {
      rows = Math.max(rows, Number(row));
      if (letters === '' || tag.endsWith('/')) continue;
      columns = Math.max(columns, columnNumber(letters));
      if (++filled > MOST_FILLED_CELLS) throw tooBig(`${MOST_FILLED_CELLS} filled cells`);
    }
    if (rows > MOST_SHEET_ROWS) throw tooBig(`${MOST_ROWS} rows`);
    area += rows * columns;
  }
  if (area > MOST_CELLS) throw tooBig(`${MOST_ROWS} rows and ${MOST_COLUMNS} columns`);
}

/** For the rows of all the sheets that are read. */
export function assertShortEnough(rows: Row[]): void {
  if (rows.length > MOST_ROWS) throw tooBig(`${MOST_ROWS} rows`);
  // A workbook stores a repeated text once, so its size does not bound what its cells hold.
  const length = rows.flatMap(row => row.cells).reduce((sum, cell) => sum + cell.length, 0);
  if (length > LIMITS.importBytes) throw tooBig(`${LIMITS.importBytes} characters`);
}
