import { Zip, ZipDeflate } from 'fflate';

import { daysBetween } from '@sprout/core';

import { fixedParts, openPart, sheetPath, STYLE, xmlText } from './parts';
import { rowBatches, shownText, type Cell, type LongSheet } from '../table';

const COLUMN_WIDTH = { least: 10, most: 60 };
const EXCEL_DAY_ZERO = '1899-12-30';
const FROZEN_HEADER =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** Each distinct text with its number, in order. */
type Strings = Map<string, number>;

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** In characters, of which a Chinese one is as wide as two. */
function columnWidth(rows: Cell[][], column: number): number {
  const longest = rows.reduce((most, row) => {
    const text = shownText(row[column] ?? null);
    return Math.max(most, text.length + (text.match(/\p{Script=Han}/gu)?.length ?? 0));
  }, COLUMN_WIDTH.least);
  return Math.min(COLUMN_WIDTH.most, longest + 2);
}

/** A cell's style, type and value: what follows its address. */
function cellContent(cell: NonNullable<Cell>, isHeader: boolean, strings: Strings): string {
  if (typeof cell === 'number') return `s="${STYLE.number}"><v>${cell}`;
  if (typeof cell === 'string') {
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return `s="${isHeader ? STYLE.header : STYLE.text}" t="s"><v>${strings.get(cell)}`;
  }
  return 'date' in cell
    ? `s="${STYLE.date}"><v>${daysBetween(EXCEL_DAY_ZERO, cell.date)}`
    : `s="${STYLE.decimal}"><v>${cell.decimal}`;
}

function* sheetXml(sheet: LongSheet, strings: Strings): Generator<string> {
  const names = sheet.header.map((_, column) => columnName(column));
  let line = 0;
  for (const rows of rowBatches(sheet)) {
    if (line === 0) {
      const widths = names.map(
        (_, at) =>
          `<col min="${at + 1}" max="${at + 1}" width="${columnWidth(rows, at)}" customWidth="1"/>`
      );
      yield `${openPart('worksheet')}${FROZEN_HEADER}<cols>${widths.join('')}</cols><sheetData>`;
    }
    let xml = '';
    for (const row of rows) {
      xml += `<row r="${++line}">`;
      names.forEach((name, column) => {
        const cell = row[column] ?? null;
        if (cell !== null)
          xml += `<c r="${name}${line}" ${cellContent(cell, line === 1, strings)}</v></c>`;
      });
      xml += '</row>';
    }
    yield xml;
  }
  yield '</sheetData></worksheet>';
}

/**
 * Compresses rows as they come, so memory follows the size of the file and not its number of cells.
 * Spreadsheet libraries that build the whole sheet first run a job out of memory on a long export.
 */
export function writeWorkbook(sheets: LongSheet[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const addPart = (path: string, pieces: Iterable<string>): void => {
    const part = new ZipDeflate(path, { level: 3 });
    zip.add(part);
    for (const piece of pieces) part.push(Buffer.from(piece));
    part.push(new Uint8Array(0), true);
  };

  const strings: Strings = new Map();
  for (const [path, xml] of Object.entries(fixedParts(sheets.map(sheet => sheet.name))))
    addPart(path, [xml]);
  sheets.forEach((sheet, at) => addPart(`xl/${sheetPath(at)}`, sheetXml(sheet, strings)));
  const texts = Array.from(
    strings.keys(),
    text => `<si><t xml:space="preserve">${xmlText(text)}</t></si>`
  );
  addPart('xl/sharedStrings.xml', [openPart('sst'), texts.join(''), '</sst>']);
  zip.end();
  return Buffer.concat(chunks);
}
