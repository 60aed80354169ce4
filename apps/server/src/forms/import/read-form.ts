import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import {
  foldText,
  FORM_WORDS,
  type FormGroup,
  type FormItem,
  type FormKind,
  formRules,
  LIMITS,
  nameKey,
} from '@sprout/core';

import { type Header, readHeader } from './columns';
import { readText } from './read-text';
import { isZip, readWorkbook } from './read-workbook';
import { badLines, type Problem, type Row } from './table';

interface Entry {
  line: number;
  group: string;
  text: string;
  maxScore: string;
  guidance: string;
  /** Has cells past the header's last column. */
  overruns: boolean;
}

const TOTAL = /^((sub|grand)?-?total|sum|合计|总计|小计|总分):?$/;
/** 10, 10.0, 10,00, 1E+01 or "10 points". Not 1,000, which may mean a thousand. */
const NUMBER = /^(\+?\d+(?:[.,](?!000(?![\de]))\d+)?(?:e[+-]?\d+)?)\s?(?:pts?|points?|分)?$/;
const SPREADSHEET_ERROR = /^#(REF!|N\/A|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;

/** The rows under the header, without its repeats from further pages and without totals. */
function entriesUnder(header: Header, rows: Row[]): Entry[] {
  const headerKey = nameKey(header.cells.join('|'));
  return rows
    .filter(row => row.line > header.line && nameKey(row.cells.join('|')) !== headerKey)
    .map(({ line, cells }) => ({
      line,
      group: cells[header.group] ?? '',
      text: cells[header.text] ?? '',
      maxScore: cells[header.maxScore] ?? '',
      guidance: cells[header.guidance] ?? '',
      overruns: cells.slice(header.cells.length).some(Boolean),
      total: cells.some(cell => TOTAL.test(nameKey(cell))),
    }))
    .filter(entry => entry.group || entry.text || entry.maxScore || entry.guidance)
    .filter(entry => !entry.total || (entry.group && entry.text));
}

/** A row that only names the group of the rows under it. */
const isHeading = (entry: Entry, next: Entry | undefined): boolean =>
  Boolean(entry.group && !entry.text && !entry.maxScore && next?.text && !next.group);

/** What is wrong with a cell, if anything. `value` is what its text was read as. */
function check(label: string, rule: z.ZodType, shown: string, value: unknown = shown): string[] {
  if (SPREADSHEET_ERROR.test(shown)) return [`The ${label} shows the error ${shown}`];
  const issue = rule.safeParse(value).error?.issues[0];
  if (!issue) return [];
  if (shown === '') return [`The ${label} is missing`];
  const excerpt = shown.slice(0, 100).replace(/^(.{30}).+/su, '$1…');
  return [`The ${label} “${excerpt}” cannot be used. ${issue.message}`];
}

function itemProblems(entry: Entry, kind: FormKind, item: FormItem): string[] {
  if (entry.overruns) {
    return ['There are more cells than columns. Put text that holds a comma in quotation marks'];
  }
  return [
    ...check(FORM_WORDS[kind].item, formRules.text, entry.text),
    ...(kind === 'template'
      ? check('maximum score', formRules.maxScore, entry.maxScore, item.maxScore)
      : []),
    ...check('guidance', formRules.guidance, entry.guidance),
  ];
}

const itemOf = ({ text, guidance, maxScore }: Entry, kind: FormKind): FormItem => ({
  id: randomUUID(),
  text,
  ...(guidance && { guidance }),
  ...(kind === 'template' && {
    maxScore: Number(NUMBER.exec(foldText(maxScore))?.[1]?.replace(',', '.')),
  }),
});

/** The groups and items in a CSV or XLSX file, or a refusal that names every bad line. */
export async function readForm({
  kind,
  bytes,
}: {
  kind: FormKind;
  bytes: Uint8Array;
}): Promise<FormGroup[]> {
  const rows = isZip(bytes) ? await readWorkbook(bytes) : readText(bytes);
  const header = readHeader(rows, kind);
  const entries = entriesUnder(header, rows);
  const words = FORM_WORDS[kind];
  const groups = new Map<string, FormGroup>();
  const problems: Problem[] = [];
  let group: FormGroup | undefined;
  let count = 0;

  entries.forEach((entry, index) => {
    const report = (messages: string[]): void => {
      problems.push(...messages.map(message => ({ line: entry.line, message })));
    };
    // A blank or merged cell continues the group above it.
    if (entry.group || !group) report(check(words.group, formRules.name, entry.group));
    if (entry.group) {
      const key = nameKey(entry.group);
      if (!groups.has(key) && groups.size === LIMITS.formGroups) {
        report([`A ${words.form} may have at most ${LIMITS.formGroups} ${words.group}s`]);
      }
      group = groups.get(key) ?? { id: randomUUID(), name: entry.group, items: [] };
      groups.set(key, group);
    }
    if (isHeading(entry, entries[index + 1])) return;

    const item = itemOf(entry, kind);
    report(itemProblems(entry, kind, item));
    group?.items.push(item);
    if (++count === LIMITS.formItems + 1) {
      report([`A ${words.form} may have at most ${LIMITS.formItems} ${words.item}s`]);
    }
  });

  if (count === 0) {
    problems.push({ line: header.line, message: `There are no ${words.item}s under the header` });
  }
  if (problems.length > 0) throw badLines(problems);
  return [...groups.values()];
}
