import { LineBreaker } from 'linebreak';

import { type FontName, fontRuns, letters, loadFont } from './fonts';
import { ink, type TextStyle } from './look';

export interface Line {
  text: string;
  style: TextStyle;
  height: number;
}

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
  private readonly registered = new Set<FontName>();
  private readonly unitWidths = new Map<string, number>();

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  /** The width of one line of text. */
  widthOf(text: string, { size, bold = false }: TextStyle): number {
    const key = `${Number(bold)}${text}`;
    let width = this.unitWidths.get(key);
    if (width === undefined) {
      width = fontRuns(text, bold).reduce(
        (sum, run) => sum + this.select(run.font, 1).widthOfString(run.text),
        0
      );
      this.unitWidths.set(key, width);
    }
    return width * size;
  }

  /** Breaks text into lines no wider than `width`. Past `maxLines` it ends in an ellipsis. */
  wrap(text: string, width: number, style: TextStyle, maxLines = Infinity): Line[] {
    const texts = text
      .normalize('NFC')
      .replaceAll('\t', ' ')
      .split(/\r\n|[\n\v\f\r\x85\u2028\u2029]/)
      .flatMap(paragraph => this.wrapParagraph(paragraph, width, style));
    if (texts.length > maxLines) {
      const kept = letters(texts[maxLines - 1] ?? '');
      while (kept.length > 0 && this.widthOf(kept.join('') + ELLIPSIS, style) > width) kept.pop();
      texts.splice(maxLines - 1, Infinity, kept.join('').trimEnd() + ELLIPSIS);
    }
    return texts.map(line => ({ text: line, style, height: style.size * LINE_HEIGHT }));
  }

  /** Draws lines downwards from the top of `box`. */
  draw(lines: readonly Line[], box: Box): void {
    let y = box.y;
    for (const { text, style, height } of lines) {
      const share = { left: 0, center: 0.5, right: 1 }[style.align ?? 'left'];
      let x = share === 0 ? box.x : box.x + (box.width - this.widthOf(text, style)) * share;
      this.doc.fillColor(style.color ?? ink.text);
      for (const run of fontRuns(text, style.bold ?? false)) {
        const width = this.select(run.font, style.size).widthOfString(run.text);
        this.doc.text(run.text, x, y + style.size * BASELINE, {
          lineBreak: false,
          baseline: 'alphabetic',
        });
        x += width;
      }
      y += height;
    }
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

  private select(font: FontName, size: number): PDFKit.PDFDocument {
    if (!this.registered.has(font)) {
      this.doc.registerFont(font, loadFont(font).bytes);
      this.registered.add(font);
    }
    return this.doc.font(font).fontSize(size);
  }
}
