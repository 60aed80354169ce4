import { ink, page, type TextStyle, textStyles } from './look';
import { heightOf, type Line } from './typesetter';
import type { PdfWriter } from './writer';

export interface TableColumn {
  /** A table in which no column has a header has no header row. */
  header?: string;
  /** In points. Columns without a width share what is left. */
  width?: number;
  align?: TextStyle['align'];
}

export type StyledText = string | ({ text: string } & Partial<TextStyle>);

/** One text, or several that stand under each other, such as an item and its note. */
export type TableCell = StyledText | StyledText[];

const PADDING_X = 6;
const PADDING_Y = 4;
/** A taller row, such as one with a long note, is split between pages instead of being moved. */
const TALLEST_WHOLE_ROW = 160;

const partsOf = (cell: TableCell = []): StyledText[] => (Array.isArray(cell) ? cell : [cell]);

const rowHeight = (cells: Line[][]): number => Math.max(...cells.map(heightOf)) + 2 * PADDING_Y;

/** Removes and answers the first lines that fit in `room`. */
function takeLines(lines: Line[], room: number): Line[] {
  let used = 0;
  const firstLeft = lines.findIndex(line => (used += line.height) > room);
  return lines.splice(0, firstLeft === -1 ? lines.length : firstLeft);
}

/** A table across the page, whose header repeats on each page that it reaches. */
export function drawTable(pdf: PdfWriter, columns: TableColumn[], rows: TableCell[][]): void {
  const fixed = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const flexible = columns.filter(column => column.width === undefined).length;
  let edge: number = page.left;
  const slots = columns.map(({ width = (page.width - fixed) / flexible, align }) => {
    edge += width;
    return { x: edge - width + PADDING_X, width: width - 2 * PADDING_X, align };
  });

  const layOut = (row: TableCell[], base: TextStyle): Line[][] =>
    slots.map(({ width, align }, index) =>
      partsOf(row[index]).flatMap(part => {
        const own = typeof part === 'string' ? { text: part } : part;
        const { size = base.size, bold = base.bold, color = base.color } = own;
        return pdf.typesetter.wrap(own.text, width, {
          size,
          bold,
          color,
          align: own.align ?? align,
        });
      })
    );
  const drawRow = (cells: Line[][]): void => {
    slots.forEach(({ x, width }, index) =>
      pdf.typesetter.draw(cells[index] ?? [], { x, width, y: pdf.y + PADDING_Y })
    );
    pdf.space(rowHeight(cells));
  };

  const headers = columns.map(column => column.header ?? '');
  const header = headers.some(Boolean) ? layOut(headers, textStyles.label) : undefined;
  const headerHeight = header ? rowHeight(header) : 0;
  const drawHeader = (): void => {
    if (!header) return;
    pdf.doc.roundedRect(page.left, pdf.y, page.width, headerHeight, 4).fill(ink.panel);
    drawRow(header);
  };
  const turnPage = (): void => {
    pdf.newPage();
    drawHeader();
  };

  rows.forEach((row, index) => {
    const cells = layOut(row, textStyles.body);
    const needed = Math.min(rowHeight(cells), TALLEST_WHOLE_ROW);
    if (index === 0) {
      pdf.keep(headerHeight + needed);
      drawHeader();
    } else if (pdf.y + needed > page.bottom) {
      turnPage();
    }
    while (pdf.y + rowHeight(cells) > page.bottom) {
      const room = page.bottom - pdf.y - 2 * PADDING_Y;
      drawRow(cells.map(lines => takeLines(lines, room)));
      turnPage();
    }
    drawRow(cells);
    pdf.rule(pdf.y);
  });
  pdf.space(8);
}
