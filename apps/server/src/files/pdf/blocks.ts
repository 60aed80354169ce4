import { GAP, ink, page, type TextStyle, textStyles } from './look';
import { heightOf } from './typesetter';
import type { PdfWriter } from './writer';

export interface Fact {
  label: string;
  value: string;
  color?: string;
}

export interface Bar {
  label: string;
  /** How full the bar is, from 0 to 1; `null` leaves the track empty. */
  share: number | null;
  /** The figure at the bar's end, as it should read. */
  value: string;
  /** A remark after the figure, such as its change. */
  note?: string;
  color?: string;
}

/** Labelled values side by side on a grey panel. A larger `size` makes them headline figures. */
export function drawFacts(pdf: PdfWriter, facts: Fact[], size = 10): void {
  const padding = 12;
  const step = (page.width - 2 * padding + GAP) / facts.length;
  const width = step - GAP;
  const cells = facts.map(({ label, value, color }) => [
    ...pdf.typesetter.wrap(label, width, textStyles.small),
    ...pdf.typesetter.wrap(value, width, { size, bold: true, color }),
  ]);
  const height = Math.max(...cells.map(heightOf)) + 2 * padding;
  pdf.keep(height);
  pdf.doc.roundedRect(page.left, pdf.y, page.width, height, 8).fill(ink.panel);
  cells.forEach((lines, index) =>
    pdf.typesetter.draw(lines, { x: page.left + padding + index * step, y: pdf.y + padding, width })
  );
  pdf.space(height + GAP);
}

/** One labelled horizontal bar per row. */
export function drawBars(pdf: PdfWriter, bars: Bar[]): void {
  const thickness = 7;
  const valueStyle: TextStyle = { ...textStyles.strong, align: 'right' };
  const noteStyle: TextStyle = { ...textStyles.muted, align: 'right' };
  const widest = (texts: string[], style: TextStyle): number =>
    Math.min(page.width * 0.3, Math.max(0, ...texts.map(t => pdf.typesetter.widthOf(t, style))));
  const labelWidth = widest(
    bars.map(bar => bar.label),
    textStyles.body
  );
  const valueWidth =
    widest(
      bars.map(bar => bar.value),
      valueStyle
    ) +
    GAP * 1.5;
  const notes = bars.flatMap(bar => bar.note ?? []);
  const noteWidth = notes.length > 0 ? widest(notes, noteStyle) + GAP * 1.5 : 0;
  const trackX = page.left + labelWidth + GAP * 1.5;
  const trackEnd = page.left + page.width - valueWidth - noteWidth;

  for (const { label, share, value, note, color } of bars) {
    const lines = pdf.typesetter.wrap(label, labelWidth, textStyles.body);
    pdf.keep(heightOf(lines));
    const { y } = pdf;
    const fill = (width: number, paint: string): void => {
      const radius = Math.min(thickness, width) / 2;
      pdf.doc.roundedRect(trackX, y + 3.6, width, thickness, radius).fill(paint);
    };
    pdf.typesetter.draw(lines, { x: page.left, y, width: labelWidth });
    fill(trackEnd - trackX, ink.border);
    if (share) fill((trackEnd - trackX) * share, color ?? ink.action);
    pdf.textAt(value, { x: trackEnd, y, width: valueWidth }, valueStyle, 1);
    if (note) pdf.textAt(note, { x: trackEnd + valueWidth, y, width: noteWidth }, noteStyle, 1);
    pdf.space(heightOf(lines) + 7);
  }
}
