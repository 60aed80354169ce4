import { ApiError } from '@sprout/core';

/** A row that holds something. `line` is where it starts in the file, counted from 1. */
export interface Row {
  line: number;
  cells: string[];
}

export interface Problem {
  line: number;
  message: string;
}

/** Far more than the largest form needs, with its titles and empty rows. */
export const MOST_ROWS = 5000;
export const MOST_COLUMNS = 256;

const PROBLEMS_IN_MESSAGE = 3;

export const badFile = (message: string): ApiError =>
  new ApiError('bad_input', message, { lines: [], problems: [] });

/** The refusal that names every bad line. */
export function badLines(found: Problem[]): ApiError {
  const problems = found.toSorted((a, b) => a.line - b.line);
  const sentences = problems
    .slice(0, PROBLEMS_IN_MESSAGE)
    .map(({ line, message }) => `Line ${line}: ${message}.`);
  if (problems.length > PROBLEMS_IN_MESSAGE) {
    sentences.push(`And ${problems.length - PROBLEMS_IN_MESSAGE} more.`);
  }
  const lines = [...new Set(problems.map(problem => problem.line))];
  return new ApiError('bad_input', sentences.join(' '), { lines, problems });
}
