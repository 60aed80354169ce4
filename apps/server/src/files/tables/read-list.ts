import { ApiError, type ImportChoices, type Reading, type Skipped } from '@sprout/core';

import { choosePages } from './choose-pages';
import { knownCount } from './headings';
import { readText } from './read-text';
import { isZip, readWorkbook } from './read-workbook';
import { sectionsOf } from './sections';
import type { ListSection, Skip, Subject } from './subject';
import { badFile, badLines, rowExcerpt } from './table';
import { describeTable, pagesOf, tablesOf } from './tables';
import { assertShortEnough } from './workbook-limits';

export interface ListFile {
  bytes: Uint8Array;
  choices?: ImportChoices | undefined;
}

/** By sheet, and then by line. A key is a sheet's id, followed for a row by its line. */
const inFileOrder = (skipped: Skipped[]): Skipped[] =>
  skipped.toSorted((a, b) => parseInt(a.key) - parseInt(b.key) || (a.line ?? 0) - (b.line ?? 0));

/**
 * Reads a CSV or XLSX file as a list of some subject, and hands its rows to `interpret`.
 * Its answer, and the details of its refusal, gain an account of how the file was understood.
 */
export async function readList<Role extends string, Result>(
  { bytes, choices = {} }: ListFile,
  subject: Subject<Role>,
  interpret: (sections: ListSection<Role>[], skip: Skip) => Result
): Promise<Result & Reading> {
  const grids = isZip(bytes)
    ? await readWorkbook(bytes, subject.exactDates ?? false)
    : [readText(bytes, cells => knownCount(cells, subject.named))];
  const pages = pagesOf(grids, subject, choices);
  if (pages.length === 0) throw badLines([{ line: 1, message: 'The file is empty' }]);
  const { reasons, versions } = choosePages(pages, subject, choices);
  const read = pages.filter(page => !reasons.has(page));
  assertShortEnough(read.flatMap(page => page.rows));
  const tables = tablesOf(read, subject, choices);

  const skipped = [...reasons].map(([{ id, name, rows }, reason]): Skipped => ({
    sheet: name,
    line: null,
    reason,
    text: rowExcerpt(rows[0]!),
    key: String(id),
  }));
  const skip: Skip = (row, reason) => {
    const { sheet, line, key } = row;
    if (choices.rows?.[key]) return false;
    skipped.push({ sheet, line, reason, text: rowExcerpt(row), key });
    return true;
  };
  const reading = (): Reading => ({
    skipped: inFileOrder(skipped),
    sheets: pages.map(page => ({ id: page.id, name: page.name, read: !reasons.has(page) })),
    versions,
    tables: tables.map(describeTable),
  });

  try {
    if (read.length === 0) throw badFile('Every sheet is hidden or left out. Put one back.');
    for (const {
      doubt,
      pages: [first],
    } of tables) {
      if (doubt) throw badLines([{ line: first.header.line || 1, message: doubt }], 'columns');
    }
    const sections = read.flatMap(page => {
      const { roles } = tables.find(table => table.id === page.tableId)!;
      return sectionsOf(page, { roles, groupRole: subject.groupRole, choices, skip });
    });
    return { ...interpret(sections, skip), ...reading() };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(error.code, error.message, { ...error.details, ...reading() });
  }
}
