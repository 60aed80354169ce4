import { ApiError, type ImportProblem } from '@sprout/core';

/** A row that holds something. `line` is where it starts in the file, counted from 1. */
export interface Row {
  line: number;
  cells: string[];
  hidden: boolean;
  /** How many columns its widest merged cell takes in, beyond its own. */
  mergedAcross: number;
}

/** A workbook's sheet, or the whole of a text file, which has no name. */
export interface Grid {
  name: string | null;
  hidden: boolean;
  rows: Row[];
}

/** Far more than the largest form or roster needs, with its titles and empty rows. */
export const MOST_ROWS = 5000;
export const MOST_COLUMNS = 256;
/** The headings may follow this many rows of titles. */
export const HEADER_SEARCH_ROWS = 50;

const PROBLEMS_IN_MESSAGE = 3;
const EXCERPT = 60;

export const filledOf = ({ cells }: Pick<Row, 'cells'>): string[] => cells.filter(Boolean);

/** The start of a text, on one line. */
export function excerpt(text: string): string {
  const start = [...text.slice(0, EXCERPT * 4).replace(/\s+/g, ' ')];
  return start.slice(0, EXCERPT).join('') + (start.length > EXCERPT ? '…' : '');
}

export const rowExcerpt = (row: Pick<Row, 'cells'>): string => excerpt(filledOf(row).join(' · '));

export const badFile = (message: string): ApiError =>
  new ApiError('bad_input', message, { lines: [], problems: [] });

/** The refusal that names every bad line, given in the order of the file. */
export function badLines(problems: ImportProblem[], needs?: 'columns' | 'maxScore'): ApiError {
  const sentences = problems
    .slice(0, PROBLEMS_IN_MESSAGE)
    .map(({ line, message }) => `Line ${line}: ${message}.`);
  if (problems.length > PROBLEMS_IN_MESSAGE) {
    sentences.push(`And ${problems.length - PROBLEMS_IN_MESSAGE} more.`);
  }
  const lines = [...new Set(problems.map(problem => problem.line))];
  return new ApiError('bad_input', sentences.join(' '), {
    lines,
    problems,
    ...(needs && { needs }),
  });
}
