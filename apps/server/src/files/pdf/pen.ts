import { type FamilyName, loadFont } from './fonts';
import { ink, type TextStyle } from './look';
import type { Run } from './runs';

/** In thousandths of the type size. */
type Position = Record<'xAdvance' | 'xOffset' | 'yOffset' | 'advanceWidth', number>;

/** pdfkit's own record of a font in a document, which its published types leave out. */
interface EmbeddedFont {
  id: string;
  /** Each word as it was shaped. */
  layoutCache: object;
  ref(): unknown;
  encode(text: string): [glyphs: string[], positions: Position[]];
  widthOfString(text: string, size: number): number;
}

interface Shaped {
  font: EmbeddedFont;
  width: number;
  /** Groups of glyphs for PDF's `TJ`, each at its own height above the baseline. */
  groups: { rise: number; glyphs: string }[];
}

/** Shaping is most of a document's work, and the next one uses much the same words. */
const shapedWords = new Map<string, object>();
const WORDS_KEPT = 3000;

function wordsShapedIn(font: string): object {
  const kept = shapedWords.get(font);
  if (kept && Object.keys(kept).length < WORDS_KEPT) return kept;
  shapedWords.set(font, Object.create(null) as object);
  return shapedWords.get(font)!;
}

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

const fills = new Map<string, string>();

/** The operator that fills with a colour given as `#rrggbb`. */
function fillOf(color: string): string {
  if (!fills.has(color)) {
    const shares = [...Buffer.from(color.slice(1), 'hex')].map(part => rounded(part / 255));
    fills.set(color, `${shares.join(' ')} rg`);
  }
  return fills.get(color)!;
}

function shape(font: EmbeddedFont, text: string): Shaped {
  const [glyphs, positions] = font.encode(text);
  const groups: Shaped['groups'] = [];
  let [width, drawnTo] = [0, 0];
  for (const [at, { xAdvance, xOffset, yOffset, advanceWidth }] of positions.entries()) {
    if (groups.at(-1)?.rise !== yOffset) groups.push({ rise: yOffset, glyphs: '' });
    const back = rounded(drawnTo - width - xOffset);
    groups.at(-1)!.glyphs += `${back === 0 ? '' : back}<${glyphs[at]}>`;
    drawnTo = width + xOffset + advanceWidth;
    width += xAdvance;
  }
  for (const group of groups) group.glyphs = group.glyphs.replaceAll('><', '');
  return { font, width, groups };
}

/**
 * Puts runs of text on a document's pages. pdfkit's `text` shapes and encodes a run each time that
 * it is drawn, and a class's reports repeat nearly all of theirs. Here each is prepared once.
 */
export class Pen {
  private readonly fonts = new Map<string, EmbeddedFont>();
  private readonly shaped = new Map<string, Shaped>();

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  /** For a type size of 1. */
  widthOf({ family, text }: Run, bold: boolean): number {
    return this.fontOf(family, bold).widthOfString(text, 1);
  }

  /** Draws runs side by side, from `x` along the baseline at `y`. */
  draw(runs: Run[], style: TextStyle, x: number, y: number): void {
    const { size, bold = false, color = ink.text } = style;
    let operators = `${fillOf(color)} BT`;
    for (const { family, text } of runs) {
      const key = `${family} ${bold} ${text}`;
      if (!this.shaped.has(key)) this.shaped.set(key, shape(this.fontOf(family, bold), text));
      const { font, width, groups } = this.shaped.get(key)!;
      this.doc.page.fonts[font.id] ??= font.ref();
      // pdfkit measures pages from the top, so the text is flipped back.
      operators += ` /${font.id} ${size} Tf 1 0 0 -1 ${rounded(x)} ${rounded(y)} Tm`;
      for (const { rise, glyphs } of groups)
        operators +=
          rise === 0
            ? ` [${glyphs}] TJ`
            : ` ${rounded((rise * size) / 1000)} Ts [${glyphs}] TJ 0 Ts`;
      x += (width * size) / 1000;
    }
    this.doc.addContent(`${operators} ET`);
  }

  private fontOf(family: FamilyName, bold: boolean): EmbeddedFont {
    const key = `${family} ${bold}`;
    if (!this.fonts.has(key)) {
      const doc = this.doc.font(loadFont(family, bold) as never);
      const font = (doc as unknown as { _font: EmbeddedFont })._font;
      font.layoutCache = wordsShapedIn(key);
      this.fonts.set(key, font);
    }
    return this.fonts.get(key)!;
  }
}
