import type { Naming, Vocabulary } from './headings';
import type { Row } from './table';

export interface Column<Role extends string> {
  heading: string;
  named: Naming<Role> | undefined;
  /** One for each row, with the empty ones. */
  values: string[];
}

/** What each column holds, from the left. Null where it is not used. */
export type Roles<Role extends string> = (Role | null)[];

/** A row under the headings. */
export interface Entry<Role extends string> extends Row {
  sheet: string | null;
  key: string;
  /** Its cell for each role that a column has. */
  values: Partial<Record<Role, string>>;
  /** Has cells past the last column. */
  overruns: boolean;
  /** Hidden, or left out by the user. It may still name the group of the rows under it. */
  leftOut: boolean;
}

/** A sheet's rows, or those under one of its captions. */
export interface ListSection<Role extends string> {
  /** The caption, or else the sheet's name. */
  label: string | null;
  captioned: boolean;
  headerLine: number;
  entries: Entry<Role>[];
}

/** Names a row as skipped and answers true, unless the user has put it back. */
export type Skip = (
  row: Pick<Entry<string>, 'sheet' | 'key' | 'line' | 'cells'>,
  reason: string
) => boolean;

/** What an import knows about the kind of list that it reads. */
export interface Subject<Role extends string> {
  roles: readonly Role[];
  /** Without a column for this, a caption or a sheet's name may stand in. */
  groupRole: Role;
  named: Vocabulary<Role>;
  /** `sure` is false if the user should confirm the guess. */
  guess(columns: Column<Role>[]): { roles: Roles<Role>; sure: boolean };
  /** A sentence that says what is missing, if these roles are not enough. */
  lacks(roles: Roles<Role>): string | undefined;
  /** Two sheets are versions of one list if they share half of what one of these gives. */
  likenesses: ((values: Entry<Role>['values']) => string | undefined)[];
  /** Reads a workbook's dates as YYYY-MM-DD, however they are shown. */
  exactDates?: true;
}

export const NOTHING_READ = 'It has nothing in the columns that are read';
export const OVERRUN =
  'There are more cells than columns. Put text that holds a comma in quotation marks';

/** The columns that are named for a role, the surest first. */
export const namedFor = <Role extends string>(
  columns: Column<Role>[],
  role: Role
): Column<Role>[] =>
  columns
    .filter(column => column.named?.role === role)
    .sort((one, other) => one.named!.rank - other.named!.rank);

/** The part of a column's filled cells, from 0 to 1, that pass a test. */
export function shareOf({ values }: Column<string>, test: (value: string) => unknown): number {
  const filled = values.filter(Boolean);
  return filled.filter(value => test(value)).length / (filled.length || 1);
}

export const varietyOf = ({ values }: Column<string>): number =>
  new Set(values.filter(Boolean)).size;
