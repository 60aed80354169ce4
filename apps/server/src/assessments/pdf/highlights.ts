import type { ReportOutline } from '@sprout/core';

import { GAP, heightOf, ink, page, textStyles, type PdfWriter } from '../../files/pdf';

const PADDING = 12;
const LINE_GAP = 4;
/** The details that follow print each indicator in full. */
const MOST_LINES = 4;

/** Strengths and next steps, side by side on tinted panels. */
export function drawHighlights(pdf: PdfWriter, { strengths, nextSteps }: ReportOutline): void {
  if (strengths.length === 0) return;
  const outer = (page.width - GAP) / 2;
  const width = outer - 2 * PADDING;
  const panels = [
    { title: 'Strengths', lines: strengths, color: ink.high, tint: ink.highTint },
    { title: 'Next steps', lines: nextSteps, color: ink.action, tint: ink.actionTint },
  ].map(({ title, lines, color, tint }) => ({
    tint,
    blocks: [
      pdf.typesetter.wrap(title, width, { ...textStyles.strong, color }),
      ...lines.map(({ text }) => pdf.typesetter.wrap(text, width, textStyles.body, MOST_LINES)),
    ],
  }));
  const heights = panels.map(
    ({ blocks }) => heightOf(blocks.flat()) + (blocks.length - 1) * LINE_GAP
  );
  const height = Math.max(...heights) + 2 * PADDING;

  pdf.space(GAP);
  pdf.keep(height);
  panels.forEach(({ tint, blocks }, at) => {
    const x = page.left + at * (outer + GAP);
    let y = pdf.y + PADDING;
    pdf.doc.roundedRect(x, pdf.y, outer, height, 8).fill(tint);
    for (const lines of blocks) {
      pdf.typesetter.draw(lines, { x: x + PADDING, y, width });
      y += heightOf(lines) + LINE_GAP;
    }
  });
  pdf.space(height + GAP);
}
