export interface HeatLayout {
  /** Zero puts each class's name on a line of its own, above its cells. */
  nameWidth: number;
  /** How many Latin letters fit on two lines of that width. */
  nameLetters: number;
  columnsPerPage: number;
  columnWidth: number;
  /** Of a heading, at the reader's text size. */
  letterWidth: number;
}

const TARGET = 44;
/** On two lines as wide as "100.0", allowing for where words break. */
const LETTERS_PER_FIGURE = 8;

/**
 * Fits the heat map to a width. Dimensions that do not fit go on further pages, since scrolling
 * sideways would hide the names. `figureWidth` is that of "100.0" at the reader's text size.
 */
export function heatLayoutOf(width: number, figureWidth: number, dimensions: number): HeatLayout {
  const narrowest = Math.max(TARGET, figureWidth + 6);
  const pagesIn = (room: number): number =>
    Math.max(1, Math.ceil(dimensions / Math.max(1, Math.floor(room / narrowest))));
  const beside = Math.min(Math.max(width * 0.24, narrowest * 1.7), narrowest * 4.5);
  const nameWidth = pagesIn(width - beside) > pagesIn(width) ? 0 : beside;
  const columnsPerPage = Math.max(1, Math.ceil(dimensions / pagesIn(width - nameWidth)));
  const columnWidth = (width - nameWidth) / columnsPerPage;
  const nameLetters = Math.floor((nameWidth / figureWidth) * LETTERS_PER_FIGURE);
  return { nameWidth, nameLetters, columnsPerPage, columnWidth, letterWidth: figureWidth / 5.2 };
}

/** A name that would be cut short goes above its cells. A Chinese character counts as two. */
export const fitsBeside = (name: string, { nameLetters }: HeatLayout): boolean =>
  name.replace(/[\u2e80-\ud7af]/g, '..').length <= nameLetters;

const LONGEST_HEADING = 16;

/** How long headings must be when turned on their side; null if they all fit across their columns. */
export function turnedLength(
  names: string[],
  { columnWidth, letterWidth }: HeatLayout
): number | null {
  // A line of Chinese breaks anywhere.
  const words = names.flatMap(name => name.split(/[\s\u2e80-\ud7af]/));
  const longestWord = Math.max(...words.map(word => word.length));
  if (longestWord * letterWidth <= columnWidth - 4) return null;
  const halves = names.map(name => Math.ceil(name.length * 0.6));
  return Math.min(LONGEST_HEADING, Math.max(longestWord, ...halves)) * letterWidth + 4;
}

/** From 0 to 1: deeper towards the worse end of a band, or the better end of the best. */
export const depthOf = (percent: number): number =>
  Math.min(1, percent < 60 ? (70 - percent) / 30 : Math.abs(percent - 80) / 20);
