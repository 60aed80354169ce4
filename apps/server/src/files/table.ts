/** Text, a number, nothing, a calendar date (`YYYY-MM-DD`), or a figure shown with one decimal. */
export type Cell = string | number | null | { date: string } | { decimal: number };

export interface Sheet<Rows extends Iterable<Cell[]> = Cell[][]> {
  /** At most 31 characters and none of `[]/\:*?`, so never a name that a user typed. */
  name: string;
  header: string[];
  rows: Rows;
}

/** Its rows are read once, so a job may make them as they are written. */
export type LongSheet = Sheet<Iterable<Cell[]>>;

export function shownText(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell !== 'object') return String(cell);
  return 'date' in cell ? cell.date : cell.decimal.toFixed(1);
}

const ROWS_AT_ONCE = 500;

/** A sheet's header and rows, a few hundred at a time. */
export function* rowBatches({ header, rows }: LongSheet): Generator<Cell[][]> {
  let batch: Cell[][] = [header];
  for (const row of rows) {
    if (batch.push(row) < ROWS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}
