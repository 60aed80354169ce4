import {
  formatFigure,
  termStrength,
  TOP_LEVEL,
  type TrendRow,
  type TrendTable,
} from '@sprout/core';

import { inBatches } from '../../db/batches';
import { ink, page, textStyles, type PdfWriter, type TextStyle } from '../../files/pdf';

const PLOT_HEIGHT = 112;
const HEADROOM = 12;
const NAMES_HEIGHT = 30;
const SCALE_WIDTH = 14;
const WIDEST_BAR = 26;
/** With more bars than this side by side their figures would collide, so further domains go below. */
const MOST_BARS = 30;
const MOST_DOMAINS = 6;
const KEY = 8;

export const CHART_HEIGHT = HEADROOM + PLOT_HEIGHT + NAMES_HEIGHT;

const centred = (style: TextStyle): TextStyle => ({ ...style, align: 'center' });

function paint({ doc }: PdfWriter, at: number, count: number): void {
  doc.fillOpacity(termStrength(at, count)).fill(ink.action).fillOpacity(1);
}

function drawPanel(pdf: PdfWriter, terms: TrendTable['terms'], domains: readonly TrendRow[]): void {
  pdf.keep(CHART_HEIGHT);
  const left = page.left + SCALE_WIDTH;
  const base = pdf.y + HEADROOM + PLOT_HEIGHT;
  const yOf = (figure: number): number => base - (figure / TOP_LEVEL) * PLOT_HEIGHT;
  for (let level = 0; level <= TOP_LEVEL; level += 1) {
    const y = yOf(level);
    pdf.doc
      .moveTo(left, y)
      .lineTo(page.left + page.width, y)
      .lineWidth(0.4)
      .stroke(ink.border);
    pdf.textAt(String(level), { x: page.left, y: y - 6, width: SCALE_WIDTH }, textStyles.small);
  }

  const groupWidth = (page.width - SCALE_WIDTH) / domains.length;
  const step = Math.min(WIDEST_BAR, (groupWidth - 12) / terms.length);
  const size = Math.min(8.5, step * 0.47);
  domains.forEach(({ name, figures }, group) => {
    const groupLeft = left + group * groupWidth;
    const first = groupLeft + (groupWidth - step * terms.length) / 2;
    figures.forEach((figure, at) => {
      const x = first + at * step;
      const y = yOf(figure ?? 0);
      const latest = at === terms.length - 1;
      if (figure !== null) {
        pdf.doc.rect(x + 1.5, y - size * 1.3, step - 3, size * 1.2).fill(ink.paper);
        pdf.doc.roundedRect(x + 1.2, y, step - 2.4, base - y, 2);
        paint(pdf, at, terms.length);
      }
      const style = centred({ size, bold: latest, color: latest ? ink.text : ink.muted });
      pdf.textAt(formatFigure(figure), { x: x - 4, y: y - size * 1.5, width: step + 8 }, style, 1);
    });
    const box = { x: groupLeft + 2, y: base + 4, width: groupWidth - 4 };
    pdf.textAt(name, box, centred({ size: 8.5 }), 2);
  });
  pdf.space(CHART_HEIGHT);
}

function drawLegend(pdf: PdfWriter, terms: TrendTable['terms']): void {
  const lineHeight = 14;
  const start = page.left + SCALE_WIDTH;
  const end = page.left + page.width;
  let x = start;
  pdf.keep(lineHeight);
  terms.forEach(({ term }, at) => {
    const width = Math.min(pdf.typesetter.widthOf(term, textStyles.small) + 1, page.width / 2);
    if (x + KEY + 4 + width > end) {
      x = start;
      pdf.space(lineHeight);
      pdf.keep(lineHeight);
    }
    pdf.doc.roundedRect(x, pdf.y + 2, KEY, KEY, 2);
    paint(pdf, at, terms.length);
    pdf.textAt(term, { x: x + KEY + 4, y: pdf.y, width }, textStyles.small, 1);
    x += KEY + 4 + width + 12;
  });
  pdf.space(lineHeight + 2);
}

/** A group of bars per domain, one for each term, with its figure on top and a dash where it has none. */
export function drawTermChart(pdf: PdfWriter, { terms, domains }: TrendTable): void {
  const most = Math.min(MOST_DOMAINS, Math.floor(MOST_BARS / terms.length));
  const even = Math.ceil(domains.length / Math.ceil(domains.length / most));
  for (const panel of inBatches(domains, even)) drawPanel(pdf, terms, panel);
  drawLegend(pdf, terms);
}
