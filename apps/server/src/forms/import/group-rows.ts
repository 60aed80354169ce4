import type { FormColumn } from '@sprout/core';

import { isNumbering } from './cells';
import type { Entry } from '../../files/tables/subject';
import { filledOf } from '../../files/tables/table';

type FormEntry = Entry<FormColumn>;

/** A row that stands where an item would, and names the group or the middle level of those under it. */
export interface Heading {
  role: 'group' | 'subgroup';
  name: string;
  /** Holds more than its name, such as the sum of its items. */
  saysMore: boolean;
}

const partsOf = ({ values: { number = '' } }: FormEntry): string[] =>
  isNumbering(number) ? (number.match(/\d+|\p{L}+/gu) ?? []) : [...number.slice(0, 1)];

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
  const words = filledOf({ cells }).filter(
    cell => cell !== values.number || !(values.text && (isNumbering(cell) || cell.length < 3))
  );
  return words.length === 1 ? words[0] : undefined;
}

const isInCapitals = (text: string): boolean => /\p{Lu}{3}/u.test(text) && !/\p{Ll}/u.test(text);

/** How a heading is set off from its items: in capitals, with a colon, or in a column of its own. */
function standsOut(entry: FormEntry, name: string, next: FormEntry): boolean {
  const besideItems = entry.values.text === '' && entry.cells.findIndex(Boolean) === 0;
  const louder = isInCapitals(name) && !isInCapitals(next.values.text ?? '');
  return besideItems || louder || /[:：]$/.test(name);
}

/** The headings among a list's rows. Where a column holds the group, only numbering shows one. */
export function headingsAmong(entries: FormEntry[]): Map<FormEntry, Heading> {
  const [first, second] = entries;
  if (!first || !second) return new Map();
  const hasGroups = first.values.group !== undefined;
  const isBarer = (entry: FormEntry, next: FormEntry): boolean =>
    filledOf(entry).length < filledOf(next).length;
  // Only in a list that starts with a heading is a bare row one too. Elsewhere it is an item that lacks something.
  const startsBare = loneWords(first) !== undefined && isBarer(first, second);
  const afterGap = (at: number): boolean =>
    entries[at]!.line > (entries[at - 1]?.line ?? Infinity) + 1;
  const inBlocks = entries.some((entry, at) => afterGap(at) && loneWords(entry));

  const headings = new Map<FormEntry, Heading>();
  let groupDepth = hasGroups ? 0 : Infinity;
  entries.forEach((entry, at) => {
    const [name, next] = [loneWords(entry), entries[at + 1]];
    if (!next?.values.text) return;
    if (entry.values.text && leadsTo(entry, next)) {
      const depth = partsOf(entry).length;
      groupDepth = Math.min(groupDepth, depth);
      const { text, maxScore, guidance } = entry.values;
      headings.set(entry, {
        role: depth > groupDepth ? 'subgroup' : 'group',
        name: text,
        saysMore: Boolean(maxScore || guidance),
      });
    } else if (name && !hasGroups) {
      const bare =
        startsBare &&
        isBarer(entry, next) &&
        (Boolean(next.values.maxScore) || (inBlocks && (at === 0 || afterGap(at))));
      if (bare || standsOut(entry, name, next))
        headings.set(entry, {
          role: 'group',
          name: name.replace(/\s*[:：]$/, ''),
          saysMore: false,
        });
    }
  });
  return headings;
}
