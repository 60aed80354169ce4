import { Zip } from 'fflate';

import { DAY_MS } from '@sprout/core';

import { fixedParts, openPart, sheetPath, STYLE, xmlText } from './parts';
import { addZipPart } from './zip-part';
import { inBatches } from '../../db/batches';
import { rowBatches, shownText, type Cell, type LongWorksheet } from '../table';

const COLUMN_WIDTH = { least: 10, most: 60 };
const EXCEL_DAY_ZERO = Date.parse('1899-12-30');
const EXCEL_COLUMNS = 16_384;
/** Those that say what a row is about, which each further part of a wide sheet starts with. */
const REPEATED_COLUMNS = 8;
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

const endOfNumber = (style: number, value: number): string => `s="${style}"><v>${value}</v></c>`;

/** Nearly every cell of a long export is a score, so theirs are written once. */
const SCORE_ENDS = Array.from({ length: 101 }, (_, score) => endOfNumber(STYLE.number, score));

/** A cell's style, type and value: all that follows its address. */
function cellEnd(cell: NonNullable<Cell>, isHeader: boolean, strings: Strings): string {
  if (typeof cell === 'number') return SCORE_ENDS[cell] ?? endOfNumber(STYLE.number, cell);
  if (typeof cell === 'string') {
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return `s="${isHeader ? STYLE.header : STYLE.text}" t="s"><v>${strings.get(cell)}</v></c>`;
  }
  return 'date' in cell
    ? endOfNumber(STYLE.date, (Date.parse(cell.date) - EXCEL_DAY_ZERO) / DAY_MS)
    : endOfNumber(STYLE.decimal, cell.decimal);
}

/** A sheet of the file, and which of its source's columns it shows. */
interface Band {
  name: string;
  columns: number[];
}

/** A sheet that is too wide for Excel goes on in further ones. */
function bandsOf({ name, header }: LongWorksheet): Band[] {
  const all = header.map((_, column) => column);
  if (all.length <= EXCEL_COLUMNS) return [{ name, columns: all }];
  const repeated = all.splice(0, REPEATED_COLUMNS);
  return inBatches(all, EXCEL_COLUMNS - REPEATED_COLUMNS).map((columns, at) => ({
    name: at === 0 ? name : `${name.slice(0, 25)} (${at + 1})`,
    columns: [...repeated, ...columns],
  }));
}

function openingXml({ columns }: Band, firstRows: Cell[][]): string {
  const widths = columns.map(
    (column, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${columnWidth(firstRows, column)}" customWidth="1"/>`
  );
  return `${openPart('worksheet')}${FROZEN_HEADER}<cols>${widths.join('')}</cols><sheetData>`;
}

function rowsXml({ columns }: Band, rows: Cell[][], linesBefore: number, strings: Strings): string {
  const openings = columns.map((_, at) => `<c r="${columnName(at)}`);
  const lines = rows.map((row, index) => {
    const line = linesBefore + index + 1;
    const afterName = `${line}" `;
    let xml = `<row r="${line}">`;
    columns.forEach((column, at) => {
      const cell = row[column] ?? null;
      if (cell !== null) xml += openings[at] + afterName + cellEnd(cell, line === 1, strings);
    });
    return `${xml}</row>`;
  });
  return lines.join('');
}

/**
 * Compresses rows as they come, so memory follows the size of the file and not its number of cells.
 * Spreadsheet libraries that build the whole sheet first run a job out of memory on a long export.
 */
export function writeWorkbook(sheets: LongWorksheet[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const addWhole = (path: string, xml: string): void => {
    const part = addZipPart(zip, path);
    part.write(xml);
    part.end();
  };
  const names = sheets.flatMap(bandsOf).map(band => band.name);
  for (const [path, xml] of Object.entries(fixedParts(names))) addWhole(path, xml);

  const strings: Strings = new Map();
  let written = 0;
  for (const sheet of sheets) {
    const parts = bandsOf(sheet).map(band => ({
      band,
      part: addZipPart(zip, `xl/${sheetPath(written++)}`),
    }));
    let lines = 0;
    for (const rows of rowBatches(sheet)) {
      for (const { band, part } of parts)
        part.write(
          (lines === 0 ? openingXml(band, rows) : '') + rowsXml(band, rows, lines, strings)
        );
      lines += rows.length;
    }
    for (const { part } of parts) {
      part.write('</sheetData></worksheet>');
      part.end();
    }
  }
  const texts = Array.from(
    strings.keys(),
    text => `<si><t xml:space="preserve">${xmlText(text)}</t></si>`
  );
  addWhole('xl/sharedStrings.xml', `${openPart('sst')}${texts.join('')}</sst>`);
  zip.end();
  return Buffer.concat(chunks);
}
