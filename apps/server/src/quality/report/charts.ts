import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatChange, formatFigure, percentScale, type TemplateFigures } from '@sprout/core';

import type { PlaceProgress } from './content';
import { gainOf } from './story';
import { GAP, ink, page, textStyles, type PdfWriter, type TextStyle } from '../../files/pdf';

const centred: TextStyle = { ...textStyles.small, align: 'center' };
const right = (style: TextStyle): TextStyle => ({ ...style, align: 'right' });

export interface Share {
  label: string;
  count: number;
  color: string;
}

/** One bar in parts, over a key that gives each part's number. */
export function drawShares(pdf: PdfWriter, shares: Share[]): void {
  const all = shares.reduce((sum, { count }) => sum + count, 0);
  const step = page.width / shares.length;
  pdf.keep(40);
  let x: number = page.left;
  pdf.doc.save().roundedRect(x, pdf.y, page.width, 12, 4).clip();
  for (const { count, color } of shares.filter(share => share.count > 0)) {
    const width = (count / all) * page.width;
    pdf.doc.rect(x, pdf.y, Math.max(1, width - 1), 12).fill(color);
    x += width;
  }
  pdf.doc.restore();
  shares.forEach(({ label, count, color }, at) => {
    const left = page.left + at * step;
    pdf.doc.roundedRect(left, pdf.y + 20, 8, 8, 2).fill(color);
    pdf.textAt(
      `${count} ${label}`,
      { x: left + 12, y: pdf.y + 18, width: step - 14 },
      { size: 8.5 },
      1
    );
  });
  pdf.space(32 + GAP);
}

export const TREND_HEIGHT = 112;
const MOST_MONTHS = 18;

/** A line through the latest months that have records, each with its figure. */
export function drawTrend(pdf: PdfWriter, trend: TemplateFigures['trend']): void {
  const months = trend.slice(-MOST_MONTHS);
  const [min, max] = percentScale(months.map(month => month.percent));
  pdf.keep(TREND_HEIGHT);
  const [left, base] = [page.left + 22, pdf.y + TREND_HEIGHT - 30];
  const step = (page.width - 22) / months.length;
  const yOf = (percent: number): number =>
    base - ((percent - min) / (max - min)) * (TREND_HEIGHT - 44);
  for (const level of [min, (min + max) / 2, max]) {
    const y = yOf(level);
    pdf.doc
      .moveTo(left, y)
      .lineTo(page.left + page.width, y)
      .lineWidth(0.4)
      .stroke(ink.border);
    pdf.textAt(String(level), { x: page.left, y: y - 6, width: 18 }, right(textStyles.small));
  }
  const points = months.map((each, at) => ({
    ...each,
    x: left + (at + 0.5) * step,
    y: yOf(each.percent),
  }));
  points.forEach(({ x, y }, at) => (at === 0 ? pdf.doc.moveTo(x, y) : pdf.doc.lineTo(x, y)));
  pdf.doc.lineWidth(1.6).stroke(ink.action);
  points.forEach(({ x, y, month, percent }, at) => {
    const box = { x: x - step / 2, width: step };
    const withYear = month.slice(0, 4) !== points[at - 1]?.month.slice(0, 4);
    pdf.doc.circle(x, y, 2.6).fill(ink.action);
    pdf.textAt(formatFigure(percent), { ...box, y: y - 15 }, { ...centred, color: ink.text }, 1);
    pdf.textAt(
      format(parseISO(month), withYear ? "MMM'\n'yyyy" : 'MMM'),
      { ...box, y: base + 4 },
      centred,
      2
    );
  });
  pdf.space(TREND_HEIGHT);
}

const ROW = 17;
const NAME_WIDTH = 150;
const FIGURE_WIDTH = 42;
const FIGURES = ['Records', 'First', 'Latest', 'Change'];

/** A row for each place: a ring at its first score, and a line from there to a dot at its latest. */
export function drawJourneys(pdf: PdfWriter, places: PlaceProgress[]): void {
  const [min, max] = percentScale(
    places.flatMap(({ first, latest }) => [first.percent, latest.percent])
  );
  const figuresLeft = page.left + page.width - FIGURES.length * FIGURE_WIDTH;
  const [left, end] = [page.left + NAME_WIDTH + 10, figuresLeft - 12];
  const xOf = (percent: number): number => left + ((percent - min) / (max - min)) * (end - left);
  const levels = Array.from({ length: (max - min) / 10 + 1 }, (_, at) => min + at * 10);
  const drawFigure = (text: string, column: number, style: TextStyle): number =>
    pdf.textAt(
      text,
      { x: figuresLeft + column * FIGURE_WIDTH, y: pdf.y + 2, width: FIGURE_WIDTH },
      right(style),
      1
    );
  const drawHeader = (): void => {
    for (const level of levels)
      pdf.textAt(
        String(level),
        { x: xOf(level) - 12, y: pdf.y + 2, width: 24 },
        { ...centred, size: 7.5 },
        1
      );
    FIGURES.forEach((title, column) => drawFigure(title, column, textStyles.label));
    pdf.space(ROW);
  };

  pdf.keep(2 * ROW);
  drawHeader();
  for (const place of places.toSorted((a, b) => gainOf(b) - gainOf(a))) {
    if (pdf.y + ROW > page.bottom) {
      pdf.newPage();
      drawHeader();
    }
    const { name, records, first, latest } = place;
    const gain = gainOf(place);
    const color = gain > 0 ? ink.high : gain < 0 ? ink.low : ink.muted;
    const middle = pdf.y + ROW / 2;
    for (const level of levels)
      pdf.doc
        .moveTo(xOf(level), pdf.y)
        .lineTo(xOf(level), pdf.y + ROW)
        .lineWidth(0.4)
        .stroke(ink.border);
    pdf.doc
      .moveTo(xOf(first.percent), middle)
      .lineTo(xOf(latest.percent), middle)
      .lineWidth(2)
      .stroke(color);
    pdf.doc.circle(xOf(first.percent), middle, 3).lineWidth(1).fillAndStroke(ink.paper, color);
    pdf.doc.circle(xOf(latest.percent), middle, 3.5).fill(color);
    pdf.textAt(name, { x: page.left, y: pdf.y + 2, width: NAME_WIDTH }, { size: 9 }, 1);
    drawFigure(String(records), 0, { size: 9, color: ink.muted });
    drawFigure(records > 1 ? formatFigure(first.percent) : '–', 1, { size: 9 });
    drawFigure(formatFigure(latest.percent), 2, { size: 9, bold: true });
    drawFigure(records > 1 ? formatChange(gain) : '–', 3, { size: 9, bold: true, color });
    pdf.space(ROW);
  }
  pdf.space(GAP);
}

export const journeysHeight = (places: number): number => (places + 1) * ROW;
