export interface HeatLayout {
  /** Zero puts each class's name on a line of its own, above its cells. */
  nameWidth: number;
  /** How many Latin letters fit on two lines of that width. */
  nameLetters: number;
  columnsPerPage: number;
  /** Headings alternate between two lines, so that each has the width of two columns. */
  staggered: boolean;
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
  const staggered = columnsPerPage > 1 && (width - nameWidth) / columnsPerPage < narrowest * 2.2;
  const nameLetters = Math.floor((nameWidth / figureWidth) * LETTERS_PER_FIGURE);
  return { nameWidth, nameLetters, columnsPerPage, staggered };
}

/** A name that would be cut short goes above its cells. A Chinese character counts as two. */
export const fitsBeside = (name: string, { nameLetters }: HeatLayout): boolean =>
  name.replace(/[\u2e80-\ud7af]/g, '..').length <= nameLetters;
