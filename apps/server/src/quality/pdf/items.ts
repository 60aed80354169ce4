import {
  EMPTY_ENTRY,
  entriesOf,
  formatPercent,
  isLow,
  type Entry,
  type QualityItem,
} from '@sprout/core';

import type { QualityPdfInput } from './record-pdf';
import {
  drawPhotos,
  drawTable,
  ink,
  textStyles,
  type PdfWriter,
  type TableCell,
} from '../../files/pdf';

const PHOTOS_PER_ROW = 3;
/** A caption and the first row of its photos. */
const EVIDENCE_HEIGHT = 150;

/** A cell's lines in small print, for the texts that are present. */
export const small = (texts: (string | false | null | undefined)[]) =>
  texts.flatMap(text => (text ? [{ text, ...textStyles.small }] : []));

interface Evidence {
  caption: string;
  photoUrls: readonly string[];
}

export async function drawEvidence(
  pdf: PdfWriter,
  heading: string | null,
  evidence: Evidence[],
  photos: QualityPdfInput['photos']
): Promise<void> {
  const shown = evidence.filter(({ photoUrls }) => photoUrls.length > 0);
  if (heading && shown.length > 0) pdf.heading(heading, EVIDENCE_HEIGHT);
  for (const { caption, photoUrls } of shown) {
    const drawn = photoUrls.flatMap(url => photos.get(url) ?? []);
    const left = photoUrls.length - drawn.length;
    if (drawn.length > 0) pdf.keep(EVIDENCE_HEIGHT);
    pdf.paragraph(left > 0 ? `${caption} (${left} more in the app)` : caption, textStyles.small);
    await drawPhotos(pdf, drawn, PHOTOS_PER_ROW);
  }
}

function scoreCell({ maxScore }: QualityItem, { mark }: Entry): TableCell {
  if (typeof mark !== 'number') return { text: 'N/A', ...textStyles.muted };
  const text = maxScore === 1 ? (mark ? 'Yes' : 'No') : `${mark} / ${maxScore}`;
  return isLow(mark, maxScore)
    ? [
        { text, bold: true, color: ink.low },
        { text: 'Low', ...textStyles.small, color: ink.low },
      ]
    : { text, bold: true };
}

/** A table for each dimension, followed by the photos taken for its items. */
export async function drawItems(
  pdf: PdfWriter,
  { record, template, photos }: QualityPdfInput
): Promise<void> {
  const entries = entriesOf(record.scores);
  for (const [at, { name, items }] of template.dimensions.entries()) {
    const lines = items.map((item, index) => ({
      item,
      number: `${at + 1}.${index + 1}`,
      entry: entries.get(item.id) ?? EMPTY_ENTRY,
    }));
    pdf.heading(`${name} · ${formatPercent(record.dimensionScores[at]?.percent ?? null)}`);
    drawTable(
      pdf,
      [
        { header: 'No.', width: 44 },
        { header: 'Item and evidence' },
        { header: 'Score', width: 68, align: 'right' },
      ],
      lines.map(({ item, number, entry }) => [
        { text: number, ...textStyles.muted },
        [...small([item.subgroup]), item.text, ...small([item.critical && 'Critical', entry.note])],
        scoreCell(item, entry),
      ])
    );
    await drawEvidence(
      pdf,
      null,
      lines.map(({ item, number, entry }) => ({
        ...entry,
        caption: `Photos for ${number}: ${item.text}`,
      })),
      photos
    );
  }
}
