/** Text, a number, nothing, a calendar date (`YYYY-MM-DD`), or a figure shown with one decimal. */
export type Cell = string | number | null | { date: string } | { decimal: number };

export interface Worksheet<Rows extends Iterable<Cell[]> = Cell[][]> {
  /** At most 31 characters and none of `[]/\:*?`, so never a name that a user typed. */
  name: string;
  header: string[];
  rows: Rows;
}

/** Its rows are read once, so a job may make them as they are written. */
export type LongWorksheet = Worksheet<Iterable<Cell[]>>;

export function shownText(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell !== 'object') return String(cell);
  return 'date' in cell ? cell.date : cell.decimal.toFixed(1);
}

const CELLS_AT_ONCE = 4000;

/** A sheet's header and rows, some at a time. */
export function* rowBatches({ header, rows }: LongWorksheet): Generator<Cell[][]> {
  let batch: Cell[][] = [header];
  for (const row of rows) {
    if (batch.push(row) * header.length < CELLS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}
