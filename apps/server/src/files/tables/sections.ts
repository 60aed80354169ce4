import type { ImportChoices } from '@sprout/core';

import { rowKey } from './headings';
import { type Entry, NOTHING_READ, type Roles, type ListSection, type Skip } from './subject';
import { filledOf, type Row } from './table';
import { type Page, repeatsTop, rowsUnderHeader } from './tables';

const LINE_TO_WRITE_ON = /^_{3,}$/;

export function valuesIn<Role extends string>(
  { cells }: Row,
  roles: Roles<Role>
): Entry<Role>['values'] {
  const values: Entry<Role>['values'] = {};
  roles.forEach((role, at) => {
    if (role) values[role] ||= (cells[at] ?? '').replace(LINE_TO_WRITE_ON, '');
  });
  return values;
}

/** In a sheet of several lists, the rows that name them: each stands alone over a copy of the headings. */
function captionsOf({ rows, header }: Page): Row[] {
  const key = rowKey(header.rows[0]?.cells ?? []);
  const captions = rows.flatMap((row, at) => {
    const above = rows[at - 1];
    const captioned = above && filledOf(above).length === 1 && rowKey(row.cells) === key;
    return captioned ? [above] : [];
  });
  return new Set(captions.map(row => rowKey(row.cells))).size > 1 ? captions : [];
}

/** The rows under the headings that are one cell, merged across more columns than the row after it. */
function bannersOf(page: Page): Row[] {
  const repeats = repeatsTop(page);
  return rowsUnderHeader(page).filter(
    (row, at, rows) =>
      !row.hidden &&
      !repeats(row) &&
      filledOf(row).length === 1 &&
      row.mergedAcross > (rows[at + 1]?.mergedAcross ?? Infinity)
  );
}

interface Reader<Role extends string> {
  roles: Roles<Role>;
  groupRole: Role;
  choices: ImportChoices;
  skip: Skip;
}

/** A sheet's rows by their roles. Every other row is named through `skip`. */
export function sectionsOf<Role extends string>(
  page: Page,
  { roles, groupRole, choices, skip }: Reader<Role>
): ListSection<Role>[] {
  const { header } = page;
  const captions = new Set(
    roles.includes(groupRole) ? [] : [...captionsOf(page), ...bannersOf(page)]
  );
  const repeats = repeatsTop(page);
  const sections: ListSection<Role>[] = [];
  const start = (label: string | null): number =>
    sections.push({ label, captioned: sections.length > 0, headerLine: header.line, entries: [] });
  start(page.name);

  for (const row of page.rows.filter(each => !header.rows.includes(each))) {
    if (captions.has(row)) {
      start(filledOf(row).join(''));
      continue;
    }
    const entry = {
      ...row,
      sheet: page.name,
      key: `${page.id}:${row.line}`,
      values: valuesIn(row, roles),
      overruns: row.cells.slice(roles.length).some(Boolean),
    };
    if (row.line < header.line && skip(entry, 'It stands above the headings')) continue;
    if (repeats(row) && skip(entry, 'It repeats the top of the list')) continue;
    const blank = !entry.overruns && !Object.values(entry.values).some(Boolean);
    if (blank && skip(entry, NOTHING_READ)) continue;
    const unwanted = choices.rows?.[entry.key] === false;
    const leftOut =
      (unwanted || row.hidden) && skip(entry, unwanted ? 'You left it out' : 'The row is hidden');
    sections.at(-1)!.entries.push({ ...entry, leftOut });
  }
  return sections.filter(
    ({ entries }, at) => entries.length > 0 || (at === 0 && captions.size === 0)
  );
}
