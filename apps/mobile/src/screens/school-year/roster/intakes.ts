import {
  type AgeBand,
  compareNames,
  daysBetween,
  nameKey,
  type RosterRow,
  type SchoolClass,
} from '@sprout/core';

export type NewChild = RosterRow & { birthDate: string };

/** The children to add whom the file puts in one class. */
export interface Intake {
  /** Empty where the file names none. */
  className: string;
  children: NewChild[];
  /** The class that they go into, `NEW_CLASS`, or undefined while the user has to say. */
  target: string | undefined;
  /** For a new class. */
  ageBand: AgeBand;
}

export type IntakeChoices = Map<string, Partial<Pick<Intake, 'target' | 'ageBand'>>>;

export const NEW_CLASS = 'new';
const YEAR_DAYS = 365.25;

export const isNewChild = (row: RosterRow): row is NewChild =>
  row.problem === null && row.childId === null;

/** A class's middle child starts its year aged about 3½, 4½ or 5½, and rosters come a little earlier. */
function bandFitting(birthDates: string[], today: string): AgeBand {
  const ages = birthDates.map(day => daysBetween(day, today) / YEAR_DAYS).sort((a, b) => a - b);
  const middle = ages[Math.floor(ages.length / 2)] ?? 0;
  if (middle < 4.2) return 'small';
  return middle < 5.2 ? 'middle' : 'large';
}

function targetFor(className: string, classes: SchoolClass[]): string | undefined {
  const [only, another] = classes.filter(each => nameKey(each.name) === nameKey(className));
  if (className === '' || another) return undefined;
  return only?.id ?? NEW_CLASS;
}

/** `classes` are those in use. */
export function intakesOf(
  rows: RosterRow[],
  classes: SchoolClass[],
  choices: IntakeChoices,
  today: string
): Intake[] {
  const added = rows.filter(isNewChild);
  const classNames = [...new Set(added.map(row => row.className ?? ''))].sort(compareNames);
  return classNames.map(className => {
    const children = added.filter(row => (row.className ?? '') === className);
    const ageBand = bandFitting(
      children.map(child => child.birthDate),
      today
    );
    return {
      className,
      children,
      target: targetFor(className, classes),
      ageBand,
      ...choices.get(className),
    };
  });
}
