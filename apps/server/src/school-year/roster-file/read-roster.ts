import {
  ageOn,
  type DateOrder,
  MOST_IMPORTED,
  nameField,
  nameKey,
  type Reading,
  type RosterColumn,
  type RosterRow,
} from '@sprout/core';

import { rosterSubject } from './columns';
import { dateIn, dateOrderOf } from './dates';
import { bestSpelling, classInLabel, nameIn, sexIn, tidied } from './words';
import { type ListFile, readList } from '../../files/tables/read-list';
import { type Entry, OVERRUN, type ListSection, type Skip } from '../../files/tables/subject';
import { badFile, badLines, excerpt } from '../../files/tables/table';

export interface RosterFile extends ListFile {
  dateOrder?: DateOrder | undefined;
  today: string;
  /** Every child on the roster, those who have left first. */
  children: { id: string; name: string; birthDate: string }[];
  classNames: string[];
}

type ClassedEntry = Entry<RosterColumn> & { className: string };

const OLDEST_AGE = 8;
const TOTAL = /^(total|count|合计|总计|小计|共计|共\d|总人数)/;

const identityOf = (name: string, birthDate: string): string => `${birthDate} ${nameKey(name)}`;

function ageFault(birthDate: string, today: string): string | undefined {
  if (birthDate > today) return 'is in the future';
  const { years } = ageOn(birthDate, today);
  return years > OLDEST_AGE ? `would make the child ${years} years old` : undefined;
}

const isTotal = ({ cells, values }: Entry<RosterColumn>): boolean =>
  !/\d\D+\d+\D+\d|\d{5}/.test(values.birthDate ?? '') &&
  cells.some(cell => TOTAL.test(nameKey(cell)));

/** The rows that should each hold a child. A blank or merged cell continues the class above it. */
function childEntries({ label, entries }: ListSection<RosterColumn>, skip: Skip): ClassedEntry[] {
  let className = entries.some(({ values }) => values.className) ? '' : classInLabel(label);
  return entries.flatMap((entry, at) => {
    if (isTotal(entry) && (entry.leftOut || skip(entry, 'It is a total'))) return [];
    const { className: written = '', ...child } = entry.values;
    className = tidied(written) || className;
    const namesClass = !Object.values(child).some(Boolean);
    if (entry.leftOut || (namesClass && entries[at + 1]?.values.className === '')) return [];
    return namesClass && skip(entry, 'It names only a class') ? [] : [{ ...entry, className }];
  });
}

/** Gives each class one spelling: the kindergarten's own, or else the file's best. */
function classSpeller(
  entries: ClassedEntry[],
  classNames: string[]
): (name: string) => string | null {
  const spellings = new Map<string, string>();
  for (const { className } of entries) {
    const key = nameKey(className);
    spellings.set(key, bestSpelling([spellings.get(key) ?? className, className]) ?? className);
  }
  for (const name of classNames) spellings.set(nameKey(name), name);
  return name => spellings.get(nameKey(name)) || null;
}

function nameFault(label: string, name: string): string | undefined {
  const issue = nameField.safeParse(name).error?.issues[0];
  if (/^#[A-Z/0]+[!?]?$/.test(name)) return `The ${label} shows the error ${name}`;
  return (
    issue && (name ? `The ${label} cannot be used. ${issue.message}` : `The ${label} is missing`)
  );
}

function rowsOf(
  entries: ClassedEntry[],
  { today, children, classNames, dateOrder }: RosterFile
): RosterRow[] {
  const order =
    dateOrder ??
    dateOrderOf(
      entries.map(({ values }) => values.birthDate ?? ''),
      day => !ageFault(day, today)
    );
  const spelled = classSpeller(entries, classNames);
  const stored = new Map(
    children.map(child => [identityOf(child.name, child.birthDate), child.id])
  );
  const earlier = new Map<string, ClassedEntry>();

  return entries.map(entry => {
    const { sheet, line, className, values } = entry;
    const { birthDate: written = '', sex: sexWord = '' } = values;
    const [name, date, sex] = [nameIn(values), dateIn(written, order), sexIn(sexWord)];
    const birthDate = 'day' in date ? date.day : null;
    const identity = identityOf(name, birthDate ?? '');
    const [childId = null, twin] = [stored.get(identity), earlier.get(identity)];
    const dateFault = 'day' in date ? !childId && ageFault(date.day, today) : date.fault;
    const problem =
      [
        entry.overruns && OVERRUN,
        nameFault('name', name),
        !written && 'The birth date is missing',
        dateFault && `The birth date “${excerpt(written)}” ${dateFault}`,
        !sex && `“${excerpt(sexWord)}” is not known as a sex. Write F or M, or nothing`,
        className && nameFault('class', className),
        twin && `It repeats line ${twin.line}${twin.sheet === sheet ? '' : ` of “${twin.sheet}”`}`,
      ].find(Boolean) || null;
    if (!problem) earlier.set(identity, entry);
    return {
      sheet,
      line,
      name,
      birthDate,
      sex: sex ?? 'unspecified',
      className: spelled(className),
      childId,
      problem,
    };
  });
}

/** The children in a CSV or XLSX file. A bad row is answered with its problem, and refuses no other. */
export const readRoster = (file: RosterFile): Promise<Reading & { rows: RosterRow[] }> =>
  readList(file, rosterSubject, (sections, skip) => {
    const entries = sections.flatMap(section => childEntries(section, skip));
    if (entries.length > MOST_IMPORTED)
      throw badFile(`A file may hold at most ${MOST_IMPORTED} children.`);
    if (entries.length === 0) {
      throw badLines([
        { line: sections[0]?.headerLine || 1, message: 'There are no children under the header' },
      ]);
    }
    return { rows: rowsOf(entries, file) };
  });
