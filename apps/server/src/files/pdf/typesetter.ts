import { LineBreaker } from 'linebreak';

import type { TextStyle } from './look';
import { Pen } from './pen';
import { isRightToLeft, letters, runsOf } from './runs';

export interface Line {
  text: string;
  style: TextStyle;
  height: number;
  /** Its paragraph is read from the right. */
  rightToLeft: boolean;
  align: NonNullable<TextStyle['align']>;
}

type BareLine = Omit<Line, 'style' | 'height'>;

export interface Box {
  x: number;
  y: number;
  width: number;
}

const LINE_HEIGHT = 1.42;
const BASELINE = 1.07;
const ELLIPSIS = '…';
/** Sums of widths carry rounding noise, which must not wrap a text in a box of its own width. */
const TOLERANCE = 0.01;

export const heightOf = (lines: readonly Line[]): number =>
  lines.reduce((sum, line) => sum + line.height, 0);

/** The pieces of a paragraph between which a line may end, by the Unicode line breaking rules. */
function* unbreakablePieces(paragraph: string): Generator<string> {
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield paragraph.slice(start, next.position);
    start = next.position;
  }
}

/** Measures, wraps and draws text across several fonts, which pdfkit cannot do by itself. */
export class Typesetter {
  private readonly pen: Pen;
  private readonly wrapped = new Map<string, BareLine[]>();
  private readonly unitWidths = new Map<string, number>();

  constructor(doc: PDFKit.PDFDocument) {
    this.pen = new Pen(doc);
  }

  /** The width of one line of text. */
  widthOf(text: string, { size, bold = false }: TextStyle): number {
    const key = `${Number(bold)}${text}`;
    let width = this.unitWidths.get(key);
    if (width === undefined) {
      width = runsOf(text, bold).reduce((sum, run) => sum + this.pen.widthOf(run, bold), 0);
      this.unitWidths.set(key, width);
    }
    return width * size;
  }

  /** Breaks text into lines no wider than `width`. Past `maxLines` it ends in an ellipsis. */
  wrap(text: string, width: number, style: TextStyle, maxLines = Infinity): Line[] {
    const key = `${width} ${style.size} ${style.bold} ${text}`;
    if (!this.wrapped.has(key)) this.wrapped.set(key, this.wrapText(text, width, style));
    const lines = this.wrapped.get(key)!.map(line => ({
      text: line.text,
      rightToLeft: line.rightToLeft,
      align: style.align ?? line.align,
      style,
      height: style.size * LINE_HEIGHT,
    }));
    const last = lines[maxLines - 1];
    if (last && lines.splice(maxLines).length > 0) {
      const kept = letters(last.text);
      while (kept.length > 0 && this.widthOf(kept.join('') + ELLIPSIS, style) > width) kept.pop();
      last.text = kept.join('').trimEnd() + ELLIPSIS;
    }
    return lines;
  }

  /** Draws lines downwards from the top of `box`. */
  draw(lines: readonly Line[], box: Box): void {
    let y = box.y;
    for (const { text, style, height, rightToLeft, align } of lines) {
      const share = { left: 0, center: 0.5, right: 1 }[align];
      const x = share === 0 ? box.x : box.x + (box.width - this.widthOf(text, style)) * share;
      this.pen.draw(
        runsOf(text, style.bold ?? false, rightToLeft),
        style,
        x,
        y + style.size * BASELINE
      );
      y += height;
    }
  }

  private wrapText(text: string, width: number, style: TextStyle): BareLine[] {
    return text
      .normalize('NFC')
      .replaceAll('\t', ' ')
      .split(/\r\n|[\n\v\f\r\x85\u2028\u2029]/)
      .flatMap(paragraph => {
        const texts = this.wrapParagraph(paragraph, width, style);
        const rightToLeft = isRightToLeft(paragraph);
        // A name stays where any other would stand. Running text starts at its own edge.
        const align = rightToLeft && texts.length > 1 ? 'right' : 'left';
        return texts.map(line => ({ text: line, rightToLeft, align }));
      });
  }

  private wrapParagraph(paragraph: string, width: number, style: TextStyle): string[] {
    const lines: string[] = [];
    let line = '';
    let used = 0;
    const overflows = (piece: string, from: number): boolean =>
      from + this.widthOf(piece.trimEnd(), style) > width + TOLERANCE;

    for (const whole of unbreakablePieces(paragraph)) {
      for (const piece of overflows(whole, 0) ? this.cutToFit(whole, width, style) : [whole]) {
        if (line !== '' && overflows(piece, used)) {
          lines.push(line.trimEnd());
          line = '';
          used = 0;
        }
        line += piece;
        used += this.widthOf(piece, style);
      }
    }
    return [...lines, line.trimEnd()];
  }

  /** Cuts a word that is wider than a whole line. */
  private cutToFit(word: string, width: number, style: TextStyle): string[] {
    const parts: string[] = [];
    let part = '';
    for (const letter of letters(word)) {
      if (part !== '' && this.widthOf((part + letter).trimEnd(), style) > width) {
        parts.push(part);
        part = '';
      }
      part += letter;
    }
    return [...parts, part];
  }
}
