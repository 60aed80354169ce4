import { stringify } from 'csv-stringify/sync';

import type { FileData } from '@sprout/core';

import { fileName } from './file-name';
import { guardFormula } from './formula-guard';
import { rowBatches, shownText, type Cell, type LongWorksheet } from './table';
import { SPREADSHEET_TYPE } from './workbook/parts';
import { writeWorkbook } from './workbook/write-workbook';

export type { Cell, LongWorksheet, Worksheet } from './table';

export interface TableExport {
  /** The file's name, without its extension. */
  title: string;
  format: 'xlsx' | 'csv';
  /** A CSV file holds only the first. */
  sheets: [LongWorksheet, ...LongWorksheet[]];
}

const csvText = (cell: Cell): string =>
  typeof cell === 'string' ? guardFormula(cell) : shownText(cell);

function writeCsv(sheet: LongWorksheet): Uint8Array {
  const chunks = Array.from(rowBatches(sheet), (rows, at) => {
    const records = rows.map(row => row.map(csvText));
    // Quoting the other separators too keeps a cell whole where Excel splits on those.
    return Buffer.from(
      stringify(records, { bom: at === 0, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ })
    );
  });
  return Buffer.concat(chunks);
}

export async function exportTable({ title, format, sheets }: TableExport): Promise<FileData> {
  const name = fileName(title, format);
  return format === 'csv'
    ? { name, bytes: writeCsv(sheets[0]), contentType: 'text/csv; charset=utf-8' }
    : { name, bytes: writeWorkbook(sheets), contentType: `${SPREADSHEET_TYPE}.sheet` };
}
