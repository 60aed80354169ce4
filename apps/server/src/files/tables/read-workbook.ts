import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

import { ApiError, LIMITS } from '@sprout/core';

import { appearanceOf } from './appearance';
import { showingValues } from './shown-values';
import { badFile, type Grid, MOST_COLUMNS } from './table';
import { assertModest, assertQuickToParse, tooBig } from './workbook-limits';

/** Deflate packs at most about 1,000 to 1, so one slice unpacks to 4 MB at worst. */
const SLICE_BYTES = 4096;
const MOST_PARTS = 1000;

export const isZip = (bytes: Uint8Array): boolean =>
  Buffer.from(bytes.subarray(0, 4)).toString('hex') === '504b0304';

/** The XML parts by path. Bytes are counted as they unpack, since a stated size may be false. */
function unpack(bytes: Uint8Array): Map<string, string> {
  const parts = new Map<string, string>();
  let count = 0;
  let unpacked = 0;
  const unzip = new Unzip(file => {
    if (++count > MOST_PARTS) throw tooBig(`${MOST_PARTS} parts`);
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, final) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > LIMITS.importUnpackedBytes) {
        const limit = LIMITS.importUnpackedBytes / 2 ** 20;
        throw new ApiError('too_large', `A workbook may unpack to at most ${limit} MB.`);
      }
      if (!/\.(xml|rels)$/.test(file.name)) return;
      chunks.push(chunk);
      if (final) parts.set(file.name, Buffer.concat(chunks).toString());
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    unzip.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
  }
  return parts;
}

function textOf(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'boolean' ? String(value).toUpperCase() : String(value ?? '');
}

async function readGrids(bytes: Uint8Array, exactDates: boolean): Promise<Grid[]> {
  const parts = unpack(bytes);
  assertQuickToParse(parts.values());
  const show = showingValues(
    parts.get('xl/workbook.xml') ?? '',
    parts.get('xl/styles.xml') ?? '',
    exactDates
  );
  const appearances = appearanceOf(parts);
  const sheetParts = [...parts].filter(([, xml]) => xml.includes('sheetData'));
  assertModest(sheetParts.map(([, xml]) => xml));
  for (const [path, xml] of sheetParts) parts.set(path, show(xml));

  const files = Object.fromEntries([...parts].map(([path, xml]) => [path, Buffer.from(xml)]));
  const sheets = await readExcelFile(Buffer.from(zipSync(files, { level: 0 })));
  return sheets.map(({ sheet: name, data = [] }, at) => {
    const { hidden, hiddenLines, mergedAcross } = appearances[at]!;
    const rows = data.flatMap((values, index) => {
      if (values.every(value => value === null)) return [];
      const [line, cells] = [index + 1, values.slice(0, MOST_COLUMNS).map(textOf)];
      const row = {
        line,
        cells,
        hidden: hiddenLines.has(line),
        mergedAcross: mergedAcross.get(line) ?? 0,
      };
      return cells.some(Boolean) ? [row] : [];
    });
    return { name, hidden, rows };
  });
}

/** Every sheet, with its cells as Excel shows them. With `exactDates`, a date is YYYY-MM-DD. */
export const readWorkbook = (bytes: Uint8Array, exactDates: boolean): Promise<Grid[]> =>
  readGrids(bytes, exactDates).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    throw badFile(
      'This file is damaged, or is not an XLSX workbook. Save it again as .xlsx or CSV.'
    );
  });
