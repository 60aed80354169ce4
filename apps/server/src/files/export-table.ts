import { stringify } from 'csv-stringify/sync';
import writeExcelFile, { type Cell as ExcelCell } from 'write-excel-file/node';

import type { FileData } from '@sprout/core';

import { fileName } from './file-name';
import { guardFormula } from './formula-guard';

/** Text, a number, nothing, a calendar date (`YYYY-MM-DD`), or a figure shown with one decimal. */
export type Cell = string | number | null | { date: string } | { decimal: number };

export interface Sheet {
  /** At most 31 characters and none of `[]/\:*?`, so never a name that a user typed. */
  name: string;
  header: string[];
  rows: Cell[][];
}

export interface TableExport {
  /** The file's name, without its extension. */
  title: string;
  format: 'xlsx' | 'csv';
  /** A CSV file holds only the first. */
  sheets: [Sheet, ...Sheet[]];
}

const COLUMN_WIDTH = { least: 10, most: 60 };

/** Excel writes what XML cannot hold as `_x0007_`, so text that looks like that is escaped too. */
const NEEDS_ESCAPE = /_(?=x[\da-f]{4}_)|(?![\t\n])[\p{Cc}\uFFFD-\uFFFF]/giu;

function csvText(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return guardFormula(cell);
  if (typeof cell === 'number') return String(cell);
  return 'date' in cell ? cell.date : cell.decimal.toFixed(1);
}

function excelText(text: string): { value: string; type: StringConstructor; format: string } {
  const value = text.replace(
    NEEDS_ESCAPE,
    char => `_x${char.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`
  );
  return { value, type: String, format: '@' };
}

function excelCell(cell: Cell): ExcelCell {
  if (cell === null) return null;
  const alignVertical = 'top';
  if (typeof cell === 'string') return { ...excelText(cell), wrap: true, alignVertical };
  if (typeof cell === 'number') return { value: cell, alignVertical };
  return 'date' in cell
    ? { value: new Date(`${cell.date}T00:00:00Z`), format: 'yyyy-mm-dd', alignVertical }
    : { value: cell.decimal, format: '0.0', alignVertical };
}

/** In characters, of which a Chinese one is as wide as two. */
function columnWidth({ header, rows }: Sheet, column: number): number {
  const longest = [header, ...rows].reduce((most, row) => {
    const text = csvText(row[column] ?? null);
    return Math.max(most, text.length + (text.match(/\p{Script=Han}/gu)?.length ?? 0));
  }, COLUMN_WIDTH.least);
  return Math.min(COLUMN_WIDTH.most, longest + 2);
}

export async function exportTable({ title, format, sheets }: TableExport): Promise<FileData> {
  const name = fileName(title, format);
  if (format === 'csv') {
    const records = [sheets[0].header, ...sheets[0].rows].map(row => row.map(csvText));
    // Quoting the other separators too keeps a cell whole where Excel splits on those.
    const text = stringify(records, {
      bom: true,
      record_delimiter: 'windows',
      quoted_match: /[;\t\r\n]/,
    });
    return { name, bytes: Buffer.from(text), contentType: 'text/csv; charset=utf-8' };
  }
  const workbook = sheets.map(sheet => ({
    sheet: sheet.name,
    stickyRowsCount: 1,
    columns: sheet.header.map((_, column) => ({ width: columnWidth(sheet, column) })),
    data: [
      sheet.header.map(text => ({ ...excelText(text), fontWeight: 'bold' as const, wrap: true })),
      ...sheet.rows.map(row => row.map(excelCell)),
    ],
  }));
  return {
    name,
    bytes: await writeExcelFile(workbook).toBuffer(),
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  };
}
