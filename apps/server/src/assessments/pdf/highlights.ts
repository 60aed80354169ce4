import type { ReportOutline } from '@sprout/core';

import {
  GAP,
  heightOf,
  ink,
  page,
  textStyles,
  type PdfWriter,
  type TextStyle,
} from '../../files/pdf';

const PADDING = 12;
const LINE_GAP = 4;
/** The details that follow print each indicator in full. */
const MOST_LINES = 4;

/** Strengths and next steps, each on a tinted panel. A next step has its idea for home. */
export function drawHighlights(pdf: PdfWriter, { strengths, nextSteps }: ReportOutline): void {
  const width = page.width - 2 * PADDING;
  const wrap = (text: string, style: TextStyle) =>
    pdf.typesetter.wrap(text, width, style, MOST_LINES);
  const panels = [
    { title: 'Doing well', lines: strengths, color: ink.high, tint: ink.highTint },
    { title: 'Working on next', lines: nextSteps, color: ink.action, tint: ink.actionTint },
  ];

  for (const { title, lines, color, tint } of panels) {
    if (lines.length === 0) continue;
    const blocks = [
      wrap(title, { ...textStyles.strong, size: 11, color }),
      ...lines.map(({ text, atHome }) => [
        ...wrap(text, textStyles.body),
        ...(atHome && lines === nextSteps
          ? wrap(`Try at home: ${atHome}`, { size: 9.5, color })
          : []),
      ]),
    ];
    const height = heightOf(blocks.flat()) + (blocks.length - 1) * LINE_GAP + 2 * PADDING;
    pdf.space(GAP);
    pdf.keep(height);
    pdf.doc.roundedRect(page.left, pdf.y, page.width, height, 8).fill(tint);
    let y = pdf.y + PADDING;
    for (const block of blocks) {
      pdf.typesetter.draw(block, { x: page.left + PADDING, y, width });
      y += heightOf(block) + LINE_GAP;
    }
    pdf.space(height);
  }
}
