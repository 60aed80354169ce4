import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { FileData } from '@sprout/core';

import { fileName } from '../file-name';
import { ink, page, type TextStyle, textStyles } from './look';
import { type Box, heightOf, Typesetter } from './typesetter';

/** The words at the edges of every page of a part. */
export interface PartLabels {
  /** Top left: whose document it is. */
  owner: string;
  /** Top right: what kind of document it is. */
  kind: string;
  /** Bottom left: who or what it is about, so that a loose page finds its way back. */
  subject: string;
}

const HEADER_Y = 36;
const FOOTER_Y = 796;
/** A heading moves to the next page unless this much of what follows fits under it. */
const KEEP_WITH_HEADING = 56;

/** An A4 document that is filled from top to bottom. `y` is where the next block goes. */
export class PdfWriter {
  readonly doc: PDFKit.PDFDocument;
  readonly typesetter: Typesetter;
  y: number = page.top;
  private labels: PartLabels | undefined;

  constructor(private readonly documentTitle: string) {
    this.doc = new PDFDocument({
      size: 'A4',
      margin: 0,
      font: '',
      lang: 'en',
      autoFirstPage: false,
      bufferPages: true,
      displayTitle: true,
      info: { Title: documentTitle, Creator: 'Sprout' },
    });
    this.typesetter = new Typesetter(this.doc);
  }

  /**
   * Starts a part on a new page, with its own page numbers: one report among a class's, say.
   * With `ownSheet`, printing on both sides never puts it on the back of the part before.
   */
  startPart(labels: PartLabels, { ownSheet = false } = {}): void {
    const { start, count } = this.doc.bufferedPageRange();
    this.closePart();
    if (ownSheet && (start + count) % 2 === 1) this.doc.addPage().flushPages();
    this.labels = labels;
    this.newPage();
  }

  newPage(): void {
    this.doc.addPage();
    this.y = page.top;
  }

  /** Turns the page unless `height` more points fit on it. */
  keep(height: number): void {
    if (this.y + height > page.bottom && this.y > page.top) this.newPage();
  }

  space(height: number): void {
    this.y += height;
  }

  /** Draws text at a fixed place, such as a chart's label, and answers its height. */
  textAt(text: string, box: Box, style: TextStyle, maxLines?: number): number {
    const lines = this.typesetter.wrap(text, box.width, style, maxLines);
    this.typesetter.draw(lines, box);
    return heightOf(lines);
  }

  /** Text that flows on to further pages. */
  paragraph(text: string, style: TextStyle = textStyles.body, indent = 0): void {
    const width = page.width - indent;
    for (const line of this.typesetter.wrap(text, width, style)) {
      this.keep(line.height);
      this.typesetter.draw([line], { x: page.left + indent, y: this.y, width });
      this.y += line.height;
    }
    this.space(4);
  }

  title(text: string, subtitle: string): void {
    this.paragraph(text, textStyles.title);
    this.space(-4);
    this.paragraph(subtitle, { ...textStyles.muted, size: 11 });
    this.space(8);
  }

  /** `following` is the height that must fit under the heading on the same page. */
  heading(text: string, following = KEEP_WITH_HEADING): void {
    if (this.y > page.top) this.space(12);
    this.keep(heightOf(this.typesetter.wrap(text, page.width, textStyles.heading)) + following);
    this.paragraph(text, textStyles.heading);
  }

  rule(y: number): void {
    this.doc
      .moveTo(page.left, y)
      .lineTo(page.left + page.width, y)
      .lineWidth(0.6)
      .stroke(ink.border);
  }

  /** The finished file, named after the document's title. */
  async finish(): Promise<FileData> {
    this.closePart();
    this.doc.end();
    return {
      name: fileName(this.documentTitle, 'pdf'),
      contentType: 'application/pdf',
      bytes: await buffer(this.doc),
    };
  }

  private closePart(): void {
    if (!this.labels) return;
    const { owner, kind, subject } = this.labels;
    const { start, count } = this.doc.bufferedPageRange();
    const left = { x: page.left, width: page.width * 0.68 };
    const right = { x: page.left + page.width * 0.7, width: page.width * 0.3 };
    const rightStyle: TextStyle = { ...textStyles.small, align: 'right' };
    for (let index = 0; index < count; index++) {
      this.doc.switchToPage(start + index);
      this.textAt(owner, { ...left, y: HEADER_Y }, { size: 8.5, bold: true, color: ink.action }, 1);
      this.textAt(kind, { ...right, y: HEADER_Y }, rightStyle, 1);
      this.rule(HEADER_Y + 18);
      this.textAt(subject, { ...left, y: FOOTER_Y }, textStyles.small, 1);
      this.textAt(`Page ${index + 1} of ${count}`, { ...right, y: FOOTER_Y }, rightStyle, 1);
    }
    this.doc.flushPages();
  }
}
