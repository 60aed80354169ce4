import { CsvError, parse } from 'csv-parse/sync';

import {
  badFile,
  badLines,
  type Grid,
  HEADER_SEARCH_ROWS,
  MOST_COLUMNS,
  MOST_ROWS,
  type Row,
} from './table';
import { unguardFormula } from '../formula-guard';

const SEPARATORS = ['\t', ';', ','];
const UTF16_BY_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

const hasContent = (line: string): boolean => /[^\s,;]/.test(line);

const notText = (): Error =>
  badFile(
    'This file is neither UTF-8 text nor an XLSX workbook. Save it as “CSV UTF-8” or “Excel Workbook (.xlsx)” and try again.'
  );

function decode(bytes: Uint8Array): string {
  const encoding = UTF16_BY_MARK[Buffer.from(bytes.subarray(0, 2)).toString('hex')] ?? 'utf-8';
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw notText();
  }
  if (text.includes('\0')) throw notText();
  return text;
}

/** Throws if a row spans these lines only because a quotation mark was left open. */
function assertClosed(lines: string[], delimiter: string): void {
  parse(lines.join('\n'), { delimiter, trim: true });
}

function splitRows(source: string[], delimiter: string): Row[] {
  const rows: Row[] = [];
  let line = 1;
  try {
    parse(source.join('\n'), {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      ltrim: true,
      // A quotation mark inside a plain cell is text, as in: 12" ruler.
      relax_quotes: true,
      on_record: (cells, { lines }) => {
        if (lines > line) assertClosed(source.slice(line - 1, lines), delimiter);
        rows.push({
          line,
          hidden: false,
          mergedAcross: 0,
          cells: cells.slice(0, MOST_COLUMNS).map(cell => unguardFormula(cell).trim()),
        });
        line = lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badLines([{ line, message: 'A quotation mark opens here and is not closed' }]);
  }
  return rows.filter(row => row.cells.some(Boolean));
}

/** The separator that shows the most known headings, or else the one that is in the most lines. */
function separatorOf(lines: string[], knownIn: (cells: string[]) => number): string {
  const top = lines.filter(hasContent).slice(0, HEADER_SEARCH_ROWS);
  const unquoted = top.map(line => line.replace(/"[^"]*"/g, ''));
  const [best] = SEPARATORS.map(separator => ({
    separator,
    known: Math.max(1, ...top.map(line => knownIn(line.split(separator, MOST_COLUMNS)))),
    found: unquoted.filter(line => line.includes(separator)).length,
  }))
    .filter(({ known, found }) => known > 1 || found > top.length / 2)
    .sort((a, b) => b.known - a.known || b.found - a.found);
  return best?.separator ?? ',';
}

/** `knownIn` counts the headings that a row's cells would be known as. */
export function readText(bytes: Uint8Array, knownIn: (cells: string[]) => number): Grid {
  const lines = decode(bytes).split(/\r\n|\r|\n/);
  // Spreadsheets save thousands of rows of bare separators after the last real one.
  lines.length = lines.findLastIndex(hasContent) + 1;
  if (lines.length > MOST_ROWS) throw badFile(`A file may have at most ${MOST_ROWS} lines.`);
  // Excel's hint at the separator is no content.
  if (/^"?sep=."?$/i.test(lines[0] ?? '')) lines[0] = '';
  return { name: null, hidden: false, rows: splitRows(lines, separatorOf(lines, knownIn)) };
}
