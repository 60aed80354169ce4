import type { FormColumn } from '@sprout/core';

import { isNumbering } from './cells';
import type { Entry } from '../../files/tables/subject';

type FormEntry = Entry<FormColumn>;

const partsOf = (entry: FormEntry): string[] => entry.values.number?.match(/\d+|\p{L}+/gu) ?? [];

/** 1 leads to 1.1, and A to A1. */
function leadsTo(entry: FormEntry, next: FormEntry): boolean {
  const [own, following] = [partsOf(entry), partsOf(next)];
  return (
    own.length > 0 &&
    following.length > own.length &&
    own.every((part, at) => part === following[at])
  );
}

/** The words of a row that has nothing else, but perhaps a number. */
function loneWords({ cells, values }: FormEntry): string | undefined {
  const words = cells.filter(
    cell => cell && !(cell === values.number && (isNumbering(cell) || cell.length < 3))
  );
  return words.length === 1 ? words[0] : undefined;
}

/** In a list without a column for the group, the rows that name one, each with that name. */
export function groupHeadings(entries: FormEntry[]): Map<FormEntry, string> {
  const lacksMaximum = (entry: FormEntry | undefined): boolean => entry?.values.maxScore === '';
  // A list that starts with an item has no headings, and there a missing maximum is a mistake.
  const headed = lacksMaximum(entries[0]) && entries.some(entry => entry.values.maxScore);
  const headings = new Map<FormEntry, string>();
  entries.forEach((entry, at) => {
    const [name, next] = [loneWords(entry), entries[at + 1]];
    if (!name || !next?.values.text || entry.values.group !== undefined) return;
    const besideItems = entry.values.text === '' && entry.cells.findIndex(Boolean) === 0;
    if (besideItems || leadsTo(entry, next) || (headed && !lacksMaximum(next)))
      headings.set(entry, name);
  });
  return headings;
}
